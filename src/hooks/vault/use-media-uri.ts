import { useEffect, useEffectEvent, useState } from 'react';
import { createErrorRecorder } from '../../lib/error-log';
import type { Item } from '../../lib/vault';
import { isInterruption } from '../../services/service-error';
import { openItemUri } from '../../services/media/media-uri';
import { usePlatform } from '../app/use-platform';
import { useSession } from '../session/use-session';

/** Both members are null while the item opens. */
interface MediaUriState {
  readonly uri: string | null;
  readonly error: unknown;
}

const PENDING_STATE = { blobId: null, uri: null, error: null };

/** A URI of the item's content until unmount. Passing null cancels the read and revokes the URI. */
export function useMediaUri(item: Item | null | undefined, openUri = openItemUri): MediaUriState {
  const platform = usePlatform();
  const { vault } = useSession();
  const [state, setState] = useState<MediaUriState & { blobId: string | null }>(PENDING_STATE);
  // An edit such as a rename replaces the item but not its content, and must not reopen it.
  const blobId = item?.blobId ?? null;
  const getItem = useEffectEvent(() => item);

  useEffect(() => {
    const openedItem = getItem();
    if (!openedItem) return;
    const controller = new AbortController();
    const { signal } = controller;
    const reportError = (error: unknown): void => {
      if (!signal.aborted && !isInterruption(error)) setState({ blobId, uri: null, error });
    };
    const pendingHandle = openUri(platform, { vault, item: openedItem, signal }, reportError);
    pendingHandle.then(({ uri }) => {
      if (!signal.aborted) setState({ blobId, uri, error: null });
    }, reportError);

    return () => {
      controller.abort();
      setState(PENDING_STATE);
      // A file that cannot be deleted now is purged on lock.
      pendingHandle
        .then((handle) => handle.close(), createErrorRecorder('openMediaUri'))
        .catch(createErrorRecorder('closeMediaUri'));
    };
  }, [platform, vault, blobId, openUri]);

  return state.blobId === blobId ? state : PENDING_STATE;
}
