import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { createRandom } from '../../../test/support/random';
import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createFakeTextRecognizer } from '../../../test/fakes/fake-text-recognizer';
import { createProse } from '../../../test/scanner/draw-documents';
import { addTestItems } from '../../../test/support/create-test-vault';
import { loadSkia } from '../../../test/support/enhancement';
import { photographText, scanPhotos } from '../../../test/support/scan-helpers';
import {
  createDeferred,
  startTestApp,
  waitForOperations,
} from '../../../test/support/start-test-app';
import { createMemoryReader } from '../../lib/byte-io';
import { readPdfText } from '../../lib/documents/pdf-text';
import { getPageSize } from '../../lib/scan/page-size';
import { describeScanOutcome } from '../../messages/scan-messages';
import { updateItems } from '../catalog/item-operations';
import { getOperations } from '../operations/resumable-operations';
import { startDraftFromPhotos } from './add-pages';
import { editPages } from './scan-draft';
import { getScanDrafts } from './scan-drafts';
import { defineScanOperation, saveScan } from './scan-operation';
import { parseDraftName } from './store-pdf';

// Without a GPU or SIMD, Skia takes seconds for a page, so most pages here have the photo's size.
jest.mock('../../lib/scan/page-size', () => ({
  ...jest.requireActual('../../lib/scan/page-size'),
  getPageSize: jest.fn(([first, second], { width, height }) =>
    first.y === second.y ? { width, height } : { width: height, height: width },
  ),
}));

let operation;
beforeAll(async () => {
  operation = defineScanOperation(await loadSkia());
});

function createPhoto(width: number) {
  return sharp({ create: { width, height: 90, channels: 3, background: '#ccc' } })
    .jpeg()
    .toBuffer();
}

/** The text of a page is its width. */
async function createFixture(widths = [61, 62, 63]) {
  const readText = jest.fn(async ({ width }) => String(width));
  const ports = {
    mediaDecoder: createSharpMediaDecoder(),
    textRecognizer: createFakeTextRecognizer(readText),
  };
  const app = await startTestApp(createFakePlatform(ports));
  app.operations.push(operation);
  const session = await app.unlockVault();
  const draftId = await scanPhotos(session, await Promise.all(widths.map(createPhoto)));
  return { app, session, draftId, readText, savePdf: () => saveScan(session, operation, draftId) };
}

function listDraftFiles(app) {
  return [...app.platform.stagingStorage.getFiles().keys()].filter((path) =>
    path.startsWith('scans/'),
  );
}

async function readOnlyPdf(app, session) {
  await waitForOperations(session);
  const items = session.vault.getIndex().items.filter(({ kind }) => kind === 'pdf');
  expect(items).toHaveLength(1);
  const [item] = items;
  expect(getOperations(session, operation)).toMatchObject([
    { outcome: { status: 'saved', itemId: item.id } },
  ]);
  expect(listDraftFiles(app)).toEqual([]);
  const bytes = await session.vault.readItem(item);
  const { pages } = await readPdfText(createMemoryReader(bytes), session);
  return { item, bytes, texts: pages.map((text) => text.trim()) };
}

test('saves one PDF with a thumbnail, also when Save is pressed twice', async () => {
  const { app, session, draftId, savePdf } = await createFixture();
  const name = parseDraftName(' Страховка.PDF ');
  await getScanDrafts(session).changeDraft(draftId, (draft) => ({ ...draft, name }));
  await Promise.all([savePdf(), savePdf()]);
  const { item, texts } = await readOnlyPdf(app, session);
  expect(texts).toEqual(['61', '62', '63']);
  expect(item).toMatchObject({ name: 'Страховка.pdf', pageCount: 3, isDocument: true });
  expect(await session.vault.readThumbnails([item])).not.toEqual([null]);
});

test('a page of dense 9-point print takes at most 400 kB at 200 dpi', async () => {
  const { app, session, readText } = await createFixture([]);
  const random = createRandom('dense');
  const lines = Array.from({ length: 40 }, () => createProse(random, 28));
  readText.mockResolvedValue(lines.join('\n'));
  jest
    .mocked(getPageSize)
    .mockImplementationOnce(jest.requireActual('../../lib/scan/page-size').getPageSize);
  const photo = await photographText(lines.join(' '), { width: 1800, height: 2400 }, 9);
  await saveScan(session, operation, await scanPhotos(session, [photo]));
  const { bytes } = await readOnlyPdf(app, session);
  expect(Buffer.from(bytes).includes('/Width 1654 /Height 2339')).toBe(true);
  expect(bytes.length).toBeGreaterThan(250_000);
  expect(bytes.length).toBeLessThanOrEqual(400_000);
}, 240_000);

test.each(['lockVault', 'unplugDrive', 'killAndRestart'])(
  'after %s during the second page, the save continues with that page',
  async (name) => {
    const { app, readText, savePdf } = await createFixture();
    const secondPage = createDeferred();
    readText.mockResolvedValueOnce('61').mockImplementationOnce(() => {
      secondPage.resolve();
      return new Promise(() => {});
    });
    void savePdf();
    await secondPage.promise;
    const nextApp = (await app[name]()) ?? app;
    const { texts } = await readOnlyPdf(nextApp, await nextApp.unlockVault());
    expect(texts).toEqual(['61', '62', '63']);
    expect(readText).toHaveBeenCalledTimes(4);
  },
);

test('a process that is killed at any call on the drive leaves one PDF', async () => {
  let killCount = 0;
  for (let isKilled = true; isKilled; killCount++) {
    const { app, savePdf } = await createFixture([61]);
    const restart = createDeferred<typeof app>();
    let callCount = 0;
    app.drive.onCall = () => {
      if (callCount++ === killCount) restart.resolve(app.killAndRestart());
    };
    const nextApp = await Promise.race([restart.promise, savePdf()]);
    isKilled = nextApp !== undefined;
    if (nextApp)
      expect((await readOnlyPdf(nextApp, await nextApp.unlockVault())).texts).toEqual(['61']);
  }
  expect(killCount).toBeGreaterThan(10);
}, 240_000);

test('a full drive keeps the pages, and the next save has the edits made since', async () => {
  const { app, session, draftId, readText, savePdf } = await createFixture();
  app.drive.isFull = true;
  await savePdf();
  expect(getOperations(session, operation)).toMatchObject([{ outcome: { code: 'driveFull' } }]);

  app.drive.isFull = false;
  const drafts = getScanDrafts(session);
  const pageId = drafts.findDraft(draftId)!.pages[1].id;
  await drafts.changeDraft(draftId, editPages([pageId], { quarterTurnCount: 1 }));
  await savePdf();
  expect((await readOnlyPdf(app, session)).texts).toEqual(['61', '90', '63']);
  expect(readText).toHaveBeenCalledTimes(4);
});

test('a PDF that does not read back is removed, and the pages are kept', async () => {
  const { app, session, savePdf } = await createFixture();
  const { verifyItem } = session.vault;
  jest.spyOn(session.vault, 'verifyItem').mockImplementationOnce((item, options) => {
    const [path, bytes] = [...app.drive.getFiles()].find(([path]) => path.includes(item.blobId))!;
    app.drive.setFile(path, new Uint8Array(bytes.length));
    return verifyItem(item, options);
  });
  await savePdf();
  expect(getOperations(session, operation)).toMatchObject([{ outcome: { code: 'blobDamaged' } }]);
  await savePdf();
  expect((await readOnlyPdf(app, session)).texts).toHaveLength(3);
});

test('a page whose text cannot be recognized is still saved', async () => {
  const { app, session, readText, savePdf } = await createFixture();
  readText.mockRejectedValueOnce(new Error('recognizer failed'));
  await savePdf();
  expect((await readOnlyPdf(app, session)).texts).toEqual(['', '62', '63']);
});

describe('a PDF of photos in the vault', () => {
  async function addPhotos(vault) {
    const contents = await Promise.all([71, 72].map(createPhoto));
    const items = await addTestItems(
      vault,
      contents.map((content) => ({ content })),
    );
    await updateItems(vault, [items[0]], { capturedAt: '2024-01-02T10:00:00' });
    await updateItems(vault, [items[1]], { capturedAt: '2024-01-01T10:00:00', rotation: 90 });
    return items.map(({ id }) => vault.getItem(id));
  }

  test('has them oldest first, turned as they are shown and not whitened', async () => {
    const { app, session, readText } = await createFixture([]);
    const photos = await addPhotos(session.vault);
    await saveScan(session, operation, await startDraftFromPhotos(session, photos));
    const { bytes, texts } = await readOnlyPdf(app, session);
    expect(texts).toEqual(['90', '71']);
    expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2);
    expect(readText.mock.calls[0][0].pixels[0]).toBe(0xcc);
    expect(session.vault.getIndex().items).toHaveLength(3);
  });

  test('names the page whose photo was deleted meanwhile', async () => {
    const { session } = await createFixture([]);
    const photos = await addPhotos(session.vault);
    const draftId = await startDraftFromPhotos(session, photos);
    await session.vault.deleteItemsPermanently([photos[0].id]);
    await saveScan(session, operation, draftId);
    const [{ outcome }] = getOperations(session, operation);
    expect(describeScanOutcome(outcome).message).toContain('page 2');
    expect(getScanDrafts(session).findDraft(draftId)!.pages).toHaveLength(2);
  });
});
