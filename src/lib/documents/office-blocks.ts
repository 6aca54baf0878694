import type { RandomAccessReader } from '../../ports/byte-io';
import { ArchiveError } from '../archive/archive-error';
import { listEntries } from '../archive/list-entries';
import { readByteRange } from '../byte-io';
import { isVaultError } from '../vault';
import { DocumentError } from './document-error';
import { MAX_TEXT_LENGTH, type OfficeFormat } from './document-format';
import { createDocxStyleVisitor, createDocxVisitor } from './docx-markup';
import { createOdtVisitor, ODT_MANIFEST_VISITOR } from './odt-markup';
import { streamPart } from './stream-part';
import { BlockBuilder, type ParagraphRole, type TextBlock } from './text-block';
import { createXmlParser, type XmlVisitor } from './xml-visitor';

const MAX_XML_BYTES = 32 * 1024 * 1024;
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];
const BODY_PART_PATTERN = /^(content|word\/document\d*)\.xml$/;

interface OfficeBlocks {
  readonly blocks: readonly TextBlock[];
  readonly isTruncated: boolean;
}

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

async function readParts(
  archive: RandomAccessReader,
  format: OfficeFormat,
  signal: AbortSignal,
): Promise<OfficeBlocks> {
  const entries = await listEntries(archive, signal);
  const builder = new BlockBuilder();
  let xmlBytes = 0;
  const isDone = (): boolean => builder.textLength > MAX_TEXT_LENGTH || xmlBytes > MAX_XML_BYTES;
  for (const [pattern, visitor] of listParts(format, builder)) {
    for (const entry of entries.filter(({ name }) => pattern.test(name))) {
      const parseXml = createXmlParser(visitor);
      const handleChunk = (bytes: Uint8Array): void => {
        xmlBytes += bytes.length;
        parseXml(bytes);
      };
      await streamPart(archive, entry, handleChunk, { signal, isDone });
    }
  }
  if (!entries.some(({ name }) => BODY_PART_PATTERN.test(name)))
    throw new DocumentError('malformed');
  builder.closeOpenElements();
  return { blocks: builder.blocks, isTruncated: isDone() };
}

/** The body, followed by the notes and the page headers and footers. Pictures are not read. */
export async function readOfficeBlocks(
  reader: RandomAccessReader,
  format: OfficeFormat,
  signal: AbortSignal,
): Promise<OfficeBlocks> {
  const signature = await readByteRange(reader, 0, COMPOUND_FILE_SIGNATURE.length);
  if (COMPOUND_FILE_SIGNATURE.every((byte, index) => signature[index] === byte)) {
    throw new DocumentError('protected');
  }
  return readParts(reader, format, signal).catch((error: unknown) => {
    if (!(error instanceof ArchiveError)) throw error;
    throw isVaultError(error.cause)
      ? error.cause
      : new DocumentError('malformed', { cause: error });
  });
}
