import { Inflate } from 'fflate';
import type { RandomAccessReader } from '../../ports/byte-io';
import { throwIfAborted } from '../abort';
import { readDataOffset } from '../archive/entry-stream';
import type { EntryLocation } from '../archive/list-entries';
import { readByteRange } from '../byte-io';
import { hasSliceEnded, yieldToEventLoop } from '../time-slices';
import { DocumentError } from './document-error';

/** Markup inflates to about ten times this, which is parsed within one time slice. */
const INPUT_BYTES = 2048;

/** Passes on the content of an office file's part in time slices, until `isDone` returns true. */
export async function streamPart(
  archive: RandomAccessReader,
  entry: EntryLocation,
  onChunk: (bytes: Uint8Array) => void,
  { signal, isDone }: { signal: AbortSignal; isDone: () => boolean },
): Promise<void> {
  const startOffset = await readDataOffset(archive, entry);
  const endOffset = Math.min(archive.sizeBytes, startOffset + entry.compressedBytes);
  const inflater = entry.method === 'deflate' ? new Inflate(onChunk) : null;
  for (let offset = startOffset; offset < endOffset && !isDone(); offset += INPUT_BYTES) {
    if (hasSliceEnded()) await yieldToEventLoop(signal);
    throwIfAborted(signal);
    const bytes = await readByteRange(archive, offset, Math.min(INPUT_BYTES, endOffset - offset));
    try {
      if (inflater) inflater.push(bytes, offset + INPUT_BYTES >= endOffset);
      else onChunk(bytes);
    } catch (cause) {
      throw cause instanceof DocumentError ? cause : new DocumentError('malformed', { cause });
    }
  }
}
