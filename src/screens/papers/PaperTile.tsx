import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Icon, type IconName } from '../../components/primitives/Icon';
import { getPaperType, type PaperType } from '../../lib/catalog/papers/paper-type';
import type { Item } from '../../lib/vault';
import { hasThumbnail } from '../../services/thumbnails/thumbnail-loader';
import { paperTileColors } from '../../theme';

const TYPE_ICONS: Readonly<Record<PaperType, IconName>> = {
  pdf: 'file-text',
  photo: 'image',
  text: 'align-left',
  document: 'file-text',
  spreadsheet: 'grid',
  presentation: 'monitor',
};

interface PaperTileProps {
  readonly item: Item;
  readonly size: number;
}

/** The top of the first page, or the colour of the type. Decorative. */
export function PaperTile({ item, size }: PaperTileProps): ReactElement {
  const type = getPaperType(item) ?? 'document';
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-control"
      style={{ width: size, height: size }}
    >
      {hasThumbnail(item) ? (
        <>
          <ItemThumbnail item={item} size={size} hasBadges={false} />
          <View className="absolute inset-0 rounded-control border border-border" />
        </>
      ) : (
        <View
          className="absolute inset-0 items-center justify-center"
          style={{ backgroundColor: paperTileColors[type] }}
        >
          <Icon name={TYPE_ICONS[type]} size={Math.round(size * 0.42)} tone="onMedia" />
        </View>
      )}
    </View>
  );
}
