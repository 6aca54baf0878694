import sharp from 'sharp';
import { openSamplePhoto } from '../../test/support/sample-photos';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault, readVault, readVaultIndex } from '../support/vault';
import { dragFrom } from './tools-page';

const CAPTURED_AT = '2024-08-17T19:05:00';
const readPhoto = () => openSamplePhoto(3).resize(1200, 800).toBuffer();

async function openEnhance(page, patch?) {
  const file = {
    name: 'Party.jpg',
    buffer: await readPhoto(),
    folderPath: ['Friends'],
    metadata: { capturedAt: CAPTURED_AT },
    patch,
  };
  await openSeededVault(page, { files: [file] });
  await pressButtons(page, 'Party.jpg', 'More', 'Enhance');
}

/** Drags the thumb, whose centre stops 10 pixels short of each end of the track, to `value`. */
async function setSlider(page, name, value) {
  const slider = page.getByRole('slider', { name });
  const { width } = await slider.boundingBox();
  const minimum = Number(await slider.getAttribute('aria-valuemin'));
  const fraction = (value - minimum) / (100 - minimum);
  await dragFrom(slider, [0.5, 0.5], [Math.round((fraction - 0.5) * (width - 20)), 0]);
  await expect(slider).toHaveAttribute('aria-valuenow', String(value));
}

/** The mean level of the middle of an encoded image. */
async function getBrightness(image) {
  return (await sharp(image).resize(3, 3, { fit: 'fill' }).greyscale().raw().toBuffer())[4];
}

async function getMeanDifference(leftImage, rightImage) {
  const [left, right] = await Promise.all(
    [leftImage, rightImage].map((image) =>
      sharp(image).resize(24, 24, { fit: 'fill' }).removeAlpha().raw().toBuffer(),
    ),
  );
  return (
    left.reduce((sum, level, offset) => sum + Math.abs(level - right[offset]), 0) / left.length
  );
}

async function saveCopy(page) {
  await pressButtons(page, 'Save as copy');
  // The card expires, so it is used before the vault is read.
  await expect(page.getByText('Copy saved')).toBeVisible({ timeout: 60_000 });
  await pressButtons(page, 'View');
  await expect(page.getByRole('heading', { name: 'Party (enhanced).jpg' })).toBeVisible();
  return readVault(page, async (vault) => {
    const copy = vault.getIndex().items.find((item) => item.derivation === 'enhance')!;
    return { copy, bytes: await vault.readItem(copy) };
  });
}

test('acceptance 08: light +40 saves a copy and leaves the original', async ({ page, device }) => {
  await openEnhance(page);
  const [original] = (await readVaultIndex(page)).items;
  await expect(getButton(page, 'Save as copy')).toBeDisabled();
  await setSlider(page, 'Light', 40);
  await captureScreen(page, 'enhance');
  const { copy, bytes } = await saveCopy(page);

  const { items } = await readVaultIndex(page);
  expect(items).toHaveLength(2);
  expect(items).toContainEqual(original);
  await readVault(page, (vault) => vault.verifyItem(original));
  expect(copy).toMatchObject({
    derivedFromId: original.id,
    folderId: original.folderId,
    capturedAt: CAPTURED_AT,
    width: 1200,
    height: 800,
  });
  expect(await getBrightness(bytes)).toBeGreaterThan((await getBrightness(await readPhoto())) + 10);
  expect(await device.listTempUris()).toEqual([]);
});

test('holding the preview, or the Original button, shows the original', async ({ page }) => {
  await openEnhance(page);
  const preview = page.getByTestId('enhance-preview');
  const getPreviewBrightness = async () => getBrightness(await preview.screenshot());
  await expect.poll(getPreviewBrightness).toBeGreaterThan(30);
  const originalBrightness = await getPreviewBrightness();
  await setSlider(page, 'Light', 80);
  await expect.poll(getPreviewBrightness).toBeGreaterThan(originalBrightness + 20);

  await preview.hover({ force: true });
  await page.mouse.down();
  await expect.poll(getPreviewBrightness).toBeLessThan(originalBrightness + 3);
  await page.mouse.up();
  await expect.poll(getPreviewBrightness).toBeGreaterThan(originalBrightness + 20);
  await pressButtons(page, 'Original');
  await expect.poll(getPreviewBrightness).toBeLessThan(originalBrightness + 3);

  await pressButtons(page, 'Close', 'Keep editing', 'Close', 'Discard changes');
  await expect(page.getByRole('heading', { name: 'Party.jpg' })).toBeVisible();
});

test('the saved copy is rotated and cropped as in the preview', async ({ page }) => {
  await openEnhance(page);
  await pressButtons(page, 'Crop', 'Rotate');
  const box = page.getByTestId('editable-box');
  const { width, height } = (await box.boundingBox())!;
  await dragFrom(box, [0, 0], [width / 4, height / 2]);
  await captureScreen(page, 'enhance-crop');
  await pressButtons(page, 'Adjust');

  const rotated = await sharp(await readPhoto())
    .rotate(90)
    .toBuffer();
  const expected = await sharp(rotated)
    .extract({ left: 200, top: 600, width: 600, height: 600 })
    .toBuffer();
  const capturePreview = async () =>
    sharp(await page.getByTestId('enhance-preview').screenshot())
      .resize(200, 200)
      .toBuffer();
  await expect
    .poll(async () => getMeanDifference(await capturePreview(), expected))
    .toBeLessThan(4);
  const { copy, bytes } = await saveCopy(page);
  expect([copy.width, copy.height]).toEqual([expect.closeTo(600, -1), expect.closeTo(600, -1)]);
  expect(await getMeanDifference(bytes, expected)).toBeLessThan(4);
});

test('a failed save is shown, and the settings are kept for another attempt', async ({
  page,
  device,
}) => {
  await openEnhance(page);
  await setSlider(page, 'Sharpness', 60);
  await page.getByRole('switch', { name: 'Auto colour correction' }).click();
  await device.updateDrive('driveA', { freeBytes: 0 });
  await pressButtons(page, 'Save as copy');
  await expect(page.getByText('Drive full')).toBeVisible();
  await expect(page.getByRole('slider', { name: 'Sharpness' })).toHaveAttribute(
    'aria-valuenow',
    '60',
  );
  await device.updateDrive('driveA', { freeBytes: 1e9 });
  await saveCopy(page);
});

test('a photo over the limit is rejected, with the limit', async ({ page }) => {
  await openEnhance(page, { width: 12_000, height: 9000 });
  await expect(page.getByText(/This photo has 108 megapixels/)).toBeVisible();
  await captureScreen(page, 'enhance-too-large');
});

test('a fixed ratio holds while a corner is dragged, beside the controls', async ({ page }) => {
  await openEnhance(page);
  await page.setViewportSize({ width: 700, height: 360 });
  await pressButtons(page, 'Crop', '1:1');
  const box = page.getByTestId('editable-box');
  const getSize = async () => (await box.boundingBox())!;
  await expect.poll(async () => (await getSize()).width).toBeLessThan(300);
  const { width } = await getSize();

  await dragFrom(box, [0, 0], [80, 20]);

  await expect.poll(async () => (await getSize()).width).toBeLessThan(width - 20);
  await expect(async () => {
    const size = await getSize();
    expect(size.width).toBeCloseTo(size.height, 0);
  }).toPass();
  expect((await page.getByTestId('enhance-preview').boundingBox())!.height).toBeGreaterThan(300);
  await expect(getButton(page, 'Save as copy')).toBeInViewport();
});
