import type { RandomAccessReader } from '../../../../ports/byte-io';
import { readByteRange, runAndClose } from '../../../byte-io';
import { readUint32 } from '../bytes';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, type SlotFile } from '../vault-files';
import {
  FIRST_SEGMENT_OFFSET,
  getNextDeltaPosition,
  readRecord,
  SEGMENT_PREFIX_BYTES,
  SNAPSHOT_ID_BYTES,
  SNAPSHOT_ID_OFFSET,
  type RecordPosition,
} from './slot-record';

/** What appending to a valid slot requires. */
export interface SlotCursor {
  readonly deltaOffset: number;
  readonly nextDelta: RecordPosition;
}

/** The first segment and the deltas. The slot is valid only if the other segments are too. */
export interface SlotHead extends SlotCursor {
  readonly path: SlotFile;
  readonly generation: number;
  readonly segmentCount: number;
  readonly firstSegment: Uint8Array;
  readonly secondSegmentOffset: number;
  readonly deltas: readonly Uint8Array[];
}

async function runWithSlot<Result>(
  { storage }: VaultContext,
  path: SlotFile,
  bypassCache: boolean,
  task: (file: RandomAccessReader) => Promise<Result>,
): Promise<Result | null> {
  const file = await ignoreStorageError(storage.readFile(path, { bypassCache }), 'notFound');
  return file && runAndClose(file, task);
}

/** Returns null if the slot is missing or its first segment is not authentic. */
export function readSlotHead(
  context: VaultContext,
  path: SlotFile,
  bypassCache = false,
): Promise<SlotHead | null> {
  return runWithSlot(context, path, bypassCache, async (file) => {
    const snapshotId = await readByteRange(file, SNAPSHOT_ID_OFFSET, SNAPSHOT_ID_BYTES);
    const segment = await readRecord(context, file, { snapshotId, offset: FIRST_SEGMENT_OFFSET });
    if (!segment || segment.plaintext.length < SEGMENT_PREFIX_BYTES) return null;

    const deltaOffset = readUint32(segment.plaintext, 8);
    const deltas: Uint8Array[] = [];
    let nextDelta: RecordPosition = { snapshotId, offset: deltaOffset };
    for (let delta; (delta = await readRecord(context, file, nextDelta));) {
      deltas.push(delta.plaintext);
      nextDelta = getNextDeltaPosition(nextDelta, delta.bytes);
    }
    return {
      path,
      generation: readUint32(segment.plaintext, 12) + deltas.length,
      segmentCount: readUint32(segment.plaintext, 4),
      firstSegment: segment.plaintext.subarray(SEGMENT_PREFIX_BYTES),
      secondSegmentOffset: FIRST_SEGMENT_OFFSET + segment.bytes.length,
      deltaOffset,
      deltas,
      nextDelta,
    };
  });
}

/** Passes every segment after the first to `onSegment`. Returns whether all are authentic. */
export async function readRemainingSegments(
  context: VaultContext,
  head: SlotHead,
  onSegment: (segment: Uint8Array) => void,
  bypassCache = false,
): Promise<boolean> {
  if (head.segmentCount === 1) return true;
  const isComplete = await runWithSlot(context, head.path, bypassCache, async (file) => {
    const { snapshotId } = head.nextDelta;
    let offset = head.secondSegmentOffset;
    for (let segmentIndex = 1; segmentIndex < head.segmentCount; segmentIndex++) {
      const record = await readRecord(context, file, { snapshotId, offset });
      if (
        !record ||
        record.plaintext.length < SEGMENT_PREFIX_BYTES ||
        readUint32(record.plaintext, 0) !== segmentIndex ||
        readUint32(record.plaintext, 4) !== head.segmentCount
      ) {
        return false;
      }
      onSegment(record.plaintext.subarray(SEGMENT_PREFIX_BYTES));
      offset += record.bytes.length;
    }
    return true;
  });
  return isComplete === true;
}

/** Authenticates a whole slot as the device has it, and checks that it holds `generation`. */
export async function verifySlot(
  context: VaultContext,
  path: SlotFile,
  generation: number,
): Promise<boolean> {
  const head = await readSlotHead(context, path, true);
  return head?.generation === generation && readRemainingSegments(context, head, () => {}, true);
}
