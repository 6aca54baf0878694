import { CHECK_UNITS, isGuidedCheck, type CheckId } from '../services/self-test/check-list';
import type { CheckResult } from '../services/self-test/check-result';
import { formatSpeed } from './drive-test-messages';
import { formatBytes, formatDecimal } from './format';
import { t } from './translate';

export function formatMeasurement(checkId: CheckId, result?: CheckResult): string | undefined {
  if (result?.status !== 'passed' || result.value === undefined) return undefined;
  const { value } = result;
  const unit = CHECK_UNITS[checkId];
  if (unit !== 'ms') return unit === 'bytes' ? formatBytes(value) : formatSpeed(value);
  return value >= 100
    ? t('support.result.seconds', { value: formatDecimal(value / 1000, 2) })
    : t('support.result.milliseconds', { value: formatDecimal(value, 1) });
}

export function describeCheckResult(checkId: CheckId, result?: CheckResult): string | undefined {
  if (result?.status === 'skipped') return t(`support.skipped.${result.reason}`);
  if (result?.status !== 'failed') {
    return isGuidedCheck(checkId) ? t(`support.hint.${checkId}`) : undefined;
  }
  const { code, fileCount } = result;
  if (code === 'processKilled') return t('support.result.processKilled', { code });
  return fileCount
    ? t('support.result.failedFiles', { code, count: fileCount })
    : t('support.result.failed', { code });
}
