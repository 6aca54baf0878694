import { createHalfSizeCopy, openPhotograph } from '../../test/support/sample-photos';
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

async function createFiles() {
  const party = await openPhotograph(3).resize(1200).toBuffer();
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

test('a read-only drive lists duplicates but removes none', async ({ page, device }) => {
  await seedVault(page, { files: await createFiles() });
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await pressButtons(page, 'Menu', 'Duplicates');
  await expect(page.getByText('3 groups')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove 2/ })).toBeDisabled();
  await expect(getButton(page, 'Keep selected').first()).toBeDisabled();
});
