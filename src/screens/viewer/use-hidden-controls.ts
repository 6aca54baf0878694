import { useCallback, useState, useSyncExternalStore, type ReactNode } from 'react';
import type { Item } from '../../lib/vault';
import type { ReadonlyStore } from '../../services/store';

/** Whether a tap has hidden the Viewer's controls, and the handler of that tap. */
export function useHiddenControls(
  item: Item,
  pageControls: ReadonlyStore<ReactNode>,
  hasPageActions: boolean,
): [boolean, () => void] {
  // Controls stay hidden from photo to photo, and return on any other page.
  const pageKey = item.kind === 'photo' ? item.kind : item.id;
  const [hiddenKey, setHiddenKey] = useState<string | null>(null);
  if (hiddenKey !== null && hiddenKey !== pageKey) setHiddenKey(null);
  const toggleControls = useCallback(
    () => setHiddenKey((key) => (key === null ? pageKey : null)),
    [pageKey],
  );
  // A page with no control or action of its own shows a message, which takes no tap.
  const hasPageControls = useSyncExternalStore(
    pageControls.subscribe,
    () => pageControls.getState() !== null,
  );
  return [hiddenKey !== null && (hasPageControls || hasPageActions), toggleControls];
}
