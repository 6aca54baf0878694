import { readFileSync, writeFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { readDirectoryTree } from '../test/support/directories';
import { runCli } from '../test/support/run-cli';
import { grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getTile, pressButtons } from './support/controls';
import { copyFromDrive, createJpeg } from './support/files';
import { finishImport, startImport } from './support/import';
import { expect, test } from './support/test';
import {
  createVault,
  openAppWithDrive,
  openSeededVault,
  PASSWORD,
  readVaultIndex,
  unlockVault,
} from './support/vault';

const createNote = (name: string, folderPath = ['Papers']) => ({
  name,
  folderPath,
  buffer: Buffer.from(`content of ${name}`),
});

async function saveToDocuments(page: Page) {
  await pressButtons(page, 'Save to a folder');
  await grantDirectory(page, { volume: 'Phone documents' });
}

async function exportPapersFolder(page: Page) {
  await pressButtons(page, 'Menu', 'Folders', 'Options for Papers', 'Export');
  await saveToDocuments(page);
}

async function readDocuments(page: Page) {
  const directory = test.info().outputPath('documents');
  await copyFromDrive(page, directory, 'documents');
  return readDirectoryTree(directory);
}

async function runCommand(...words: string[]) {
  writeFileSync(test.info().outputPath('password'), PASSWORD);
  const result = await runCli([...words, '--password-file', 'password'], test.info().outputDir);
  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
}

test('a selection is saved under its original names, without overwriting', async ({
  page,
  device,
}) => {
  const photos = await Promise.all(['a.jpg', 'b.jpg', 'c.jpg'].map((name) => createJpeg(name)));
  await openSeededVault(page, { files: photos });
  await device.writeFile('documents', 'A.JPG', Uint8Array.of(1));
  await getTile(page, 'a.jpg').click({ delay: 800 });
  await getTile(page, 'b.jpg').click();
  await pressButtons(page, 'Export');
  await saveToDocuments(page);
  await expect(page.getByText('2 files exported to Phone documents')).toBeVisible();
  expect(await readDocuments(page)).toEqual({
    'A.JPG': Buffer.of(1),
    'a (1).jpg': photos[0]!.buffer,
    'b.jpg': photos[1]!.buffer,
  });
});

test('a folder is saved with its subfolders, and a damaged item is named', async ({
  page,
  device,
}) => {
  const files = [createNote('damaged.txt'), createNote('what?.txt', ['Papers', '2023/24'])];
  await openSeededVault(page, { files });
  const { blobId } = (await readVaultIndex(page)).items.find(({ name }) => name === 'damaged.txt')!;
  await device.deleteFile('driveA', `vault/blobs/${blobId}.bin`);
  await exportPapersFolder(page);
  await pressButtons(page, 'Details');
  await expect(page.getByRole('dialog', { name: 'Export incomplete' })).toContainText(
    /1 file exported, 1 failed.*damaged.*txtFile damaged or wrong password/,
  );
  await captureScreen(page, 'export-incomplete');
  expect(await readDocuments(page)).toEqual({ 'Papers/2023_24/what_.txt': files[1]!.buffer });
});

test('an export continues after a full destination, a lock and a killed process', async ({
  page,
  device,
}) => {
  const files = Array.from({ length: 30 }, (_, index) => createNote(`${index}.txt`));
  const progressCard = page.getByRole('group', { name: 'Exporting' });
  await openSeededVault(page, { files });
  await device.updateDrive('documents', { freeBytes: 0 });
  await exportPapersFolder(page);
  await expect(page.getByRole('alert')).toContainText(/Export incomplete.*destination is full\./);
  await captureScreen(page, 'export-stopped');

  await device.updateDrive('documents', { freeBytes: 1e9, latencyMs: 1000 });
  await pressButtons(page, 'Continue');
  await expect(progressCard).toContainText(/[1-9] of 30/);
  await device.updateDevice({ isInBackground: true });
  await device.updateDevice({ isInBackground: false });
  await unlockVault(page);
  await expect(progressCard).toContainText(/[1-9] of 30/);

  await openApp(page, () => device.updateDrive('documents', { latencyMs: 0 }));
  await unlockVault(page);
  await expect(page.getByText('30 files exported')).toBeVisible();
  expect(await readDocuments(page)).toEqual(
    Object.fromEntries(files.map(({ name, buffer }) => [`Papers/${name}`, buffer])),
  );
});

test('a vault written by the CLI opens in the app, which sends an item to another app', async ({
  page,
  device,
}) => {
  const photo = await createJpeg('Café 写真.jpg');
  writeFileSync(test.info().outputPath(photo.name), photo.buffer);
  await runCommand('create', 'drive/vault', '--name', 'Desktop');
  await runCommand('import', 'drive/vault', photo.name);
  await openAppWithDrive(page, test.info().outputPath('drive'));
  await unlockVault(page);
  await page.getByTestId('grid-tile').click();
  await pressButtons(page, 'Export');
  await captureScreen(page, 'export-sheet');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButtons(page, 'Send to another app'),
  ]);
  expect(download.suggestedFilename()).toBe(photo.name);
  expect(readFileSync(await download.path())).toEqual(photo.buffer);
  expect(await device.listTempUris()).toHaveLength(1);
  await device.updateDevice({ isInBackground: true });
  await expect.poll(() => device.listTempUris()).toEqual([]);
});

test('a vault written by the app opens in the CLI', async ({ page }) => {
  const photo = await createJpeg('Café 写真.jpg');
  await openApp(page);
  await createVault(page);
  await startImport(page, [photo]);
  await finishImport(page);
  await copyFromDrive(page, test.info().outputPath('drive'));
  await runCommand('export', 'drive/vault', 'output');
  expect(readDirectoryTree(test.info().outputPath('output'))).toEqual({
    [photo.name]: photo.buffer,
  });
});
