import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { CardSummary } from '../../components/layout/CardSummary';
import { Icon } from '../../components/primitives/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { Touchable } from '../../components/primitives/Touchable';
import { useLoadState } from '../../hooks/vault/use-load-state';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import {
  formatUnprotectedCount,
  getUnprotectedCountStore,
} from '../../services/backup/backup-coverage';
import { getBackupStore } from '../../services/backup/backup-operation';
import { dismissReminder, isReminderDismissed } from '../../services/backup/backup-preferences';
import { defineSessionState } from '../../services/session/session-state';
import { createStore } from '../../services/store';
import { useIsBackup } from './use-is-backup';

/** Null until it has been read. */
const getDismissalStore = defineSessionState(() => createStore<boolean | null>(null));

export function BackupReminderCard(): ReactElement | null {
  const { settingsStore } = usePlatform();
  const session = useSession();
  const navigation = useVaultNavigation();
  const { vaultId } = session.vault;
  const dismissalStore = getDismissalStore(session);
  const isDismissed = useStore(dismissalStore);
  const unprotectedCount = useStore(getUnprotectedCountStore(session));
  const { isRunning } = useStore(getBackupStore(session));
  const isBackup = useIsBackup();
  const isLoading = useLoadState() === 'loading';

  useEffect(() => {
    if (isDismissed === null)
      void isReminderDismissed(settingsStore, vaultId).then(dismissalStore.setState);
  }, [dismissalStore, isDismissed, settingsStore, vaultId]);

  if (isDismissed !== false || isBackup || isRunning || !unprotectedCount) return null;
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
        onPress={() => {
          dismissalStore.setState(true);
          void dismissReminder(settingsStore, vaultId);
        }}
      />
    </View>
  );
}
