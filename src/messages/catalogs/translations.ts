import type { Language } from '../../lib/language';

type CatalogLoader = () => Promise<{ default: object }>;

/** English has no loader, because its catalog is always loaded. */
export const CATALOG_LOADERS: Readonly<Record<Exclude<Language, 'en'>, CatalogLoader>> = {
  de: () => import('./de.json'),
  es: () => import('./es.json'),
  fr: () => import('./fr.json'),
  'pt-BR': () => import('./pt-BR.json'),
  ja: () => import('./ja.json'),
};
