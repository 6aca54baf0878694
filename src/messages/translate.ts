import { createInstance } from 'i18next';
import { ENGLISH_CATALOG } from './catalogs/en';
import { formatNumber } from './format';
import type { MessageArguments, MessageKey } from './message-types';

const translator = createInstance();
void translator.init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: ENGLISH_CATALOG } },
  interpolation: { escapeValue: false },
});

/**
 * The message in the current language, with numbers formatted for it. Call it when the text is
 * shown: a constant of a module would keep the language in which the module loaded.
 */
export function t<Key extends MessageKey>(key: Key, ...values: MessageArguments<Key>): string;
export function t(key: string, values: Record<string, string | number> = {}): string {
  const replace = Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]),
  );
  return translator.t(key, { count: values.count as number | undefined, replace });
}
