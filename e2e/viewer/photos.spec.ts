import { randomUUID } from 'node:crypto';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import sharp from 'sharp';
import { createItemRecord } from '../../test/support/catalog-records';
import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg } from '../support/files';
import { finishImport, startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, seedVault, unlockVault, waitForGallery } from '../support/vault';
import { createAnimatedGif, orderFiles } from './media-files';
import { dismissSheet, pressMenuItems } from './viewer-menu';
import {
  dragFromCenter,
  getHeading,
  getTile,
  openItem,
  pressButtons,
  waitForPhoto,
} from './viewer-page';

function createPhotos(photoCount: number) {
  return orderFiles(
    ...Array.from({ length: photoCount }, (_, index) => createJpeg(`Lisbon ${index + 1}.jpg`)),
  );
}

/** Index records without blobs, newest first. */
function createMissingItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) => {
    const capturedAt = new Date(Date.UTC(2024, 0, 1, -index)).toISOString().slice(0, 19);
    return createItemRecord(randomUUID(), { name: `${index}.jpg`, capturedAt, contentOffset: 64 });
  });
}

test('pages by swipe and menu, holding only the neighbours', async ({ page, device }) => {
  await openSeededVault(page, { files: await createPhotos(8) });
  await openItem(page, 'Lisbon 1.jpg');
  const firstUri = await (await waitForPhoto(page, 'Lisbon 1.jpg')).getAttribute('src');

  await dragFromCenter(page, -190, 0);
  await expect(getHeading(page, 'Lisbon 2.jpg')).toBeVisible();
  await pressMenuItems(page, 'Next item', 'Next item', 'Next item');
  await expect(await waitForPhoto(page, 'Lisbon 5.jpg')).toBeInViewport({ ratio: 1 });
  await dragFromCenter(page, 190, 0);
  await expect(await waitForPhoto(page, 'Lisbon 4.jpg')).toBeInViewport({ ratio: 1 });

  await expect.poll(device.listMediaUris).toHaveLength(3);
  expect(await device.listMediaUris()).not.toContain(firstUri);
  await captureScreen(page, 'viewer-photo');

  await dragFromCenter(page, 0, 260);
  await waitForGallery(page);
  await expect.poll(device.listMediaUris).toEqual([]);
});

test('pages in a list of 100,000 items with three pages mounted', async ({ page }) => {
  await openSeededVault(page, {
    files: [await createJpeg('Newest.jpg')],
    editVault: (vault) =>
      getVaultCore(vault).runWrite(() =>
        getVaultCore(vault).store.commitChanges([
          { type: 'addItems', items: createMissingItems(99_999) },
        ]),
      ),
  });
  await openItem(page, 'Newest.jpg');

  await pressMenuItems(page, ...Array(4).fill('Next item'));

  await expect(getHeading(page, '3.jpg')).toBeVisible();
  await expect(page.getByText('File damaged or wrong password')).toHaveCount(3);
});

test('shows the thumbnail while a slow drive delivers the photo', async ({ page, device }) => {
  await openSeededVault(page, { files: await createPhotos(1) });
  await expect(page.getByTestId('grid-tile').locator('img')).toBeVisible();
  await device.updateDrive('driveA', { isStalled: true });

  await openItem(page, 'Lisbon 1.jpg');

  await expect(page.locator('img[src^="data:"]:visible')).toHaveJSProperty('width', 412);
  expect(await device.listMediaUris()).toEqual([]);
});

test('zooms by double tap, menu and pinch, and pans instead of paging', async ({ page }) => {
  await openSeededVault(page, { files: await createPhotos(2) });
  await openItem(page, 'Lisbon 1.jpg');
  const photo = await waitForPhoto(page, 'Lisbon 1.jpg');
  const getBounds = async () => {
    const { x, width } = (await photo.boundingBox())!;
    return { left: Math.round(x) + 0, right: Math.round(x + width) };
  };

  await page.mouse.dblclick(100, 457);
  await expect.poll(getBounds).toEqual({ left: -150, right: 880 });
  await dragFromCenter(page, 200, 0);
  await expect.poll(getBounds).toEqual({ left: 0, right: 1030 });
  for (let dragCount = 0; dragCount < 5; dragCount++) await dragFromCenter(page, -200, 0);
  await expect.poll(getBounds).toEqual({ left: -618, right: 412 });
  await expect(getHeading(page, 'Lisbon 1.jpg')).toBeVisible();

  await pressMenuItems(page, 'Zoom out');
  await expect.poll(getBounds).toEqual({ left: 0, right: 412 });

  const session = await page.context().newCDPSession(page);
  for (let distance = 30; distance <= 180; distance += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [206 - distance, 206 + distance].map((x, id) => ({ id, x, y: 457 })),
    });
  }
  // The layer with more detail shows that React has seen the zoom.
  await expect(page.locator(`img[src="${await photo.getAttribute('src')}"]`)).toHaveCount(2);
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(2 * 412);

  // The pinch was centred. The finger that stays down after it pans the photo to the right.
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [{ id: 1, x: 386, y: 457 }],
  });
  for (let x = 26; x <= 266; x += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ id: 0, x, y: 457 }],
    });
  }
  await expect
    .poll(() => getBounds().then(({ left, right }) => (left + right) / 2 - 206))
    .toBeGreaterThan(100);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await pressMenuItems(page, 'Next item', 'Previous item');
  await expect.poll(getBounds).toEqual({ left: 0, right: 412 });
});

test('a tap hides the controls, and a tap or a message shows them', async ({ page }) => {
  const rawFile = {
    name: 'Raw.NEF',
    buffer: Buffer.alloc(9),
    metadata: { kind: 'photo' as const },
  };
  await openSeededVault(page, { files: await orderFiles(createJpeg('Lisbon 1.jpg'), rawFile) });
  await openItem(page, 'Lisbon 1.jpg');
  await waitForPhoto(page, 'Lisbon 1.jpg');

  await page.mouse.click(200, 450);
  await expect(getButton(page, 'Close')).toBeHidden();
  await page.mouse.click(200, 450);
  await expect(getButton(page, 'Close')).toBeVisible();

  await page.mouse.click(200, 450);
  await expect(getButton(page, 'Close')).toBeHidden();
  await dragFromCenter(page, -190, 0);
  await expect(getHeading(page, 'This format cannot be shown')).toBeVisible();
  await pressButtons(page, 'Close');
  await waitForGallery(page);
});

test('plays an animated GIF', async ({ page }) => {
  await openSeededVault(page, { files: [await createAnimatedGif('Lights.gif')] });
  await openItem(page, 'Lights.gif');
  await waitForPhoto(page, 'Lights.gif');

  const colors = new Set<string>();
  const sampleColor = async () => {
    const screenshot = await page.screenshot({ clip: { x: 200, y: 450, width: 1, height: 1 } });
    const [red, , blue] = await sharp(screenshot).raw().toBuffer();
    return [...colors.add(red! > 200 ? 'red' : blue! > 200 ? 'blue' : 'other')];
  };
  await expect
    .poll(sampleColor, { intervals: [70] })
    .toEqual(expect.arrayContaining(['red', 'blue']));
});

test('imports a RAW file that cannot be decoded, with its date and a type tile', async ({
  page,
}) => {
  const { buffer: jpeg } = await createJpeg('Preview', { capturedAt: '2019-06-02T08:30:00' });
  const header = Buffer.from(`${'FUJIFILMCCD-RAW'.padEnd(87, '\0')}\x58`, 'latin1');
  await openSeededVault(page);
  await startImport(page, [
    { name: 'DSCF0042.RAF', mimeType: 'image/x-fuji-raf', buffer: Buffer.concat([header, jpeg]) },
  ]);
  await finishImport(page);

  await expect(getTile(page, 'DSCF0042.RAF')).toContainText('DSCF0042');
  await openItem(page, 'DSCF0042.RAF');
  await expect(getHeading(page, 'This format cannot be shown')).toBeVisible();
  await expect(page.getByText('2 June 2019, 08:30')).toBeVisible();
});

test('keeps its item through edits, and moves on after a deletion', async ({ page }) => {
  // With equal dates, names decide the order, so a rename moves an item in the list.
  const files = (await createPhotos(3)).map((file) => ({
    ...file,
    folderPath: ['Holidays', 'Portugal'],
    metadata: { capturedAt: '2024-09-28T17:45:00' },
  }));
  await openSeededVault(page, { files });
  await openItem(page, 'Lisbon 1.jpg');
  const uri = await (await waitForPhoto(page, 'Lisbon 1.jpg')).getAttribute('src');

  await pressButtons(page, 'Favourite');
  await expect(getButton(page, 'Unfavourite')).toBeVisible();
  await pressButtons(page, 'More');
  await expect(getButton(page, 'Next item')).toBeDisabled();
  await captureScreen(page, 'viewer-menu');
  await pressButtons(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Tram');
  await pressButtons(page, 'Save');
  await expect(await waitForPhoto(page, 'Tram.jpg')).toHaveAttribute('src', uri!);
  await pressButtons(page, 'More');
  await expect(getButton(page, 'Previous item')).toBeDisabled();
  await dismissSheet(page);

  await pressButtons(page, 'Info');
  const info = page.getByRole('dialog', { name: 'Tram.jpg' });
  for (const text of ['28 September 2024, 17:45', 'Holidays / Portugal', '800 × 600']) {
    await expect(info).toContainText(text);
  }
  await captureScreen(page, 'viewer-info');
  await dismissSheet(page);

  for (const name of ['Tram.jpg', 'Lisbon 3.jpg', 'Lisbon 2.jpg']) {
    await expect(await waitForPhoto(page, name)).toBeInViewport({ ratio: 1 });
    await pressButtons(page, 'Delete', 'Move to Recently deleted');
  }
  await expect(page.getByText('Your vault is empty')).toBeVisible();
});

test('the longest menu fits a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const files = (await createPhotos(2)).map((file) => ({ ...file, patch: { isDocument: true } }));
  await openSeededVault(page, { files });
  await openItem(page, 'Lisbon 1.jpg');
  await pressButtons(page, 'More');
  await expect(getButton(page, 'Remove from Papers')).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'viewer-menu-paper');
});

test('offers Restore and Delete permanently in Recently deleted', async ({ page }) => {
  const patch = { deletedAt: `${new Date().toISOString().slice(0, 19)}Z` };
  const files = (await createPhotos(2)).map((file) => ({ ...file, patch }));
  await openSeededVault(page, { files });
  await pressButtons(page, 'Menu', 'Recently deleted');
  await openItem(page, 'Lisbon 1.jpg');
  await expect(page.getByRole('toolbar').getByRole('button')).toHaveCount(3);
  await captureScreen(page, 'viewer-deleted');

  await pressButtons(page, 'Restore');
  await expect(getHeading(page, 'Lisbon 2.jpg')).toBeVisible();
  await pressButtons(page, 'Delete permanently', 'Delete 1 item', 'Back');

  await expect(getTile(page, 'Lisbon 1.jpg')).toBeVisible();
});

test('disables edits on a read-only drive and says why', async ({ page, device }) => {
  await seedVault(page, { files: await createPhotos(1) });
  await device.updateDrive('driveA', { isReadOnly: true });
  await unlockVault(page);
  await openItem(page, 'Lisbon 1.jpg');

  await expect(getButton(page, 'Delete')).toBeDisabled();
  await expect(getButton(page, 'Export')).toBeEnabled();
  await pressButtons(page, 'More');
  await expect(page.getByRole('dialog')).toContainText('This drive is read-only');
  await expect(getButton(page, 'Trace')).toBeDisabled();
});
