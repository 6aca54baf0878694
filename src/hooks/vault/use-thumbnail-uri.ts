import { useEffect, useState } from 'react';
import type { Item } from '../../lib/vault';
import { getThumbnailLoader } from '../../services/thumbnails/session-thumbnails';
import { hasThumbnail, type ThumbnailPriority } from '../../services/thumbnails/thumbnail-loader';
import { useSession } from '../session/use-session';

interface ThumbnailResult {
  readonly item: Item | undefined;
  readonly uri: string | null | undefined;
}

/** A data URI; undefined while it loads, and null if the item has no readable thumbnail. */
export function useThumbnail(
  item: Item | undefined,
  priority: ThumbnailPriority,
): string | null | undefined {
  const loader = getThumbnailLoader(useSession());
  // State keeps a mounted tile's picture after the cache has evicted it.
  const [result, setResult] = useState<ThumbnailResult>(() => ({
    item,
    uri: item && loader.getCachedUri(item.id),
  }));
  const isResultCurrent = result.uri ? result.item?.id === item?.id : result.item === item;
  const needsRequest = !isResultCurrent || result.uri === undefined;

  useEffect(() => {
    if (!needsRequest || !item || !hasThumbnail(item)) return;
    return loader.requestUri({ item, priority, onLoad: (uri) => setResult({ item, uri }) });
  }, [item, loader, needsRequest, priority]);

  if (!item || !hasThumbnail(item)) return null;
  return needsRequest ? loader.getCachedUri(item.id) : result.uri;
}

/** Null while the thumbnail loads, and if there is none. */
export function useThumbnailUri(item: Item | undefined): string | null {
  return useThumbnail(item, 'visible') ?? null;
}
