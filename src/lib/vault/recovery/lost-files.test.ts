import { FakeVaultStorage } from '../../../../test/fakes/fake-vault-storage';
import {
  copyFiles,
  corruptFile,
  getItemPath,
  openOnlyFile,
  openSmallVault,
  readContents,
  runDriveBackup,
  runFileBackup,
} from '../../../../test/support/backup-helpers';
import { createTestBytes } from '../../../../test/support/create-test-vault';
import { createOperationContext } from '../../../../test/support/operation-context';
import { createPopulatedVault, createTestId } from '../../../../test/support/populate-vault';
import { getVerifyError } from '../backup/backup-result';
import { checkVault } from '../maintenance/check-vault';
import { hasDamage } from '../../../services/check/check-summary';
import { createRepairOptions } from '../../../services/check/repair-options';
import { repairVault } from '../maintenance/repair-vault';

const context = createOperationContext();
let vault, storage, expected, blobFiles;

beforeEach(async () => {
  ({ vault, storage } = await createPopulatedVault());
  expected = await readContents(vault);
  blobFiles = [...copyFiles(storage)].filter(([path]) => path.endsWith('.bin'));
});

/** Moves every blob file to its `.tmp` name, and leaves `getRemains(bytes)` as its `.bin`. */
function tearRenames(getRemains) {
  for (const [path, bytes] of blobFiles) {
    storage.setFile(path.replace(/bin$/, 'tmp'), bytes);
    storage.setFile(path, getRemains(bytes));
  }
}

async function runRepair(parentDirectories = []) {
  const mediaDecoder = { decodeImage: async () => null };
  const report = await checkVault(vault, 'full', context);
  return repairVault(
    vault,
    report,
    createRepairOptions({ vault, mediaDecoder }, parentDirectories, context),
  );
}

describe.each([0, 30])('with a .bin of %d bytes beside each intact .tmp', (sizeBytes) => {
  beforeEach(() => tearRenames((bytes) => bytes.subarray(0, sizeBytes)));

  test.each([true, false])('the vault reads and backs up (isReadOnly %s)', async (isReadOnly) => {
    vault = await openSmallVault(storage, { isReadOnly });
    expect(await readContents(vault)).toEqual(expected);
    expect(hasDamage(await checkVault(vault, 'quick', context))).toBe(false);
    const [drive, directory] = [new FakeVaultStorage(), new FakeVaultStorage()];
    await runDriveBackup(vault, drive);
    await runFileBackup(vault, directory);
    for (const backupStorage of [drive, (await openOnlyFile(directory)).storage]) {
      expect(await readContents(await openSmallVault(backupStorage))).toEqual(expected);
    }
  });
});

test('an unlock gives each intact .tmp the name of its empty .bin', async () => {
  tearRenames(() => new Uint8Array());
  await openSmallVault(storage, { isReadOnly: false });
  const files = [...copyFiles(storage)].filter(([path]) => path.startsWith('blobs/'));
  expect(new Map(files)).toEqual(new Map(blobFiles));
});

test('an unlock does not open the empty files of items', async () => {
  for (const [path] of blobFiles) storage.setFile(path, new Uint8Array());
  const openedPaths = [];
  storage.onCall = ({ path }) => void (path.endsWith('.bin') && openedPaths.push(path));
  await openSmallVault(storage, { isReadOnly: false });
  expect(openedPaths).toEqual([]);
});

test('reads and Repair prefer the .tmp that authenticates to a .bin of the same size', async () => {
  tearRenames((bytes) => bytes.slice().fill(0, -20));
  expect((await readContents(vault)).contents).toEqual(expected.contents);
  expect((await runRepair()).repairedItems).toHaveLength(3);
  expect((await readContents(vault)).contents).toEqual(expected.contents);
});

test('a longer .tmp does not displace an intact .bin', async () => {
  for (const [path, bytes] of blobFiles) {
    storage.setFile(path.replace(/bin$/, 'tmp'), createTestBytes(bytes.length + 512));
  }
  vault = await openSmallVault(storage, { isReadOnly: false });
  await runRepair();
  expect(await readContents(vault)).toEqual(expected);
});

test.each([
  ['LOST.DIR/', '', 4096],
  ['FOUND.000/FILE000', '.CHK', 32_768],
  ['FSCK000', '.REC', 512],
])('Repair copies lost files from %s*%s', async (prefix, suffix, clusterBytes) => {
  const parent = new FakeVaultStorage();
  parent.setFile(`${prefix}9${suffix}`, createTestBytes(clusterBytes));
  blobFiles.forEach(([path, bytes], fileIndex) => {
    const clusters = createTestBytes(Math.ceil(bytes.length / clusterBytes) * clusterBytes);
    clusters.set(bytes);
    parent.setFile(`${prefix}${fileIndex}${suffix}`, clusters);
    storage.setFile(path, fileIndex % 2 ? null : new Uint8Array());
  });
  const parentFiles = copyFiles(parent);

  const { repairedItems, remaining } = await runRepair([parent]);

  expect(repairedItems).toHaveLength(3);
  expect(hasDamage(remaining)).toBe(false);
  expect((await readContents(vault)).contents).toEqual(expected.contents);
  expect(copyFiles(parent)).toEqual(parentFiles);
});

test('a lost file that is damaged too does not replace what is left', async () => {
  const item = vault.getItem(createTestId(2));
  const path = getItemPath(vault, item);
  const parent = new FakeVaultStorage();
  parent.setFile('LOST.DIR/1', storage.getFiles().get(path));
  corruptFile(parent, 'LOST.DIR/1', 1200);
  corruptFile(storage, path);
  const bytes = copyFiles(storage).get(path);
  const { repairedItems, remaining } = await runRepair([parent]);
  expect([repairedItems, remaining.damagedItems]).toEqual([[], [item]]);
  expect(copyFiles(storage).get(path)).toEqual(bytes);
});

test('the next backup fills the files that a power loss left empty', async () => {
  const drive = new FakeVaultStorage();
  await runDriveBackup(vault, drive);
  for (const [path] of blobFiles) drive.setFile(path, new Uint8Array());
  expect(getVerifyError(await runDriveBackup(vault, drive))).toBeNull();
  expect(await readContents(await openSmallVault(drive))).toEqual(expected);
});

test('a .bin that gives ioError is not deleted for its .tmp, which may share its clusters', async () => {
  tearRenames((bytes) => bytes);
  const paths = [...storage.getFiles().keys()];
  const itemPath = getItemPath(vault, vault.getItem(createTestId(1)));
  storage.onCall = ({ name, path }) =>
    name === 'readRange' && path === itemPath ? { code: 'ioError' } : undefined;
  await runRepair();
  expect([...storage.getFiles().keys()]).toEqual(paths);
});

test.each([
  ['an unreadable pack', ({ path }) => path.includes(expected.items[0].thumbBlobId)],
  ['a slot that refuses writes', ({ path, isWrite }) => isWrite && path === 'index-1'],
])('Repair goes on past %s', async (_, shouldFail) => {
  const parent = new FakeVaultStorage();
  blobFiles.forEach(([path, bytes], fileIndex) => {
    parent.setFile(`LOST.DIR/${fileIndex}`, bytes);
    storage.setFile(path, new Uint8Array());
  });
  storage.onCall = (call) => (shouldFail(call) ? { code: 'ioError' } : undefined);
  expect((await runRepair([parent])).repairedItems).toHaveLength(3);
});

describe('a rebuild of the index', () => {
  async function runRebuild() {
    for (const path of ['index-0', 'index-1']) storage.setFile(path, null);
    vault = await openSmallVault(storage, { isReadOnly: false });
    return (await runRepair()).remaining;
  }

  test('keeps and reports a blob with an empty file, also at later unlocks', async () => {
    for (const id of [1, 2].map(createTestId)) {
      storage.setFile(getItemPath(vault, vault.getItem(id)), new Uint8Array());
    }
    await runRebuild();
    vault = await openSmallVault(storage, { isReadOnly: false });
    const { unrecognizedBlobs } = await checkVault(vault, 'quick', context);
    expect(unrecognizedBlobs.map(({ fileIds }) => fileIds.length)).toEqual([1, 2]);
  });

  test('reports a blob that gives ioError, and indexes it once it reads', async () => {
    storage.onCall = ({ path }) =>
      path.includes(createTestId(1)) ? { code: 'ioError' } : undefined;
    const report = await runRebuild();
    expect([report.itemCount, report.unreadableCount, hasDamage(report)]).toEqual([2, 1, true]);
    storage.onCall = null;
    expect((await runRepair()).remaining).toMatchObject({ itemCount: 3, unreadableCount: 0 });
  });

  test('uses an intact .tmp beside a damaged .bin', async () => {
    tearRenames((bytes) => new Uint8Array(bytes.length));
    await runRebuild();
    expect((await readContents(vault)).contents).toEqual(expected.contents);
  });
});
