import { createArchiveFixture, describeVault } from '../../../test/support/create-archive-fixture';
import { createPixelMotionPhoto } from '../../../test/support/create-camera-files';
import { formatImportSummary, listItemPaths } from '../../../test/support/create-import-fixture';
import { createMp4 } from '../../../test/support/create-media-files';
import {
  ALBUM_PATH,
  createSidecar,
  createTakeoutParts,
  EXPECTED_TAKEOUT_ITEMS,
  TAKEOUT_SUMMARY,
  YEAR_PATH,
  type TakeoutEntry,
} from '../../../test/support/create-takeout';
import { reopenTestVault } from '../../../test/support/create-test-vault';
import { createOperationContext } from '../../../test/support/operation-context';
import { checkVault, repairVault } from '../../lib/vault';
import { StorageError } from '../../ports/storage-error';
import { createRepairOptions } from '../check/repair-options';
import { importChangeSchema, type ImportChange } from '../import/import-entry';
import { ImportJob } from '../import/import-job';
import { runImport } from '../import/run-import';

const TAKEN_AT = '2019-01-05T10:00:00Z';

let parts: TakeoutEntry[][];
let expectedState: ReturnType<typeof describeVault>;
let fixture: Awaited<ReturnType<typeof createArchiveFixture>>;

beforeAll(async () => {
  parts = await createTakeoutParts();
  const { vault, addArchives, importArchives } = await createArchiveFixture();
  await importArchives(...addArchives(parts));
  expectedState = describeVault(vault);
});
beforeEach(async () => void (fixture = await createArchiveFixture()));

function importUnzipped(entries: readonly { name: string; content: Uint8Array | string }[]) {
  for (const { name, content } of entries) fixture.sources.addFile(name, content);
  return fixture.importSources({ directories: [fixture.sources.addDirectory('Takeout')] });
}

test('sidecars, albums, edited copies and the trash are applied across parts', async () => {
  const job = await fixture.importArchives(...fixture.addArchives(parts).reverse());
  expect(formatImportSummary(job)).toBe(TAKEOUT_SUMMARY);
  const { items } = describeVault(fixture.vault);
  expect(items.filter(({ isListed }) => isListed)).toMatchObject(EXPECTED_TAKEOUT_ITEMS);
  expect(items.slice(0, 2)).toMatchObject([
    { originalName: 'IMG_1.jpg' },
    { folderPath: YEAR_PATH },
  ]);
  expect(items.filter(({ isDeleted }) => isDeleted)).toMatchObject([{ name: 'blurred.jpg' }]);
  for (const item of fixture.vault.getIndex().items) {
    const { content } = parts.flat().find(({ name }) => name.endsWith(`/${item.name}`))!;
    expect(content.equals(await fixture.vault.readItem(item))).toBe(true);
    expect(item.thumbLength > 0).toBe(item.kind === 'photo');
  }
  expect(fixture.sources.openHandleCount).toBe(0);
});

test('an unzipped export gives the same vault', async () => {
  expect(formatImportSummary(await importUnzipped(parts.flat()))).toBe(TAKEOUT_SUMMARY);
  expect(describeVault(fixture.vault)).toEqual(expectedState);
});

test('parts that are imported one at a time give the same vault', async () => {
  for (const archive of fixture.addArchives(parts)) await fixture.importArchives(archive);
  expect(describeVault(fixture.vault)).toEqual(expectedState);
});

describe('a sidecar in an earlier part than its file', () => {
  const countSidecars = () =>
    fixture.vault.getIndex().unmatchedSidecars.filter(({ json }) => 'title' in JSON.parse(json))
      .length;

  test.each([[[0]], [[0, 1]]])('is applied by an import of parts %j', async (partIndices) => {
    const archives = fixture.addArchives(parts);
    await fixture.importArchives(archives[1]!);
    await fixture.importArchives(archives[1]!);
    expect(countSidecars()).toBe(2);
    await fixture.importArchives(...partIndices.map((partIndex) => archives[partIndex]!));
    const { items } = describeVault(fixture.vault);
    expect(items.filter(({ isListed }) => isListed)).toMatchObject(EXPECTED_TAKEOUT_ITEMS);
    expect(countSidecars()).toBe(0);
  });

  test('is not applied outside its export, and expires', async () => {
    const { vault, sources } = fixture;
    const content = createSidecar('a.jpg', TAKEN_AT, { trashed: true });
    await importUnzipped([{ name: 'Takeout/Camera/a.jpg.json', content }]);
    const importCamera = () =>
      fixture.importSources({ directories: [sources.addDirectory('Camera')] });
    sources.addFile('Camera/a.jpg', 'photo');
    await importCamera();
    expect(vault.getIndex().items).toMatchObject([{ deletedAt: null }]);
    expect(countSidecars()).toBe(1);

    const rows = [{ ...vault.getIndex().unmatchedSidecars[0]!, addedAt: TAKEN_AT }];
    await vault.commitEdits(() => [{ type: 'putRows', table: 'unmatchedSidecars', rows }]);
    await importCamera();
    expect(countSidecars()).toBe(0);
  });
});

test('JSON files that all come in a later part give the same dates and albums', async () => {
  const isDocument = ({ name }: TakeoutEntry) => name.endsWith('.json');
  const entries = parts.flat();
  const archives = fixture.addArchives([
    entries.filter((entry) => !isDocument(entry)),
    entries.filter(isDocument),
  ]);
  for (const archive of archives) await fixture.importArchives(archive);
  const { items } = describeVault(fixture.vault);
  // No import moves an item that the vault already had to Recently deleted.
  expect(items.filter(({ isListed, name }) => isListed && name !== 'blurred.jpg')).toMatchObject(
    EXPECTED_TAKEOUT_ITEMS,
  );
});

test('a second import changes nothing, in Recently deleted either', async () => {
  const archives = fixture.addArchives(parts);
  await fixture.importArchives(...archives);
  expect(formatImportSummary(await fixture.importArchives(...archives))).toBe(
    '0 files imported, 9 already in the vault, 10 info files applied',
  );
  expect(describeVault(fixture.vault)).toEqual(expectedState);
});

test('a rebuilt index does not return a restored photo to Recently deleted', async () => {
  const { vault, storage, environment } = fixture;
  await importUnzipped(parts.flat());
  const ids = vault.getIndex().items.flatMap(({ id, deletedAt }) => (deletedAt ? id : []));
  await vault.commitEdits(() => [{ type: 'updateItems', ids, patch: { deletedAt: null } }]);
  await vault.close();
  for (const path of ['index-0', 'index-1']) storage.setFile(path, new Uint8Array(9));
  const rebuiltVault = await reopenTestVault(environment);
  const context = createOperationContext();
  const options = createRepairOptions(
    { ...fixture.dependencies, vault: rebuiltVault },
    [],
    context,
  );
  await repairVault(rebuiltVault, await checkVault(rebuiltVault, 'quick', context), options);
  expect(ids.map((id) => rebuiltVault.getItem(id))).toMatchObject([{ deletedAt: null }]);
  await rebuiltVault.close();
});

test('an unmatched sidecar is reported, and other JSON files are items', async () => {
  const job = await importUnzipped([
    { name: `${YEAR_PATH}/lost.jpg.json`, content: createSidecar('lost.jpg', TAKEN_AT) },
    { name: `${YEAR_PATH}/notes.json`, content: '{"title": "Notes", "lines": []}' },
    { name: `${YEAR_PATH}/cut.json`, content: '{"title": ' },
  ]);
  expect(formatImportSummary(job)).toBe('2 files imported, 1 info file unmatched');
  expect(listItemPaths(fixture.vault)).toEqual([
    `${YEAR_PATH}/cut.json`,
    `${YEAR_PATH}/notes.json`,
  ]);
});

test('an album file with the name and size of another, but other content, is stored', async () => {
  await importUnzipped([
    { name: `${YEAR_PATH}/a.jpg`, content: 'one' },
    { name: `${YEAR_PATH}/a.jpg.json`, content: createSidecar('a.jpg', TAKEN_AT) },
    { name: `${ALBUM_PATH}/a.jpg`, content: 'two' },
    { name: `${ALBUM_PATH}/metadata.json`, content: '{"title": "Sommer"}' },
  ]);
  expect(listItemPaths(fixture.vault)).toEqual([`${YEAR_PATH}/a.jpg`, `${ALBUM_PATH}/a.jpg`]);
});

test('the video that Takeout extracts from a motion photo is not a second tile', async () => {
  const video = await createMp4();
  await importUnzipped([
    { name: `${YEAR_PATH}/PXL_1.MP.jpg`, content: await createPixelMotionPhoto(video) },
    { name: `${YEAR_PATH}/PXL_1.MP.jpg.json`, content: createSidecar('PXL_1.MP.jpg', TAKEN_AT) },
    { name: `${YEAR_PATH}/PXL_1.MP`, content: video },
  ]);
  expect(describeVault(fixture.vault).items).toMatchObject([
    { name: 'PXL_1.MP', isListed: false },
    { name: 'PXL_1.MP.jpg', hasMotionVideo: true },
  ]);
});

test('a sidecar that could not be read is applied by Try again', async () => {
  const sidecarPath = `${YEAR_PATH}/a.jpg.json`;
  const content = createSidecar('a.jpg', TAKEN_AT);
  const onRead = () => Promise.reject(new StorageError('ioError', 'read failed'));
  fixture.sources.addFile(sidecarPath, content, { onRead });
  const job = await importUnzipped([{ name: `${YEAR_PATH}/a.jpg`, content: 'photo' }]);
  expect(formatImportSummary(job)).toBe('1 file imported, 1 failed');
  fixture.sources.addFile(sidecarPath, content);
  expect(await fixture.retryImport(job)).toBe('1 file imported, 1 info file applied');
  expect(fixture.vault.getIndex().items).toMatchObject([{ capturedAt: TAKEN_AT }]);
});

describe('an interrupted export resumes to the same vault', () => {
  /** A step is a progress report or a write to the drive. Returns whether `stepIndex` was reached. */
  async function interruptAndResume(
    interruption: 'abort' | 'unplug',
    hasJournal: boolean,
    stepIndex: number,
  ) {
    fixture = await createArchiveFixture();
    const { storage, environment } = fixture;
    const mediaDecoder = { ...fixture.dependencies.mediaDecoder, decodeImage: async () => null };
    const dependencies = { ...fixture.dependencies, mediaDecoder };
    const request = { folderId: null, ...(await fixture.openFiles(...fixture.addArchives(parts))) };
    const journal: ImportChange[] = [{ type: 'addRequest', request }];
    const job = new ImportJob(journal, async (changes) => {
      // An unplug also kills the process.
      if (storage.isRemoved || !hasJournal) return;
      journal.push(...importChangeSchema.array().parse(JSON.parse(JSON.stringify(changes))));
    });
    const controller = new AbortController();
    let stepCount = 0;
    function countStep() {
      if (stepCount++ !== stepIndex) return;
      if (interruption === 'unplug') storage.removeDrive((count) => count - 1);
      else controller.abort();
    }
    storage.onCall = ({ isWrite }) => void (isWrite && countStep());
    const reportProgress = interruption === 'unplug' ? () => {} : countStep;
    await Promise.allSettled([
      runImport(dependencies, job, { signal: controller.signal, reportProgress }),
    ]);
    if (stepCount <= stepIndex) return false;
    await Promise.allSettled([fixture.vault.close()]);
    storage.onCall = null;
    storage.reinsertDrive();

    const vault = await reopenTestVault(environment);
    const resumedJob = new ImportJob(journal);
    resumedJob.resetInFlightEntries();
    await runImport({ ...dependencies, vault }, resumedJob, createOperationContext());
    expect({ stepIndex, ...describeVault(vault) }).toEqual({ stepIndex, ...expectedState });
    if (hasJournal) expect(formatImportSummary(resumedJob)).toBe(TAKEOUT_SUMMARY);
    await vault.close();
    return true;
  }

  // The CLI keeps no journal.
  test.each([
    ['unplug', true, 3],
    ['unplug', false, 5],
    ['abort', true, 7],
    ['abort', false, 11],
  ] as const)(
    '%s, journal %s, every %i steps',
    async (interruption, hasJournal, stride) => {
      let stepIndex = 0;
      while (await interruptAndResume(interruption, hasJournal, stepIndex)) stepIndex += stride;
      expect(stepIndex).toBeGreaterThan(40);
    },
    120_000,
  );
});
