import type { WritableFile } from '../../../../ports/vault-storage';
import { concatBytes, encodeUint32s } from '../bytes';
import { createRandomBytes } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, writeZeros } from '../vault-files';
import type { SlotCursor } from './slot-reader';
import {
  alignToBlock,
  encryptRecord,
  FIRST_SEGMENT_OFFSET,
  getNextDeltaPosition,
  RECORD_OVERHEAD_BYTES,
  SEGMENT_PREFIX_BYTES,
  SNAPSHOT_ID_BYTES,
  SNAPSHOT_ID_OFFSET,
} from './slot-record';
import type { Snapshot } from './snapshot';

/**
 * Replaces everything after the key record replica, which must exist. Unless `shouldResize` is
 * set, the file changes size only if the snapshot does not fit.
 */
export async function writeSnapshot(
  context: VaultContext,
  file: WritableFile,
  snapshot: Snapshot,
  shouldResize: boolean,
): Promise<SlotCursor> {
  const { segmentCount, generation } = snapshot;
  const snapshotId = createRandomBytes(context.sodium, SNAPSHOT_ID_BYTES);
  const encryptSegment = (segmentIndex: number, offset: number, deltaOffset: number): Uint8Array =>
    encryptRecord(
      context,
      { snapshotId, offset },
      concatBytes([
        encodeUint32s(segmentIndex, segmentCount, deltaOffset, generation),
        snapshot.getSegment(segmentIndex),
      ]),
    );

  // The first segment records where the others end, so it is written last.
  let offset =
    FIRST_SEGMENT_OFFSET +
    RECORD_OVERHEAD_BYTES +
    SEGMENT_PREFIX_BYTES +
    snapshot.getSegment(0).length;
  await writeZeros(file, SNAPSHOT_ID_OFFSET, offset);
  for (let segmentIndex = 1; segmentIndex < segmentCount; segmentIndex++) {
    const record = encryptSegment(segmentIndex, offset, 0);
    await file.writeRange(offset, record);
    offset += record.length;
  }
  const deltaOffset = alignToBlock(offset);
  const preferredBytes = deltaOffset + context.limits.deltaBytes + snapshot.reserveBytes;
  await writeZeros(file, offset, file.sizeBytes);
  if (shouldResize) {
    const extension = writeZeros(file, Math.max(offset, file.sizeBytes), preferredBytes);
    await ignoreStorageError(extension, 'driveFull');
  }
  // Once the new snapshot is valid nothing would zero the old records again, so they go first.
  await file.syncFile();

  if (shouldResize && file.sizeBytes > preferredBytes) await file.truncateFile(preferredBytes);
  const firstRecord = encryptSegment(0, FIRST_SEGMENT_OFFSET, deltaOffset);
  await file.writeRange(SNAPSHOT_ID_OFFSET, concatBytes([snapshotId, firstRecord]));
  await file.syncFile();
  return { deltaOffset, nextDelta: { snapshotId, offset: deltaOffset } };
}

/** Extends the slot so that `delta` fits with `reserveBytes` to spare. */
export function reserveDeltaSpace(
  file: WritableFile,
  cursor: SlotCursor,
  delta: Uint8Array,
  reserveBytes: number,
): Promise<void> {
  const endOffset = alignToBlock(cursor.nextDelta.offset + RECORD_OVERHEAD_BYTES + delta.length);
  return writeZeros(file, file.sizeBytes, endOffset + reserveBytes);
}

export async function appendDelta(
  context: VaultContext,
  file: WritableFile,
  { deltaOffset, nextDelta }: SlotCursor,
  delta: Uint8Array,
): Promise<SlotCursor> {
  const record = encryptRecord(context, nextDelta, delta);
  await file.writeRange(nextDelta.offset, record);
  await file.syncFile();
  return { deltaOffset, nextDelta: getNextDeltaPosition(nextDelta, record) };
}
