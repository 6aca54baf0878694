import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/controls/Button';
import { Spinner } from '../../components/feedback/Spinner';
import { Icon } from '../../components/primitives/Icon';
import { Mark } from '../../components/primitives/Mark';
import { Text } from '../../components/primitives/Text';
import { usePlatform } from '../../hooks/app/use-platform';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { getErrorMessage } from '../../messages/error-message';
import { formatSourceName } from '../../messages/session-messages';
import { t } from '../../messages/translate';
import { describeStorageError } from '../../messages/vault-messages';
import type { LockedStatus } from '../../services/session/session-phase';
import type { VaultSource } from '../../services/session/vault-source';
import { RepairKeysButton } from '../backup/RepairKeysButton';
import { SwapNotice } from '../swap/SwapGate';
import { EntryLayout } from './EntryLayout';
import { EraseNotices } from './EraseNotices';
import { PurgeFailureNotice } from './PurgeFailureNotice';
import { UnlockForm } from './UnlockForm';
import { UnmountableDriveNotice } from './UnmountableDriveNotice';
import { WaitingFilesNotice } from './WaitingFilesNotice';

const SOURCE_ICONS = { drive: 'hard-drive', phone: 'smartphone', file: 'archive' } as const;

interface UnavailableVaultProps {
  readonly source: VaultSource;
  readonly status: Extract<LockedStatus, { state: 'driveRemoved' | 'failed' }>;
}

function UnavailableVault({ source, status }: UnavailableVaultProps): ReactElement {
  const controller = useSessionController();
  const { isRunning, runAction } = useAsyncAction();
  const isRemoved = status.state === 'driveRemoved' && source.location?.kind !== 'phone';
  const failureMessage =
    status.state === 'failed'
      ? getErrorMessage(status.error)
      : t('entry.unlock.phoneStorageUnreadable');
  return (
    <View className="items-center gap-3 rounded-card border border-border bg-surface px-6 pb-2 pt-6">
      <Icon name={isRemoved ? 'hard-drive' : 'alert-triangle'} size={32} tone="accent" />
      <Text role="alert" aria-live="polite" className="max-w-56 text-center">
        {isRemoved ? describeStorageError('driveRemoved') : failureMessage}
      </Text>
      <Button
        variant="plain"
        label={t('common.tryAgain')}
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

function VaultHeading({ source, status }: UnlockScreenProps): ReactElement {
  const { volumeMonitor } = usePlatform();
  const isBackup = !source.location || (status.state === 'ready' && status.isBackup === true);
  return (
    <View className="items-center gap-1.5">
      <Mark size={64} />
      <Text role="heading" variant="title" className="mt-3 text-center">
        {status.state === 'deleting' ? t('entry.unlock.deletingTitle') : t('entry.unlock.title')}
      </Text>
      <View className="max-w-full flex-row items-center gap-1.5">
        <Icon name={SOURCE_ICONS[source.location?.kind ?? 'file']} size={15} tone="secondary" />
        <Text variant="secondary" tone="secondary" className="shrink">
          {formatSourceName(volumeMonitor, source)}
        </Text>
      </View>
      {isBackup && (
        <View className="mt-1 rounded-full border border-border bg-surface px-3 py-1">
          <Text variant="footnote" isBold>
            {t('common.backup')}
          </Text>
        </View>
      )}
    </View>
  );
}

function DeletionProgress(props: UnlockScreenProps): ReactElement {
  return (
    <EntryLayout backgroundClass="bg-accent-surface">
      <View className="grow items-center justify-center gap-6 p-6">
        <VaultHeading {...props} />
        <Spinner />
        <Text aria-live="polite" variant="secondary" tone="secondary" className="text-center">
          {t('entry.unlock.deletingHint')}
        </Text>
      </View>
    </EntryLayout>
  );
}

export function UnlockScreen({ source, status }: UnlockScreenProps): ReactElement {
  const controller = useSessionController();
  if (status.state === 'deleting') return <DeletionProgress source={source} status={status} />;
  return (
    <EntryLayout backgroundClass="bg-accent-surface">
      <View className="grow justify-center gap-6 p-6">
        <VaultHeading source={source} status={status} />
        <EraseNotices source={source} />
        <PurgeFailureNotice />
        <WaitingFilesNotice />
        {status.state === 'driveRemoved' && <UnmountableDriveNotice />}
        <SwapNotice source={source} />
        {status.state === 'driveRemoved' || status.state === 'failed' ? (
          <UnavailableVault source={source} status={status} />
        ) : (
          <UnlockForm source={source} status={status.state === 'ready' ? status : null} />
        )}
        <RepairKeysButton source={source} status={status} />
      </View>
      <Button
        variant="plain"
        label={t('common.switchVault')}
        className="self-center"
        onPress={() => controller.switchVault()}
      />
    </EntryLayout>
  );
}
