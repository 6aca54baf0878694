import type { Locator, Page } from '@playwright/test';
import { pressButtons } from '../support/controls';

/** The browser's face detector first loads its model, and runs without a GPU. */
export const DETECTION_TIMEOUT = { timeout: 60_000 };

/** Drags from a point of `locator`, given in fractions of its size, by a distance in pixels. */
export async function dragFrom(
  locator: Locator,
  [fractionX, fractionY]: number[],
  [distanceX, distanceY]: number[],
) {
  const { mouse } = locator.page();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const start = { x: x + fractionX * width, y: y + fractionY * height };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + distanceX, start.y + distanceY, { steps: 6 });
  await mouse.up();
}

export async function submitName(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await pressButtons(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
