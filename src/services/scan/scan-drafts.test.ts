import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { scanPhotos } from '../../../test/support/scan-helpers';
import { createSeededChooser } from '../../../test/support/seeded-random';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { capturePage, startDraftFromPhotos } from './add-pages';
import { editPages, insertPage, removePage } from './scan-draft';
import { getScanDrafts } from './scan-drafts';

const createPhotos = (...names: string[]) => names.map((name) => Buffer.from(`photo ${name}`));

async function createFixture() {
  const app = await startTestApp(createFakePlatform());
  const session = await app.unlockVault();
  const draftId = await scanPhotos(session, createPhotos('a', 'b'));
  const takePage = (photo, retakenPageId = null) =>
    capturePage(session, { draftId, retakenPageId }, () => Promise.resolve(photo));
  return { app, session, draftId, takePage, drafts: getScanDrafts(session) };
}

/** Unlocks, and returns the photos of each draft. */
async function readDrafts(app) {
  const drafts = getScanDrafts(await app.unlockVault());
  await drafts.loading;
  return Promise.all(
    drafts.store.getState().map(async ({ id, pages }) => {
      const photos = await Promise.all(pages.map((page) => drafts.getFiles(id).readBytes(page.id)));
      return photos.map((photo) => Buffer.from(photo!));
    }),
  );
}

test.each(['lockVault', 'unplugDrive', 'killAndRestart'])(
  'the pages outlast %s, encrypted',
  async (name) => {
    const { app } = await createFixture();
    const storedText = [...app.platform.stagingStorage.getFiles().values()]
      .map((bytes) => Buffer.from(bytes).toString('latin1'))
      .join();
    expect(storedText.length).toBeGreaterThan(100);
    expect(storedText).not.toMatch(/photo|pages/);
    expect(await readDrafts((await app[name]()) ?? app)).toEqual([createPhotos('a', 'b')]);
  },
);

test('a lock waits for the photo that the camera is taking', async () => {
  const { app, takePage } = await createFixture();
  const delivery = createDeferred<Buffer>();
  const capture = takePage(delivery.promise);
  const locking = app.lockVault();
  await flushPromises();
  delivery.resolve(createPhotos('c')[0]);
  await Promise.all([capture, locking]);
  expect(await readDrafts(app)).toEqual([createPhotos('a', 'b', 'c')]);
});

test('a power loss at any call of a capture keeps the earlier pages', async () => {
  const { app, takePage } = await createFixture();
  const storage = app.platform.stagingStorage;
  const copies: (typeof storage)[] = [];
  storage.onCall = () =>
    void copies.push(storage.createCrashCopy(createSeededChooser(copies.length)));
  await takePage(createPhotos('c')[0]);
  storage.onCall = null;
  copies.push(storage.createCrashCopy());

  const pageCounts: number[] = [];
  for (const stagingStorage of copies) {
    const [photos] = await readDrafts(await app.killAndRestart({ stagingStorage }));
    expect(photos).toEqual(createPhotos('a', 'b', 'c').slice(0, Math.max(2, photos.length)));
    pageCounts.push(photos.length);
  }
  expect([pageCounts[0], pageCounts.at(-1)]).toEqual([2, 3]);
});

test('moving, retaking, removing and editing pages are stored', async () => {
  const { app, draftId, drafts, takePage } = await createFixture();
  await takePage(createPhotos('c')[0]);
  const [first, second, third] = drafts.findDraft(draftId)!.pages;
  await drafts.changeDraft(
    draftId,
    editPages([second.id], { filter: 'gray', quarterTurnCount: 1 }),
  );
  await takePage(createPhotos('d')[0], second.id);
  expect(drafts.findDraft(draftId)!.pages[1]).toMatchObject({
    filter: 'gray',
    quarterTurnCount: 0,
  });
  void drafts.changeDraft(draftId, insertPage(third, 0));
  void drafts.changeDraft(draftId, removePage(first.id));
  await app.lockVault();
  expect(await readDrafts(app)).toEqual([createPhotos('c', 'd')]);
});

test('a full phone refuses a retake, and keeps the page that it was to replace', async () => {
  const { app, draftId, drafts, takePage } = await createFixture();
  app.platform.stagingStorage.isFull = true;
  const retake = takePage(createPhotos('c')[0], drafts.findDraft(draftId)!.pages[0].id);
  await expect(retake).rejects.toMatchObject({ code: 'scanPhoneFull' });
  expect(await readDrafts(await app.killAndRestart())).toEqual([createPhotos('a', 'b')]);
});

test('a discarded scan leaves no file, and an emptied one none after the next unlock', async () => {
  const { app, session, draftId, drafts } = await createFixture();
  await drafts.deleteDraft(draftId);
  expect(app.platform.stagingStorage.getFiles().size).toBe(0);
  const emptiedId = await scanPhotos(session, createPhotos('c'));
  await drafts.changeDraft(emptiedId, removePage(drafts.findDraft(emptiedId)!.pages[0].id));
  await app.lockVault();
  expect(await readDrafts(app)).toEqual([]);
  expect(app.platform.stagingStorage.getFiles().size).toBe(0);
});

test('erasing the vault deletes its unfinished scans', async () => {
  const { app, session } = await createFixture();
  await session.vault.setEraseThreshold(5);
  await app.lockVault();
  for (let attempt = 0; attempt < 5; attempt++)
    await Promise.allSettled([app.unlockVault('wrong')]);
  await flushPromises();
  expect(app.platform.stagingStorage.getFiles().size).toBe(0);
});

test('more photos than a PDF can have pages are refused', async () => {
  const { session } = await createFixture();
  await expect(startDraftFromPhotos(session, Array(201))).rejects.toMatchObject({
    code: 'scanTooManyPages',
  });
});
