import { STREAM_OVERHEAD_BYTES, TAG_FINAL, TAG_MESSAGE } from '../../src/ports/sodium-api';
import {
  allocateBytes,
  assertEqual,
  createSequence,
  encodeAscii,
  encryptStream,
  flipBit,
  type SodiumContract,
} from './sodium-contract-support';

export const sodiumStreamCases: SodiumContract = {
  async 'secretstream round-trips chunks of 0 bytes to 1 MiB with their tags'(sodium) {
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

  async 'secretstream rejects a change to any byte and releases no plaintext'(sodium) {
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

  async 'secretstream rejects reordered, repeated and foreign chunks'(sodium) {
    const messages = [createSequence(8), createSequence(8)];
    const { chunks, createPullState } = encryptStream(sodium, messages);
    const state = createPullState();
    const pullTag = (chunk: Uint8Array) => sodium.pullChunk(state, allocateBytes(8), chunk, null);
    assertEqual(pullTag(chunks[1]!), null, 'reordered');
    assertEqual(pullTag(encryptStream(sodium, messages).chunks[0]!), null, 'foreign');
    assertEqual(pullTag(chunks[0]!), TAG_MESSAGE, 'in order');
    assertEqual(pullTag(chunks[0]!), null, 'repeated');
  },

  async 'secretstream seeks by the counter and nonce in state bytes 32 to 43'(sodium) {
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
