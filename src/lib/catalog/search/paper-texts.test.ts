import fc from 'fast-check';
import { foldText } from './fold-text';
import { PaperTexts, splitIntoChunks } from './paper-texts';
import { listSearchWords } from './search-criteria';

const { signal } = new AbortController();

test('the index agrees with a scan of the latest text of each paper', async () => {
  const unit = fc.constantFrom(...'abÉe1.*я語 ,\n');
  const update = fc.tuple(fc.constantFrom('x', 'y', 'z'), fc.string({ unit, maxLength: 30 }));
  const property = fc.asyncProperty(
    fc.array(update),
    fc.string({ unit, maxLength: 4 }),
    async (updates, query) => {
      const paperTexts = new PaperTexts();
      for (const [itemId, text] of updates) await paperTexts.setPages(itemId, [text], signal);
      const words = listSearchWords(query);
      const expectedEntries = [...new Map(updates)]
        .map(([id, text]) => [id, words.filter((word) => foldText(text).includes(word))] as const)
        .filter(([, foundWords]) => foundWords.length > 0);
      expect(paperTexts.findWords(words)).toEqual(new Map(expectedEntries));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each(['\n', ' ', ','])('no word is split between chunks (separator: %j)', (separator) => {
  const words = Array.from({ length: 3000 }, (_, index) => `word${index}`);
  const chunks = splitIntoChunks(words.join(separator));
  expect(chunks.length).toBeGreaterThan(5);
  expect(chunks.flatMap(listSearchWords)).toEqual(words);
});

test('a full index takes no further paper', async () => {
  const paperTexts = new PaperTexts(10);
  await paperTexts.setPages('a', ['mortgage'], signal);
  await paperTexts.setPages('b', ['deed'], signal);
  expect([paperTexts.hasText('a'), paperTexts.hasText('b')]).toEqual([true, false]);
});
