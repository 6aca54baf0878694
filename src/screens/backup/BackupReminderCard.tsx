import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CardSummary } from '../../components/layout/CardSummary';
import { Icon } from '../../components/primitives/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/primitives/Touchable';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { useOperations } from '../../hooks/session/use-operations';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { formatUnprotectedCount } from '../../messages/backup-messages';
import { getUnprotectedCountStore } from '../../services/backup/backup-coverage';
import { backupOperation } from '../../services/backup/backup-operation';
import { isReminderDismissed } from '../../services/backup/backup-preferences';
import { addReminderDismissal } from '../../services/session/device-settings';
import { useIsBackup } from './use-is-backup';

export function BackupReminderCard(): ReactElement | null {
  const { settings } = useSessionController();
  const session = useSession();
  const navigation = useVaultNavigation();
  const { vaultId } = session.vault;
  const isDismissed = isReminderDismissed(useStore(settings), vaultId);
  const unprotectedCount = useStore(getUnprotectedCountStore(session));
  const isRunning = useOperations(backupOperation).some(({ status }) => status === 'running');
  const isBackup = useIsBackup();
  const isLoading = useLoadState() === 'loading';

  if (isDismissed || isBackup || isRunning || !unprotectedCount) return null;
  // Shown before the count is final, so that the grid does not move when loading ends.
  const message = isLoading
    ? 'Some items have no verified backup'
    : formatUnprotectedCount(unprotectedCount);
  return (
    <View className="flex-row items-center overflow-hidden rounded-tile border border-border bg-surface">
      <Touchable
        aria-label={`Back up now, ${message}`}
        onPress={() => navigation.navigate('Backup')}
        className="min-h-14 flex-1 flex-row items-center gap-2.5 py-2 pl-3"
      >
        <Icon name="alert-circle" size={18} tone="accent" />
        <CardSummary title="Back up now" message={message} />
      </Touchable>
      <IconButton
        variant="plain"
        tone="secondary"
        icon="x"
        label="Dismiss backup reminder"
        onPress={() =>
          void settings.updateOptimistically(addReminderDismissal(vaultId, Date.now()))
        }
      />
    </View>
  );
}
