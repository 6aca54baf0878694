// A source is a folder on the phone that Keepstick remembers, to import its new files.
export const sources = {
  screen: {
    title: 'Sources',
    loading: 'Loading sources',
    emptyTitle: 'No sources yet',
    // "DCIM / Camera" is a path: do not translate it.
    emptyMessage:
      'Add your camera’s folder, usually DCIM / Camera. The Gallery then says when it has new photos.',
    add: 'Add a folder',
    introduction:
      'Keepstick looks for new files in these folders each time you unlock. It imports them only when you ask.',
    listTitle: 'Remembered folders',
    listFooter:
      'A folder includes its subfolders. A file that was imported once is not new again, even if you delete it from the vault.',
  },
  // One line above the Gallery's grid: keep it short.
  notice: {
    // Counts files; name is a folder.
    newFiles_one: '{{count}} new in {{name}}',
    newFiles_other: '{{count}} new in {{name}}',
    unreadable: 'Cannot open {{name}}',
  },
  // Under a folder's name. "It" is the folder.
  status: {
    driveRemoved: 'Its drive or card is not connected.',
    noAccess: 'No access. It was moved, is on another phone, or Android ended the access.',
    unreadable: 'It could not be read.',
    newFiles_one: '{{count}} new file, {{size}}',
    newFiles_other: '{{count}} new files, {{size}}',
    unreadableSubfolders_one: '{{count}} subfolder could not be read.',
    unreadableSubfolders_other: '{{count}} subfolders could not be read.',
    nothingNew: 'Nothing new',
    waitingForImport: 'Waiting for the import to end',
    checking: 'Looking for new files',
  },
  menu: {
    destination: 'New files go to {{folderPath}} in the vault.',
    importAll: 'Import all files',
    importAllDescription: 'Checks every copy, and brings back what you deleted from the vault.',
    chooseAgain: 'Choose the folder again',
    chooseAgainDescription: 'Keepstick still knows which files it imported.',
    forget: 'Forget this folder',
  },
  remember: {
    offer: 'Remember “{{name}}”, to import its new files with one tap.',
    accept: 'Remember',
    done: '“{{name}}” is remembered. The Gallery will say when it has new files.',
  },
  replace: {
    title: 'Use “{{newName}}” for “{{name}}”?',
    message: 'The folder that you chose has another name. All of its files may count as new.',
    confirm: 'Use this folder',
  },
  forget: {
    title: 'Forget “{{name}}”?',
    message:
      'Nothing is deleted from the vault or the phone. Keepstick gives up its access to the folder, and forgets which files it imported.',
    confirm: 'Forget',
  },
  freeSpace: {
    title: 'Free up phone space',
    searching: 'Looking for originals on this phone',
    searchFailedTitle: 'The search for originals failed',
    viewOnlyTitle: 'Keep your originals for now',
    viewOnlyMessage: 'Keepstick deletes originals only for a vault that can be changed.',
    summary_one: '{{count}} original on this phone is also in the vault.',
    summary_other: '{{count}} originals on this phone are also in the vault.',
    unreadableSources: 'Keepstick cannot open {{names}}.',
    redacted_one:
      '{{count}} original is not listed: Android may have removed the location from the copy.',
    redacted_other:
      '{{count}} originals are not listed: Android may have removed the location from the copy.',
    noMatchTitle: 'No originals match',
    noMatchMessage: 'Change the options above to see more.',
    emptyTitle: 'Nothing to free up',
    emptyMessage:
      'Originals appear here after you import them from a remembered folder on this phone.',
    openSources: 'Open Sources',
    start: 'Free up {{size}}',
  },
  filters: {
    minAge: 'Older than',
    anyAge: 'Any age',
    oneWeek: '1 week',
    oneMonth: '1 month',
    threeMonths: '3 months',
    oneYear: '1 year',
    keepFavorites: 'Keep favourites',
    requireBackup: 'Only with a verified backup',
  },
  confirmation: {
    title: 'Delete {{size}} from this phone?',
    comparison: 'Each copy is read back and compared first. An original that has changed stays.',
    onlyCopies: 'The vault may then hold your only copies.',
    cacheWarning:
      'This phone may answer from its memory instead of the drive. A faulty drive would go unnoticed, so make a backup first.',
    refusedTitle: 'Nothing was deleted',
  },
  report: {
    continuesAfterLock: 'If the vault locks, the deletion continues when you unlock it.',
    originalKept: 'Original kept.',
    freedTitle: '{{size}} freed',
    nothingFreedTitle: 'No space freed',
    deleted_one: '{{count}} original was deleted.',
    deleted_other: '{{count}} originals were deleted.',
    kept_one: '{{count}} original is still on the phone.',
    kept_other: '{{count}} originals are still on the phone.',
    cancelled: 'You cancelled the deletion.',
    cacheNotBypassed:
      'The drive itself could not be re-read. Make a backup, then turn on “Only with a verified backup”.',
  },
} as const;
