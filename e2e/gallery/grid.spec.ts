import { captureScreen } from '../support/capture-screen';
import { getButton, pressButtons } from '../support/controls';
import { expect, test } from '../support/test';
import { openSeededVault, unlockVault } from '../support/vault';
import { createTimeline, getCenter, getTiles, startLongPress } from './gallery-page';

const ITEM_COUNT = 400;

const getGrid = (page) => page.getByTestId('item-grid');
const getOffset = (page) => getGrid(page).evaluate((grid) => grid.scrollTop);
const getTileWidth = async (page) =>
  Math.round((await getTiles(page).first().boundingBox())?.width);

/** Scrolls to the middle of the timeline, and returns a tile at the centre of the screen. */
async function scrollToMiddle(page) {
  await getGrid(page).evaluate((grid) => (grid.scrollTop = 6300));
  const tile = getButton(page, 'photo-209.jpg');
  await expect(tile).toBeInViewport({ ratio: 0.9 });
  return tile;
}

test.beforeEach(async ({ page }) => {
  await openSeededVault(page, { files: await createTimeline(ITEM_COUNT) });
});

test('only nearby tiles are mounted, and the Viewer returns to the same position', async ({
  page,
}) => {
  const tile = await scrollToMiddle(page);
  await expect(tile.locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  expect(await getTiles(page).count()).toBeLessThan(110);
  const offset = await getOffset(page);

  await tile.click();
  await expect(page.getByRole('heading', { name: 'photo-209.jpg' })).toBeVisible();
  await pressButtons(page, 'Close');

  await expect(tile).toBeInViewport();
  expect(await getOffset(page)).toBe(offset);
});

test('a pinch changes the column count around the tile between the fingers', async ({
  page,
  context,
}) => {
  const tile = await scrollToMiddle(page);
  const { x, y } = await getCenter(tile);
  const session = await context.newCDPSession(page);
  async function pinchGrid(startDistance, endDistance) {
    for (let step = 0; step <= 12; step++) {
      const radius = (startDistance + ((endDistance - startDistance) * step) / 12) / 2;
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [
          { id: 0, x: x - radius, y },
          { id: 1, x: x + radius, y },
        ],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  await pinchGrid(280, 60);
  await expect.poll(() => getTileWidth(page)).toBe(33);
  expect(Math.abs((await getCenter(tile)).y - y)).toBeLessThan(4);
  await captureScreen(page, 'gallery-12-columns');
});

test('the menu sets the grid size, which keeps the position and outlasts a restart', async ({
  page,
}) => {
  const tile = await scrollToMiddle(page);
  await pressButtons(page, 'Menu', 'Grid size');
  await page.getByRole('radio', { name: '7 columns' }).click();
  await expect.poll(() => getTileWidth(page)).toBe(57);
  await expect(tile).toBeInViewport();

  await page.reload();
  await unlockVault(page);
  await expect.poll(() => getTileWidth(page)).toBe(57);
});

test('the fast scroller names the month and reaches the oldest item', async ({ page }) => {
  await scrollToMiddle(page);
  await page.getByRole('slider', { name: 'Scroll by date' }).hover();
  await page.mouse.down();
  await page.mouse.move(390, 900, { steps: 5 });
  await expect(page.getByTestId('fast-scroller-label')).toHaveText('September 2022');
  await page.mouse.up();
  await expect(getButton(page, `photo-${ITEM_COUNT - 1}.jpg`)).toBeInViewport();
});

test('a drag after a long press extends the selection, and scrolls at the edge', async ({
  page,
}) => {
  async function dragToTile(name) {
    const { x, y } = await getCenter(getButton(page, name));
    await page.mouse.move(x, y, { steps: 3 });
  }
  await startLongPress(page, 'photo-1.jpg');
  await dragToTile('photo-10.jpg');
  await expect(page.getByText('10 selected')).toBeVisible();
  await dragToTile('photo-3.jpg');
  await expect(page.getByText('3 selected')).toBeVisible();

  await page.mouse.move(20, 910, { steps: 3 });
  await expect
    .poll(async () => parseInt(await page.getByText(/^\d+ selected$/).innerText()))
    .toBeGreaterThan(60);
  await page.mouse.up();
  expect(await getOffset(page)).toBeGreaterThan(900);
});

test('a month header selects its month', async ({ page }) => {
  const monthHeader = page.getByRole('checkbox', { name: 'Select December 2023' });
  await monthHeader.click();
  await expect(page.getByText('25 selected')).toBeVisible();
  await pressButtons(page, 'photo-2.jpg', 'photo-5.jpg');
  await expect(monthHeader).not.toBeChecked();
  await captureScreen(page, 'gallery-selection');

  await pressButtons(page, 'Select all');
  await expect(page.getByText(`${ITEM_COUNT} selected`)).toBeVisible();
  await pressButtons(page, 'Clear selection');
  await expect(getButton(page, 'Add')).toBeVisible();
});
