import type {
  DestinationAddress,
  KnownDestination,
  SwapKind,
  SwapProposal,
  SwapRequest,
} from '../../lib/vault';
import { UserFacingError } from '../../messages/error-message';
import { joinSentences } from '../../messages/list-messages';
import { describeSwapFailure, describeSwapProposal } from '../../messages/swap-messages';
import { t } from '../../messages/translate';
import { isInterruption } from '../../services/service-error';
import { getSwapController } from '../../services/swap/swap-controller';
import type { SessionFlowHost } from '../backup/flow-host';
import { promptBackupPassword } from '../backup/prompt-backup-password';

async function confirmProposal(host: SessionFlowHost, proposal: SwapProposal): Promise<boolean> {
  const { title, message } = describeSwapProposal(proposal);
  if (proposal.job.kind === 'restore') {
    const confirmLabel = t('swap.proposal.startRestore');
    return host.sheets.confirmAction({ title, message, confirmLabel, icon: 'repeat' });
  }
  const sentences = [message, t('swap.proposal.passwordReason')];
  return (await promptBackupPassword(host, title, joinSentences(sentences))) !== null;
}

/** Says how many swaps it takes. Resolves to false if the user cancels. */
export async function startSwap(
  host: SessionFlowHost,
  kind: SwapKind,
  destination: SwapRequest['destination'],
): Promise<boolean> {
  const { platform, session } = host;
  const swap = getSwapController(platform);
  const proposal = await swap
    .proposeSwap(session, { kind, destination })
    .catch((error: unknown) => {
      if (isInterruption(error)) throw error;
      throw new UserFacingError(describeSwapFailure({ side: 'source', error }));
    });
  if (!(await confirmProposal(host, proposal))) return false;
  await swap.startSwap(session, proposal.job);
  return true;
}

/** What this phone has kept of the destination at `address` since its last swap. */
export function findKnownDestination(
  { platform, session }: SessionFlowHost,
  { location, name }: DestinationAddress,
): KnownDestination | undefined {
  const { destinations } = getSwapController(platform).status.getState();
  return destinations.find(
    ({ vaultId, target }) =>
      vaultId === session.vault.vaultId &&
      target.location.uri === location.uri &&
      target.directoryName === name,
  );
}
