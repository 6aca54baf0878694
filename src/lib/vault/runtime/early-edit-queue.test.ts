import {
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
  TEST_PASSWORD,
} from '../../../../test/support/create-test-vault';
import { assertVaultIntegrity } from '../../../../test/crash/verify-recovery';
import { leaveOrphans } from '../../../../test/support/leave-orphans';
import {
  commitEdit,
  createTestId,
  FOLDER_ID,
  populateVault,
} from '../../../../test/support/populate-vault';
import { flushPromises } from '../../../../test/support/start-test-app';
import { loadIndex } from '../format/index/load-index';
import { verifySlot } from '../format/index/slot-reader';
import { SLOT_FILES } from '../format/vault-files';
import { getVaultCore } from './core-registry';
import { unlockVault } from './unlock-vault';

const ITEM_ID = createTestId(1);
const ORPHAN_ID = createTestId(4);
const LOAD_OPTIONS = {
  signal: new AbortController().signal,
  isReadOnly: true,
  onProvisionalIndex() {},
  *prepareIndex() {},
};

const createRename = (name) => ({ type: 'updateItems' as const, ids: [ITEM_ID], patch: { name } });

/** Unlocks after a killed import. The listing of `blobs` lasts until `endListing` is called. */
async function unlockWithStalledListing(damagedSlot?: string) {
  const { storage, environment, ...created } = await createTestVault({ limits: SMALL_LIMITS });
  await populateVault(created.vault);
  const core = getVaultCore(created.vault);
  await core.runWrite(() => core.store.compactSlots());
  const tableOffset = (await loadIndex(core.context, LOAD_OPTIONS)).layout.tableSegments[0].extent!
    .offset;
  await leaveOrphans(created.vault, storage);
  if (damagedSlot) {
    const bytes = storage.getFiles().get(damagedSlot)!;
    storage.setFile(
      damagedSlot,
      bytes.map((byte, offset) => (offset === tableOffset ? ~byte : byte)),
    );
  }

  let endListing;
  const listing = new Promise((resolve) => (endListing = resolve));
  const listFiles = storage.listFiles.bind(storage);
  storage.listFiles = async (path) => (path === 'blobs' && (await listing), listFiles(path));
  const vault = await unlockVault(environment, { password: TEST_PASSWORD });
  return { vault, storage, environment, endListing };
}

test('edits are durable before the listing ends, and the orphan is still recovered', async () => {
  const { vault, storage, environment, endListing } = await unlockWithStalledListing();
  await commitEdit(vault, createRename('first'));
  await flushPromises();
  await commitEdit(vault, { type: 'deleteFolder', id: FOLDER_ID });

  const crashCopy = storage.createCrashCopy(() => 0);
  const recoveredVault = await reopenTestVault({ ...environment, storage: crashCopy });
  expect(recoveredVault.getItem(ITEM_ID)!.name).toBe('first');
  expect(vault.getItem(ORPHAN_ID)).toBeUndefined();

  endListing();
  await vault.waitUntilIdle();
  expect(vault.getItem(ORPHAN_ID)).toBeDefined();
  await assertVaultIntegrity(vault, storage);
});

test.each(SLOT_FILES)('a damaged table of %s is repaired before an early edit', async (path) => {
  const { vault } = await unlockWithStalledListing(path);
  await commitEdit(vault, createRename('first'));

  const { context } = getVaultCore(vault);
  expect(await verifySlot(context, path, vault.getIndex().generation)).toBe(true);
});

test('an edit that would extend the slots waits for cleanup, and so do later edits', async () => {
  const { vault, storage, endListing } = await unlockWithStalledListing();
  const slotBytes = storage.getFiles().get('index-0')!.length;
  const createEdits = jest.fn(() => Array(200).fill(createRename('first')));
  const commits = [vault.commitEdits(createEdits), commitEdit(vault, createRename('second'))];
  await flushPromises();
  expect(storage.getFiles().get('index-0')).toHaveLength(slotBytes);
  expect(vault.getItem(ITEM_ID)!.name).not.toMatch(/first|second/);

  endListing();
  await Promise.all(commits);
  expect(vault.getItem(ITEM_ID)!.name).toBe('second');
  expect(createEdits).toHaveBeenCalledTimes(1);
});

test('an edit follows a write that was requested before it', async () => {
  const { vault, endListing } = await unlockWithStalledListing();
  const deletion = vault.deleteItemsPermanently([ITEM_ID]);
  let hasItem;
  const commit = vault.commitEdits(() => ((hasItem = !!vault.getItem(ITEM_ID)), []));
  await flushPromises();
  endListing();
  await Promise.all([deletion, commit]);
  expect(hasItem).toBe(false);
});

test('an empty edit resolves only after cleanup', async () => {
  const { vault, endListing } = await unlockWithStalledListing();
  const lookup = vault.commitEdits(() => []).then(() => vault.getItem(ORPHAN_ID));
  await flushPromises();
  endListing();
  expect(await lookup).toBeDefined();
});

test('a failed early edit rejects, and cleanup repairs its slot', async () => {
  const { vault, storage, endListing } = await unlockWithStalledListing();
  await flushPromises();
  storage.onCall = ({ name }) => (name === 'syncFile' ? { code: 'ioError' } : undefined);
  await expect(commitEdit(vault, createRename('first'))).rejects.toMatchObject({ code: 'ioError' });

  storage.onCall = null;
  endListing();
  await vault.waitUntilIdle();
  await assertVaultIntegrity(vault, storage);
});
