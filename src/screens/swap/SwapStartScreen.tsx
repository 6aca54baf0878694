import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useSheets } from '../../components/sheets/use-sheets';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { listDestinations, type KnownDestination, type SwapRequest } from '../../lib/vault';
import { t } from '../../messages/translate';
import { useIsBackup } from '../backup/use-is-backup';
import { useSessionFlow } from '../backup/use-session-flow';
import { startSwap } from './swap-flows';
import { useSwapController, useSwapStatus } from './use-swap';

/** The destination is not attached, so the user says which it will be. */
export function SwapStartScreen(): ReactElement {
  const session = useSession();
  const swap = useSwapController();
  const sheets = useSheets();
  const { isRunning, startFlow } = useSessionFlow();
  const records = useVaultIndex(listDestinations);
  const kind = useIsBackup() ? 'restore' : 'backup';
  const knownDestinations = useSwapStatus().destinations.filter(
    ({ vaultId, target }) =>
      kind === 'backup' &&
      vaultId === session.vault.vaultId &&
      target.location.volumeId !== session.source.location?.volumeId,
  );

  async function confirmForgetting(destination: KnownDestination): Promise<void> {
    const isConfirmed = await sheets.confirmAction({
      title: t('backup.destinations.forgetTitle', {
        destination: destination.target.location.label,
      }),
      message: t('swap.start.forgetMessage'),
      confirmLabel: t('swap.start.forgetAction'),
      isDestructive: true,
    });
    if (isConfirmed) await swap.forgetDestination(destination);
  }

  const chooseDestination = (destination: SwapRequest['destination']): void =>
    startFlow(async (host) => void (await startSwap(host, kind, destination)));

  /** A recorded destination is forgotten from its row on the Backup screen. */
  const isRecorded = ({ target }: KnownDestination): boolean =>
    records.some(({ location }) => location.uri === target.location.uri);

  return (
    <Screen title={t('swap.start.title')} layout="grouped">
      <Section
        title={
          kind === 'backup' ? t('backup.targets.backUpTitle') : t('backup.targets.restoreTitle')
        }
        footer={t('swap.start.hint')}
      >
        {knownDestinations.map((destination) => (
          <Row
            key={destination.target.location.uri}
            icon="hard-drive"
            iconTone="accent"
            label={destination.target.location.label}
            description={t('swap.start.knownDriveHint')}
            isDisabled={isRunning}
            onPress={() => chooseDestination(destination)}
            trailing={
              !isRecorded(destination) && (
                <IconButton
                  icon="x"
                  variant="plain"
                  label={t('swap.start.forgetLabel', { drive: destination.target.location.label })}
                  onPress={() => startFlow(() => confirmForgetting(destination))}
                />
              )
            }
          />
        ))}
        <Row
          icon="plus-circle"
          label={t('swap.start.newDrive')}
          isDisabled={isRunning}
          onPress={() => chooseDestination('empty')}
        />
        {kind === 'backup' && (
          <Row
            icon="refresh-cw"
            label={t('swap.start.unseenDrive')}
            isDisabled={isRunning}
            onPress={() => chooseDestination('unseenBackup')}
          />
        )}
      </Section>
    </Screen>
  );
}
