import { fromHex } from '@exodus/bytes/hex.js';
import {
  KEY_BYTES,
  STREAM_OVERHEAD_BYTES,
  STREAM_STATE_BYTES,
  TAG_FINAL,
  TAG_MESSAGE,
  type SodiumApi,
} from '../../ports/sodium-api';
import { assertEqual, type Contract } from './contract';
import {
  allocateBytes,
  createSequence,
  encodeAscii,
  encryptStream,
  flipBit,
} from './sodium-support';

export const SODIUM_STREAM_CASES: Contract<SodiumApi> = {
  'secretstream reads and reproduces a stream written by sodium-native 5.1.0'(sodium) {
    const header = fromHex('3f38deef29307a6328862200493f03992c5f864d79dcfb89');
    const pullState = allocateBytes(STREAM_STATE_BYTES);
    sodium.initPull(pullState, header, createSequence(KEY_BYTES));
    // Both directions start from the same state, and `initPush` would choose a random header.
    const pushState = pullState.slice();
    for (const [text, tag, chunkHex] of [
      ['first', TAG_MESSAGE, '5f90a776cd571906a96a7527ec10b2959ebcfbf3d2fc'],
      ['last', TAG_FINAL, '072ba1425b102399fa0c83b10258b53dfc34110e33'],
    ] as const) {
      const message = allocateBytes(text.length);
      assertEqual(sodium.pullChunk(pullState, message, fromHex(chunkHex), null), tag, 'tag');
      assertEqual(message, encodeAscii(text), 'message');
      const chunk = allocateBytes(text.length + STREAM_OVERHEAD_BYTES);
      sodium.pushChunk(pushState, chunk, message, null, tag);
      assertEqual(chunk, fromHex(chunkHex), 'chunk');
    }
  },

  'secretstream round-trips chunks of 0 bytes to 1 MiB with their tags'(sodium) {
    const messages = [0, 1, 63, 64, 65, 2 ** 20, 0].map((length) => createSequence(length, 7));
    const { chunks, createPullState } = encryptStream(sodium, messages);
    const state = createPullState();
    chunks.forEach((chunk, chunkIndex) => {
      const message = allocateBytes(chunk.length - STREAM_OVERHEAD_BYTES);
      const expectedTag = chunkIndex === chunks.length - 1 ? TAG_FINAL : TAG_MESSAGE;
      assertEqual(sodium.pullChunk(state, message, chunk, null), expectedTag, `tag ${chunkIndex}`);
      assertEqual(message, messages[chunkIndex], `message ${chunkIndex}`);
    });
  },

  'secretstream rejects a change to any byte and releases no plaintext'(sodium) {
    const additionalData = encodeAscii('record\0position');
    const { chunks, createPullState } = encryptStream(
      sodium,
      [createSequence(20, 1)],
      additionalData,
    );
    const chunk = chunks[0]!;
    const state = createPullState();
    const message = allocateBytes(20);
    chunk.forEach((_, byteIndex) => {
      const tag = sodium.pullChunk(state, message, flipBit(chunk, byteIndex), additionalData);
      assertEqual(tag, null, `tag with byte ${byteIndex} changed`);
    });
    assertEqual(sodium.pullChunk(state, message, chunk, flipBit(additionalData, 9)), null);
    assertEqual(sodium.pullChunk(state, message, chunk, null), null);
    assertEqual(message, allocateBytes(20), 'message after failures');
    assertEqual(sodium.pullChunk(state, message, chunk, additionalData), TAG_FINAL);
  },

  'secretstream rejects reordered, repeated and foreign chunks'(sodium) {
    const messages = [createSequence(8), createSequence(8)];
    const { chunks, createPullState } = encryptStream(sodium, messages);
    const state = createPullState();
    const pullTag = (chunk: Uint8Array): number | null =>
      sodium.pullChunk(state, allocateBytes(8), chunk, null);
    assertEqual(pullTag(chunks[1]!), null, 'reordered');
    assertEqual(pullTag(encryptStream(sodium, messages).chunks[0]!), null, 'foreign');
    assertEqual(pullTag(chunks[0]!), TAG_MESSAGE, 'in order');
    assertEqual(pullTag(chunks[0]!), null, 'repeated');
  },

  'secretstream seeks by the counter and nonce in state bytes 32 to 43'(sodium) {
    const messages = Array.from({ length: 300 }, (_, chunkIndex) => createSequence(8, chunkIndex));
    const { header, chunks, nonces, createPullState } = encryptStream(sodium, messages);
    assertEqual(nonces[0], header.subarray(16), 'nonce of chunk 0');
    for (const chunkIndex of [298, 0, 255, 256, 1]) {
      const state = createPullState();
      new DataView(state.buffer).setUint32(32, chunkIndex + 1, true);
      state.set(nonces[chunkIndex]!, 36);
      const message = allocateBytes(8);
      assertEqual(sodium.pullChunk(state, message, chunks[chunkIndex + 1]!, null), null);
      for (const readIndex of [chunkIndex, chunkIndex + 1]) {
        sodium.pullChunk(state, message, chunks[readIndex]!, null);
        assertEqual(message, messages[readIndex], `chunk ${readIndex}`);
      }
    }
  },
};
