import sharp from 'sharp';
import { createSharpMediaDecoder } from '../../../../cli/adapters/sharp-media-decoder';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createNumberedItem,
  createPopulatedVault,
  createTestId,
} from '../../../../test/support/populate-vault';
import { isAbortError } from '../../abort';
import { getFolderPath } from '../model/folder-path';
import { checkVault } from './check-vault';
import { hasDamage } from '../../../services/check/check-summary';
import { createRepairOptions } from '../../../services/check/repair-options';
import { deleteUnrecognizedFiles, repairVault } from './repair-vault';

const context = createOperationContext();
const getNames = (items) => items.map((item) => item.name);
const getBlobPath = (number) => `blobs/${createTestId(number)}.bin`;

async function checkAndRepair(vault) {
  const report = await checkVault(vault, 'full', context);
  const dependencies = { vault, mediaDecoder: createSharpMediaDecoder() };
  return repairVault(vault, report, createRepairOptions(dependencies, [], context));
}

test('a check of a healthy vault finds nothing and writes nothing', async () => {
  const { vault, storage } = await createPopulatedVault();
  storage.isReadOnly = true;
  expect(hasDamage(await checkVault(vault, 'full', context))).toBe(false);
});

test('the quick check names missing and truncated items; the full check also altered ones', async () => {
  const { vault, storage } = await createPopulatedVault();
  storage.setFile(getBlobPath(1), null);
  storage.setFile(getBlobPath(3), storage.getFiles().get(getBlobPath(3)).subarray(1));
  storage.getFiles().get(getBlobPath(2))[700] ^= 1;
  expect(getNames((await checkVault(vault, 'quick', context)).damagedItems)).toEqual([
    '写真 3.jpg',
    '写真 1.jpg',
  ]);
  const paths = [...storage.getFiles().keys()];
  expect((await checkAndRepair(vault)).remaining.damagedItems).toHaveLength(3);
  expect([...storage.getFiles().keys()]).toEqual(paths);
});

test('Repair rebuilds a lost index with import-time names, folders and dates', async () => {
  const { vault, storage, environment } = await createPopulatedVault();
  await addTestItems(
    vault,
    [4, 5, 6, 7, 8, 9].map((number) => createNumberedItem(number)),
  );
  const describeItems = ({ items, folders }) =>
    items.map((item) => [
      item.id,
      item.name,
      getFolderPath(folders, item.folderId),
      item.capturedAt,
      item.addedAt,
      item.contentHash,
    ]);
  const expectedItems = describeItems(vault.getIndex());
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [createTestId(1)],
    patch: { name: 'later name' },
  });
  await vault.close();
  await storage.renameFile(getBlobPath(1), `${createTestId(1)}.tmp`);
  for (const path of ['index-0', 'index-1']) storage.setFile(path, null);
  const paths = [...storage.getFiles().keys()];

  const damagedVault = await reopenTestVault(environment);
  await expect(addTestItems(damagedVault, [{}])).rejects.toMatchObject({ code: 'indexDamaged' });
  expect([...storage.getFiles().keys()]).toEqual(paths);
  expect(await checkAndRepair(damagedVault)).toMatchObject({
    wasIndexRebuilt: true,
    recoveredItemCount: 9,
  });
  await damagedVault.close();
  const repairedVault = await reopenTestVault(environment);
  expect(describeItems(repairedVault.getIndex())).toEqual(expectedItems);
  expect(hasDamage(await checkVault(repairedVault, 'full', context))).toBe(false);
});

test('Repair restores files that were lost while the vault was unlocked', async () => {
  const { vault, storage, environment } = await createPopulatedVault();
  const paths = ['header', 'index-0', 'index-1'];
  for (const path of paths) storage.setFile(path, null);
  expect((await checkAndRepair(vault)).restoredFiles).toEqual(paths);
  expect((await reopenTestVault(environment)).getIndex()).toEqual(vault.getIndex());
});

test('Repair regenerates a damaged thumbnail, and drops one that it cannot', async () => {
  const { vault, storage } = await createTestVault();
  const content = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();
  const items = await addTestItems(vault, [
    createNumberedItem(1, 0, { content }),
    createNumberedItem(2),
  ]);
  storage.getFiles().get(`blobs/${items[0].thumbBlobId}.bin`).fill(0);
  const repair = await checkAndRepair(vault);
  expect([repair.regeneratedThumbnailCount, hasDamage(repair.remaining)]).toEqual([1, false]);
  const [thumbnail] = await vault.readThumbnails(items);
  expect(await sharp(thumbnail).metadata()).toMatchObject({ format: 'jpeg', width: 40 });
});

test('a blob that does not authenticate is kept until the user deletes it', async () => {
  const { storage, environment } = await createPopulatedVault();
  storage.setFile(getBlobPath(50), createTestBytes(400));
  const vault = await reopenTestVault(environment);
  const { unrecognizedBlobs } = (await checkAndRepair(vault)).remaining;
  expect(unrecognizedBlobs).toMatchObject([{ blobId: createTestId(50) }]);

  // Neither a file that appeared after the check nor an item's blob goes with it.
  storage.setFile(getBlobPath(51), createTestBytes(400));
  await deleteUnrecognizedFiles(vault, [50, 1].map(createTestId), context.signal);
  expect([50, 51, 1].filter((number) => storage.getFiles().has(getBlobPath(number)))).toEqual([
    51, 1,
  ]);
});

test('a full check can be cancelled', async () => {
  const { vault } = await createPopulatedVault();
  const check = checkVault(
    vault,
    'full',
    createOperationContext(() => true),
  );
  expect(isAbortError(await check.catch((error) => error))).toBe(true);
});

test('items in a directory that both slots have lost are reported and recovered', async () => {
  const limits = { ...SMALL_LIMITS, writeBackDelayMs: 0 };
  const { storage, environment, ...created } = await createTestVault({ limits });
  await addTestItems(created.vault, Array(12).fill({}));
  // From here on an unlock no longer lists `blobs/` itself.
  const firstVault = await reopenTestVault(environment);
  const earlierFiles = storage.createCopy().getFiles();
  await addTestItems(firstVault, Array(3).fill({}));
  await firstVault.close();
  for (const path of ['index-0', 'index-1']) storage.setFile(path, earlierFiles.get(path));

  const vault = await reopenTestVault(environment);
  expect((await checkVault(vault, 'quick', context)).unindexedCount).toBe(3);
  expect(await checkAndRepair(vault)).toMatchObject({
    recoveredItemCount: 3,
    remaining: { unindexedCount: 0 },
  });
});
