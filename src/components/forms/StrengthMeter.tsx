import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { createErrorRecorder } from '../../lib/error-log';
import { MIN_PASSWORD_LENGTH } from '../../lib/vault';
import { estimatePasswordStrength, type PasswordStrength } from '../../services/password-strength';
import { FieldError } from './FieldError';
import { Text } from '../primitives/Text';
import { t } from '../../messages/translate';

const DEBOUNCE_MS = 150;

const LEVELS = [
  { code: 'veryWeak', tone: 'danger', fillClass: 'bg-danger' },
  { code: 'weak', tone: 'danger', fillClass: 'bg-danger' },
  { code: 'fair', tone: 'accent', fillClass: 'bg-accent' },
  { code: 'good', tone: 'success', fillClass: 'bg-success' },
  { code: 'strong', tone: 'success', fillClass: 'bg-success' },
] as const;

interface StrengthMeterProps {
  readonly password: string;
  /** Replaces the hint about the minimum length. */
  readonly errorMessage?: string;
}

export function StrengthMeter({ password, errorMessage }: StrengthMeterProps): ReactElement {
  const [lastStrength, setLastStrength] = useState<PasswordStrength | null>(null);

  useEffect(() => {
    if (password === '') return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      void estimatePasswordStrength(password)
        .catch(createErrorRecorder('estimatePasswordStrength'))
        .then((strength) => isCurrent && setLastStrength(strength ?? null));
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [password]);

  const strength = password === '' ? null : lastStrength;
  const score: number = strength?.score ?? -1;
  const level = LEVELS[score];
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-1">
        {LEVELS.map(({ code }, levelIndex) => (
          <View
            key={code}
            className={`h-1 flex-1 rounded-full ${level && levelIndex <= score ? level.fillClass : 'bg-border'}`}
          />
        ))}
      </View>
      <View aria-live="polite" className="flex-row flex-wrap justify-between gap-x-3">
        {errorMessage ? (
          <FieldError message={errorMessage} />
        ) : (
          <Text variant="footnote" tone="secondary">
            {strength?.weakness
              ? t(`passwordAdvice.${strength.weakness}`)
              : t('controls.password.minLength', { count: MIN_PASSWORD_LENGTH })}
          </Text>
        )}
        {level && (
          <Text variant="footnote" tone={level.tone} isBold>
            {t(`controls.strength.${level.code}`)}
          </Text>
        )}
      </View>
    </View>
  );
}
