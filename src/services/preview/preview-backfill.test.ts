import sharp from 'sharp';
import { createSharpMediaDecoder } from '../../../cli/adapters/sharp-media-decoder';
import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { createRotatedPhoto } from '../../../test/support/create-media-files';
import { addTestItems } from '../../../test/support/create-test-vault';
import { flushPromises, startTestApp } from '../../../test/support/start-test-app';
import type { Vault } from '../../lib/vault/runtime/vault';
import { pausePreviewBackfill, requestPreview, startPreviewBackfill } from './preview-backfill';

async function createBackfillFixture() {
  const platform = createFakePlatform({ mediaDecoder: createSharpMediaDecoder() });
  const app = await startTestApp(platform);
  const session = await app.unlockVault();
  return {
    ...app,
    session,
    vault: session.vault,
    decodeImage: jest.spyOn(platform.mediaDecoder, 'decodeImage'),
  };
}

const waitForCommit = (vault: Vault) => new Promise((resolve) => vault.subscribe(resolve));

test.each([
  ['missing', undefined],
  ['damaged', { thumbnail: Uint8Array.of(1), perceptualHash: '0'.repeat(16) }],
])('a %s thumbnail is replaced by an upright, uncropped one', async (_, preview) => {
  const { session, vault } = await createBackfillFixture();
  const content = await createRotatedPhoto(800, 600).jpeg().toBuffer();
  const { id } = (await addTestItems(vault, [{ content, preview }]))[0]!;
  startPreviewBackfill(session);
  if (preview) requestPreview(session, id);
  await waitForCommit(vault);

  const item = vault.getItem(id)!;
  expect(item).toMatchObject({
    width: 600,
    height: 800,
    perceptualHash: expect.stringMatching(/[^0]/),
  });
  const [thumbnail] = await vault.readThumbnails([item]);
  expect(await sharp(thumbnail!).metadata()).toMatchObject({
    format: 'jpeg',
    width: 288,
    height: 384,
  });
});

test('an undecodable item is tried once, after a pause ends, and not at the next unlock', async () => {
  const { platform, session, vault, decodeImage, unlockVault } = await createBackfillFixture();
  const createTempFile = jest.spyOn(platform.tempFileStore, 'createFile');
  startPreviewBackfill(session);
  const resumeBackfill = pausePreviewBackfill(session);
  const items = await addTestItems(vault, [{ kind: 'video' }, { kind: 'pdf' }, { kind: 'audio' }]);
  await flushPromises();
  expect(decodeImage).not.toHaveBeenCalled();
  resumeBackfill();
  await flushPromises();
  expect(decodeImage).toHaveBeenCalledTimes(2);

  await vault.commitEdits(() => [
    { type: 'updateItems', ids: items.map(({ id }) => id), patch: { isFavorite: true } },
  ]);
  session.lockVault();
  startPreviewBackfill(await unlockVault());
  await flushPromises();
  expect(decodeImage).toHaveBeenCalledTimes(2);
  expect(createTempFile).not.toHaveBeenCalled();
});
