import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Spinner } from '../../components/feedback/Spinner';
import { Separator } from '../../components/layout/Section';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import type { Tone } from '../../components/primitives/tone';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';
import { formatBytes } from '../../messages/format';
import type { ImportEntry } from '../../services/import/import-entry';
import { FileThumbnail } from './FileThumbnail';

const THUMBNAIL_SIZE = 44;

interface FileRowProps {
  readonly entry: ImportEntry;
  readonly description: string;
  /** A spinner without one. */
  readonly icon: IconName | undefined;
  readonly tone: Tone;
}

export function FileRow({ entry, description, icon, tone }: FileRowProps): ReactElement {
  const { source, itemId, storedBytes = source.sizeBytes } = entry;
  const hasLargeText = useHasLargeText();
  const descriptionText = (
    <Text variant="footnote" tone={tone === 'danger' ? 'danger' : 'secondary'}>
      {description}
    </Text>
  );
  return (
    <View accessible testID="import-row">
      <View className="flex-row items-center gap-3 px-4.5 py-2">
        <FileThumbnail uri={source.uri} itemId={itemId} size={THUMBNAIL_SIZE} />
        <View className="flex-1">
          <Text variant="secondary" numberOfLines={hasLargeText ? 3 : 2}>
            {source.name}
          </Text>
          {!hasLargeText && descriptionText}
        </View>
        <View className="items-end gap-1">
          {icon ? <Icon name={icon} size={18} tone={tone} /> : <Spinner />}
          {storedBytes !== null && (
            <Text variant="caption" tone="secondary" isMono maxFontSizeMultiplier={1.3}>
              {formatBytes(storedBytes)}
            </Text>
          )}
        </View>
      </View>
      {hasLargeText && <View className="px-4.5 pb-2">{descriptionText}</View>}
      <Separator />
    </View>
  );
}
