import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../components/primitives/Icon';
import { Mark } from '../../components/primitives/Mark';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';

type AboutRow = readonly [icon: IconName, label: string, description: string];

const ROWS_BY_SECTION: Readonly<Record<string, readonly AboutRow[]>> = {
  Permissions: [
    [
      'wifi-off',
      'No internet permission',
      'Keepstick cannot reach any network. It has no accounts, ads, analytics or purchases.',
    ],
    [
      'folder',
      'Only the files you choose',
      'It reads only the folders and files that you pick or share. It asks for photo location access only so that imported photos keep their location.',
    ],
    [
      'camera',
      'Camera and microphone',
      'Requested when you first use them. Captures go into the vault, never to the phone’s gallery.',
    ],
  ],
  Encryption: [
    [
      'lock',
      'Content, names, folders and dates',
      'Encrypted with XChaCha20-Poly1305. The key is protected by your password with Argon2id. Both come from libsodium.',
    ],
    [
      'eye',
      'What a finder of the drive sees',
      'The number of files, their approximate sizes and when they were written.',
    ],
  ],
  'Other devices': [
    [
      'monitor',
      'Not tied to this phone',
      'A vault on a drive also opens on another phone with Keepstick, or on a computer with Keepstick’s command-line tool. You need only the drive and your password.',
    ],
  ],
  Limits: [
    [
      'key',
      'A lost password cannot be recovered',
      'Nobody can reset it or open the vault without it.',
    ],
    [
      'archive',
      'A vault is not a backup',
      'Drives fail and get lost. Keep a verified backup somewhere else.',
    ],
    [
      'copy',
      'Originals stay where they are',
      'Adding an item does not delete it from its source unless you ask.',
    ],
    [
      'smartphone',
      'A compromised phone',
      'Keepstick cannot protect an unlocked vault from malware on the phone.',
    ],
    [
      'alert-octagon',
      'Erase only deters guessing',
      'Someone who copies the drive can keep trying. A strong password is what protects it.',
    ],
  ],
  Credits: [
    [
      'map-pin',
      'Place names',
      'From GeoNames, under the CC BY 4.0 licence. The list is part of the app, so no location is sent anywhere.',
    ],
  ],
};

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About" layout="grouped">
      <View className="flex-row items-center gap-4 px-2">
        <Mark size={56} />
        <View className="flex-1">
          <Text variant="heading">Keepstick</Text>
          <Text variant="footnote" tone="secondary">
            Private photos and papers on your own USB drive.
          </Text>
          {version ? (
            <Text variant="caption" tone="secondary" isMono>{`Version ${version}`}</Text>
          ) : null}
        </View>
      </View>
      {Object.entries(ROWS_BY_SECTION).map(([title, rows]) => (
        <Section key={title} title={title}>
          {rows.map(([icon, label, description]) => (
            <Row key={label} icon={icon} label={label} description={description} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
