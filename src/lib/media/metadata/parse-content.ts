import { createMemoryReader, readByteRange } from '../../byte-io';
import { createErrorRecorder } from '../../error-log';
import type { ContentReader } from './media-metadata';
import { HEAD_BYTES } from './photo-tags';

/**
 * Runs `parse` with the start of the content, and a reader that serves that start from memory.
 * Malformed content gives undefined; the promise rejects only if `reader` does.
 */
export async function parseContent<Result>(
  reader: ContentReader,
  parse: (reader: ContentReader, head: Uint8Array) => Promise<Result>,
): Promise<Result | undefined> {
  const { sizeBytes } = reader;
  const head = await readByteRange(reader, 0, Math.min(sizeBytes, HEAD_BYTES));
  const headReader = createMemoryReader(head);
  // The parsers report a failed read as malformed content, so failures are recorded here.
  const readErrors: unknown[] = [];

  async function readRange(offset: number, target: Uint8Array): Promise<number> {
    if (!(offset >= 0 && offset < sizeBytes)) return 0;
    const isInHead = Math.min(offset + target.length, sizeBytes) <= head.length;
    try {
      return await (isInHead ? headReader : reader).readRange(offset, target);
    } catch (error) {
      readErrors.push(error);
      throw error;
    }
  }

  const result = await parse({ sizeBytes, readRange }, head).catch(
    createErrorRecorder('parseContent'),
  );
  if (readErrors.length > 0) throw readErrors[0];
  return result;
}
