import { useLoadState } from './use-load-state';
import { useViewOnlyMessage } from './use-view-only-message';

/** False in view-only mode, and while the index is damaged or could not be read. */
export function useIsWritable(): boolean {
  const loadState = useLoadState();
  return useViewOnlyMessage() === null && (loadState === 'loading' || loadState === 'loaded');
}
