import { fromBase64 } from '@exodus/bytes/base64.js';
import { fromHex } from '@exodus/bytes/hex.js';
import {
  AEAD_NONCE_BYTES,
  HASH_STATE_BYTES,
  KEY_BYTES,
  MAC_BYTES,
  SALT_BYTES,
  STREAM_HEADER_BYTES,
  STREAM_OVERHEAD_BYTES,
  STREAM_STATE_BYTES,
  TAG_FINAL,
  type SodiumApi,
} from '../../ports/sodium-api';
import { assertEqual, assertThrows, type Contract } from './contract';
import { SODIUM_STREAM_CASES } from './sodium-stream-cases';
import { allocateBytes, createSequence, encodeAscii, flipBit } from './sodium-support';

const MIN_KDF_LIMITS = { opsLimit: 1, memLimitBytes: 8192 };

const UTF8_CASES = {
  '': '',
  '610062': 'a\0b',
  efbbbf61: '\ufeffa',
  '7fc280dfbfe0a080efbfbf': '\x7f\x80\u07ff\u0800\uffff',
  ed9fbfee8080: '\ud7ff\ue000',
  f0908080f48fbfbf: '\u{10000}\u{10ffff}',
  '00c3a965cc8122275c0a': '\0\u00e9e\u0301"\'\\\n',
  '618062ff': 'a\ufffdb\ufffd',
  // Truncated, overlong, surrogate and out-of-range sequences.
  e28261f09f98: '\ufffda\ufffd',
  c080e09f80f08f8080: '\ufffd'.repeat(9),
  eda080: '\ufffd'.repeat(3),
  f4908080: '\ufffd'.repeat(4),
};

/** For each method, valid arguments and the indexes of those whose length is fixed. */
export function createValidCalls(sodium: SodiumApi): [keyof SodiumApi, unknown[], number[]][] {
  const hashState = allocateBytes(HASH_STATE_BYTES);
  sodium.initHash(hashState, 32);
  const [key, salt, nonce, state, header, message, ciphertext, chunk] = [
    KEY_BYTES,
    SALT_BYTES,
    AEAD_NONCE_BYTES,
    STREAM_STATE_BYTES,
    STREAM_HEADER_BYTES,
    4,
    4 + MAC_BYTES,
    4 + STREAM_OVERHEAD_BYTES,
  ].map(allocateBytes);
  const additionalData = allocateBytes(2);
  return [
    ['derivePasswordKey', [key, message, salt, MIN_KDF_LIMITS], [2]],
    ['initHash', [hashState, 32], [0]],
    ['updateHash', [hashState, message], [0]],
    ['finalizeHash', [hashState, allocateBytes(32)], [0]],
    ['encryptAead', [ciphertext, message, additionalData, nonce, key], [0, 1, 3, 4]],
    ['decryptAead', [message, ciphertext, additionalData, nonce, key], [0, 1, 3, 4]],
    ['initPush', [state, header, key], [0, 1, 2]],
    ['pushChunk', [state, chunk, message, additionalData, TAG_FINAL], [0, 1, 2]],
    ['initPull', [state, header, key], [0, 1, 2]],
    ['pullChunk', [state, message, chunk, additionalData], [0, 1, 2]],
  ];
}

/** Run each group through `addOffsetViews`. */
export const SODIUM_CASES = {
  stream: SODIUM_STREAM_CASES,

  random: {
    'fillRandom and zeroMemory cover the whole array'(sodium) {
      const target = allocateBytes(70_000);
      sodium.fillRandom(target);
      const blocks = new Set([allocateBytes(16).join()]);
      for (let offset = 0; offset < target.length; offset += 16) {
        blocks.add(target.subarray(offset, offset + 16).join());
      }
      assertEqual(blocks.size - 1, target.length / 16, 'distinct non-zero blocks');
      sodium.zeroMemory(target);
      assertEqual(target, allocateBytes(target.length));
      sodium.fillRandom(allocateBytes(0));
      sodium.zeroMemory(allocateBytes(0));
    },
  },

  argon2id: {
    async 'Argon2id matches the vectors in libsodium, test/default/pwhash_argon2id.c'(sodium) {
      const vectors = [
        ['', 'bA81arsiXysd3WbTRzmEOw', 2, 4882, 'Nm8QBM+7RH1DXo9rvp5cwKEOOOfD2g6JuxlXihoNcpE'],
        [
          '^T5H$JYt39n%K*j:W]!1s?vg!:jGi]Ax?..l7[p0v:1jHTpla9;]bUN;?bWyCbtqg ',
          'PkEgMTYtYnl0ZXMgc2FsdA',
          19,
          4096,
          'ltB/ue1kPtBMBGfsysMpPigE6hiNEKZ9vs8vLNVDQGA',
        ],
      ] as const;
      for (const [password, salt, opsLimit, memLimitKib, expectedKey] of vectors) {
        const key = allocateBytes(KEY_BYTES);
        const limits = { opsLimit, memLimitBytes: memLimitKib * 1024 };
        await sodium.derivePasswordKey(key, encodeAscii(password), fromBase64(salt), limits);
        assertEqual(key, fromBase64(expectedKey));
      }
    },

    async 'concurrent Argon2id derivations equal sequential ones'(sodium) {
      const deriveKey = async (password: string): Promise<string> => {
        const key = allocateBytes(KEY_BYTES);
        await sodium.derivePasswordKey(
          key,
          encodeAscii(password),
          allocateBytes(SALT_BYTES),
          MIN_KDF_LIMITS,
        );
        return key.join();
      };
      const passwords = ['a', 'a\0b', 'a\0c'];
      const keys = await Promise.all(passwords.map(deriveKey));
      assertEqual(new Set(keys).size, passwords.length, 'distinct keys');
      for (const [index, password] of passwords.entries()) {
        assertEqual(keys[index], await deriveKey(password));
      }
    },

    async 'Argon2id rejects limits and key lengths below the minimum'(sodium) {
      for (const [keyBytes, limits] of [
        [KEY_BYTES, { ...MIN_KDF_LIMITS, opsLimit: 0 }],
        [KEY_BYTES, { ...MIN_KDF_LIMITS, memLimitBytes: 8191 }],
        [15, MIN_KDF_LIMITS],
      ] as const) {
        const result = sodium.derivePasswordKey(
          allocateBytes(keyBytes),
          allocateBytes(1),
          allocateBytes(SALT_BYTES),
          limits,
        );
        await assertThrows(() => result, JSON.stringify({ keyBytes, limits }));
      }
    },
  },

  hash: {
    'BLAKE2b matches RFC 7693 and the first keyed BLAKE2 reference vector'(sodium) {
      const digest = allocateBytes(64);
      sodium.computeHash(digest, encodeAscii('abc'), null);
      assertEqual(
        sodium.encodeHex(digest),
        'ba80a53f981c4d0d6a2797b69f12f6e94c212f14685ac4b74b12bb6fdbffa2d1' +
          '7d87c5392aab792dc252d5de4533cc9518d38aa8dbf1925ab92386edd4009923',
      );
      sodium.computeHash(digest, allocateBytes(0), createSequence(64));
      assertEqual(
        sodium.encodeHex(digest),
        '10ebb67700b1868efb4417987acf4690ae9d972fb7a590c2f02871799aaa4786' +
          'b5e996e8f0f4eb981fc214b005f42d2ff4233499391653df7aefcbc13fc51568',
      );
    },

    async 'streaming BLAKE2b equals the one-shot hash at block boundaries'(sodium) {
      const message = createSequence(1000);
      const expectedDigest = allocateBytes(32);
      sodium.computeHash(expectedDigest, message, null);
      for (const splitOffset of [0, 1, 127, 128, 129, 255, 256, 257, 1000]) {
        const state = allocateBytes(HASH_STATE_BYTES).fill(0xff);
        const digest = allocateBytes(32);
        sodium.initHash(state, digest.length);
        sodium.updateHash(state, message.subarray(0, splitOffset));
        sodium.updateHash(state, message.subarray(splitOffset));
        sodium.finalizeHash(state, digest);
        assertEqual(digest, expectedDigest, `digest split at ${splitOffset}`);
        await assertThrows(() => sodium.finalizeHash(state, digest), 'second finalizeHash');
      }
    },
  },

  aead: {
    'AEAD matches draft-irtf-cfrg-xchacha-03, A.3.1'(sodium) {
      const expectedMessage = encodeAscii(
        "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the " +
          'future, sunscreen would be it.',
      );
      const parameters = [
        fromHex('50515253c0c1c2c3c4c5c6c7'),
        createSequence(AEAD_NONCE_BYTES, 0x40),
        createSequence(KEY_BYTES, 0x80),
      ] as const;
      const ciphertext = allocateBytes(expectedMessage.length + MAC_BYTES);
      sodium.encryptAead(ciphertext, expectedMessage, ...parameters);
      assertEqual(
        sodium.encodeHex(ciphertext),
        'bd6d179d3e83d43b9576579493c0e939572a1700252bfaccbed2902c21396cbb' +
          '731c7f1b0b4aa6440bf3a82f4eda7e39ae64c6708c54c216cb96b72e1213b452' +
          '2f8c9ba40db5d945b11b69b982c1bb9e3f3fac2bc369488f76b2383565d3fff9' +
          '21f9664c97637da9768812f615c68b13b52ec0875924c1c7987947deafd8780acf49',
      );
      const message = allocateBytes(expectedMessage.length);
      assertEqual(sodium.decryptAead(message, ciphertext, ...parameters), true);
      assertEqual(message, expectedMessage);
    },

    'AEAD rejects a change to any input byte, also for an empty message'(sodium) {
      for (const length of [0, 5]) {
        const ciphertext = allocateBytes(length + MAC_BYTES);
        const parameters = [
          createSequence(length),
          createSequence(AEAD_NONCE_BYTES),
          createSequence(KEY_BYTES),
        ] as const;
        sodium.encryptAead(ciphertext, createSequence(length, 1), ...parameters);
        const message = allocateBytes(length);
        for (const input of [ciphertext, ...parameters]) {
          input.forEach((_, byteIndex) => {
            input.set(flipBit(input, byteIndex));
            assertEqual(sodium.decryptAead(message, ciphertext, ...parameters), false);
            assertEqual(message, allocateBytes(length), 'message after failure');
            input.set(flipBit(input, byteIndex));
          });
        }
        assertEqual(sodium.decryptAead(message, ciphertext, ...parameters), true);
      }
    },
  },

  lengths: {
    async 'a wrong length throws'(sodium) {
      for (const [methodName, values, fixedIndexes] of createValidCalls(sodium)) {
        const callMethod = sodium[methodName].bind(sodium) as (...values: unknown[]) => unknown;
        for (const fixedIndex of fixedIndexes) {
          const validLength = (values[fixedIndex] as Uint8Array).length;
          for (const length of [0, validLength - 1, validLength + 1]) {
            await assertThrows(
              () => callMethod(...values.with(fixedIndex, allocateBytes(length))),
              `${methodName} with ${length} bytes in argument ${fixedIndex}`,
            );
          }
        }
        await callMethod(...values);
      }
      for (const bytes of [0, 15, 65].map(allocateBytes)) {
        const valid = allocateBytes(32);
        await assertThrows(
          () => sodium.computeHash(bytes, valid, null),
          `${bytes.length}-byte digest`,
        );
        await assertThrows(
          () => sodium.computeHash(valid, valid, bytes),
          `${bytes.length}-byte key`,
        );
      }
    },
  },

  encoding: {
    'decodeUtf8 keeps U+0000 and U+FEFF and replaces malformed sequences'(sodium) {
      for (const [hex, expectedText] of Object.entries(UTF8_CASES)) {
        assertEqual(sodium.decodeUtf8(fromHex(hex)), expectedText, `text of ${hex}`);
      }
    },

    'encodeHex gives two lower-case digits per byte'(sodium) {
      assertEqual(sodium.encodeHex(Uint8Array.of(0, 0x0a, 0xb0, 0xff)), '000ab0ff');
      assertEqual(sodium.encodeHex(allocateBytes(0)), '');
    },
  },
} satisfies Record<string, Contract<SodiumApi>>;
