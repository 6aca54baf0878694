import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readByteRange } from '../byte-io';
import type { DocumentReader } from './document-format';

const DEFAULT_MAX_BYTES = 1024 * 1024;

/** UTF-8, or UTF-16 with a byte order mark. Every line end becomes a line feed. */
export async function readPlainText(
  reader: DocumentReader,
  maxBytes = DEFAULT_MAX_BYTES,
): Promise<{ text: string; isTruncated: boolean }> {
  const bytes = await readByteRange(reader, 0, Math.min(reader.sizeBytes, maxBytes));
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  const isTruncated = reader.sizeBytes > maxBytes;
  const hasSplitCharacter = isTruncated && text.endsWith('\ufffd');
  return { text: hasSplitCharacter ? text.slice(0, -1) : text, isTruncated };
}
