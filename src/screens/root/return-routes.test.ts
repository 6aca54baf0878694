import { selectReturnRoutes } from './return-routes';

const GALLERY = { name: 'Gallery', params: { view: { type: 'folder', folderId: 'folder' } } };
const createViewer = (query, otherParams = {}) => ({
  name: 'Viewer',
  params: { query, itemId: 'item', ...otherParams },
});

const createPausedViewer = (query) => createViewer(query, { isPaused: true });

test('browsing screens are kept, and editors and a running slideshow are not', () => {
  const album = { name: 'Album', params: { albumId: 'album' } };
  const query = { type: 'album', albumId: 'album' };
  const routes = [GALLERY, album, createViewer(query, { isSlideshow: true }), { name: 'Enhance' }];
  expect(selectReturnRoutes(routes, false)).toEqual([GALLERY, album, createPausedViewer(query)]);
});

test('a search result is kept without the typed text', () => {
  const viewer = createViewer({ type: 'search', text: 'biopsy' }, { findText: 'biopsy' });
  expect(selectReturnRoutes([GALLERY, { name: 'Search' }, viewer], false)).toEqual([
    GALLERY,
    createPausedViewer({ type: 'ids', ids: ['item'] }),
  ]);
});

test('with opensOnPapers, only an open paper is kept', () => {
  const paperViewer = createPausedViewer({ type: 'papers', sort: 'date' });
  const routes = [GALLERY, { name: 'Albums' }, createViewer({ type: 'favorites' }), paperViewer];
  expect(selectReturnRoutes(routes, true)).toEqual([{ name: 'Gallery' }, paperViewer]);
});
