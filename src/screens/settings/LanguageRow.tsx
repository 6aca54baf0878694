import type { ReactElement } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { LANGUAGES, type Language } from '../../lib/language';
import { LANGUAGE_DEFINITIONS } from '../../messages/catalogs/language-definitions';
import { t } from '../../messages/translate';
import { ChoiceRow } from './ChoiceRow';

const LANGUAGE_NAMES = Object.fromEntries(
  Object.entries(LANGUAGE_DEFINITIONS).map(([language, { name }]) => [language, name]),
) as Record<Language, string>;

export function LanguageRow(): ReactElement {
  const { useSystemLocale } = usePlatform();
  const { settings } = useSessionController();
  const [systemTag] = useSystemLocale().languageTags;
  return (
    <ChoiceRow<Language | 'system'>
      icon="globe"
      label={t('language.title')}
      value={useStore(settings).languageOverride?.language ?? 'system'}
      options={['system', ...LANGUAGES]}
      optionLabels={{ system: t('language.system'), ...LANGUAGE_NAMES }}
      onChange={(language) =>
        settings.updateSettings(() => ({
          languageOverride: language === 'system' ? null : { language, systemTag },
        }))
      }
    />
  );
}
