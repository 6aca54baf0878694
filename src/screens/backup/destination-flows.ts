import type { SheetAction } from '../../components/sheets/ActionList';
import { forgetDestination } from '../../lib/vault';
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
import { getSwapController } from '../../services/swap/swap-controller';
import { findKnownDestination, startSwap } from '../swap/swap-flows';
import { backUpToLocation, requestDirectory, startFileBackup, verifySource } from './backup-flows';
import { chooseOption } from './choose-backup';
import type { SessionFlowHost } from './flow-host';

interface FlowOption extends Omit<SheetAction, 'onPress'> {
  readonly startFlow: () => Promise<void> | void;
}

/** A vault in phone storage leaves the port free. */
function listSwapOptions(
  host: SessionFlowHost,
  { destination }: DestinationAccess,
  openSwapScreen: () => void,
): FlowOption[] {
  async function startFlow(): Promise<void> {
    const { job } = getSwapController(host.platform).status.getState();
    const target = findKnownDestination(host, destination) ?? 'unseenBackup';
    if (job || (await startSwap(host, 'backup', target))) openSwapScreen();
  }
  return host.session.source.location?.volumeId
    ? [{ icon: 'repeat', label: t('swap.kinds.backup.action'), startFlow }]
    : [];
}

async function confirmForgetting(
  host: SessionFlowHost,
  { destination, isConnected }: DestinationAccess,
): Promise<void> {
  const { platform, session, sheets } = host;
  const isConfirmed = await sheets.confirmAction({
    title: t('backup.destinations.forgetTitle', {
      destination: formatDestination(platform.volumeMonitor, destination),
    }),
    message: joinSentences([
      !isConnected && t('backup.destinations.forgetDisconnectedHint'),
      t('backup.destinations.forgetMessage'),
    ]),
    confirmLabel: t('backup.destinations.forgetAction'),
    icon: 'minus-circle',
  });
  if (!isConfirmed) return;
  await forgetDestination(session.vault, destination.id);
  const knownDestination = findKnownDestination(host, destination);
  if (knownDestination) await getSwapController(platform).forgetDestination(knownDestination);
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
        ...listSwapOptions(host, access, openSwapScreen),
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

/** Backs up to the result of `findDefaultDestination`. A file gets a new one beside it. */
export function startDefaultBackup(
  host: SessionFlowHost,
  access: DestinationAccess,
  openSwapScreen: () => void,
): Promise<void> {
  return access.destination.target === 'file'
    ? startFileBackup(host, access.location)
    : startDestinationAction(host, access, openSwapScreen);
}
