import { decodeTestPhoto } from '../../../test/support/create-photo-vault';
import { createTestBytes } from '../../../test/support/create-test-vault';
import { getHashDistance } from '../../../test/support/perceptual-hashes';
import { createHalfSizeCopy, openSamplePhoto } from '../../../test/support/sample-photos';
import { computePerceptualHash } from './perceptual-hash';

const THUMBNAIL_PIXEL_COUNT = 384 * 288;

async function hashPhoto(bytes) {
  return computePerceptualHash(await decodeTestPhoto(bytes, THUMBNAIL_PIXEL_COUNT));
}

function createGreyImage(width, height, getLevel) {
  const pixels = Uint8Array.from({ length: width * height * 4 }, (_, offset) =>
    getLevel(
      (((offset >> 2) % width) + 0.5) / width,
      (Math.floor(offset / 4 / width) + 0.5) / height,
    ),
  );
  return { width, height, pixels };
}

test('bit 8v + u, from the most significant, is the DCT coefficient (u, v) above the median', () => {
  const expectedHash = 'd3a1c5e70f482b96';
  const signs = [...BigInt(`0x${expectedHash}`).toString(2)].map((bit) => (bit === '1' ? 1 : -1));
  const image = createGreyImage(32, 32, (x, y) =>
    signs.reduce(
      (level, sign, index) =>
        level +
        2 * sign * Math.cos(Math.PI * x * (index % 8)) * Math.cos(Math.PI * y * (index >> 3)),
      126,
    ),
  );
  expect(computePerceptualHash(image)).toBe(expectedHash);
});

test('the hash of fixed pixels never changes, because vaults store it', () => {
  const image = { width: 97, height: 61, pixels: createTestBytes(97 * 61 * 4) };
  expect(computePerceptualHash(image)).toBe('89c1846fb59b5a59');
});

test.each([
  [1, 1],
  [3, 500],
  [64, 48],
])('a flat %i by %i image has only its mean bit set', (width, height) => {
  expect(computePerceptualHash(createGreyImage(width, height, () => 201))).toBe('8000000000000000');
});

test('a reduced copy is near, and another photo is far', async () => {
  const photo = await openSamplePhoto(2).toBuffer();
  const hash = await hashPhoto(photo);
  expect(
    getHashDistance(hash, await hashPhoto(await createHalfSizeCopy(photo))),
  ).toBeLessThanOrEqual(2);
  expect(
    getHashDistance(hash, await hashPhoto(await openSamplePhoto(4).toBuffer())),
  ).toBeGreaterThan(16);
});
