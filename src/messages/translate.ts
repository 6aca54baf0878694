import { createInstance } from 'i18next';
import { defineLocaleState } from './active-locale';
import { ENGLISH_CATALOG } from './catalogs/en';
import { formatNumber } from './format';
import type { MessageArguments, MessageKey } from './message-types';

const getTranslator = defineLocaleState(({ language, catalog = ENGLISH_CATALOG }) => {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: { en: { translation: ENGLISH_CATALOG }, [language]: { translation: catalog } },
    interpolation: { escapeValue: false },
  });
  return translator;
});

/** Messages without values. Each tile needs several, and a lookup is slow without a JIT. */
const getLabelCache = defineLocaleState(() => new Map<string, string>());

/**
 * The message in the current language, with numbers formatted for it. Call it when the text is
 * shown: a constant of a module would keep the language in which the module loaded.
 */
export function t<Key extends MessageKey>(key: Key, ...values: MessageArguments<Key>): string;
export function t(key: string, values?: Record<string, string | number>): string {
  if (!values) {
    const labels = getLabelCache();
    if (!labels.has(key)) labels.set(key, getTranslator().t(key));
    return labels.get(key)!;
  }
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]),
  );
  return getTranslator().t(key, { count: values.count as number | undefined, replace });
}
