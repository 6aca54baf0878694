import fc from 'fast-check';
import {
  clipBox,
  createCenteredBox,
  createSquareBox,
  getPixelRectangle,
  moveBox,
  moveBoxCorner,
  rotateBox,
  scaleBox,
  scaleBoxByCorner,
} from './box-geometry';
import { getFramedSize, getSourceCrop, rotateFraming } from './enhance/framing';

const createDoubleArbitrary = (min, max) => fc.double({ min, max, noNaN: true });
const boxArbitrary = fc
  .record({
    x: createDoubleArbitrary(-0.2, 0.9),
    y: createDoubleArbitrary(-0.2, 0.9),
    w: createDoubleArbitrary(0.21, 1.5),
    h: createDoubleArbitrary(0.21, 1.5),
  })
  .map((box) => clipBox(box)!);
const pointArbitrary = fc.record({
  x: createDoubleArbitrary(-2, 2),
  y: createDoubleArbitrary(-2, 2),
});
const cornerArbitrary = fc.record({ x: fc.nat(1), y: fc.nat(1) });
const sizeArbitrary = fc.record({
  width: fc.integer({ min: 1, max: 9000 }),
  height: fc.integer({ min: 1, max: 9000 }),
});

test('every edit leaves a box that has an area and lies inside the photo', () => {
  fc.assert(
    fc.property(
      boxArbitrary,
      pointArbitrary,
      cornerArbitrary,
      sizeArbitrary,
      createDoubleArbitrary(0.1, 9),
      (box, point, corner, size, factor) => {
        for (const result of [
          moveBox(box, point),
          scaleBox(box, factor),
          moveBoxCorner(box, corner, point, { width: 0.1, height: 2 }),
          scaleBoxByCorner(box, corner, point, { width: 0.1, height: 2 }),
          rotateBox(box),
          createCenteredBox(size, factor),
          createSquareBox(size, point, 500),
        ]) {
          expect(Math.min(result.x, result.y)).toBeGreaterThanOrEqual(0);
          expect(Math.min(result.w, result.h)).toBeGreaterThan(0);
          expect(Math.max(result.w, result.h)).toBeLessThanOrEqual(1);
          expect(Math.max(result.x + result.w, result.y + result.h)).toBeLessThan(1 + 1e-9);
          const { x, y, width, height } = getPixelRectangle(result, size);
          expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
          expect(x + width <= size.width && y + height <= size.height).toBe(true);
        }
      },
    ),
    { seed: 7 },
  );
});

test('clipBox drops a box that is outside the photo or not a number', () => {
  expect(clipBox({ x: -0.25, y: 0.5, w: 0.5, h: 1 })).toEqual({ x: 0, y: 0.5, w: 0.25, h: 0.5 });
  expect(clipBox({ x: 1.1, y: 0, w: 0.2, h: 0.2 })).toBeNull();
  expect(clipBox({ x: NaN, y: 0, w: 0.2, h: 0.2 })).toBeNull();
});

test('dragging a corner leaves the opposite corner where it was', () => {
  const box = { x: 0.25, y: 0.25, w: 0.5, h: 0.5 };
  const result = moveBoxCorner(box, { x: 0, y: 1 }, { x: 0.25, y: 0.25 }, { width: 0, height: 0 });
  expect(result).toEqual({ x: 0.5, y: 0.25, w: 0.25, h: 0.75 });
});

test('with a fixed shape, a drag changes neither the shape nor the opposite corner', () => {
  fc.assert(
    fc.property(boxArbitrary, pointArbitrary, cornerArbitrary, (box, distance, corner) => {
      const getInvariants = ({ x, y, w, h }) => [
        w / h,
        x + (1 - corner.x) * w,
        y + (1 - corner.y) * h,
      ];
      const result = scaleBoxByCorner(box, corner, distance, { width: 0.01, height: 0.01 });
      expect(getInvariants(result)).toEqual(
        getInvariants(box).map((value) => expect.closeTo(value, 6)),
      );
    }),
    { seed: 7 },
  );
});

test('rotating keeps the same part of the photo cropped', () => {
  const crop = { x: 0, y: 0, w: 0.5, h: 0.25 };
  const framing = rotateFraming({ quarterTurnCount: 0, crop });
  expect(framing.crop).toEqual({ x: 0.75, y: 0, w: 0.25, h: 0.5 });
  expect(getSourceCrop(framing)).toEqual(crop);
  expect(getFramedSize({ width: 800, height: 400 }, framing)).toEqual({ width: 100, height: 400 });
});
