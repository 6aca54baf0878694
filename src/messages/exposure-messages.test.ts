import { formatExposure } from './exposure-messages';

test.each([
  [
    { exposureTimeSec: 0.008333, fNumber: 1.7799999713880652, iso: 3200, focalLengthMm: 6.86 },
    '1/120 s · f/1.8 · ISO 3200 · 6.9 mm',
  ],
  [{ exposureTimeSec: 0.25, fNumber: 8 }, '1/4 s · f/8'],
  [{ exposureTimeSec: 0.8 }, '0.8 s'],
  [{ exposureTimeSec: 30, iso: null }, '30 s'],
  [{ camera: 'Scanner' }, ''],
])('formats %j as "%s"', (details, expectedText) => {
  expect(formatExposure(details)).toBe(expectedText);
});
