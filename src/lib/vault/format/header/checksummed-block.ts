import type { SodiumApi } from '../../../../ports/sodium-api';
import { concatBytes, encodeUtf8 } from '../bytes';
import { BLOCK_BYTES } from '../vault-files';

// Fields and checksum share one 512-byte sector, so a write torn between sectors is harmless.
const CHECKSUM_OFFSET = 480;
const CHECKSUM_END_OFFSET = 512;

function computeChecksum(sodium: SodiumApi, block: Uint8Array): Uint8Array {
  const checksum = new Uint8Array(CHECKSUM_END_OFFSET - CHECKSUM_OFFSET);
  sodium.computeHash(checksum, block.subarray(0, CHECKSUM_OFFSET), null);
  return checksum;
}

export function encodeBlock(
  sodium: SodiumApi,
  magic: string,
  fields: readonly Uint8Array[],
): Uint8Array {
  const block = new Uint8Array(BLOCK_BYTES);
  block.set(concatBytes([encodeUtf8(magic), ...fields]));
  block.set(computeChecksum(sodium, block), CHECKSUM_OFFSET);
  return block;
}

export function isValidBlock(sodium: SodiumApi, magic: string, block: Uint8Array): boolean {
  return (
    block.length === BLOCK_BYTES &&
    sodium.decodeUtf8(block.subarray(0, magic.length)) === magic &&
    sodium.encodeHex(computeChecksum(sodium, block)) ===
      sodium.encodeHex(block.subarray(CHECKSUM_OFFSET, CHECKSUM_END_OFFSET))
  );
}
