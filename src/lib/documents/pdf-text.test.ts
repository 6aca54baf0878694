import { PDFDict, PDFHexString, PDFName, PDFString, type PDFDocument } from 'pdf-lib';
import { createTextPdf } from '../../../test/support/create-documents';
import { loadWithPhoneGlobals } from '../../../test/support/phone-globals';
import { isAbortError } from '../abort';
import { createMemoryReader } from '../byte-io';
import { readPdfText } from './pdf-text';
import { awaitPdfStep, runWithPdf } from './run-with-pdf';

const { signal } = new AbortController();
const readBytes = (bytes: Uint8Array) => readPdfText(createMemoryReader(bytes), { signal });

let phoneModule: Promise<{ readPdfText: typeof readPdfText }> | undefined;
async function readWithPhoneGlobals(bytes: Uint8Array) {
  phoneModule ??= loadWithPhoneGlobals('src/lib/documents/pdf-text');
  return (await phoneModule).readPdfText(createMemoryReader(bytes), { signal });
}

afterEach(() => jest.useRealTimers());

test("pages, lines and form fields are read with only the phone's globals", async () => {
  const bytes = await createTextPdf(['Café policy\nExcess £250', '', 'Name'], (pdf) => {
    const field = pdf.getForm().createTextField('name');
    field.setText('Ada Okafor');
    field.addToPage(pdf.getPage(2));
  });
  expect(await readWithPhoneGlobals(bytes)).toEqual({
    pages: ['Café policy\nExcess £250', '', 'Name\nAda Okafor'],
    pageCount: 3,
    isTruncated: false,
  });
});

test('a glyph that maps to no text adds no character', async () => {
  const bytes = await createTextPdf(['deXed'], async (pdf) => {
    await pdf.flush();
    const [fontReference] = pdf.getPage(0).node.normalizedEntries().Font.values();
    const cmap = pdf.context.stream(
      'begincmap 1 begincodespacerange <00> <ff> endcodespacerange 3 beginbfchar <58> <> <64> <0064> <65> <0065> endbfchar endcmap',
    );
    pdf.context
      .lookup(fontReference, PDFDict)
      .set(PDFName.of('ToUnicode'), pdf.context.register(cmap));
  });
  expect((await readBytes(bytes)).pages).toEqual(['deed']);
});

test.each([
  ['90ms-RKSJ-H', '93fa967b'],
  ['UniJIS-UTF16-V', '65e5672c'],
  ['Identity-H', '0cd40e8a'],
])('a Japanese font without a Unicode map is read (encoding: %s)', async (Encoding, codes) => {
  const bytes = await createTextPdf([''], (pdf) => {
    const { context } = pdf;
    const font = { Type: 'Font', BaseFont: 'HeiseiMin-W3' };
    const descendant = {
      ...font,
      Subtype: 'CIDFontType0',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1') },
      FontDescriptor: { FontName: font.BaseFont, Flags: 6 },
    };
    const F1 = { ...font, Subtype: 'Type0', Encoding, DescendantFonts: [descendant] };
    const { node } = pdf.getPage(0);
    node.set(PDFName.of('Resources'), context.obj({ Font: { F1 } }));
    const content = context.stream(`BT /F1 12 Tf 100 100 Td <${codes}> Tj ET`);
    node.set(PDFName.of('Contents'), context.register(content));
  });
  expect((await readWithPhoneGlobals(bytes)).pages).toEqual(['日本']);
});

test('reading stops after 1,000 pages', async () => {
  expect(await readBytes(await createTextPdf(Array(1001).fill('')))).toMatchObject({
    pages: { length: 1000 },
    pageCount: 1001,
    isTruncated: true,
  });
});

test('a password and a missing structure are told apart', async () => {
  function addPassword({ context }: PDFDocument) {
    const hash = PDFHexString.of('ab'.repeat(32));
    const encryption = { Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash };
    context.trailerInfo.Encrypt = context.obj(encryption);
  }
  await expect(readBytes(await createTextPdf(['Deed'], addPassword))).rejects.toMatchObject({
    code: 'protected',
  });
  for (const text of ['%PDF-1.7\n%not a document', '']) {
    await expect(readBytes(Buffer.from(text))).rejects.toMatchObject({ code: 'malformed' });
  }
});

test('a failed read is not taken for a malformed file', async () => {
  const error = new Error('driveRemoved');
  const reader = { sizeBytes: 1000, readRange: () => Promise.reject(error) };
  await expect(readPdfText(reader, { signal })).rejects.toBe(error);
});

test('a step that never ends times out', async () => {
  jest.useFakeTimers({
    doNotFake: ['setTimeout', 'clearTimeout', 'performance', 'nextTick', 'queueMicrotask'],
  });
  const result = runWithPdf(await createTextPdf(['']), { signal }, () => {
    const step = awaitPdfStep(new Promise(() => {}), signal);
    jest.advanceTimersByTime(60_000);
    return step;
  });
  await expect(result).rejects.toMatchObject({ code: 'timeout' });
});

test('an abort does not wait for the step', async () => {
  const controller = new AbortController();
  const step = awaitPdfStep(new Promise(() => {}), controller.signal);
  controller.abort();
  expect(await step.catch(isAbortError)).toBe(true);
});

test('timers run while a page of drawings without text is parsed', async () => {
  const bytes = await createTextPdf([''], (pdf) => {
    const drawing = pdf.context.flateStream('0 0 m 9 9 l S\n'.repeat(2000));
    pdf.getPage(0).node.addContentStream(pdf.context.register(drawing));
  });
  // Every reading of a clock ends a time slice.
  let nowMs = performance.now();
  const spies = [
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 50)),
    jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 50)),
  ];
  let tickCount = 0;
  const interval = setInterval(() => tickCount++, 0);
  await readBytes(bytes).finally(() => {
    clearInterval(interval);
    spies.forEach((spy) => spy.mockRestore());
  });
  expect(tickCount).toBeGreaterThan(20);
});
