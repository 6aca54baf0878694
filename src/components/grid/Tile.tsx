import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useItemLabel } from '../../hooks/vault/use-item-label';
import type { Item } from '../../lib/vault';
import type { ThumbnailPriority } from '../../services/thumbnails/thumbnail-loader';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { LONG_PRESS_MS } from './grid-gestures';
import { SelectionBadge } from './SelectionBadge';
import { t } from '../../messages/translate';

const MIN_WIDTH_FOR_EMPTY_BADGE = 76;

interface TileProps {
  readonly item: Item;
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
  readonly priority: ThumbnailPriority;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
  readonly onPress: (item: Item) => void;
  readonly onLongPress: ((item: Item) => void) | undefined;
}

export const Tile = memo(function Tile(props: TileProps): ReactElement {
  const { item, priority, isSelected, onPress, onLongPress, ...frame } = props;
  const label = useItemLabel(item);
  const selectItem = onLongPress && (() => onLongPress(item));
  const hasBadge = isSelected || (isSelected === false && frame.width >= MIN_WIDTH_FOR_EMPTY_BADGE);
  return (
    <Pressable
      // A fling mounts hundreds of tiles a second, so they skip NativeWind's wrapper.
      cssInterop={false}
      style={({ pressed }) => ({ position: 'absolute', opacity: pressed ? 0.6 : 1, ...frame })}
      testID="grid-tile"
      role="button"
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      accessibilityActions={selectItem && [{ name: 'longpress', label: t('common.select') }]}
      onAccessibilityAction={selectItem}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPress(item)}
      onLongPress={selectItem}
    >
      <ItemThumbnail item={item} size={frame.width} height={frame.height} priority={priority} />
      {hasBadge && (
        <View
          className={`absolute inset-0 border-[3px] p-0.5 ${isSelected ? 'border-accent' : 'border-transparent'}`}
        >
          <SelectionBadge isOverMedia isSelected={isSelected} />
        </View>
      )}
    </Pressable>
  );
});
