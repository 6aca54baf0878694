import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { addTestItems } from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { updateItems } from '../catalog/item-operations';
import { openItemExternally, shareItems } from './share-items';

const PHOTOS = [
  { name: 'a/b.jpg', content: Uint8Array.of(1, 2) },
  { name: 'A/B.jpg', content: Uint8Array.of(3) },
];
const PHOTO_FILES = [
  ['temp://1/a_b.jpg', Buffer.of(1, 2)],
  ['temp://2/A_B (1).jpg', Buffer.of(3)],
];

async function createShareFixture(itemOptions = PHOTOS) {
  const chooser = createDeferred();
  const fileExporter = {
    shareFiles: jest.fn(() => chooser.promise),
    viewFile: jest.fn(() => chooser.promise),
  };
  const platform = createFakePlatform({ fileExporter });
  const { drive, unlockVault } = await startTestApp(platform);
  const session = await unlockVault();
  const items = await addTestItems(session.vault, itemOptions);
  const { files } = platform.tempFileStore;
  return { platform, drive, session, items, chooser, fileExporter, files };
}

test('the decrypted copies outlive a lock, until the share sheet returns', async () => {
  const { session, items, chooser, fileExporter, files } = await createShareFixture();
  const sharing = shareItems(session, items);
  await flushPromises();
  expect(fileExporter.shareFiles.mock.calls).toEqual([[[...files.keys()], 'image/jpeg']]);
  session.lockVault();
  await flushPromises();
  expect([...files]).toEqual(PHOTO_FILES);
  chooser.resolve();
  await sharing;
  expect(files.size).toBe(0);
});

test('the decrypted copies outlive the share sheet, until the vault locks', async () => {
  const { session, items, chooser, files } = await createShareFixture();
  chooser.resolve();
  await shareItems(session, items);
  expect([...files]).toEqual(PHOTO_FILES);
  session.lockVault();
  await flushPromises();
  expect(files.size).toBe(0);
});

test('one damaged item leaves no copy of any, and nothing is offered', async () => {
  const { drive, session, items, fileExporter, files } = await createShareFixture();
  drive.getFiles().get(`vault/blobs/${items[1].blobId}.bin`)![50]! ^= 1;
  await expect(shareItems(session, items)).rejects.toMatchObject({ code: 'blobDamaged' });
  expect(fileExporter.shareFiles).not.toHaveBeenCalled();
  expect(files.size).toBe(0);
});

test('a lock between two files leaves no copy, and nothing is offered', async () => {
  const { platform, session, items, fileExporter, files } = await createShareFixture();
  const createFile = platform.tempFileStore.createFile.bind(platform.tempFileStore);
  platform.tempFileStore.createFile = (fileName) => {
    if (files.size === 1) session.lockVault();
    return createFile(fileName);
  };
  await expect(shareItems(session, items)).rejects.toMatchObject({ name: 'AbortError' });
  expect(fileExporter.shareFiles).not.toHaveBeenCalled();
  expect(files.size).toBe(0);
});

test('a selection that does not fit on the phone is refused before any file is created', async () => {
  const { platform, session, items } = await createShareFixture();
  platform.stagingStorage.capacityBytes = 2;
  const createFile = jest.spyOn(platform.tempFileStore, 'createFile');
  await expect(shareItems(session, items)).rejects.toMatchObject({ code: 'tempFileFailed' });
  expect(createFile).not.toHaveBeenCalled();
});

test('a name that lost its extension is shared with it', async () => {
  const { session, items, chooser, files } = await createShareFixture();
  await updateItems(session.vault, items, { name: 'Booking.com' });
  chooser.resolve();
  await shareItems(session, [session.vault.getItem(items[0].id)!]);
  expect([...files.keys()]).toEqual(['temp://1/Booking.com.jpg']);
});

test.each([
  [['application/pdf', 'application/pdf', 'application/pdf'], 'application/pdf'],
  [['image/jpeg', 'image/png'], 'image/*'],
  [['image/jpeg', 'application/pdf'], '*/*'],
  [['application/x-cfb', 'application/x-cfb'], '*/*'],
])('%j are offered as %s', async (mimes, expectedMime) => {
  const { session, items, chooser, fileExporter } = await createShareFixture(
    mimes.map((mime) => ({ mime })),
  );
  chooser.resolve();
  await shareItems(session, items);
  expect(fileExporter.shareFiles).toHaveBeenCalledWith(expect.anything(), expectedMime);
});

test.each([
  ['Lease.DOC', 'application/x-cfb', null],
  ['Contact.vcf', 'text/plain', null],
  ['Server.log', 'text/plain', 'text/plain'],
  ['Policy.doc', 'application/pdf', 'application/pdf'],
])('%s (%s) is opened with the type %s', async (name, mime, expectedMime) => {
  const { session, items, chooser, fileExporter } = await createShareFixture([{ name, mime }]);
  chooser.resolve();
  await openItemExternally(session, items[0]);
  expect(fileExporter.viewFile).toHaveBeenCalledWith(`temp://1/${name}`, expectedMime);
});

test.each([
  [100, 1],
  [5000, 0],
])('leaving %i ms after a viewer returned keeps %i file', async (delayMs, expectedFileCount) => {
  const { platform, session, items, chooser, files } = await createShareFixture();
  chooser.resolve();
  await openItemExternally(session, items[0]);
  platform.appLifecycle.emitEvent('foreground');
  platform.appLifecycle.advanceTime(delayMs);
  platform.appLifecycle.emitEvent('background');
  await flushPromises();
  expect(session.signal.aborted).toBe(true);
  expect(files.size).toBe(expectedFileCount);

  platform.appLifecycle.advanceTime(60_000);
  platform.appLifecycle.emitEvent('foreground');
  await flushPromises();
  expect(files.size).toBe(0);
});
