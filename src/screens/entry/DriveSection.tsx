import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/feedback/Spinner';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { useHasUnmountableDrive } from '../../hooks/app/use-has-unmountable-drive';
import { usePlatform } from '../../hooks/app/use-platform';
import { describeLocationStatus, formatLocationName } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import type { LocationOptions } from '../../services/session/list-locations';
import { getVaultUri } from '../../services/session/vault-source';
import { UnmountableDriveRow } from './UnmountableDriveNotice';
import type { LocationChooser } from './use-choose-location';

interface DriveSectionProps {
  readonly options: Partial<LocationOptions> | null;
  readonly chooser: LocationChooser;
}

/** One row for each known vault, and for each other drive. */
export function DriveSection({ options, chooser }: DriveSectionProps): ReactElement {
  const hasUnmountableDrive = useHasUnmountableDrive();
  const { volumeMonitor } = usePlatform();
  const rows = [
    ...(options?.vaults ?? []).map(({ location, ...status }) => ({
      name: formatLocationName(volumeMonitor, location),
      volumeId: location.volumeId,
      location,
      status,
    })),
    ...(options?.volumes ?? []).map(({ id, label, ...status }) => ({
      name: label,
      volumeId: id,
      location: null,
      status,
    })),
  ];

  /** Drives of one make have one label, and differ only in their serial numbers. */
  function getRowLabel(name: string, volumeId: string | null): string {
    const isAmbiguous = rows.some((row) => row.name === name && row.volumeId !== volumeId);
    return isAmbiguous && volumeId !== null ? `${name} (${volumeId})` : name;
  }

  return (
    <Section title={t('entry.welcome.chooseDrive')}>
      {options === null && <Row leading={<Spinner />} label={t('entry.welcome.searching')} />}
      {hasUnmountableDrive && <UnmountableDriveRow />}
      {options !== null && rows.length === 0 && !hasUnmountableDrive && (
        <View className="flex-row items-center gap-3 px-4.5 py-3.5">
          <Icon name="hard-drive" tone="secondary" />
          <Text aria-live="polite" variant="secondary" tone="secondary" className="flex-1">
            {t('entry.welcome.noDrive')}
          </Text>
        </View>
      )}
      {rows.map(({ name, volumeId, location, status }) => (
        <Row
          key={location ? getVaultUri(location) : volumeId}
          label={getRowLabel(name, volumeId)}
          description={describeLocationStatus(status)}
          isDisabled={chooser.isChoosing}
          onPress={() =>
            location
              ? chooser.chooseVault(location)
              : chooser.chooseLocation(() => volumeMonitor.requestDirectory(volumeId))
          }
          leading={
            <View
              className={`my-0.5 h-10 w-10 items-center justify-center rounded-tile ${status.isBackup ? 'bg-fill' : 'bg-accent'}`}
            >
              {status.isBackup ? (
                <Icon name="archive" />
              ) : (
                <Icon name={volumeId === null ? 'folder' : 'hard-drive'} tone="onAccent" />
              )}
            </View>
          }
        />
      ))}
    </Section>
  );
}
