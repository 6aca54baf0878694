import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  copyFiles,
  describeResult,
  getItemPath,
  openOnlyFile,
  openSmallVault,
  readContents,
  runDriveBackup,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import {
  addTestItems,
  createTestVault,
  testSodium,
} from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import {
  createNumberedItem,
  createPopulatedVault,
  createTestId,
} from '../../../../test/support/populate-vault';
import { inspectVault } from '../runtime/inspect-vault';
import { findDamagedItems } from '../maintenance/check-vault';
import { getVerifyError } from './backup-result';
import { restoreVault } from './restore-vault';
import { getVaultCore } from '../runtime/core-registry';

async function createBackups() {
  const { vault } = await createPopulatedVault();
  await addTestItems(vault, [createNumberedItem(4), createNumberedItem(5)]);
  const [drive, directory, target] = [0, 1, 2].map(() => new FakeVaultStorage());
  await runDriveBackup(vault, drive);
  await runFileBackup(vault, directory);
  return { vault, drive, directory, target };
}

test.each(['drive', 'file', 'vault'] as const)(
  'a %s restores to a writable vault with the password alone',
  async (kind) => {
    const { vault, drive, directory, target } = await createBackups();
    const source =
      kind === 'vault'
        ? vault
        : await openSmallVault(kind === 'drive' ? drive : (await openOnlyFile(directory)).storage);
    expect(describeResult(await restoreVault(source, target, createOperationContext())).title).toBe(
      kind === 'vault' ? 'Vault copied' : 'Vault restored',
    );
    const restored = await openSmallVault(target, { isReadOnly: false });
    expect(await readContents(restored)).toEqual(await readContents(vault));
    expect(restored.getIndex().backups.every((record) => record.verified)).toBe(true);
    await addTestItems(restored, [{}]);
  },
);

test('with one of five blobs truncated, four restore and the fifth is named', async () => {
  const { vault, drive, target } = await createBackups();
  const item = vault.getItem(createTestId(5))!;
  const path = getItemPath(vault, item);
  drive.setFile(path, drive.getFiles().get(path)!.subarray(0, 100));
  const result = await restoreVault(await openSmallVault(drive), target, createOperationContext());
  expect(result.damagedItems).toMatchObject([{ name: item.name }]);
  expect(describeResult(result).title).toBe('Restored 4 of 5 items');
  const restored = await openSmallVault(target);
  expect(
    await findDamagedItems(restored, restored.getIndex().items, createOperationContext()),
  ).toMatchObject([{ id: item.id }]);
});

test('a file truncated anywhere after its index restores what it has, and cannot harm a whole backup', async () => {
  const { drive, directory } = await createBackups();
  const [[name, bytes]] = copyFiles(directory);
  const damagedCounts = new Set<number>();
  for (
    let length = Buffer.from(bytes).indexOf('vault/index-1');
    length < bytes.length;
    length += 700
  ) {
    directory.setFile(name, bytes.subarray(0, length));
    const file = await openOnlyFile(directory);
    expect(file.isIncomplete).toBe(true);
    const target = new FakeVaultStorage();
    const { itemCount, damagedItems } = await restoreVault(
      await openSmallVault(file.storage),
      target,
      createOperationContext(),
    );
    expect(itemCount).toBe(5);
    damagedCounts.add(damagedItems.length);
    const restored = await openSmallVault(target, { isReadOnly: false });
    expect(await runDriveBackup(restored, drive.createCopy())).toMatchObject({
      itemCount: 5,
      damagedItems: [],
    });
  }
  expect([...damagedCounts]).toEqual([5, 4, 3, 2, 1, 0]);
});

test('a backup without an index restores every blob', async () => {
  const { drive, target } = await createBackups();
  for (const path of ['index-0', 'index-1']) drive.setFile(path, null);
  const result = await restoreVault(await openSmallVault(drive), target, createOperationContext());
  expect(result).toMatchObject({
    itemCount: 5,
    damagedItems: [],
    structureError: 'rebuiltIndex',
  });
  expect((await readContents(await openSmallVault(target))).contents).toHaveLength(5);
});

test('a restore never replaces a vault, even a damaged one', async () => {
  const { vault } = await createBackups();
  const { storage } = await createPopulatedVault();
  for (const paths of [[], ['header', 'index-0', 'index-1']]) {
    paths.forEach((path) => storage.setFile(path, null));
    storage.isReadOnly = true;
    await expect(restoreVault(vault, storage, createOperationContext())).rejects.toThrow(
      'destinationOccupied',
    );
  }
});

test('an interrupted restore is no vault, and can be continued or replaced', async () => {
  const { vault, drive, target } = await createBackups();
  const backup = await openSmallVault(drive);
  await expect(
    restoreVault(
      backup,
      target,
      createOperationContext(({ phase }) => phase === 'verifyingCopy'),
    ),
  ).rejects.toThrow('aborted');
  expect(await inspectVault({ storage: target, sodium: testSodium })).toEqual({ state: 'absent' });

  const { storage } = await createTestVault({ storage: target.createCopy() });
  expect([...storage.getFiles().keys()].sort()).toEqual(['header', 'index-0', 'index-1']);

  const otherVault = (await createTestVault({ limits: getVaultCore(vault).context.limits })).vault;
  await addTestItems(otherVault, [{}]);
  const otherTarget = target.createCopy();
  await restoreVault(otherVault, otherTarget, createOperationContext());
  expect(otherTarget.getFiles().size).toBe(4);

  expect(getVerifyError(await restoreVault(backup, target, createOperationContext()))).toBeNull();
  expect(await readContents(await openSmallVault(target))).toEqual(await readContents(vault));
});

test('a destination that corrupts blobs does not become a vault', async () => {
  const { vault, target } = await createBackups();
  target.onCall = ({ name, path }) =>
    void (name === 'renameFile' && target.setFile(path, new Uint8Array(40)));
  await expect(restoreVault(vault, target, createOperationContext())).rejects.toThrow(
    'destinationFaulty',
  );
  expect(await inspectVault({ storage: target, sodium: testSodium })).toEqual({ state: 'absent' });
});
