import { HASH_STATE_BYTES, type SodiumApi } from '../../../../ports/sodium-api';

export const CONTENT_HASH_BYTES = 32;

export interface ContentHasher {
  readonly updateHash: (bytes: Uint8Array) => void;
  /** Returns the `contentHash`. */
  readonly finalizeHash: () => string;
}

export function createContentHasher(sodium: SodiumApi): ContentHasher {
  const state = new Uint8Array(HASH_STATE_BYTES);
  sodium.initHash(state, CONTENT_HASH_BYTES);
  return {
    updateHash: (bytes) => sodium.updateHash(state, bytes),
    finalizeHash() {
      const digest = new Uint8Array(CONTENT_HASH_BYTES);
      sodium.finalizeHash(state, digest);
      return sodium.encodeHex(digest);
    },
  };
}
