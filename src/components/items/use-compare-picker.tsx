import { ComparisonPicker } from './ComparisonPicker';
import type { Item } from '../../lib/vault';
import { useSheets } from '../sheets/use-sheets';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { t } from '../../messages/translate';

/** The function asks for a second photo, and opens Compare with `item` on the left. */
export function useComparePicker(): (item: Item) => void {
  const { showSheet } = useSheets();
  const navigation = useVaultNavigation();
  return (item) =>
    void showSheet<Item>(
      { title: t('items.comparison.pickerTitle'), heightFraction: 0.85 },
      (closeSheet) => <ComparisonPicker item={item} onSelect={closeSheet} />,
    ).then((otherItem) => {
      if (otherItem) navigation.push('Compare', { leftItemId: item.id, rightItemId: otherItem.id });
    });
}
