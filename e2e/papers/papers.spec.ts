import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';
import {
  createDocx,
  createDocxParagraph,
  createTextPdf,
} from '../../test/support/create-documents';
import { createSampleDocument } from '../../dev/sample-vault/sample-document';
import { SAMPLE_TEXTS } from '../../dev/sample-vault/sample-texts';
import { pressNotice } from '../gallery/gallery-page';
import { captureScreen } from '../support/capture-screen';
import { getButton, getTiles, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';
import { openSettings } from '../support/settings';
import { expect, test } from '../support/test';
import { openSeededVault, readVaultIndex, unlockVault } from '../support/vault';
import { createPdf, orderFiles } from '../viewer/media-files';
import { pressMenuItems } from '../viewer/viewer-menu';
import { getHeading } from '../viewer/viewer-page';

const PHOTO_SELECTOR = '[data-testid$=".jpg"]';

const getRow = (page: Page, name: string) =>
  page.getByTestId('paper-row').filter({ hasText: name });

async function openPaper(page: Page, name: string) {
  await getRow(page, name).click();
  await expect(getHeading(page, name)).toBeVisible();
}

/** A recycled row keeps its position in the document, so rows are ordered by their offset. */
async function expectRows(page: Page, expectedNames: string[]) {
  const getNames = () =>
    page
      .getByTestId('paper-row')
      .evaluateAll((rows) =>
        rows
          .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
          .map((row) => row.ariaLabel!.split(',')[0]),
      );
  await expect.poll(getNames).toEqual(expectedNames);
}

test('lists, sorts, pins and sends papers', async ({ page, device }) => {
  const files = await orderFiles(
    { name: 'Insurance.pdf', buffer: await createSampleDocument() },
    createJpeg('Beach.jpg'),
    createPdf('Deed 10.pdf'),
    { ...(await createJpeg('Visa.jpg')), patch: { isDocument: true, expiresOn: '2020-02-29' } },
    createPdf('deed 2.pdf'),
    { name: 'Budget.xlsx', buffer: Buffer.alloc(2500, 7) },
  );
  await openSeededVault(page, { files });
  await pressButtons(page, 'Papers');
  await expectRows(page, ['Insurance.pdf', 'Deed 10.pdf', 'Visa.jpg', 'deed 2.pdf', 'Budget.xlsx']);
  await expect(getRow(page, 'Insurance.pdf')).toContainText(/kB · 2 pages · 28 Sep 2024/);
  await expect(getRow(page, 'Visa.jpg')).toContainText('Expired on 29 Feb 2020');

  await pressButtons(page, 'Sort: Newest first');
  await page.getByRole('radio', { name: 'Name, A to Z' }).click();
  await expectRows(page, ['Budget.xlsx', 'deed 2.pdf', 'Deed 10.pdf', 'Insurance.pdf', 'Visa.jpg']);

  await pressButtons(page, 'Actions for Insurance.pdf');
  await captureScreen(page, 'papers-menu');
  await pressButtons(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Original in the blue binder');
  await pressButtons(page, 'Done', 'Actions for Insurance.pdf', 'Expiry date');
  await pressButtons(page, 'Next month', /^15 \w+ \d{4}$/);
  await captureScreen(page, 'papers-expiry');
  await pressButtons(page, 'Save', 'Actions for Insurance.pdf', 'Pin');
  await expect(getButton(page, 'Pinned: Insurance.pdf')).toBeVisible();
  await expect(getRow(page, 'Insurance.pdf')).toContainText(/Expires in \d+ days.*blue binder/);
  await captureScreen(page, 'papers-details');
  await pressNotice(page, /^View, “Insurance.pdf” expires in \d+ days$/);
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await pressButtons(page, 'Close');

  const sentNames: string[] = [];
  page.on('download', (download) => sentNames.push(download.suggestedFilename()));
  await getRow(page, 'deed 2.pdf').hover();
  await page.mouse.down();
  await expect(page.getByText('1 selected')).toBeVisible();
  await page.mouse.up();
  await getRow(page, 'Deed 10.pdf').click();
  await getRow(page, 'Insurance.pdf').click();
  await captureScreen(page, 'papers-selection');
  await pressButtons(page, 'Export', 'Send to another app');
  await expect.poll(() => sentNames.sort()).toEqual(['Deed 10.pdf', 'Insurance.pdf', 'deed 2.pdf']);
  await pressButtons(page, 'Clear selection', 'Lock vault');
  await expect.poll(device.listTempUris).toEqual([]);
});

test('at a counter, shows and pages through papers only', async ({ page }) => {
  const pageTexts = Array.from({ length: 12 }, (_, index) =>
    index === 3 || index === 8 ? `Flood damage, clause ${index + 1}` : 'General terms',
  );
  // Whichever of these days it is, On this day has a photo.
  const photos = [0, 1].map((dayCount) =>
    createJpeg(`Private ${dayCount}.jpg`, {
      capturedAt: format(addDays(new Date(), dayCount), "'2020'-MM-dd'T12:00:00'"),
    }),
  );
  const papers = await orderFiles(
    { name: 'Policy.pdf', buffer: await createTextPdf(pageTexts) },
    createJpeg('Between.jpg'),
    { name: 'Letter.txt', buffer: Buffer.from('Dear Sir') },
  );
  await openSeededVault(page, { files: [...papers, ...(await Promise.all(photos))] });
  await expect(getTiles(page)).toHaveCount(5);
  await openSettings(page);
  await page.getByRole('switch', { name: 'Open on Papers' }).click();
  await expect(page.getByRole('switch', { name: 'Open on Papers' })).toBeChecked();
  await pressButtons(page, 'Back', 'Lock vault');
  await expect(page.locator(PHOTO_SELECTOR)).toHaveCount(0);

  const photoCounter = await page.evaluateHandle((selector) => {
    const counter = { photoCount: 0 };
    new MutationObserver(() => {
      counter.photoCount += document.querySelectorAll(selector).length;
    }).observe(document.body, { childList: true, subtree: true });
    return counter;
  }, PHOTO_SELECTOR);
  const getPhotoCount = () => photoCounter.evaluate(({ photoCount }) => photoCount);
  await unlockVault(page);
  await openPaper(page, 'Policy.pdf');
  await expect(getButton(page, 'Previous page')).toBeDisabled();
  await pressButtons(page, 'Next page', 'Page 2 of 12, go to page');
  await page.getByLabel('Page number').fill('13');
  await pressButtons(page, 'Go');
  await expect(page.getByText('Enter a page from 1 to 12.')).toBeVisible();
  await page.getByLabel('Page number').fill('12');
  await pressButtons(page, 'Go');
  await expect(page.getByRole('img', { name: 'Page 12' })).toBeInViewport();
  await expect(getButton(page, 'Next page')).toBeDisabled();

  await pressButtons(page, 'Find');
  await page.getByLabel('Find in document').fill('FLOOD');
  await expect(page.getByTestId('find-bar')).toContainText('1 of 2Flood damage, clause 4');
  await pressButtons(page, 'Next match');
  await expect(page.getByRole('img', { name: 'Page 9' })).toBeInViewport();
  await pressButtons(page, 'Close find', 'Close');
  await expect
    .poll(async () => (await readVaultIndex(page)).items)
    .toContainEqual(expect.objectContaining({ name: 'Policy.pdf', lastPageIndex: 8 }));
  await openPaper(page, 'Policy.pdf');
  await expect(page.getByText('Page 9 of 12')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Page 9' })).toBeInViewport();

  await pressButtons(page, 'Find');
  await page.getByLabel('Find in document').fill('clause 4');
  await captureScreen(page, 'viewer-pdf-find');
  await pressButtons(page, 'Close find');
  await pressMenuItems(page, 'Next item');
  await expect(page.getByText('Dear Sir')).toBeVisible();
  await pressButtons(page, 'Close', 'Search');
  await expect(page.getByText('2 results')).toBeVisible();
  await page.getByRole('searchbox').fill('Private');
  await expect(getHeading(page, 'No results')).toBeVisible();
  expect(await getPhotoCount()).toBe(0);
  await pressButtons(page, 'Back', 'All');
  await expect.poll(getPhotoCount).toBeGreaterThan(0);
});

test('reads text, Markdown, CSV and .docx, and opens other formats elsewhere', async ({ page }) => {
  const rows = Array.from(
    { length: 30_000 },
    (_, index) => `${index};Shop ${index};ref-${index}-x`,
  );
  const csv = ['Number;Payee;A reference that is wider than the screen', ...rows].join(';1,50\r\n');
  const docx = createDocx(createDocxParagraph('The rent is due &lt;b&gt;monthly'));
  const files = await orderFiles(
    { name: 'Notes.TXT', buffer: Buffer.from('\ufeffКод: 東京 4711', 'utf16le') },
    { name: 'Moving.md', buffer: Buffer.from(SAMPLE_TEXTS['Moving checklist.md']) },
    { name: 'Statement.csv', buffer: Buffer.from(csv) },
    { name: 'Lease.docx', buffer: docx },
    { name: 'Budget.xlsx', buffer: Buffer.alloc(2500, 7) },
  );
  await openSeededVault(page, { files });
  await pressButtons(page, 'Papers');
  await openPaper(page, 'Notes.TXT');
  await expect(page.getByText('Код: 東京 4711')).toBeVisible();

  await pressMenuItems(page, 'Next item');
  await expect(getHeading(page, 'Before the day')).toBeVisible();
  await expect(page.getByRole('document', { name: 'Text' })).not.toContainText(/[#*|]/);
  await captureScreen(page, 'viewer-markdown');

  await pressMenuItems(page, 'Next item');
  await expect(page.getByText('This file is too large to show in full.').first()).toBeInViewport();
  await captureScreen(page, 'viewer-csv');
  await pressButtons(page, 'Find');
  await page.getByLabel('Find in document').fill('ref-15000-');
  await expect(page.getByTestId('text-match').filter({ hasText: 'ref-15000-' })).toBeInViewport();
  expect(await page.getByText(/^Shop \d+$/).count()).toBeLessThan(200);
  await captureScreen(page, 'viewer-csv-find');
  await pressButtons(page, 'Close find');

  await pressMenuItems(page, 'Next item');
  await expect(page.getByText('The rent is due <b>monthly')).toBeVisible();

  await pressMenuItems(page, 'Next item');
  const download = page.waitForEvent('download');
  await pressButtons(page, 'Open with');
  expect((await download).suggestedFilename()).toBe('Budget.xlsx');
});

test('a photo that is taken from Papers is listed there', async ({ page }) => {
  await openSeededVault(page, { files: [await createJpeg('Beach.jpg')] });
  await pressButtons(page, 'Papers', 'Add', 'Camera', 'Take photo');
  await expect(getButton(page, 'Open last capture')).toBeVisible();
  await pressButtons(page, 'Close');
  await expect(getRow(page, 'Photo ')).toBeVisible();
});

test('an automatic lock keeps the position in the list', async ({ page, device }) => {
  const files = await orderFiles(
    ...Array.from({ length: 40 }, (_, index) => ({
      name: `Bill ${index}.txt`,
      buffer: Buffer.from(`Bill ${index}`),
    })),
  );
  await openSeededVault(page, { files });
  await pressButtons(page, 'Papers');
  await getRow(page, 'Bill 3.txt').hover();
  await page.mouse.wheel(0, 1700);
  await expect(getRow(page, 'Bill 25.txt')).toBeInViewport();

  await device.updateDevice({ isScreenOff: true });
  await device.updateDevice({ isScreenOff: false });
  await expect(getHeading(page, 'Vault locked')).toBeVisible();
  await unlockVault(page);
  await expect(getRow(page, 'Bill 25.txt')).toBeInViewport();
});
