import type { RandomAccessReader } from '../../../ports/byte-io';
import type { SodiumApi } from '../../../ports/sodium-api';
import { throwIfAborted } from '../../abort';
import { readByteRange } from '../../byte-io';
import { VAULT_DIRECTORY } from '../runtime/locate-vault';
import { decodeEntryTable, ENTRY_TABLE_FILE, MAX_TABLE_BYTES } from './entry-table';
import { decodeEntryHeader, getEntryBytes, TAR_BLOCK_BYTES, type LocatedEntry } from './tar-blocks';

const SEARCH_WINDOW_BYTES = 1024 * 1024;
const MAGIC_OFFSET = 257;
/** The `u` of `ustar`. */
const MAGIC_FIRST_BYTE = 0x75;

async function decodeEntry(block: Uint8Array, headerOffset: number): Promise<LocatedEntry | null> {
  const header = await decodeEntryHeader(block);
  // Links and directories keep their position in the archive, but match no path.
  return (
    header && {
      name: header.type === 'file' ? header.name : '',
      sizeBytes: header.size,
      headerOffset,
    }
  );
}

async function readEntry(
  file: RandomAccessReader,
  headerOffset: number,
): Promise<LocatedEntry | null> {
  return decodeEntry(await readByteRange(file, headerOffset, TAR_BLOCK_BYTES), headerOffset);
}

/** Finds the first valid header after a damaged one. */
async function searchEntry(
  file: RandomAccessReader,
  startOffset: number,
  endOffset: number,
  signal: AbortSignal | undefined,
): Promise<LocatedEntry | null> {
  // The window starts small, because a PAX extension before each entry also leads here.
  let windowBytes = 4 * TAR_BLOCK_BYTES;
  for (let offset = startOffset; offset < endOffset;) {
    throwIfAborted(signal);
    const bytes = await readByteRange(file, offset, windowBytes);
    for (let blockOffset = 0; blockOffset < bytes.length; blockOffset += TAR_BLOCK_BYTES) {
      if (bytes[blockOffset + MAGIC_OFFSET] !== MAGIC_FIRST_BYTE) continue;
      const entry = await decodeEntry(
        bytes.subarray(blockOffset, blockOffset + TAR_BLOCK_BYTES),
        offset + blockOffset,
      );
      if (entry) return entry;
    }
    offset += windowBytes;
    windowBytes = Math.min(2 * windowBytes, SEARCH_WINDOW_BYTES);
  }
  return null;
}

async function readEntryTable(
  sodium: SodiumApi,
  file: RandomAccessReader,
  tableEntry: LocatedEntry,
): Promise<LocatedEntry[] | null> {
  const { name, sizeBytes, headerOffset } = tableEntry;
  if (
    name !== `${VAULT_DIRECTORY}/${ENTRY_TABLE_FILE}` ||
    sizeBytes > Math.min(MAX_TABLE_BYTES, file.sizeBytes)
  )
    return null;
  const table = await readByteRange(file, headerOffset + TAR_BLOCK_BYTES, sizeBytes);
  const entries = decodeEntryTable(sodium, table, headerOffset + getEntryBytes(tableEntry));
  const presentEntries = entries?.filter(
    (entry) => entry.headerOffset + TAR_BLOCK_BYTES <= file.sizeBytes,
  );
  if (!presentEntries?.length) return null;
  // A file that was unpacked and packed again still has the table, but in another order.
  for (const fraction of [0, 0.5, 1]) {
    const entry = presentEntries[Math.floor(fraction * (presentEntries.length - 1))]!;
    if ((await readEntry(file, entry.headerOffset))?.name !== entry.name) return null;
  }
  return entries;
}

/** Lists a tar without reading its entries' content. In a truncated one, some extend past its end. */
export async function findEntries(
  sodium: SodiumApi,
  file: RandomAccessReader,
  signal?: AbortSignal,
): Promise<LocatedEntry[]> {
  const entries: LocatedEntry[] = [];
  for (let offset = 0; offset < file.sizeBytes;) {
    throwIfAborted(signal);
    // A file with no header near its start is not a tar, and is not searched to its end.
    const searchEndOffset = entries.length > 0 ? file.sizeBytes : SEARCH_WINDOW_BYTES;
    const entry =
      (await readEntry(file, offset)) ?? (await searchEntry(file, offset, searchEndOffset, signal));
    if (!entry) break;
    entries.push(entry);
    const tableEntries = await readEntryTable(sodium, file, entry);
    if (tableEntries) return entries.concat(tableEntries);
    offset = entry.headerOffset + getEntryBytes(entry);
  }
  return entries;
}
