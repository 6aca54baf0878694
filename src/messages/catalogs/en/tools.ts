export const tools = {
  missingPhoto: {
    title: 'Photo not found',
    message: 'It is no longer in the vault.',
  },
  // Buttons that move and resize a crop box or a face box.
  box: {
    moveLeft: 'Move left',
    moveUp: 'Move up',
    moveDown: 'Move down',
    moveRight: 'Move right',
    smaller: 'Smaller',
    larger: 'Larger',
  },
  // Nouns, in a tag on a photo that was made from another.
  derivation: {
    edit: 'Edited copy',
    enhance: 'Enhanced copy',
    trace: 'Trace photo',
    unknown: 'Copy',
  },
  compare: {
    // Also a tile in the Viewer's menu: about 10 letters.
    title: 'Compare',
    // These two share a row: about 14 letters each.
    keepLeft: 'Keep left',
    keepRight: 'Keep right',
    keepBoth: 'Keep both',
  },
} as const;
