import { createPopulatedVault, createTestId } from '../../../test/support/populate-vault';
import { Catalog } from '../../lib/catalog/catalog';
import { getAlbumCover } from '../../lib/catalog/covers';
import {
  addToAlbum,
  createAlbum,
  deleteAlbum,
  findOrCreateAlbum,
  removeFromAlbum,
  renameAlbum,
  setAlbumCover,
} from './album-operations';
import { updateItems } from './item-operations';

const [OLDEST_ID, MIDDLE_ID, NEWEST_ID] = [1, 2, 3].map(createTestId);

let vault, catalog;
beforeEach(async () => {
  ({ vault } = await createPopulatedVault());
  catalog = new Catalog(vault);
});
afterEach(() => vault.close());

const listMemberIds = ({ id }) => catalog.getAlbumItems(id).map((item) => item.id);
const listNames = () => vault.getIndex().albums.map(({ name }) => name);

test('a typed name has 1 to 80 characters, and is unique in any case or Unicode form', async () => {
  await expect(createAlbum(vault, ' ')).rejects.toMatchObject({ code: 'nameEmpty' });
  await expect(createAlbum(vault, 'a'.repeat(81))).rejects.toMatchObject({ code: 'nameTooLong' });
  const cafe = await createAlbum(vault, 'Caf\u00e9');
  const other = await createAlbum(vault, '../2023/24');
  const error = { details: { code: 'albumNameConflict', name: 'Café' } };
  await expect(createAlbum(vault, 'CAFE\u0301')).rejects.toMatchObject(error);
  await expect(renameAlbum(vault, other.id, 'café')).rejects.toMatchObject(error);
  await renameAlbum(vault, cafe.id, 'CAFÉ');
  expect(listNames()).toEqual(['CAFÉ', '../2023/24']);
});

test('concurrent imports of one long name share one album, in one commit', async () => {
  const { generation } = vault.getIndex();
  const albums = await Promise.all(
    ['é', 'É'].map((letter) => findOrCreateAlbum(vault, ` ${letter.repeat(100)}`)),
  );
  expect(albums[1].id).toBe(albums[0].id);
  expect(listNames()).toEqual(['é'.repeat(80)]);
  expect(vault.getIndex().generation).toBe(generation + 1);
});

test('an item is in any number of albums, also when it is added to them at once', async () => {
  const first = await createAlbum(vault, 'First', [OLDEST_ID]);
  const second = await createAlbum(vault, 'Second');
  const addedIds = await Promise.all([
    addToAlbum(vault, first.id, [OLDEST_ID, MIDDLE_ID, MIDDLE_ID, createTestId(9)]),
    addToAlbum(vault, second.id, [MIDDLE_ID, NEWEST_ID]),
  ]);
  expect(addedIds).toEqual([[MIDDLE_ID], [MIDDLE_ID, NEWEST_ID]]);
  expect(listMemberIds(first)).toEqual([MIDDLE_ID, OLDEST_ID]);

  expect(await removeFromAlbum(vault, first.id, [MIDDLE_ID, NEWEST_ID])).toEqual([MIDDLE_ID]);
  expect(listMemberIds(first)).toEqual([OLDEST_ID]);
  expect(listMemberIds(second)).toEqual([NEWEST_ID, MIDDLE_ID]);
});

test('deleting an album changes no item, and a new album of its name is empty', async () => {
  const album = await createAlbum(vault, 'Best', [OLDEST_ID]);
  const { items } = vault.getIndex();
  await deleteAlbum(vault, album.id);
  expect(vault.getIndex()).toMatchObject({ items, albums: [] });
  await expect(addToAlbum(vault, album.id, [MIDDLE_ID])).rejects.toMatchObject({
    code: 'albumNotFound',
  });
  expect(listMemberIds(await createAlbum(vault, 'Best'))).toEqual([]);
});

test('membership and the cover return with an item from Recently deleted', async () => {
  const album = await createAlbum(vault, 'Best', [OLDEST_ID, MIDDLE_ID]);
  const getCoverId = () => getAlbumCover(catalog, vault.getIndex().albums[0]).id;
  const setDeletedAt = (deletedAt) => updateItems(vault, [vault.getItem(OLDEST_ID)], { deletedAt });
  await setAlbumCover(vault, album.id, OLDEST_ID);

  await setDeletedAt('2027-01-01T00:00:00Z');
  expect([listMemberIds(album), getCoverId()]).toEqual([[MIDDLE_ID], MIDDLE_ID]);
  await setDeletedAt(null);
  expect([listMemberIds(album), getCoverId()]).toEqual([[MIDDLE_ID, OLDEST_ID], OLDEST_ID]);
  await removeFromAlbum(vault, album.id, [OLDEST_ID]);
  expect(getCoverId()).toBe(MIDDLE_ID);
});
