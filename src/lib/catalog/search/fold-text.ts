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
  '\u2010': '-',
  '、': ',',
  // PDF writers emit these radicals for the kanji that share their glyphs.
  '\u2ea0': '民',
  '\u2ec4': '西',
  '\u2ed1': '長',
  '\u2ed8': '青',
  '\u2edd': '食',
  '\u2ee4': '鬼',
  '\u2ee8': '麦',
  '\u2ee9': '黄',
  '\u2eeb': '斉',
  '\u2eed': '歯',
  '\u2eef': '竜',
  '\u2ef2': '亀',
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Accents on Latin and Greek letters, and on Cyrillic ie (U+0435), which is typed for io. */
const ACCENTED_LETTER = /([a-z\u03b1-\u03c9\u0435])[\u0300-\u036f]+/g;

/** Hebrew and Arabic vowel points, tatweel, invisible formatting and variation selectors. */
const OPTIONAL_CHARACTERS =
  /[\u0591-\u05bd\u05bf-\u05c2\u05c7\u064b-\u065f\u0670\ufe00-\ufe0f]|[\u00ad\u0640\u200b-\u200f]/g;

const KATAKANA = /[\u30a1-\u30f6]/g;
const toHiragana = (katakana: string): string => String.fromCharCode(katakana.charCodeAt(0) - 0x60);

/**
 * Removes differences of case, accents, kana and Unicode form. Marks that make another letter or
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
    .replace(KATAKANA, toHiragana)
    .normalize('NFC');
}
