export const enhance = {
  // A verb. Also a tile in the Viewer's menu: about 10 letters.
  title: 'Enhance',
  opening: 'Opening photo',
  errorTitle: 'This photo cannot be enhanced',
  editor: {
    // These three share a row: about 30 letters in all.
    adjust: 'Adjust',
    crop: 'Crop',
    saveAsCopy: 'Save as copy',
    reset: 'Reset',
    // Shows the photo without the changes.
    original: 'Original',
    light: 'Light',
    sharpness: 'Sharpness',
    colorCorrection: 'Auto colour correction',
    noColorCast: 'No colour cast found',
    // The whole photo, beside the shapes 1:1, 4:3 and 16:9: about 6 letters.
    fullCrop: 'Full',
  },
  discard: {
    title: 'Discard your changes?',
    confirm: 'Discard changes',
    cancel: 'Keep editing',
  },
  outcome: {
    saved: 'Copy saved',
    notSaved: 'Enhanced copy not saved',
    originalDeleted: 'The original photo was deleted.',
    // `limit` is a number of megapixels.
    tooLarge_one: 'This photo has {{count}} megapixel. The limit on this phone is {{limit}}.',
    tooLarge_other: 'This photo has {{count}} megapixels. The limit on this phone is {{limit}}.',
  },
} as const;
