import { execFileSync } from 'node:child_process';
import type { Page } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';
import { createRandom } from '../test/support/random';
import { createMemoryReader } from '../src/lib/byte-io';
import { readPdfText } from '../src/lib/documents/pdf-text';
import { createProse } from '../test/scanner/draw-documents';
import { readDirectoryTree } from '../test/support/directories';
import { photographText } from '../test/support/scan-helpers';
import { getCenter, pressNotice, selectTiles } from './gallery/gallery-page';
import { grantDirectory, openApp } from './support/app';
import { captureScreen } from './support/capture-screen';
import { getButton, getTile, pressButtons } from './support/controls';
import { connectDevice } from './support/device';
import { copyFromDrive, createJpeg } from './support/files';
import { expect, test } from './support/test';
import { openSeededVault, readVault, unlockVault } from './support/vault';

/** Skia and OCR run as WebAssembly on the CPU, for seconds per page. */
const SAVE_TIMEOUT_MS = 240_000;
test.describe.configure({ timeout: 2 * SAVE_TIMEOUT_MS });

async function photographPage(title: string) {
  const text = `${title}\n\n${createProse(createRandom(title), 40)}`;
  return Buffer.from(await photographText(text, { width: 720, height: 960 }, 22));
}

/** The camera films this page from its next start. */
async function placePage(page: Page, title: string) {
  await page.evaluate(
    async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/jpeg;base64,${base64}` });
      await image.decode();
      navigator.mediaDevices.getUserMedia = async () => {
        const { width, height } = image;
        const canvas = Object.assign(document.createElement('canvas'), { width, height });
        const stream = canvas.captureStream();
        const timer = setInterval(() => {
          canvas.getContext('2d')!.drawImage(image, 0, 0);
          if (!stream.active) clearInterval(timer);
        }, 200);
        return stream;
      };
    },
    (await photographPage(title)).toString('base64'),
  );
}

async function readPageTexts(pdf: Uint8Array) {
  return (await readPdfText(createMemoryReader(pdf), new AbortController())).pages;
}

/** Repeats only the search, which fails if the app deletes a file meanwhile. */
async function expectNoPlaintext(page: Page, marker: string) {
  let addresses: string[] | undefined;
  await expect(async () => {
    addresses = await connectDevice(page).findMarker(marker);
  }).toPass();
  expect(addresses).toEqual([]);
}

async function savePdf(page: Page, name: string) {
  await pressButtons(page, 'Save PDF');
  await page.getByLabel('Name', { exact: true }).fill(name);
  await pressButtons(page, 'Save');
  await expect(getTile(page, `${name}.pdf`)).toBeVisible({ timeout: SAVE_TIMEOUT_MS });
}

test('three skewed pages outlast a killed process, and become a PDF that a word on page 3 finds', async ({
  page,
}) => {
  await openSeededVault(page);
  await placePage(page, 'Home insurance schedule');
  await pressButtons(page, 'Add', 'Scan', 'Scan page');
  await expect(page.getByTestId('page-corner')).toHaveCount(4);
  await expect(getButton(page, 'Whole photo')).toHaveAttribute('aria-pressed', 'false');
  await captureScreen(page, 'scan-crop');
  await placePage(page, 'General conditions');
  await pressButtons(page, 'Keep page');
  await expect(getButton(page, 'Scan page')).toBeEnabled();
  await captureScreen(page, 'scan-camera');
  await pressButtons(page, 'Scan page');
  await expect(getButton(page, 'Keep page')).toBeVisible();
  await expectNoPlaintext(page, 'JFIF');

  await openApp(page);
  await unlockVault(page);
  await pressNotice(page, 'Continue, Unfinished scan of 2 pages');
  await placePage(page, 'The greenhouse is covered');
  await pressButtons(page, 'Add page', 'Scan page', 'Keep page', 'Done');
  await expect(page.getByRole('img', { name: 'Preview of page 3' })).toBeVisible({
    timeout: SAVE_TIMEOUT_MS,
  });
  await captureScreen(page, 'scan-review');
  await savePdf(page, 'Home');

  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('greenhouse');
  const match = page.getByTestId('paper-match').filter({ hasText: 'Home.pdf' });
  await expect(match).toContainText('The greenhouse is covered', { timeout: SAVE_TIMEOUT_MS });
  await expect(match).toContainText('Page 3');
  for (const marker of ['JFIF', 'greenhouse']) await expectNoPlaintext(page, marker);

  await pressButtons(page, 'Back');
  await selectTiles(page, 'Home.pdf');
  await pressButtons(page, 'Export', 'Save to a folder');
  await grantDirectory(page, { volume: 'Phone documents' });
  await expect(page.getByText('1 file exported to Phone documents')).toBeVisible();
  const directory = test.info().outputPath('documents');
  await copyFromDrive(page, directory, 'documents');
  const pdf = (await readDirectoryTree(directory))['Home.pdf']!;
  expect(await readPageTexts(pdf)).toEqual([
    expect.stringContaining('Home insurance schedule'),
    expect.stringContaining('General conditions'),
    expect.stringContaining('The greenhouse is covered'),
  ]);
  expect(pdf.length).toBeLessThanOrEqual(3 * 400_000);
  // Set by .ci/run, since `npm test` needs no Poppler.
  if (process.env.PDFTOTEXT_PATH) {
    const text = execFileSync(process.env.PDFTOTEXT_PATH, ['-f', '3', '-', '-'], { input: pdf });
    expect(String(text)).toContain('The greenhouse is covered');
  }
});

test('selected photos become a PDF, with pages cropped, turned, moved and removed', async ({
  page,
}) => {
  const names = ['a.jpg', 'b.jpg', 'c.jpg'] as const;
  const files = await Promise.all(
    names.map(async (name) => ({ name, buffer: await photographPage(name) })),
  );
  await openSeededVault(page, { files });
  await selectTiles(page, ...names);
  await pressButtons(page, 'More', 'Make a PDF', 'Crop');

  const corner = page.getByTestId('page-corner').nth(2);
  await expect(corner).toBeVisible({ timeout: SAVE_TIMEOUT_MS });
  const { x, y } = await getCenter(corner);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x - 10, y - 12, { steps: 4 });
  await expect(page.getByTestId('magnifier')).toBeVisible();
  await page.mouse.up();
  await expect(page.getByTestId('magnifier')).toBeHidden();
  await expect.poll(async () => (await getCenter(corner)).y).toBeCloseTo(y - 12, 0);
  await pressButtons(page, 'Show arrow buttons', 'Top left', 'Move corner down');
  await captureScreen(page, 'scan-crop-buttons');

  await pressButtons(page, 'Keep page', 'Rotate', 'Move', 'To the end', 'Colours');
  await page.getByRole('radio', { name: 'Black and white' }).click();
  await pressButtons(page, 'Page 1', 'Remove');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await savePdf(page, 'Deed');

  const bytes = await readVault(page, (vault) => {
    const { items } = vault.getIndex();
    expect(items).toHaveLength(4);
    return vault.readItem(items.find(({ kind }) => kind === 'pdf')!);
  });
  const pdfPages = (await PDFDocument.load(bytes)).getPages();
  expect(pdfPages.map((pdfPage) => pdfPage.getWidth() > pdfPage.getHeight())).toEqual([
    false,
    true,
  ]);
});

test('Whole photo can be turned off where no page was found', async ({ page }) => {
  await openSeededVault(page, { files: [await createJpeg('Sky.jpg', { width: 64, height: 64 })] });
  await selectTiles(page, 'Sky.jpg');
  await pressButtons(page, 'More', 'Make a PDF', 'Crop');
  const chip = getButton(page, 'Whole photo');
  await expect(chip).toHaveAttribute('aria-pressed', 'true', { timeout: SAVE_TIMEOUT_MS });
  await chip.click();
  await expect(chip).toHaveAttribute('aria-pressed', 'false');
});
