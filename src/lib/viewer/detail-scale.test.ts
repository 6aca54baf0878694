import { getFittedSize } from '../geometry';
import { getDetailScale, MAX_DETAIL_EDGE, MAX_DETAIL_PIXEL_COUNT } from './detail-scale';

function getDecodedSize(width, height) {
  const displayed = getFittedSize({ width: 1080, height: 2400 }, width / height);
  const scale = getDetailScale({ width, height }, displayed);
  return { width: displayed.width * scale, height: displayed.height * scale };
}

test('decodes a 12-megapixel photo in full', () => {
  expect(getDecodedSize(4000, 3000).width).toBeCloseTo(4000);
});

test('subsamples a 200-megapixel photo', () => {
  const { width, height } = getDecodedSize(16320, 12240);
  expect(width * height).toBeCloseTo(MAX_DETAIL_PIXEL_COUNT);
});

test('limits the long edge of a panorama', () => {
  expect(getDecodedSize(20000, 700).width).toBeCloseTo(MAX_DETAIL_EDGE);
});
