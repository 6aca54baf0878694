import { FlashList } from '@shopify/flash-list';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CardsSpacer } from '../../../components/feedback/CardsSpacer';
import { SelectionBadge } from '../../../components/grid/SelectionBadge';
import { Touchable } from '../../../components/primitives/Touchable';
import { useLocale } from '../../../hooks/app/use-locale';
import { useItem } from '../../../hooks/vault/use-item';
import { useLayoutSize } from '../../../hooks/layout/use-layout-size';
import type { FaceTag } from '../../../lib/vault';
import { t } from '../../../messages/translate';
import { FaceImage } from './FaceImage';

const MIN_TILE_SIZE = 88;
const GAP = 2;

interface FaceGridProps {
  readonly faces: readonly FaceTag[];
  readonly selectedIds: ReadonlySet<string>;
  readonly header: ReactElement;
  readonly onToggle: (face: FaceTag) => void;
}

interface FaceTileProps extends Pick<FaceGridProps, 'onToggle'> {
  readonly face: FaceTag;
  readonly size: number;
  readonly isSelected: boolean;
}

const FaceTile = memo(function FaceTile({
  face,
  size,
  isSelected,
  onToggle,
}: FaceTileProps): ReactElement {
  useLocale();
  const item = useItem(face.itemId);
  return (
    <Touchable
      role="checkbox"
      aria-label={t('people.find.faceLabel', { name: item?.name ?? '' })}
      aria-checked={isSelected}
      onPress={() => onToggle(face)}
    >
      <FaceImage isSquare face={face} size={size} />
      {isSelected && (
        <View className="absolute inset-0 border-[3px] border-accent bg-accent-tint" />
      )}
      <View className="absolute left-1.5 top-1.5">
        <SelectionBadge isOverMedia isSelected={isSelected} />
      </View>
    </Touchable>
  );
});

/** A virtualized grid of selectable faces. It fills its parent. */
export function FaceGrid({ faces, selectedIds, header, onToggle }: FaceGridProps): ReactElement {
  const [viewport, handleLayout] = useLayoutSize();
  const paddingBottom = useSafeAreaInsets().bottom + 144;
  const width = viewport?.width ?? 0;
  const columnCount = Math.max(1, Math.floor(width / MIN_TILE_SIZE));
  const size = (width - GAP * (columnCount - 1)) / columnCount;
  // FlashList keeps a layout object per entry, so an entry is a row.
  const rowOffsets = useMemo(
    () =>
      Array.from({ length: Math.ceil(faces.length / columnCount) }, (_, row) => row * columnCount),
    [columnCount, faces.length],
  );

  function renderRow(offset: number): ReactElement {
    return (
      <View className="flex-row" style={{ gap: GAP, height: size + GAP, paddingBottom: GAP }}>
        {faces.slice(offset, offset + columnCount).map((face, columnIndex) => (
          <FaceTile
            key={columnIndex}
            face={face}
            size={size}
            isSelected={selectedIds.has(face.id)}
            onToggle={onToggle}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {viewport && (
        <FlashList
          data={rowOffsets}
          keyExtractor={String}
          renderItem={({ item }) => renderRow(item)}
          ListHeaderComponent={header}
          ListFooterComponent={CardsSpacer}
          contentContainerStyle={{ paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </View>
  );
}
