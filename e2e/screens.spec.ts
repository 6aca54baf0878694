import type { Locator } from '@playwright/test';
import { createPhoto, getTiles } from './gallery/gallery-page';
import { openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, pressButtons } from './support/controls';
import { openSampleVault } from './support/sample-vault';
import { expect, test } from './support/test';
import { openSeededVault, seedVault, unlockVault } from './support/vault';

/** The horizontal position of each of `parts` in the single text node of `locator`. */
function getTextOffsets(locator: Locator, parts: string[]) {
  return locator.evaluate(
    ({ firstChild }, texts) =>
      texts.map((text) => {
        const range = new Range();
        const startIndex = firstChild!.textContent!.indexOf(text);
        range.setStart(firstChild!, startIndex);
        range.setEnd(firstChild!, startIndex + text.length);
        return range.getBoundingClientRect().x;
      }),
    parts,
  );
}

test('the sample vault opens on a full Gallery', async ({ page }) => {
  await openSampleVault(page);
  await expect(getButton(page, /^On this day, \d+ items?,? from/)).toBeVisible();
  const photoTile = getTiles(page).and(getButton(page, /\.jpg/)).first();
  await expect(photoTile.locator('img')).toBeVisible();
  await captureScreen(page, 'gallery');
  await photoTile.click();
  await expect(getButton(page, 'Rotate')).toBeEnabled();
  await captureScreen(page, 'viewer');
  await pressButtons(page, 'Close', 'Menu');
  await captureScreen(page, 'gallery-menu');
  await pressButtons(page, 'Grid size');
  await captureScreen(page, 'gallery-grid-size');
  await page.getByRole('radio', { name: '2 columns', exact: true }).click();
  await pressButtons(page, 'Search');
  await pressButtons(page, 'Tromsø');
  await expect(getButton(page, 'The post boat, on time as always, with motion')).toBeVisible();
  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await captureScreen(page, 'search-empty');
  await pressButtons(page, 'Back', 'Papers');
  await expect(getButton(page, 'Pinned: Health card.jpg').locator('img')).toBeVisible();
  await captureScreen(page, 'papers');
  await pressButtons(page, /^Tenancy agreement\.odt, /);
  await expect(page.getByRole('heading', { name: 'Deposit' })).toBeVisible();
  await captureScreen(page, 'viewer-odt');
});

test('long and right-to-left names keep controls visible and text in order', async ({ page }) => {
  const longName = 'Insurance_policy_and_survey_of_the_house_by_the_harbour';
  const folderPath = ['משפחה', 'رحلات'];
  const files = [
    await createPhoto('חוף 2.jpg', '2023-03-14T09:00:00', { folderPath }),
    await createPhoto(`${longName}.jpg`, '2023-03-13T09:00:00', { folderPath: [longName] }),
  ];
  await openSeededVault(page, { name: 'Photos and papers of the whole family', files });
  await expect(getButton(page, 'Menu')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'names-gallery');
  await pressButtons(page, 'Menu', 'Folders');
  await expect(getButton(page, `Options for ${longName}`)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'names-folders');
  await pressButtons(page, 'Back', `${longName}.jpg`);
  await expect(getButton(page, 'More')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'names-viewer');
  await pressButtons(page, 'More');
  await captureScreen(page, 'names-viewer-menu');
  await pressButtons(page, 'Compare');
  await captureScreen(page, 'compare-picker');
  await page.getByRole('dialog').getByTestId('grid-tile').click();
  await expect(getButton(page, 'Keep both')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'names-compare');
  await pressButtons(page, 'Keep both', 'Close', 'חוף 2.jpg', 'Info');

  const pathText = page.getByRole('dialog').getByText(folderPath[0]);
  const [parentOffset, childOffset] = await getTextOffsets(pathText, folderPath);
  expect(parentOffset).toBeLessThan(childOffset);
  await captureScreen(page, 'names-info');
});

test('Unlock explains a vault that cannot be read', async ({ page, device }) => {
  await seedVault(page, { files: [await createPhoto('a.jpg', '2023-03-14T09:00:00')] });
  await openApp(page, async () => {
    for (const name of ['header', 'index-0', 'index-1'])
      await device.deleteFile('driveA', `vault/${name}`);
  });
  await expect(page.getByRole('alert')).toContainText('The keys of this vault are damaged.');
  await expect(page.getByLabel('Password', { exact: true })).toBeHidden();
  await captureScreen(page, 'unlock-unreadable');
});

test('a rendering error locks the vault and offers a restart', async ({ page, pageErrors }) => {
  await openSeededVault(page, { files: [await createPhoto('a.jpg', '2023-03-14T09:00:00')] });
  await pressButtons(page, 'Search');
  const restoreNormalize = await page.evaluateHandle(() => {
    const descriptor = Object.getOwnPropertyDescriptor(String.prototype, 'normalize')!;
    String.prototype.normalize = () => {
      throw new Error('injected failure');
    };
    return () => void Object.defineProperty(String.prototype, 'normalize', descriptor);
  });
  // A query with an accent is normalized during rendering.
  await page.getByRole('searchbox').fill('café');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await expect(page.getByTestId('grid-tile')).toHaveCount(0);
  await restoreNormalize.evaluate((restore) => restore());
  await captureScreen(page, 'error-boundary');

  await pressButtons(page, 'Restart');
  await unlockVault(page);
  await expect(getButton(page, 'a.jpg')).toBeVisible();
  const errors = pageErrors.splice(0);
  expect(errors).not.toEqual([]);
  expect(errors.filter((error) => !error.includes('injected failure'))).toEqual([]);
});
