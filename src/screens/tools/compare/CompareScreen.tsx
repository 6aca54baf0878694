import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/controls/Button';
import { FloatingSurface } from '../../../components/layout/FloatingSurface';
import { ViewOnlyNotice } from '../../../components/items/ViewOnlyNotice';
import { MediaScreen } from '../../../components/layout/MediaScreen';
import { Text } from '../../../components/primitives/Text';
import type { Tone } from '../../../components/primitives/tone';
import { ZoomablePhoto } from '../../../components/zoom/ZoomablePhoto';
import { useIsWritable } from '../../../hooks/vault/use-is-writable';
import { useItem } from '../../../hooks/vault/use-item';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { useZoomState } from '../../../components/zoom/use-zoom-state';
import { getPixelCount } from '../../../lib/catalog/duplicates/duplicate-groups';
import { getDisplayedSize } from '../../../lib/media/rotation';
import { formatBytes, formatDateTime } from '../../../messages/format';
import { t } from '../../../messages/translate';
import type { Item } from '../../../lib/vault';
import { describeDerivation, formatResolution } from '../item-labels';
import { MissingPhotoScreen } from '../MissingPhotoScreen';
import { Tag } from '../Tag';
import { useKeepCopies } from '../use-keep-copies';
import { ZoomButton } from '../ZoomButton';

const CAPTION_PROPS = { variant: 'caption', maxFontSizeMultiplier: 1.4 } as const;

interface PhotoMetadataProps {
  readonly item: Item;
  readonly otherItem: Item;
}

/** The higher resolution and the larger size stand out. */
function PhotoMetadata({ item, otherItem }: PhotoMetadataProps): ReactElement {
  const getTone = (getValue: (photo: Item) => number): Tone =>
    getValue(item) > getValue(otherItem) ? 'accent' : 'secondary';
  return (
    <View className="flex-1 gap-0.5 px-1">
      <Text {...CAPTION_PROPS} variant="footnote" isBold numberOfLines={1} ellipsizeMode="middle">
        {item.name}
      </Text>
      <Text {...CAPTION_PROPS} tone="secondary">
        {formatDateTime(item.timelineMs)}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        <Text {...CAPTION_PROPS} isMono tone={getTone(getPixelCount)}>
          {formatResolution(getDisplayedSize(item))}
        </Text>
        <Text {...CAPTION_PROPS} isMono tone={getTone((photo) => photo.sizeBytes)}>
          {formatBytes(item.sizeBytes)}
        </Text>
      </View>
    </View>
  );
}

export function CompareScreen({ navigation, route }: VaultScreenProps<'Compare'>): ReactElement {
  const leftItem = useItem(route.params.leftItemId);
  const rightItem = useItem(route.params.rightItemId);
  const zoomState = useZoomState();
  const isWritable = useIsWritable();
  const { isKeeping, applyChoices } = useKeepCopies();
  if (!leftItem || !rightItem) return <MissingPhotoScreen title={t('tools.compare.title')} />;

  const sides = [
    { side: 'left', item: leftItem, otherItem: rightItem },
    { side: 'right', item: rightItem, otherItem: leftItem },
  ];
  const closeScreen = (): void => navigation.goBack();

  async function keepPhoto(keptItem: Item, removedItem: Item): Promise<void> {
    const isRemoved = await applyChoices({
      getChoices: () => [{ keptItem, removedItems: [removedItem] }],
    });
    if (isRemoved && navigation.isFocused()) closeScreen();
  }

  const footer = (
    <>
      <ViewOnlyNotice />
      <FloatingSurface className="gap-2 p-3.5">
        <View className="mb-1 flex-row gap-2">
          {sides.map(({ side, ...photos }) => (
            <PhotoMetadata key={side} {...photos} />
          ))}
        </View>
        <View className="flex-row gap-2">
          {sides.map(({ side, item, otherItem }) => (
            <Button
              key={side}
              variant="secondary"
              label={side === 'left' ? t('tools.compare.keepLeft') : t('tools.compare.keepRight')}
              isDisabled={!isWritable || isKeeping}
              className="flex-1"
              onPress={() => void keepPhoto(item, otherItem)}
            />
          ))}
        </View>
        <Button
          variant="plain"
          label={t('tools.compare.keepBoth')}
          isDisabled={isKeeping}
          className="-my-1.5"
          onPress={closeScreen}
        />
      </FloatingSurface>
    </>
  );

  return (
    <MediaScreen
      title={t('tools.compare.title')}
      layout="stacked"
      onClose={closeScreen}
      actions={<ZoomButton zoomState={zoomState} />}
      footer={footer}
    >
      <View className="flex-1 flex-row gap-0.5">
        {sides.map(({ side, item }) => (
          <View key={side} testID={`compare-${side}`} className="flex-1 bg-background">
            <ZoomablePhoto item={item} zoomState={zoomState} />
            {item.derivation && (
              <View className="absolute bottom-2 self-center" style={{ pointerEvents: 'none' }}>
                <Tag label={describeDerivation(item.derivation)} />
              </View>
            )}
          </View>
        ))}
      </View>
    </MediaScreen>
  );
}
