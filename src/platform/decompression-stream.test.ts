import { buffer } from 'node:stream/consumers';
import { deflateRawSync, gzipSync } from 'node:zlib';
import { Inflate } from 'fflate';
import { createTestBytes } from '../../test/support/create-test-vault';
import { DecompressionStream } from './decompression-stream';

const CONTENT = Buffer.concat([createTestBytes(5000), Buffer.alloc(100_000)]);

const openStream = (format: string, bytes: Uint8Array) =>
  new Blob([bytes]).stream().pipeThrough(new DecompressionStream(format));

test.each([
  ['deflate-raw', deflateRawSync(CONTENT)],
  ['gzip', gzipSync(CONTENT)],
])('%s is decompressed, and rejected if truncated', async (format, bytes) => {
  expect(CONTENT.equals(await buffer(openStream(format, bytes)))).toBe(true);
  await expect(buffer(openStream(format, bytes.subarray(0, 3000)))).rejects.toThrow('EOF');
});

test('a reader that stops early leaves most of one large chunk compressed', async () => {
  const pushSlice = jest.spyOn(Inflate.prototype, 'push');
  const reader = openStream('deflate-raw', deflateRawSync(Buffer.alloc(50_000_000))).getReader();
  expect((await reader.read()).value.length).toBeLessThan(1_100_000);
  await reader.cancel();
  expect(pushSlice).toHaveBeenCalled();
  expect(pushSlice.mock.calls.length).toBeLessThan(4);
});

test('zlib streams are left to pdf.js', () => {
  expect(() => new DecompressionStream('deflate')).toThrow(TypeError);
});
