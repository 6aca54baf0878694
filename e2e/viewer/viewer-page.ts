import type { Page } from '@playwright/test';
import { getButton, getTile } from '../support/controls';
import { expect } from '../support/test';

/** Where a sheet repeats the name of a button behind it, presses the one in the sheet. */
export async function pressButtons(page: Page, ...names: string[]) {
  for (const name of names) await getButton(page, name).last().click();
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

export { getTile };

export async function openItem(page: Page, name: string | RegExp) {
  await getTile(page, name).click();
  await expect(getHeading(page, name)).toBeVisible();
}

/** The full photo in the Viewer, once it is decoded. */
export async function waitForPhoto(page: Page, name: string | RegExp) {
  const photo = page.getByRole('img', { name }).and(page.locator('img'));
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  return photo;
}

/** The seconds of each time in the timer: a player shows its position and its duration. */
export async function readTimer(page: Page) {
  const times = (await page.getByRole('timer').innerText()).matchAll(/(\d+):(\d\d)/g);
  return [...times].map(([, minutes, seconds]) => Number(minutes) * 60 + Number(seconds));
}

/** A lower bound stays satisfied, whereas a busy machine can miss any one value of the timer. */
export async function waitForTimer(page: Page, minSec: number) {
  await expect
    .poll(async () => Math.min(...(await readTimer(page))), { intervals: [100], timeout: 30_000 })
    .toBeGreaterThanOrEqual(minSec);
}

export async function setSlider(page: Page, name: string, fraction: number) {
  const slider = page.getByRole('slider', { name });
  const { width, height } = (await slider.boundingBox())!;
  const thumbRadius = 10;
  const x = thumbRadius + (width - 2 * thumbRadius) * fraction;
  await slider.click({ position: { x, y: height / 2 } });
}

export async function dragFromCenter(page: Page, distanceX: number, distanceY: number) {
  // A sheet that is still closing would take the pointer.
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const { width, height } = page.viewportSize()!;
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.down();
  await page.mouse.move(width / 2 + distanceX, height / 2 + distanceY, { steps: 10 });
  await page.mouse.up();
}

export function canReadUri(page: Page, uri: string) {
  return page.evaluate(
    (mediaUri) =>
      fetch(mediaUri, { headers: { Range: 'bytes=0-9' } }).then(
        (response) => response.ok,
        () => false,
      ),
    uri,
  );
}

export async function submitPdfPassword(page: Page, password: string) {
  await pressButtons(page, 'Enter password');
  await page.getByLabel('PDF password', { exact: true }).fill(password);
  await pressButtons(page, 'Open');
}
