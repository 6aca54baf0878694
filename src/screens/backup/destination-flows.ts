import type { SheetAction } from '../../components/sheets/ActionList';
import { forgetDestination, isSecondCopy } from '../../lib/vault';
import { formatDestination } from '../../messages/backup-messages';
import { joinSentences } from '../../messages/list-messages';
import { t } from '../../messages/translate';
import {
  BackupSourceError,
  getBackupAddress,
  listBackups,
  openBackupSource,
} from '../../services/backup/backup-sources';
import type { DestinationAccess } from '../../services/backup/destination-access';
import { recordAbsentBackups } from '../../services/backup/verify-past-backup';
import {
  backUpToLocation,
  requestDirectory,
  startDriveBackup,
  startFileBackup,
  verifySource,
} from './backup-flows';
import { chooseOption, TARGET_ICONS } from './choose-backup';
import type { SessionFlowHost } from './flow-host';

interface FlowOption extends Omit<SheetAction, 'onPress'> {
  readonly startFlow: () => Promise<void> | void;
}

/** A vault in phone storage leaves the port free. */
function listSwapOptions({ session }: SessionFlowHost, openSwapScreen: () => void): FlowOption[] {
  return session.source.location?.volumeId
    ? [{ icon: 'repeat', label: t('swap.kinds.backup.action'), startFlow: openSwapScreen }]
    : [];
}

async function confirmForgetting(
  { session, sheets }: SessionFlowHost,
  { destination, isConnected }: DestinationAccess,
): Promise<void> {
  const isConfirmed = await sheets.confirmAction({
    title: t('backup.destinations.forgetTitle', {
      destination: formatDestination(session.platform.volumeMonitor, destination),
    }),
    message: joinSentences([
      !isConnected && t('backup.destinations.forgetDisconnectedHint'),
      t('backup.destinations.forgetMessage'),
    ]),
    confirmLabel: t('backup.destinations.forgetAction'),
    icon: 'minus-circle',
  });
  if (isConfirmed) await forgetDestination(session.vault, destination.id);
}

export async function startDestinationAction(
  host: SessionFlowHost,
  access: DestinationAccess,
  openSwapScreen: () => void,
): Promise<void> {
  const { destination, action } = access;
  if (action === 'forget') return confirmForgetting(host, access);
  if (action === 'reconnect') {
    const option = await chooseOption<FlowOption>(
      host,
      formatDestination(host.platform.volumeMonitor, destination),
      [
        ...listSwapOptions(host, openSwapScreen),
        {
          icon: 'minus-circle',
          label: t('backup.actions.forget'),
          startFlow: () => confirmForgetting(host, access),
        },
      ],
      t('backup.destinations.reconnectHint'),
    );
    return option?.startFlow();
  }
  const location = access.location ?? (await requestDirectory(host, destination.location.volumeId));
  if (!location) return;
  if (action === 'backUp') return backUpToLocation(host, location, destination.name);

  const references = await listBackups(host.platform, location);
  await recordAbsentBackups(host.session, location, references);
  const reference = references.find(
    (candidate) => getBackupAddress(candidate, [])?.name === destination.name,
  );
  if (!reference) throw new BackupSourceError({ code: 'noBackupFound' });
  await verifySource(host, await openBackupSource(host.platform, reference));
}

/** Updates the only connected drive backup that is a second copy, or else asks where to back up. */
export async function startDefaultBackup(
  host: SessionFlowHost,
  destinations: readonly DestinationAccess[],
  openSwapScreen: () => void,
): Promise<void> {
  const { location } = host.session.source;
  const updates = destinations
    .filter(({ action, destination }) => action === 'backUp' && isSecondCopy(destination, location))
    .map((access) => ({
      icon: TARGET_ICONS.drive,
      label: formatDestination(host.platform.volumeMonitor, access.destination),
      volumeId: access.destination.location.volumeId,
      startFlow: () => startDestinationAction(host, access, openSwapScreen),
    }));
  if (updates.length === 1) return updates[0]!.startFlow();

  const usedVolumeIds = [location?.volumeId, ...updates.map(({ volumeId }) => volumeId)];
  const volumes = await host.platform.volumeMonitor.listVolumes();
  const option = await chooseOption<FlowOption>(host, t('backup.targets.backUpTitle'), [
    ...updates,
    ...volumes
      .filter(({ id, isReadOnly }) => !isReadOnly && !usedVolumeIds.includes(id))
      .map(({ id, label }) => ({
        icon: TARGET_ICONS.drive,
        label,
        startFlow: () => startDriveBackup(host, id),
      })),
    ...listSwapOptions(host, openSwapScreen),
    {
      icon: 'folder',
      label: t('backup.targets.otherDirectory'),
      startFlow: () => startDriveBackup(host, null),
    },
    {
      icon: TARGET_ICONS.file,
      label: t('backup.targets.file'),
      startFlow: () => startFileBackup(host),
    },
  ]);
  await option?.startFlow();
}
