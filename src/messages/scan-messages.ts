import {
  isScanErrorCode,
  MAX_PAGE_COUNT,
  ScanError,
  type ScanErrorCode,
} from '../services/scan/scan-error';
import type { ScanOutcome } from '../services/scan/scan-operation';
import { describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';
import { t } from './translate';

function describeScanErrorCode(code: ScanErrorCode): string {
  return t(`scan.error.${code}`, { maxPageCount: MAX_PAGE_COUNT });
}

export function describeScanError(error: unknown): string | null {
  return error instanceof ScanError ? describeScanErrorCode(error.code) : null;
}

function describeFailure(code: string, pageIndex: number | null): string {
  if (pageIndex !== null) return t('scan.outcome.unreadablePage', { pageNumber: pageIndex + 1 });
  return isScanErrorCode(code) ? describeScanErrorCode(code) : describeStopCode(code);
}

export function describeScanOutcome(outcome: ScanOutcome): OutcomeText {
  if (outcome.status === 'saved') return { tone: 'success', title: t('scan.outcome.saved') };
  const message = describeFailure(outcome.code, outcome.pageIndex);
  return { tone: 'failure', title: t('scan.outcome.failed'), message };
}
