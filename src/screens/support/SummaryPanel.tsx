import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { Text } from '../../components/primitives/Text';
import { joinPhrases } from '../../messages/list-messages';
import { formatMeasurement } from '../../messages/self-test-messages';
import { t } from '../../messages/translate';
import { AUTOMATIC_CHECK_IDS, CHECK_IDS } from '../../services/self-test/check-list';
import type { CheckResult } from '../../services/self-test/check-result';
import type { SelfTestRecord } from '../../services/session/device-settings';

const METRICS = [
  ['argon2idTime', 'common.password'],
  ['writeSpeed', 'support.summary.writeSpeed'],
  ['readSpeed', 'support.summary.readSpeed'],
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
    if (isRunning) return t('support.summary.running');
    if (failedCount > 0) return t('support.summary.failed', { count: failedCount });
    if (fraction === 1) return t('support.summary.noneFailed');
    return fraction === 0 ? t('support.summary.ready') : t('support.summary.stopped');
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
              ? t('support.summary.intro')
              : joinPhrases([
                  t('support.summary.passed', { count: countResults('passed') }),
                  t('support.summary.skipped', { count: countResults('skipped') }),
                  t('support.summary.pending', { count: pendingCount }),
                ])}
          </Text>
        </View>
        <ProgressBar label={t('support.summary.progress')} fraction={fraction} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {METRICS.map(([checkId, labelKey]) => (
          <View
            key={checkId}
            accessible
            className="min-w-[30%] grow gap-1 rounded-card bg-surface px-3.5 py-3"
          >
            <Text variant="label" tone="secondary">
              {t(labelKey)}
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
