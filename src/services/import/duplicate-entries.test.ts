import {
  createImportFixture,
  createImportJob,
  formatImportSummary,
  listItemPaths,
} from '../../../test/support/create-import-fixture';
import { createTestBytes } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import type { ItemPatch } from '../../lib/vault';
import { queueDuplicates } from './duplicate-entries';
import type { ImportRequest } from './import-entry';
import { getImportCounts } from './import-outcome';
import { runImport } from './run-import';

let fixture: Awaited<ReturnType<typeof createImportFixture>>;
beforeEach(async () => void (fixture = await createImportFixture()));
afterEach(() => fixture.vault.close());

const importDirectory = (uri: string, request?: Partial<ImportRequest>) =>
  fixture.importSources({ directories: [fixture.sources.addDirectory(uri)], ...request });
const updateAllItems = (patch: ItemPatch) =>
  fixture.vault.commitEdits(({ items }) => [
    { type: 'updateItems', ids: items.map(({ id }) => id), patch },
  ]);

test('a directory skips content that was moved and renamed, until it is imported anyway', async () => {
  fixture.sources.addFile('Camera/a', 'one');
  await importDirectory('Camera');
  await updateAllItems({ folderId: null, name: 'moved' });
  fixture.sources.addFile('Camera/b', 'two');

  const job = await importDirectory('Camera');
  expect(formatImportSummary(job)).toBe('1 file imported, 1 already in the vault');
  expect(getImportCounts(job)).toMatchObject({ duplicateCount: 1, undecidedCount: 0 });
  queueDuplicates(job);
  expect(await fixture.retryImport(job)).toBe('2 files imported');
  expect(listItemPaths(fixture.vault)).toEqual(['Camera/a', 'Camera/b', 'moved']);
});

test('every copy of one item is skipped, with one read of its blob', async () => {
  fixture.sources.addFile('Camera/a', 'one');
  await importDirectory('Camera');
  for (const name of 'bcdefg') fixture.sources.addFile(`Camera/Copies/${name}`, 'one');
  const verifyItem = jest.spyOn(fixture.vault, 'verifyItem');
  const job = await importDirectory('Camera');
  expect(formatImportSummary(job)).toBe('0 files imported, 7 already in the vault');
  expect(verifyItem).toHaveBeenCalledTimes(1);
});

test('equal files of one import are all stored, also when it is interrupted', async () => {
  const controller = new AbortController();
  for (const name of 'abcdefgh') {
    const onRead = () => name === 'h' && controller.abort();
    fixture.sources.addFile(`Camera/${name}`, 'one', { onRead });
  }
  const job = createImportJob({ directories: [fixture.sources.addDirectory('Camera')] });
  const context = { ...createOperationContext(), signal: controller.signal };
  await expect(runImport(fixture.dependencies, job, context)).rejects.toThrow();
  expect(job.countEntries('imported')).toBeGreaterThan(0);
  expect(await fixture.retryImport(job)).toBe('8 files imported');
});

test('an item in Recently deleted does not count, and one without its blob is repaired', async () => {
  const { sources, storage, vault } = fixture;
  await fixture.importSources({ files: [sources.addFile('deleted', 'one')] });
  await updateAllItems({ deletedAt: '2024-01-01T00:00:00Z' });
  await fixture.importSources({ files: [sources.addFile('lost', 'two')] });
  const { blobId } = vault.getIndex().items.find(({ name }) => name === 'lost')!;
  storage.setFile(`blobs/${blobId}.bin`, null);

  sources.addFile('Camera/a', 'one');
  for (const name of 'bc') sources.addFile(`Camera/${name}`, 'two');
  expect(formatImportSummary(await importDirectory('Camera'))).toBe(
    '1 file imported, 1 repaired, 1 already in the vault',
  );
  for (const item of vault.getIndex().items) await vault.verifyItem(item);
});

test('the policy allow stores a directory again', async () => {
  fixture.sources.addFile('Camera/Old/a');
  await importDirectory('Camera');
  await importDirectory('Camera', { duplicatePolicy: 'allow' });
  expect(listItemPaths(fixture.vault)).toEqual(['Camera/Old/a', 'Camera/Old/a']);
});

test.each([false, true])('a picked duplicate (isPipe: %s) asks', async (isPipe) => {
  const files = [fixture.sources.addFile('a', 'one', { isPipe })];
  await fixture.importSources({ files, duplicatePolicy: 'ask' });
  const job = await fixture.importSources({ files, duplicatePolicy: 'ask' });
  expect(getImportCounts(job)).toMatchObject({ importedCount: 0, undecidedCount: 1 });
  expect(listItemPaths(fixture.vault)).toEqual(['a']);
  queueDuplicates(job);
  expect(await fixture.retryImport(job)).toBe('1 file imported');
  expect(listItemPaths(fixture.vault)).toEqual(['a', 'a']);
});

test('a duplicate whose original was deleted is not offered again', async () => {
  fixture.sources.addFile('Camera/a');
  await importDirectory('Camera');
  const job = await importDirectory('Camera');
  await fixture.confirmDeletion(job);
  expect(getImportCounts(job)).toMatchObject({ deletedOriginalCount: 1, duplicateCount: 0 });
});

test('moved content needs no free space', async () => {
  fixture.sources.addFile('Camera/video', createTestBytes(5_000_000));
  await importDirectory('Camera');
  await updateAllItems({ folderId: null });
  fixture.storage.capacityBytes = 9_000_000;
  const job = await importDirectory('Camera');
  expect(formatImportSummary(job)).toBe('0 files imported, 1 already in the vault');
});
