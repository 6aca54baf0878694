import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { captureScreen } from '../../e2e/support/capture-screen';
import { pressButtons } from '../../e2e/support/controls';
import { finishImport, startImport } from '../../e2e/support/import';
import { expect, test } from '../../e2e/support/test';
import { openSeededVault, readVaultIndex } from '../../e2e/support/vault';
import { createItemPreview } from '../../src/services/preview/create-item-preview';
import { getHashDistance } from '../support/perceptual-hashes';
import { createHalfSizeCopy } from '../support/sample-photos';
import { loadCorpus } from './corpus';

const BROWSER_MIMES = /^image\/(jpeg|png|gif|webp|avif)$/;
const photos = loadCorpus().files.filter((file) => BROWSER_MIMES.test(file.mime));

for (const [name, minCount, maxCount] of [
  ['two_people.jpg', 2, 2],
  ['solvay.jpg', 24, 29],
] as const) {
  test(`${name} gives ${minCount} to ${maxCount} boxes`, async ({ page }) => {
    const buffer = readFileSync(photos.find((file) => file.path.endsWith(name))!.absolutePath);
    await openSeededVault(page, { files: [{ name, buffer }] });
    await pressButtons(page, name, 'More', 'Faces');
    const boxes = page.getByTestId('face-box');
    await expect(boxes.first()).toBeVisible({ timeout: 60_000 });
    await captureScreen(page, `faces-${name}`);
    expect(await boxes.count()).toBeGreaterThanOrEqual(minCount);
    expect(await boxes.count()).toBeLessThanOrEqual(maxCount);
  });
}

test('the hashes of the browser and of the CLI are within distance 4', async ({ page }) => {
  test.slow();
  await openSeededVault(page);
  await startImport(
    page,
    photos.map((file) => file.absolutePath),
  );
  await finishImport(page);
  const { items } = await readVaultIndex(page);
  for (const { absolutePath } of photos) {
    const item = items.find(({ name }) => name === path.basename(absolutePath))!;
    const preview = await createItemPreview(
      createSharpMediaDecoder(),
      { uri: absolutePath },
      'photo',
    );
    expect
      .soft(getHashDistance(item.perceptualHash!, preview!.perceptualHash!), item.name)
      .toBeLessThanOrEqual(4);
  }
});

test("gallery photos group with their half-size copies through the browser's decoder", async ({
  page,
}) => {
  test.slow();
  const galleryPhotos = photos.filter((file) => file.features.includes('gallery'));
  const pairs = galleryPhotos.map(async (file) => {
    const buffer = readFileSync(file.absolutePath);
    return [
      { name: file.path, buffer },
      { name: 'Copy.jpg', buffer: await createHalfSizeCopy(buffer) },
    ];
  });
  await openSeededVault(page, { files: (await Promise.all(pairs)).flat() });
  await pressButtons(page, 'Menu', 'Duplicates');
  const getGroupCount = async () => parseInt(await page.getByText(/^\d+ groups?$/).innerText());
  await expect
    .poll(getGroupCount, { timeout: 120_000 })
    .toBeGreaterThanOrEqual(0.95 * galleryPhotos.length);
});
