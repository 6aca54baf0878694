import { createContext, useContext } from 'react';
import { ENGLISH_LOCALE, type Locale } from '../../messages/active-locale';

export const LocaleContext = createContext(ENGLISH_LOCALE);

/**
 * Renders the caller again when the locale changes. The navigator does that for every screen, so
 * only text inside `memo` or `useMemo` needs it.
 */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}
