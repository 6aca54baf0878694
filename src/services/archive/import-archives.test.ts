import { createArchiveFixture } from '../../../test/support/create-archive-fixture';
import { formatImportSummary, listItemPaths } from '../../../test/support/create-import-fixture';
import { createMp4 } from '../../../test/support/create-media-files';
import { createSidecar, createTakeoutParts } from '../../../test/support/create-takeout';
import { createZip, ZIP_MODIFIED_AT, type ZipEntry } from '../../../test/support/create-zip';
import { createOperationContext } from '../../../test/support/operation-context';
import { estimateStoredBytes, formatUtcDateTime } from '../../lib/vault';
import { getErrorMessage } from '../../messages/error-message';
import { checkOriginals } from '../import/delete-originals';
import type { ImportJob } from '../import/import-job';
import { getImportCounts } from '../import/import-outcome';
import { previewArchives } from './preview-archives';

const NOTE = { name: 'a.txt', content: 'first note' };

let fixture: Awaited<ReturnType<typeof createArchiveFixture>>;
beforeEach(async () => void (fixture = await createArchiveFixture()));

const importParts = (...parts: (readonly ZipEntry[])[]) =>
  fixture.importArchives(...fixture.addArchives(parts));
const isDeletionOffered = (job: ImportJob) =>
  checkOriginals(fixture.dependencies, job, createOperationContext().signal);

test('entry names are text below the folder of the archive, and an inner archive stays a file', async () => {
  await importParts([
    NOTE,
    { name: '../../b.txt', content: 'b' },
    { name: '/papers\\c.txt', content: 'c', method: 0 },
    { name: 'empty' },
    { name: 'inner.zip', content: createZip([NOTE]) },
  ]);
  expect(listItemPaths(fixture.vault)).toEqual(
    ['a.txt', 'b.txt', 'empty', 'inner.zip', 'papers/c.txt'].map((path) => `part0/${path}`),
  );
  expect(fixture.vault.getIndex().items[0]!.fileModifiedAt).toBe(
    formatUtcDateTime(ZIP_MODIFIED_AT),
  );
});

test('a video larger than the buffer is described from its end, and stored unchanged', async () => {
  const content = await createMp4({ packetBytes: 5_500_000 });
  await importParts([{ name: 'long.mp4', content }]);
  const item = fixture.vault.getIndex().items[0]!;
  expect(item).toMatchObject({ kind: 'video', durationMs: 2000 });
  expect(content.equals(await fixture.vault.readItem(item))).toBe(true);
});

test.each([
  ['is incomplete', createZip([NOTE]).subarray(0, 60), {}],
  ['is encrypted', createZip([{ ...NOTE, flags: 1 }]), {}],
  ['more than 100 times', createZip([{ ...NOTE, sizeBytes: 2_000_000_000 }]), {}],
  ['not a ZIP file', Buffer.from('<html>Sign in to download</html>'), {}],
  ['only streams it', createZip([NOTE]), { isPipe: true }],
])('a refusal names the archive and its cause: %s', async (cause, content, options) => {
  const archive = fixture.sources.addFile('bad.zip', content, options);
  expect(await fixture.openFiles(archive).catch(getErrorMessage)).toMatch(
    new RegExp(`bad\\.zip.* cannot be unpacked\\. .*${cause}`),
  );
  expect(fixture.sources.openHandleCount).toBe(0);
});

test('an entry with a wrong CRC-32 fails alone', async () => {
  const job = await importParts([NOTE, { name: 'b.txt', content: 'b', crc32: 1 }]);
  expect(formatImportSummary(job)).toBe('1 file imported, 1 failed');
  expect(job.getEntry(1).failureCode).toBe('entryDamaged');
  expect(listItemPaths(fixture.vault)).toEqual(['part0/a.txt']);
});

test('the preview counts an album copy once, and writes nothing', async () => {
  const [first, second] = await createTakeoutParts();
  const files = fixture.addArchives([
    [...first!, { name: 'Takeout/.DS_Store' }],
    [...second!, { name: 'Takeout/x.jpg.json', content: createSidecar('x.jpg', '2019-01-01') }],
  ]);
  const getPreview = () =>
    previewArchives(fixture.dependencies, { folderId: null, files }, createOperationContext());
  const { writtenBytes } = fixture.storage;
  const preview = await getPreview();
  expect(fixture.storage.writtenBytes).toBe(writtenBytes);
  expect(preview).toMatchObject({
    ...{ photoCount: 8, videoCount: 1, otherCount: 0, albumCount: 1 },
    ...{ deletedCount: 1, skippedCount: 2, unmatchedCount: 1 },
  });

  await fixture.importSources(preview.request);
  const { items } = fixture.vault.getIndex();
  expect(preview.requiredBytes).toBe(
    items.reduce((sum, { sizeBytes }) => sum + estimateStoredBytes(sizeBytes), 0),
  );
  expect((await getPreview()).requiredBytes).toBe(0);
});

describe('deleting an archive', () => {
  test('the parts of a complete export are deleted, also without location access', async () => {
    fixture.sources.hasLocationAccess = false;
    const job = await importParts(...(await createTakeoutParts()));
    expect(await isDeletionOffered(job)).toBe(true);
    await fixture.confirmDeletion(job);
    expect(fixture.sources.files.size).toBe(0);
    expect(getImportCounts(job)).toMatchObject({ deletedOriginalCount: 2, keptOriginalCount: 0 });
  });

  test.each([
    ['a damaged entry', { name: 'b.txt', content: 'b', crc32: 1 }],
    ['an unmatched sidecar', { name: 'x.jpg.json', content: createSidecar('x.jpg', '2019-01-01') }],
    ['a skipped file', { name: '.Trash/b.txt', content: 'b' }],
  ])('one with %s stays, also beside a complete one', async (_, entry) => {
    expect(await isDeletionOffered(await importParts([NOTE, entry]))).toBe(false);
    const job = await importParts([NOTE, entry], [{ name: 'c.txt', content: 'c' }]);
    await fixture.confirmDeletion(job);
    expect([...fixture.sources.files.keys()]).toEqual(['part0.ZIP']);
    expect(getImportCounts(job)).toMatchObject({ deletedOriginalCount: 1, keptOriginalCount: 1 });
  });

  test('one that has gained a file since the import stays', async () => {
    const job = await importParts([NOTE]);
    fixture.addArchives([[NOTE, { name: 'b.txt', content: 'b' }]]);
    await fixture.confirmDeletion(job);
    expect(job.getEntry(0).originalOutcome).toBe('differs');
    expect(fixture.sources.files.size).toBe(1);
  });

  test.each(['deleted', 'damaged'])('one stays if an item from it is %s', async (condition) => {
    const job = await importParts([NOTE, { name: 'b.txt', content: 'b' }]);
    const { id, blobId } = fixture.vault.getIndex().items[0]!;
    const patch = { deletedAt: '2024-01-01T00:00:00Z' };
    if (condition === 'damaged') fixture.storage.setFile(`blobs/${blobId}.bin`, new Uint8Array(9));
    else await fixture.vault.commitEdits(() => [{ type: 'updateItems', ids: [id], patch }]);
    await fixture.confirmDeletion(job);
    expect(fixture.sources.files.size).toBe(1);
  });
});
