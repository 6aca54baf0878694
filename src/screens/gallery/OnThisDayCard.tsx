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
import { t } from '../../messages/translate';
import { joinPhrases } from '../../messages/list-messages';

const COVER_SIZE = 36;
const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** Sits beside the search field, so that the grid stays still when it appears. */
export function OnThisDayCard(): ReactElement | null {
  const navigation = useVaultNavigation();
  const items = useItems({ type: 'onThisDay', date: useToday() });
  const cover = selectCover(items);
  if (!cover) return null;

  const countText = t('common.itemCount', { count: items.length });
  const years = getYears(items);
  const summary =
    years.length === 1
      ? [t('gallery.onThisDay.itemsFromYear', { count: items.length, year: String(years[0]) })]
      : [countText, t('gallery.onThisDay.fromYears', { count: years.length })];
  return (
    <Touchable
      aria-label={joinPhrases([t('gallery.onThisDay.title'), ...summary])}
      onPress={() => navigation.navigate('OnThisDay')}
      className="min-h-11 flex-row items-center gap-2 rounded-full border border-border bg-surface pl-[3px] pr-4"
    >
      <View className="overflow-hidden rounded-full">
        <ItemThumbnail item={cover} size={COVER_SIZE} hasBadges={false} />
      </View>
      <View>
        <Text {...TEXT_PROPS} isBold variant="footnote">
          {t('gallery.onThisDay.title')}
        </Text>
        <Text {...TEXT_PROPS} variant="caption" tone="secondary">
          {countText}
        </Text>
      </View>
    </Touchable>
  );
}
