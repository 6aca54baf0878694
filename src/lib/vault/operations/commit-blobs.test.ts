import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  corruptFile,
  getItemPath,
  openSmallVault,
  runDriveBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createNewItem,
  createTestBytes,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  commitEdit,
  createPopulatedVault,
  createTestId,
  TEST_DATE_TIME,
} from '../../../../test/support/populate-vault';
import { getVerifyError } from '../backup/backup-result';
import { findPossiblyDeletedItems, repairFromBackup } from '../backup/repair-from-backup';
import { replaceDamagedItems } from '../backup/replace-damaged-items';
import { LOST_INDEX_REPORT } from '../maintenance/check-vault';
import { createRepairOptions } from '../../../services/check/repair-options';
import { repairStructure } from '../recovery/repair-structure';
import { getVaultCore } from '../runtime/core-registry';

const ITEM_ID = createTestId(2);
const CONTENT = createTestBytes(1500, 2);
const REPLACEMENT = { content: CONTENT, replacedItemId: ITEM_ID };

test('a replacement gives a lost item its content, and keeps everything else', async () => {
  const { vault, storage } = await createPopulatedVault();
  const item = vault.getItem(ITEM_ID);
  const { faces } = vault.getIndex();
  const thumbnails = await vault.readThumbnails([item]);
  storage.setFile(getItemPath(vault, item), new Uint8Array());
  expect(await vault.findIncompleteItems(vault.getIndex().items)).toEqual([item]);
  const onCommit = jest.fn();

  await addTestItems(vault, [REPLACEMENT], onCommit);

  const newItem = vault.getItem(ITEM_ID);
  const { name, folderId, capturedAt, addedAt, perceptualHash } = item;
  expect(onCommit.mock.calls).toEqual([[[newItem]]]);
  expect(newItem).toMatchObject({ name, folderId, capturedAt, addedAt, perceptualHash });
  expect(vault.getIndex()).toMatchObject({ faces, items: { length: 3 } });
  expect(await vault.readItem(newItem)).toEqual(CONTENT);
  expect(await vault.readThumbnails([newItem])).toEqual(thumbnails);
  expect(await vault.findIncompleteItems(vault.getIndex().items)).toEqual([]);
  expect(storage.getFiles().has(getItemPath(vault, item))).toBe(false);
});

test.each([
  ['the same', CONTENT, false],
  ['other', createTestBytes(1500, 9), true],
])('a replacement with %s content counts as backed up only if it is', async (_, content, isNew) => {
  const { vault } = await createPopulatedVault();
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [ITEM_ID],
    patch: { capturedAt: null, addedAt: TEST_DATE_TIME },
  });
  await addTestItems(vault, [{ ...REPLACEMENT, content }]);
  expect(vault.getItem(ITEM_ID).addedAt > TEST_DATE_TIME).toBe(isNew);
});

test('a replacement that does not read back leaves the item as it was', async () => {
  const { vault, storage } = await createPopulatedVault();
  const item = vault.getItem(ITEM_ID);
  const paths = [...storage.getFiles().keys()];
  storage.discardAfterBytes = storage.writtenBytes;
  await expect(addTestItems(vault, [REPLACEMENT])).rejects.toMatchObject({ code: 'blobDamaged' });
  expect(vault.getItem(ITEM_ID)).toBe(item);
  expect([...storage.getFiles().keys()]).toEqual(paths);
});

test('a cancelled replacement is completed only if the drive holds it', async () => {
  const { vault, storage } = await createPopulatedVault();
  const item = vault.getItem(ITEM_ID);
  const controller = new AbortController();
  storage.discardAfterBytes = storage.writtenBytes + 1200;
  storage.onCall = ({ name }) => {
    if (name !== 'renameFile') return;
    storage.discardAfterBytes = Infinity;
    controller.abort();
  };
  const newItem = { ...createNewItem(vault, REPLACEMENT), signal: controller.signal };
  await expect(vault.createItemWriter().addItem(newItem)).rejects.toThrow('aborted');
  await vault.waitUntilIdle();
  expect(vault.getItem(ITEM_ID)).toBe(item);
  await vault.verifyItem(item);
});

test('a second replacement in one batch, or one for a removed item, becomes an item', async () => {
  const { vault } = await createPopulatedVault();
  await addTestItems(vault, [REPLACEMENT, REPLACEMENT, { replacedItemId: createTestId(9) }]);
  expect(vault.getIndex().items).toHaveLength(5);
  for (const item of vault.getIndex().items) await vault.verifyItem(item);
});

test('a lost index is rebuilt with one item for a replaced blob', async () => {
  const { vault, storage } = await createPopulatedVault();
  await addTestItems(vault, [REPLACEMENT]);
  for (const path of ['index-0', 'index-1']) storage.setFile(path, null);
  const reopenedVault = await openSmallVault(storage, { isReadOnly: false });
  await repairStructure(getVaultCore(reopenedVault));
  const getHashes = ({ items }) => items.map((item) => `${item.id} ${item.contentHash}`).sort();
  expect(getHashes(reopenedVault.getIndex())).toEqual(getHashes(vault.getIndex()));
});

describe('with a backup from before the replacement', () => {
  let vault, storage, drive;

  beforeEach(async () => {
    ({ vault, storage } = await createPopulatedVault());
    drive = new FakeVaultStorage();
    await runDriveBackup(vault, drive);
    await addTestItems(vault, [{}, {}, REPLACEMENT]);
  });

  test('the next backup holds the new blob only', async () => {
    expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
    expect([...drive.getFiles().keys()].sort()).toEqual([...storage.getFiles().keys()].sort());
  });

  test('a lost index is rebuilt from it with the item and its edits', async () => {
    for (const path of ['index-0', 'index-1']) storage.setFile(path, null);
    const lostVault = await openSmallVault(storage, { isReadOnly: false });
    const backup = await openSmallVault(drive);
    const dependencies = { vault: lostVault, mediaDecoder: { decodeImage: async () => null } };
    const options = createRepairOptions(dependencies, [], createOperationContext());
    const items = await findPossiblyDeletedItems(lostVault, backup);
    await repairFromBackup(lostVault, backup, LOST_INDEX_REPORT, items, options);
    const { name, blobId } = vault.getItem(ITEM_ID);
    expect(lostVault.getItem(ITEM_ID)).toMatchObject({ name, blobId });
    expect(lostVault.getIndex().faces).toEqual(vault.getIndex().faces);
  });

  test('the backup keeps its copy if the new blob is damaged, and repairs the item', async () => {
    corruptFile(storage, getItemPath(vault, vault.getItem(ITEM_ID)));
    await runDriveBackup(vault, drive);
    const backup = await openSmallVault(drive);
    await replaceDamagedItems(backup, vault, [vault.getItem(ITEM_ID)], createOperationContext());
    expect(await vault.readItem(vault.getItem(ITEM_ID))).toEqual(CONTENT);
    expect(vault.getIndex().items).toHaveLength(5);
  });
});

test('the edits of a new item are in its commit, and its descriptor stays as at import', async () => {
  const { vault } = await createPopulatedVault();
  const id = vault.createId();
  const createEdits = () => [{ type: 'updateItems', ids: [id], patch: { name: 'edited' } }];
  const { generation } = vault.getIndex();
  const [item] = await addTestItems(vault, [{ id, name: 'imported', createEdits }]);
  expect([item.name, vault.getIndex().generation]).toEqual(['edited', generation + 1]);
  expect(await vault.readDescriptor(item)).toMatchObject({ name: 'imported', folderPath: [] });
});
