import type { RandomAccessReader } from '../../../../ports/byte-io';
import { STREAM_HEADER_BYTES } from '../../../../ports/sodium-api';
import { readByteRange } from '../../../byte-io';
import { VaultError } from '../../model/vault-error';
import {
  addLengthPrefix,
  concatBytes,
  encodeUint32s,
  LENGTH_PREFIX_BYTES,
  readUint32,
} from '../bytes';
import { MESSAGE_OVERHEAD_BYTES } from '../crypto/key-ring';
import { createRandomBytes, parseUuid } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { BLOCK_BYTES } from '../vault-files';

export const SNAPSHOT_ID_OFFSET = BLOCK_BYTES;
export const SNAPSHOT_ID_BYTES = 16;
/** The root record, or the first segment of format 1. */
export const FIRST_RECORD_OFFSET = SNAPSHOT_ID_OFFSET + SNAPSHOT_ID_BYTES;
export const ROOT_KEY_ID = 'root';
/** The snapshot id and the root record. */
export const ROOT_SECTOR_BYTES = 512;

const KEY_ID_BYTES = 16;
const RECORD_OVERHEAD_BYTES = LENGTH_PREFIX_BYTES + MESSAGE_OVERHEAD_BYTES;
/** Bounds what a damaged length can allocate. A record of two million tombstones is smaller. */
const MAX_RECORD_BYTES = 256 * 1024 * 1024;

/** Everything that a record is bound to. */
export interface RecordPosition {
  readonly keyId: string;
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

/** Where a segment is stored, and the secret that its key is derived from. */
export interface Extent {
  readonly offset: number;
  readonly byteLength: number;
  readonly keyId: string;
}

/** A key id is stored only under the root, so whatever a new root omits becomes undecryptable. */
export function createKeyId({ sodium }: VaultContext): string {
  return sodium.encodeHex(createRandomBytes(sodium, KEY_ID_BYTES));
}

export function alignToBlock(offset: number): number {
  return Math.ceil(offset / BLOCK_BYTES) * BLOCK_BYTES;
}

export function getNextDeltaPosition(position: RecordPosition, record: Uint8Array): RecordPosition {
  return {
    ...position,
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
    keys.encryptMessage({ purpose: 'index', id: position.keyId }, plaintext, additionalData),
  );
}

/** Returns null if no authentic record starts at `position`. */
export async function readRecord(
  { keys, vaultId }: VaultContext,
  file: RandomAccessReader,
  position: RecordPosition,
): Promise<SlotRecord | null> {
  const block = await readByteRange(file, position.offset, BLOCK_BYTES);
  if (block.length < LENGTH_PREFIX_BYTES) return null;
  const recordBytes = LENGTH_PREFIX_BYTES + readUint32(block, 0);
  const maxBytes = Math.min(MAX_RECORD_BYTES, file.sizeBytes - position.offset);
  if (recordBytes < RECORD_OVERHEAD_BYTES || recordBytes > maxBytes) return null;
  const bytes =
    recordBytes <= block.length
      ? block.subarray(0, recordBytes)
      : await readByteRange(file, position.offset, recordBytes);
  const plaintext = keys.decryptMessage(
    { purpose: 'index', id: position.keyId },
    bytes.subarray(LENGTH_PREFIX_BYTES),
    encodeAdditionalData(vaultId, position),
  );
  return plaintext && { plaintext, bytes };
}

export function encryptSegment(
  { keys, vaultId }: VaultContext,
  keyId: string,
  plaintext: Uint8Array,
): Uint8Array {
  return keys.encryptMessage({ purpose: 'index', id: keyId }, plaintext, parseUuid(vaultId));
}

/** Throws `indexDamaged` if the segment is authentic in none of `files`. */
export async function readSegment(
  { keys, vaultId }: VaultContext,
  files: readonly RandomAccessReader[],
  { offset, byteLength, keyId }: Extent,
): Promise<Uint8Array> {
  const label = { purpose: 'index', id: keyId } as const;
  for (const file of files) {
    const message = await readByteRange(file, offset, byteLength);
    const plaintext = keys.decryptMessage(label, message, parseUuid(vaultId));
    if (plaintext) return plaintext;
  }
  throw new VaultError('indexDamaged', `segment at ${offset} is not authentic`);
}

/** For authentic bytes, which are never damage: what cannot be decoded is from a later release. */
export function decodeAuthenticData<Result>(decodeData: () => Result): Result {
  try {
    return decodeData();
  } catch (cause) {
    throw new VaultError('unsupportedVersion', 'authentic index data is not understood', { cause });
  }
}
