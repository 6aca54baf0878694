import { deflateSync } from 'fflate';
import { createMemoryReader, createReaderStream, runAndClose } from '../byte-io';
import type { ByteStream } from '../../ports/byte-io';
import { InflateError, type Decompressor } from '../../ports/decompressor';
import { assertEqual, assertThrows, type Contract } from './contract';
import { encodeAscii } from './sodium-support';

const METHODS = ['stored', 'deflate'] as const;

function createInput(bytes: Uint8Array, maxReadBytes = Infinity): Pick<ByteStream, 'readBytes'> {
  const stream = createReaderStream(createMemoryReader(bytes));
  return { readBytes: (target: Uint8Array) => stream.readBytes(target.subarray(0, maxReadBytes)) };
}

/** Half noise and half zeros, so that its stream has several kinds of block. */
function createContent(length: number): Uint8Array {
  let state = 1;
  return new Uint8Array(length).map((_, index) => {
    state = (Math.imul(state, 1_103_515_245) + 12_345) >>> 0;
    return index < length / 2 ? state >>> 24 : 0;
  });
}

async function readToEnd(stream: ByteStream, readLength = 65_536): Promise<Uint8Array> {
  const bytes: number[] = [];
  // An offset view, which an adapter must not mistake for its whole buffer.
  const target = new Uint8Array(readLength + 3).subarray(3);
  for (let byteCount; (byteCount = await stream.readBytes(target)) > 0;) {
    for (const byte of target.subarray(0, byteCount)) bytes.push(byte);
  }
  return Uint8Array.from(bytes);
}

export const DECOMPRESSOR_CASES: Contract<Decompressor> = {
  async 'gives the check value of CRC-32, unsigned'(decompressor) {
    const content = encodeAscii('123456789');
    for (const method of METHODS) {
      const input = createInput(method === 'stored' ? content : deflateSync(content));
      await runAndClose(decompressor.openStream(input, method), async (stream) => {
        assertEqual(await readToEnd(stream, 4), content, method);
        assertEqual(stream.getCrc32(), 0xcbf43926, method);
        assertEqual(await stream.readBytes(new Uint8Array(1)), 0, 'read after the end');
      });
    }
  },

  async 'inflates with any input and output length'(decompressor) {
    for (const [length, maxReadBytes, readLength] of [
      [0, 1, 1],
      [600, 1, 600],
      [600, Infinity, 1],
      [1_200_000, Infinity, 400_000],
      [1_200_000, 70_001, 2_000_000],
    ] as const) {
      const content = createContent(length);
      const input = createInput(deflateSync(content), maxReadBytes);
      await runAndClose(decompressor.openStream(input, 'deflate'), async (stream) =>
        assertEqual(await readToEnd(stream, readLength), content, `length ${length}`),
      );
    }
  },

  async 'rejects malformed input with InflateError'(decompressor) {
    const stream = decompressor.openStream(createInput(Uint8Array.of(7, 0, 0)), 'deflate');
    const error = await assertThrows(() => runAndClose(stream, readToEnd), 'reserved block type');
    assertEqual(error instanceof InflateError, true);
  },

  async 'rejects or ends early for truncated input'(decompressor) {
    const input = createInput(deflateSync(createContent(4000)).subarray(0, 1000));
    const isIncomplete = await runAndClose(
      decompressor.openStream(input, 'deflate'),
      readToEnd,
    ).then(
      (bytes) => bytes.length < 4000,
      (error) => error instanceof InflateError,
    );
    assertEqual(isIncomplete, true);
  },

  async 'passes on the rejection of its input'(decompressor) {
    const expectedError = new Error('input failed');
    for (const method of METHODS) {
      const input = { readBytes: () => Promise.reject(expectedError) };
      const stream = decompressor.openStream(input, method);
      const actualError = await assertThrows(() => runAndClose(stream, readToEnd), method);
      assertEqual(actualError === expectedError, true, method);
    }
  },

  async 'closes in the middle of its content'(decompressor) {
    const content = createContent(2_000_000);
    const stream = decompressor.openStream(createInput(deflateSync(content)), 'deflate');
    const target = new Uint8Array(10);
    await stream.readBytes(target);
    await stream.close();
    assertEqual(target, content.subarray(0, 10));
  },
};
