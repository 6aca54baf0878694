export const viewer = {
  deletedSubtitle_one: 'Deleted · {{count}} day left',
  deletedSubtitle_other: 'Deleted · {{count}} days left',
  // Five share the toolbar: about 10 letters each.
  toolbar: {
    info: 'Info',
    // Verbs.
    favorite: 'Favourite',
    unfavorite: 'Unfavourite',
  },
  menu: {
    previousItem: 'Previous item',
    nextItem: 'Next item',
    // These four are tiles: about 10 letters.
    previous: 'Previous',
    next: 'Next',
    slideshow: 'Slideshow',
    // Takes a new photo with this one overlaid on the camera's picture.
    trace: 'Trace',
    // These two are tiles: two lines of about 10 letters.
    addToAlbum: 'Add to album',
    changeDate: 'Change date',
    addToPapers: 'Add to Papers',
    removeFromPapers: 'Remove from Papers',
  },
  slideshow: {
    stop: 'Stop slideshow',
    stalled: 'The slideshow stopped because an item was paused or did not load.',
  },
  playback: {
    play: 'Play',
    pause: 'Pause',
    startVideo: 'Start video',
    skipBack_one: 'Skip back {{count}} second',
    skipBack_other: 'Skip back {{count}} seconds',
    skipForward_one: 'Skip forward {{count}} second',
    skipForward_other: 'Skip forward {{count}} seconds',
    position: 'Position',
    // `speed` is for example "1.5×".
    speed: 'Speed {{speed}}',
    mute: 'Mute',
    unmute: 'Unmute',
    rotateScreen: 'Rotate screen',
  },
  // The short video of a live or motion photo.
  motion: {
    label: 'Motion',
    play: 'Play motion',
    stop: 'Stop motion',
  },
  pdf: {
    protectedTitle: 'This PDF is protected',
    wrongPasswordTitle: 'Wrong PDF password',
    protectedMessage: 'It has a password of its own, separate from your vault’s.',
    enterPassword: 'Enter password',
    promptTitle: 'Open protected PDF',
    passwordLabel: 'PDF password',
    passwordRequired: 'Enter the password.',
  },
  // A photo has a caption, and a paper has a note.
  caption: {
    label: 'Caption',
    placeholder: 'Add a caption',
    noteLabel: 'Note',
    notePlaceholder: 'Add a note',
    notSaved: 'Not saved.',
    limit_one: 'The limit is {{count}} character.',
    limit_other: 'The limit is {{count}} characters.',
  },
  info: {
    // Beside the date on which a photo was taken.
    taken: 'Taken',
    expiryDate: 'Expiry date',
    place: 'Place',
    folder: 'Folder',
    keywords: 'Keywords',
    // Heads the camera, lens and exposure.
    cameraTitle: 'Taken with',
    camera: 'Camera',
    lens: 'Lens',
    exposure: 'Exposure',
    fileTitle: 'File',
    format: 'Format',
    size: 'Size',
    pages: 'Pages',
    text: 'Text',
    dimensions: 'Dimensions',
    duration: 'Length',
    // Beside the date on which the item entered the vault.
    added: 'Added',
    deletedSource: 'A deleted photo',
  },
  // Each labels the photo from which this one was made.
  source: {
    edit: 'Edited from',
    enhance: 'Enhanced from',
    trace: 'Traced from',
  },
  exposure: {
    // `time` is for example "1/250" or "0.8".
    seconds: '{{time}} s',
    aperture: 'f/{{fNumber}}',
    iso: 'ISO {{iso}}',
    focalLength: '{{length}} mm',
  },
} as const;
