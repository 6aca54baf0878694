import fc from 'fast-check';
import { createDocx, createDocxParagraph } from '../../../test/support/create-documents';
import { createMemoryReader } from '../byte-io';
import { readDocumentBlocks } from './document-blocks';
import { DocumentBuilder, MAX_BLOCK_COUNT } from './readable-document';
import { getCellLeft, getColumnWidths, getDocumentWidth } from './table-layout';

const { signal } = new AbortController();
const readContent = (content, format) =>
  readDocumentBlocks(createMemoryReader(Buffer.from(content)), format, signal);
const listTexts = ({ blocks }) => blocks.map(({ text }) => text);

test.each([
  ['little-endian', (bytes) => bytes],
  ['big-endian', (bytes) => bytes.swap16()],
])('%s UTF-16 is read by its byte order mark', async (_label, orderBytes) => {
  const bytes = orderBytes(Buffer.from('\ufeffИмя\tBetrag\r\n東京\t5 €\r\n', 'utf16le'));
  expect(listTexts(await readContent(bytes, 'text'))).toEqual(['Имя\tBetrag\n東京\t5 €\n']);
  expect(listTexts(await readContent(bytes, 'csv'))).toEqual(['Имя\tBetrag', '東京\t5 €']);
});

test('Windows-1252 keeps its accents, and so does UTF-8 with one damaged byte', async () => {
  const legacyBytes = Buffer.from('M\xfcller;5 \x80', 'latin1');
  expect(listTexts(await readContent(legacyBytes, 'csv'))).toEqual(['Müller\t5 €']);
  const damagedBytes = Buffer.concat([Buffer.from('Müller'), Buffer.of(0xfc)]);
  expect(listTexts(await readContent(damagedBytes, 'text'))).toEqual(['Müller\ufffd']);
});

test('splitting a text loses no character and no line, and splits no surrogate pair', () => {
  const partArbitrary = fc
    .tuple(fc.constantFrom('\n', 'word ', 'x', '😀', 'line\n'), fc.integer({ min: 1, max: 1500 }))
    .map(([part, count]) => part.repeat(count));
  fc.assert(
    fc.property(fc.array(partArbitrary), (parts) => {
      const text = parts.join('');
      const texts = listTexts(new DocumentBuilder(false).addText({ type: 'lines' }, { text }));
      expect(texts.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      expect(texts.every((block) => block.length <= 2000 && block.isWellFormed())).toBe(true);
      if (text.split('\n').every((line) => line.length < 2000)) expect(texts.join('\n')).toBe(text);
    }),
    { seed: 1, numRuns: 60 },
  );
});

test.each([
  ['text', '\n'],
  ['text', 'x'],
  ['markdown', '- item\n'],
  ['csv', '1,"a\nb"\n'],
  ['csv', 'a,'],
])('10 GB of %s made of %j is read in part, and says so', async (format, pattern) => {
  let readByteCount = 0;
  const reader = {
    sizeBytes: 1e10,
    async readRange(_offset, target) {
      target.set(Buffer.alloc(target.length, pattern));
      readByteCount += target.length;
      return target.length;
    },
  };
  const { blocks, isTruncated } = await readDocumentBlocks(reader, format, signal);
  expect(isTruncated).toBe(true);
  expect(readByteCount).toBeLessThanOrEqual(2 ** 21);
  expect(blocks.length).toBeGreaterThan(0);
  expect(blocks.length).toBeLessThanOrEqual(MAX_BLOCK_COUNT);
  expect(blocks.every(({ text }) => text.length <= 2000)).toBe(true);
});

test.each([
  [MAX_BLOCK_COUNT, false],
  [MAX_BLOCK_COUNT + 1, true],
])('a CSV of %i rows has isTruncated %s', async (rowCount, isTruncated) => {
  expect(await readContent('a,b\n'.repeat(rowCount), 'csv')).toMatchObject({ isTruncated });
});

test.each([
  ['Date,Payee\n1 May,"Smith, ""J""\nLtd"\n', ['Date\tPayee', '1 May\tSmith, "J"\nLtd']],
  ['Datum;Betrag\n01.02.;12,50\n02.02.;=1+1', ['Datum\tBetrag', '01.02.\t12,50', '02.02.\t=1+1']],
  ['a,"b\n1,2\n3,4', ['a,"b\n1,2\n3,4']],
])('the CSV %j is shown as %j', async (text, expectedTexts) => {
  expect(listTexts(await readContent(text, 'csv'))).toEqual(expectedTexts);
});

test('Markdown becomes blocks without its syntax', async () => {
  const markdown = [
    '## Fish &amp; *chips*',
    'Call **the `24h` line** or see [the site](https://example.org). ![A map](map.png)',
    '3. First\n   - Nested\n4. Second',
    '- [x] Paid',
    '> Quoted',
    '| Item | Cost |\n|---|---|\n| _Tea_ | 2 |',
  ].join('\n\n');
  expect((await readContent(markdown, 'markdown')).blocks).toMatchObject([
    { type: 'heading', level: 2, text: 'Fish & chips' },
    {
      text: 'Call the 24h line or see the site (https://example.org). A map',
      styleRanges: [
        { start: 9, end: 12, style: 'code' },
        { start: 5, end: 17, style: 'bold' },
      ],
    },
    { type: 'listItem', depth: 0, marker: '3.', text: 'First' },
    { type: 'listItem', depth: 1, marker: '•', text: 'Nested' },
    { type: 'listItem', depth: 0, marker: '4.', text: 'Second' },
    { type: 'listItem', marker: '☒', text: 'Paid' },
    { type: 'quote', text: 'Quoted' },
    { type: 'tableRow', isHeader: true, text: 'Item\tCost' },
    { type: 'tableRow', isHeader: false, text: 'Tea\t2' },
  ]);
});

test.each(['text', 'markdown', 'csv'])('HTML in %s stays text', async (format) => {
  const html = '<script>alert(1)</script>';
  expect(listTexts(await readContent(html, format))).toEqual([html]);
});

test('Markdown that is nested too deeply to parse is shown as plain text', async () => {
  const { blocks, isTruncated } = await readContent(`${'> '.repeat(20_000)}end`, 'markdown');
  expect(blocks.at(-1)).toMatchObject({ type: 'lines', text: expect.stringMatching(/end$/) });
  expect(isTruncated).toBe(false);
});

test('each table of a .docx has its own columns', async () => {
  const createTable = (...cells) =>
    `<w:tbl><w:tr>${cells.map((cell) => `<w:tc>${createDocxParagraph(cell)}</w:tc>`).join('')}</w:tr></w:tbl>`;
  const docx = createDocx(
    createTable('Rent', '900') + createDocxParagraph('And') + createTable('X'),
  );
  expect((await readContent(docx, 'docx')).blocks).toMatchObject([
    { text: 'Rent\t900', columnLengths: [4, 3] },
    { type: 'paragraph', text: 'And' },
    { text: 'X', columnLengths: [1] },
  ]);
});

test('a table wraps to fit the screen if it can, and scrolls otherwise', () => {
  const metrics = { textWidth: 324, fontScale: 1 };
  const [labelWidth, valueWidth] = getColumnWidths([8, 500], metrics);
  expect(labelWidth + valueWidth).toBeGreaterThan(321);
  expect(labelWidth + valueWidth).toBeLessThanOrEqual(324);

  const { blocks } = new DocumentBuilder(false).addTable([Array(8).fill('2027-01-08')], true);
  const width = getDocumentWidth(blocks, metrics);
  expect(width).toBeGreaterThan(800);
  expect(getCellLeft(blocks[0], 44, metrics)).toBe(width / 2);
});
