import fc from 'fast-check';
import { createItemRecord } from '../../../test/support/catalog-records';
import { formatPlace } from '../../messages/place-messages';
import { createCachedPlaceFinder, findPlace } from './find-place';
import { findFrequentTowns } from './frequent-places';

test.each([
  ['the Eiffel Tower', 48.8584, 2.2945, 'Paris, France'],
  ['the Palace of Versailles', 48.8049, 2.1204, 'Versailles, France'],
  ['São Jorge Castle', 38.7139, -9.1335, 'Lisbon, Portugal'],
  ['Zürich main station', 47.3779, 8.5403, 'Zürich, Switzerland'],
  ['Greenwich, just east of the meridian', 51.4779, 0.0015, 'London, United Kingdom'],
  ['Sydney Opera House', -33.8568, 151.2153, 'Sydney, Australia'],
  ['Copacabana', -22.9711, -43.1822, 'Rio de Janeiro, Brazil'],
  ['Shibuya Crossing', 35.6595, 139.7005, 'Tokyo, Japan'],
  ['Marina Bay', 1.2834, 103.8607, 'Singapore'],
  ['Humphreys Peak', 35.3464, -111.678, 'Near Flagstaff, United States'],
  ['Taveuni, across the date line from its town', -16.8, -179.99, 'Near Labasa, Fiji'],
])('%s', (_, latitude, longitude, expectedText) => {
  expect(formatPlace(findPlace({ latitude, longitude }))).toBe(expectedText);
});

test('a borough belongs to its city', () => {
  expect(findPlace({ latitude: 40.7829, longitude: -73.9654 })).toMatchObject({
    town: 'Manhattan',
    city: 'New York City',
  });
});

test.each([
  [null, null],
  [0, 0],
  [35, -40],
  [90, 180],
  [-90, -180],
])('there is no place at %s, %s', (latitude, longitude) => {
  expect(findPlace({ latitude, longitude })).toBeNull();
});

test('the cache does not change a result', () => {
  const findCachedPlace = createCachedPlaceFinder();
  const createDegrees = (min) => fc.integer({ min: 0, max: 200 }).map((step) => min + step / 1000);
  fc.assert(
    fc.property(
      fc.record({ latitude: createDegrees(48.7), longitude: createDegrees(2) }),
      (position) => {
        expect(findCachedPlace(position)).toEqual(findPlace(position));
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('frequent towns are ranked by item count, however few items have a position', async () => {
  const createItems = (length, latitude, longitude) =>
    Array.from({ length }, () => createItemRecord('item', { latitude, longitude }));
  const items = [
    ...createItems(2, 48.8584, 2.2945),
    ...createItems(5000, null, null),
    ...createItems(3, 38.7139, -9.1335),
    ...createItems(9, 35, -40),
  ];
  expect(await findFrequentTowns(items, new AbortController().signal)).toEqual(['Lisbon', 'Paris']);
});
