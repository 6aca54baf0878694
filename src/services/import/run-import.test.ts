import {
  createImportFixture,
  createImportJob,
  listItemPaths,
} from '../../../test/support/create-import-fixture';
import {
  createMp4,
  createRotatedPhoto,
  PHOTO_CAPTURED_AT,
} from '../../../test/support/create-media-files';
import { createTestBytes, reopenTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { StorageError } from '../../ports/storage-error';
import { MAX_PREFIX_BYTES } from './describe-source';
import { runImport } from './run-import';

let fixture: Awaited<ReturnType<typeof createImportFixture>>;
beforeEach(async () => void (fixture = await createImportFixture()));
afterEach(async () => {
  await fixture.vault.close();
  expect(fixture.sources.openHandleCount).toBe(0);
});

const addNumberedFiles = (fileCount: number, sources = fixture.sources) =>
  Array.from({ length: fileCount }, (_, index) =>
    sources.addFile(`${index}.bin`, createTestBytes(3000, index)),
  );
const listBlobPaths = () =>
  [...fixture.storage.getFiles().keys()].filter((path) => path.startsWith('blobs/'));

test('stores a photo byte for byte, with its metadata and preview, once per pick', async () => {
  const bytes = await createRotatedPhoto().jpeg().toBuffer();
  const source = fixture.sources.addFile('photo.dat', bytes);
  const reportProgress = jest.fn();
  await fixture.importSources({ files: [source, source] }, { reportProgress });

  const { items } = fixture.vault.getIndex();
  expect(items).toHaveLength(2);
  expect(items[0]).toMatchObject({
    kind: 'photo',
    capturedAt: PHOTO_CAPTURED_AT,
    width: 40,
    height: 60,
  });
  expect(items[0]!.perceptualHash).toHaveLength(16);
  expect(bytes.equals(await fixture.vault.readItem(items[0]!))).toBe(true);
  expect(reportProgress.mock.lastCall[0]).toMatchObject({
    completedCount: 2,
    completedBytes: 2 * bytes.length,
  });
});

test('a photo that cannot be decoded is stored with its date and no thumbnail', async () => {
  jest
    .spyOn(fixture.dependencies.mediaDecoder, 'decodeImage')
    .mockRejectedValue(new Error('no memory'));
  await fixture.importSources({
    files: [fixture.sources.addFile('a', await createRotatedPhoto().jpeg().toBuffer())],
  });
  expect(fixture.vault.getIndex().items).toMatchObject([
    { capturedAt: PHOTO_CAPTURED_AT, thumbLength: 0 },
  ]);
});

test('decoding overlaps writing, with at most two decodes and four sources at a time', async () => {
  const bytes = await createMp4();
  const files = Array.from({ length: 300 }, (_, index) =>
    fixture.sources.addFile(`${index}.mp4`, bytes),
  );
  const peaks = { decodeCount: 0, handleCount: 0 };
  let decodeCount = 0;
  jest.spyOn(fixture.dependencies.mediaDecoder, 'decodeImage').mockImplementation(async () => {
    peaks.decodeCount = Math.max(peaks.decodeCount, ++decodeCount);
    peaks.handleCount = Math.max(peaks.handleCount, fixture.sources.openHandleCount);
    do await new Promise(setImmediate);
    while (listBlobPaths().length === 0);
    decodeCount--;
    return null;
  });
  expect((await fixture.importSources({ files })).countEntries('imported')).toBe(300);
  expect(peaks).toEqual({ decodeCount: 2, handleCount: 4 });
});

test.each([true, false])(
  'a long pipe gets the metadata of a seekable file (hasVideo: %s)',
  async (hasVideo) => {
    const bytes = await createMp4({
      hasVideo,
      packetBytes: MAX_PREFIX_BYTES * 0.75,
      localDate: PHOTO_CAPTURED_AT,
    });
    const files = [
      fixture.sources.addFile('a', bytes),
      fixture.sources.addFile('b', bytes, { isPipe: true }),
    ];
    await fixture.importSources({ files });
    const [pipeItem, fileItem] = fixture.vault.getIndex().items;
    const { kind, mime, width, height, contentHash } = fileItem!;
    expect(pipeItem).toMatchObject({
      kind,
      mime,
      width,
      height,
      contentHash,
      capturedAt: PHOTO_CAPTURED_AT,
      durationMs: 2000,
    });
  },
);

test('an unreadable source is named with its cause, and the rest continue', async () => {
  const { sources, vault, dependencies } = fixture;
  const onRead = (offset: number) =>
    offset > 0 && Promise.reject(new StorageError('driveRemoved', 'card'));
  const files = [
    { uri: 'gone', name: 'gone', sizeBytes: 1 },
    sources.addFile('card', new Uint8Array(3_000_000), { onRead }),
    sources.addFile('empty', ''),
  ];
  const job = await fixture.importSources({
    files,
    directories: [{ uri: 'denied', name: 'denied' }],
  });
  expect(job.getEntries().map(({ failureCode }) => failureCode)).toEqual([
    'notFound',
    'driveRemoved',
    undefined,
    'accessRevoked',
  ]);
  expect(listBlobPaths()).toHaveLength(1);

  ['gone', 'card', 'denied/inner'].forEach((uri) => sources.addFile(uri));
  job.retryFailures();
  await runImport(dependencies, job, createOperationContext());
  expect(listItemPaths(vault)).toEqual(['card', 'denied/inner', 'empty', 'gone']);
});

test('insufficient space stops the import before any write', async () => {
  const { sources, storage } = fixture;
  sources.addFile('trip/small');
  sources.addFile('trip/video', new Uint8Array(5_000_000));
  await fixture.vault.waitUntilIdle();
  storage.capacityBytes = 5_000_000;
  const { writtenBytes } = storage;
  await expect(
    fixture.importSources({ directories: [sources.addDirectory('trip')] }),
  ).rejects.toMatchObject({ code: 'driveFull' });
  expect(storage.writtenBytes).toBe(writtenBytes);
});

test('the import proceeds when the free space is unknown', async () => {
  fixture.storage.isFreeSpaceKnown = false;
  expect(
    (await fixture.importSources({ files: addNumberedFiles(3) })).countEntries('imported'),
  ).toBe(3);
});

test('cancelling does not wait for a stalled pipe, and commits the finished files', async () => {
  const stalledFile = fixture.sources.addFile('stalled', 'x', {
    isPipe: true,
    onRead: () => new Promise(() => {}),
  });
  const job = createImportJob({ files: [stalledFile, ...addNumberedFiles(2)] });
  const context = createOperationContext(({ completedCount }) => completedCount === 2);
  await expect(runImport(fixture.dependencies, job, context)).rejects.toMatchObject({
    name: 'AbortError',
  });
  expect(job.getEntries().map(({ status }) => status)).toEqual(['waiting', 'imported', 'imported']);
  expect(listItemPaths(fixture.vault)).toEqual(['0.bin', '1.bin']);
});

test.each(['driveRemoved', 'driveFull'] as const)(
  'after %s at any write, resuming stores each file once',
  async (code) => {
    for (let faultIndex = 0, isInterrupted = true; isInterrupted; faultIndex++) {
      const { vault, storage, environment, sources, dependencies } = await createImportFixture();
      const files = addNumberedFiles(6, sources);
      const job = createImportJob({ files });
      await vault.waitUntilIdle();
      let writeIndex = 0;
      storage.onCall = ({ isWrite }) => {
        if (!isWrite || writeIndex++ !== faultIndex) return undefined;
        return code === 'driveRemoved'
          ? storage.removeDrive((count) => faultIndex % count)
          : { code };
      };
      await runImport(dependencies, job, createOperationContext()).catch((error) =>
        expect(error.code).toBe(code),
      );
      isInterrupted = writeIndex > faultIndex;
      storage.onCall = null;

      if (code === 'driveRemoved') {
        await vault.close();
        storage.reinsertDrive();
        dependencies.vault = await reopenTestVault(environment);
      }
      await runImport(dependencies, job, createOperationContext());
      await dependencies.vault.close();
      expect(job.countEntries('imported')).toBe(6);
      expect(listItemPaths(await reopenTestVault(environment))).toEqual(
        files.map(({ name }) => name),
      );
    }
  },
);

test('a directory becomes folders, without system files, loops or the vault itself', async () => {
  const { sources, storage, vault } = fixture;
  const systemPaths = ['.DS_Store', '._a', 'THUMBS.DB', '.trashed-1700000000-a', '.thumbnails/a'];
  [...systemPaths, 'a', '.hidden/b', 'day 1/c', 'day 1/header'].forEach((path) =>
    sources.addFile(`trip/${path}`),
  );
  storage.getFiles().forEach((bytes, path) => sources.addFile(`trip/vault/${path}`, bytes));
  sources.addDirectory('trip/empty');
  sources.directories.get('trip/day 1')!.directories.push({ uri: 'trip', name: 'link' });
  const folderId = await vault.ensureFolderPath(null, ['2023']);

  await fixture.importSources({ folderId, directories: [sources.addDirectory('trip')] });
  expect(listItemPaths(vault)).toEqual([
    '2023/trip/.hidden/b',
    '2023/trip/a',
    '2023/trip/day 1/c',
    '2023/trip/day 1/header',
  ]);
  expect(
    vault
      .getIndex()
      .folders.map(({ name }) => name)
      .sort(),
  ).toEqual(['.hidden', '2023', 'day 1', 'empty', 'trip']);
});

test('a subdirectory of a new folder does not join a top-level folder of its name', async () => {
  const { sources, vault } = fixture;
  for (const path of ['day/a', 'trip/week/day/a']) sources.addFile(path);
  sources.addDirectory('trip/unused/empty');
  for (const uri of ['day', 'trip'])
    await fixture.importSources({ directories: [sources.addDirectory(uri)] });
  expect(listItemPaths(vault)).toEqual(['day/a', 'trip/week/day/a']);
  const topFolders = vault.getIndex().folders.filter(({ parentId }) => parentId === null);
  expect(topFolders.map(({ name }) => name).sort()).toEqual(['day', 'trip']);
});

test('the folders of many directories share few commits', async () => {
  const { sources, vault } = fixture;
  const paths = Array.from({ length: 100 }, (_, index) => `trip/${100 + index}/a`);
  paths.forEach((path) => sources.addFile(path));
  const commitEdits = jest.spyOn(vault, 'commitEdits');
  await fixture.importSources({ directories: [sources.addDirectory('trip')] });
  expect(listItemPaths(vault)).toEqual(paths);
  expect(commitEdits.mock.calls.length).toBeLessThan(10);
});

test('a repeated directory import skips only files whose content is already in the vault', async () => {
  const { sources, vault } = fixture;
  const longPath = `trip/${'d'.repeat(100)}/ ${'f'.repeat(300)}.jpg`;
  for (const path of ['trip/deleted', 'trip/edited', 'trip/same', longPath])
    sources.addFile(path, `${path} 1`);
  const request = { directories: [sources.addDirectory('trip')] };
  const [deletedEntry] = (await fixture.importSources(request)).getEntries();
  const patch = { deletedAt: '2024-01-01T00:00:00Z' };
  await vault.commitEdits(() => [{ type: 'updateItems', ids: [deletedEntry!.itemId!], patch }]);
  sources.addFile('trip/edited', 'trip/edited 2');
  sources.addFile('trip/new');

  const job = await fixture.importSources(request);
  expect(
    Object.fromEntries(job.getEntries().map(({ source, status }) => [source.uri, status])),
  ).toEqual({
    'trip/deleted': 'imported',
    'trip/edited': 'imported',
    'trip/new': 'imported',
    'trip/same': 'skipped',
    [longPath]: 'skipped',
  });
});
