import type { ReactElement } from 'react';
import { Notice } from '../../components/feedback/Notice';
import { Row, SwitchRow } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useStore } from '../../hooks/app/use-store';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { t } from '../../messages/translate';
import { APPEARANCES, type DeviceSettings } from '../../services/session/device-settings';
import { LOCK_TIMEOUTS_SEC } from '../../services/session/lock-policy';
import { SupportSection } from '../support/SupportSection';
import { ChoiceRow } from './ChoiceRow';
import { EraseRows } from './EraseRows';
import { FingerprintRow } from './FingerprintRow';
import { LanguageRow } from './LanguageRow';
import { StorageSection } from './StorageSection';
import { VaultNameRow } from './VaultNameRow';

function getTimeoutLabels(): Record<DeviceSettings['lockTimeoutSec'], string> {
  const formatMinutes = (count: number): string => t('settings.autoLock.minutes', { count });
  return {
    0: t('settings.autoLock.immediately'),
    60: formatMinutes(1),
    300: formatMinutes(5),
    900: formatMinutes(15),
  };
}

export function SettingsScreen({ navigation }: VaultScreenProps<'Settings'>): ReactElement {
  const { settings } = useSessionController();
  const { lockTimeoutSec, appearance, opensOnPapers } = useStore(settings);
  const { showError } = useToast();
  const viewOnlyMessage = useViewOnlyMessage();
  const isViewOnly = viewOnlyMessage !== null;

  return (
    <Screen title={t('settings.title')} layout="grouped">
      {isViewOnly && <Notice icon="eye" message={viewOnlyMessage} />}
      <Section title={t('settings.security.title')} footer={t('settings.security.footer')}>
        <ChoiceRow
          icon="clock"
          label={t('settings.autoLock.title')}
          message={t('settings.autoLock.message')}
          value={lockTimeoutSec}
          options={LOCK_TIMEOUTS_SEC}
          optionLabels={getTimeoutLabels()}
          onChange={(value) => settings.updateSettings(() => ({ lockTimeoutSec: value }))}
        />
        <FingerprintRow />
        <EraseRows isDisabled={isViewOnly} />
        <Row
          icon="key"
          label={t('settings.password.change')}
          isDisabled={isViewOnly}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Section>
      <Section title={t('settings.vault.title')}>
        <VaultNameRow />
        <Row
          icon="shield"
          label={t('common.checkVault')}
          onPress={() => navigation.navigate('CheckVault')}
        />
      </Section>
      <StorageSection />
      <Section title={t('settings.app.title')}>
        <LanguageRow />
        <ChoiceRow
          icon="moon"
          label={t('settings.app.appearance')}
          value={appearance}
          options={APPEARANCES}
          optionLabels={{
            system: t('settings.appearance.system'),
            light: t('settings.appearance.light'),
            dark: t('settings.appearance.dark'),
          }}
          onChange={(value) => settings.updateSettings(() => ({ appearance: value }))}
        />
        <SwitchRow
          icon="file-text"
          label={t('settings.app.openOnPapers')}
          description={t('settings.app.openOnPapersHint')}
          isOn={opensOnPapers}
          onChange={(isOn) =>
            void settings.updateSettings(() => ({ opensOnPapers: isOn })).catch(showError)
          }
        />
        <Row
          icon="info"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
      <SupportSection onReport={() => navigation.navigate('ReportProblem')} />
      <Section>
        <Row
          icon="trash-2"
          label={t('settings.deletion.title')}
          isDestructive
          isDisabled={isViewOnly}
          onPress={() => navigation.navigate('DeleteVault')}
        />
      </Section>
    </Screen>
  );
}
