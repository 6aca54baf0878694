import type { ReactElement } from 'react';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { describeMissingBackup } from '../../messages/backup-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import { getOtherCopiesStore } from '../../services/backup/backup-copies';
import { getUnprotectedCountStore } from '../../services/backup/backup-coverage';
import { backupOperation } from '../../services/backup/backup-operation';
import { isReminderDismissed } from '../../services/backup/backup-preferences';
import { addReminderDismissal } from '../../services/session/device-settings';
import { useStatusNotice, type StatusNotice } from '../status-notice';
import { useHasUnprotectedEdits } from './use-has-unprotected-edits';
import { useIsBackup } from './use-is-backup';

function RestoreNotice(): null {
  const navigation = useVaultNavigation();
  const message = useViewOnlyMessage();
  const hasNewerCopy = useStore(getOtherCopiesStore(useSession())).some((copy) => copy.isNewer);
  useStatusNotice(
    message === null
      ? null
      : {
          urgency: 'viewOnly',
          icon: hasNewerCopy ? 'alert-circle' : 'eye',
          message: joinSentences([message, hasNewerCopy && t('backup.otherCopies.newerExists')]),
          action: { label: t('common.restore'), onPress: () => navigation.navigate('Backup') },
        },
  );
  return null;
}

function ReminderNotice(): null {
  const { settings } = useSessionController();
  const session = useSession();
  const navigation = useVaultNavigation();
  const { vaultId } = session.vault;
  const isDismissed = isReminderDismissed(useStore(settings), vaultId);
  const unprotectedCount = useStore(getUnprotectedCountStore(session)) ?? 0;
  const hasEdits = useHasUnprotectedEdits();
  const isRunning = useOperations(backupOperation).some(({ status }) => status === 'running');
  const notice: StatusNotice = {
    urgency: 'backup',
    icon: 'archive',
    // Shown before the count is final, so that the grid does not move when loading ends.
    message:
      useLoadState() === 'loading' && unprotectedCount > 0
        ? t('backup.status.someUnprotected')
        : describeMissingBackup(unprotectedCount),
    action: { label: t('backup.actions.backUpNow'), onPress: () => navigation.navigate('Backup') },
    dismissal: {
      label: t('backup.status.dismissReminder'),
      onPress: () => void settings.updateOptimistically(addReminderDismissal(vaultId, Date.now())),
    },
  };
  const isDue = unprotectedCount > 0 || hasEdits;
  useStatusNotice(isDue && !isDismissed && !isRunning ? notice : null);
  return null;
}

/** A backup leads to restoring it; a vault, to backing it up. */
export function BackupNotices(): ReactElement {
  return useIsBackup() ? <RestoreNotice /> : <ReminderNotice />;
}
