import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Mark } from '../../components/primitives/Mark';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/primitives/Text';
import { t } from '../../messages/translate';

const SECTIONS = [
  ['permissions', ['network', 'files', 'camera']],
  ['encryption', ['content', 'finder']],
  ['devices', ['portability']],
  ['limits', ['lostPassword', 'backup', 'originals', 'malware', 'erase']],
  ['credits', ['placeNames']],
] as const;

const TOPIC_ICONS = {
  network: 'wifi-off',
  files: 'folder',
  camera: 'camera',
  content: 'lock',
  finder: 'eye',
  portability: 'monitor',
  lostPassword: 'key',
  backup: 'archive',
  originals: 'copy',
  malware: 'smartphone',
  erase: 'alert-octagon',
  placeNames: 'map-pin',
} as const;

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t('settings.about.title')} layout="grouped">
      <View className="flex-row items-center gap-4 px-2">
        <Mark size={56} />
        <View className="flex-1">
          <Text variant="heading">{t('entry.appName')}</Text>
          <Text variant="footnote" tone="secondary">
            {t('entry.tagline')}
          </Text>
          {version ? (
            <Text variant="caption" tone="secondary" isMono>
              {t('settings.about.version', { version })}
            </Text>
          ) : null}
        </View>
      </View>
      {SECTIONS.map(([section, topics]) => (
        <Section key={section} title={t(`settings.aboutSection.${section}`)}>
          {topics.map((topic) => (
            <Row
              key={topic}
              icon={TOPIC_ICONS[topic]}
              label={t(`settings.aboutTopic.${topic}.title`)}
              description={t(`settings.aboutTopic.${topic}.text`)}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
