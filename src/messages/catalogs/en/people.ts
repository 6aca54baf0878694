export const people = {
  list: {
    title: 'People',
    loading: 'Loading people',
    emptyTitle: 'No people yet',
    emptyMessage: 'Keepstick finds the faces in your photos, and you give them names.',
    // Counts faces.
    unnamedCount_one: '{{count}} unnamed',
    unnamedCount_other: '{{count}} unnamed',
    options: 'Options for {{name}}',
  },
  person: {
    deletedTitle: 'Deleted person',
    emptyTitle: 'No photos',
    emptyMessage: 'Open a photo and choose Faces to give a face this name.',
    renameTitle: 'Rename person',
    deleteTitle: 'Delete {{name}}?',
    deleteMessage: 'The name is removed from every face. No photo is deleted.',
    deleteConfirm: 'Delete person',
    deleted: 'Person deleted',
  },
  merge: {
    action: 'Merge into another person',
    // Above the list of the other people.
    targetTitle: 'Merge {{name}} into',
    confirmTitle: 'Merge these people?',
    confirmMessage: 'Every face named {{sourceName}} will be named {{targetName}}.',
    confirm: 'Merge',
    merged: 'Merged into {{name}}',
  },
  // The faces of one photo.
  faces: {
    // Also a tile in the Viewer's menu: about 10 letters.
    title: 'Faces',
    detecting: 'Looking for faces',
    faceCount_one: '{{count}} face',
    faceCount_other: '{{count}} faces',
    // Under a face: two lines of about 10 letters.
    addName: 'Add name',
    // `number` counts the faces from the left.
    addNameLabel: 'Add name to face {{number}}',
    namedLabel: 'Face {{number}}: {{name}}',
    unnamedLabel: 'Face {{number}}: unnamed',
    emptyHint: 'To mark someone yourself, tap Add face.',
    // Toolbar: about 14 letters each.
    addFace: 'Add face',
    detectAgain: 'Detect again',
    boxHint: 'Drag the box or its corners to fit the face.',
    addBox: 'Add box',
  },
  naming: {
    title: 'Who is this?',
    unnamedTitle: 'Unnamed face',
    placeholder: 'Search or add',
    showAllPhotos: 'Show all photos',
    removeName: 'Remove name',
    nameRemoved: 'Name removed',
    removeBox: 'Remove box',
    boxesRemoved_one: '{{count}} box removed',
    boxesRemoved_other: '{{count}} boxes removed',
    facesNamed_one: '{{count}} face named {{name}}',
    facesNamed_other: '{{count}} faces named {{name}}',
  },
  find: {
    title: 'Find faces',
    loading: 'Loading faces',
    // Counts faces.
    selectedCount_one: '{{count}} selected',
    selectedCount_other: '{{count}} selected',
    unnamedTitle_one: '{{count}} unnamed face',
    unnamedTitle_other: '{{count}} unnamed faces',
    selectHint: 'Select the faces of one person, then name them together.',
    emptyTitle: 'No unnamed faces',
    emptyMessage: 'Faces appear here after a scan. Nobody is identified automatically.',
    // `name` is a photo's file name.
    faceLabel: 'Face in {{name}}',
    // These four share a toolbar: about 10 letters each. The first is a verb.
    name: 'Name',
    showPhoto: 'Show photo',
    notAFace: 'Not a face',
    deselect: 'Deselect',
  },
  // A scan searches photos for faces; it is not the document scanner.
  scan: {
    lookIn: 'Look in',
    wholeVault: 'Whole vault',
    notScanned: 'Not scanned',
    // No photo is left to scan.
    nonePending: 'None',
    start_one: 'Scan {{count}} photo',
    start_other: 'Scan {{count}} photos',
    running: 'Scanning',
    found_one: '{{count}} face found',
    found_other: '{{count}} faces found',
    noneFound: 'No faces found',
    unreadable_one: '{{count}} photo could not be opened.',
    unreadable_other: '{{count}} photos could not be opened.',
    stopped: 'Finding faces stopped',
  },
} as const;
