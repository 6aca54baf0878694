import type { Locale as DateLocale } from 'date-fns';
import type { Language } from '../lib/language';
import { createStore } from '../services/store';
import { ENGLISH_DATE_PATTERNS, type DatePatterns } from './catalogs/date-patterns';

/** Everything that `t` and the functions of format.ts need for one language and region. */
export interface Locale {
  readonly language: Language;
  /** With the region, which decides how numbers are written: "de-CH". */
  readonly languageTag: string;
  /** 0 is Sunday. */
  readonly firstWeekday: number;
  readonly uses24HourClock: boolean;
  readonly datePatterns: DatePatterns;
  readonly byteSymbol: string;
  /** Both are absent for English, which is always loaded. */
  readonly dateLocale?: DateLocale;
  readonly catalog?: object;
}

export const ENGLISH_LOCALE: Locale = {
  language: 'en',
  languageTag: 'en-GB',
  firstWeekday: 1,
  uses24HourClock: true,
  byteSymbol: 'B',
  datePatterns: ENGLISH_DATE_PATTERNS,
};

/** Only the app sets it, so the CLI is English on every system. */
export const activeLocale = createStore(ENGLISH_LOCALE);

/** Returns a getter for a value that is created on its first use in each locale. */
export function defineLocaleState<State>(createState: (locale: Locale) => State): () => State {
  let cached: { readonly locale: Locale; readonly state: State } | undefined;
  return () => {
    const locale = activeLocale.getState();
    if (cached?.locale !== locale) cached = { locale, state: createState(locale) };
    return cached.state;
  };
}
