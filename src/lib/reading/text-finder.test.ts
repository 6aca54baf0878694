import { getExcerpt, MAX_MATCH_COUNT, TextFinder } from './text-finder';

const createFinder = (...texts) => TextFinder.createFinder(texts, new AbortController().signal);

test.each([
  ['Policy POLICY', 'policy', ['Policy', 'POLICY']],
  ['escape of\n  water', ' of water ', ['of\n  water']],
  ['Oﬃce ﬁle in der Straße 5', 'strasse', ['Straße']],
  ['a ﬁle', 'f', ['ﬁ']],
  ['Re\u0301sume\u0301 cafe\u0301!', 'CAFÉ', ['cafe\u0301']],
  ['…東京タワー…', 'タワー', ['タワー']],
  ['a.c abc (a.c)', '(a.c', ['(a.c']],
  ['any text', '.*', []],
  ['any text', ' ', []],
])('in %j, %j marks %j', async (text, query, expectedTexts) => {
  const finder = await createFinder(text);
  const ranges = finder.findMatches(query).map((match) => finder.locateMatch(match));
  expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expectedTexts);
});

test('the number of matches is bounded', async () => {
  const finder = await createFinder('e'.repeat(600), 'e'.repeat(600));
  expect(finder.findMatches('e')).toHaveLength(MAX_MATCH_COUNT);
});

test('a search opens at its phrase, or else at the first word that occurs', async () => {
  const finder = await createFinder('boiler', 'the boiler warranty');
  expect(finder.locateFirstWords('boiler warranty')).toEqual({ textIndex: 1, start: 4, end: 19 });
  expect(finder.locateFirstWords('2019 warranty')).toEqual({ textIndex: 1, start: 11, end: 19 });
  expect(finder.locateFirstWords('2019')).toBeNull();
});

test('an excerpt is the line of the match, from a word shortly before it', () => {
  const text = 'Title\nThe policyholder must tell us within ten days about any flood damage\nEnd';
  const start = text.indexOf('flood');
  expect(getExcerpt(text, { start, end: start + 5 })).toEqual([
    '…us within ten days about any ',
    'flood',
    ' damage',
  ]);
  expect(getExcerpt(text, { start: 10, end: 16 })[0]).toBe('The ');
});
