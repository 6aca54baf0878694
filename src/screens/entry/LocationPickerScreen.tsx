import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Icon } from '../../components/primitives/Icon';
import { Mark } from '../../components/primitives/Mark';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../hooks/app/use-platform';
import { useStore } from '../../hooks/app/use-store';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { describeRefusedDirectories } from '../../messages/drive-messages';
import {
  describeLocationStatus,
  formatSourceName,
  getPhoneStorageLabel,
} from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { dismissRevokedAccess } from '../../services/session/revoked-access';
import type { PickerPhase } from '../../services/session/session-phase';
import { OpenBackupFileRow } from '../backup/OpenBackupFileRow';
import { useSelfTest } from '../support/use-self-test';
import { DriveSection } from './DriveSection';
import { EntryLayout } from './EntryLayout';
import { EraseNotices } from './EraseNotices';
import { PurgeFailureNotice } from './PurgeFailureNotice';
import { useChooseLocation } from './use-choose-location';
import { useLocationOptions } from './use-location-options';
import { WaitingFilesNotice } from './WaitingFilesNotice';

const INTRO_ROWS = [
  ['lock', 'entry.welcome.encryption'],
  ['wifi-off', 'entry.welcome.offline'],
  ['key', 'entry.welcome.lostPassword'],
] as const;

function Introduction(): ReactElement {
  return (
    <View className="gap-3">
      {INTRO_ROWS.map(([icon, messageKey]) => (
        <View key={icon} className="flex-row items-center gap-3">
          <Icon name={icon} size={18} tone="accent" />
          <Text variant="secondary" className="flex-1">
            {t(messageKey)}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function LocationPickerScreen({ phase }: { readonly phase: PickerPhase }): ReactElement {
  const { revokedSource, missingSource, previousSource } = phase;
  const { volumeMonitor } = usePlatform();
  const controller = useSessionController();
  const isFirstUse = useStore(controller.settings).knownLocations.length === 0;
  const selfTest = useSelfTest();
  const options = useLocationOptions();
  const chooser = useChooseLocation();
  const { isChoosing, chooseLocation } = chooser;
  const cancelSwitch = previousSource && (() => void controller.openSource(previousSource));
  // While a location is being chosen, Back belongs to its confirmation sheet.
  useBackButton(isChoosing ? null : cancelSwitch);

  return (
    <EntryLayout backgroundClass="bg-background-grouped">
      {cancelSwitch && (
        <Button
          variant="plain"
          label={t('common.cancel')}
          className="ml-1.5 self-start"
          isDisabled={isChoosing}
          onPress={cancelSwitch}
        />
      )}
      <View className="grow justify-center gap-6 px-6 py-6">
        <View className="gap-1">
          <Mark size={56} />
          <Text role="heading" variant="title" className="mt-3">
            {t('entry.appName')}
          </Text>
          <Text tone="secondary" className="max-w-64">
            {t('entry.tagline')}
          </Text>
        </View>
        {isFirstUse && <Introduction />}
      </View>
      <View className="gap-4 px-4 pb-2">
        {revokedSource && (
          <Notice
            variant="danger"
            message={t('entry.welcome.accessRevoked', {
              location: formatSourceName(volumeMonitor, revokedSource),
            })}
            action={{
              label: t('entry.acknowledge'),
              onPress: () => void dismissRevokedAccess(controller),
            }}
          />
        )}
        {missingSource && (
          <Notice
            variant="danger"
            message={t('entry.welcome.vaultMissing', {
              location: formatSourceName(volumeMonitor, missingSource),
            })}
            action={{
              label: t('entry.acknowledge'),
              onPress: () => controller.showLocationPicker(),
            }}
          />
        )}
        <EraseNotices />
        <PurgeFailureNotice />
        <WaitingFilesNotice />
        <DriveSection options={options} chooser={chooser} />
        <Section footer={describeRefusedDirectories()}>
          <Row
            icon="smartphone"
            label={t('entry.welcome.usePhoneStorage')}
            description={options?.phone && describeLocationStatus(options.phone)}
            isDisabled={isChoosing}
            onPress={() =>
              chooseLocation(() => volumeMonitor.getPhoneLocation(getPhoneStorageLabel()))
            }
          />
          <Row
            icon="folder"
            label={t('common.chooseFolder')}
            isDisabled={isChoosing}
            onPress={() => chooseLocation(() => volumeMonitor.requestDirectory(null))}
          />
          <OpenBackupFileRow isDisabled={isChoosing} />
        </Section>
        <Button
          variant="plain"
          label={t('support.selfTest.title')}
          className="-mt-2 self-center"
          isDisabled={isChoosing}
          onPress={() => selfTest.openScreen()}
        />
      </View>
    </EntryLayout>
  );
}
