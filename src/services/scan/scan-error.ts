import { ServiceError } from '../service-error';

/** A page takes a few megabytes of the phone's storage until its PDF is saved. */
export const MAX_PAGE_COUNT = 200;

const SCAN_ERROR_CODES = [
  'scanPageDamaged',
  'scanPhoneFull',
  'scanPhoneStorageFailed',
  'scanPhotoDeleted',
  'scanTooManyPages',
] as const;

export type ScanErrorCode = (typeof SCAN_ERROR_CODES)[number];

export function isScanErrorCode(code: string): code is ScanErrorCode {
  return SCAN_ERROR_CODES.some((scanCode) => scanCode === code);
}

export class ScanError extends ServiceError<{ readonly code: ScanErrorCode }> {
  override readonly name = 'ScanError';
}

export function checkPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) throw new ScanError({ code: 'scanTooManyPages' });
}
