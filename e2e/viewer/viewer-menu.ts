import type { Page } from '@playwright/test';
import { getButton, pressButtons } from '../support/controls';

/** Opens the Viewer's menu for each name. */
export async function pressMenuItems(page: Page, ...names: string[]) {
  for (const name of names) await pressButtons(page, 'More', name);
}

export async function dismissSheet(page: Page) {
  await getButton(page, 'Dismiss').click({ position: { x: 100, y: 8 } });
}
