import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';
import fc from 'fast-check';
import { createDocx, createTextPdf } from '../../../test/support/create-documents';
import { createMemoryReader } from '../byte-io';
import { PaperTexts } from '../catalog/search/paper-texts';
import { listSearchWords } from '../catalog/search/search-criteria';
import type { DocumentFormat } from '../documents/document-format';
import { readDocumentText } from './document-text';
import { createLineFinder } from './line-finder';

const { signal } = new AbortController();
const encodeShiftJis = createMultibyteEncoder('shift_jis');
const encodeWindows1252 = createSinglebyteEncoder('windows-1252');

async function readPages(bytes: Uint8Array, format: DocumentFormat) {
  return (await readDocumentText(createMemoryReader(bytes), format, { signal })).pages;
}

async function searchPages(pages: readonly string[], query: string) {
  const words = listSearchWords(query);
  const paperTexts = new PaperTexts();
  await paperTexts.setPages('id', pages, signal);
  return {
    isFound: paperTexts.findWords(words).get('id')?.length === words.length,
    markedText: (await createLineFinder(pages, signal))(words, '')?.excerpt[1],
  };
}

test.each([
  ['KÜNDIGUNG der Wohnung', 'kundigung', 'KÜNDIGUNG'],
  ['Hauptstraße 5', 'STRASSE', 'straße'],
  ['HAUPTSTRASSE 5', 'straße', 'STRASSE'],
  ['GROẞE Straße', 'große', 'GROẞE'],
  ['Ihre Haftpflichtversi-\ncherung endet', 'versicherung', 'versi- cherung'],
  ['per E-\nMail', 'e-mail', 'E- Mail'],
  ['Kfz\u2011Steuer', 'kfz-steuer', 'Kfz\u2011Steuer'],
  ['¿Declaración del año?', 'declaracion', 'Declaración'],
  ['Main-d’œuvre', "d'oeuvre", 'd’œuvre'],
  ['CERTIDÃO de nascimento', 'certidao', 'CERTIDÃO'],
  ['本日は健康診断書を提出します', '診断書', '診断書'],
  ['本日は健康診\n断書を提出します', '診断書', '診 断書'],
  ['請\u3000求\u3000書', '請求書', '請 求 書'],
  ['令和 5 年度', '令和５年', '令和 5 年'],
  ['住\u2ea0票の写し', '住民票', '住\u2ea0票'],
  ['振込 ﾊﾟｽﾎﾟｰﾄ', 'ぱすぽーと', 'ﾊﾟｽﾎﾟｰﾄ'],
  ['保険の契約', '契約、保険', '契約'],
])('%j is found by %j', async (text, query, markedText) => {
  expect(await searchPages([text], query)).toEqual({ isFound: true, markedText });
});

test.each([
  ['the\nrapist', 'therapist'],
  ['ハス', 'バス'],
])('%j is not found by %j', async (text, query) => {
  expect(await searchPages([text], query)).toEqual({ isFound: false });
});

test('a word that is broken at the end of a chunk is found', async () => {
  const text = `${'a '.repeat(2000)}Versi-\ncherung 診\n断書。\nEnde`;
  expect(await searchPages([text], 'versicherung 診断書')).toEqual({
    isFound: true,
    markedText: 'Versi- cherung 診 断書',
  });
});

test('every word that the index finds has an excerpt', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'ab語カ- \n', '-\n'), maxLength: 10 });
  const query = fc.string({ unit: fc.constantFrom(...'ab語か-'), minLength: 2, maxLength: 3 });
  const property = fc.asyncProperty(text, query, async (page, word) => {
    const { isFound, markedText } = await searchPages([page], word);
    return !isFound || markedText !== undefined;
  });
  await fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a word that a PDF hyphenates is found', async () => {
  const pages = await readPages(await createTextPdf(['Die Kündi-\ngungsfrist']), 'pdf');
  expect(await searchPages(pages, 'kündigung')).toMatchObject({ isFound: true });
});

test('furigana do not split a word', async () => {
  const createRun = (text: string) => `<w:r><w:t>${text}</w:t></w:r>`;
  const ruby = `<w:rt>${createRun('みん')}</w:rt><w:rubyBase>${createRun('民')}</w:rubyBase>`;
  const bytes = createDocx(`<w:p>${createRun('住')}<w:r><w:ruby>${ruby}</w:ruby></w:r></w:p>`);
  expect(await readPages(bytes, 'docx')).toEqual(['住民']);
});

test('the text of Markdown has no markup', async () => {
  const bytes = Buffer.from('# Boiler\n\n- **Warranty** until `2030`, un*paid*\n');
  expect(await readPages(bytes, 'markdown')).toEqual(['Boiler\nWarranty until 2030, unpaid']);
});

test.each([
  ['日付,金額\n2027/01/08,1200', encodeShiftJis],
  ['メモ', encodeShiftJis],
  ['20270108,ﾔﾏﾀﾞ ﾀﾛｳ,5000', encodeShiftJis],
  ['„Viel Spaß“, schöne Grüße', encodeWindows1252],
  ['Opération répétée «\u00a0payé\u00a0»', encodeWindows1252],
  ['Informações e serviços', encodeWindows1252],
  ['Card ••••1234,£20', encodeWindows1252],
  ['Zürich, Köln \ufffd', (text: string) => Buffer.from(text)],
])('the encoding of %j is detected', async (text, encodeText) => {
  expect(await readPages(encodeText(text), 'csv')).toEqual([text]);
});
