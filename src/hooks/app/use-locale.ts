import { createContext, useContext, useMemo, type DependencyList } from 'react';
import { ENGLISH_LOCALE, type Locale } from '../../messages/active-locale';

export const LocaleContext = createContext(ENGLISH_LOCALE);

/**
 * Renders the caller again when the locale changes. The navigator does that for every screen, so
 * only a `memo` component with text needs it.
 */
export function useLocale(): Locale {
  return useContext(LocaleContext);
}

/** `useMemo` for text. */
export function useLocalizedMemo<Value>(
  getValue: () => Value,
  dependencies: DependencyList,
): Value {
  const locale = useLocale();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The rule checks the callers.
  return useMemo(getValue, [...dependencies, locale]);
}
