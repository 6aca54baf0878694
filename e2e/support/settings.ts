import type { Page } from '@playwright/test';
import { PASSWORD } from './vault';

export async function openSettings(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Menu', exact: true }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
}

/** From the Gallery, and back to it. */
export async function setAutoLock(page: Page, optionName: string): Promise<void> {
  await openSettings(page);
  await page.getByRole('button', { name: /^Auto-lock/ }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
  await page.getByRole('button', { name: `Auto-lock, ${optionName}` }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Answers a setting's password prompt. */
export async function confirmPassword(page: Page, password = PASSWORD): Promise<void> {
  await page.getByRole('dialog').getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Confirm' }).click();
}
