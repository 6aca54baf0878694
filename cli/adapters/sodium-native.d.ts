// @types/sodium-native describes version 2, whose states and tags differ from version 5's.
declare module 'sodium-native' {
  type Bytes = Uint8Array;

  const sodium: {
    readonly crypto_pwhash_ALG_ARGON2ID13: number;
    randombytes_buf(target: Bytes): void;
    sodium_malloc(sizeBytes: number): Buffer;
    sodium_memzero(target: Bytes): void;
    crypto_pwhash_async(
      key: Bytes,
      password: Bytes,
      salt: Bytes,
      opsLimit: number,
      memLimit: number,
      algorithm: number,
    ): Promise<void>;
    crypto_generichash(digest: Bytes, message: Bytes, key: Bytes | null): void;
    crypto_generichash_init(state: Bytes, key: null, digestBytes: number): void;
    crypto_generichash_update(state: Bytes, message: Bytes): void;
    crypto_generichash_final(state: Bytes, digest: Bytes): void;
    crypto_aead_xchacha20poly1305_ietf_encrypt(
      ciphertext: Bytes,
      message: Bytes,
      additionalData: Bytes,
      secretNonce: null,
      nonce: Bytes,
      key: Bytes,
    ): number;
    crypto_aead_xchacha20poly1305_ietf_decrypt(
      message: Bytes,
      secretNonce: null,
      ciphertext: Bytes,
      additionalData: Bytes,
      nonce: Bytes,
      key: Bytes,
    ): number;
    crypto_secretstream_xchacha20poly1305_init_push(state: Bytes, header: Bytes, key: Bytes): void;
    crypto_secretstream_xchacha20poly1305_init_pull(state: Bytes, header: Bytes, key: Bytes): void;
    crypto_secretstream_xchacha20poly1305_push(
      state: Bytes,
      ciphertext: Bytes,
      message: Bytes,
      additionalData: Bytes | null,
      tag: number,
    ): number;
    crypto_secretstream_xchacha20poly1305_pull(
      state: Bytes,
      message: Bytes,
      tag: Bytes,
      ciphertext: Bytes,
      additionalData: Bytes | null,
    ): number;
  };
  export default sodium;
}
