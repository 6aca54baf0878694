const ENGLISH_MONTH_PATTERNS = [
  'jan(uary)?',
  'feb(ruary)?',
  'mar(ch)?',
  'apr(il)?',
  'may',
  'june?',
  'july?',
  'aug(ust)?',
  'sep(t|tember)?',
  'oct(ober)?',
  'nov(ember)?',
  'dec(ember)?',
].map((pattern) => new RegExp(`^${pattern}$`, 'i'));

/** Those that name months in words; Chinese, Japanese, Korean and Vietnamese number them. */
const LANGUAGES =
  'ar bg bn ca cs da de el es fa fi fr he hi hr hu id it ms nb nl pl pt ro ru sk sv tr uk ur';

/** Null for a word that names different months in two languages, such as "listopad". */
let monthsByWord: Map<string, number | null> | undefined;

/** People leave accents out of file names. */
function foldWord(word: string): string {
  return word
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

function createMonthTable(): Map<string, number | null> {
  const table = new Map<string, number | null>();
  // With a day, many languages inflect the month.
  const formats = (['long', 'short'] as const).flatMap((month) =>
    ([undefined, 'numeric'] as const).map((day) => ({ month, day })),
  );
  for (const language of LANGUAGES.split(' ')) {
    for (const options of formats) {
      const formatter = new Intl.DateTimeFormat(`${language}-u-ca-gregory`, options);
      for (let month = 1; month <= 12; month++) {
        const words = formatter.format(new Date(2001, month - 1, 15)).match(/[\p{L}\p{M}]{3,}/gu);
        for (const word of (words ?? []).map(foldWord)) {
          table.set(word, table.has(word) && table.get(word) !== month ? null : month);
        }
      }
    }
  }
  return table;
}

/** 1 to 12, or null if `word` is not the name or abbreviation of exactly one month. */
export function parseMonthName(word: string): number | null {
  const englishIndex = ENGLISH_MONTH_PATTERNS.findIndex((pattern) => pattern.test(word));
  if (englishIndex >= 0) return englishIndex + 1;
  return (monthsByWord ??= createMonthTable()).get(foldWord(word)) ?? null;
}
