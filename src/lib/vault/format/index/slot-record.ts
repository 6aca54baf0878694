import type { RandomAccessReader } from '../../../../ports/byte-io';
import { STREAM_HEADER_BYTES } from '../../../../ports/sodium-api';
import { readByteRange } from '../../../byte-io';
import {
  addLengthPrefix,
  concatBytes,
  encodeUint32s,
  LENGTH_PREFIX_BYTES,
  readUint32,
} from '../bytes';
import { MESSAGE_OVERHEAD_BYTES } from '../crypto/key-ring';
import { parseUuid } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { BLOCK_BYTES } from '../vault-files';

export const SNAPSHOT_ID_OFFSET = BLOCK_BYTES;
export const SNAPSHOT_ID_BYTES = 16;
export const FIRST_SEGMENT_OFFSET = SNAPSHOT_ID_OFFSET + SNAPSHOT_ID_BYTES;
export const RECORD_OVERHEAD_BYTES = LENGTH_PREFIX_BYTES + MESSAGE_OVERHEAD_BYTES;
/** Segment index, segment count, delta offset and generation. */
export const SEGMENT_PREFIX_BYTES = 16;

/** Bounds what a damaged length can allocate. A record of two million tombstones is smaller. */
const MAX_RECORD_BYTES = 256 * 1024 * 1024;

/** Everything that a record is bound to. */
export interface RecordPosition {
  readonly snapshotId: Uint8Array;
  readonly offset: number;
  /**
   * Stream header of the previous delta, if any. It stops a delta from becoming valid again
   * after its damaged predecessor has been overwritten.
   */
  readonly previousHeader?: Uint8Array;
}

export interface SlotRecord {
  readonly plaintext: Uint8Array;
  /** The record as stored, with its length prefix. */
  readonly bytes: Uint8Array;
}

export function alignToBlock(offset: number): number {
  return Math.ceil(offset / BLOCK_BYTES) * BLOCK_BYTES;
}

export function getNextDeltaPosition(position: RecordPosition, record: Uint8Array): RecordPosition {
  return {
    snapshotId: position.snapshotId,
    offset: alignToBlock(position.offset + record.length),
    previousHeader: record.slice(LENGTH_PREFIX_BYTES, LENGTH_PREFIX_BYTES + STREAM_HEADER_BYTES),
  };
}

function encodeAdditionalData(vaultId: string, position: RecordPosition): Uint8Array {
  return concatBytes([
    parseUuid(vaultId),
    position.snapshotId,
    encodeUint32s(position.offset),
    position.previousHeader ?? new Uint8Array(),
  ]);
}

export function encryptRecord(
  { keys, vaultId }: VaultContext,
  position: RecordPosition,
  plaintext: Uint8Array,
): Uint8Array {
  const additionalData = encodeAdditionalData(vaultId, position);
  return addLengthPrefix(
    keys.encryptMessage({ purpose: 'index', id: vaultId }, plaintext, additionalData),
  );
}

/** Returns null if no authentic record starts at `position`. */
export async function readRecord(
  { keys, vaultId }: VaultContext,
  file: RandomAccessReader,
  position: RecordPosition,
): Promise<SlotRecord | null> {
  const prefix = await readByteRange(file, position.offset, LENGTH_PREFIX_BYTES);
  if (prefix.length < LENGTH_PREFIX_BYTES) return null;
  const recordBytes = LENGTH_PREFIX_BYTES + readUint32(prefix, 0);
  const maxBytes = Math.min(MAX_RECORD_BYTES, file.sizeBytes - position.offset);
  if (recordBytes < RECORD_OVERHEAD_BYTES || recordBytes > maxBytes) return null;
  const bytes = await readByteRange(file, position.offset, recordBytes);
  const plaintext = keys.decryptMessage(
    { purpose: 'index', id: vaultId },
    bytes.subarray(LENGTH_PREFIX_BYTES),
    encodeAdditionalData(vaultId, position),
  );
  return plaintext && { plaintext, bytes };
}
