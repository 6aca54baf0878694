import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDuration } from '../../messages/format';
import { t } from '../../messages/translate';
import { Text } from '../primitives/Text';
import { ProgressBar } from './ProgressBar';

interface StepProgressProps {
  readonly title: string;
  readonly fraction: number;
  /** An amount or a speed, shown before the time left. */
  readonly detail: string | null;
  readonly remainingMs: number | null;
}

/** Progress inside a screen, for work that runs without an unlocked vault. */
export function StepProgress({
  title,
  fraction,
  detail,
  remainingMs,
}: StepProgressProps): ReactElement {
  const statistics = [
    detail,
    remainingMs !== null &&
      t('controls.progress.timeLeft', { duration: formatDuration(remainingMs + 999) }),
  ];
  return (
    <View className="gap-2.5 rounded-card bg-surface p-4.5">
      <Text isBold variant="secondary">
        {title}
      </Text>
      <ProgressBar label={title} fraction={fraction} />
      <Text isMono variant="caption" tone="secondary">
        {statistics.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
