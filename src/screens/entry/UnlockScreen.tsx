import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Mark } from '../../components/Mark';
import { Text } from '../../components/Text';
import { useAsyncAction } from '../../hooks/use-async-action';
import { useSessionController } from '../../hooks/use-session-controller';
import { getErrorMessage, STORAGE_ERROR_MESSAGES } from '../../services/error-message';
import type { LockedStatus } from '../../services/session/session-controller';
import type { VaultSource } from '../../services/session/vault-source';
import { EntryLayout } from './EntryLayout';
import { UnlockForm } from './UnlockForm';
import { WaitingFilesNotice } from './WaitingFilesNotice';

const SOURCE_ICONS = { drive: 'hard-drive', phone: 'smartphone', file: 'archive' } as const;

interface UnavailableVaultProps {
  readonly status: Extract<LockedStatus, { state: 'driveRemoved' | 'failed' }>;
}

function UnavailableVault({ status }: UnavailableVaultProps): ReactElement {
  const controller = useSessionController();
  const { isRunning, runAction } = useAsyncAction();
  const isRemoved = status.state === 'driveRemoved';
  return (
    <View className="items-center gap-3 rounded-card border border-border bg-surface px-6 pb-2 pt-6">
      <Icon name={isRemoved ? 'hard-drive' : 'alert-triangle'} size={32} tone="accent" />
      <Text role="alert" aria-live="polite" className="max-w-56 text-center">
        {isRemoved ? STORAGE_ERROR_MESSAGES.driveRemoved : getErrorMessage(status.error)}
      </Text>
      <Button
        variant="plain"
        label="Try again"
        isBusy={isRunning}
        onPress={() => runAction(() => controller.refreshStatus())}
      />
    </View>
  );
}

interface UnlockScreenProps {
  readonly source: VaultSource;
  readonly status: LockedStatus;
}

export function UnlockScreen({ source, status }: UnlockScreenProps): ReactElement {
  const controller = useSessionController();
  return (
    <EntryLayout backgroundClass="bg-accent-surface">
      <View className="grow justify-center gap-6 p-6">
        <View className="items-center gap-1.5">
          <Mark size={64} />
          <Text role="heading" variant="title" className="mt-3 text-center">
            Vault locked
          </Text>
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name={SOURCE_ICONS[source.location?.kind ?? 'file']} size={15} tone="secondary" />
            <Text variant="secondary" tone="secondary" numberOfLines={2} className="shrink">
              {source.label}
            </Text>
          </View>
        </View>
        <WaitingFilesNotice />
        {status.state === 'driveRemoved' || status.state === 'failed' ? (
          <UnavailableVault status={status} />
        ) : (
          <UnlockForm source={source} status={status.state === 'ready' ? status : null} />
        )}
      </View>
      <Button
        variant="plain"
        label="Switch location"
        className="self-center"
        onPress={() => controller.showLocationPicker()}
      />
    </EntryLayout>
  );
}
