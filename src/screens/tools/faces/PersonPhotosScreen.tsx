import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/controls/IconButton';
import { ItemCollection } from '../../../components/items/ItemCollection';
import { Screen } from '../../../components/layout/Screen';
import { useItems } from '../../../hooks/vault/use-items';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { t } from '../../../messages/translate';
import { usePersonMenu } from './use-person-menu';

export function PersonPhotosScreen({
  navigation,
  route,
}: VaultScreenProps<'PersonPhotos'>): ReactElement {
  const { personId } = route.params;
  const person = useVaultIndex(({ persons }) => persons.find(({ id }) => id === personId));
  const query = { type: 'person', personId } as const;
  const photoCount = useItems(query).length;
  const showPersonMenu = usePersonMenu((replacement) =>
    replacement ? navigation.setParams({ personId: replacement.id }) : navigation.goBack(),
  );

  return (
    <Screen
      title={person?.name ?? t('people.person.deletedTitle')}
      subtitle={photoCount > 0 ? t('common.photoCount', { count: photoCount }) : undefined}
      actions={
        person && (
          <IconButton
            icon="more-horizontal"
            label={t('common.more')}
            onPress={() => showPersonMenu(person)}
          />
        )
      }
    >
      <ItemCollection
        query={query}
        emptyState={
          <EmptyState
            icon="user"
            title={t('people.person.emptyTitle')}
            message={t('people.person.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
