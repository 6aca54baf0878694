import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSummary } from '../../components/layout/CardSummary';
import { Icon } from '../../components/primitives/Icon';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Touchable } from '../../components/primitives/Touchable';
import { useItems } from '../../hooks/vault/use-items';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { getYears } from '../../lib/catalog/sections';
import { formatCount } from '../../lib/text/format';

const PREVIEW_COUNT = 2;
const PREVIEW_SIZE = 44;

/** Has the same height with and without items, so that the grid stays still as the index loads. */
export function OnThisDayCard(): ReactElement {
  const navigation = useVaultNavigation();
  const items = useItems({ type: 'onThisDay' });
  const years = getYears(items);
  const period = years.length === 1 ? years[0] : formatCount(years.length, 'year');
  const emptySummary = useLoadState() === 'loading' ? 'Loading' : 'Nothing today';
  const summary =
    items.length === 0 ? emptySummary : `${formatCount(items.length, 'item')} from ${period}`;
  return (
    <Touchable
      aria-label={`On this day, ${summary}`}
      onPress={() => navigation.navigate('OnThisDay')}
      className="min-h-[58px] flex-row items-center gap-2.5 rounded-tile border border-border bg-surface px-3 py-1.5"
    >
      <Icon name="calendar" size={18} tone="secondary" />
      <CardSummary title="On this day" message={summary} />
      <View className="flex-row gap-0.5 overflow-hidden rounded-control">
        {items.slice(0, PREVIEW_COUNT).map((item) => (
          <ItemThumbnail key={item.id} item={item} size={PREVIEW_SIZE} hasBadges={false} />
        ))}
      </View>
      <Icon name="chevron-right" size={18} tone="secondary" />
    </Touchable>
  );
}
