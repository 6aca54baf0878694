import { useStore } from '../../hooks/app/use-store';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useIndexLoadError } from '../../hooks/vault/use-index-load-error';
import { useItems } from '../../hooks/vault/use-items';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { describePurgeFailure } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { useIsBackup } from '../backup/use-is-backup';
import { useStatusNotice } from '../status-notice';

/** Reports an unreadable index, a failed purge and view-only mode. */
export function VaultNotices(): null {
  const controller = useSessionController();
  const loadError = useIndexLoadError();
  // Without items, the error is the Gallery's empty state.
  const hasItems = useItems({ type: 'timeline', folderId: null }).length > 0;
  const viewOnlyMessage = useViewOnlyMessage();
  const isBackup = useIsBackup();
  const damage = { urgency: 'damage', icon: 'alert-triangle' } as const;

  useStatusNotice(
    loadError && hasItems
      ? { ...damage, message: loadError.title, action: loadError.action }
      : null,
  );
  // A purge runs only while the vault is locked.
  const retryAction = {
    label: t('gallery.notices.lockAndRetry'),
    onPress: () => controller.lockVault(),
  };
  useStatusNotice(
    useStore(controller.hasPurgeFailed)
      ? { ...damage, message: describePurgeFailure(), action: retryAction }
      : null,
  );
  useStatusNotice(
    viewOnlyMessage === null || isBackup
      ? null
      : { urgency: 'viewOnly', icon: 'eye', message: viewOnlyMessage },
  );
  return null;
}
