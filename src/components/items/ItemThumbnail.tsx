import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/layout/use-theme-colors';
import { useThumbnail } from '../../hooks/vault/use-thumbnail-uri';
import { formatDuration } from '../../messages/format';
import { hasMotionVideo, type Item } from '../../lib/vault';
import type { ThumbnailPriority } from '../../services/thumbnails/thumbnail-loader';
import { paperTileColors, typeTileColors } from '../../theme';
import { Icon } from '../primitives/Icon';
import { PrivateImage } from '../media/PrivateImage';
import { getRotatedStyle } from '../media/RotatedView';
import { Text } from '../primitives/Text';
import { KIND_ICONS } from './item-kinds';
import { TileName } from './TileName';
import { splitFileName } from '../../lib/media/file-extension';
import { getPaperType } from '../../lib/catalog/papers/paper-type';

const MIN_SIZE_FOR_TEXT = 76;
const MIN_SIZE_FOR_BADGES = 44;
/** By rotation: the edge of a page that is shown at the top, where its letterhead is. */
const TOP_EDGES = { 0: 'top', 90: 'left', 180: 'bottom', 270: 'right' } as const;

interface TilePartProps {
  readonly item: Item;
  readonly size: number;
}

function ItemName({ item, size }: TilePartProps): ReactElement {
  const variant = size > 2 * MIN_SIZE_FOR_TEXT ? 'secondary' : 'caption';
  return <TileName name={item.name} width={size - 16} variant={variant} tone="onMedia" />;
}

function getTypeColor(item: Item): string {
  const paperType = getPaperType(item);
  return paperType ? paperTileColors[paperType] : typeTileColors[item.kind];
}

function TypeTile({ item, size }: TilePartProps): ReactElement {
  const icon = KIND_ICONS[item.kind];
  if (size < MIN_SIZE_FOR_TEXT) {
    return (
      <View className="flex-1 items-center justify-center">
        <Icon name={icon} size={Math.round(size * 0.4)} tone="onMedia" />
      </View>
    );
  }
  // Reversed, so that the texts are in the order of the tile's label.
  return (
    <View className="flex-1 flex-col-reverse gap-1 p-2">
      <ItemName item={item} size={size} />
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={Math.min(32, Math.round(size * 0.2))} tone="onMedia" />
        <Text
          isMono
          variant="label"
          tone="onMedia"
          numberOfLines={1}
          maxFontSizeMultiplier={1}
          className="shrink"
        >
          {splitFileName(item.name).extension.slice(1)}
        </Text>
      </View>
    </View>
  );
}

/** Pages look alike at this size, so a document's picture carries its name. */
function DocumentLabel({ item, size }: TilePartProps): ReactElement {
  return (
    <View
      className="absolute inset-x-0 bottom-0 px-2 py-1"
      style={{ backgroundColor: getTypeColor(item) }}
    >
      <ItemName item={item} size={size} />
    </View>
  );
}

function Badge({ item, size }: TilePartProps): ReactElement | null {
  const { durationMs, isFavorite, kind } = item;
  const hasDuration = durationMs !== null && kind !== 'photo' && size >= MIN_SIZE_FOR_TEXT;
  const hasMotion = hasMotionVideo(item) && size >= MIN_SIZE_FOR_TEXT;
  if (!isFavorite && !hasDuration && !hasMotion && kind !== 'video') return null;
  return (
    <View className="absolute right-1 top-1 min-h-4.5 flex-row items-center gap-1 rounded-full bg-over-media px-1">
      {isFavorite && <Icon name="heart" size={10} tone="onMedia" />}
      {hasMotion && <Icon name="disc" size={10} tone="onMedia" />}
      {hasDuration ? (
        <Text isMono variant="caption" tone="onMedia" maxFontSizeMultiplier={1} className="px-0.5">
          {formatDuration(durationMs)}
        </Text>
      ) : (
        kind === 'video' && <Icon name="play" size={10} tone="onMedia" />
      )}
    </View>
  );
}

interface ItemThumbnailProps extends TilePartProps {
  /** Defaults to `size`. */
  readonly height?: number;
  readonly priority?: ThumbnailPriority;
  readonly hasBadges?: boolean;
}

/** Decorative: the control around it carries the label. */
export const ItemThumbnail = memo(function ItemThumbnail({
  item,
  size,
  height = size,
  priority = 'visible',
  hasBadges = size >= MIN_SIZE_FOR_BADGES,
}: ItemThumbnailProps): ReactElement {
  const uri = useThumbnail(item, priority);
  const colors = useThemeColors();
  const backgroundColor = uri === null ? getTypeColor(item) : colors.fill;
  const isDocument = item.isDocument || item.kind === 'pdf';
  return (
    <View
      aria-hidden
      testID={item.name}
      style={{ width: size, height, backgroundColor, pointerEvents: 'none' }}
    >
      {uri ? (
        <PrivateImage
          uri={uri}
          recyclingKey={item.id}
          contentPosition={isDocument ? TOP_EDGES[item.rotation] : undefined}
          style={getRotatedStyle({ width: size, height }, item.rotation)}
        />
      ) : null}
      {uri === null && <TypeTile item={item} size={size} />}
      {uri !== null && isDocument && size >= MIN_SIZE_FOR_TEXT && (
        <DocumentLabel item={item} size={size} />
      )}
      {hasBadges && <Badge item={item} size={size} />}
    </View>
  );
});
