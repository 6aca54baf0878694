import { useEffect } from 'react';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useSession } from '../../hooks/session/use-session';
import { useToast } from '../../hooks/feedback/use-toast';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { deleteExpiredItems } from '../../services/catalog/recently-deleted';
import { stoppedDeletionOutcome } from '../../services/catalog/permanent-deletion';
import { getTextBackfill } from '../../services/text/text-backfill';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { FoldersScreen } from './FoldersScreen';
import { GalleryScreen } from './GalleryScreen';
import { OnThisDayScreen } from './OnThisDayScreen';
import { RecentlyDeletedScreen } from './RecentlyDeletedScreen';
import { SearchScreen } from './SearchScreen';
import { VaultNotices } from './VaultNotices';
import { t } from '../../messages/translate';

function SessionTasks(): null {
  const session = useSession();
  const { showError } = useToast();
  const isLoaded = useLoadState() === 'loaded';
  const isViewOnly = useViewOnlyMessage() !== null;
  useEffect(() => {
    if (!isLoaded || isViewOnly) return;
    session
      .runOperation({ title: null }, ({ signal }) => deleteExpiredItems(session, signal))
      .catch(showError);
  }, [isLoaded, isViewOnly, session, showError]);
  useEffect(() => getTextBackfill(session).startBackfill(), [session]);
  return null;
}

export const galleryFeature: Feature = {
  routes: {
    Gallery: GalleryScreen,
    Folders: FoldersScreen,
    Search: SearchScreen,
    OnThisDay: OnThisDayScreen,
    RecentlyDeleted: RecentlyDeletedScreen,
  },
  operations: [
    defineOperationView(stoppedDeletionOutcome, {
      describeOutcome: ({ remainingCount }) => ({
        tone: 'notice',
        title: t('items.deletion.stoppedTitle'),
        message: t('items.deletion.remaining', { count: remainingCount }),
      }),
    }),
  ],
  SessionTasks,
  StatusNotices: VaultNotices,
};
