import { decodeTestPhoto } from '../../../../test/support/create-photo-vault';
import { createTestBytes } from '../../../../test/support/create-test-vault';
import { loadSkia, measureCastRemoval } from '../../../../test/support/enhancement';
import { openSamplePhoto } from '../../../../test/support/sample-photos';
import { estimateColorGains, NEUTRAL_GAINS } from './color-cast';
import { enhancePixels } from './enhance-pixels';
import { createUniforms } from './enhance-shader';

const { signal } = new AbortController();
let skia;
let photo;

beforeAll(async () => {
  skia = await loadSkia();
  photo = await decodeTestPhoto(await openSamplePhoto(2).toBuffer(), 40_000);
});

async function enhanceCopy(image, adjustments, { tileEdge = undefined, photoSize = image } = {}) {
  const copy = { ...image, pixels: Uint8Array.from(image.pixels) };
  const uniforms = createUniforms(
    { light: 0, sharpness: 0, colorGains: NEUTRAL_GAINS, ...adjustments },
    photoSize,
  );
  await enhancePixels(skia, copy, uniforms, { signal, tileEdge });
  return copy;
}

/** One row of pixels. */
function createRow(colors) {
  return {
    width: colors.length,
    height: 1,
    pixels: Uint8Array.from(colors.flatMap((color) => [...color, 255])),
  };
}

const createGreyRow = (levels) => createRow(levels.map((level) => [level, level, level]));
const getChannel = ({ pixels }, channel = 1) =>
  [...pixels].filter((_, offset) => offset % 4 === channel);
const getDifferences = (left, right) =>
  Array.from(left.pixels, (level, offset) => Math.abs(level - right.pixels[offset]));
const getMaxDifference = (left, right) =>
  getDifferences(left, right).reduce((max, value) => Math.max(max, value));
const getMeanDifference = (left, right) =>
  getDifferences(left, right).reduce((sum, value) => sum + value) / (left.width * left.height * 3);

test('neutral settings are the identity', async () => {
  expect(getMaxDifference(await enhanceCopy(photo, {}, { tileEdge: 64 }), photo)).toBe(0);
});

test('light is monotonic in the level and in the setting, and clips no highlight', async () => {
  const ramp = createGreyRow(Array.from({ length: 256 }, (_, level) => level));
  let previousLevels = Array(256).fill(0);
  for (let light = -100; light <= 100; light += 20) {
    const levels = getChannel(await enhanceCopy(ramp, { light }));
    expect(levels).toEqual([...levels].sort((left, right) => left - right));
    expect(levels.every((level, index) => level >= previousLevels[index])).toBe(true);
    expect(levels[128]).toBeGreaterThan(previousLevels[128]);
    expect([levels[0], levels[255]]).toEqual([0, 255]);
    expect(levels[252]).toBeLessThan(255);
    previousLevels = levels;
  }
});

test('sharpening raises edge contrast with the setting, and leaves flat areas', async () => {
  const edge = createGreyRow([...Array(10).fill(100), ...Array(10).fill(150)]);
  let previousContrast = 50;
  for (const sharpness of [10, 50, 100]) {
    const levels = getChannel(await enhanceCopy(edge, { sharpness }));
    expect(levels[10] - levels[9]).toBeGreaterThan(previousContrast);
    expect([...levels.slice(0, 7), ...levels.slice(13)]).toEqual([
      ...Array(7).fill(100),
      ...Array(7).fill(150),
    ]);
    previousContrast = levels[10] - levels[9];
  }
});

test('sharpening adds no fringe between colours of equal luminance', async () => {
  const edge = createRow([...Array(5).fill([180, 100, 100]), ...Array(5).fill([100, 141, 100])]);
  expect(getMaxDifference(await enhanceCopy(edge, { sharpness: 100 }), edge)).toBe(0);
});

test('tiles leave no seams, at the sharpening radius of 50 megapixels', async () => {
  const adjustments = { light: 30, sharpness: 100, colorGains: [1.1, 1, 0.9] };
  const photoSize = { width: 8160, height: 6144 };
  const untiled = await enhanceCopy(photo, adjustments, { photoSize });
  const tiled = await enhanceCopy(photo, adjustments, { photoSize, tileEdge: 37 });
  expect(getMeanDifference(untiled, photo)).toBeGreaterThan(10);
  expect(getMaxDifference(tiled, untiled)).toBeLessThanOrEqual(1);
});

test('no texture exceeds 2,048 pixels, and each is disposed of', async () => {
  const images = [];
  const makeImage = skia.Image.MakeImage.bind(skia.Image);
  const spy = jest.spyOn(skia.Image, 'MakeImage').mockImplementation((info, ...parameters) => {
    const image = makeImage(info, ...parameters);
    images.push({ width: info.width, dispose: jest.spyOn(image, 'dispose') });
    return image;
  });
  await enhanceCopy(createGreyRow(Array(30_000).fill(9)), { sharpness: 100 });
  spy.mockRestore();
  expect(images).toHaveLength(30);
  for (const { width, dispose } of images) {
    expect(width).toBeLessThanOrEqual(2048);
    expect(dispose).toHaveBeenCalledTimes(1);
  }
});

describe('colour correction', () => {
  const correctColors = (image) => enhanceCopy(image, { colorGains: estimateColorGains(image) });

  const CASTS = {
    warm: [1.15, 1, 0.8],
    cool: [0.8, 0.95, 1.15],
    green: [0.9, 1.1, 0.9],
    magenta: [1.1, 0.9, 1.1],
    tungsten: [1, 0.9, 0.6],
  };
  /** Random colours, which have no cast of their own. */
  const mosaic = {
    width: 60,
    height: 60,
    pixels: createTestBytes(60 * 60 * 4).map((level, offset) =>
      offset % 4 === 3 ? 255 : 20 + level * 0.8,
    ),
  };

  test.each(Object.keys(CASTS))('removes at least 70%% of a %s cast', async (castName) => {
    expect(await measureCastRemoval(skia, mosaic, CASTS[castName])).toBeGreaterThanOrEqual(0.7);
  });

  test.each(['warm', 'tungsten'])(
    'removes at least 70%% of a %s cast from a photograph',
    async (castName) => {
      expect(await measureCastRemoval(skia, photo, CASTS[castName])).toBeGreaterThanOrEqual(0.7);
    },
  );

  test('barely changes a neutral photo', async () => {
    expect(getMeanDifference(await correctColors(photo), photo)).toBeLessThan(1);
    expect(getMeanDifference(await correctColors(mosaic), mosaic)).toBeLessThan(1);
  });

  test('keeps clipped highlights white', async () => {
    const white = createGreyRow([255]);
    expect(getMaxDifference(await enhanceCopy(white, { colorGains: [0.8, 1, 1.3] }), white)).toBe(
      0,
    );
  });

  test.each([[[0, 0, 0]], [[200, 30, 30]]])('leaves a flat image of %j alone', (color) => {
    const { pixels } = createRow(Array(64).fill(color));
    estimateColorGains({ width: 8, height: 8, pixels }).forEach((gain) =>
      expect(gain).toBeCloseTo(1),
    );
    expect(estimateColorGains(createRow([color]))).toEqual(NEUTRAL_GAINS);
  });
});
