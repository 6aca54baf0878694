import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { Mark } from '../../components/primitives/Mark';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Spinner } from '../../components/feedback/Spinner';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../hooks/app/use-platform';
import { PHONE_STORAGE_LABEL } from '../../messages/session-messages';
import { STORAGE_ERROR_MESSAGES } from '../../messages/vault-messages';
import type { StorageErrorCode } from '../../ports/storage-error';
import type { LocationOption } from '../../services/session/list-locations';
import { OpenBackupFileRow } from '../backup/OpenBackupFileRow';
import { EntryLayout } from './EntryLayout';
import { EraseNotices } from './EraseNotices';
import { PurgeFailureNotice } from './PurgeFailureNotice';
import { useChooseLocation } from './use-choose-location';
import { useLocationOptions } from './use-location-options';
import { WaitingFilesNotice } from './WaitingFilesNotice';

const INTRO_ROWS: readonly (readonly [IconName, string])[] = [
  ['lock', 'Everything stays encrypted on your drive.'],
  ['wifi-off', 'No internet access and no account.'],
  ['key', 'A lost password cannot be recovered.'],
];

const STATE_LABELS: Readonly<Record<LocationOption['state'], string>> = {
  ready: 'Has a vault',
  absent: 'No vault',
  accessRevoked: 'Tap to allow access',
  driveRemoved: 'Cannot be read',
  failed: 'Vault cannot be opened',
};

interface LocationPickerScreenProps {
  /** Why the previous location was closed. */
  readonly errorCode: StorageErrorCode | null;
}

export function LocationPickerScreen({ errorCode }: LocationPickerScreenProps): ReactElement {
  const { volumeMonitor } = usePlatform();
  const options = useLocationOptions();
  const { isChoosing, chooseLocation } = useChooseLocation();

  return (
    <EntryLayout backgroundClass="bg-background-grouped">
      <View className="grow justify-center gap-6 px-6 py-6">
        <View className="gap-1">
          <Mark size={56} />
          <Text role="heading" variant="title" className="mt-3">
            Keepstick
          </Text>
          <Text tone="secondary" className="max-w-64">
            Private photos and papers on your own USB drive.
          </Text>
        </View>
        <View className="gap-3">
          {INTRO_ROWS.map(([icon, sentence]) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} size={18} tone="accent" />
              <Text variant="secondary" className="flex-1">
                {sentence}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View className="gap-4 px-4 pb-2">
        {errorCode && <Notice variant="danger" message={STORAGE_ERROR_MESSAGES[errorCode]} />}
        <EraseNotices />
        <PurgeFailureNotice />
        <WaitingFilesNotice />
        <Section title="Choose a drive">
          {options === null && <Row leading={<Spinner />} label="Looking for drives" />}
          {options?.length === 0 && (
            <View className="flex-row items-center gap-3 px-4.5 py-3.5">
              <Icon name="hard-drive" tone="secondary" />
              <Text aria-live="polite" variant="secondary" tone="secondary" className="flex-1">
                No USB drive detected. Plug one in or use phone storage.
              </Text>
            </View>
          )}
          {options?.map(({ key, label, volumeId, vaultLocation, state, isReadOnly }) => (
            <Row
              key={key}
              label={label}
              description={`${STATE_LABELS[state]}${isReadOnly ? ' · Read-only' : ''}`}
              isDisabled={isChoosing}
              onPress={() =>
                chooseLocation(() => vaultLocation ?? volumeMonitor.requestDirectory(volumeId))
              }
              leading={
                <View className="my-0.5 h-10 w-10 items-center justify-center rounded-tile bg-accent">
                  <Icon name={volumeId === null ? 'folder' : 'hard-drive'} tone="onAccent" />
                </View>
              }
            />
          ))}
        </Section>
        <Section>
          <Row
            icon="smartphone"
            label="Use phone storage"
            isDisabled={isChoosing}
            onPress={() =>
              chooseLocation(() => volumeMonitor.getPhoneLocation(PHONE_STORAGE_LABEL))
            }
          />
          <Row
            icon="folder"
            label="Choose a folder"
            isDisabled={isChoosing}
            onPress={() => chooseLocation(() => volumeMonitor.requestDirectory(null))}
          />
          <OpenBackupFileRow isDisabled={isChoosing} />
        </Section>
      </View>
    </EntryLayout>
  );
}
