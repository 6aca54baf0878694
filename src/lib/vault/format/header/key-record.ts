import * as z from 'zod';
import type { KdfLimits, SodiumApi } from '../../../../ports/sodium-api';
import { encodeUint32s, readUint32 } from '../bytes';
import { formatUuid, parseUuid } from '../crypto/uuid';
import { VaultError } from '../../model/vault-error';
import { encodeBlock, isValidBlock } from './checksummed-block';

const MAGIC = 'KEEPSTCK';
const FORMAT_VERSION = 2;
const VERSION_OFFSET = 8;
export const MIN_ERASE_THRESHOLD = 5;
export const MAX_ERASE_THRESHOLD = 20;

export interface KeyRecord {
  readonly sequence: number;
  readonly vaultId: string;
  readonly kdfSalt: Uint8Array;
  readonly kdfLimits: KdfLimits;
  readonly wrappedMasterKeyNonce: Uint8Array;
  readonly wrappedMasterKey: Uint8Array;
  /** Identifies the master key when it comes from the fingerprint key store. */
  readonly keyCheck: Uint8Array;
  readonly eraseThreshold: number | null;
}

const rangeSchema = z.object({
  kdfLimits: z.object({
    opsLimit: z.int().min(1).max(16),
    memLimitBytes: z
      .int()
      .min(8 * 1024)
      .max(1024 * 1024 * 1024),
  }),
  eraseThreshold: z.int().min(MIN_ERASE_THRESHOLD).max(MAX_ERASE_THRESHOLD).nullable(),
});

export function encodeKeyRecord(sodium: SodiumApi, record: KeyRecord): Uint8Array {
  const { error } = rangeSchema.safeParse(record);
  if (error) throw new VaultError('invalidChange', z.prettifyError(error));
  return encodeBlock(sodium, MAGIC, [
    encodeUint32s(FORMAT_VERSION, record.sequence),
    parseUuid(record.vaultId),
    record.kdfSalt,
    encodeUint32s(record.kdfLimits.opsLimit, record.kdfLimits.memLimitBytes),
    record.wrappedMasterKeyNonce,
    record.wrappedMasterKey,
    record.keyCheck,
    encodeUint32s(record.eraseThreshold ?? 0),
  ]);
}

/** Returns null for a damaged block; throws for an intact one of a later format. */
export function decodeKeyRecord(sodium: SodiumApi, block: Uint8Array): KeyRecord | null {
  if (!isValidBlock(sodium, MAGIC, block)) return null;
  const formatVersion = readUint32(block, VERSION_OFFSET);
  if (formatVersion < 1 || formatVersion > FORMAT_VERSION) {
    throw new VaultError('unsupportedVersion', `formatVersion ${formatVersion} is not supported`);
  }
  const record: KeyRecord = {
    sequence: readUint32(block, 12),
    vaultId: formatUuid(sodium, block.subarray(16, 32)),
    kdfSalt: block.slice(32, 48),
    kdfLimits: { opsLimit: readUint32(block, 48), memLimitBytes: readUint32(block, 52) },
    wrappedMasterKeyNonce: block.slice(56, 80),
    wrappedMasterKey: block.slice(80, 128),
    keyCheck: block.slice(128, 144),
    eraseThreshold: readUint32(block, 144) || null,
  };
  return rangeSchema.safeParse(record).success ? record : null;
}

/** `block` is a valid key record. */
export function isPreviousFormat(block: Uint8Array): boolean {
  return readUint32(block, VERSION_OFFSET) < FORMAT_VERSION;
}
