import { t } from './translate';

/** Right-to-left scripts, including the astral ones by their high surrogate, and bidi controls. */
const DIRECTIONAL_CHARACTER =
  /[\u0590-\u08ff\u200f\u202a-\u202e\u2066-\u2069\ud802\ud803\ud83a\ud83b\ufb1d-\ufdff\ufe70-\ufefc]/;
const ISOLATE_CONTROLS = /[\u2066-\u2069]/g;

/**
 * For a name inside other text. The isolate keeps it from reordering its neighbours, and the
 * left-to-right mark keeps a leading name from setting the paragraph's direction.
 */
export function isolateName(name: string): string {
  if (!DIRECTIONAL_CHARACTER.test(name)) return name;
  return `\u200e\u2068${name.replace(ISOLATE_CONTROLS, '')}\u2069`;
}

/** "“Holidays”" */
export function quoteName(name: string): string {
  return t('common.quotedName', { name: isolateName(name) });
}

/** "Holidays / Lisbon" */
export function formatFolderPath(folderNames: readonly string[]): string {
  return folderNames.map(isolateName).join(' / ');
}
