import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { createAlbum } from '../../src/services/catalog/album-operations';
import { createTwoFacePhoto, TWO_FACE_CENTERS } from '../../test/support/sample-photos';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg } from '../support/files';
import { isStoredUnchanged } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex } from '../support/vault';
import { DETECTION_TIMEOUT } from '../tools/tools-page';
import { orderFiles } from './media-files';
import { dismissSheet, pressMenuItems } from './viewer-menu';
import { getHeading, getTile, openItem, pressButtons, waitForPhoto } from './viewer-page';

/** 800 by 600: red on the left, and blue on the right. */
async function createTwoColorPhoto(name: string) {
  const buffer = await sharp(Uint8Array.of(255, 0, 0, 0, 0, 255), {
    raw: { width: 2, height: 1, channels: 3 },
  })
    .resize(800, 600, { fit: 'fill', kernel: 'nearest' })
    .jpeg()
    .toBuffer();
  return { name, mimeType: 'image/jpeg', buffer };
}

/** After a quarter turn clockwise, red is above the centre of `locator` and blue is below it. */
async function expectQuarterTurn(page: Page, locator: Locator) {
  await expect(async () => {
    const { x, y, width, height } = (await locator.boundingBox())!;
    const clip = { x: x + width / 2 - 20, y: y + height / 2 - 20, width: 1, height: 40 };
    const pixels = await sharp(await page.screenshot({ clip }))
      .removeAlpha()
      .raw()
      .toBuffer();
    expect(pixels[0]! - pixels[2]!).toBeGreaterThan(50);
    expect(pixels.at(-1)! - pixels.at(-3)!).toBeGreaterThan(50);
  }).toPass({ timeout: 30_000 });
}

test('Info has the details, and keeps a caption through closing and a lock', async ({
  page,
  device,
}) => {
  const photo = await createJpeg('Tram.jpg');
  const buffer = await sharp(photo.buffer)
    .withExif({
      IFD0: { Make: 'FUJIFILM', Model: 'X-T4' },
      IFD2: {
        DateTimeOriginal: '2019:06:02 08:30:00',
        LensModel: 'XF23mmF2 R WR',
        ExposureTime: '1/250',
        FNumber: '28/10',
        ISOSpeedRatings: '160',
        FocalLength: '23/1',
      },
    })
    .toBuffer();
  const patch = { keywords: ['tram', 'holiday'], latitude: 38.7223, longitude: -9.1393 };
  await openSeededVault(page, {
    files: [{ ...photo, buffer, patch }],
    editVault: (vault) => createAlbum(vault, 'Summer', [vault.getIndex().items[0]!.id]),
  });
  await openItem(page, 'Tram.jpg');
  const captionField = page.getByRole('textbox', { name: 'Caption' });

  await pressButtons(page, 'Info');
  for (const text of [
    'Lisbon, Portugal',
    'Summer',
    'tram, holiday',
    'FUJIFILM X-T4',
    'XF23mmF2 R WR',
    '1/250 s · f/2.8 · ISO 160 · 23 mm',
  ]) {
    await expect(page.getByRole('dialog')).toContainText(text);
  }
  await captionField.fill('Eléctrico 28');
  await captureScreen(page, 'viewer-details');
  await dismissSheet(page);
  await expect(getButton(page, 'Eléctrico 28')).toBeVisible();
  await captureScreen(page, 'viewer-caption');

  await pressButtons(page, 'Eléctrico 28');
  await captionField.fill('Eléctrico 28\nto Graça');
  await device.updateDevice({ isScreenOff: true });
  await expect(getHeading(page, 'Vault locked')).toBeVisible();
  await expect
    .poll(async () => (await readVaultIndex(page)).items[0]!.caption)
    .toBe('Eléctrico 28\nto Graça');
});

test('Rotate leaves the file unchanged, and every picture of it follows', async ({ page }) => {
  const photo = await createTwoColorPhoto('Flag.jpg');
  await openSeededVault(page, { files: await orderFiles(photo, createJpeg('Other.jpg')) });
  await openItem(page, 'Flag.jpg');

  await pressButtons(page, 'Rotate');
  await expectQuarterTurn(page, await waitForPhoto(page, 'Flag.jpg'));
  expect(await (await waitForPhoto(page, 'Flag.jpg')).boundingBox()).toMatchObject({
    width: expect.closeTo(412, 0),
    height: expect.closeTo((412 * 800) / 600, 0),
  });
  await pressButtons(page, 'Export');
  await expect(page.getByRole('dialog')).toContainText('is not part of the file');
  await dismissSheet(page);
  await pressButtons(page, 'Close');
  await expectQuarterTurn(page, getTile(page, 'Flag.jpg'));

  await openItem(page, 'Flag.jpg');
  await pressMenuItems(page, 'Compare');
  await pressButtons(page, 'Other.jpg');
  await expectQuarterTurn(page, page.getByTestId('compare-left'));
  await pressButtons(page, 'Keep both');

  await pressMenuItems(page, 'Trace');
  await expectQuarterTurn(page, page.getByRole('img', { name: 'Earlier photo' }).last());
  await pressButtons(page, 'Close');

  await pressMenuItems(page, 'Enhance');
  await expectQuarterTurn(page, page.getByTestId('enhance-preview'));
  await expect(getButton(page, 'Save as copy')).toBeEnabled();
  await pressButtons(page, 'Crop', '9:16', 'Save as copy');
  await expect(getButton(page, 'Info')).toBeVisible();
  await pressButtons(page, 'Close');
  await expectQuarterTurn(page, getTile(page, 'Flag (enhanced).jpg'));
  expect(await isStoredUnchanged(page, photo)).toBe(true);
});

test('finds and outlines the faces of a sideways photo once it is rotated', async ({ page }) => {
  const buffer = await sharp(await createTwoFacePhoto(1))
    .rotate(270)
    .toBuffer();
  await openSeededVault(page, {
    files: [{ name: 'Friends.jpg', buffer, patch: { rotation: 90 } }],
  });
  await openItem(page, 'Friends.jpg');

  await pressMenuItems(page, 'Faces');

  const outlines = page.getByTestId('face-box');
  await expect(outlines).toHaveCount(2, DETECTION_TIMEOUT);
  await captureScreen(page, 'faces-rotated');
  const photo = (await (await waitForPhoto(page, 'Friends.jpg')).boundingBox())!;
  for (const [faceIndex, center] of TWO_FACE_CENTERS.entries()) {
    const { x, y, width, height } = (await outlines.nth(faceIndex).boundingBox())!;
    expect((x + width / 2 - photo.x) / photo.width).toBeCloseTo(center.x, 1);
    expect((y + height / 2 - photo.y) / photo.height).toBeCloseTo(center.y, 1);
  }
});
