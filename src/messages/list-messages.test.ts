import { formatNames } from './list-messages';

test('a list isolates each name, and counts those beyond the limit', () => {
  const entries = ['a', 'ב', 'c', 'd'].map((name) => ({ name }));
  expect(formatNames(entries, 2)).toBe('a, \u200e\u2068ב\u2069 and 2 more');
});
