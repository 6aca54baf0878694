import type { ReactElement } from 'react';
import { Icon } from '../../components/primitives/Icon';
import { Text } from '../../components/primitives/Text';
import { Touchable } from '../../components/primitives/Touchable';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import type { SearchFilter } from '../../lib/catalog/item-query';
import { t } from '../../messages/translate';

const FIELD_CLASS = 'min-h-11 flex-row items-center gap-2 rounded-full bg-fill pl-4';
export const SEARCH_FIELD_CLASS = `mx-4 ${FIELD_CLASS}`;

/** Looks like the field of the Search screen, which it opens with `filter` selected. */
export function SearchButton({ filter }: { readonly filter?: SearchFilter }): ReactElement {
  const navigation = useVaultNavigation();
  return (
    <Touchable
      aria-label={t('search.field.title')}
      onPress={() => navigation.navigate('Search', filter && { filter })}
      className={`flex-1 ${FIELD_CLASS}`}
    >
      <Icon name="search" size={18} tone="secondary" />
      <Text tone="secondary" numberOfLines={1} className="flex-1 pr-4">
        {t('search.field.title')}
      </Text>
    </Touchable>
  );
}
