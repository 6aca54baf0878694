/** U+0000 separates the values of an index column; UTF-8 cannot encode a lone surrogate. */
// eslint-disable-next-line no-control-regex
const UNSTORABLE_CHARACTERS = /[\u0000\ud800-\udfff]/gu;

export function getNameLength(text: string): number {
  return Array.from(text).length;
}

/** Replaces what the index cannot store, and truncates to `maxLength` code points. */
export function toStorableText(text: string, maxLength: number): string {
  const storableText = text.replace(UNSTORABLE_CHARACTERS, '\ufffd');
  if (storableText.length <= maxLength) return storableText;
  return Array.from(storableText).slice(0, maxLength).join('');
}

/** For typed names. The result is empty if `text` is blank. */
export function normalizeName(text: string, maxLength: number): string {
  return toStorableText(text.trim(), maxLength).trim();
}

/** Names with equal keys look the same to users, so siblings may not share one. */
export function getNameKey(name: string): string {
  return name.normalize('NFC').toLowerCase();
}
