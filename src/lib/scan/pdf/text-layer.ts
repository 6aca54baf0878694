import { fromBase64 } from '@exodus/bytes/base64.js';
import type { RecognizedLine } from '../../../ports/text-recognizer';
import { appendWordSpace } from '../../catalog/search/word-breaks';
import type { Size } from '../../geometry';
import type { PdfObjects } from './pdf-objects';

/** A TrueType font whose glyph 1 has a bounding box but no area. */
const BLANK_FONT_BASE64 =
  'AAEAAAAJAIAAAwAQY21hcAAMAEYAAAEgAAAALGdseWbsTd75AAABVAAAABZoZWFkL9fHGgAAAJwAAAA2aGhlYQUWAS4AAADUAAAAJGhtdHgB9AAAAAABGAAAAAZsb2NhAAsAAAAAAUwAAAAGbWF4cAAEAAQAAAD4AAAAIG5hbWUA8wUlAAABbAAAABxwb3N0AAMAAAAAAYgAAAAgAAEAAAABAACsa3fVXw889QADA+gAAAAA52ZB8QAAAADnZkHxAAD/OAH0AyAAAAADAAIAAAAAAAAAAQAAAyD/OAAAAfQAAAAAAfQAAQAAAAAAAAAAAAAAAAAAAAEAAQAAAAIAAgABAAAAAAACAAAAAAAAAAAAAAAAAAAAAAH0AAAAAAAAAAAAAgAAAAMAAAAUAAMAAQAAABQABAAYAAAAAgACAAAAAP//AAD//wABAAAAAAAAAAsAAAABAAD/OAH0AyAAAQAAFQEB9MgD6AAAAAAAAAEAEgADAAEECQAGAAoAAABCAGwAYQBuAGsAAwAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAA==';
/** That glyph's metrics, as shares of the font size. */
const GLYPH_WIDTH = 0.5;
const GLYPH_DESCENT = 0.2;
/** The limit of one `bfchar` block. */
const MAX_BLOCK_ENTRY_COUNT = 100;

function formatCode(code: number): string {
  return code.toString(16).padStart(4, '0');
}

/**
 * Invisible text over the pictures of a PDF's pages. Every character is drawn with one blank glyph,
 * and a ToUnicode map gives its meaning, so one small font serves any script.
 */
export class TextLayer {
  /** Codes start at 1, in the order of first use. */
  private readonly codes = new Map<string, number>();

  /** Content stream operators, which use the font as `/Text`. `pageSize` is in points. */
  formatLines(lines: readonly RecognizedLine[], pageSize: Size): string {
    return ['BT 3 Tr', ...lines.flatMap((line) => this.formatLine(line, pageSize)), 'ET'].join(
      '\n',
    );
  }

  /** Call it after the last page. */
  addFont(objects: PdfObjects, fontId: number): void {
    const fontBytes = fromBase64(BLANK_FONT_BASE64);
    const fontFile = objects.addStream(`/Length1 ${fontBytes.length}`, fontBytes);
    const descriptor = objects.addDictionary(
      '/Type /FontDescriptor /FontName /Blank /Flags 5 /FontBBox [0 -200 500 800] /ItalicAngle 0 ' +
        `/Ascent 800 /Descent -200 /CapHeight 800 /StemV 80 /FontFile2 ${fontFile}`,
    );
    const glyphIds = Uint8Array.from(
      { length: 2 * (this.codes.size + 1) },
      (_, index) => index % 2,
    );
    const descendant = objects.addDictionary(
      `/Type /Font /Subtype /CIDFontType2 /BaseFont /Blank /FontDescriptor ${descriptor} /DW 500 ` +
        '/CIDSystemInfo << /Registry (Adobe) /Ordering (Identity) /Supplement 0 >> ' +
        `/CIDToGIDMap ${objects.addStream('', glyphIds)}`,
    );
    const unicodeMap = objects.addStream('', new TextEncoder().encode(this.formatUnicodeMap()));
    objects.addDictionary(
      '/Type /Font /Subtype /Type0 /BaseFont /Blank /Encoding /Identity-H ' +
        `/DescendantFonts [${descendant}] /ToUnicode ${unicodeMap}`,
      fontId,
    );
  }

  /** One size and baseline for the line, by which readers know it as one; each word fills its box. */
  private formatLine({ box: lineBox, words }: RecognizedLine, { width, height }: Size): string[] {
    const fontSize = Math.max(1, ...words.map(({ box }) => box.h * height));
    const middle = (1 - lineBox.y - lineBox.h / 2) * height;
    const baseline = (middle - (0.5 - GLYPH_DESCENT) * fontSize).toFixed(1);
    const operators = words.flatMap(({ text, box }) => {
      if (text === '') return [];
      const percent = (100 * box.w * width) / ([...text].length * GLYPH_WIDTH * fontSize);
      const position = `1 0 0 1 ${(box.x * width).toFixed(1)} ${baseline} Tm`;
      return `${Math.max(1, percent).toFixed(1)} Tz ${position} <${this.encodeText(appendWordSpace(text))}> Tj`;
    });
    return [`/Text ${fontSize.toFixed(1)} Tf`, ...operators];
  }

  private encodeText(text: string): string {
    const codes = [...text].map((character) => {
      if (!this.codes.has(character)) this.codes.set(character, this.codes.size + 1);
      return this.codes.get(character)!;
    });
    return codes.map(formatCode).join('');
  }

  private formatUnicodeMap(): string {
    const entries = [...this.codes].map(([character, code]) => {
      const codeUnits = character.split('').map((unit) => formatCode(unit.charCodeAt(0)));
      return `<${formatCode(code)}> <${codeUnits.join('')}>`;
    });
    const blocks: string[] = [];
    while (entries.length > 0) {
      const block = entries.splice(0, MAX_BLOCK_ENTRY_COUNT);
      blocks.push(`${block.length} beginbfchar`, ...block, 'endbfchar');
    }
    return [
      '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
      '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
      '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
      '1 begincodespacerange <0000> <ffff> endcodespacerange',
      ...blocks,
      'endcmap CMapName currentdict /CMap defineresource pop end end',
    ].join('\n');
  }
}
