export const exporting = {
  outputErrors: {
    accessRevoked: 'Keepstick is not allowed to write to the destination.',
    driveFull: 'The destination is full.',
    driveRemoved: 'The destination drive was removed.',
    fileTooLarge: 'It is too large for the destination drive.',
    readOnly: 'The destination is read-only.',
    writeFailed: 'The destination could not be written.',
  },
  errors: {
    destinationIsVault: 'This folder holds a vault. Choose another one.',
    tempFileFailed: 'The file could not be prepared. Check the free space on this phone.',
  },
  // Parts of a list: "12 files exported, 3 already there, 1 failed". Each counts files.
  counts: {
    exported_one: '{{count}} file exported',
    exported_other: '{{count}} files exported',
    existing_one: '{{count}} already there',
    existing_other: '{{count}} already there',
    skipped_one: '{{count}} skipped',
    skipped_other: '{{count}} skipped',
    failed_one: '{{count}} failed',
    failed_other: '{{count}} failed',
  },
  outcome: {
    successTitle_one: '{{count}} file exported to {{destination}}',
    successTitle_other: '{{count}} files exported to {{destination}}',
    incompleteTitle: 'Export incomplete',
    cancelledTitle: 'Export cancelled',
    progress_one: '{{exportedCount}} of {{count}} file exported to {{destination}}.',
    progress_other: '{{exportedCount}} of {{count}} files exported to {{destination}}.',
    existing_one: '{{count}} file was already there.',
    existing_other: '{{count}} files were already there.',
    skipped_one: '{{count}} deleted item was skipped.',
    skipped_other: '{{count}} deleted items were skipped.',
    failed_one: '{{count}} file failed.',
    failed_other: '{{count}} files failed.',
  },
  failures: {
    // The last row of a list of files.
    unlisted_one: '{{count}} more',
    unlisted_other: '{{count}} more',
    close: 'Close',
  },
} as const;
