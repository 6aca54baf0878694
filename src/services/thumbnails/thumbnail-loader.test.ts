import { setImmediate as waitForTasks } from 'node:timers/promises';
import { FakeCatalogSource } from '../../../test/fakes/fake-catalog-source';
import { createItemRecord } from '../../../test/support/catalog-records';
import { ThumbnailLoader } from './thumbnail-loader';

const THUMBNAIL = Uint8Array.of(1, 2, 3);
const URI = 'data:image/jpeg;base64,AQID';

function createLoader({ itemCount = 10, packSize = 1, maxCacheBytes = undefined } = {}) {
  const items = Array.from({ length: itemCount }, (_, index) =>
    createItemRecord(String(index), {
      thumbBlobId: `pack-${Math.floor(index / packSize)}`,
      thumbLength: 3,
    }),
  );
  const vault = Object.assign(new FakeCatalogSource([{ type: 'addItems', items }]), {
    readThumbnails: jest.fn(async (batch) => batch.map(() => THUMBNAIL)),
  });
  const onDamaged = jest.fn();
  const onLoad = jest.fn();
  const loader = new ThumbnailLoader({ vault, onDamaged, maxCacheBytes });
  const requestTile = (index, priority = 'visible') =>
    loader.requestUri({ item: vault.getItem(String(index)), priority, onLoad });
  const getReads = () =>
    vault.readThumbnails.mock.calls.map(([batch]) => batch.map(({ id }) => id).join());
  return { items, vault, loader, onDamaged, onLoad, requestTile, getReads };
}

test('neighbours in a pack share a read, and a cached thumbnail needs none', async () => {
  const { requestTile, getReads, onLoad } = createLoader({ packSize: 3 });
  [0, 3, 1, 1, 2].forEach((index) => requestTile(index));
  await waitForTasks();
  requestTile(2);
  await waitForTasks();
  expect(getReads()).toEqual(['0,1,2', '3']);
  expect(onLoad.mock.calls).toEqual(Array(6).fill([URI]));
});

test('reads three packs at a time, visible tiles first, and skips cancelled tiles', async () => {
  const { vault, requestTile, getReads } = createLoader();
  const finishReads = [];
  vault.readThumbnails.mockImplementation(
    () => new Promise((resolve) => finishReads.push(() => resolve([THUMBNAIL]))),
  );
  requestTile(0, 'prefetch');
  [1, 2, 3].forEach((index) => requestTile(index));
  const cancelRequest = requestTile(4);
  await waitForTasks();
  expect(getReads()).toEqual(['1', '2', '3']);

  cancelRequest();
  requestTile(5);
  finishReads.forEach((finishRead) => finishRead());
  await waitForTasks();
  expect(getReads()).toEqual(['1', '2', '3', '5', '0']);
});

test('scrolling 30,000 items keeps the cache bounded and regenerates no thumbnail', async () => {
  const { items, loader, requestTile, onDamaged, onLoad } = createLoader({
    itemCount: 30_000,
    packSize: 30,
    maxCacheBytes: 500 * URI.length,
  });
  for (let index = 0; index < items.length; index++) {
    requestTile(index);
    if (index % 60 === 59) await waitForTasks();
  }
  expect(onLoad).toHaveBeenCalledTimes(30_000);
  expect(items.filter(({ id }) => loader.getCachedUri(id))).toHaveLength(500);
  expect(onDamaged).not.toHaveBeenCalled();
});

test('reports a thumbnail that does not decrypt, but not a failed read', async () => {
  const { vault, requestTile, onDamaged, onLoad } = createLoader();
  vault.readThumbnails.mockResolvedValueOnce([null]).mockRejectedValueOnce(new Error('ioError'));
  [0, 1].forEach((index) => requestTile(index));
  await waitForTasks();
  expect(onLoad.mock.calls).toEqual([[null], [null]]);
  expect(onDamaged.mock.calls).toEqual([['0']]);
});

test('reads again from the new pack when the old one was replaced during the read', async () => {
  const { vault, requestTile, onDamaged, onLoad } = createLoader();
  const cancelRequest = requestTile(0);
  vault.readThumbnails.mockImplementationOnce(async () => {
    vault.commitChanges([{ type: 'setPackReference', id: '0', reference: { thumbBlobId: 'new' } }]);
    cancelRequest();
    requestTile(0);
    return [null];
  });
  await waitForTasks();
  expect(onLoad.mock.calls).toEqual([[URI]]);
  expect(onDamaged).not.toHaveBeenCalled();
});

test('permanent deletion removes the thumbnail from memory', async () => {
  const { vault, loader, requestTile } = createLoader();
  requestTile(0);
  await waitForTasks();
  expect(loader.getCachedUri('0')).toBe(URI);
  vault.commitChanges([{ type: 'removeItems', ids: ['0'] }]);
  expect(loader.getCachedUri('0')).toBeUndefined();
});
