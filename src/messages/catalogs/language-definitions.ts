import type { Locale as DateLocale } from 'date-fns';
import type { Language } from '../../lib/language';
import { ENGLISH_LOCALE } from '../active-locale';
import { ENGLISH_DATE_PATTERNS, type DatePatterns } from './date-patterns';

interface LanguageDefinition {
  /** In the language itself. */
  readonly name: string;
  /** These two apply unless the system has its own for the language. */
  readonly languageTag: string;
  readonly firstWeekday: number;
  readonly datePatterns: DatePatterns;
  readonly byteSymbol?: string;
  readonly loadDateLocale?: () => Promise<DateLocale>;
}

function createDatePatterns(
  patterns: Pick<DatePatterns, 'date'> & Partial<DatePatterns>,
): DatePatterns {
  return {
    ...ENGLISH_DATE_PATTERNS,
    dateTime24Hour: `${patterns.date}, HH:mm`,
    dateTime12Hour: `${patterns.date}, h:mm a`,
    ...patterns,
  };
}

const IBERIAN_PATTERNS = createDatePatterns({
  date: "d 'de' MMMM 'de' yyyy",
  dayAndMonth: "d 'de' MMMM",
  month: "MMMM 'de' yyyy",
});

const MONTH_FIRST_PATTERNS = createDatePatterns({
  date: 'MMMM d, yyyy',
  shortDate: 'MMM d, yyyy',
  dayAndMonth: 'MMMM d',
});

/** By language tag, for the regions that differ from their language's definition. */
export const REGIONAL_DATE_PATTERNS: Partial<Record<string, DatePatterns>> = {
  'en-CA': MONTH_FIRST_PATTERNS,
  'en-PH': MONTH_FIRST_PATTERNS,
  'en-US': MONTH_FIRST_PATTERNS,
};

export const LANGUAGE_DEFINITIONS: Readonly<Record<Language, LanguageDefinition>> = {
  en: { ...ENGLISH_LOCALE, name: 'English' },
  de: {
    name: 'Deutsch',
    languageTag: 'de-DE',
    firstWeekday: 1,
    datePatterns: createDatePatterns({
      date: 'd. MMMM yyyy',
      shortDate: 'd. MMM yyyy',
      dayAndMonth: 'd. MMMM',
    }),
    loadDateLocale: async () => (await import('date-fns/locale/de')).de,
  },
  es: {
    name: 'Español',
    languageTag: 'es-ES',
    firstWeekday: 1,
    datePatterns: IBERIAN_PATTERNS,
    loadDateLocale: async () => (await import('date-fns/locale/es')).es,
  },
  fr: {
    name: 'Français',
    languageTag: 'fr-FR',
    firstWeekday: 1,
    datePatterns: createDatePatterns({ date: 'd MMMM yyyy' }),
    byteSymbol: 'o',
    loadDateLocale: async () => (await import('date-fns/locale/fr')).fr,
  },
  'pt-BR': {
    name: 'Português (Brasil)',
    languageTag: 'pt-BR',
    firstWeekday: 0,
    datePatterns: IBERIAN_PATTERNS,
    loadDateLocale: async () => (await import('date-fns/locale/pt-BR')).ptBR,
  },
  ja: {
    name: '日本語',
    languageTag: 'ja-JP',
    firstWeekday: 0,
    datePatterns: {
      date: 'yyyy年M月d日',
      shortDate: 'yyyy/MM/dd',
      dayAndMonth: 'M月d日',
      month: 'yyyy年M月',
      year: 'yyyy年',
      dateTime24Hour: 'yyyy年M月d日 H:mm',
      dateTime12Hour: 'yyyy年M月d日 aK:mm',
    },
    loadDateLocale: async () => (await import('date-fns/locale/ja')).ja,
  },
};
