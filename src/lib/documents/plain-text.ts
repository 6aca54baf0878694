import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { createMultibyteDecoder } from '@exodus/bytes/multi-byte.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';
import { readByteRange } from '../byte-io';
import type { DocumentReader } from './document-format';

const DEFAULT_MAX_BYTES = 1024 * 1024;
const REPLACEMENT_CHARACTER = '\ufffd';
/** Two katakana, or three bytes above ASCII that are not a repeated sign such as "•••". */
const SHIFT_JIS_PATTERN =
  /(?:\x83[\x40-\x96]){2}|([\x80-\xff])(?!\1)([\x80-\xff])(?!\2)[\x80-\xff]/;

/** A legacy encoding gives a few valid sequences by chance, and damage gives a few invalid ones. */
function isMostlyInvalid(text: string): boolean {
  if (!text.includes(REPLACEMENT_CHARACTER)) return false;
  const nonAsciiText = text.replace(/[^\u0080-\uffff]+/g, '');
  return 2 * nonAsciiText.replaceAll(REPLACEMENT_CHARACTER, '').length < nonAsciiText.length;
}

/** Excel and many banks write the code page of their Windows. */
function decodeText(bytes: Uint8Array, isTruncated: boolean): string {
  const removeSplitCharacter = (text: string): string =>
    isTruncated && text.endsWith(REPLACEMENT_CHARACTER) ? text.slice(0, -1) : text;
  const unicodeText = removeSplitCharacter(legacyHookDecode(bytes, 'utf-8'));
  if (!isMostlyInvalid(unicodeText)) return unicodeText;
  if (SHIFT_JIS_PATTERN.test(latin1toString(bytes))) {
    const japaneseText = removeSplitCharacter(createMultibyteDecoder('shift_jis', true)(bytes));
    if (!japaneseText.includes(REPLACEMENT_CHARACTER)) return japaneseText;
  }
  return legacyHookDecode(bytes, 'windows-1252');
}

/** UTF-8, UTF-16 with a byte order mark, Shift_JIS or Windows-1252. Line ends become line feeds. */
export async function readPlainText(
  reader: DocumentReader,
  maxBytes = DEFAULT_MAX_BYTES,
): Promise<{ text: string; isTruncated: boolean }> {
  const bytes = await readByteRange(reader, 0, Math.min(reader.sizeBytes, maxBytes));
  const isTruncated = reader.sizeBytes > maxBytes;
  return { text: decodeText(bytes, isTruncated).replace(/\r\n?/g, '\n'), isTruncated };
}
