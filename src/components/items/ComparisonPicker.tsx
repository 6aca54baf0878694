import { useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useItems } from '../../hooks/vault/use-items';
import { findSortedIndex, type Item } from '../../lib/vault';
import { EmptyState } from '../feedback/EmptyState';
import { GROUPINGS } from '../grid/groupings';
import { ItemGrid } from '../grid/ItemGrid';
import { PlaceholderGrid } from '../grid/PlaceholderGrid';
import { ItemThumbnail } from './ItemThumbnail';
import { LoadStateGate } from './LoadStateGate';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { t } from '../../messages/translate';

const NEIGHBOR_COUNT = 3;
const SUGGESTION_SIZE = 84;
/** Fewer photos than this fit on the screen without suggestions. */
const MIN_PHOTO_COUNT_FOR_SUGGESTIONS = 12;

/** The photos derived from `item` or its source, then those taken just before and after it. */
function selectSuggestions(photos: readonly Item[], item: Item): Item[] {
  if (photos.length < MIN_PHOTO_COUNT_FOR_SUGGESTIONS) return [];
  const itemIndex = findSortedIndex(photos, item);
  const getTimeDistance = (photo: Item): number => Math.abs(photo.timelineMs - item.timelineMs);
  const neighbors = photos
    .slice(Math.max(0, itemIndex - NEIGHBOR_COUNT), itemIndex + NEIGHBOR_COUNT)
    .sort((left, right) => getTimeDistance(left) - getTimeDistance(right));
  const relatives = photos.filter(
    ({ id, derivedFromId }) => id === item.derivedFromId || derivedFromId === item.id,
  );
  return [...new Set([...relatives.slice(0, 2 * NEIGHBOR_COUNT), ...neighbors])];
}

interface ComparisonPickerProps {
  readonly item: Item;
  readonly onSelect: (item: Item) => void;
}

/** Chooses one photo whose content differs from that of `item`. It fills its parent. */
export function ComparisonPicker({ item, onSelect }: ComparisonPickerProps): ReactElement {
  const items = useItems({ type: 'timeline', folderId: null });
  const photos = useMemo(
    () =>
      items.filter(({ kind, contentHash }) => kind === 'photo' && contentHash !== item.contentHash),
    [item.contentHash, items],
  );
  const suggestions = useMemo(() => selectSuggestions(photos, item), [item, photos]);

  const header = suggestions.length > 0 && (
    <View className="gap-2 pt-2">
      <Text variant="label" tone="secondary" className="px-4">
        {t('items.comparison.suggestions')}
      </Text>
      <ScrollView horizontal contentContainerClassName="gap-2 px-4">
        {suggestions.map((photo) => (
          <Touchable
            key={photo.id}
            aria-label={t('items.comparison.suggestion', { name: photo.name })}
            onPress={() => onSelect(photo)}
            className="overflow-hidden rounded-tile"
          >
            <ItemThumbnail item={photo} size={SUGGESTION_SIZE} />
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );

  return (
    <ItemGrid
      items={photos}
      grouping={GROUPINGS.timeline}
      resetKey={item.id}
      header={header}
      emptyState={
        <LoadStateGate placeholder={<PlaceholderGrid />}>
          <EmptyState
            icon="columns"
            title={t('items.comparison.emptyTitle')}
            message={t('items.comparison.emptyMessage')}
          />
        </LoadStateGate>
      }
      onOpenItem={onSelect}
    />
  );
}
