import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlbumPrompt } from '../../components/albums/use-album-prompt';
import { IconButton } from '../../components/controls/IconButton';
import { CardsSpacer } from '../../components/feedback/CardsSpacer';
import { EmptyState } from '../../components/feedback/EmptyState';
import { LoadingState } from '../../components/feedback/LoadingState';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { ViewOnlyNotice } from '../../components/items/ViewOnlyNotice';
import { Screen } from '../../components/layout/Screen';
import { useLayoutSize } from '../../hooks/layout/use-layout-size';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useAlbums } from '../../hooks/vault/use-albums';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import type { Album } from '../../lib/vault';
import { ALBUM_CARD_PADDING, AlbumCard } from './AlbumCard';
import { t } from '../../messages/translate';

const MIN_COLUMN_WIDTH = 170;
const MIN_COLUMN_COUNT = 2;

interface AlbumGridProps {
  readonly albums: readonly Album[];
  readonly onOpen: (album: Album) => void;
}

function AlbumGrid({ albums, onOpen }: AlbumGridProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  const contentWidth = (size?.width ?? 0) - 2 * ALBUM_CARD_PADDING;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(contentWidth / MIN_COLUMN_WIDTH));
  return (
    <View className="flex-1" onLayout={handleLayout}>
      {size && (
        <FlashList
          data={albums}
          numColumns={columnCount}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <AlbumCard album={item} width={contentWidth / columnCount} onPress={onOpen} />
          )}
          ListFooterComponent={CardsSpacer}
          showsVerticalScrollIndicator={false}
          contentContainerStyle={{ paddingHorizontal: ALBUM_CARD_PADDING, paddingBottom }}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      )}
    </View>
  );
}

export function AlbumsScreen({ navigation }: VaultScreenProps<'Albums'>): ReactElement {
  const albums = useAlbums();
  const promptNewAlbum = useAlbumPrompt();
  const openAlbum = ({ id }: Album): void => navigation.navigate('Album', { albumId: id });
  const newAlbumAction = {
    icon: 'plus',
    isDisabled: !useIsWritable(),
    onPress: () => void promptNewAlbum().then((album) => album && openAlbum(album)),
  } as const;

  return (
    <Screen
      title={t('common.albums')}
      actions={<IconButton {...newAlbumAction} label={t('albums.list.newAlbum')} />}
    >
      <ViewOnlyNotice className="mx-4 mb-2" />
      {albums.length > 0 ? (
        <AlbumGrid albums={albums} onOpen={openAlbum} />
      ) : (
        <LoadStateGate placeholder={<LoadingState label={t('albums.list.loading')} />}>
          <EmptyState
            icon="book-open"
            title={t('albums.list.emptyTitle')}
            message={t('albums.list.emptyMessage')}
            actions={[{ ...newAlbumAction, label: t('albums.list.createFirst') }]}
          />
        </LoadStateGate>
      )}
    </Screen>
  );
}
