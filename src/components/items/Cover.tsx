import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Item } from '../../lib/vault';
import { Icon, type IconName } from '../primitives/Icon';
import { ItemThumbnail } from './ItemThumbnail';

export const ROW_COVER_SIZE = 48;
const MAX_ICON_SIZE = 32;

interface CoverProps {
  readonly item?: Item;
  /** Shown without an item. */
  readonly icon: IconName;
  readonly size?: number;
}

/** The picture of a folder or an album. Decorative: the control around it carries the label. */
export function Cover({ item, icon, size = ROW_COVER_SIZE }: CoverProps): ReactElement {
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-tile bg-fill"
      style={{ width: size, height: size }}
    >
      {item ? (
        <ItemThumbnail item={item} size={size} hasBadges={false} />
      ) : (
        <Icon
          name={icon}
          size={Math.min(MAX_ICON_SIZE, Math.round(size * 0.42))}
          tone="secondary"
        />
      )}
    </View>
  );
}
