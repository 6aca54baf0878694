export const items = {
  errors: {
    nameEmpty: 'Enter a name.',
    nameTooLong_one: 'Use {{count}} character or fewer.',
    nameTooLong_other: 'Use {{count}} characters or fewer.',
    folderNotFound: 'This folder no longer exists.',
    folderCycle: 'A folder cannot be moved into itself.',
    // Names arrive in quotation marks.
    folderNameConflict: 'A folder named {{name}} already exists.',
    subfolderNameConflict: 'A folder named {{name}} already exists in {{parent}}.',
    albumNotFound: 'This album no longer exists.',
    albumNameConflict: 'An album named {{name}} already exists.',
    personNameConflict: 'Another person has this name. Use Merge to combine them.',
  },
  description: {
    // Parts of a list that a screen reader says: "Photo, 7 May 2026, near Sintra, favourite".
    photo: 'Photo',
    video: 'Video',
    nearTown: 'near {{town}}',
    hasMotion: 'with motion',
    isFavorite: 'favourite',
  },
  loadError: {
    damagedTitle: 'This vault needs repair',
    damagedMessage:
      'The list of items is damaged. Nothing has been deleted, and it can be rebuilt.',
    failedTitle: 'Your items could not be loaded',
    failedMessage:
      'The list of items could not be read in full. Check the drive, then unlock again.',
    unlockAgain: 'Unlock again',
  },
  unavailable: {
    unsupportedFormat: 'This format cannot be shown',
    exportCopy: 'Export a copy',
  },
  grid: {
    scrollByDate: 'Scroll by date',
    loading: 'Loading items',
    // The title is a heading of the grid, such as "May 2026".
    selectSection: 'Select {{title}}',
    // Headings in Recently deleted: the time until the items are deleted permanently.
    lastDay: 'Last day',
    daysLeft_one: '{{count}} day left',
    daysLeft_other: '{{count}} days left',
  },
  dateForm: {
    // The time of day.
    timeLabel: 'Time',
    invalidTime: 'Enter a time from 00:00 to 23:59.',
    summary_one: '{{date}} for {{count}} item. It keeps its time.',
    summary_other: '{{date}} for {{count}} items. Each keeps its time.',
  },
  comparison: {
    pickerTitle: 'Compare with',
    suggestions: 'Suggested',
    suggestion: 'Suggested: {{name}}',
    emptyTitle: 'No other photos',
    emptyMessage: 'Add a different photo to compare this one with.',
    identicalHint: 'These two photos are identical.',
  },
  selection: {
    clear: 'Clear selection',
    count_one: '{{count}} selected',
    count_other: '{{count}} selected',
    // Beside the count: about 10 letters.
    selectAll: 'Select all',
  },
  actions: {
    // Toolbar: about 10 letters.
    addToAlbum: 'Add to album',
    // Toolbar: about 18 letters.
    removeFromAlbum: 'Remove from album',
    useAsCover: 'Use as cover',
    compare: 'Compare',
    // Verbs: add to the favourites, and remove from them.
    favorite: 'Favourite',
    unfavorite: 'Unfavourite',
    makePdf: 'Make a PDF',
    changeDate: 'Change date',
    // Lists a photo under the Papers chip.
    addToPapers: 'Add to Papers',
    removeFromPapers: 'Remove from Papers',
    moveTitle_one: 'Move {{count}} item',
    moveTitle_other: 'Move {{count}} items',
  },
  presentation: {
    // A verb: hand the phone to a guest, who sees only the chosen items.
    show: 'Show',
    singleItemHint: 'A guest sees only this. Leaving locks the vault.',
    multipleItemsHint: 'A guest sees only these. Leaving locks the vault.',
    slideshow: 'Slideshow',
  },
  export: {
    title_one: 'Export {{count}} item',
    title_other: 'Export {{count}} items',
    warning: 'Exported copies are not encrypted.',
    // Shown if the user has turned one of the items with Rotate.
    unrotated: 'A rotation made in Keepstick is not part of the file.',
    share: 'Send to another app',
    shareWithoutVideos: 'Send without motion videos',
    shareLimit_one: 'Up to {{count}} item at a time',
    shareLimit_other: 'Up to {{count}} items at a time',
    save: 'Save to a folder',
    empty: 'There is nothing to export.',
  },
  deletion: {
    title_one: 'Delete {{count}} item?',
    title_other: 'Delete {{count}} items?',
    permanentTitle_one: 'Delete {{count}} item permanently?',
    permanentTitle_other: 'Delete {{count}} items permanently?',
    confirm_one: 'Delete {{count}} item',
    confirm_other: 'Delete {{count}} items',
    stoppedTitle: 'Deletion stopped',
    remaining_one: '{{count}} item was not deleted permanently.',
    remaining_other: '{{count}} items were not deleted permanently.',
    irreversible: 'This cannot be undone.',
    keepsVideo: 'The motion video of this photo stays in the vault.',
    retention_one: 'Recently deleted keeps items for at least {{count}} day.',
    retention_other: 'Recently deleted keeps items for at least {{count}} days.',
    moveToRecentlyDeleted: 'Move to Recently deleted',
  },
  results: {
    movedToRecentlyDeleted_one: '{{count}} item moved to Recently deleted',
    movedToRecentlyDeleted_other: '{{count}} items moved to Recently deleted',
    deletedPermanently_one: '{{count}} item deleted permanently',
    deletedPermanently_other: '{{count}} items deleted permanently',
    restored_one: '{{count}} item restored',
    restored_other: '{{count}} items restored',
    removedFromAlbum_one: '{{count}} item removed from the album',
    removedFromAlbum_other: '{{count}} items removed from the album',
    moved_one: '{{count}} item moved',
    moved_other: '{{count}} items moved',
    movedToFolder_one: '{{count}} item moved to {{name}}',
    movedToFolder_other: '{{count}} items moved to {{name}}',
    alreadyInAlbum: 'Already in {{name}}',
    addedToAlbum_one: '{{count}} item added to {{name}}',
    addedToAlbum_other: '{{count}} items added to {{name}}',
    coverChanged: 'Cover changed',
    addedToPapers: 'Added to Papers',
    removedFromPapers: 'Removed from Papers',
    dateChanged: 'Date changed',
  },
} as const;
