import { expect, type Page } from '@playwright/test';
import { listItemPaths } from '../../test/support/create-import-fixture';
import { pickFiles } from './files';
import { readVault } from './vault';

/** From the Gallery to the Import screen. A string is the path of a directory. */
export async function startImport(
  page: Page,
  sources: Parameters<typeof pickFiles>[1],
): Promise<void> {
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  const name = typeof sources === 'string' ? 'Import a folder' : 'Import files';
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
