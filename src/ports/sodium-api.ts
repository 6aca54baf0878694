export const KEY_BYTES = 32;
export const SALT_BYTES = 16;
export const AEAD_NONCE_BYTES = 24;
export const MAC_BYTES = 16;
export const HASH_STATE_BYTES = 384;
export const STREAM_STATE_BYTES = 52;
export const STREAM_HEADER_BYTES = 24;
/** One encrypted tag byte and the MAC. */
export const STREAM_OVERHEAD_BYTES = 17;
export const TAG_MESSAGE = 0;
export const TAG_FINAL = 3;

export interface KdfLimits {
  readonly opsLimit: number;
  readonly memLimitBytes: number;
}

/**
 * libsodium on caller-owned buffers, so that the caller can zero every secret. Arguments follow
 * the C order, output first. Any array may be a view with a non-zero `byteOffset`, and messages
 * may be empty. A wrong length throws. States are libsodium's structs, byte for byte.
 */
export interface SodiumApi {
  /** `randombytes_buf` */
  fillRandom(target: Uint8Array): void;
  /** `sodium_memzero` */
  zeroMemory(target: Uint8Array): void;
  /** `crypto_pwhash` with Argon2id 1.3, off the UI thread. Rejects if allocation fails. */
  derivePasswordKey(
    key: Uint8Array,
    password: Uint8Array,
    salt: Uint8Array,
    limits: KdfLimits,
  ): Promise<void>;

  /** `crypto_generichash` (BLAKE2b); `digest` and `key` are 16 to 64 bytes. */
  computeHash(digest: Uint8Array, message: Uint8Array, key: Uint8Array | null): void;
  /** `crypto_generichash_init`, unkeyed. */
  initHash(state: Uint8Array, digestBytes: number): void;
  updateHash(state: Uint8Array, message: Uint8Array): void;
  finalizeHash(state: Uint8Array, digest: Uint8Array): void;

  /** `crypto_aead_xchacha20poly1305_ietf_encrypt`; `ciphertext` is `MAC_BYTES` longer. */
  encryptAead(
    ciphertext: Uint8Array,
    message: Uint8Array,
    additionalData: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): void;
  /** Returns false if authentication fails. */
  decryptAead(
    message: Uint8Array,
    ciphertext: Uint8Array,
    additionalData: Uint8Array,
    nonce: Uint8Array,
    key: Uint8Array,
  ): boolean;

  /** `crypto_secretstream_xchacha20poly1305_init_push`; fills `state` and `header`. */
  initPush(state: Uint8Array, header: Uint8Array, key: Uint8Array): void;
  /** `ciphertext` is exactly `STREAM_OVERHEAD_BYTES` longer than `message`. */
  pushChunk(
    state: Uint8Array,
    ciphertext: Uint8Array,
    message: Uint8Array,
    additionalData: Uint8Array | null,
    tag: number,
  ): void;
  initPull(state: Uint8Array, header: Uint8Array, key: Uint8Array): void;
  /** Returns the chunk's tag, or null if authentication fails. */
  pullChunk(
    state: Uint8Array,
    message: Uint8Array,
    ciphertext: Uint8Array,
    additionalData: Uint8Array | null,
  ): number | null;

  /**
   * Native decoding, because a JavaScript decoder would dominate index loading on Hermes. Keeps
   * U+0000 and a leading U+FEFF; malformed input gives U+FFFD.
   */
  decodeUtf8(bytes: Uint8Array): string;
  /** Lower-case hexadecimal, native for the same reason. */
  encodeHex(bytes: Uint8Array): string;
}
