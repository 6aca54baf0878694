import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestBytes,
  createTestVault,
  SMALL_LIMITS,
  testSodium,
} from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { getErrorMessage } from '../../messages/error-message';
import { isStorageError } from '../../ports/storage-error';
import { updateItems } from '../catalog/item-operations';
import { ExportJob } from './export-job';
import { createFolderExportTree } from './export-tree';
import { runExport } from './run-export';

const encodeText = (text: string) => new TextEncoder().encode(text);
const readTexts = (storage: FakeVaultStorage) =>
  Object.fromEntries(
    [...storage.getFiles()].map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]),
  );

const runJob = (vault, job, context = createOperationContext()) =>
  runExport({ vault, sodium: testSodium }, job, context);

async function createExportFixture(sizes: number[]) {
  const { vault, storage } = await createTestVault({ limits: SMALL_LIMITS });
  const items = await addTestItems(
    vault,
    sizes.map((size, index) => ({ name: `${index}.bin`, content: createTestBytes(size) })),
  );
  await vault.waitUntilIdle();
  const output = new FakeVaultStorage();
  return { vault, storage, items, output, job: new ExportJob({ items, subfolders: [] }, output) };
}

test('recreates folders, adjusts colliding names and overwrites nothing', async () => {
  const { vault } = await createTestVault();
  const paths = [
    'Trip/a.jpg',
    'Trip/A.JPG',
    'Trip/a (1).jpg',
    'Trip/x:y/b',
    'Trip/x?y/b',
    'Trip/../c',
    'Trip/deleted',
    'Other/d',
  ];
  for (const [index, path] of paths.entries()) {
    const segments = path.split('/');
    const folderId = await vault.ensureFolderPath(null, segments.slice(0, -1));
    const capturedAt = `${2020 - index}-01-01T00:00:00`;
    const [item] = await addTestItems(vault, [
      { name: segments.at(-1), folderId, capturedAt, content: encodeText(path) },
    ]);
    const patch = { deletedAt: item!.name === 'deleted' ? item!.addedAt : null };
    await vault.commitEdits(() => [{ type: 'updateItems', ids: [item!.id], patch }]);
  }
  const output = new FakeVaultStorage();
  await output.createDirectory('TRIP');
  output.setFile('TRIP/A.jpg', encodeText('existing'));

  const tree = createFolderExportTree(
    vault.getIndex(),
    await vault.ensureFolderPath(null, ['Trip']),
  );
  await runJob(vault, new ExportJob(tree, output));
  expect(readTexts(output.createCrashCopy())).toEqual({
    'TRIP/A.jpg': 'existing',
    'TRIP/a (1).jpg': 'Trip/a (1).jpg',
    'TRIP/a (2).jpg': 'Trip/a.jpg',
    'TRIP/A (3).JPG': 'Trip/A.JPG',
    'TRIP/x_y/b': 'Trip/x:y/b',
    'TRIP/x_y (1)/b': 'Trip/x?y/b',
    'TRIP/__/c': 'Trip/../c',
  });
});

test('a file that appears during the export is not overwritten', async () => {
  const { vault, output, job } = await createExportFixture([0]);
  output.onCall = ({ name }) =>
    void (name === 'syncFile' && output.setFile('0.bin', encodeText('existing')));
  await runJob(vault, job);
  expect(readTexts(output)).toEqual({ '0.bin': 'existing', '0 (1).bin': '' });
});

test('an item with a damaged last chunk is named and leaves nothing, and the rest continue', async () => {
  const { vault, storage, items, output, job } = await createExportFixture([1200, 1200]);
  const [, blob] = [...storage.getFiles()].find(([path]) => path.includes(items[0]!.blobId))!;
  blob[blob.length - 1]! ^= 1;
  await runJob(vault, job);
  expect(job.failures).toEqual([{ id: items[0].id, name: '0.bin', code: 'blobDamaged' }]);
  expect([...output.getFiles()]).toEqual([['1.bin', createTestBytes(1200)]]);
});

test("deletes a killed export's temporary file, and no other", async () => {
  const { vault, output, job } = await createExportFixture([10]);
  for (const name of [`keepstick-${vault.createId()}.partial`, 'keepstick-notes.partial']) {
    await (await output.writeTempFile(name)).close();
  }
  await runJob(vault, job);
  expect([...output.getFiles().keys()].sort()).toEqual(['0.bin', 'keepstick-notes.partial']);
});

test('keeps the temporary file of an export that is still running', async () => {
  const { vault, output, job } = await createExportFixture([10]);
  jest.spyOn(output, 'renameFile').mockImplementationOnce(async (path, newName) => {
    await runJob(vault, new ExportJob(job.tree, output));
    await output.renameFile(path, newName);
  });
  await runJob(vault, job);
  expect([...output.getFiles().keys()].sort()).toEqual(['0 (1).bin', '0.bin']);
});

test('a multi-part export cancelled halfway leaves no partial file, and can continue', async () => {
  const { vault, storage, output, job } = await createExportFixture([10, 6000]);
  const vaultFiles = readTexts(storage);
  const context = createOperationContext(({ completedBytes }) => completedBytes > 3000);
  await expect(runJob(vault, job, context)).rejects.toMatchObject({ name: 'AbortError' });
  expect([...output.getFiles().keys()]).toEqual(['0.bin']);
  expect(readTexts(storage)).toEqual(vaultFiles);

  await runJob(vault, new ExportJob(job.tree, output));
  expect([...output.getFiles()]).toEqual([
    ['0.bin', createTestBytes(10)],
    ['1.bin', createTestBytes(6000)],
  ]);
});

test('a file too large for the destination fails alone', async () => {
  const { vault, output, job } = await createExportFixture([6000, 10]);
  output.maxFileBytes = 4000;
  await runJob(vault, job);
  expect(job.failures).toMatchObject([{ name: '0.bin', code: 'fileTooLarge' }]);
  expect([...output.getFiles().keys()]).toEqual(['1.bin']);
});

test.each([true, false])(
  'a full destination stops the export (isFreeSpaceKnown: %s)',
  async (isFreeSpaceKnown) => {
    const { vault, output, job } = await createExportFixture([6000]);
    Object.assign(output, { capacityBytes: 3000, isFreeSpaceKnown });
    const error = await runJob(vault, job).catch((cause) => cause);
    expect(getErrorMessage(error)).toBe(
      `The destination is full.${isFreeSpaceKnown ? ' 6 kB is needed and 3 kB is free.' : ''}`,
    );
    expect(isStorageError(error)).toBe(false);
    expect([output.getFiles().size, output.writtenBytes]).toEqual([0, isFreeSpaceKnown ? 0 : 3000]);
  },
);

test("a vault's directory never receives plaintext", async () => {
  const { vault, storage, items, output, job } = await createExportFixture([10]);
  await expect(runJob(vault, new ExportJob(job.tree, storage))).rejects.toMatchObject({
    code: 'destinationIsVault',
  });
  const blobDirectory = new FakeVaultStorage();
  blobDirectory.setFile(`${items[0]!.blobId}.bin`, encodeText('blob'));
  await expect(runJob(vault, new ExportJob(job.tree, blobDirectory))).rejects.toMatchObject({
    code: 'destinationIsVault',
  });

  await output.createDirectory('vault/blobs');
  output.setFile('vault/header', encodeText('header'));
  const tree = { items: [], subfolders: [{ name: 'Vault', items, subfolders: [] }] };
  await runJob(vault, new ExportJob(tree, output));
  expect([...output.getFiles().keys()].sort()).toEqual(['Vault (1)/0.bin', 'vault/header']);
});

test('exported files survive a power loss straight afterwards', async () => {
  const { vault, output, job } = await createExportFixture([10, 2000]);
  await runJob(vault, job);
  expect(output.createCrashCopy().getFiles()).toEqual(output.getFiles());
});

test('a file whose rename cannot be synced is removed, and counts as failed', async () => {
  const { vault, output, job, items } = await createExportFixture([10, 20]);
  output.onCall = ({ name, path }) =>
    name === 'syncFile' && path === '0.bin' ? { code: 'ioError' } : undefined;
  await runJob(vault, job);
  expect(job.failures).toMatchObject([{ id: items[0].id, code: 'writeFailed' }]);
  expect([...output.getFiles().keys()]).toEqual(['1.bin']);
});

test('a name that lost its extension gets it back, and imported names stay as they are', async () => {
  const { vault } = await createTestVault();
  const unchangedNames = ['a.ai', 'b.ai', 'c.pdf', 'd'];
  const [renamedItem] = await addTestItems(
    vault,
    ['scan.pdf', ...unchangedNames].map((name) => ({ name, mime: 'application/pdf' })),
  );
  await updateItems(vault, [renamedItem!], { name: 'Booking.com' });
  const readDescriptor = jest.spyOn(vault, 'readDescriptor');
  const output = new FakeVaultStorage();
  const job = new ExportJob(createFolderExportTree(vault.getIndex(), null), output);
  await runJob(vault, job);
  expect([...output.getFiles().keys()].sort()).toEqual(['Booking.com.pdf', ...unchangedNames]);
  expect(readDescriptor).toHaveBeenCalledTimes(3);
});
