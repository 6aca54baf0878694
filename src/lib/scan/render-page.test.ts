import { createRandom } from '../../../test/support/random';
import { createProse, drawSvg, drawTextPage } from '../../../test/scanner/draw-documents';
import {
  composeFrame,
  generateFrame,
  photographDocument,
} from '../../../test/scanner/generate-frames';
import { loadSkia } from '../../../test/support/enhancement';
import { getPageSize } from './page-size';
import { FULL_QUAD, moveCorner, rotateQuad } from './quad';
import { renderPage } from './render-page';

const PAGE_SIZE = { width: 420, height: 594 };
const FIGURES = `<rect x="40" y="300" width="100" height="100" fill="black"/>
  <rect x="200" y="300" width="180" height="100" fill="#d02020"/>
  <rect x="40" y="430" width="340" height="120" fill="#808080"/>`;
const BLACK_POINT = { x: 0.2, y: 0.6 };
const RED_POINT = { x: 0.7, y: 0.6 };
const GRAY_POINT = { x: 0.5, y: 0.82 };
const MARGIN_POINTS = [0.03, 0.25, 0.5, 0.75, 0.97].flatMap((y) => [
  { x: 0.04, y },
  { x: 0.96, y },
]);

let skia;
beforeAll(async () => {
  skia = await loadSkia();
});

async function photographPage(seed: string) {
  const random = createRandom(seed);
  const options = { ...PAGE_SIZE, fontPixels: 8, figures: FIGURES };
  const page = await drawTextPage(createProse(random, 250), options);
  return photographDocument(random, page, { width: 600, height: 800 });
}

function renderFrame({ image, corners }, filter, size = PAGE_SIZE) {
  return renderPage(skia, image, { corners, filter, size, signal: new AbortController().signal });
}

function getColor({ width, height, pixels }, { x, y }): number[] {
  const offset = (Math.floor(y * height) * width + Math.floor(x * width)) * 4;
  return [...pixels.subarray(offset, offset + 3)];
}

test.each(['a', 'b', 'c'])(
  'straightens and whitens page %s, and keeps its pictures',
  async (seed) => {
    const frame = await photographPage(seed);
    const getMarginLevels = (page) => MARGIN_POINTS.flatMap((point) => getColor(page, point));
    expect(Math.min(...getMarginLevels(await renderFrame(frame, 'original')))).toBeLessThan(200);

    const page = await renderFrame(frame, 'color');
    expect(Math.min(...getMarginLevels(page))).toBe(255);
    const [red, green] = getColor(page, RED_POINT);
    expect(red - green).toBeGreaterThan(150);
    expect(Math.abs(getColor(page, GRAY_POINT)[1] - 128)).toBeLessThan(30);
    // The left side of the black square is at x 40, at its top and at its bottom.
    for (const y of [303 / 594, 397 / 594]) {
      expect(getColor(page, { x: 38 / 420, y })[1]).toBeGreaterThan(230);
      expect(getColor(page, { x: 42 / 420, y })[1]).toBeLessThan(20);
    }
  },
);

test('grey has no colour, and black and white has no grey areas', async () => {
  const frame = await photographPage('a');
  const [red, green, blue] = getColor(await renderFrame(frame, 'gray'), RED_POINT);
  expect([green, blue]).toEqual([red, red]);
  expect(red).toBeGreaterThan(40);
  const page = await renderFrame(frame, 'blackAndWhite');
  expect(getColor(page, GRAY_POINT)).toEqual([0, 0, 0]);
  expect(getColor(page, MARGIN_POINTS[0])).toEqual([255, 255, 255]);
});

test('a quarter turn is clockwise', async () => {
  const { image, corners } = await photographPage('a');
  const frame = { image, corners: rotateQuad(corners, 1) };
  const page = await renderFrame(frame, 'color', { width: 594, height: 420 });
  expect(getColor(page, { x: 1 - BLACK_POINT.y, y: BLACK_POINT.x })).toEqual([0, 0, 0]);
  expect(getPageSize(frame.corners, image)).toEqual({ width: 2339, height: 1654 });
});

test('does not whiten a dark cover, or a grey card with white print', async () => {
  const card = await drawSvg(
    PAGE_SIZE,
    `<rect width="420" height="594" fill="#858585"/>
    <path d="M40 100h340M40 200h340" stroke="white" stroke-width="20" stroke-dasharray="4"/>`,
  );
  const cardImage = composeFrame(createRandom('card'), card, card, FULL_QUAD);
  for (const frame of [
    await generateFrame('passport', 1),
    { image: cardImage, corners: FULL_QUAD },
  ]) {
    const { pixels } = await renderFrame(frame, 'color');
    expect(Buffer.compare(pixels, (await renderFrame(frame, 'original')).pixels)).toBe(0);
  }
});

test('a skewed page gets A4 at 200 dpi, a card its own shape, and a whole photo its exact shape', async () => {
  const letter = await photographPage('b');
  expect(getPageSize(letter.corners, letter.image)).toEqual({ width: 1654, height: 2339 });
  const card = await generateFrame('card', 1);
  const cardSize = getPageSize(card.corners, card.image);
  expect(cardSize.width / cardSize.height).toBeCloseTo(428 / 270, 1);
  const photoSize = getPageSize(FULL_QUAD, { width: 4000, height: 3000 });
  expect(photoSize.width / photoSize.height).toBeCloseTo(4 / 3, 2);
});

test('a corner stays within the photo, and cannot fold the page', () => {
  expect(moveCorner(FULL_QUAD, 0, { x: -0.2, y: 0.2 })?.[0]).toEqual({ x: 0, y: 0.2 });
  expect(moveCorner(FULL_QUAD, 0, { x: 0.6, y: 0.6 })).toBeNull();
  expect(moveCorner(FULL_QUAD, 0, { x: 2, y: 0 })).toBeNull();
});
