import { openSamplePhoto } from '../../test/support/sample-photos';
import { selectTiles } from '../gallery/gallery-page';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex } from '../support/vault';
import { dragFrom } from './tools-page';

test.beforeEach(async ({ page }) => {
  const buffer = await openSamplePhoto(3).resize(1200, 800).toBuffer();
  const files = [
    { name: 'Wide.jpg', buffer },
    { name: 'Twin.jpg', buffer },
    {
      ...(await createJpeg('Scan.jpg')),
      folderPath: ['Papers'],
      patch: { name: 'Passport.jpg', isDocument: true },
    },
    {
      name: 'Tall.jpg',
      buffer: await openSamplePhoto(3).resize(600, 800).toBuffer(),
      metadata: { capturedAt: '2024-08-17T19:05:00' },
    },
  ];
  await openSeededVault(page, { files });
  await pressButtons(page, 'Wide.jpg', 'More', 'Compare');
  await pressButtons(page, 'Tall.jpg');
  await expect(getButton(page, 'Keep both')).toBeVisible();
});

/** The zoom factor, and the fraction of the photo's width that is in the middle of its pane. */
async function getZoom(page, side) {
  const pane = page.getByTestId(`compare-${side}`);
  const paneBox = await pane.boundingBox();
  const photoBox = await pane.getByRole('img', { name: /jpg/ }).boundingBox();
  return {
    scale: photoBox.width / paneBox.width,
    centerX: (paneBox.x + paneBox.width / 2 - photoBox.x) / photoBox.width,
  };
}

test('an exact duplicate is not offered, and no field is merged from an unrelated photo', async ({
  page,
}) => {
  await pressButtons(page, 'Keep both', 'More', 'Compare');
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByTestId('grid-tile')).toHaveCount(2);
  await pressButtons(page, 'Passport.jpg');
  await pressButtons(page, 'Keep left');
  await expect(sheet).toContainText(
    'The folder “Papers” loses 1 item. Not carried over: the name “Passport.jpg”; an entry in Papers.',
  );
  await captureScreen(page, 'compare-confirmation');
  await pressButtons(page, 'Move to Recently deleted');
  await expect(getButton(page, 'Info')).toBeVisible();
  const { items } = await readVaultIndex(page);
  expect(items.filter((item) => item.isDocument)).toMatchObject([
    { name: 'Passport.jpg', deletedAt: expect.any(String) },
  ]);
});

test('a selection of exact duplicates cannot be compared', async ({ page }) => {
  await pressButtons(page, 'Keep both', 'Close');
  await selectTiles(page, 'Wide.jpg', 'Twin.jpg');
  await pressButtons(page, 'More');
  await expect(page.getByText('These two photos are identical.')).toBeVisible();
  await expect(getButton(page, 'Compare')).toBeDisabled();
  await captureScreen(page, 'selection-twins');
});

test('zoom and pan are synced between photos of different shape', async ({ page }) => {
  await expect(page.getByText('1200×800')).toBeVisible();
  await expect(page.getByText('600×800')).toBeVisible();
  await expect(page.getByText('17 August 2024, 19:05')).toBeVisible();
  await captureScreen(page, 'compare');
  await pressButtons(page, 'Zoom in');
  await expect.poll(async () => (await getZoom(page, 'right')).scale).toBeCloseTo(2.5);
  await dragFrom(page.getByTestId('compare-left'), [0.2, 0.5], [100, 0]);
  await expect(async () => {
    const [left, right] = [await getZoom(page, 'left'), await getZoom(page, 'right')];
    expect(left.centerX).toBeLessThan(0.42);
    expect(right).toEqual({
      scale: expect.closeTo(left.scale),
      centerX: expect.closeTo(left.centerX),
    });
  }).toPass({ timeout: 10_000 });
});

for (const [label, expectedNames] of [
  ['Keep left', ['Tall.jpg']],
  ['Keep right', ['Wide.jpg']],
  ['Keep both', []],
] as const) {
  test(`"${label}" moves ${expectedNames[0] ?? 'nothing'} to Recently deleted`, async ({
    page,
  }) => {
    await pressButtons(page, label);
    await expect(getButton(page, 'Info')).toBeVisible();
    const { items } = await readVaultIndex(page);
    expect(items.filter((item) => item.deletedAt !== null).map((item) => item.name)).toEqual(
      expectedNames,
    );
  });
}

test('a small sideways phone shows both photos beside the controls', async ({ page }) => {
  await page.setViewportSize({ width: 700, height: 360 });

  for (const side of ['left', 'right']) {
    const photo = page.getByTestId(`compare-${side}`).getByRole('img', { name: /jpg/ });
    await expect(photo).toBeInViewport({ ratio: 0.99 });
    await expect.poll(async () => (await photo.boundingBox())!.height).toBeGreaterThan(100);
  }
  await expect(getButton(page, 'Keep both')).toBeInViewport();
});
