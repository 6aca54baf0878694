import type { SodiumApi } from '../../../ports/sodium-api';
import { concatBytes, encodeUtf8 } from '../format/bytes';
import { CONTENT_HASH_BYTES, createContentHasher } from '../format/crypto/content-hasher';
import { getEntryBytes, type LocatedEntry, type TarEntry } from './tar-blocks';

/** An entry that lists the entries after it, so that opening a large file needs no seek to each. */
export const ENTRY_TABLE_FILE = 'contents';
export const MIN_TABLE_ENTRY_COUNT = 500;
/** About two million entries. */
export const MAX_TABLE_BYTES = 200 * 1024 * 1024;

const HASH_LINE_BYTES = 2 * CONTENT_HASH_BYTES + 1;

function getHashLine(sodium: SodiumApi, bytes: Uint8Array): string {
  const hasher = createContentHasher(sodium);
  hasher.updateHash(bytes);
  return `${hasher.finalizeHash()}\n`;
}

export function encodeEntryTable(sodium: SodiumApi, entries: readonly TarEntry[]): Uint8Array {
  const lines = encodeUtf8(entries.map(({ name, sizeBytes }) => `${sizeBytes} ${name}`).join('\n'));
  return concatBytes([encodeUtf8(getHashLine(sodium, lines)), lines]);
}

/** `startOffset` is where the table's own entry ends. Null if the table is damaged. */
export function decodeEntryTable(
  sodium: SodiumApi,
  table: Uint8Array,
  startOffset: number,
): LocatedEntry[] | null {
  const lines = table.subarray(HASH_LINE_BYTES);
  if (sodium.decodeUtf8(table.subarray(0, HASH_LINE_BYTES)) !== getHashLine(sodium, lines))
    return null;
  const entries: LocatedEntry[] = [];
  let headerOffset = startOffset;
  for (const line of sodium.decodeUtf8(lines).split('\n')) {
    const separatorIndex = line.indexOf(' ');
    const sizeBytes = Number(line.slice(0, separatorIndex));
    if (!Number.isSafeInteger(sizeBytes) || sizeBytes < 0) return null;
    const entry = { name: line.slice(separatorIndex + 1), sizeBytes, headerOffset };
    entries.push(entry);
    headerOffset += getEntryBytes(entry);
  }
  return entries;
}
