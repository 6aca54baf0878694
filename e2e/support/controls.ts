import type { FrameLocator, Locator, Page } from '@playwright/test';

/** The mounted tiles of the screen in front. */
export function getTiles(page: Page | FrameLocator): Locator {
  return page.getByRole('button').and(page.getByTestId('grid-tile'));
}

/** A photo's label has its date and not its name, so the name is its thumbnail's test id. */
export function getTile(page: Page | FrameLocator, fileName: string | RegExp): Locator {
  return getTiles(page).filter({ has: page.getByTestId(fileName) });
}

/** `name` is a button's label, or the file name of a tile. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true }).or(getTile(page, name));
}

export async function pressButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}
