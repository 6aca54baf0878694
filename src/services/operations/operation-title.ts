/** What an operation is doing. `messages/operation-messages.ts` words it. */
export type OperationPhase =
  | 'backingUp'
  | 'checkingCopies'
  | 'checkingOlderFiles'
  | 'checkingThumbnails'
  | 'checkingVault'
  | 'comparingPhotos'
  | 'copyingToPhone'
  | 'deletingFiles'
  | 'deletingOriginals'
  | 'exporting'
  | 'findingEdits'
  | 'findingFaces'
  | 'findingFiles'
  | 'importing'
  | 'preparing'
  | 'readingDetails'
  | 'recovering'
  | 'repairingVault'
  | 'replacingDamagedItems'
  | 'savingCopy'
  | 'savingPdf'
  | 'verifyingBackup'
  | 'verifyingCopy';

export type OperationTitle =
  | OperationPhase
  | { readonly code: 'checkingKeptCopies' | 'deletingItems'; readonly itemCount: number }
  | { readonly code: 'copyingTo'; readonly label: string };
