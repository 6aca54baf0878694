import {
  createHalfSizeCopy,
  createNumberedPhoto,
  openSamplePhoto,
} from '../../test/support/sample-photos';
import { getDriveRemovedMessage } from '../support/app';
import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';
import { finishImport, startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, seedVault, unlockVault } from '../support/vault';

async function readGalleryNames(page) {
  const { items } = await readVaultIndex(page);
  return items
    .filter((item) => item.deletedAt === null)
    .map((item) => item.name)
    .sort();
}

async function scrollUntilVisible(locator) {
  const { mouse } = locator.page();
  await mouse.move(200, 400);
  await expect(async () => {
    await mouse.wheel(0, 2000);
    await expect(locator).toBeInViewport({ timeout: 500 });
  }).toPass();
}

async function createFiles() {
  const party = await openSamplePhoto(3).resize(1200).toBuffer();
  const { buffer } = await createJpeg('Sky.jpg');
  const notes = Buffer.from('Policy number');
  return [
    { name: 'Party.jpg', buffer: party, folderPath: ['Friends'] },
    {
      name: 'Party small.jpg',
      buffer: await createHalfSizeCopy(party),
      metadata: { derivation: 'enhance' },
      patch: { isFavorite: true },
    },
    { name: 'Sky.jpg', buffer },
    { name: 'Sky (1).jpg', buffer },
    { name: 'Notes.txt', buffer: notes },
    { name: 'Notes (1).txt', buffer: notes },
  ];
}

test('acceptance 12: a photo imported twice is one group of 2, and one is kept', async ({
  page,
}) => {
  await openSeededVault(page);
  const photo = await createJpeg('Harbour.jpg');
  for (let importCount = 0; importCount < 2; importCount++) {
    await startImport(page, [photo]);
    if (importCount > 0) {
      await expect(page.getByRole('heading', { name: 'Import 1 duplicate?' })).toBeVisible();
      await captureScreen(page, 'import-duplicate-question');
      await pressButtons(page, 'Import anyway');
    }
    await finishImport(page);
  }
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['2 identical items']);
  await pressButtons(page, 'Keep selected');
  await expect(page.getByText('No duplicates')).toBeVisible();
  await captureScreen(page, 'duplicates-empty');
  await pressButtons(page, 'Back');
  await expect(page.getByTestId('grid-tile')).toHaveCount(1);
  expect(await readGalleryNames(page)).toEqual(['Harbour.jpg']);
});

test('all exact groups resolve at once; a similar photo needs a choice', async ({ page }) => {
  await openSeededVault(page, { files: await createFiles() });
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByText('3 groups')).toBeVisible();
  await captureScreen(page, 'duplicates');
  await page.getByRole('radio', { name: /^Sky \(1\)/ }).click();
  await page.getByRole('button', { name: /^Remove 2 identical copies/ }).click();
  await pressButtons(page, 'Move to Recently deleted');
  await expect(page.getByText('1 group')).toBeVisible();
  expect(await readGalleryNames(page)).toEqual([
    'Notes.txt',
    'Party small.jpg',
    'Party.jpg',
    'Sky (1).jpg',
  ]);

  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
  await expect(page.getByRole('radio', { name: /^Party small.*Enhanced copy/ })).toBeVisible();
  await expect(getButton(page, 'Keep selected')).toBeDisabled();
  await captureScreen(page, 'duplicates-similar');
  await page.getByRole('radio', { name: /^Party.jpg.*Best quality/ }).click();
  await pressButtons(page, 'Keep selected');
  await expect(page.getByText('No duplicates')).toBeVisible();
  await pressButtons(page, 'Undo', 'Compare', 'Keep left');
  await expect(page.getByText('No duplicates')).toBeVisible();
  expect((await readVaultIndex(page)).items).toContainEqual(
    expect.objectContaining({ name: 'Party.jpg', isFavorite: true, deletedAt: null }),
  );
});

test('the edited copy is preselected, and the confirmation names what is lost', async ({
  page,
}) => {
  const [harbour, garden] = await Promise.all(
    ['IMG_1.jpg', 'IMG_2.jpg'].map((name) => createJpeg(name)),
  );
  const capturedAt = '1975-06-01T12:00:00';
  const files = [
    { ...harbour, folderPath: ['Phone'] },
    { ...garden, folderPath: ['Phone'], patch: { name: 'Roses.jpg' } },
    { ...harbour, folderPath: ['Laptop'], patch: { name: 'Old harbour.jpg', capturedAt } },
    { ...garden, folderPath: ['Laptop'], patch: { name: 'Our garden.jpg', capturedAt } },
  ];
  await openSeededVault(page, { files });
  const { items } = await readVaultIndex(page);
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByRole('radio', { checked: true })).toHaveText([/Laptop/, /Laptop/]);
  await pressButtons(page, /^Remove 2 identical copies/);
  await expect(page.getByRole('dialog')).toContainText(
    'The folder “Phone” loses 2 items. Not carried over: the name “Roses.jpg”.',
  );
  await captureScreen(page, 'duplicates-confirmation');
  await pressButtons(page, 'Move to Recently deleted');
  await expect(page.getByText('No duplicates')).toBeVisible();
  await pressButtons(page, 'Undo');
  await expect(page.getByText('2 groups')).toBeVisible();
  expect((await readVaultIndex(page)).items).toEqual(items);

  await page.getByRole('radio', { name: /^IMG_1/ }).click();
  await getButton(page, 'Keep selected').last().click();
  await expect(page.getByRole('dialog')).toContainText('The folder “Laptop” loses 1 item.');
  await pressButtons(page, 'Move to Recently deleted');
  await expect(page.getByText('1 group')).toBeVisible();
  const { id } = items.find(({ name }) => name === 'IMG_1.jpg');
  expect((await readVaultIndex(page)).items).toContainEqual(
    expect.objectContaining({ id, name: 'Old harbour.jpg', capturedAt, deletedAt: null }),
  );
});

test('photos whose details differ are listed, labelled, and left out of bulk removal', async ({
  page,
}) => {
  const photos = await Promise.all(
    Array.from({ length: 9 }, async (_, digit) => ({
      name: `Sign ${digit}.jpg`,
      buffer: await createNumberedPhoto(digit),
    })),
  );
  await openSeededVault(page, { files: [...photos, ...photos] });
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByText('10 groups')).toBeVisible();
  await scrollUntilVisible(getButton(page, 'Show more (8)'));
  await captureScreen(page, 'duplicates-long-group');
  await pressButtons(page, 'Show more (8)');
  await expect(getButton(page, /^Show more/)).toBeHidden();
  await scrollUntilVisible(getButton(page, 'Compare'));
  await pressButtons(page, 'Compare');
  const getPhoto = (side) => page.getByTestId(`compare-${side}`).getByRole('img', { name: /jpg/ });
  expect(await getPhoto('left').ariaSnapshot()).not.toBe(await getPhoto('right').ariaSnapshot());

  await pressButtons(page, 'Keep both', /^Remove 9 identical copies/, 'Move to Recently deleted');
  await expect(page.getByText('1 group')).toBeVisible();
  await pressButtons(page, 'Back', 'Menu', 'Duplicates');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['9 similar photos']);
  await expect(page.getByText('Details differ')).toBeVisible();
  await captureScreen(page, 'duplicates-details-differ');
  await page.getByRole('radio', { name: /Best quality/ }).click();
  await scrollUntilVisible(getButton(page, 'Keep selected'));
  await pressButtons(page, 'Keep selected');
  await expect(page.getByRole('dialog')).toContainText(/Remove 8 items\?.*different things/);
  await pressButtons(page, 'Cancel');
  expect(await readGalleryNames(page)).toHaveLength(9);
});

test('an unplug discards the confirmation, and removes nothing', async ({ page, device }) => {
  await openSeededVault(page, { files: await createFiles() });
  await pressButtons(page, 'Menu', 'Duplicates', /^Remove 2/);
  await expect(getButton(page, 'Move to Recently deleted')).toBeVisible();
  await device.updateDrive('driveA', { isPlugged: false });
  await expect(getDriveRemovedMessage(page)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await device.updateDrive('driveA', { isPlugged: true });
  expect(await readGalleryNames(page)).toHaveLength(6);
});

test('a read-only drive lists duplicates but removes none', async ({ page, device }) => {
  await seedVault(page, { files: await createFiles() });
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByText('3 groups')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove 2/ })).toBeDisabled();
  await expect(getButton(page, 'Keep selected').first()).toBeDisabled();
});
