import { formatBytes, formatCount } from './format';
import type { GuardCode } from '../services/operations/operation-definition';
import type { OperationPhase, OperationTitle } from '../services/operations/operation-title';
import { STORAGE_ERROR_MESSAGES, VAULT_ERROR_MESSAGES } from './vault-messages';

const PHASE_TITLES: Readonly<Record<OperationPhase, string>> = {
  backingUp: 'Backing up',
  checkingCopies: 'Checking copies',
  checkingOlderFiles: 'Checking older files',
  checkingThumbnails: 'Checking thumbnails',
  checkingVault: 'Checking vault',
  comparingPhotos: 'Comparing photos',
  copyingToPhone: 'Copying to this phone',
  deletingFiles: 'Deleting files',
  deletingOriginals: 'Deleting originals',
  exporting: 'Exporting',
  findingEdits: 'Looking for edits',
  findingFaces: 'Finding faces',
  findingFiles: 'Finding files',
  importing: 'Importing',
  preparing: 'Preparing',
  readingDetails: 'Reading dates and albums',
  recovering: 'Recovering',
  repairingVault: 'Repairing vault',
  replacingDamagedItems: 'Replacing damaged items',
  savingCopy: 'Saving copy',
  savingPdf: 'Saving PDF',
  verifyingBackup: 'Verifying backup',
  verifyingCopy: 'Verifying copy',
};

const GUARD_MESSAGES: Readonly<Record<GuardCode, string>> = {
  repeatedCrash: 'The app closed more than once before it could finish.',
  repeatedDriveFault: 'The vault’s drive was disconnected twice.',
};

const STOP_MESSAGES: Readonly<Record<string, string>> = {
  ...STORAGE_ERROR_MESSAGES,
  ...VAULT_ERROR_MESSAGES,
  ...GUARD_MESSAGES,
  cancelled: 'Cancelled',
};

export function describeOperationTitle(title: OperationTitle): string {
  if (typeof title === 'string') return PHASE_TITLES[title];
  switch (title.code) {
    case 'checkingKeptCopies':
      return title.itemCount === 1 ? 'Checking the copy to keep' : 'Checking the copies to keep';
    case 'copyingTo':
      return `Copying to ${title.label}`;
    case 'deletingItems':
      return `Deleting ${formatCount(title.itemCount, 'item')}`;
  }
}

export function describeShortage(requiredBytes: number, freeBytes: number): string {
  return `${formatBytes(requiredBytes)} is needed and ${formatBytes(freeBytes)} is free.`;
}

/** Words the `code` of an `OperationStop`. An area words the codes of its own errors. */
export function describeStopCode(code: string): string {
  return STOP_MESSAGES[code] ?? 'Something went wrong. Try again.';
}
