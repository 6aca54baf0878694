import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { readItemPages } from '../../src/services/text/item-pages';
import {
  createDocx,
  createDocxParagraph,
  createTextPdf,
} from '../../test/support/create-documents';
import { getWordRecall } from '../../test/support/word-recall';
import { captureScreen } from '../support/capture-screen';
import { getButton, getTiles, pressButtons } from '../support/controls';
import { createJpeg } from '../support/files';
import { finishImport, startImport } from '../support/import';
import { expect, test } from '../support/test';
import { openSeededVault, readVault } from '../support/vault';

/** OCR shares the processor with the other tests. */
const OCR_TIMEOUT = { timeout: 120_000 };

const LETTER = `Riverside Medical Practice, 14 Harbour Street, Whitby
Reference 20417, written on 9 February 2026
Dear Mrs Okafor, thank you for attending the clinic last week.
Your blood pressure was 128 over 82, which is within the normal range.
The laboratory found a mild deficiency of iron, and nothing else of note.
Please take one tablet of ferrous sulphate every morning with breakfast,
and avoid tea or coffee for an hour afterwards, because they hinder absorption.
We would like to repeat the test in twelve weeks. You can book a visit
by telephone or at the reception desk, from Monday to Friday.
If you feel dizzy, breathless or unusually tired before then, contact us
on the same day. Your vaccination against tetanus is valid until 2031.
A copy of this letter has been sent to your insurer, as you requested.
Yours sincerely, Doctor Quentin Vasquez, general practitioner`;

/** An A4 page at 200 dpi, in 11-point type. */
function renderPrint(text: string): Promise<Buffer> {
  const lines = text
    .split('\n')
    .map((line, index) => `<text x="160" y="${220 + index * 48}">${line}</text>`);
  const svg = `<svg width="1654" height="2339" font-family="serif" font-size="30">${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}

const getMatch = (page: Page, name: string) =>
  page.getByTestId('paper-match').filter({ hasText: name });

test('imported papers are found by a word inside, and open at its page', async ({
  page,
  device,
}) => {
  const files = {
    'Policy.pdf': await createTextPdf([
      'Home insurance',
      'Exclusions',
      'Claims\nDamage by subsidence has an excess of £1,000.',
    ]),
    'Survey.docx': createDocx(
      createDocxParagraph('The surveyor looked at each wall and saw no SUBSIDENCE.'),
    ),
    'Notes.TXT': Buffer.from('\ufeffAsk José about subsidence', 'utf16le'),
    'Subsidence.pdf': Buffer.from('%PDF-1.7\n%truncated'),
  };
  await openSeededVault(page);
  await startImport(
    page,
    Object.entries(files).map(([name, bytes]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(bytes),
    })),
  );
  await finishImport(page);
  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('subsidence');
  await expect(getMatch(page, 'Policy.pdf')).toContainText(
    'Damage by subsidence has an excess of £1,000.',
    OCR_TIMEOUT,
  );
  await expect(getMatch(page, 'Survey.docx')).toContainText('and saw no SUBSIDENCE.');
  await expect(getMatch(page, 'Notes.TXT')).toContainText('Ask José about subsidence');
  await captureScreen(page, 'search-inside');

  await getMatch(page, 'Policy.pdf').click();
  await expect(getButton(page, /^Page 3 of 3/)).toBeVisible();
  await pressButtons(page, 'Close', 'Subsidence.pdf', 'Info');
  await expect(page.getByText('Not searchable: the file is malformed')).toBeVisible();
  await captureScreen(page, 'info-not-searchable');
  await expect(async () =>
    expect(await device.findMarker('The surveyor looked')).toEqual([]),
  ).toPass();
});

test('many matching papers leave room for the grid, and a text opens at its word', async ({
  page,
}) => {
  const buffer = Buffer.from(`${'General terms\n\n'.repeat(200)}Boiler warranty until 2031`);
  const papers = ['a', 'b', 'c', 'd'].map((name) => ({ name: `${name}.txt`, buffer }));
  await openSeededVault(page, { files: [...papers, await createJpeg('Warranty.jpg')] });
  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('warranty');
  await expect(getMatch(page, 'Boiler warranty')).toHaveCount(3);
  await expect(getTiles(page)).toHaveCount(1);
  await pressButtons(page, 'Show more papers');
  await expect(getMatch(page, 'Boiler warranty')).toHaveCount(4);
  await getMatch(page, 'd.txt').click();
  await expect(getButton(page, 'Find')).toBeVisible();
  await expect(
    page.getByText('Boiler warranty until 2031').filter({ visible: true }).last(),
  ).toBeInViewport();
});

test('OCR recalls 98% of the words of clean print, in a photo and in a scanned PDF', async ({
  page,
}) => {
  test.slow();
  const jpeg = await renderPrint(LETTER);
  const pdf = await createTextPdf(['Cover sheet', ''], async (document) => {
    const image = await document.embedJpg(new Uint8Array(jpeg));
    document.getPage(1).drawImage(image, { width: 595, height: 842 });
  });
  await openSeededVault(page, {
    files: [
      { name: 'Letter.jpg', buffer: jpeg, patch: { isDocument: true } },
      { name: 'Scan.pdf', buffer: pdf },
    ],
  });
  await pressButtons(page, 'Search');
  await page.getByRole('searchbox').fill('tetanus');
  await expect(getMatch(page, 'Letter.jpg')).toContainText('tetanus is valid', OCR_TIMEOUT);
  await expect(getMatch(page, 'Scan.pdf')).toContainText('Page 2', OCR_TIMEOUT);

  const checkRecall = () =>
    readVault(page, async (vault) => {
      for (const item of vault.getIndex().items) {
        const pages = await readItemPages(vault, item, new AbortController());
        const recall = getWordRecall(LETTER, pages.at(-1)!);
        expect(recall, item.name).toBeGreaterThanOrEqual(0.98);
      }
    });
  // The app may still be deleting the packs that it replaced.
  await expect(checkRecall).toPass({ timeout: 15_000 });
});
