import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { createRecognizedLines } from '../../../../test/fakes/fake-text-recognizer';
import { createMemoryReader } from '../../byte-io';
import { readPdfText } from '../../documents/pdf-text';
import { createPdfStream } from './pdf-stream';

const MANY_CHARACTERS = [0, 1, 2].map((line) =>
  String.fromCodePoint(...Array.from({ length: 50 }, (_, index) => 0x4e00 + 50 * line + index)),
);
const TEXTS = [
  'Policy (no. 12\\34) >> endstream\nZürich Łódź €5',
  '',
  'Договор αριθμός 𠮷',
  MANY_CHARACTERS.join('\n'),
];

async function writePdf(readLength: number) {
  const size = { width: 1654, height: 2339 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
  const chunks: Uint8Array[] = [];
  const offsetsAtLoad: number[] = [];
  const stream = createPdfStream(TEXTS.length, async (pageIndex) => {
    offsetsAtLoad.push(Buffer.concat(chunks).length);
    return { ...size, jpeg, lines: createRecognizedLines(TEXTS[pageIndex]) };
  });
  do {
    const target = new Uint8Array(readLength);
    chunks.push(target.subarray(0, await stream.readBytes(target)));
  } while (chunks.at(-1)!.length > 0);
  return { bytes: Buffer.concat(chunks), jpeg, offsetsAtLoad };
}

test('a reader gets the words and lines of each A4 page, in any script', async () => {
  const { bytes } = await writePdf(65_536);
  const { pages } = await readPdfText(createMemoryReader(bytes), new AbortController());
  expect(pages.map((text) => text.trim())).toEqual(TEXTS);
  const document = await PDFDocument.load(new Uint8Array(bytes), { throwOnInvalidObject: true });
  expect(document.getPage(3).getSize()).toEqual({ width: 595.44, height: 842.04 });
});

test('each cross-reference points at its object', async () => {
  const text = (await writePdf(65_536)).bytes.toString('latin1');
  const table = text.slice(Number(/startxref\n(\d+)\n%%EOF\n$/.exec(text)![1]));
  const offsets = [...table.matchAll(/^(\d{10}) 00000 n $/gm)].map((match) => Number(match[1]));
  expect(table).toMatch(new RegExp(`^xref\n0 ${offsets.length + 1}\n`));
  offsets.forEach((offset, index) =>
    expect(text.startsWith(`${index + 1} 0 obj`, offset)).toBe(true),
  );
});

test('loads a page only once the one before it has been read, with reads of any length', async () => {
  const { bytes, jpeg, offsetsAtLoad } = await writePdf(97);
  expect(bytes.equals((await writePdf(65_536)).bytes)).toBe(true);
  expect(offsetsAtLoad[3]).toBeGreaterThan(3 * jpeg.length);
});
