export const check = {
  start: {
    title: 'Run a check',
    hint: 'A check changes nothing on the drive.',
    quick: 'Quick check',
    quickHint: 'Confirms that every file is present and complete.',
    full: 'Full check',
    fullHint: 'Decrypts every item. Takes about as long as copying the vault.',
  },
  scope: {
    quick_one: 'Quick check of {{count}} item',
    quick_other: 'Quick check of {{count}} items',
    full_one: 'Full check of {{count}} item',
    full_other: 'Full check of {{count}} items',
  },
  result: {
    title: 'Result',
    passed: 'No problems found',
    failed: 'Problems found',
    indexLost: 'The list of items is damaged',
    damagedItems_one: '{{count}} damaged item',
    damagedItems_other: '{{count}} damaged items',
    foundEarlier: 'Found by an earlier check, and not repaired yet',
    repairFinished: 'Repair finished',
  },
  // "Repair" in these sentences names the button.
  findings: {
    indexLost: 'Your files are still on the drive. Repair rebuilds the list from them.',
    damagedFile: 'The vault file "{{path}}" is damaged. Repair restores it from its copy.',
    damagedThumbnails: 'Damaged thumbnails or search text: {{total}}.',
    unindexed: 'Items from an interrupted import, not listed yet: {{total}}.',
    unreadable: 'Files that the drive fails to read, which may be items: {{total}}.',
    unrecognized: 'Unreadable files that belong to no item: {{total}}.',
  },
  damagedItems: {
    title: 'Damaged items',
    hint: 'Repair looks for these elsewhere on the drive. A backup also replaces them, and so does importing the original again.',
    notice_one: '{{count}} item needs repair',
    notice_other: '{{count}} items need repair',
    // A verb on a small button.
    review: 'Review',
  },
  repair: {
    // A verb on a button.
    action: 'Repair',
    fromBackup: 'Repair from a backup',
    keysMessage:
      'Enter the password of the backup. It becomes the password of this vault. Items added since the backup are kept.',
    rebuildTitle: 'Rebuild the list of items?',
    rebuildMessage:
      'Without a backup, your items come back as they were imported. Albums, people, sources and all later changes are lost.',
    rebuildWithoutBackup: 'Rebuild without a backup',
    onlyInBackupTitle_one: '{{count}} item is only in the backup',
    onlyInBackupTitle_other: '{{count}} items are only in the backup',
    onlyInBackupMessage: 'Deleted permanently since the backup, or lost from the drive: {{names}}.',
    omitItems: 'Leave out',
    includeItems: 'Bring back',
    restoreReadable: 'Restore everything readable',
    restoreReadableHint:
      'For a backup: this makes a new vault elsewhere, and changes nothing here.',
  },
  repaired: {
    rebuiltFromBackup_one: 'Rebuilt the list with {{count}} item from the backup.',
    rebuiltFromBackup_other: 'Rebuilt the list with {{count}} items from the backup.',
    newerKept_one: 'Kept {{count}} newer item.',
    newerKept_other: 'Kept {{count}} newer items.',
    editsLost: 'Edits made since the backup are lost, so look through Recently deleted.',
    omitted: 'Left out, and kept in the backup: {{names}}. Your next backup needs a new folder.',
    replaced: 'Replaced from the backup: {{names}}.',
    unavailable_one: 'This backup has no intact copy of {{count}} item.',
    unavailable_other: 'This backup has no intact copy of {{count}} items.',
    rebuilt_one:
      'Rebuilt the list with {{count}} item, under the name, folder and date it had at import.',
    rebuilt_other:
      'Rebuilt the list with {{count}} items, under the names, folders and dates they had at import.',
    rebuildLosses:
      'Albums, people, sources, later changes and the backup history could not be recovered. Items from Recently deleted are back in the gallery.',
    restoredFile: 'Restored the vault file "{{path}}".',
    recovered: 'Items recovered: {{total}}.',
    found: 'Items found and repaired: {{total}}.',
    remaining: 'Items with no intact copy on the drive: {{total}}.',
    thumbnails: 'Thumbnails made again: {{total}}.',
  },
  deletion: {
    action: 'Delete unreadable files',
    title: 'Delete unreadable files?',
    message: 'They cannot be decrypted, and no item uses them. This cannot be undone.',
    confirm_one: 'Delete {{count}} file',
    confirm_other: 'Delete {{count}} files',
  },
  stopTitles: {
    check: 'The check did not finish',
    repair: 'The repair did not finish',
    repairFromBackup: 'The repair did not finish',
    deleteFiles: 'The files were not deleted',
  },
  stop: {
    // Only the punctuation between a heading and the sentences that follow it.
    notice: '{{title}}. {{message}}',
    damagedItems_one: '{{count}} item is damaged.',
    damagedItems_other: '{{count}} items are damaged.',
  },
} as const;
