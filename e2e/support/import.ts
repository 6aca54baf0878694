import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { listItemPaths } from '../../test/support/create-import-fixture';
import { createJpeg, pickFiles, type TestFile } from './files';
import { readVault } from './vault';

/** From the Gallery to the Import screen. A string is the path of a directory. */
export async function startImport(
  page: Page,
  sources: Parameters<typeof pickFiles>[1],
): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  const isDirectory = typeof sources === 'string';
  if (isDirectory) await page.getByRole('button', { name: 'Import a folder' }).click();
  const name = isDirectory ? 'Choose a folder' : 'Import files';
  await pickFiles(page.getByRole('button', { name }), sources);
}

/** Waits for the import to end, and leaves its screen without deleting originals. */
export async function finishImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^(No, keep them|Done)$/ }).click({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Import', exact: true })).toBeHidden();
}

/** Sorted `folder/name` paths of the items on USB drive A. */
export function readItemPaths(page: Page): Promise<string[]> {
  return readVault(page, listItemPaths);
}

export async function createGeotaggedJpeg(name: string): Promise<TestFile> {
  const photo = await createJpeg(name);
  const IFD3 = { GPSLatitude: '38/1 43/1 20/1', GPSLongitude: '9/1 8/1 21/1' };
  return { ...photo, buffer: await sharp(photo.buffer).withExif({ IFD3 }).toBuffer() };
}

export function isStoredUnchanged(page: Page, { name, buffer }: TestFile): Promise<boolean> {
  return readVault(page, async (vault) => {
    const item = vault.getIndex().items.find((candidate) => candidate.name === name)!;
    return buffer.equals(await vault.readItem(item));
  });
}

/** From the Gallery to the preview of the unpacked ZIP files. */
export async function startUnpacking(page: Page, zipPaths: readonly string[]): Promise<void> {
  await startImport(page, zipPaths);
  await page.getByRole('button', { name: /^Unpack/ }).click();
}
