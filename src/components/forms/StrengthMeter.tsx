import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createErrorRecorder } from '../../lib/error-log';
import { MIN_PASSWORD_LENGTH } from '../../lib/vault';
import { estimatePasswordScore } from '../../services/password-strength';
import { FieldError } from './FieldError';
import { Text } from '../primitives/Text';

const DEBOUNCE_MS = 150;

const LEVELS = [
  { label: 'Very weak', tone: 'danger', fillClass: 'bg-danger' },
  { label: 'Weak', tone: 'danger', fillClass: 'bg-danger' },
  { label: 'Fair', tone: 'accent', fillClass: 'bg-accent' },
  { label: 'Good', tone: 'success', fillClass: 'bg-success' },
  { label: 'Strong', tone: 'success', fillClass: 'bg-success' },
] as const;

interface StrengthMeterProps {
  readonly password: string;
  /** Replaces the hint about the minimum length. */
  readonly errorMessage?: string;
}

export function StrengthMeter({ password, errorMessage }: StrengthMeterProps): ReactElement {
  const [lastScore, setLastScore] = useState(-1);

  useEffect(() => {
    if (password === '') return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      void estimatePasswordScore(password)
        .catch(createErrorRecorder('estimatePasswordScore'))
        .then((score) => isCurrent && setLastScore(score ?? -1));
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [password]);

  const score = password === '' ? -1 : lastScore;
  const level = LEVELS[score];
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1">
        {LEVELS.map(({ label }, levelIndex) => (
          <View
            key={label}
            className={`h-1 flex-1 rounded-full ${level && levelIndex <= score ? level.fillClass : 'bg-border'}`}
          />
        ))}
      </View>
      <View aria-live="polite" className="flex-row flex-wrap justify-between gap-x-3">
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : (
          <Text
            variant="footnote"
            tone="secondary"
          >{`At least ${MIN_PASSWORD_LENGTH} characters`}</Text>
        )}
        {level && (
          <Text variant="footnote" tone={level.tone} isBold>
            {`Strength: ${level.label}`}
          </Text>
        )}
      </View>
    </View>
  );
}
