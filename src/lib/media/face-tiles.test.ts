import fc from 'fast-check';
import { addTileBoxes, planFaceTiles } from './face-tiles';

const createShare = (min, max) => fc.double({ min, max, noNaN: true });

test('a small face anywhere in a photo is found once, where it is', () => {
  const length = fc.integer({ min: 1000, max: 4000 });
  fc.assert(
    fc.property(
      fc.record({ width: length, height: length }),
      fc.constantFrom(0.045, 0.08),
      fc.record({ x: createShare(0, 1), y: createShare(0, 1), share: createShare(0.026, 0.033) }),
      (size, minFaceShare, position) => {
        const faceLength = position.share * Math.max(size.width, size.height);
        const left = position.x * (size.width - faceLength);
        const top = position.y * (size.height - faceLength);
        const boxes = planFaceTiles(size, minFaceShare).reduce((knownBoxes, tile) => {
          expect(faceLength / Math.max(tile.width, tile.height)).toBeGreaterThan(minFaceShare);
          const box = {
            x: (left - tile.x) / tile.width,
            y: (top - tile.y) / tile.height,
            w: faceLength / tile.width,
            h: faceLength / tile.height,
          };
          return addTileBoxes(knownBoxes, [box], tile, size, minFaceShare);
        }, []);
        expect(boxes).toMatchObject([
          { x: expect.closeTo(left / size.width), y: expect.closeTo(top / size.height) },
        ]);
      },
    ),
    { seed: 3, numRuns: 300 },
  );
});

test('a tile adds no box that is large enough for the whole photo to have given it', () => {
  const tile = { x: 0, y: 0, width: 600, height: 600 };
  const box = { x: 0.2, y: 0.2, w: 0.5, h: 0.5 };
  expect(addTileBoxes([], [box], tile, { width: 2000, height: 1500 }, 0.08)).toEqual([]);
});

test.each([
  [{ width: 2800, height: 2100 }, 4],
  [{ width: 9000, height: 600 }, 2],
  [{ width: 320, height: 240 }, 0],
])('%j has %i tiles', (size, expectedCount) => {
  expect(planFaceTiles(size, 0.045)).toHaveLength(expectedCount);
});
