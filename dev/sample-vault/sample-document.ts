import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

const PAGES = {
  'Policy schedule': [
    ['Policyholder', 'Sample Person A'],
    ['Policy number', 'SAMPLE-0042-7719'],
    ['Insured address', '1 Example Lane, Sampleton'],
    ['Period of cover', '12 months'],
    ['Buildings', '£450,000'],
    ['Contents', '£60,000'],
    ['Personal possessions', '£5,000'],
    ['Excess', '£250'],
    ['Annual premium', '£318.40'],
  ],
  'What is covered': [
    ['Fire, smoke and lightning', 'Included'],
    ['Storm and flood', 'Included'],
    ['Escape of water', 'Included, £400 excess'],
    ['Theft', 'Included'],
    ['Accidental damage', 'Contents only'],
    ['Alternative accommodation', 'Up to £50,000'],
    ['Legal expenses', 'Not included'],
  ],
} as const;

const MARGIN = 56;
const TEAL = rgb(0.05, 0.33, 0.38);
const GREY = rgb(0.4, 0.42, 0.44);
const WHITE = rgb(1, 1, 1);

/** A fictitious two-page insurance policy. */
export async function createSampleDocument(): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  for (const [title, rows] of Object.entries(PAGES)) {
    const page = pdf.addPage(PageSizes.A4);
    const { width, height } = page.getSize();
    page.drawRectangle({ x: 0, y: height - 200, width, height: 200, color: TEAL });
    page.drawText('Home insurance', { x: MARGIN, y: height - 170, size: 34, font, color: WHITE });
    page.drawText(title, { x: MARGIN, y: height - 256, size: 20, font, color: TEAL });
    rows.forEach(([label, value], rowIndex) => {
      const y = height - 304 - rowIndex * 42;
      page.drawText(label, { x: MARGIN, y, size: 13, color: GREY });
      page.drawText(value, { x: width / 2, y, size: 13, font });
      page.drawLine({
        start: { x: MARGIN, y: y - 16 },
        end: { x: width - MARGIN, y: y - 16 },
        opacity: 0.12,
      });
    });
    const footer = `Sample document. Page ${pdf.getPageCount()} of 2.`;
    page.drawText(footer, { x: MARGIN, y: MARGIN, size: 10, color: GREY });
  }
  return pdf.save();
}
