import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import { extractVault } from '../../../../test/format/reference-reader';
import {
  openOnlyFile,
  openSmallVault,
  runDriveBackup,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
  TEST_PASSWORD,
} from '../../../../test/support/create-test-vault';
import { decryptSlots } from '../../../../test/support/index-stores';
import { createOperationContext } from '../../../../test/support/operation-context';
import { openSwap } from '../../../../test/support/swap-helpers';
import { restoreVault } from '../backup/restore-vault';
import { checkVault } from '../maintenance/check-vault';
import { repairVault } from '../maintenance/repair-vault';
import type { Item } from '../model/entities';

const TEXTS = ['diagnosis 診断', 'mortgage'];
const THUMBNAIL = Uint8Array.of(1, 2, 3);
const getPackPath = (item: Item) => `blobs/${item.thumbBlobId}.bin`;

/** Two items whose texts share a pack. Only the first has a thumbnail. */
async function createTextVault() {
  const fixture = await createTestVault({ limits: SMALL_LIMITS });
  const { vault } = fixture;
  const newItems = await addTestItems(vault, [{ preview: { thumbnail: THUMBNAIL } }, {}]);
  await vault.saveTexts(
    newItems.map((item, index) => ({
      item,
      text: TEXTS[index],
      textState: 'complete',
      pageCount: 3,
    })),
  );
  return { ...fixture, items: newItems.map(({ id }) => vault.getItem(id)!) };
}

test('text is stored outside the index, and shares a pack entry with the thumbnail', async () => {
  const { vault, storage, environment, items } = await createTextVault();
  expect(await vault.readThumbnails(items)).toEqual([THUMBNAIL, null]);
  const preview = { thumbnail: THUMBNAIL, perceptualHash: null, width: null, height: null };
  await vault.savePreviews(new Map([[items[1].id, preview]]));
  await vault.close();

  const reopenedVault = await reopenTestVault(environment);
  expect(await reopenedVault.readTexts(items)).toEqual(TEXTS);
  expect(reopenedVault.getItem(items[1].id)).toMatchObject({ textState: 'complete', pageCount: 3 });
  for (const { plaintexts } of await decryptSlots(storage)) {
    expect(plaintexts.join()).toContain('photo.jpg');
    expect(plaintexts.join()).not.toContain('mortgage');
  }
  expect(Buffer.concat([...storage.getFiles().values()]).includes('mortgage')).toBe(false);
});

test('the reference reader finds the text where the format says', async () => {
  const { vault, storage, items } = await createTextVault();
  await vault.deleteItemsPermanently([items[1].id]);
  await vault.close();
  const extractedItems = await extractVault(
    storage.getFiles(),
    TEST_PASSWORD,
    SMALL_LIMITS.chunkBytes,
  );
  expect([...extractedItems.values()].map(({ text }) => text)).toEqual([TEXTS[0]]);
});

test.each([false, true])(
  "permanent deletion removes the text's pack (full drive: %s)",
  async (isFull) => {
    const { vault, storage, items } = await createTextVault();
    storage.isFull = isFull;
    await vault.deleteItemsPermanently([items[0].id]);
    expect(storage.getFiles().has(getPackPath(items[0]))).toBe(false);
    expect(await vault.readTexts(items)).toEqual([null, isFull ? null : TEXTS[1]]);
  },
);

test('the text of an item that was deleted or replaced meanwhile is not stored', async () => {
  const { vault, storage, items } = await createTextVault();
  await vault.deleteItemsPermanently([items[0].id]);
  await addTestItems(vault, [{ replacedItemId: items[1].id }]);
  const expectedPaths = [...storage.getFiles().keys()];
  await vault.saveTexts(items.map((item) => ({ item, text: 'late', textState: 'complete' })));
  expect([...storage.getFiles().keys()]).toEqual(expectedPaths);
  expect(vault.getItem(items[1].id)).toMatchObject({ textState: null, textLength: 0 });
});

test.each(['quick', 'full'] as const)(
  'a %s check finds damaged text, and Repair drops it',
  async (mode) => {
    const { vault, storage, items } = await createTextVault();
    const pack = storage.getFiles().get(getPackPath(items[1]))!;
    const offset = items[1].textOffset + 30;
    storage.setFile(
      getPackPath(items[1]),
      mode === 'quick' ? pack.slice(0, offset) : pack.slice().fill(0, offset),
    );
    const context = createOperationContext();
    const report = await checkVault(vault, mode, context);
    expect(report.damagedThumbnailItems).toEqual([items[1]]);

    const { remaining } = await repairVault(vault, report, {
      ...context,
      parentDirectories: [],
      isPreviewMissing: () => false,
      regeneratePreviews: async (failedItems) => [...failedItems],
    });
    expect(remaining.damagedThumbnailItems).toEqual([]);
    expect(vault.getItem(items[1].id)!.textLength).toBe(0);
    expect(await vault.readTexts(items)).toEqual([TEXTS[0], null]);
  },
);

test('a backup file holds the text, and a restore copies it', async () => {
  const { vault, items } = await createTextVault();
  const directory = new FakeVaultStorage();
  await runFileBackup(vault, directory);
  const backup = await openSmallVault((await openOnlyFile(directory)).storage);
  expect(await backup.readTexts(items)).toEqual(TEXTS);
  const target = new FakeVaultStorage();
  await restoreVault(backup, target, createOperationContext());
  expect(await (await openSmallVault(target)).readTexts(items)).toEqual(TEXTS);
});

test.each(['drive backup', 'swap'])(
  'a %s copies the text, and the next one deletes it',
  async (type) => {
    const { vault, items } = await createTextVault();
    const drive = new FakeVaultStorage();
    const swap = await openSwap(vault, drive, new FakeVaultStorage());
    async function backUpAndReadTexts() {
      if (type === 'swap') await swap.startJob('backup').then(swap.finishJob);
      else await runDriveBackup(vault, drive);
      return (await openSmallVault(drive.createCopy())).readTexts(items);
    }
    expect(await backUpAndReadTexts()).toEqual(TEXTS);
    await vault.deleteItemsPermanently([items[0].id]);
    expect(await backUpAndReadTexts()).toEqual([null, TEXTS[1]]);
    expect(drive.getFiles().has(getPackPath(items[0]))).toBe(false);
  },
);
