import sodium from 'sodium-native';

import type { SodiumApi } from '../../src/ports/sodium-api';

/** sodium-native throws an AssertionError for a wrong length and an Error for a wrong MAC. */
function tryDecrypt(decrypt: () => void): boolean {
  try {
    decrypt();
    return true;
  } catch (error) {
    if ((error as Error).name === 'AssertionError') throw error;
    return false;
  }
}

function toBufferView(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function createNodeSodium(): SodiumApi {
  const pulledTag = new Uint8Array(1);
  return {
    fillRandom: (target) => sodium.randombytes_buf(target),
    zeroMemory: (target) => sodium.sodium_memzero(target),
    async derivePasswordKey(key, password, salt, { opsLimit, memLimitBytes }) {
      const algorithm = sodium.crypto_pwhash_ALG_ARGON2ID13;
      await sodium.crypto_pwhash_async(key, password, salt, opsLimit, memLimitBytes, algorithm);
    },

    computeHash: (digest, message, key) => sodium.crypto_generichash(digest, message, key),
    initHash: (state, digestBytes) => sodium.crypto_generichash_init(state, null, digestBytes),
    updateHash: (state, message) => sodium.crypto_generichash_update(state, message),
    finalizeHash: (state, digest) => sodium.crypto_generichash_final(state, digest),

    encryptAead(ciphertext, message, additionalData, nonce, key) {
      sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
        ciphertext,
        message,
        additionalData,
        null,
        nonce,
        key,
      );
    },
    decryptAead: (message, ciphertext, additionalData, nonce, key) =>
      tryDecrypt(() =>
        sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
          message,
          null,
          ciphertext,
          additionalData,
          nonce,
          key,
        ),
      ),

    initPush: (state, header, key) =>
      sodium.crypto_secretstream_xchacha20poly1305_init_push(state, header, key),
    pushChunk(state, ciphertext, message, additionalData, tag) {
      sodium.crypto_secretstream_xchacha20poly1305_push(
        state,
        ciphertext,
        message,
        additionalData,
        tag,
      );
    },
    initPull: (state, header, key) =>
      sodium.crypto_secretstream_xchacha20poly1305_init_pull(state, header, key),
    pullChunk(state, message, ciphertext, additionalData) {
      const isAuthentic = tryDecrypt(() =>
        sodium.crypto_secretstream_xchacha20poly1305_pull(
          state,
          message,
          pulledTag,
          ciphertext,
          additionalData,
        ),
      );
      return isAuthentic ? pulledTag[0]! : null;
    },

    decodeUtf8: (bytes) => toBufferView(bytes).toString('utf8'),
    encodeHex: (bytes) => toBufferView(bytes).toString('hex'),
  };
}
