import fc from 'fast-check';
import { getFittedSize } from '../geometry';
import {
  FITTED_TRANSFORM,
  getTranslation,
  MAX_ZOOM_SCALE,
  panTransform,
  scaleTransform,
} from './zoom-geometry';

const viewport = { width: 400, height: 800 };
const createLayout = (aspectRatio) => ({ viewport, content: getFittedSize(viewport, aspectRatio) });

function getContentFraction(transform, layout, point) {
  const translation = getTranslation(transform, layout);
  const { width, height } = layout.content;
  return {
    x: 0.5 + (point.x - viewport.width / 2 - translation.x) / (width * transform.scale),
    y: 0.5 + (point.y - viewport.height / 2 - translation.y) / (height * transform.scale),
  };
}

test('fits wide content to the width and tall content to the height', () => {
  expect(getFittedSize(viewport, 2)).toEqual({ width: 400, height: 200 });
  expect(getFittedSize(viewport, 0.25)).toEqual({ width: 200, height: 800 });
});

test('keeps the content under the focal point while scaling', () => {
  const layout = createLayout(0.5);
  const focalPoint = { x: 100, y: 600 };
  const firstStep = scaleTransform(FITTED_TRANSFORM, layout, 2, focalPoint);
  const secondStep = scaleTransform(firstStep, layout, 5, focalPoint);

  const fraction = getContentFraction(secondStep, layout, focalPoint);
  expect(fraction.x).toBeCloseTo(0.25);
  expect(fraction.y).toBeCloseTo(0.75);
});

test('limits the scale', () => {
  const layout = createLayout(1);
  expect(scaleTransform(FITTED_TRANSFORM, layout, 0.2, { x: 0, y: 0 })).toEqual(FITTED_TRANSFORM);
  expect(scaleTransform(FITTED_TRANSFORM, layout, 99, { x: 0, y: 0 }).scale).toBe(MAX_ZOOM_SCALE);
});

test('moves the content by the dragged distance', () => {
  const layout = createLayout(0.5);
  const panned = panTransform({ ...FITTED_TRANSFORM, scale: 3 }, layout, { x: 30, y: -70 });
  expect(getTranslation(panned, layout).x).toBeCloseTo(30);
  expect(getTranslation(panned, layout).y).toBeCloseTo(-70);
});

test('views of different aspect ratio centre on the same part of their content', () => {
  const transform = { scale: 8, centerX: 0.3, centerY: 0.6 };
  for (const aspectRatio of [3 / 4, 16 / 9]) {
    const fraction = getContentFraction(transform, createLayout(aspectRatio), { x: 200, y: 400 });
    expect(fraction.x).toBeCloseTo(0.3);
    expect(fraction.y).toBeCloseTo(0.6);
  }
});

test('no gesture in one view pulls an edge into any view that shares its transform', () => {
  const aspectRatio = fc.double({ min: 0.05, max: 20, noNaN: true });
  const distance = fc.integer({ min: -9000, max: 9000 });
  const scale = fc.double({ min: 1, max: MAX_ZOOM_SCALE, noNaN: true });
  fc.assert(
    fc.property(aspectRatio, aspectRatio, scale, distance, distance, (own, other, scale, x, y) => {
      const panned = panTransform({ ...FITTED_TRANSFORM, scale }, createLayout(own), { x, y });
      const layout = createLayout(other);
      const translation = getTranslation(panned, layout);
      const overflowX = Math.max(0, layout.content.width * scale - viewport.width);
      const overflowY = Math.max(0, layout.content.height * scale - viewport.height);
      expect(Math.abs(translation.x)).toBeLessThanOrEqual(overflowX / 2 + 1e-6);
      expect(Math.abs(translation.y)).toBeLessThanOrEqual(overflowY / 2 + 1e-6);
    }),
    { seed: 1 },
  );
});
