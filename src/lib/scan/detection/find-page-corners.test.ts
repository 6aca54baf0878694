import { createRandom } from '../../../../test/support/random';
import { createProse, drawSvg, drawTextPage } from '../../../../test/scanner/draw-documents';
import { composeFrame, drawTable, generateFrame } from '../../../../test/scanner/generate-frames';
import { getIntersectionOverUnion } from '../../../../test/scanner/overlap';
import { FULL_QUAD, mapQuad } from '../quad';
import { findPageCorners } from './find-page-corners';

const FRAME_SIZE = { width: 468, height: 624 };

function drawPage(random) {
  return drawTextPage(createProse(random, 500), { width: 420, height: 594, fontPixels: 8 });
}

test('intersection over union is that of the areas', () => {
  const shiftQuad = (distance) => mapQuad(FULL_QUAD, ({ x, y }) => ({ x: x + distance, y }));
  expect(getIntersectionOverUnion(FULL_QUAD, FULL_QUAD)).toBe(1);
  expect(getIntersectionOverUnion(FULL_QUAD, shiftQuad(0.5))).toBeCloseTo(1 / 3);
  expect(getIntersectionOverUnion(FULL_QUAD, shiftQuad(2))).toBe(0);
});

test.each(['letter', 'receipt', 'passport', 'card'] as const)(
  'finds the corners of a %s in order, within 1%% of the frame, in nine of ten frames',
  async (sceneName) => {
    let foundCount = 0;
    for (let seed = 1; seed <= 10; seed++) {
      const { image, corners } = await generateFrame(sceneName, seed);
      const errors = (findPageCorners(image) ?? FULL_QUAD).map(({ x, y }, index) =>
        Math.hypot(x - corners[index].x, y - corners[index].y),
      );
      if (Math.max(...errors) < 0.01) foundCount++;
    }
    expect(foundCount).toBeGreaterThanOrEqual(9);
  },
);

test('ends a page that extends beyond the photo at the side of the photo', async () => {
  const random = createRandom('cut off');
  const corners = mapQuad(FULL_QUAD, ({ x, y }) => ({
    x: 0.07 + 0.84 * x + 0.02 * y,
    y: 0.2 + 0.9 * y,
  }));
  const table = await drawTable(random, FRAME_SIZE, [20, 50]);
  const image = composeFrame(random, await drawPage(random), table, corners);
  const expectedCorners = mapQuad(corners, ({ x, y }) => ({ x, y: Math.min(1, y) }));
  expect(getIntersectionOverUnion(findPageCorners(image)!, expectedCorners)).toBeGreaterThan(0.97);
});

test('finds no page in an empty table, a page without a border, or a tiny image', async () => {
  const random = createRandom('no page');
  expect(findPageCorners(await drawTable(random, FRAME_SIZE, [20, 80]))).toBeNull();
  expect(findPageCorners(await drawPage(random))).toBeNull();
  expect(findPageCorners(await drawSvg({ width: 2, height: 900 }, ''))).toBeNull();
});
