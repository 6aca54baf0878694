import { LANGUAGES, type Language } from '../../lib/language';

export const CATALOG_LOADERS: Partial<Record<Language, () => Promise<{ default: object }>>> = {
  de: () => import('./de.json'),
  ja: () => import('./ja.json'),
  fr: () => import('./fr.json'),
  es: () => import('./es.json'),
  'pt-BR': () => import('./pt-BR.json'),
};

/** The languages that the app offers. */
export const TRANSLATED_LANGUAGES = LANGUAGES.filter(
  (language) => language === 'en' || language in CATALOG_LOADERS,
);
