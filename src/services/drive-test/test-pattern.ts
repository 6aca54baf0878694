import { AEAD_NONCE_BYTES, KEY_BYTES, MAC_BYTES, type SodiumApi } from '../../ports/sodium-api';

export const BLOCK_BYTES = 1024 * 1024;

const NO_ADDITIONAL_DATA = new Uint8Array();

export interface TestPattern {
  fillBlock(block: Uint8Array, blockIndex: number): void;
  isBlockIntact(block: Uint8Array, blockIndex: number): boolean;
}

/**
 * Each block is zeros encrypted under a random seed, with its index as the nonce. No two are
 * alike or compressible, and libsodium generates and checks them far faster than JavaScript could.
 */
export function createTestPattern(sodium: SodiumApi): TestPattern {
  const seed = new Uint8Array(KEY_BYTES);
  sodium.fillRandom(seed);
  const message = new Uint8Array(BLOCK_BYTES - MAC_BYTES);
  function getNonce(blockIndex: number): Uint8Array {
    const nonce = new Uint8Array(AEAD_NONCE_BYTES);
    new DataView(nonce.buffer).setUint32(0, blockIndex);
    return nonce;
  }
  return {
    fillBlock: (block, blockIndex) =>
      sodium.encryptAead(block, message, NO_ADDITIONAL_DATA, getNonce(blockIndex), seed),
    isBlockIntact: (block, blockIndex) =>
      sodium.decryptAead(message, block, NO_ADDITIONAL_DATA, getNonce(blockIndex), seed),
  };
}
