import { createImportFixture } from '../../../test/support/create-import-fixture';
import { createTestBytes } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { checkOriginals, deleteOriginals, readBackCopies } from './delete-originals';

const context = createOperationContext();

test('deletes only originals that are allowed, complete, unchanged and still in the vault', async () => {
  const { vault, sources, dependencies, importSources } = await createImportFixture();
  const pickedTwice = sources.addFile('picked twice');
  const job = await importSources({
    files: [
      sources.addFile('removed from vault'),
      sources.addFile('protected', 'text', { isProtected: true }),
      sources.addFile('short read', 'text', { isPipe: true, reportedBytes: 5 }),
      sources.addFile('edited', 'version 1'),
      pickedTwice,
      pickedTwice,
    ],
  });
  expect(await checkOriginals(dependencies, job, context.signal)).toBe(true);
  const readBack = await readBackCopies(dependencies, job, context);
  expect([readBack.isCacheBypassed, sources.files.size]).toEqual([true, 5]);

  sources.addFile('edited', 'version 2');
  await vault.deleteItemsPermanently([job.getEntry(0).itemId!]);
  await deleteOriginals(dependencies, job, readBack, context);
  expect([...sources.files.keys()]).toEqual([
    'removed from vault',
    'protected',
    'short read',
    'edited',
  ]);
  expect(job.getEntries().map((entry) => entry.originalOutcome)).toEqual([
    'notInVault',
    'notAllowed',
    'differs',
    'differs',
    'deleted',
    'deleted',
  ]);
  expect(await checkOriginals(dependencies, job, context.signal)).toBe(false);
});

test('on a drive that discards writes, the read-back fails and deletion is not offered', async () => {
  const { vault, storage, sources, dependencies, importSources, retryImport, confirmDeletion } =
    await createImportFixture();
  for (let index = 0; index < 8; index++)
    sources.addFile(`trip/${index}`, createTestBytes(100_000, index));
  storage.discardAfterBytes = storage.writtenBytes + 550_000;
  const job = await importSources({ directories: [sources.addDirectory('trip')] });
  expect(job.countEntries('imported')).toBe(8);

  await confirmDeletion(job);
  expect([job.countEntries('failed'), sources.files.size]).toEqual([3, 8]);
  expect(await checkOriginals(dependencies, job, context.signal)).toBe(false);

  // The damaged copies have the right hash in the index, but must not count as present.
  expect(await retryImport(job)).toBe('5 files imported, 3 failed');
  storage.discardAfterBytes = Infinity;
  expect(await retryImport(job)).toBe('5 files imported, 3 repaired');
  expect(vault.getIndex().items).toHaveLength(8);
  for (const item of vault.getIndex().items) await vault.verifyItem(item);
});

test('reports when the drive itself could not be re-read', async () => {
  const { storage, sources, dependencies, importSources } = await createImportFixture();
  storage.canBypassCache = false;
  const job = await importSources({ files: [sources.addFile('a')] });
  expect(await readBackCopies(dependencies, job, context)).toEqual({
    verifiedEntryIndices: [0],
    isCacheBypassed: false,
  });
});

test('the files of a vault or a backup are never deleted as originals', async () => {
  const { vault, sources, importSources, confirmDeletion } = await createImportFixture();
  const vaultPaths = ['header', 'index-0', `blobs/${vault.createId()}.bin`].map(
    (path) => sources.addFile(`drive/vault-backup/${path}`).uri,
  );
  sources.addFile('drive/firmware.bin');
  const job = await importSources({ directories: [sources.addDirectory('drive')] });

  await confirmDeletion(job);
  expect([...sources.files.keys()]).toEqual(vaultPaths);
});

test('originals outside the phone are named before the question, and never part of it', async () => {
  const { sources, dependencies, importSources, confirmDeletion } = await createImportFixture();
  const cloudFile = sources.addFile('cloud', 'text', { isRemote: true });
  const cloudJob = await importSources({ files: [cloudFile] });
  expect(await checkOriginals(dependencies, cloudJob, context.signal)).toBe(false);

  const job = await importSources({ files: [sources.addFile('phone'), cloudFile] });
  expect(await checkOriginals(dependencies, job, context.signal)).toBe(true);
  expect(job.getEntries().map((entry) => entry.originalOutcome)).toEqual([undefined, 'notOnPhone']);
  await confirmDeletion(job);
  expect([...sources.files.keys()]).toEqual(['cloud']);
});
