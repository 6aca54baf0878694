import { toHex } from '@exodus/bytes/hex.js';

import {
  AEAD_NONCE_BYTES,
  HASH_STATE_BYTES,
  KEY_BYTES,
  MAC_BYTES,
  SALT_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  STREAM_STATE_BYTES,
  type SodiumApi,
} from '../../src/ports/sodium-api';
import { loadWasmCall, type WasmCall } from './sodium-wasm-call';

const AEAD = 'crypto_aead_xchacha20poly1305_ietf';
const STREAM = 'crypto_secretstream_xchacha20poly1305';
const ARGON2ID13 = 2;
const MIN_HASH_BYTES = 16;
const MAX_HASH_BYTES = 64;
/** The limit of one `getRandomValues` call. */
const MAX_RANDOM_BYTES = 65_536;
const PAINT_DELAY_MS = 30;

function checkLength(
  name: string,
  bytes: Uint8Array,
  minLength: number,
  maxLength = minLength,
): Uint8Array {
  if (bytes.length < minLength || bytes.length > maxLength) {
    throw new RangeError(`${name} has ${bytes.length} bytes, outside ${minLength} to ${maxLength}`);
  }
  return bytes;
}

/** A pointer and its `unsigned long long` length, which WebAssembly takes as two 32-bit halves. */
function toBufferArguments(bytes: Uint8Array | null): [Uint8Array | null, number, number] {
  return [bytes, bytes?.length ?? 0, 0];
}

function toHashState(state: Uint8Array): { output: Uint8Array } {
  return { output: checkLength('state', state, HASH_STATE_BYTES) };
}

function toStreamState(state: Uint8Array): { output: Uint8Array } {
  return { output: checkLength('state', state, STREAM_STATE_BYTES) };
}

export async function createBrowserSodium(): Promise<SodiumApi> {
  const call = await loadWasmCall();
  const callChecked = (...parameters: Parameters<WasmCall>): void => {
    const status = call(...parameters);
    if (status !== 0) throw new Error(`${parameters[0]} returned ${status}`);
  };
  const decoder = new TextDecoder('utf-8', { ignoreBOM: true });

  return {
    fillRandom(target) {
      // libsodium's own generator calls the same function, once per byte.
      for (let offset = 0; offset < target.length; offset += MAX_RANDOM_BYTES) {
        crypto.getRandomValues(
          target.subarray(offset, offset + MAX_RANDOM_BYTES) as Uint8Array<ArrayBuffer>,
        );
      }
    },
    zeroMemory(target) {
      target.fill(0);
    },
    async derivePasswordKey(key, password, salt, { opsLimit, memLimitBytes }) {
      checkLength('salt', salt, SALT_BYTES);
      // Argon2id blocks the page, so let it paint its busy state first.
      await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
      callChecked(
        'crypto_pwhash',
        { output: key },
        key.length,
        0,
        ...toBufferArguments(password),
        salt,
        opsLimit,
        0,
        memLimitBytes,
        ARGON2ID13,
      );
    },

    computeHash(digest, message, key) {
      checkLength('digest', digest, MIN_HASH_BYTES, MAX_HASH_BYTES);
      if (key) checkLength('key', key, MIN_HASH_BYTES, MAX_HASH_BYTES);
      callChecked(
        'crypto_generichash',
        { output: digest },
        digest.length,
        ...toBufferArguments(message),
        key,
        key?.length ?? 0,
      );
    },
    initHash(state, digestBytes) {
      callChecked('crypto_generichash_init', toHashState(state), null, 0, digestBytes);
    },
    updateHash(state, message) {
      callChecked('crypto_generichash_update', toHashState(state), ...toBufferArguments(message));
    },
    finalizeHash(state, digest) {
      checkLength('digest', digest, MIN_HASH_BYTES, MAX_HASH_BYTES);
      callChecked(
        'crypto_generichash_final',
        toHashState(state),
        { output: digest },
        digest.length,
      );
    },

    encryptAead(ciphertext, message, additionalData, nonce, key) {
      callChecked(
        `${AEAD}_encrypt`,
        { output: checkLength('ciphertext', ciphertext, message.length + MAC_BYTES) },
        null,
        ...toBufferArguments(message),
        ...toBufferArguments(additionalData),
        null,
        checkLength('nonce', nonce, AEAD_NONCE_BYTES),
        checkLength('key', key, KEY_BYTES),
      );
    },
    decryptAead(message, ciphertext, additionalData, nonce, key) {
      const status = call(
        `${AEAD}_decrypt`,
        { output: message },
        null,
        null,
        ...toBufferArguments(checkLength('ciphertext', ciphertext, message.length + MAC_BYTES)),
        ...toBufferArguments(additionalData),
        checkLength('nonce', nonce, AEAD_NONCE_BYTES),
        checkLength('key', key, KEY_BYTES),
      );
      return status === 0;
    },

    initPush(state, header, key) {
      checkLength('header', header, STREAM_HEADER_BYTES);
      checkLength('key', key, KEY_BYTES);
      callChecked(`${STREAM}_init_push`, toStreamState(state), { output: header }, key);
    },
    pushChunk(state, ciphertext, message, additionalData, tag) {
      checkLength('ciphertext', ciphertext, message.length + STREAM_OVERHEAD_BYTES);
      callChecked(
        `${STREAM}_push`,
        toStreamState(state),
        { output: ciphertext },
        null,
        ...toBufferArguments(message),
        ...toBufferArguments(additionalData),
        tag,
      );
    },
    initPull(state, header, key) {
      checkLength('header', header, STREAM_HEADER_BYTES);
      checkLength('key', key, KEY_BYTES);
      callChecked(`${STREAM}_init_pull`, toStreamState(state), header, key);
    },
    pullChunk(state, message, ciphertext, additionalData) {
      checkLength('ciphertext', ciphertext, message.length + STREAM_OVERHEAD_BYTES);
      const tag = new Uint8Array(1);
      const status = call(
        `${STREAM}_pull`,
        toStreamState(state),
        { output: message },
        null,
        { output: tag },
        ...toBufferArguments(ciphertext),
        ...toBufferArguments(additionalData),
      );
      return status === 0 ? tag[0]! : null;
    },

    decodeUtf8: (bytes) => decoder.decode(bytes),
    encodeHex: (bytes) => toHex(bytes),
  };
}
