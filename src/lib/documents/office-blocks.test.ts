import { zipSync } from 'fflate';
import { createDocx, createDocxParagraph, createOdt } from '../../../test/support/create-documents';
import { loadWithPhoneGlobals } from '../../../test/support/phone-globals';
import { createMemoryReader } from '../byte-io';
import { VaultError } from '../vault';
import { MAX_TEXT_LENGTH, type OfficeFormat } from './document-format';
import { readOfficeBlocks } from './office-blocks';

const { signal } = new AbortController();
const readBlocks = (bytes: Uint8Array, format: OfficeFormat) =>
  readOfficeBlocks(createMemoryReader(bytes), format, signal);
const createCell = (xml: string) => `<w:tc>${xml}</w:tc>`;

const DOCX = createDocx(
  createDocxParagraph(
    'Vertrag',
    '<w:pStyle w:val="berschrift2"/><w:numPr><w:ilvl w:val="0"/></w:numPr>',
  ) +
    `<w:p><w:pPr><w:tabs><w:tab w:pos="9"/></w:tabs></w:pPr>
      <w:r><w:t>Mül</w:t></w:r><w:r><w:t xml:space="preserve">ler &amp; </w:t></w:r>
      <w:del><w:r><w:delText>Daughter</w:delText></w:r></w:del>
      <w:r><w:instrText>PAGE</w:instrText><w:t>Son</w:t><w:tab/><w:t>&lt;b&gt;</w:t></w:r></w:p>
    <w:p><w:r><mc:AlternateContent><mc:Choice>${createDocxParagraph('Text box')}</mc:Choice>
      <mc:Fallback>${createDocxParagraph('Text box')}</mc:Fallback></mc:AlternateContent></w:r></w:p>` +
    createDocxParagraph('Roof', '<w:numPr><w:ilvl w:val="1"/><w:numId w:val="3"/></w:numPr>') +
    `<w:tbl><w:tr>${createCell(createDocxParagraph('Rent') + createDocxParagraph('due'))}
      ${createCell('<w:p/>')}
      ${createCell(`<w:tbl><w:tr>${createCell(createDocxParagraph('900'))}</w:tr></w:tbl>`)}
    </w:tr></w:tbl>`,
  {
    'word/header1.xml': `<w:hdr>${createDocxParagraph('Policy 4471')}</w:hdr>`,
    'word/styles.xml':
      '<w:styles><w:style w:styleId="berschrift2"><w:name w:val="heading 2"/></w:style></w:styles>',
  },
);

const ODT = createOdt(
  `<text:tracked-changes><text:p>Daughter</text:p></text:tracked-changes>
  <text:h text:outline-level="2">Vertrag</text:h>
  <text:p>Mül<text:span>ler</text:span>
    &amp;<text:s/>Son<text:tab/>&lt;b&gt;</text:p>
  <text:p><draw:frame><draw:text-box><text:p>Text box</text:p></draw:text-box></draw:frame></text:p>
  <text:list><text:list-item><text:list><text:list-item><text:p>Roof</text:p></text:list-item>
    </text:list></text:list-item></text:list>
  <table:table><table:table-row>
    <table:table-cell><text:p>Rent</text:p><text:p>due</text:p></table:table-cell>
    <table:table-cell/><table:table-cell><text:p>900</text:p></table:table-cell>
  </table:table-row></table:table>`,
  { 'styles.xml': '<style:header><text:p>Policy 4471</text:p></style:header>' },
);

test.each([
  ['docx', DOCX],
  ['odt', ODT],
] as const)("a .%s gives its blocks, with only the phone's globals", async (format, bytes) => {
  const module = await loadWithPhoneGlobals<{ readOfficeBlocks: typeof readOfficeBlocks }>(
    'src/lib/documents/office-blocks',
  );
  expect(await module.readOfficeBlocks(createMemoryReader(bytes), format, signal)).toEqual({
    isTruncated: false,
    blocks: [
      { type: 'heading', level: 2, text: 'Vertrag' },
      { type: 'paragraph', text: 'Müller & Son\t<b>' },
      { type: 'paragraph', text: 'Text box' },
      { type: 'listItem', depth: 1, text: 'Roof' },
      { type: 'tableRow', cells: ['Rent due', '', '900'] },
      { type: 'paragraph', text: 'Policy 4471' },
    ],
  });
});

test('reading stops soon after the text limit', async () => {
  const bytes = createDocx(createDocxParagraph('x'.repeat(1000)).repeat(3000));
  const { blocks, isTruncated } = await readBlocks(bytes, 'docx');
  expect(isTruncated).toBe(true);
  expect(blocks.length).toBeGreaterThan(MAX_TEXT_LENGTH / 1000);
  expect(blocks.length).toBeLessThan(1000);
});

test('reading stops after 32 MiB of markup', async () => {
  const body = [createDocxParagraph('First'), createDocxParagraph('Last')].join(' '.repeat(40e6));
  expect(await readBlocks(createDocx(body), 'docx')).toEqual({
    blocks: [{ type: 'paragraph', text: 'First' }],
    isTruncated: true,
  });
});

test('a damaged blob is not taken for a malformed file', async () => {
  const error = new VaultError('blobDamaged', 'chunk 1 does not authenticate');
  const reader = createMemoryReader(DOCX);
  jest.spyOn(reader, 'readRange').mockResolvedValueOnce(4).mockRejectedValueOnce(error);
  await expect(readOfficeBlocks(reader, 'docx', signal)).rejects.toBe(error);
});

const ENCRYPTED_MANIFEST = '<manifest:manifest><manifest:encryption-data/></manifest:manifest>';

test.each([
  ['a compound file', 'protected', 'docx', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0xa1)],
  [
    'an encrypted .odt',
    'protected',
    'odt',
    () => zipSync({ 'META-INF/manifest.xml': Buffer.from(ENCRYPTED_MANIFEST) }),
  ],
  ['a truncated archive', 'malformed', 'docx', () => DOCX.subarray(0, 400)],
  ['an archive without a document', 'malformed', 'docx', () => zipSync({ a: new Uint8Array(1) })],
  ['mismatched tags', 'malformed', 'odt', () => createOdt('<text:p></text:h>')],
] as const)('%s is %s', async (_, code, format, createBytes) => {
  await expect(readBlocks(createBytes(), format)).rejects.toMatchObject({ code });
});
