import { fromHex } from '@exodus/bytes/hex.js';
import type { SodiumApi } from '../../../../ports/sodium-api';

export const UUID_BYTES = 16;
export const UUID_PATTERN = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

export function formatUuid(sodium: SodiumApi, bytes: Uint8Array): string {
  return sodium.encodeHex(bytes).replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

export function parseUuid(uuid: string): Uint8Array {
  return fromHex(uuid.replaceAll('-', ''));
}

export function createRandomBytes(sodium: SodiumApi, length: number): Uint8Array {
  const bytes = new Uint8Array(length);
  sodium.fillRandom(bytes);
  return bytes;
}

/** Overwrites the version and variant bits of `bytes`. */
export function formatVersion4Uuid(sodium: SodiumApi, bytes: Uint8Array): string {
  bytes[6] = (bytes[6]! & 0x0f) | 0x40;
  bytes[8] = (bytes[8]! & 0x3f) | 0x80;
  return formatUuid(sodium, bytes);
}

/** Uses libsodium's generator; Hermes has no `crypto.randomUUID`. */
export function createUuid(sodium: SodiumApi): string {
  return formatVersion4Uuid(sodium, createRandomBytes(sodium, UUID_BYTES));
}
