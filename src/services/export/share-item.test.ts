import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { addTestItems } from '../../../test/support/create-test-vault';
import { createDeferred, flushPromises, startTestApp } from '../../../test/support/start-test-app';
import { updateItems } from '../catalog/item-operations';
import { shareItem } from './share-item';

async function createShareFixture() {
  const shareSheet = createDeferred();
  const platform = createFakePlatform({
    fileExporter: { shareFile: jest.fn(() => shareSheet.promise) },
  });
  const { drive, unlockVault } = await startTestApp(platform);
  const session = await unlockVault();
  const [item] = await addTestItems(session.vault, [
    { name: 'a/b.jpg', content: Uint8Array.of(1, 2) },
  ]);
  return { platform, drive, session, item: item!, shareSheet };
}

test('the decrypted copy outlives a lock, until the share sheet returns', async () => {
  const { platform, session, item, shareSheet } = await createShareFixture();
  const sharing = shareItem(platform, session, item);
  await flushPromises();
  session.lockVault();
  await flushPromises();
  expect([...platform.tempFileStore.files]).toEqual([['temp://1/a_b.jpg', Buffer.of(1, 2)]]);
  shareSheet.resolve();
  await sharing;
  expect(platform.tempFileStore.files.size).toBe(0);
});

test('the decrypted copy outlives the share sheet, until the vault locks', async () => {
  const { platform, session, item, shareSheet } = await createShareFixture();
  shareSheet.resolve();
  await shareItem(platform, session, item);
  expect([...platform.tempFileStore.files]).toEqual([['temp://1/a_b.jpg', Buffer.of(1, 2)]]);
  session.lockVault();
  await flushPromises();
  expect(platform.tempFileStore.files.size).toBe(0);
});

test('a damaged item is not offered to other apps', async () => {
  const { platform, drive, session, item } = await createShareFixture();
  drive.getFiles().get(`vault/blobs/${item.blobId}.bin`)![50]! ^= 1;
  await expect(shareItem(platform, session, item)).rejects.toMatchObject({ code: 'blobDamaged' });
  expect(platform.fileExporter.shareFile).not.toHaveBeenCalled();
  expect(platform.tempFileStore.files.size).toBe(0);
});

test('a name that lost its extension is shared with it', async () => {
  const { platform, session, item, shareSheet } = await createShareFixture();
  await updateItems(session.vault, [item], { name: 'Booking.com' });
  shareSheet.resolve();
  await shareItem(platform, session, session.vault.getItem(item.id)!);
  expect([...platform.tempFileStore.files.keys()]).toEqual(['temp://1/Booking.com.jpg']);
});
