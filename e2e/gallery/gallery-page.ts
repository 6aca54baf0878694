import { expect, type Locator, type Page } from '@playwright/test';
import type { VaultFile } from '../../test/support/add-files';
import { getButton, getTiles, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';

export { getTiles };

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

/** Each is a file name, with `, favourite` for a favourite. */
export async function expectTiles(page: Page, expectedNames: string[]): Promise<void> {
  const getNames = () =>
    getTiles(page).evaluateAll((tiles) =>
      tiles.map(
        (tile) =>
          tile.querySelector('[data-testid]')!.getAttribute('data-testid') +
          (tile.ariaLabel!.endsWith(', favourite') ? ', favourite' : ''),
      ),
    );
  await expect.poll(getNames).toEqual(expectedNames);
}

/** Presses a notice's button on the status line or, if a more urgent one is there, in the list. */
export async function pressNotice(page: Page, name: string | RegExp): Promise<void> {
  const listButton = getButton(page, /^All notices/);
  await expect(getButton(page, name).or(listButton).first()).toBeVisible();
  if (await listButton.isVisible()) await listButton.click();
  await getButton(page, name).click();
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
