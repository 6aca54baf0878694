export const gallery = {
  folders: {
    expand: 'Expand {{name}}',
    collapse: 'Collapse {{name}}',
    options: 'Options for {{name}}',
    // A destination: outside every folder.
    noFolder: 'No folder',
    newFolder: 'New folder',
    title: 'Folders',
    loading: 'Loading folders',
    emptyTitle: 'No folders',
    emptyMessage: 'Folders keep related photos and papers together.',
    createFirst: 'Create a folder',
  },
  folderForm: {
    parent: 'Inside {{name}}',
    nameLabel: 'Folder name',
    create: 'Create',
    created: 'Folder created',
    renameTitle: 'Rename folder',
  },
  header: {
    lock: 'Lock vault',
    moreFolders: 'More folders',
  },
  menu: {
    title: 'Menu',
    people: 'People',
    // Folders on the phone whose new files are offered for import.
    sources: 'Sources',
    sourcesHint: 'Phone folders that you import from',
    duplicates: 'Duplicates',
    freeSpace: 'Free up phone space',
    gridSize: 'Grid size',
    columnCount_one: '{{count}} column',
    columnCount_other: '{{count}} columns',
    settings: 'Settings',
  },
  addMenu: {
    title: 'Add',
    camera: 'Camera',
    // A verb: scan a paper with the camera.
    scan: 'Scan',
    importFiles: 'Import files',
    importFolder: 'Import a folder',
    recordAudio: 'Record audio',
  },
  empty: {
    vaultTitle: 'Your vault is empty',
    folderTitle: 'This folder is empty',
    message: 'Add photos, videos and papers. They are encrypted as they are saved.',
    favoritesTitle: 'No favourites',
    favoritesMessage: 'Open a photo and tap the heart to keep it here.',
  },
  views: {
    all: 'All',
    favorites: 'Favourites',
    // Personal documents: passports, contracts, bills.
    papers: 'Papers',
  },
  onThisDay: {
    // Photos from this date in past years. Also beside Search: about 14 letters.
    title: 'On this day',
    itemsFromYear_one: '{{count}} item from {{year}}',
    itemsFromYear_other: '{{count}} items from {{year}}',
    // Ends a list for a screen reader: "On this day, 5 items, from 2 years".
    fromYears_one: 'from {{count}} year',
    fromYears_other: 'from {{count}} years',
    emptyTitle: 'Nothing from this date in past years.',
    emptyMessage: 'Photos appear here on each anniversary of the day they were taken.',
  },
  recentlyDeleted: {
    title: 'Recently deleted',
    retention_one: 'Deleted items are kept here for at least {{count}} day.',
    retention_other: 'Deleted items are kept here for at least {{count}} days.',
    // Follows the retention sentence.
    size: 'They use {{size}}.',
    // A verb: delete them all permanently.
    deleteAll: 'Empty',
    emptyTitle: 'No deleted items',
  },
  folderMenu: {
    newSubfolder: 'New subfolder',
    moveTitle: 'Move {{name}}',
    topLevel: 'Top level',
    moved: 'Folder moved',
    deleteTitle: 'Delete {{name}}?',
    isEmpty: 'This folder is empty.',
    contentsMoveToTopLevel: 'This folder is not empty. Its contents will move to the top level.',
    contentsMoveToParent: 'This folder is not empty. Its contents will move to {{name}}.',
    deleteEmpty: 'Delete folder',
    deleteAndMove: 'Delete and move contents to parent',
    deleted: 'Folder deleted',
  },
  notices: {
    title: 'Notices',
    showAll: 'All notices, +{{otherCount}}',
    lockAndRetry: 'Lock and retry',
  },
  guest: {
    title: 'Guest view',
    hint: 'Leaving locks the vault.',
    position: '{{number}} of {{total}}',
    caption: 'Caption',
  },
} as const;
