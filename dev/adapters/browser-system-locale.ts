import { useStore } from '../../src/hooks/app/use-store';
import type { SystemLocale } from '../../src/ports/system-locale';
import { createStore } from '../../src/services/store';

function createSystemLocale(languageTags: readonly string[]): SystemLocale {
  const locale = new Intl.Locale(languageTags[0]!);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTags,
    firstWeekday: locale.getWeekInfo().firstDay % 7,
    uses24HourClock: !hour12,
  };
}

// Without LANG, Chromium on Linux reports "en-US@posix", which is no language tag.
const getBrowserTags = (): string[] => navigator.languages.map((tag) => tag.split('@')[0]!);

export const systemLocale = createStore(createSystemLocale(getBrowserTags()));

/** Null returns to the browser's languages. */
export function setSystemLanguages(languageTags: readonly string[] | null): void {
  systemLocale.setState(createSystemLocale(languageTags ?? getBrowserTags()));
}

addEventListener('languagechange', () => setSystemLanguages(null));

export function useBrowserSystemLocale(): SystemLocale {
  return useStore(systemLocale);
}
