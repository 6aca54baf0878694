// Page layout breaks words in two ways. Search and Find in a document must undo the same ones.

/** Kana and ideographs. Lines wrap between any two of them, and headings space them out. */
const UNSPACED_CHARACTER = /[\u3005\u3041-\u30ff\u3400-\u9fff]/;
const HYPHENATED_LINE_END = '-\n';
const MAX_WORD_PART_LENGTH = 40;

export function splitWords(foldedText: string): string[] {
  return foldedText.match(/[^\s,]+/g) ?? [];
}

/** The offset of the first line feed that breaks no word, or else of the first one, or else -1. */
export function findUnbrokenLineEnd(text: string): number {
  for (let offset = text.indexOf('\n', 1); offset >= 0; offset = text.indexOf('\n', offset + 1)) {
    const previous = text[offset - 1]!;
    if (previous !== '-' && !UNSPACED_CHARACTER.test(previous)) return offset;
  }
  return text.indexOf('\n');
}

/** OCR also divides Japanese into words, which are written without a space between them. */
export function appendWordSpace(word: string): string {
  return UNSPACED_CHARACTER.test(word.slice(-1)) ? word : `${word} `;
}

function removeUnspacedGaps(text: string): string {
  if (!UNSPACED_CHARACTER.test(text)) return text;
  return text.replace(/\s+/g, (gap, offset: number) =>
    UNSPACED_CHARACTER.test(text.charAt(offset - 1) + text.charAt(offset + gap.length)) ? '' : gap,
  );
}

/** Each word with and without its hyphen, which can be part of its spelling. */
function listHyphenatedWords(text: string): string[] {
  const parts = text.split(HYPHENATED_LINE_END);
  return parts.slice(1).flatMap((part, index) => {
    const prefix = parts[index]!.slice(-MAX_WORD_PART_LENGTH).split(/\s/).pop()!;
    const suffix = part.slice(0, MAX_WORD_PART_LENGTH).split(/\s/, 1)[0]!;
    return [prefix + suffix, `${prefix}-${suffix}`];
  });
}

/** A text that contains every word of `foldedText`, and also each broken word in one piece. */
export function joinBrokenWords(foldedText: string): string {
  return [removeUnspacedGaps(foldedText), ...listHyphenatedWords(foldedText)].join(' ');
}

function getBreakPattern(previous: string, next: string): string {
  if (UNSPACED_CHARACTER.test(previous + next)) return '(?:-\\n)?\\s*';
  return previous === '-' ? '(?:-?\\n)?' : '(?:-\\n)?';
}

/** The source of a regular expression for `foldedWord`, also where `joinBrokenWords` joins it. */
export function createWordPattern(foldedWord: string): string {
  return [...foldedWord]
    .map((character, index, characters) => {
      const breakPattern = index === 0 ? '' : getBreakPattern(characters[index - 1]!, character);
      return breakPattern + character.replace(/[\\^$.*+?()[\]{}|]/, '\\$&');
    })
    .join('');
}
