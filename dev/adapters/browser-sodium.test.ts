import { randomBytes } from 'node:crypto';

import wrappers from 'libsodium-wrappers-sumo';

import { createBrowserSodium } from './browser-sodium';

test('leaves no copy of a key or message in the WebAssembly heap', async () => {
  const sodium = await createBrowserSodium();
  const key = randomBytes(32);
  const message = randomBytes(4096);
  sodium.encryptAead(
    new Uint8Array(4096 + 16),
    message,
    new Uint8Array(0),
    new Uint8Array(24),
    key,
  );

  const heap = Buffer.from(wrappers.libsodium.HEAPU8.buffer);
  // The allocator overwrites both ends of a freed block, so search for the middle.
  expect(heap.includes(key.subarray(12, 24))).toBe(false);
  expect(heap.includes(message.subarray(1024, 1056))).toBe(false);
});
