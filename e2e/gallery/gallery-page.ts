import { expect, type Locator, type Page } from '@playwright/test';
import type { VaultFile } from '../../dev/sample-vault/add-files';
import { getButton, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';

export async function createPhoto(
  name: string,
  capturedAt: string,
  options: Partial<VaultFile> = {},
) {
  return { ...(await createJpeg(name, { capturedAt, width: 96, height: 72 })), ...options };
}

/** `photo-0.jpg` is the newest. Each month from December 2023 backwards has 25. */
export function createTimeline(itemCount: number) {
  return Promise.all(
    Array.from({ length: itemCount }, (_, index) => {
      const date = new Date(Date.UTC(2023, 11 - Math.floor(index / 25), 25 - (index % 25), 12));
      return createPhoto(`photo-${index}.jpg`, date.toISOString().slice(0, 19));
    }),
  );
}

/** The mounted tiles of the screen in front. */
export function getTiles(page: Page): Locator {
  return page.getByRole('button').and(page.getByTestId('grid-tile'));
}

export async function expectTiles(page: Page, expectedLabels: string[]): Promise<void> {
  const getLabels = () =>
    getTiles(page).evaluateAll((tiles) => tiles.map((tile) => tile.ariaLabel));
  await expect.poll(getLabels).toEqual(expectedLabels);
}

export async function startLongPress(page: Page, name: string): Promise<void> {
  await getButton(page, name).hover();
  await page.mouse.down();
  await expect(getButton(page, name)).toHaveAttribute('aria-pressed', 'true');
}

export async function selectTiles(page: Page, firstName: string, ...otherNames: string[]) {
  await startLongPress(page, firstName);
  await page.mouse.up();
  await pressButtons(page, ...otherNames);
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
