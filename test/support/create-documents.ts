import { strToU8, zipSync } from 'fflate';
import { PDFDocument, StandardFonts } from 'pdf-lib';

const WORD_NAMESPACE = 'xmlns:w="http://schemas.openxmlformats.org/wordprocessingml/2006/main"';
const CONTENT_TYPES =
  '<Types><Override PartName="/word/document.xml" ContentType="application/vnd.openxmlformats-officedocument.wordprocessingml.document.main+xml"/></Types>';

/** One page per text. An empty text gives a page without any, like a scan. */
export async function createTextPdf(
  pageTexts: readonly string[],
  editDocument?: (pdf: PDFDocument) => void | Promise<void>,
): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  for (const text of pageTexts) {
    const page = pdf.addPage([595, 842]);
    if (text) page.drawText(text, { x: 50, y: 790, font, size: 11, lineHeight: 15 });
  }
  await editDocument?.(pdf);
  return pdf.save();
}

function encodeParts(parts: Record<string, string>) {
  return Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]));
}

export const createDocxParagraph = (text: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;

export function createDocx(bodyXml: string, otherParts: Record<string, string> = {}): Uint8Array {
  return zipSync(
    encodeParts({
      '[Content_Types].xml': CONTENT_TYPES,
      'word/document.xml': `<w:document ${WORD_NAMESPACE}><w:body>${bodyXml}</w:body></w:document>`,
      ...otherParts,
    }),
  );
}

export function createOdt(bodyXml: string, otherParts: Record<string, string> = {}): Uint8Array {
  return zipSync({
    mimetype: [strToU8('application/vnd.oasis.opendocument.text'), { level: 0 }],
    ...encodeParts({
      'content.xml': `<office:document-content><office:body><office:text>${bodyXml}</office:text></office:body></office:document-content>`,
      ...otherParts,
    }),
  });
}

export function createTextItem(name: string, text: string) {
  return { kind: 'other', mime: 'text/plain', name, content: strToU8(text) } as const;
}

export async function createPdfItem(name: string, pageTexts: readonly string[]) {
  return {
    kind: 'pdf',
    mime: 'application/pdf',
    name,
    content: await createTextPdf(pageTexts),
  } as const;
}
