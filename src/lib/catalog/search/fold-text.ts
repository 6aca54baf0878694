const NON_ASCII = /[\u0080-\uffff]/;

/** Characters that Unicode does not decompose, with what people type in their place. */
const REPLACEMENTS: Readonly<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '’': "'",
  '‘': "'",
  '–': '-',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Accents on Latin and Greek letters, and on Cyrillic ie (U+0435), which is typed for io. */
const ACCENTED_LETTER = /([a-z\u03b1-\u03c9\u0435])[\u0300-\u036f]+/g;

/** Hebrew and Arabic vowel points, tatweel, invisible formatting and variation selectors. */
const OPTIONAL_CHARACTERS =
  /[\u0591-\u05bd\u05bf-\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

/**
 * Removes differences of case, accents and Unicode form. Marks that make a different letter or
 * syllable stay: Indic and Thai vowels, Japanese voicing marks, the breve of Cyrillic short i.
 */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character]!)
    .replace(ACCENTED_LETTER, '$1')
    .replace(OPTIONAL_CHARACTERS, '')
    .normalize('NFC');
}
