import { createPixelMotionPhoto, createRawFiles } from '../../test/support/create-camera-files';
import { createUnfinishedMp4 } from '../../test/support/create-media-files';
import { captureScreen } from '../support/capture-screen';
import { getButton, getTiles } from '../support/controls';
import { createJpeg } from '../support/files';
import { finishImport, startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault } from '../support/vault';
import { createVideo, orderFiles, LONG_DURATION_SEC } from './media-files';
import { getTile, openItem, pressButtons, waitForPhoto } from './viewer-page';

test('a live pair is one tile, plays by its button and while held, and is sent whole', async ({
  page,
  device,
}) => {
  const files = await orderFiles(
    createJpeg('Harbour.jpg'),
    createVideo('Harbour.webm', LONG_DURATION_SEC),
  );
  const patch = { contentIdentifier: 'DA1A7EE8' };
  await openSeededVault(page, { files: files.map((file) => ({ ...file, patch })) });
  await expect(getTiles(page)).toHaveCount(1);
  await expect(getTile(page, 'Harbour.jpg')).toHaveAccessibleName(/with motion/);
  await openItem(page, 'Harbour.jpg');
  await waitForPhoto(page, 'Harbour.jpg');
  await captureScreen(page, 'viewer-motion');
  const video = page.locator('video');
  const waitForPlayback = () =>
    expect
      .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
      .toBeGreaterThan(0);

  await pressButtons(page, 'Play motion');
  await waitForPlayback();
  await video.evaluate(
    (element: HTMLVideoElement) => void (element.currentTime = element.duration - 0.1),
  );
  await expect(video).toHaveCount(0);

  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await waitForPlayback();
  await page.mouse.up();
  await expect(video).toHaveCount(0);
  await expect(getButton(page, 'Play motion')).toBeVisible();
  await expect.poll(device.listMediaUris).toHaveLength(1);
  expect(await device.listTempUris()).toEqual([]);

  const sentNames: string[] = [];
  page.on('download', (download) => sentNames.push(download.suggestedFilename()));
  await pressButtons(page, 'Export');
  await expect(getButton(page, 'Send without motion videos')).toBeVisible();
  await captureScreen(page, 'export-live-photo');
  await pressButtons(page, 'Send to another app');
  await expect.poll(() => sentNames.sort()).toEqual(['Harbour.jpg', 'Harbour.webm']);
});

test('a RAW file shows its preview, and an unplayable motion video is reported', async ({
  page,
}) => {
  await openSeededVault(page);
  const mimeType = 'application/octet-stream';
  await startImport(page, [
    { name: 'DSC_1.NEF', mimeType, buffer: (await createRawFiles())['image/x-dcraw'] },
    {
      name: 'PXL_1.MP.jpg',
      mimeType,
      buffer: await createPixelMotionPhoto(await createUnfinishedMp4()),
    },
  ]);
  await finishImport(page);
  await expect(getTile(page, 'DSC_1.NEF').locator('img')).toBeVisible();
  await openItem(page, 'DSC_1.NEF');
  await expect(await waitForPhoto(page, 'DSC_1.NEF')).toHaveJSProperty('naturalHeight', 1200);
  await pressButtons(page, 'Close');

  await openItem(page, 'PXL_1.MP.jpg');
  await pressButtons(page, 'Play motion');
  await expect(page.getByText('The video of this photo cannot be played.')).toBeVisible();
  await expect(getButton(page, 'Play motion')).toBeVisible();
});
