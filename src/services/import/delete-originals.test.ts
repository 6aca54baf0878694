import { createImportFixture } from '../../../test/support/create-import-fixture';
import { createTestBytes } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { canDeleteOriginals, deleteOriginals, readBackCopies } from './delete-originals';
import { runImport } from './run-import';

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
  expect(await canDeleteOriginals(dependencies, job, context.signal)).toBe(true);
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
  expect(await canDeleteOriginals(dependencies, job, context.signal)).toBe(false);
});

test('on a drive that discards writes, the read-back fails and deletion is not offered', async () => {
  const { storage, sources, dependencies, importSources } = await createImportFixture();
  for (let index = 0; index < 8; index++)
    sources.addFile(`trip/${index}`, createTestBytes(100_000, index));
  storage.discardAfterBytes = storage.writtenBytes + 550_000;
  const job = await importSources({ directories: [sources.addDirectory('trip')] });
  expect(job.countEntries('imported')).toBe(8);

  await deleteOriginals(
    dependencies,
    job,
    await readBackCopies(dependencies, job, context),
    context,
  );
  expect([job.countEntries('failed'), sources.files.size]).toEqual([3, 8]);
  expect(await canDeleteOriginals(dependencies, job, context.signal)).toBe(false);

  // The damaged copies have the right hash in the index, but must not count as present.
  job.retryFailures();
  await runImport(dependencies, job, context);
  expect(job.countEntries('imported')).toBe(8);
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
  const { vault, sources, dependencies, importSources } = await createImportFixture();
  const vaultPaths = ['header', 'index-0', `blobs/${vault.createId()}.bin`].map(
    (path) => sources.addFile(`drive/vault-backup/${path}`).uri,
  );
  sources.addFile('drive/firmware.bin');
  const job = await importSources({ directories: [sources.addDirectory('drive')] });

  const readBack = await readBackCopies(dependencies, job, context);
  await deleteOriginals(dependencies, job, readBack, context);

  expect([...sources.files.keys()]).toEqual(vaultPaths);
});
