import type { ReactElement } from 'react';
import { FloatingActionButton } from '../../components/controls/FloatingActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { PlaceholderGrid } from '../../components/grid/PlaceholderGrid';
import { ItemCollection } from '../../components/items/ItemCollection';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { Screen } from '../../components/layout/Screen';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useItems } from '../../hooks/vault/use-items';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { useItemCountText } from '../../hooks/vault/use-item-count-text';
import { t } from '../../messages/translate';
import { useAlbumMenu } from './use-album-menu';

export function AlbumScreen({ navigation, route }: VaultScreenProps<'Album'>): ReactElement {
  const { albumId } = route.params;
  const album = useVaultIndex(({ albums }) => albums.find(({ id }) => id === albumId));
  const query = { type: 'album', albumId } as const;
  const itemCount = useItems(query).length;
  const countText = useItemCountText(itemCount);
  const showAlbumMenu = useAlbumMenu(() => navigation.isFocused() && navigation.goBack());
  const addAction = {
    icon: 'plus',
    isDisabled: !useIsWritable(),
    onPress: () => navigation.navigate('AddToAlbum', { albumId }),
  } as const;

  if (!album) {
    return (
      <Screen title={t('albums.album.title')}>
        <LoadStateGate placeholder={<PlaceholderGrid />}>
          <EmptyState icon="book-open" title={t('albums.album.deletedTitle')} />
        </LoadStateGate>
      </Screen>
    );
  }
  return (
    <Screen
      title={album.name}
      subtitle={countText}
      actions={
        <IconButton
          icon="more-horizontal"
          label={t('albums.album.options')}
          onPress={() => showAlbumMenu(album)}
        />
      }
    >
      <ItemCollection
        query={query}
        emptyState={
          <EmptyState
            icon="book-open"
            title={t('albums.album.emptyTitle')}
            message={t('albums.album.emptyMessage')}
            actions={[{ ...addAction, label: t('albums.adding.title') }]}
          />
        }
        floatingAction={
          itemCount > 0 && <FloatingActionButton {...addAction} label={t('albums.adding.title')} />
        }
      />
    </Screen>
  );
}
