import { useEffect, useState } from 'react';
import { createErrorRecorder } from '../../lib/error-log';
import { activeLocale, type Locale } from '../../messages/active-locale';
import { chooseLocale, loadLocale } from '../../messages/load-locale';
import { useSessionController } from '../session/use-session-controller';
import { usePlatform } from './use-platform';
import { useStore } from './use-store';

/** Activates the locale that Settings and the system select. Null until the first has loaded. */
export function usePreferredLocale(): Locale | null {
  const { useSystemLocale } = usePlatform();
  const { phase, settings } = useSessionController();
  const [locale, setLocale] = useState<Locale | null>(null);
  const areSettingsLoaded = useStore(phase).name !== 'starting';
  const { languageOverride } = useStore(settings);
  const system = useSystemLocale();
  // The later choice applies. Otherwise Android's per-app setting would have no effect.
  const isOverrideOutdated =
    languageOverride !== null && languageOverride.systemTag !== system.languageTags[0];
  const { language, languageTag, firstWeekday, uses24HourClock } = chooseLocale(
    system,
    isOverrideOutdated ? undefined : languageOverride?.language,
  );

  useEffect(() => {
    if (isOverrideOutdated) void settings.updateOptimistically(() => ({ languageOverride: null }));
  }, [isOverrideOutdated, settings]);

  useEffect(() => {
    if (!areSettingsLoaded) return;
    let isCurrent = true;
    void loadLocale({ language, languageTag, firstWeekday, uses24HourClock })
      .catch(createErrorRecorder('loadLocale'))
      .then((loadedLocale) => {
        if (!isCurrent) return;
        if (loadedLocale) activeLocale.setState(loadedLocale);
        setLocale(activeLocale.getState());
      });
    return () => {
      isCurrent = false;
    };
  }, [areSettingsLoaded, language, languageTag, firstWeekday, uses24HourClock]);

  return locale;
}
