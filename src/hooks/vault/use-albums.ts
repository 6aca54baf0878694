import { useMemo, useSyncExternalStore } from 'react';
import { getAlbumCover } from '../../lib/catalog/covers';
import { sortByName } from '../../lib/catalog/sort-by-name';
import type { Album, Item } from '../../lib/vault';
import { getCatalog } from '../../services/catalog/session-catalog';
import { useSession } from '../session/use-session';
import { useVaultIndex } from './use-vault-index';
import { useItemCountText } from './use-item-count-text';

/** Sorted by name. */
export function useAlbums(): readonly Album[] {
  const albums = useVaultIndex((index) => index.albums);
  return useMemo(() => sortByName(albums), [albums]);
}

interface AlbumSummary {
  readonly cover: Item | undefined;
  readonly countText: string | undefined;
}

export function useAlbumSummary(album: Album): AlbumSummary {
  const catalog = getCatalog(useSession());
  const cover = useSyncExternalStore(catalog.subscribe, () => getAlbumCover(catalog, album));
  const items = useSyncExternalStore(catalog.subscribe, () => catalog.getAlbumItems(album.id));
  return { cover, countText: useItemCountText(items.length) };
}
