import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GRID_GAP } from '../../lib/catalog/grid-layout';
import type { Item } from '../../lib/vault/entities';
import type { ThumbnailPriority } from '../../services/thumbnails/thumbnail-loader';
import { ItemThumbnail } from '../items/ItemThumbnail';
import { Touchable } from '../Touchable';
import { LONG_PRESS_MS } from './grid-gestures';
import { SelectionBadge } from './SelectionBadge';

const MIN_WIDTH_FOR_EMPTY_BADGE = 76;

interface SharedTileProps {
  readonly width: number;
  readonly height: number;
  readonly priority: ThumbnailPriority;
  readonly onPressItem: (item: Item) => void;
  readonly onLongPressItem: (item: Item) => void;
}

interface TileProps extends SharedTileProps {
  readonly item: Item;
  /** Undefined outside selection mode. */
  readonly isSelected: boolean | undefined;
}

const LONG_PRESS_ACTIONS = [{ name: 'longpress', label: 'Select' }];

const Tile = memo(function Tile(props: TileProps): ReactElement {
  const { item, width, height, priority, isSelected, onPressItem, onLongPressItem } = props;
  const hasBadge = isSelected || (isSelected === false && width >= MIN_WIDTH_FOR_EMPTY_BADGE);
  return (
    <Touchable
      testID="grid-tile"
      aria-label={item.isFavorite ? `${item.name}, favourite` : item.name}
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      accessibilityActions={LONG_PRESS_ACTIONS}
      onAccessibilityAction={() => onLongPressItem(item)}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => onPressItem(item)}
      onLongPress={() => onLongPressItem(item)}
    >
      <ItemThumbnail item={item} size={width} height={height} priority={priority} />
      {hasBadge && (
        <View
          className={`absolute inset-0 border-2 p-0.5 ${isSelected ? 'border-accent bg-accent-tint' : 'border-transparent'}`}
        >
          <SelectionBadge isOverMedia isSelected={isSelected} />
        </View>
      )}
    </Touchable>
  );
});

interface TileRowProps extends SharedTileProps {
  readonly items: readonly Item[];
  readonly startIndex: number;
  readonly endIndex: number;
  readonly top: number;
  readonly selectedIds: ReadonlySet<string>;
}

export const TileRow = memo(function TileRow({
  items,
  startIndex,
  endIndex,
  top,
  selectedIds,
  ...tileProps
}: TileRowProps): ReactElement {
  return (
    <View style={{ position: 'absolute', top, flexDirection: 'row', gap: GRID_GAP }}>
      {items.slice(startIndex, endIndex).map((item) => (
        <Tile
          {...tileProps}
          key={item.id}
          item={item}
          isSelected={selectedIds.size > 0 ? selectedIds.has(item.id) : undefined}
        />
      ))}
    </View>
  );
});
