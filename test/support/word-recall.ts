import { foldText } from '../../src/lib/catalog/search/fold-text';

/** Runs of letters and digits, folded as for search. */
export function listWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** The fraction of the words of `expectedText` that `actualText` has, counting each occurrence. */
export function getWordRecall(expectedText: string, actualText: string): number {
  const counts = new Map<string, number>();
  for (const word of listWords(actualText)) counts.set(word, (counts.get(word) ?? 0) + 1);
  const expectedWords = listWords(expectedText);
  const foundWords = expectedWords.filter((word) => {
    const count = counts.get(word) ?? 0;
    counts.set(word, count - 1);
    return count > 0;
  });
  return expectedWords.length === 0 ? 1 : foundWords.length / expectedWords.length;
}
