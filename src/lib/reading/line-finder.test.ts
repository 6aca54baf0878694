import { createLineFinder } from './line-finder';

const PAGES = [
  'Insurance policy\nwater rates',
  `${'General terms\n'.repeat(1000)}The ﬁrst Café claim\nEnd`,
  'Storm and water\ndamage are covered',
];

test.each([
  [['cafe'], 1, ['The ﬁrst ', 'Café', ' claim']],
  [['water', 'damage'], 2, ['Storm and ', 'water damage', ' are covered']],
  [['insurance', 'storm'], 2, ['', 'Storm', ' and water']],
  [['2023', 'rates'], 0, ['water ', 'rates', '']],
])('%j is shown from page index %i', async (words, pageIndex, excerpt) => {
  const findLine = await createLineFinder(PAGES, new AbortController().signal);
  expect(findLine(words, 'Insurance.pdf')).toMatchObject({ pageIndex, excerpt });
  expect(findLine(['absent'], 'Insurance.pdf')).toBeNull();
});
