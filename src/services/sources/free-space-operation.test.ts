import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { corruptFile } from '../../../test/support/backup-helpers';
import { createOperationContext } from '../../../test/support/operation-context';
import { DESTINATION, getBlobPath, INTERRUPTIONS } from '../../../test/support/start-backup-app';
import { startSourceApp } from '../../../test/support/start-source-app';
import { createDeferred } from '../../../test/support/start-test-app';
import { backUpToDrive } from '../../lib/vault';
import { getOperations, runResumableOperation } from '../operations/resumable-operations';
import { findOriginals } from './find-originals';
import { freeSpaceOperation, type OriginalFile } from './free-space-operation';
import { readBackSample } from './read-back-sample';
import { selectOriginals, type OriginalFilter } from './select-originals';

const NO_FILTER = { minAgeDays: 0, keepsFavorites: false, requiresBackup: false };
const DELETED = { deletedAt: '2024-01-01T00:00:00Z' };
const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...new Array(60).fill(7)]);

let fixture: Awaited<ReturnType<typeof startSourceApp>>;
beforeEach(async () => {
  fixture = await startSourceApp();
  for (const name of 'abc') fixture.phone.addFile(`Camera/${name}`, name.repeat(10));
  await fixture.rememberCamera();
  await fixture.importCamera();
});
afterEach(() => fixture.app.lockVault());

const searchPhone = () => findOriginals(fixture.session, fixture.session.signal);

async function selectFiles(filter?: Partial<OriginalFilter>) {
  const { originals } = await searchPhone();
  return selectOriginals(fixture.session, originals, { ...NO_FILTER, ...filter }).files;
}

const selectNames = async (filter?: Partial<OriginalFilter>) =>
  (await selectFiles(filter)).map(({ name }) => name).sort();
const deleteFiles = (files: OriginalFile[], requiresCacheBypass = true) =>
  runResumableOperation(fixture.session, freeSpaceOperation, { files, requiresCacheBypass });
const listPhoneFiles = () => [...fixture.phone.files.keys()].sort();

test('only files whose copy is on the drive, outside Recently deleted, are listed', async () => {
  fixture.phone.addFile('Camera/never imported', 'n'.repeat(10));
  const openFile = jest.spyOn(fixture.phone, 'openRandomAccess');
  expect(await selectNames()).toEqual(['a', 'b', 'c']);
  expect(openFile).not.toHaveBeenCalled();
  await fixture.updateItem('a', DELETED);
  fixture.app.drive.setFile(getBlobPath(fixture.findItem('b')), null);
  expect(await selectNames()).toEqual(['c']);
});

test('a file stays listed when its item was removed as a duplicate of another', async () => {
  for (const name of ['d', 'd copy']) fixture.phone.addFile(`Camera/${name}`, 'same');
  await fixture.importCamera();
  await fixture.session.vault.deleteItemsPermanently([fixture.findItem('d copy').id]);
  expect(await selectNames()).toEqual(['a', 'b', 'c', 'd', 'd copy']);
});

test('a source that is not in the phone’s own storage lists nothing', async () => {
  for (const file of fixture.phone.files.values()) file.isRemote = true;
  expect(await selectNames()).toEqual([]);
});

test('the filters keep recent items, favourites and items without a verified backup', async () => {
  await fixture.updateItem('a', { capturedAt: '2001-01-01T12:00:00' });
  await fixture.updateItem('b', { isFavorite: true });
  expect(await selectNames({ minAgeDays: 30 })).toEqual(['a']);
  expect(await selectNames({ keepsFavorites: true })).toEqual(['a', 'c']);
  expect(await selectNames({ requiresBackup: true })).toEqual([]);

  const address = { target: 'drive', location: DESTINATION, name: null } as const;
  await backUpToDrive(
    fixture.session.vault,
    new FakeVaultStorage(),
    null,
    createOperationContext(),
    { address },
  );
  fixture.phone.addFile('Camera/d');
  await fixture.importCamera();
  expect(await selectNames({ requiresBackup: true })).toEqual(['a', 'b', 'c']);
});

test('the video of a live photo is listed and filtered with its photo', async () => {
  await fixture.updateItem('a', { motionVideoId: fixture.findItem('b').id, isFavorite: true });
  await fixture.updateItem('b', { derivedFromId: fixture.findItem('a').id, derivation: 'motion' });
  const { items } = selectOriginals(fixture.session, (await searchPhone()).originals, NO_FILTER);
  expect(items.map(({ name }) => name).sort()).toEqual(['a', 'c']);
  expect(await selectNames()).toEqual(['a', 'b', 'c']);
  expect(await selectNames({ keepsFavorites: true })).toEqual(['c']);
  await fixture.updateItem('a', DELETED);
  expect(await selectNames()).toEqual(['c']);
});

test('a photo that was read without its location is listed only once its copy has it', async () => {
  const { phone } = fixture;
  phone.addFile('Camera/photo.jpg', JPEG, { locationRange: [20, 30] });
  phone.hasLocationAccess = false;
  await fixture.importCamera();
  await fixture.updateItem('a', DELETED);
  expect(await searchPhone()).toMatchObject({ redactedCount: 1 });
  expect(await selectNames()).toEqual(['b', 'c']);

  phone.hasLocationAccess = true;
  const counts = await fixture.importCamera('redacted');
  expect(counts).toMatchObject({ addedLocationCount: 1, importedCount: 0, duplicateCount: 0 });
  expect(await selectNames()).toEqual(['b', 'c', 'photo.jpg']);
});

test('a changed original stays, as does one whose item was deleted after the listing', async () => {
  const files = await selectFiles();
  fixture.phone.addFile('Camera/a', 'x'.repeat(10));
  await fixture.updateItem('b', DELETED);
  const expectedOutcome = { deletedCount: 1, freedBytes: 10, keptCount: 2, stopCode: null };
  expect(await deleteFiles(files)).toEqual(expectedOutcome);
  expect(listPhoneFiles()).toEqual(['Camera/a', 'Camera/b']);
});

test('a copy that fails its read-back keeps every original, and is offered for repair', async () => {
  corruptFile(fixture.app.drive, getBlobPath(fixture.findItem('b')));
  const outcome = await deleteFiles(await selectFiles());
  expect(outcome).toMatchObject({ stopCode: 'readBackFailed', freedBytes: 0, keptCount: 3 });
  expect(listPhoneFiles()).toHaveLength(3);
  expect(await selectNames()).toEqual(['a', 'c']);
  expect(await fixture.importCamera()).toMatchObject({ repairedCount: 1 });
});

test('a damaged sample is reported before the confirmation, and leaves the list', async () => {
  const item = fixture.findItem('b');
  expect(await readBackSample(fixture.session, [item])).toMatchObject({ isCacheBypassed: true });
  corruptFile(fixture.app.drive, getBlobPath(item));
  expect(await readBackSample(fixture.session, [item])).toBeNull();
  expect(await selectNames()).toEqual(['a', 'c']);
});

test('the last written copy is read first, and its failure stops the later batches', async () => {
  fixture.phone.addFile('Camera/d');
  await fixture.importCamera();
  await fixture.updateItem('d', { capturedAt: '2001-01-01T12:00:00' });
  corruptFile(fixture.app.drive, getBlobPath(fixture.findItem('d')));
  // Each file fills a batch.
  const files = (await selectFiles()).map((file) => ({ ...file, sizeBytes: 1024 ** 3 }));
  expect(await deleteFiles(files)).toMatchObject({ stopCode: 'readBackFailed', keptCount: 4 });
  expect(listPhoneFiles()).toHaveLength(4);
});

test('an original stays if location access ended after its import', async () => {
  fixture.phone.addFile('Camera/photo.jpg', JPEG, { locationRange: [20, 30] });
  await fixture.importCamera();
  fixture.phone.hasLocationAccess = false;
  await deleteFiles(await selectFiles());
  expect(listPhoneFiles()).toEqual(['Camera/photo.jpg']);
});

test('a read-back from the cache deletes nothing unless the user was warned', async () => {
  fixture.app.drive.canBypassCache = false;
  const files = await selectFiles();
  expect(await deleteFiles(files)).toMatchObject({ stopCode: 'cacheNotBypassed', keptCount: 3 });
  expect(await deleteFiles(files, false)).toMatchObject({ freedBytes: 30 });
});

test('a read-only drive deletes nothing', async () => {
  const files = await selectFiles();
  await fixture.app.lockVault();
  fixture.app.drive.isReadOnly = true;
  await fixture.unlockVault();
  expect(await deleteFiles(files)).toMatchObject({ stopCode: 'viewOnly', keptCount: 3 });
});

test.each(INTERRUPTIONS)('after a %s, each remaining copy is read back again', async (cause) => {
  const { phone } = fixture;
  const files = await selectFiles();
  const interruption = createDeferred<unknown>();
  const secondFile = phone.files.get(files[1].uri)!;
  secondFile.onRead = () => {
    secondFile.onRead = undefined;
    interruption.resolve(fixture.interruptSession(cause));
    // A killed process runs no further.
    return cause === 'kill' ? createDeferred().promise : undefined;
  };
  void deleteFiles(files);
  await interruption.promise;
  expect(listPhoneFiles()).toHaveLength(2);

  const readPaths = new Set<string>();
  fixture.app.drive.onCall = ({ name, path }) => void (name === 'readRange' && readPaths.add(path));
  await fixture.unlockVault();
  for (const { name } of files.slice(1))
    expect(readPaths).toContain(getBlobPath(fixture.findItem(name)));
  expect(listPhoneFiles()).toEqual([]);
  const [{ outcome }] = getOperations(fixture.session, freeSpaceOperation);
  expect(outcome).toMatchObject({ keptCount: 0, stopCode: null });
  // The checkpoint of a deletion can be lost with the process.
  expect(outcome!.freedBytes).toBeGreaterThanOrEqual(cause === 'kill' ? 20 : 30);
});
