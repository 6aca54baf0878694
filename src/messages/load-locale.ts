import { LANGUAGES, type Language } from '../lib/language';
import type { SystemLocale } from '../ports/system-locale';
import { ENGLISH_LOCALE, type Locale } from './active-locale';
import { LANGUAGE_DEFINITIONS, REGIONAL_DATE_PATTERNS } from './catalogs/language-definitions';
import { CATALOG_LOADERS } from './catalogs/translations';

type LocaleChoice = Pick<Locale, 'language' | 'languageTag' | 'firstWeekday' | 'uses24HourClock'>;

/** A script can precede the region, and extensions such as "-u-nu-arab" can follow it. */
const REGION_PATTERN = /^[a-z]+(?:-[a-z]{4})?-([a-z]{2}|\d{3})\b/i;

const getLanguageCode = (languageTag: string): string => languageTag.split('-')[0]!;

function findLanguage(languageTag: string): Language | undefined {
  const languageCode = getLanguageCode(languageTag);
  return LANGUAGES.find((language) => getLanguageCode(language) === languageCode);
}

/** Without `overrideLanguage`, takes the first of the system's languages that the app has. */
export function chooseLocale(
  system: SystemLocale,
  overrideLanguage: Language | undefined,
): LocaleChoice {
  const systemLanguage = system.languageTags.map(findLanguage).find(Boolean) ?? 'en';
  const language = overrideLanguage ?? systemLanguage;
  const definition = LANGUAGE_DEFINITIONS[language];
  const systemTag = system.languageTags.find((tag) => findLanguage(tag) === language);
  const regionCode = systemTag?.match(REGION_PATTERN)?.[1];
  // The system derives both from its own language.
  const { firstWeekday, uses24HourClock }: Partial<SystemLocale> =
    language === systemLanguage ? system : {};
  return {
    language,
    languageTag: regionCode ? `${getLanguageCode(language)}-${regionCode}` : definition.languageTag,
    firstWeekday: firstWeekday ?? definition.firstWeekday,
    uses24HourClock: uses24HourClock ?? true,
  };
}

/** Evaluates the catalog and date-fns locale of `choice.language`, and no others. */
export async function loadLocale(choice: LocaleChoice): Promise<Locale> {
  const { datePatterns, byteSymbol, loadDateLocale } = LANGUAGE_DEFINITIONS[choice.language];
  const [catalogModule, dateLocale] = await Promise.all([
    choice.language === 'en' ? undefined : CATALOG_LOADERS[choice.language](),
    loadDateLocale?.(),
  ]);
  return {
    ...choice,
    datePatterns: REGIONAL_DATE_PATTERNS[choice.languageTag] ?? datePatterns,
    byteSymbol: byteSymbol ?? ENGLISH_LOCALE.byteSymbol,
    dateLocale,
    catalog: catalogModule?.default,
  };
}
