import type { GuardCode } from '../../../services/operations/operation-definition';
import type { OperationPhase } from '../../../services/operations/operation-title';

export const operations = {
  // The title of a progress card: the work that is running now.
  phases: {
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
  } as const satisfies Record<OperationPhase, string>,
  titles: {
    checkingKeptCopies_one: 'Checking the copy to keep',
    checkingKeptCopies_other: 'Checking the copies to keep',
    copyingTo: 'Copying to {{destination}}',
    deletingItems_one: 'Deleting {{count}} item',
    deletingItems_other: 'Deleting {{count}} items',
  },
  guards: {
    repeatedCrash: 'The app closed more than once before it could finish.',
    repeatedDriveFault: 'The vault’s drive was disconnected twice.',
  } as const satisfies Record<GuardCode, string>,
  shortage: '{{requiredSize}} is needed and {{freeSize}} is free.',
  // Ends a list such as "3 files imported, 1 failed" with a full stop.
  countsSentence: '{{counts}}.',
} as const;
