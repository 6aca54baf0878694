import type { Language } from '../../language';

// All words are in the form that `foldText` gives.

interface DateWords {
  readonly monthNames: readonly string[];
  /** Connectives and other spellings, to the English word, or to nothing where English has none. */
  readonly otherWords: ReadonlyMap<string, string>;
}

export const ENGLISH_MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

const MIN_MONTH_PREFIX_LENGTH = 3;
/** "7.", "1er", "1º" */
const ORDINAL_PATTERN = /^(\d\d?)(\.|er|\.?o)$/;
/** "d'août", "janv." */
const MONTH_AFFIX_PATTERN = /^d'|\.$/g;

function defineDateWords(monthNames: string, otherWords: Record<string, string>): DateWords {
  const entries = Object.entries(otherWords).flatMap(([englishWord, words]) =>
    words.split(' ').map((word) => [word, englishWord] as const),
  );
  return { monthNames: monthNames.split(' '), otherWords: new Map(entries) };
}

const DATE_WORDS: Readonly<Record<Exclude<Language, 'en' | 'ja'>, DateWords>> = {
  de: defineDateWords(
    'januar februar marz april mai juni juli august september oktober november dezember',
    {
      from: 'von vom',
      to: 'bis',
      between: 'zwischen',
      and: 'und',
      '': 'dem zum',
      march: 'maerz',
      january: 'janner',
    },
  ),
  es: defineDateWords(
    'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
    { from: 'desde', to: 'a al hasta', between: 'entre', and: 'y', '': 'de del el' },
  ),
  fr: defineDateWords(
    'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
    { from: 'de du', to: "a au jusqu'a jusqu'au jusqu'en", between: 'entre', and: 'et', '': 'le' },
  ),
  'pt-BR': defineDateWords(
    'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
    { from: 'desde', to: 'a ate', between: 'entre', and: 'e', '': 'de' },
  ),
};

/** The index of the month whose name or abbreviation `word` is, or -1. */
export function findMonthIndex(monthNames: readonly string[], word: string): number {
  if (word.length < MIN_MONTH_PREFIX_LENGTH) return -1;
  return monthNames.findIndex((name) => name.startsWith(word));
}

/** An abbreviation stays one. */
function translateMonth(word: string, monthNames: readonly string[]): string {
  const monthIndex = findMonthIndex(monthNames, word);
  const englishName = ENGLISH_MONTH_NAMES[monthIndex];
  if (!englishName) return word;
  return word === monthNames[monthIndex]
    ? englishName
    : englishName.slice(0, MIN_MONTH_PREFIX_LENGTH);
}

function translateWord(word: string, { monthNames, otherWords }: DateWords): string {
  return (
    otherWords.get(word) ??
    word
      .replace(ORDINAL_PATTERN, '$1')
      .replace(MONTH_AFFIX_PATTERN, '')
      .replace(/[a-z]+/g, (letters) => translateMonth(letters, monthNames))
  );
}

function translateJapanese(text: string): string {
  return text
    .replace(/(\d+)月/g, (match, month) => ` ${ENGLISH_MONTH_NAMES[Number(month) - 1] ?? match} `)
    .replace(/(\d)[年日]|まで$/g, '$1 ')
    .replace(/から|[~〜]/g, ' to ');
}

/** Rewrites a date or a range of dates in English: "agosto de 2019" gives "august 2019". */
export function translateDateText(foldedText: string, language: Language): string {
  if (language === 'en') return foldedText;
  const words =
    language === 'ja'
      ? translateJapanese(foldedText).split(' ')
      : foldedText.split(' ').map((word) => translateWord(word, DATE_WORDS[language]));
  return words.filter(Boolean).join(' ');
}
