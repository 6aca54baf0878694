import { PaperTexts, splitIntoChunks } from './paper-texts';

const { signal } = new AbortController();

test.each(['\n', ' ', ','])(
  'no word is split between chunks (separator: %j)',
  async (separator) => {
    const words = Array.from({ length: 3000 }, (_, index) => `word${index}`);
    const text = words.join(separator);
    const chunks = splitIntoChunks(text);
    expect([chunks.length > 5, chunks.join('')]).toEqual([true, text]);
    const paperTexts = new PaperTexts();
    await paperTexts.setPages('a', [text, text.toUpperCase()], signal);
    expect(paperTexts.getWords('a')).toBe(words.join(' '));
  },
);

test('a paper past the total length has no words, until another is deleted', async () => {
  const paperTexts = new PaperTexts(10);
  await paperTexts.setPages('a', ['mortgage'], signal);
  await paperTexts.setPages('a', ['passport'], signal);
  await paperTexts.setPages('b', ['deed'], signal);
  expect([paperTexts.getWords('a'), paperTexts.getWords('b')]).toEqual(['passport', undefined]);
  paperTexts.deleteWords('a');
  await paperTexts.setPages('b', ['deed'], signal);
  expect(paperTexts.getWords('b')).toBe('deed');
});
