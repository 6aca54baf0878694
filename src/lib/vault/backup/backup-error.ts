/** Why a directory may not receive a backup. */
export type DestinationErrorCode =
  'source' | 'otherVault' | 'notBackup' | 'unreadable' | 'newerVersion' | 'unknownHistory';

export type BackupErrorCode =
  | DestinationErrorCode
  /** The destination of a restore holds a vault. */
  | 'destinationOccupied'
  /** A restored item does not verify, although its source does. */
  | 'destinationFaulty'
  | 'fileExists'
  /** The destination has room only once the deleted items are removed from it. */
  | 'removalRequired'
  /** The index to copy has a `minWriterVersion` above this release's. */
  | 'newerSource'
  /** What was opened for a verification or a repair is not a backup of this vault. */
  | 'backupOfOtherVault'
  | 'vaultIsNotBackup'
  /** A repair needs the backup's index. */
  | 'backupIndexDamaged';

/** An expected reason for which a backup, a restore, a verification or a repair does not run. */
export class BackupError extends Error {
  override readonly name = 'BackupError';

  constructor(
    readonly code: BackupErrorCode,
    /** For `fileExists`. */
    readonly fileName?: string,
  ) {
    super(code);
  }
}
