import { ServiceError } from '../service-error';

/** A page takes a few megabytes of the phone's storage until its PDF is saved. */
export const MAX_PAGE_COUNT = 200;

export type ScanErrorCode =
  | 'scanPageDamaged'
  | 'scanPhoneFull'
  | 'scanPhoneStorageFailed'
  | 'scanPhotoDeleted'
  | 'scanTooManyPages';

export class ScanError extends ServiceError<{ readonly code: ScanErrorCode }> {
  override readonly name = 'ScanError';
}

export function checkPageCount(pageCount: number): void {
  if (pageCount > MAX_PAGE_COUNT) throw new ScanError({ code: 'scanTooManyPages' });
}
