import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createFakeTextRecognizer } from '../../../test/fakes/fake-text-recognizer';
import { corruptFile } from '../../../test/support/backup-helpers';
import { createPdfItem, createTextItem } from '../../../test/support/create-documents';
import { addTestItems, type TestItem } from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { MAX_TEXT_LENGTH } from '../../lib/documents/document-format';
import type { Item, ItemPatch, TextState, Vault } from '../../lib/vault';
import type { DecodeOptions, RgbaImage } from '../../ports/media-decoder';
import { pausePreviewBackfill } from '../preview/preview-backfill';
import type { VaultSession } from '../session/vault-session';
import { readItemPages } from './item-pages';
import { getTextBackfill } from './text-backfill';

/** Each image is 2 × 1 pixels and holds its page index, which the recognizer reads. */
async function createFixture(testItems: readonly TestItem[]) {
  const decodeImage = jest.fn(async (_, { pageIndex = 0 }: DecodeOptions) => ({
    width: 2,
    height: 1,
    pixels: new Uint8Array(8).fill(pageIndex),
  }));
  const getImageText = jest.fn(async ({ pixels }: RgbaImage) => `scanned ${pixels[0]}`);
  const textRecognizer = createFakeTextRecognizer(getImageText);
  const app = await startTestApp(
    createFakePlatform({ mediaDecoder: { decodeImage }, textRecognizer }),
  );
  const session = await app.unlockVault();
  const items = await addTestItems(session.vault, testItems);
  return { app, session, vault: session.vault, items, decodeImage, getImageText };
}

/** Starts the pass if need be, and returns the item's pages once it has `expectedState`. */
async function waitForState(session: VaultSession, item: Item, expectedState: TextState) {
  const { vault, signal } = session;
  getTextBackfill(session).startBackfill();
  while (vault.getItem(item.id)!.textState !== expectedState) await flushPromises();
  await vault.waitUntilIdle();
  return vault.getItem(item.id)!.textLength > 0 ? readItemPages(vault, item, { signal }) : null;
}

const updateItem = (vault: Vault, { id }: Item, patch: ItemPatch) =>
  vault.commitEdits(() => [{ type: 'updateItems', ids: [id], patch }]);

test('only the pages without text are recognized, from a URI with no file behind it', async () => {
  const { app, session, vault, items, getImageText } = await createFixture([
    await createPdfItem('policy.pdf', ['Policy', '', 'Schedule']),
  ]);
  const createTempFile = jest.spyOn(app.platform.tempFileStore, 'createFile');
  expect(await waitForState(session, items[0], 'complete')).toEqual([
    'Policy',
    'scanned 1',
    'Schedule',
  ]);
  expect(vault.getItem(items[0].id)!.pageCount).toBe(3);
  expect(getImageText).toHaveBeenCalledTimes(1);
  expect(createTempFile).not.toHaveBeenCalled();
  expect(app.platform.mediaUriProvider.contents.size).toBe(0);
});

test("a large page with only a scanner's stamp is recognized, and keeps the stamp", async () => {
  const pdfItem = await createPdfItem('scan.pdf', ['Scanned with an app']);
  const content = Buffer.concat([pdfItem.content, Buffer.alloc(30_000, ' ')]);
  const { session, items } = await createFixture([{ ...pdfItem, content }]);
  expect(await waitForState(session, items[0], 'complete')).toEqual([
    'Scanned with an app\nscanned 0',
  ]);
});

test('a photo is read once it is marked as a document, and again after a rotation', async () => {
  const { session, vault, items, getImageText } = await createFixture([
    {},
    createTextItem('a.txt', 'a'),
  ]);
  getImageText.mockImplementation(async ({ width }) => `width ${width}`);
  await waitForState(session, items[1], 'complete');
  expect(getImageText).not.toHaveBeenCalled();
  await updateItem(vault, items[0], { isDocument: true });
  expect(await waitForState(session, items[0], 'complete')).toEqual(['width 2']);
  await updateItem(vault, items[0], { rotation: 90 });
  while (getImageText.mock.calls.length < 2) await flushPromises();
  expect(await waitForState(session, items[0], 'complete')).toEqual(['width 1']);
});

test('each file that is not fully searchable records why', async () => {
  const { session, items, decodeImage } = await createFixture([
    { kind: 'pdf', content: Buffer.from('%PDF-1.7\n%') },
    await createPdfItem('scan.pdf', ['']),
    await createPdfItem('mixed.pdf', ['Deed', '']),
    createTextItem('blank.txt', ' \n'),
    createTextItem('long.txt', 'a'.repeat(MAX_TEXT_LENGTH + 1)),
    createTextItem('wide.txt', '語'.repeat(MAX_TEXT_LENGTH)),
  ]);
  decodeImage.mockResolvedValue(null);
  expect(await waitForState(session, items[0], 'malformed')).toBeNull();
  expect(await waitForState(session, items[1], 'malformed')).toBeNull();
  expect(await waitForState(session, items[2], 'partial')).toEqual(['Deed', '']);
  expect(await waitForState(session, items[3], 'empty')).toBeNull();
  expect((await waitForState(session, items[4], 'partial'))![0]).toHaveLength(MAX_TEXT_LENGTH);
  expect((await waitForState(session, items[5], 'partial'))![0].length).toBeGreaterThan(200_000);
});

test.each(['lock', 'unplug', 'kill'])('OCR of a long scan continues after a %s', async (event) => {
  const { app, session, items, getImageText } = await createFixture([
    await createPdfItem('scan.pdf', Array(7).fill('')),
  ]);
  const stall = createDeferred();
  getImageText.mockImplementation(async ({ pixels }) =>
    getImageText.mock.calls.length === 7 ? new Promise(() => stall.resolve()) : `p${pixels[0]}`,
  );
  getTextBackfill(session).startBackfill();
  await stall.promise;
  if (event === 'lock') await app.lockVault();
  if (event === 'unplug') await app.unplugDrive();
  const nextApp = event === 'kill' ? await app.killAndRestart() : app;

  const pages = await waitForState(await nextApp.unlockVault(), items[0], 'complete');
  expect(pages!.join()).toBe('p0,p1,p2,p3,p4,p5,p6');
  expect(getImageText.mock.calls.map(([{ pixels }]) => pixels[0])).toEqual([
    0, 1, 2, 3, 4, 5, 6, 5, 6,
  ]);
});

test('a file that has ended the process twice is not read again, and keeps its text', async () => {
  const fixture = await createFixture([await createPdfItem('crash.pdf', ['Deed', ''])]);
  let { app, session } = fixture;
  for (let killCount = 0; killCount < 2; killCount++) {
    const crash = createDeferred();
    fixture.decodeImage.mockImplementation(() => new Promise(() => crash.resolve()));
    getTextBackfill(session).startBackfill();
    await crash.promise;
    app = await app.killAndRestart();
    session = await app.unlockVault();
  }
  expect(await waitForState(session, fixture.items[0], 'partial')).toEqual(['Deed', '']);
  expect(fixture.decodeImage).toHaveBeenCalledTimes(2);
});

test('a failure of the recognizer is not recorded against the file, which the next session reads', async () => {
  const { app, session, vault, items, getImageText } = await createFixture([{ isDocument: true }]);
  getImageText.mockRejectedValueOnce(new Error('model is unavailable'));
  const backfill = getTextBackfill(session);
  backfill.startBackfill();
  while (getImageText.mock.calls.length === 0 || backfill.pendingCount.getState() > 0)
    await flushPromises();
  expect(vault.getItem(items[0].id)!.textState).toBeNull();
  await app.lockVault();
  expect(await waitForState(await app.unlockVault(), items[0], 'complete')).toEqual(['scanned 0']);
});

test('the pass waits for an import, and counts what is left', async () => {
  const { session, vault } = await createFixture([]);
  const backfill = getTextBackfill(session);
  backfill.startBackfill();
  const resumeBackfill = pausePreviewBackfill(session);
  const openItem = jest.spyOn(vault, 'openItem');
  const items = await addTestItems(vault, [
    createTextItem('a.txt', 'a'),
    createTextItem('b.txt', 'b'),
  ]);
  await flushPromises();
  expect([backfill.pendingCount.getState(), openItem.mock.calls.length]).toEqual([2, 0]);
  resumeBackfill();
  expect(await waitForState(session, items[1], 'complete')).toEqual(['b']);
});

test('a full drive ends the pass, and a damaged item does not', async () => {
  const { app, session, vault, items } = await createFixture([
    createTextItem('a.txt', 'a'),
    createTextItem('b.txt', 'b'),
  ]);
  corruptFile(app.drive, `vault/blobs/${items[0].blobId}.bin`);
  await waitForState(session, items[1], 'complete');
  const resumeBackfill = pausePreviewBackfill(session);
  const [lateItem] = await addTestItems(vault, [createTextItem('c.txt', 'c')]);
  app.drive.isFull = true;
  resumeBackfill();
  while (getTextBackfill(session).pendingCount.getState() > 0) await flushPromises();
  expect([items[0], lateItem].map(({ id }) => vault.getItem(id)!.textState)).toEqual([null, null]);
});
