import type { ReactElement } from 'react';
import { IconButton } from '../../components/controls/IconButton';
import { Notice } from '../../components/feedback/Notice';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useSheets } from '../../components/sheets/use-sheets';
import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { useSession } from '../../hooks/session/use-session';
import type { KnownDestination, SwapProposal, SwapRequest } from '../../lib/vault';
import { UserFacingError } from '../../messages/error-message';
import { joinSentences } from '../../messages/list-messages';
import { describeSwapFailure, describeSwapProposal } from '../../messages/swap-messages';
import { t } from '../../messages/translate';
import { isInterruption } from '../../services/service-error';
import { useIsBackup } from '../backup/use-is-backup';
import { getWrongPasswordMessage } from '../../messages/session-messages';
import { useSwapController, useSwapStatus } from './use-swap';

/** The destination is not attached, so the user says which it will be. */
export function SwapStartScreen(): ReactElement {
  const session = useSession();
  const swap = useSwapController();
  const sheets = useSheets();
  const { isRunning, errorMessage, runAction } = useAsyncAction();
  const kind = useIsBackup() ? 'restore' : 'backup';
  const knownDestinations = useSwapStatus().destinations.filter(
    ({ vaultId, target }) =>
      kind === 'backup' &&
      vaultId === session.vault.vaultId &&
      target.location.volumeId !== session.source.location?.volumeId,
  );

  async function confirmProposal(proposal: SwapProposal): Promise<boolean> {
    const { title, message } = describeSwapProposal(proposal);
    if (kind === 'restore')
      return sheets.confirmAction({
        title,
        message,
        confirmLabel: t('swap.proposal.startRestore'),
        icon: 'repeat',
      });
    const password = await sheets.promptText({
      title,
      message: joinSentences([message, t('swap.proposal.passwordReason')]),
      label: t('common.password'),
      submitLabel: t('backup.actions.start'),
      isPassword: true,
      validate: async (text) =>
        (await session.vault.verifyPassword(text)) ? null : getWrongPasswordMessage(),
    });
    return password !== null;
  }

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

  const startSwap = (destination: SwapRequest['destination']): void =>
    runAction(async () => {
      const request = { kind, destination } as const;
      const proposal = await swap.proposeSwap(session, request).catch((error: unknown) => {
        if (isInterruption(error)) throw error;
        throw new UserFacingError(describeSwapFailure({ side: 'source', error }));
      });
      if (await confirmProposal(proposal)) await swap.startSwap(session, proposal.job);
    });

  return (
    <Screen title={t('swap.start.title')} layout="grouped">
      {errorMessage && <Notice variant="danger" message={errorMessage} />}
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
            onPress={() => startSwap(destination)}
            trailing={
              <IconButton
                icon="x"
                variant="plain"
                label={t('swap.start.forgetLabel', { drive: destination.target.location.label })}
                onPress={() => runAction(() => confirmForgetting(destination))}
              />
            }
          />
        ))}
        <Row
          icon="plus-circle"
          label={t('swap.start.newDrive')}
          isDisabled={isRunning}
          onPress={() => startSwap('empty')}
        />
        {kind === 'backup' && (
          <Row
            icon="refresh-cw"
            label={t('swap.start.unseenDrive')}
            isDisabled={isRunning}
            onPress={() => startSwap('unseenBackup')}
          />
        )}
      </Section>
    </Screen>
  );
}
