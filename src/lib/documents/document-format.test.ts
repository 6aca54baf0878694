import { createDocx, createDocxParagraph, createOdt } from '../../../test/support/create-documents';
import { createMemoryReader } from '../byte-io';
import { detectMediaType } from '../media/metadata/detect-media-type';
import { getDocumentFormat } from './document-format';
import { readPlainText } from './plain-text';

const TEXT = 'Zürich 東京 😀\nline two\n';
const UTF_8 = Buffer.from(TEXT);
const UTF_16_LE = Buffer.from(`\ufeff${TEXT}`, 'utf16le');
const UTF_16_BE = Buffer.from(UTF_16_LE).swap16();
const DOCX = createDocx(createDocxParagraph('Deed'));

test.each([
  ['notes.txt', UTF_8, 'text'],
  ['README', UTF_8, 'text'],
  ['NOTES.MD', UTF_8, 'markdown'],
  ['Statement.Csv', UTF_16_LE, 'csv'],
  ['NOTES.TXT', UTF_16_BE, 'text'],
  ['empty.txt', new Uint8Array(), 'text'],
  ['letter.docx', UTF_8, 'text'],
  ['letter.DOCX', DOCX, 'docx'],
  ['letter.doc', DOCX, 'docx'],
  ['letter.txt', createOdt(''), 'odt'],
  ['policy.txt', Buffer.from('%PDF-1.7\n%'), 'pdf'],
  ['data.bin', Uint8Array.of(0, 1, 2), null],
])(
  'the content of %s decides its format before its extension does',
  async (name, bytes, expectedFormat) => {
    const type = await detectMediaType(createMemoryReader(bytes), bytes);
    expect(getDocumentFormat({ ...type, name })).toBe(expectedFormat);
  },
);

test.each([
  ['UTF-8', UTF_8],
  ['UTF-8 with a byte order mark and CRLF', Buffer.from(`\ufeff${TEXT.replaceAll('\n', '\r\n')}`)],
  ['UTF-8 with CR', Buffer.from(TEXT.replaceAll('\n', '\r'))],
  ['UTF-16LE', UTF_16_LE],
  ['UTF-16BE', UTF_16_BE],
])('%s is decoded', async (_, bytes) => {
  expect(await readPlainText(createMemoryReader(bytes))).toEqual({
    text: TEXT,
    isTruncated: false,
  });
});

test('truncated text ends before a character that the limit splits', async () => {
  expect(await readPlainText(createMemoryReader(UTF_8), 10)).toEqual({
    text: 'Zürich ',
    isTruncated: true,
  });
});
