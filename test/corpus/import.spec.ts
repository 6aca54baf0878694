import path from 'node:path';
import { getTile } from '../../e2e/support/controls';
import { finishImport, startImport } from '../../e2e/support/import';
import { expect, test } from '../../e2e/support/test';
import { openSeededVault, readVaultIndex } from '../../e2e/support/vault';
import { assertMetadata } from './assert-metadata';
import { loadCorpus } from './corpus';
import { MAX_PIXEL_DIFFERENCE, measureDifference } from './measure-difference';

const { files } = loadCorpus();

test('the app imports every corpus file with the expected metadata', async ({ page }) => {
  test.slow();
  await openSeededVault(page);
  await startImport(
    page,
    files.map(({ absolutePath }) => absolutePath),
  );
  await finishImport(page);
  const { items } = await readVaultIndex(page);
  expect(items).toHaveLength(files.length);
  for (const file of files) {
    const item = items.find(({ name }) => name === path.basename(file.path))!;
    expect.soft(() => assertMetadata(item, file), file.path).not.toThrow();
  }
});

test('the orientation samples are upright in the grid', async ({ page }) => {
  const samplePaths = files
    .map(({ absolutePath }) => absolutePath)
    .filter((name) => /Landscape_[1-8]/.test(name));
  expect(samplePaths).toHaveLength(8);
  await openSeededVault(page);
  await startImport(page, samplePaths);
  await finishImport(page);
  for (const samplePath of samplePaths) {
    const tile = getTile(page, path.basename(samplePath));
    await expect
      .poll(() => measureDifference(tile, samplePaths[0]!))
      .toBeLessThan(MAX_PIXEL_DIFFERENCE);
  }
});
