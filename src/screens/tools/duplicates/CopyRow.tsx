import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SelectionBadge } from '../../../components/grid/SelectionBadge';
import { ItemThumbnail } from '../../../components/items/ItemThumbnail';
import { Text } from '../../../components/primitives/Text';
import { Touchable } from '../../../components/primitives/Touchable';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import { getDisplayedSize } from '../../../lib/media/rotation';
import { formatBytes, formatDate } from '../../../messages/format';
import { formatFolderPath } from '../../../messages/format-name';
import { t } from '../../../messages/translate';
import { joinPhrases } from '../../../messages/list-messages';
import { getFolderPath, type Item } from '../../../lib/vault';
import { describeDerivation, formatResolution } from '../item-labels';
import { Tag } from '../Tag';

const THUMBNAIL_SIZE = 72;

interface CopyRowProps {
  readonly item: Item;
  readonly isKept: boolean;
  readonly isBest: boolean;
  readonly onOpen: () => void;
  readonly onSelect: () => void;
}

export function CopyRow({ item, isKept, isBest, onOpen, onSelect }: CopyRowProps): ReactElement {
  const folders = useVaultIndex((index) => index.folders);
  const origin = [
    formatDate(item.timelineMs),
    formatFolderPath(getFolderPath(folders, item.folderId).slice(-1)),
  ];
  const sizes = [formatResolution(getDisplayedSize(item)), formatBytes(item.sizeBytes)];
  const derivationLabel = item.derivation && describeDerivation(item.derivation);
  const bestLabel = isBest ? t('duplicates.group.bestQuality') : null;

  return (
    <View className="flex-row items-center">
      <Touchable
        aria-label={t('duplicates.group.openItem', { name: item.name })}
        onPress={onOpen}
        className="my-2.5 ml-3.5 overflow-hidden rounded-tile"
      >
        <ItemThumbnail item={item} size={THUMBNAIL_SIZE} />
      </Touchable>
      <Touchable
        role="radio"
        aria-label={joinPhrases([item.name, ...origin, ...sizes, bestLabel, derivationLabel])}
        aria-checked={isKept}
        onPress={onSelect}
        className="flex-1 flex-row items-center gap-3 self-stretch py-2.5 pl-3 pr-4.5"
      >
        <View className="flex-1 gap-0.5">
          <Text variant="secondary" isBold numberOfLines={2}>
            {item.name}
          </Text>
          <Text variant="footnote" tone="secondary" numberOfLines={4}>
            {origin.filter(Boolean).join(' · ')}
          </Text>
          <Text variant="caption" tone="secondary" isMono>
            {sizes.filter(Boolean).join('  ')}
          </Text>
          {(bestLabel ?? derivationLabel) !== null && (
            <View className="mt-1 flex-row flex-wrap gap-1">
              {bestLabel !== null && <Tag isAccented label={bestLabel} />}
              {derivationLabel !== null && <Tag label={derivationLabel} />}
            </View>
          )}
        </View>
        <SelectionBadge isSelected={isKept} />
      </Touchable>
    </View>
  );
}
