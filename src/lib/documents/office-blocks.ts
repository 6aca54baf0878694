import { unzipSync } from 'fflate';
import { readByteRange } from '../byte-io';
import { DocumentError } from './document-error';
import { MAX_TEXT_LENGTH, type DocumentReader, type OfficeFormat } from './document-format';
import { createDocxStyleVisitor, createDocxVisitor } from './docx-markup';
import { createOdtVisitor, ODT_MANIFEST_VISITOR } from './odt-markup';
import { BlockBuilder, type ParagraphRole, type TextBlock } from './text-block';
import { visitXml, type XmlVisitor } from './visit-xml';

const MAX_FILE_BYTES = 64 * 1024 * 1024;
const MAX_XML_BYTES = 32 * 1024 * 1024;
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/** The parts of the archive, in reading order. */
function listParts(format: OfficeFormat, builder: BlockBuilder): [RegExp, XmlVisitor][] {
  if (format === 'odt') {
    const visitor = createOdtVisitor(builder);
    return [
      [/^META-INF\/manifest\.xml$/, ODT_MANIFEST_VISITOR],
      [/^content\.xml$/, visitor],
      // Holds the page headers and footers.
      [/^styles\.xml$/, visitor],
    ];
  }
  const styleRoles = new Map<string, ParagraphRole>();
  const visitor = createDocxVisitor(builder, styleRoles);
  return [
    [/^word\/styles\.xml$/, createDocxStyleVisitor(styleRoles)],
    [/^word\/document\d*\.xml$/, visitor],
    [/^word\/(foot|end)notes\.xml$/, visitor],
    [/^word\/(head|foot)er\d*\.xml$/, visitor],
  ];
}

function unzipParts(bytes: Uint8Array, patterns: readonly RegExp[]): [string, Uint8Array][] {
  let xmlBytes = 0;
  try {
    const files = unzipSync(bytes, {
      filter({ name, originalSize }) {
        if (!patterns.some((pattern) => pattern.test(name))) return false;
        xmlBytes += originalSize;
        if (xmlBytes > MAX_XML_BYTES) throw new DocumentError('tooLarge');
        return true;
      },
    });
    return Object.entries(files);
  } catch (cause) {
    throw cause instanceof DocumentError ? cause : new DocumentError('malformed', { cause });
  }
}

/** The body, followed by the notes and the page headers and footers. */
export async function readOfficeBlocks(
  reader: DocumentReader,
  format: OfficeFormat,
  signal: AbortSignal,
): Promise<{ blocks: readonly TextBlock[]; isTruncated: boolean }> {
  if (reader.sizeBytes > MAX_FILE_BYTES) throw new DocumentError('tooLarge');
  const bytes = await readByteRange(reader, 0, reader.sizeBytes);
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new DocumentError('protected');
  }
  const builder = new BlockBuilder();
  const parts = listParts(format, builder);
  const files = unzipParts(
    bytes,
    parts.map(([pattern]) => pattern),
  );
  const isOverLimit = (): boolean => builder.textLength > MAX_TEXT_LENGTH;
  for (const [pattern, visitor] of parts) {
    for (const [name, xml] of files) {
      if (pattern.test(name)) await visitXml(xml, visitor, signal, isOverLimit);
    }
  }
  if (!files.some(([name]) => /^(content|word\/document\d*)\.xml$/.test(name))) {
    throw new DocumentError('malformed');
  }
  builder.closeOpenElements();
  return { blocks: builder.blocks, isTruncated: isOverLimit() };
}
