import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg } from '../support/files';
import { expect, test } from '../support/test';
import { openSeededVault, unlockVault } from '../support/vault';
import { createAudio, createVideo, orderFiles, LONG_DURATION_SEC } from './media-files';
import { pressMenuItems } from './viewer-menu';
import {
  getHeading,
  openItem,
  pressButtons,
  setSlider,
  readTimer,
  waitForTimer,
} from './viewer-page';

const MEDIA_KINDS = [
  { kind: 'video', name: 'Harbour.webm', createFile: createVideo },
  { kind: 'audio', name: 'Interview with Grandma.wav', createFile: createAudio },
];

for (const { kind, name, createFile } of MEDIA_KINDS) {
  test(`plays, seeks, skips and mutes ${kind}, and stops on paging`, async ({ page, device }) => {
    const files = await orderFiles(createFile(name), createJpeg('Photo.jpg'));
    await openSeededVault(page, { files });
    const timer = page.getByRole('timer');

    await openItem(page, name);
    await waitForTimer(page, 1);
    await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: true });
    expect(await device.listTempUris()).toEqual([]);

    await pressButtons(page, 'Pause', 'Mute');
    await setSlider(page, 'Position', 0.76);
    await expect(timer).toHaveText('0:45 / 1:00');
    await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: false });
    await pressButtons(page, 'Skip back 10 seconds');
    await expect(timer).toHaveText('0:35 / 1:00');
    await pressButtons(page, 'Skip forward 10 seconds', 'Speed 1×');
    await expect(timer).toHaveText('0:45 / 1:00');
    if (kind === 'video') {
      await expect(page.locator('video')).toHaveJSProperty('muted', true);
      await expect(page.locator('video')).toHaveJSProperty('playbackRate', 1.5);
    }
    await captureScreen(page, `viewer-${kind}`);

    await setSlider(page, 'Position', 0.96);
    await pressButtons(page, 'Speed 1.5×', 'Speed 2×', 'Speed 0.5×', 'Unmute', 'Play');
    await expect(timer).toHaveText('1:00 / 1:00');
    await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: false });
    await pressButtons(page, 'Play');
    await expect(timer).toHaveText(/^0:(?!00)/);

    await pressMenuItems(page, 'Next item');
    await expect.poll(device.listMediaUris).toHaveLength(1);
    await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: false });
    await pressMenuItems(page, 'Previous item');
    await expect(getButton(page, 'Play')).toBeVisible();
    await expect(timer).toHaveText('0:00 / 1:00');
  });
}

test('opens one player at a time among 300 videos', async ({ page, device }) => {
  const video = await createVideo('Clip');
  const clips = Array.from({ length: 300 }, (_, index) => ({ ...video, name: `${index}.webm` }));
  await openSeededVault(page, { files: await orderFiles(...clips) });
  await openItem(page, /^0\.webm/);

  await pressMenuItems(page, ...Array(6).fill('Next item'));

  await expect(getHeading(page, '6.webm')).toBeVisible();
  await expect(getButton(page, 'Start video')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(1);
  // Thumbnails are being made meanwhile, also from one video at a time.
  await expect.poll(async () => (await device.listMediaUris()).length).toBeLessThanOrEqual(2);
});

test('a video fills a landscape window, plays through the turn, and is paused after an unlock', async ({
  page,
  device,
}) => {
  await openSeededVault(page, { files: [await createVideo('Harbour.webm', LONG_DURATION_SEC)] });
  await openItem(page, 'Harbour.webm');
  await setSlider(page, 'Position', 0.51);

  await pressButtons(page, 'Rotate screen');
  await expect.poll(device.getDeviceState).toMatchObject({ lockedOrientation: 'landscape' });
  await page.setViewportSize({ width: 915, height: 412 });

  await expect(page.locator('video')).toHaveJSProperty('clientWidth', 915);
  const [positionSec] = await readTimer(page);
  await waitForTimer(page, Math.max(positionSec, LONG_DURATION_SEC / 2) + 1);
  await pressButtons(page, 'Pause', 'Rotate', 'Info');
  await expect(page.getByRole('dialog')).toContainText('180 × 320');
  await expect(page.locator('video')).toHaveJSProperty('clientWidth', 412);

  await device.updateDevice({ isScreenOff: true });
  await expect.poll(device.getDeviceState).toMatchObject({ lockedOrientation: null });
  await device.updateDevice({ isScreenOff: false });
  await unlockVault(page);
  await pressButtons(page, 'Skip forward 10 seconds');
  await expect(page.getByRole('timer')).toHaveText('0:10 / 5:00');
  await expect(page.locator('video')).toHaveJSProperty('paused', true);
});

test('a slideshow skips papers, plays a video through, and ends', async ({ page, device }) => {
  const files = await orderFiles(
    createJpeg('First.jpg'),
    { ...(await createJpeg('Passport.jpg')), patch: { isDocument: true } },
    createVideo('Harbour.webm', LONG_DURATION_SEC),
    createAudio('Memo.wav'),
    createJpeg('Last.jpg'),
  );
  await page.clock.install();
  await openSeededVault(page, { files });
  await openItem(page, 'First.jpg');
  const video = page.locator('video');
  const getVideoTime = () => video.evaluate((element: HTMLVideoElement) => element.currentTime);

  await pressMenuItems(page, 'Slideshow');

  await expect.poll(getVideoTime, { timeout: 30_000 }).toBeGreaterThan(1);
  await expect(page.locator('img[alt="Last.jpg"]')).toHaveJSProperty('naturalWidth', 800);
  await expect(page.locator('img[alt="Passport.jpg"]')).toHaveCount(0);
  await page.clock.fastForward('20:00');
  await expect(getButton(page, 'Stop slideshow')).toBeVisible();
  await expect(video).toHaveJSProperty('paused', false);
  await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: true });

  // As when headphones are unplugged. A stuck slideshow would keep the vault unlocked.
  await video.evaluate((element: HTMLVideoElement) => element.pause());
  await expect(async () => {
    await page.clock.fastForward(31_000);
    await expect(getButton(page, 'Play')).toBeVisible({ timeout: 5000 });
  }).toPass();

  await pressMenuItems(page, 'Slideshow');
  await pressButtons(page, 'Stop slideshow', 'Pause');
  await video.evaluate((element: HTMLVideoElement) => (element.currentTime = element.duration - 3));
  await pressMenuItems(page, 'Slideshow');
  await expect(getHeading(page, 'Last.jpg')).toBeVisible({ timeout: 30_000 });
  await expect.poll(device.getDeviceState).toMatchObject({ isScreenKeptOn: false });
});
