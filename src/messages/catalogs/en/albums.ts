export const albums = {
  list: {
    newAlbum: 'New album',
    loading: 'Loading albums',
    emptyTitle: 'No albums',
    emptyMessage: 'An album collects photos from any folder, without moving or copying them.',
    createFirst: 'Create an album',
  },
  form: {
    nameLabel: 'Album name',
    create: 'Create',
    renameTitle: 'Rename album',
  },
  picker: {
    title: 'Add to album',
  },
  album: {
    title: 'Album',
    deletedTitle: 'This album was deleted',
    options: 'Album options',
    emptyTitle: 'This album is empty',
    emptyMessage: 'Photos that you add stay in their folders.',
  },
  adding: {
    title: 'Add photos',
    submitEmpty: 'Add',
    submit_one: 'Add {{count}} item',
    submit_other: 'Add {{count}} items',
    emptyTitle: 'Nothing to add',
    emptyMessage: 'Import photos into the vault first.',
  },
  deletion: {
    action: 'Delete album',
    title: 'Delete {{name}}?',
    message: 'Its items stay in the vault.',
    result: 'Album deleted',
  },
} as const;
