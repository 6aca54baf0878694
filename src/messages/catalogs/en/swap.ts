// A "swap" is one exchange of the drive in the phone's only USB port.
export const swap = {
  section: {
    title: 'With one USB port',
    unfinished: 'Unfinished',
  },
  start: {
    title: 'Swap drives',
    hint: 'Leave this drive in for now. Keepstick copies as much as fits to this phone, still encrypted, and then asks for the other drive. It tells you first how many swaps that takes.',
    knownDriveHint: 'Copies only what is new',
    newDrive: 'A new drive',
    unseenDrive: 'A drive with an earlier backup',
    forgetLabel: 'Forget {{drive}}',
    forgetMessage:
      'This phone deletes its encrypted list of what is on that drive. The backup stays as it is, and its next update takes two more swaps.',
    forgetAction: 'Forget the drive',
  },
  proposal: {
    title_one: 'This takes {{count}} swap',
    title_other: 'This takes {{count}} swaps',
    minimumTitle_one: 'This takes at least {{count}} swap',
    minimumTitle_other: 'This takes at least {{count}} swaps',
    minimumMessage:
      'The first two only read what the drive already has. It takes more if what is new does not fit on this phone. Later backups to this drive take two.',
    size_one: '{{size}} passes through this phone, still encrypted, in {{count}} part.',
    size_other: '{{size}} passes through this phone, still encrypted, in {{count}} parts.',
    removal_one: '{{count}} item that you deleted permanently will be removed from the backup.',
    removal_other: '{{count}} items that you deleted permanently will be removed from the backup.',
    passwordReason: 'Restoring the backup will need your password.',
    startRestore: 'Start restore',
  },
  kinds: {
    // From the vault's drive to the backup drive. `drive` is always a drive's name.
    backup: {
      action: 'Back up by swapping drives',
      title: 'Backup',
      keepSource: 'Keep the vault’s drive in',
      keepDestination: 'Keep the backup drive in',
      attachSource: 'Plug in the vault’s drive',
      attachDestination: 'Plug in the backup drive',
      replaceSource: 'Put it in place of the vault’s drive. This step needs no password.',
      replaceSourceWithDrive:
        'Put {{drive}} in place of the vault’s drive. This step needs no password.',
      wrongDrive: 'Nothing was written to it. Unplug it, and plug in the backup drive, {{drive}}.',
      paused: 'The backup is paused',
      awaitsDestination: 'To continue the backup, unplug this drive and plug in the backup drive.',
      awaitsDrive: 'To continue the backup, unplug this drive and plug in {{drive}}.',
      awaitsUnlock: 'Unlock to continue the backup.',
      cancel: 'Cancel backup',
      cancelTitle: 'Cancel this backup?',
      cancelConfirm: 'Yes, cancel the backup',
    },
    // From the backup drive to a new drive.
    restore: {
      action: 'Restore by swapping drives',
      // A noun: the screen's title.
      title: 'Restore',
      keepSource: 'Keep the backup drive in',
      keepDestination: 'Keep the new drive in',
      attachSource: 'Plug in the backup drive',
      attachDestination: 'Plug in the new drive',
      replaceSource: 'Put it in place of the backup drive. This step needs no password.',
      replaceSourceWithDrive:
        'Put {{drive}} in place of the backup drive. This step needs no password.',
      wrongDrive: 'Nothing was written to it. Unplug it, and plug in the new drive, {{drive}}.',
      paused: 'The restore is paused',
      awaitsDestination: 'To continue the restore, unplug this drive and plug in the new drive.',
      awaitsDrive: 'To continue the restore, unplug this drive and plug in {{drive}}.',
      awaitsUnlock: 'Unlock to continue the restore.',
      cancel: 'Cancel restore',
      cancelTitle: 'Cancel this restore?',
      cancelConfirm: 'Yes, cancel the restore',
    },
  },
  step: {
    position: 'Swap {{swapNumber}} of {{totalCount}}',
    progress: '{{completedSize}} of {{totalSize}}',
    copyingToPhone:
      'Keepstick is copying from {{drive}} to this phone. Everything stays encrypted.',
    copyingToDrive: 'Keepstick is copying to {{drive}}, and reading every file back.',
    pausedHint: 'It continues where it stopped.',
    chooseTitle: 'Use {{drive}}?',
    chooseHint: 'Android will ask you to allow access to a folder on it.',
    chooseAction: 'Use this drive',
    wrongDriveTitle: 'This is a different drive',
    recheckTitle: 'Checking the older files',
    recheckHint:
      'What is new is copied and checked. If you skip the rest, it is checked first next time.',
    skipRecheck: 'Skip the rest',
    returnToContinue: 'Put {{drive}} back and unlock it to continue.',
    returnToFinish: 'Put {{drive}} back and unlock it to finish.',
    cancelMessage:
      'The encrypted files on this phone are deleted. Your vault and your earlier backups stay whole.',
    keepGoing: 'Keep going',
  },
  extraVisit: {
    destinationChanged:
      'The drive did not hold what Keepstick expected, so nothing was written. The next swap starts from what is on it now.',
    filesDamaged:
      'Some files were damaged or missing, so it takes an extra swap to copy them again.',
  },
  errors: {
    notOtherDrive: 'Choose a folder on the drive that you have just plugged in.',
    otherDirectory: 'Choose the same folder as before.',
    itemTooLarge: 'The largest item does not fit on this phone.',
    // "It" is the destination drive.
    refusedHint: 'It was not changed. Use another drive, or a new folder on it.',
    phoneFull: 'This phone is full. Free some space to continue.',
  },
  result: {
    backupTitle: 'Backup complete',
    backedUp_one: '{{count}} item is on {{drive}}, read back and checked.',
    backedUp_other: '{{count}} items are on {{drive}}, read back and checked.',
    othersBackedUp: 'Every other item is backed up.',
    restored_one: '{{count}} item copied to {{drive}} and checked.',
    restored_other: '{{count}} items copied to {{drive}} and checked.',
    damageKept:
      'The rest are damaged in the backup. They stay listed in the new vault, where Check vault names them and can repair them from another backup.',
  },
} as const;
