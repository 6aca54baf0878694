import { captureScreen } from '../support/capture-screen';
import { getButton } from '../support/controls';
import { createJpeg } from '../support/files';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, seedVault, unlockVault } from '../support/vault';
import { createAudio, createPdf, createProtectedPdf, createVideo, orderFiles } from './media-files';
import { pressMenuItems } from './viewer-menu';
import {
  canReadUri,
  dragFromCenter,
  getHeading,
  openItem,
  pressButtons,
  submitPdfPassword,
} from './viewer-page';

test('scrolls and zooms a PDF, and deletes its file on paging', async ({ page, device }) => {
  const files = await orderFiles(createPdf('Deed.pdf'), createJpeg('Photo.jpg'));
  await openSeededVault(page, { files });
  await openItem(page, 'Deed.pdf');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await expect.poll(device.listTempUris).toEqual([expect.not.stringContaining('Deed')]);
  await captureScreen(page, 'viewer-pdf');

  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 5000);
  await expect(page.getByText('Page 3 of 3')).toBeVisible();

  await pressMenuItems(page, 'Zoom in');
  const getContentWidth = () => page.getByLabel('PDF pages').evaluate((view) => view.scrollWidth);
  await expect.poll(getContentWidth).toBeGreaterThan(700);
  await pressMenuItems(page, 'Zoom out');
  await expect.poll(getContentWidth).toBeLessThan(420);
  // The pager is enabled by an effect that follows the new scale.
  await expect(async () => {
    await dragFromCenter(page, -190, 0);
    await expect(getHeading(page, 'Photo.jpg')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 15_000 });
  await expect.poll(device.listTempUris).toEqual([]);
});

test('asks for the password of a protected PDF', async ({ page }) => {
  await openSeededVault(page, { files: [await createProtectedPdf('Payslip.pdf', 'open sesame')] });
  await openItem(page, 'Payslip.pdf');
  await expect(getHeading(page, 'This PDF is protected')).toBeVisible();
  await captureScreen(page, 'viewer-pdf-protected');

  await submitPdfPassword(page, 'sesame');
  await expect(getHeading(page, 'Wrong PDF password')).toBeVisible();
  await submitPdfPassword(page, 'open sesame');
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
});

test('offers Export for each kind of file that cannot be shown', async ({ page }) => {
  const buffer = Buffer.alloc(2500, 7);
  const files = await orderFiles(
    { name: 'Household budget.xlsx', buffer },
    { name: 'DSC_0042.NEF', buffer, metadata: { kind: 'photo', mime: 'image/x-nikon-nef' } },
    { name: 'Tape.avi', buffer, metadata: { kind: 'video', mime: 'video/x-msvideo' } },
    { name: 'Memo.amr', buffer, metadata: { kind: 'audio', mime: 'audio/amr' } },
    { name: 'Scan.pdf', buffer, metadata: { kind: 'pdf', mime: 'application/pdf' } },
  );
  await openSeededVault(page, { files });
  await openItem(page, files[0]!.name);

  for (const [fileIndex, { name }] of files.entries()) {
    if (fileIndex > 0) await pressMenuItems(page, 'Next item');
    await expect(getHeading(page, name)).toBeVisible();
    await expect(getHeading(page, 'This format cannot be shown')).toBeInViewport();
    await expect(page.getByText(`${name} 2.5 kB`)).toBeVisible();
  }
  await captureScreen(page, 'viewer-unsupported');
  await pressButtons(page, 'Export a copy');
  await expect(getButton(page, 'Send to another app')).toBeVisible();
});

test('shows no part of a damaged item of any kind', async ({ page, device }) => {
  const files = await orderFiles(
    createJpeg('Photo.jpg'),
    createPdf('Deed.pdf'),
    createVideo('Harbour.webm'),
    createAudio('Interview.wav'),
  );
  await seedVault(page, { files });
  for (const { blobId } of (await readVaultIndex(page)).items) {
    const path = `vault/blobs/${blobId}.bin`;
    const bytes = await device.readFile('driveA', path);
    bytes[600]! ^= 1;
    await device.writeFile('driveA', path, bytes);
  }
  await unlockVault(page);
  await openItem(page, 'Photo.jpg');

  for (const [fileIndex, { name }] of files.entries()) {
    if (fileIndex > 0) await pressMenuItems(page, 'Next item');
    await expect(getHeading(page, name)).toBeVisible();
    await expect(getHeading(page, 'File damaged or wrong password')).toBeInViewport();
    await expect(page.locator('img:visible, video, canvas')).toHaveCount(0);
  }
  await expect.poll(device.listTempUris).toEqual([]);
  await captureScreen(page, 'viewer-damaged');
});

test('after a lock, no temporary file remains and media URIs fail', async ({ page, device }) => {
  const files = await orderFiles(createJpeg('A.jpg'), createPdf('Deed.pdf'), createJpeg('B.jpg'));
  await openSeededVault(page, { files });
  await openItem(page, 'Deed.pdf');
  await expect(page.getByText('Page 1 of 3')).toBeVisible();
  await expect.poll(device.listMediaUris).toHaveLength(2);
  const uris = await device.listMediaUris();
  for (const uri of uris) expect(await canReadUri(page, uri)).toBe(true);

  await device.updateDevice({ isInBackground: true });

  await expect.poll(device.listTempUris).toEqual([]);
  for (const uri of uris) await expect.poll(() => canReadUri(page, uri)).toBe(false);
});

test('a lock stops playback', async ({ page, device }) => {
  await openSeededVault(page, { files: [await createVideo('Harbour.webm')] });
  await openItem(page, 'Harbour.webm');
  await expect(getButton(page, 'Pause')).toBeVisible();
  const video = await page.locator('video').evaluateHandle((element: HTMLVideoElement) => element);
  const uri = await video.evaluate(({ src }) => src);

  await device.updateDevice({ isScreenOff: true });

  await expect.poll(() => video.evaluate(({ paused }) => paused)).toBe(true);
  await expect.poll(() => canReadUri(page, uri)).toBe(false);
});
