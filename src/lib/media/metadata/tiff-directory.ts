import type { ContentReader } from './media-metadata';
import { readView } from './read-view';

// exifreader follows neither the subdirectories of RAW files nor most maker notes.

const COUNT_BYTES = 2;
const ENTRY_BYTES = 12;
const OFFSET_BYTES = 4;
const SHORT_TYPE = 3;
const MAX_ENTRY_COUNT = 512;

export interface TiffSource {
  readonly reader: ContentReader;
  readonly isLittleEndian: boolean;
}

/** `value` is the number itself if it fits in the entry, and otherwise the offset of the data. */
export type TiffEntries = ReadonlyMap<number, { readonly count: number; readonly value: number }>;

export async function readTiffDirectory(
  { reader, isLittleEndian }: TiffSource,
  offset: number,
): Promise<{ entries: TiffEntries; nextOffset: number }> {
  const entries = new Map<number, { count: number; value: number }>();
  const entryCount = (await readView(reader, offset, COUNT_BYTES)).getUint16(0, isLittleEndian);
  if (entryCount > MAX_ENTRY_COUNT) return { entries, nextOffset: 0 };
  const endOffset = entryCount * ENTRY_BYTES;
  const view = await readView(reader, offset + COUNT_BYTES, endOffset + OFFSET_BYTES);
  for (let entryOffset = 0; entryOffset < endOffset; entryOffset += ENTRY_BYTES) {
    const count = view.getUint32(entryOffset + 4, isLittleEndian);
    const isShort = view.getUint16(entryOffset + 2, isLittleEndian) === SHORT_TYPE && count <= 2;
    const value = view[isShort ? 'getUint16' : 'getUint32'](entryOffset + 8, isLittleEndian);
    entries.set(view.getUint16(entryOffset, isLittleEndian), { count, value });
  }
  return { entries, nextOffset: view.getUint32(endOffset, isLittleEndian) };
}
