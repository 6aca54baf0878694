import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/primitives/Text';
import { describeFailureCount, formatMeasurement } from '../../messages/self-test-messages';
import { AUTOMATIC_CHECK_IDS, CHECK_IDS } from '../../services/self-test/check-list';
import type { CheckResult } from '../../services/self-test/check-result';
import type { SelfTestRecord } from '../../services/session/device-settings';

const METRICS = [
  ['argon2idTime', 'Password'],
  ['writeSpeed', 'Write'],
  ['readSpeed', 'Read'],
] as const;

interface SummaryPanelProps extends Pick<SelfTestRecord, 'results'> {
  readonly isRunning: boolean;
}

export function SummaryPanel({ results, isRunning }: SummaryPanelProps): ReactElement {
  const countResults = (status: CheckResult['status'] | undefined): number =>
    CHECK_IDS.filter((checkId) => results[checkId]?.status === status).length;
  const failedCount = countResults('failed');
  const pendingCount = countResults(undefined);
  const fraction =
    AUTOMATIC_CHECK_IDS.filter((checkId) => results[checkId]).length / AUTOMATIC_CHECK_IDS.length;

  function getHeadline(): string {
    if (isRunning) return 'Testing';
    if (failedCount > 0 || fraction === 1) return describeFailureCount(failedCount);
    return fraction === 0 ? 'Ready to test' : 'Test stopped';
  }

  return (
    <View className="gap-2">
      <View className="gap-3 rounded-card bg-surface p-4.5">
        <View className="gap-1">
          <Text
            aria-live="polite"
            variant="heading"
            tone={failedCount > 0 && !isRunning ? 'danger' : 'primary'}
          >
            {getHeadline()}
          </Text>
          <Text variant="footnote" tone="secondary">
            {pendingCount === CHECK_IDS.length
              ? 'It takes about a minute, uses its own files and keys, and never touches a vault.'
              : `${countResults('passed')} passed, ${countResults('skipped')} skipped and ${pendingCount} not run.`}
          </Text>
        </View>
        <ProgressBar label="Test progress" fraction={fraction} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {METRICS.map(([checkId, label]) => (
          <View
            key={checkId}
            accessible
            className="min-w-[30%] grow gap-1 rounded-card bg-surface px-3.5 py-3"
          >
            <Text variant="label" tone="secondary">
              {label}
            </Text>
            <Text variant="secondary" isMono>
              {formatMeasurement(checkId, results[checkId]) ?? '–'}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
