import type { BackupErrorCode, DestinationErrorCode } from '../../../lib/vault';
import type { BackupSourceErrorCode } from '../../../services/backup/backup-sources';

export const backup = {
  actions: {
    backUpNow: 'Back up now',
    start: 'Start backup',
    // Verbs at the end of a destination's row: about 12 letters.
    update: 'Update',
    verify: 'Verify',
    forget: 'Forget',
    verifyBackup: 'Verify a backup',
    verifyOpenBackup: 'Verify this backup',
    restoreBackup: 'Restore a backup',
    restoreHint: 'Restoring locks this vault and opens the backup. Unlock it, then tap Restore.',
    removeFirst: 'Remove deleted items first',
    openNewVault: 'Open the new vault',
    showMore: 'Show more',
  },
  status: {
    title: 'Status',
    empty: 'Nothing to back up yet',
    complete: 'Every item is backed up',
    completeExceptDeleted_one: 'Backed up, except {{count}} item in Recently deleted',
    completeExceptDeleted_other: 'Backed up, except {{count}} items in Recently deleted',
    unprotected_one: '{{count}} item has no verified backup',
    unprotected_other: '{{count}} items have no verified backup',
    someUnprotected: 'Some items have no verified backup',
    // Changes to albums, captions, names and the like.
    unprotectedEdits: 'Your latest changes have no backup',
    dismissReminder: 'Dismiss backup reminder',
    lastVerified: 'Last verified backup: {{date}}',
    failedHint: 'A backup failed its verification. Back up again.',
    sameDeviceHint: 'A backup on the same device as the vault does not count as a second copy.',
    uncountedHint: 'An earlier backup counts again once you verify or update it.',
    noBackupHint: 'Drives fail and get lost. Keep a second copy somewhere else.',
    indexLost: 'The list of items cannot be read',
    // "It" is the list of items, in both hints.
    indexLostBackupHint: 'A restore rebuilds it from the readable files.',
    indexLostVaultHint: 'Repair it in Check vault before you back up.',
    viewingBackup: 'You are viewing a backup',
    readOnly: 'This drive is read-only. You can back it up, but its history cannot record that.',
    driveFailing:
      'This drive keeps failing. You can back it up, but its history cannot record that.',
  },
  targets: {
    // Headings above a list of drives.
    backUpTitle: 'Back up to',
    restoreTitle: 'Restore to',
    addTitle: 'Add a destination',
    backUpHint: 'A drive backup copies only what is new. Every backup is encrypted and verified.',
    restoreHint: 'A restore makes a new vault with the same password. The backup does not change.',
    otherDirectory: 'Another drive or folder',
    file: 'A file',
    phone: 'Phone storage',
    confirmPhoneTitle: 'Restore to phone storage?',
    readOnly: 'Read-only',
  },
  confirmation: {
    title: 'Back up to {{destination}}',
    removal_one:
      'This removes {{count}} item from the backup, because you deleted it permanently from the vault.',
    removal_other:
      'This removes {{count}} items from the backup, because you deleted them permanently from the vault.',
    passwordReason:
      'Keepstick opens the finished backup with your password, to prove that it can be restored.',
    sameDevice: 'A backup on the same device as the vault is lost with it.',
    newDirectoryTitle: 'Back up to a new folder?',
    newDirectoryMessage: 'The backup can go beside it, in the folder “{{name}}”.',
    newDirectoryAction: 'Use a new folder',
  },
  destinations: {
    title: 'Destinations',
    unverified: 'Not verified, so it does not count',
    // A sentence with the reason follows.
    failed: 'Failed.',
    damagedFile: 'A file in the backup is damaged.',
    complete: 'Has every item',
    absent_one: 'Lacks {{count}} item',
    absent_other: 'Lacks {{count}} items',
    damagedOrAbsent_one: '{{count}} item damaged or absent',
    damagedOrAbsent_other: '{{count}} items damaged or absent',
    verifiedAt: 'Verified {{date}}',
    pendingCheck_one: '{{count}} older item to check again',
    pendingCheck_other: '{{count}} older items to check again',
    sameDevice: 'On the vault’s own device, so not a second copy',
    onComputer: 'Made on a computer',
    disconnected: 'Not connected',
    reconnectHint:
      'This drive is not connected. To update it directly, plug it in while the vault is open.',
    forgetTitle: 'Forget {{destination}}?',
    forgetDisconnectedHint: 'To use it, plug its drive in instead.',
    forgetMessage: 'A forgotten backup no longer counts. Nothing in it is deleted.',
    forgetAction: 'Forget this backup',
  },
  history: {
    title: 'Past backups',
    empty: 'No backups yet',
    verified: 'Verified',
    unfinished: 'Not finished',
    target: { drive: 'Drive', file: 'File' },
  },
  chooser: {
    title: 'Choose a backup',
    directory: 'Choose a backup drive or folder',
    file: 'Choose a backup file',
    openFile: 'Open a backup file',
    // `location` is the name of a drive or folder.
    found: { drive: 'Folder in {{location}}', file: 'Backup file in {{location}}' },
    incompleteTitle: 'This backup file is incomplete',
    incompleteMessage: 'It ends early, or a numbered part is missing.',
    chooseAllParts: 'Choose the folder with all parts',
    useReadable: 'Use what is readable',
  },
  verification: {
    passwordReason: 'Keepstick opens the backup with your password, and decrypts every item.',
    earlierPassword:
      'This backup has an earlier password. Enter the one that you used when you made it.',
  },
  otherCopies: {
    title: 'Other backups on this drive',
    newerExists: 'This drive has a newer backup of this vault.',
    newer: 'Newer',
    older: 'Older',
  },
  // Turning a backup into the vault itself.
  promotion: {
    action: 'Make this my vault',
    title: 'Make this my vault?',
    message:
      'Do this if the original is lost. You can then add and change items here, and it is no longer a backup.',
    confirm: 'Use as my vault',
    done: 'This is now your vault. Back it up to another drive.',
  },
  move: {
    action: 'Move this vault to a drive',
    hint: 'Once the copy is verified, you can delete the one in phone storage.',
    outdated:
      'This vault has changed since it was copied, and {{drive}} does not have those changes.',
    complete: '{{drive}} has everything that is in this vault.',
    deletePhoneCopy: 'Delete the phone’s copy',
  },
  result: {
    passed: {
      backup: 'Verification passed',
      verification: 'Verification passed',
      restore: 'Vault restored',
      copy: 'Vault copied',
    },
    failed: 'Verification failed',
    checked_one: '{{count}} item decrypted and checked.',
    checked_other: '{{count}} items decrypted and checked.',
    partlyBackedUp_one: 'Backed up {{intactCount}} of {{count}} item',
    partlyBackedUp_other: 'Backed up {{intactCount}} of {{count}} items',
    partlyRestored_one: 'Restored {{intactCount}} of {{count}} item',
    partlyRestored_other: 'Restored {{intactCount}} of {{count}} items',
    savedFile: 'Saved as {{name}}.',
    // `partCount` is at least 2, and `name` is the first part's file name.
    savedParts: 'Saved in {{partCount}} parts, from {{name}}. Keep them together.',
    sourceDamage_one:
      '{{count}} item is damaged in the vault itself. Keep your earlier backups, and use Check vault to repair from one.',
    sourceDamage_other:
      '{{count}} items are damaged in the vault itself. Keep your earlier backups, and use Check vault to repair from one.',
    destinationDamage:
      'The destination did not keep what was written. Back up again, and replace the drive if this happens again.',
    replaced: 'Damaged in the backup, and copied again: {{names}}.',
    cachedRead:
      'The destination itself could not be re-read, so the check may have used a cache. To be sure of a drive, plug it in again and verify the backup.',
    backUpAgain: 'Back up again to replace what is damaged.',
    damageKept:
      'The damaged items stay listed in the restored vault, so that Check vault can repair them from another backup.',
    // Below a list of damaged items.
    truncatedList: 'These are the first {{listedCount}} of {{totalCount}}.',
    othersIntact: 'Every other item is intact.',
  },
  stopTitles: {
    driveBackup: 'The backup did not finish',
    fileBackup: 'The backup did not finish',
    restore: 'The vault was not copied',
    verification: 'The backup could not be verified',
  },
  verifyErrors: {
    damagedItems_one: '{{count}} item could not be read.',
    damagedItems_other: '{{count}} items could not be read.',
    damagedFile: 'The file "{{name}}" in the backup is damaged.',
    damagedIndex: 'The list of items in the backup is damaged.',
    rebuiltIndex:
      'The list of items was damaged. It was rebuilt from the readable files, with the names, folders and dates they had at import.',
    unopenable: 'The backup does not open with your password. The destination may be faulty.',
    missing: 'The backup is gone, replaced or unreadable.',
    promoted: 'This backup became the vault.',
  },
  destinationErrors: {
    source: 'The destination is the vault that you are backing up.',
    otherVault: 'The destination holds a different vault.',
    notBackup: 'The destination holds a copy of this vault that is not a backup.',
    unreadable: 'The destination holds a vault that cannot be read.',
    newerVersion:
      'The destination holds a vault that only a newer version of Keepstick can update.',
    unknownHistory:
      'The destination holds a backup that is not in this vault’s history. It may have newer items, which updating it would delete.',
  } as const satisfies Record<DestinationErrorCode, string>,
  errorDetails: {
    chooseNewDirectory: 'Choose a new folder beside it.',
    existingFile: '{{name}} already exists.',
  },
  errors: {
    backupIndexDamaged:
      'The list of items in this backup is damaged. Restore it to another folder, and repair from there.',
    backupKeysLost: 'The keys of this backup are damaged, so it cannot be restored. Back up again.',
    backupOfOtherVault: 'This is a backup of a different vault.',
    destinationFaulty: 'The destination did not keep what was written. Use another drive.',
    destinationOccupied:
      'The destination already holds a vault, which a restore never replaces. Choose another drive or folder.',
    fileExists: 'A backup never overwrites a file.',
    firstPartMissing: 'The first part of this backup is missing. Select all of its numbered parts.',
    newerSource:
      'This vault was changed by a newer version. Update Keepstick to back it up or restore it.',
    noBackupFound: 'No backup was found in this folder.',
    notBackupFile: 'This is not a Keepstick backup file.',
    notSeekable: 'This file cannot be opened where it is. Copy it to the phone or a drive first.',
    // "Its" is the backup's.
    passwordChanged: 'Its password has changed since you entered it. Verify it again.',
    removalRequired:
      'The destination has room only if the items that you deleted permanently are removed from it first.',
    severalFiles: 'Select one backup file, or the numbered parts of one.',
    vaultIsNotBackup: 'This is a vault, not a backup.',
  } as const satisfies Record<
    Exclude<BackupErrorCode, DestinationErrorCode> | BackupSourceErrorCode,
    string
  >,
  drive: {
    unmountableTitle: 'Android has not opened the USB drive',
    unmountableSentence: 'Android has not opened the USB drive.',
    unmountableAdvice:
      'Never format a drive that holds a vault, even if Android offers to fix it: that erases the vault. If this lasts, the drive may be damaged, or not FAT32 or exFAT. Check it on a computer.',
    // "Download" is the name of Android's folder.
    refusedDirectory:
      'Android does not let you choose Download or the phone’s top folder. Folders inside them work.',
  },
} as const;
