import { MAX_PAGE_COUNT, ScanError, type ScanErrorCode } from '../services/scan/scan-error';
import type { ScanOutcome } from '../services/scan/scan-operation';
import { describeStopCode } from './operation-messages';
import type { OutcomeText } from './outcome-text';

const SCAN_ERROR_MESSAGES: Readonly<Record<ScanErrorCode, string>> = {
  scanPageDamaged: 'The photo of this page is damaged. Retake the page, or remove it.',
  scanPhoneFull: 'This phone has no room for the scan. Free some space, then try again.',
  scanPhoneStorageFailed: 'This phone’s storage could not be read or written.',
  scanPhotoDeleted: 'The photo of this page was deleted. Retake the page, or remove it.',
  scanTooManyPages: `A PDF can have at most ${MAX_PAGE_COUNT} pages.`,
};

export function describeScanError(error: unknown): string | null {
  return error instanceof ScanError ? SCAN_ERROR_MESSAGES[error.code] : null;
}

export function describeScanOutcome(outcome: ScanOutcome): OutcomeText {
  if (outcome.status === 'saved') return { tone: 'success', title: 'PDF saved' };
  const { code, pageIndex } = outcome;
  const scanMessages: Readonly<Record<string, string>> = SCAN_ERROR_MESSAGES;
  const message =
    pageIndex === null
      ? (scanMessages[code] ?? describeStopCode(code))
      : `The photo of page ${pageIndex + 1} cannot be opened. Retake the page, or remove it.`;
  return { tone: 'failure', title: 'PDF not saved. Your pages are kept.', message };
}
