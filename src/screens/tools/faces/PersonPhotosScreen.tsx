import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconButton } from '../../../components/controls/IconButton';
import { ItemCollection } from '../../../components/items/ItemCollection';
import { Screen } from '../../../components/layout/Screen';
import { useItems } from '../../../hooks/vault/use-items';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../../hooks/navigation/use-vault-navigation';
import { formatCount } from '../../../messages/format';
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
      title={person?.name ?? 'Deleted person'}
      subtitle={photoCount > 0 ? formatCount(photoCount, 'photo') : undefined}
      actions={
        person && (
          <IconButton icon="more-horizontal" label="More" onPress={() => showPersonMenu(person)} />
        )
      }
    >
      <ItemCollection
        query={query}
        emptyState={
          <EmptyState
            icon="user"
            title="No photos"
            message="Open a photo and choose Faces to give a face this name."
          />
        }
      />
    </Screen>
  );
}
