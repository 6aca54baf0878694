import { createItemRecord } from '../../test/support/catalog-records';
import { findPlace } from '../lib/places/find-place';
import { describeItem } from './item-messages';

const LISBON = { latitude: 38.72, longitude: -9.14 };

test.each([
  [{}, 'Photo, 27 December 2026'],
  [LISBON, 'Photo, 27 December 2026, Lisbon'],
  [{ ...LISBON, caption: 'Tram 28', isFavorite: true }, 'Tram 28, favourite'],
  [{ kind: 'video', durationMs: 5000 }, 'Video, 27 December 2026, 0:05'],
  [{ kind: 'video', caption: 'First steps' }, 'Video, First steps'],
  [{ name: 'Passport.jpg', isDocument: true, caption: 'Renew' }, 'Passport.jpg'],
  [{ name: 'DSCF0042.RAF', thumbLength: 0 }, 'DSCF0042.RAF'],
  [{ name: 'Lullaby.m4a', kind: 'audio', durationMs: 83_000 }, 'Lullaby.m4a, 1:23'],
])('an item with %j is read as "%s"', (fields, expectedLabel) => {
  const timelineMs = new Date(2026, 11, 27, 23, 30).getTime();
  const item = { ...createItemRecord('a', { thumbLength: 1, ...fields }), timelineMs };
  expect(describeItem(item, findPlace(item))).toBe(expectedLabel);
});
