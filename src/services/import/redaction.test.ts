import {
  createImportFixture,
  formatImportSummary,
  listItemPaths,
} from '../../../test/support/create-import-fixture';
import { createMp4, createRotatedPhoto } from '../../../test/support/create-media-files';
import { createOperationContext } from '../../../test/support/operation-context';
import { runImport } from './run-import';

const LOCATION = Buffer.from('+38.7223-009.1393/');

let fixture: Awaited<ReturnType<typeof createImportFixture>>;

function addLocatedFile(uri: string, content: Uint8Array, location = LOCATION) {
  const locationRange = [content.length, content.length + location.length] as const;
  return fixture.sources.addFile(uri, Buffer.concat([content, location]), { locationRange });
}

beforeEach(async () => {
  fixture = await createImportFixture();
  fixture.sources.hasLocationAccess = false;
  addLocatedFile('trip/photo', await createRotatedPhoto().jpeg().toBuffer());
  addLocatedFile('trip/video', await createMp4({ packetBytes: 700_000 }));
  fixture.sources.addFile('trip/screenshot', await createRotatedPhoto().png().toBuffer());
  fixture.sources.addFile('trip/note');
});
afterEach(async () => {
  await fixture.vault.close();
  expect(fixture.sources.openHandleCount).toBe(0);
});

const importDirectory = () =>
  fixture.importSources({ directories: [fixture.sources.addDirectory('trip')] });

async function listLocatedNames() {
  const names: string[] = [];
  for (const item of fixture.vault.getIndex().items) {
    if (Buffer.from(await fixture.vault.readItem(item)).includes(LOCATION)) names.push(item.name);
  }
  return names.sort();
}

test('originals of photos and videos stay until their copies have been given their locations', async () => {
  const { sources, vault, retryImport, confirmDeletion } = fixture;
  const job = await importDirectory();
  const itemIds = vault.getIndex().items.map(({ id }) => id);
  await confirmDeletion(job);
  expect([...sources.files.keys()]).toEqual(['trip/photo', 'trip/video', 'trip/screenshot']);
  expect(await listLocatedNames()).toEqual([]);

  sources.hasLocationAccess = true;
  expect(await retryImport(job)).toBe('4 files imported, 2 locations added');
  await confirmDeletion(job);
  expect(sources.files.size).toBe(0);
  expect(await listLocatedNames()).toEqual(['photo', 'video']);
  expect(vault.getIndex().items.map(({ id }) => id)).toEqual(itemIds);
});

test('a later import of the directory replaces redacted copies, and never complete ones', async () => {
  await importDirectory();
  for (const [hasLocationAccess, expectedSuffix] of [
    [false, ''],
    [true, ', 2 locations added'],
    [true, ''],
    [false, ''],
  ] as const) {
    fixture.sources.hasLocationAccess = hasLocationAccess;
    expect(formatImportSummary(await importDirectory())).toBe(
      `0 files imported, 4 already in the vault${expectedSuffix}`,
    );
  }
  expect(await listLocatedNames()).toEqual(['photo', 'video']);
});

test('a file picked later replaces its redacted copies, also a renamed one', async () => {
  const { sources, vault, importSources } = fixture;
  const { source } = sources.files.get('trip/photo')!;
  const ids = [(await importSources({ files: [source, source] })).getEntry(0).itemId!];
  await vault.commitEdits(() => [{ type: 'updateItems', ids, patch: { name: 'Lisbon' } }]);
  sources.hasLocationAccess = true;
  await importSources({ files: [source] });
  expect(listItemPaths(vault)).toEqual(['Lisbon', 'photo']);
  expect(await listLocatedNames()).toEqual(['Lisbon', 'photo']);
});

test('a cancelled replacement keeps the originals, and continues', async () => {
  const { sources, dependencies, retryImport, confirmDeletion } = fixture;
  const job = await importDirectory();
  sources.hasLocationAccess = true;
  const context = createOperationContext(() => true);
  await expect(runImport(dependencies, job, context)).rejects.toMatchObject({ name: 'AbortError' });
  expect(formatImportSummary(job)).toBe('4 files imported');
  await confirmDeletion(job);
  expect(sources.files.size).toBe(3);
  expect(await retryImport(job)).toBe('4 files imported, 2 locations added');
});

test('an original that is gone or edited leaves its copy unchanged, and is named', async () => {
  const { sources, retryImport } = fixture;
  const job = await importDirectory();
  const video = sources.files.get('trip/video')!;
  sources.files.delete('trip/video');
  sources.files.get('trip/photo')!.bytes[0] ^= 1;
  sources.hasLocationAccess = true;
  expect(await retryImport(job)).toBe('4 files imported');
  expect(job.getEntries().filter((entry) => entry.mayLackLocation)).toMatchObject([
    { status: 'imported', failureCode: 'copyDiffers' },
    { status: 'imported', failureCode: 'notFound' },
  ]);

  sources.files.set('trip/video', video);
  expect(await retryImport(job)).toBe('4 files imported, 1 location added');
});

test.each([
  ['a TIFF with a small black mark', () => createRotatedPhoto().tiff({ compression: 'none' }), 30],
  ['a JPEG with a large erased range', () => createRotatedPhoto(300, 300).jpeg(), 20_000],
])('%s is not taken for a redacted copy', async (_, createImage, zeroedBytes) => {
  const { sources, vault, importSources } = fixture;
  const bytes = await createImage().toBuffer();
  sources.hasLocationAccess = true;
  for (const content of [Buffer.from(bytes).fill(0, 3000, 3000 + zeroedBytes), bytes]) {
    await importSources({ files: [sources.addFile('scan', content)] });
  }
  expect(listItemPaths(vault)).toEqual(['scan', 'scan']);
});

test('a copy that lacks only its GPS version tag is replaced', async () => {
  const { sources, importSources, retryImport, confirmDeletion } = fixture;
  const content = await createRotatedPhoto().jpeg().toBuffer();
  const job = await importSources({
    files: [addLocatedFile('picked', content, Buffer.of(2, 3, 0, 0))],
  });
  sources.hasLocationAccess = true;
  await retryImport(job);
  await confirmDeletion(job);
  expect(job.getEntry(0).originalOutcome).toBe('deleted');
});

test('an original with a flipped bit does not replace its intact copy', async () => {
  const { sources, vault } = fixture;
  sources.hasLocationAccess = true;
  const content = await createRotatedPhoto().jpeg().toBuffer();
  const damagedContent = Buffer.from(content);
  damagedContent[content.lastIndexOf(0)] = 1;
  for (const bytes of [content, damagedContent]) {
    await fixture.importSources({ files: [sources.addFile('picked', bytes)] });
  }
  expect(vault.getIndex().items).toHaveLength(2);
});
