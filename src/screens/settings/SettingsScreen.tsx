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
import { APPEARANCES } from '../../services/session/device-settings';
import { LOCK_TIMEOUTS_SEC } from '../../services/session/lock-policy';
import { SupportSection } from '../support/SupportSection';
import { ChoiceRow } from './ChoiceRow';
import { EraseRows } from './EraseRows';
import { FingerprintRow } from './FingerprintRow';
import { StorageSection } from './StorageSection';
import { VaultNameRow } from './VaultNameRow';

const TIMEOUT_LABELS = { 0: 'Immediately', 60: '1 minute', 300: '5 minutes', 900: '15 minutes' };
const APPEARANCE_LABELS = { system: 'System', light: 'Light', dark: 'Dark' };

export function SettingsScreen({ navigation }: VaultScreenProps<'Settings'>): ReactElement {
  const { settings } = useSessionController();
  const { lockTimeoutSec, appearance, opensOnPapers } = useStore(settings);
  const { showError } = useToast();
  const viewOnlyMessage = useViewOnlyMessage();
  const isViewOnly = viewOnlyMessage !== null;

  return (
    <Screen title="Settings" layout="grouped">
      {isViewOnly && <Notice icon="eye" message={viewOnlyMessage} />}
      <Section
        title="Security"
        footer="The vault always locks when you leave the app, turn the screen off or unplug the drive."
      >
        <ChoiceRow
          icon="clock"
          label="Auto-lock"
          message="How long the vault stays open without a touch. With “Immediately”, that is 30 seconds."
          value={lockTimeoutSec}
          options={LOCK_TIMEOUTS_SEC}
          optionLabels={TIMEOUT_LABELS}
          onChange={(value) => settings.updateSettings(() => ({ lockTimeoutSec: value }))}
        />
        <FingerprintRow />
        <EraseRows isDisabled={isViewOnly} />
        <Row
          icon="key"
          label="Change password"
          isDisabled={isViewOnly}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Section>
      <Section title="Vault">
        <VaultNameRow />
        <Row icon="archive" label="Backup" onPress={() => navigation.navigate('Backup')} />
        <Row icon="shield" label="Check vault" onPress={() => navigation.navigate('CheckVault')} />
      </Section>
      <StorageSection />
      <Section title="App">
        <ChoiceRow
          icon="moon"
          label="Appearance"
          value={appearance}
          options={APPEARANCES}
          optionLabels={APPEARANCE_LABELS}
          onChange={(value) => settings.updateSettings(() => ({ appearance: value }))}
        />
        <SwitchRow
          icon="file-text"
          label="Open on Papers"
          description="No photo shows when you unlock at a counter."
          isOn={opensOnPapers}
          onChange={(isOn) =>
            void settings.updateSettings(() => ({ opensOnPapers: isOn })).catch(showError)
          }
        />
        <Row icon="info" label="About" onPress={() => navigation.navigate('About')} />
      </Section>
      <SupportSection onReport={() => navigation.navigate('ReportProblem')} />
      <Section>
        <Row
          icon="trash-2"
          label="Delete vault"
          isDestructive
          isDisabled={isViewOnly}
          onPress={() => navigation.navigate('DeleteVault')}
        />
      </Section>
    </Screen>
  );
}
