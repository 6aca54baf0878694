import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useToday } from '../../hooks/app/use-today';
import { useItems } from '../../hooks/vault/use-items';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { selectCover } from '../../lib/catalog/covers';
import { getYears } from '../../lib/catalog/sections';
import { formatCount } from '../../messages/format';

const COVER_SIZE = 36;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Sits beside the search field, so that the grid stays still when it appears. */
export function OnThisDayCard(): ReactElement | null {
  const navigation = useVaultNavigation();
  const items = useItems({ type: 'onThisDay', date: useToday() });
  const cover = selectCover(items);
  if (!cover) return null;

  const countText = formatCount(items.length, 'item');
  const years = getYears(items);
  const period = years.length === 1 ? String(years[0]) : formatCount(years.length, 'year');
  return (
    <Touchable
      aria-label={`On this day, ${countText} from ${period}`}
      onPress={() => navigation.navigate('OnThisDay')}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-[3px] pr-4"
    >
      <View className="overflow-hidden rounded-full">
        <ItemThumbnail item={cover} size={COVER_SIZE} hasBadges={false} />
      </View>
      <View>
        <Text {...TEXT_PROPS} isBold variant="footnote">
          On this day
        </Text>
        <Text {...TEXT_PROPS} variant="caption" tone="secondary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}
