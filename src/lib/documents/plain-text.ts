import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { readByteRange } from '../byte-io';
import type { DocumentReader } from './document-format';

const DEFAULT_MAX_BYTES = 1024 * 1024;

function decodeText(bytes: Uint8Array, isTruncated: boolean): string {
  const decodedText = legacyHookDecode(bytes, 'utf-8');
  const hasSplitCharacter = isTruncated && decodedText.endsWith('\ufffd');
  const text = hasSplitCharacter ? decodedText.slice(0, -1) : decodedText;
  // Excel and many banks write Windows-1252, whose accents and signs are not valid UTF-8.
  const isWindows1252 = text.includes('\ufffd') && !/[\u0080-\ufffc]/.test(text);
  return isWindows1252 ? legacyHookDecode(bytes, 'windows-1252') : text;
}

/** UTF-8, UTF-16 with a byte order mark, or Windows-1252. Every line end becomes a line feed. */
export async function readPlainText(
  reader: DocumentReader,
  maxBytes = DEFAULT_MAX_BYTES,
): Promise<{ text: string; isTruncated: boolean }> {
  const bytes = await readByteRange(reader, 0, Math.min(reader.sizeBytes, maxBytes));
  const isTruncated = reader.sizeBytes > maxBytes;
  return { text: decodeText(bytes, isTruncated).replace(/\r\n?/g, '\n'), isTruncated };
}
