import { t } from '../../messages/translate';
import { useLoadState } from './use-load-state';

/** A partial index gives a wrong count, so one that is damaged or unreadable gives no text. */
export function useItemCountText(count: number): string | undefined {
  const loadState = useLoadState();
  if (loadState === 'loading') return t('common.loading');
  return loadState === 'loaded' ? t('common.itemCount', { count }) : undefined;
}
