import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAlbums, useAlbumSummary } from '../../hooks/vault/use-albums';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { t } from '../../messages/translate';
import type { Album } from '../../lib/vault';
import { LoadingState } from '../feedback/LoadingState';
import { Cover } from '../items/Cover';
import { Row } from '../layout/Row';
import { useAlbumPrompt } from './use-album-prompt';

interface AlbumPickerProps {
  readonly onSelect: (album: Album) => void;
}

function AlbumRow({ album, onSelect }: AlbumPickerProps & { readonly album: Album }): ReactElement {
  const { cover, countText } = useAlbumSummary(album);
  return (
    <Row
      label={album.name}
      description={countText}
      leading={<Cover item={cover} icon="book-open" />}
      hasChevron={false}
      onPress={() => onSelect(album)}
    />
  );
}

/** Chooses an album, which may be a new one. It fills its parent. */
export function AlbumPicker({ onSelect }: AlbumPickerProps): ReactElement {
  const albums = useAlbums();
  const isLoading = useLoadState() === 'loading';
  const promptNewAlbum = useAlbumPrompt();
  return (
    <View className="flex-1 px-1.5">
      <FlashList
        data={albums}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <AlbumRow album={item} onSelect={onSelect} />}
        ListHeaderComponent={
          <Row
            label={t('albums.list.newAlbum')}
            leading={<Cover icon="plus" />}
            hasChevron={false}
            onPress={() => void promptNewAlbum().then((album) => album && onSelect(album))}
          />
        }
        ListFooterComponent={isLoading ? <LoadingState label={t('albums.list.loading')} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </View>
  );
}
