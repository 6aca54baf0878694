import { createErrorRecorder } from '../../lib/error-log';
import { reportOutcome } from '../operations/resumable-operations';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';
import {
  captureOutcome,
  completePendingRecording,
  listPendingRecordings,
  reportInterruptedItem,
} from './capture-outcomes';
import { canRecoverCaptures, listVaultRecordings, recoverCaptures } from './recover-captures';

async function runRecovery(session: VaultSession): Promise<readonly unknown[]> {
  const { platform, vault } = session;
  // Listed before any wait, so that no recording of this session is among them.
  const pendingRecordings = listPendingRecordings(session);
  const retainedRecordings = await listVaultRecordings(platform.tempFileStore, vault.vaultId);

  async function recoverAndReport(context: OperationContext): Promise<readonly unknown[]> {
    const { recoveredCount, emptyCount, errors } = await recoverCaptures(platform, vault, {
      ...context,
      onInterruptedItem: (itemId) => reportInterruptedItem(session, itemId),
    });
    errors.forEach(createErrorRecorder('recoverCaptures'));
    if (recoveredCount > 0) {
      await reportOutcome(session, captureOutcome, { code: 'moved', captureCount: recoveredCount });
    }
    if (emptyCount > 0) await reportOutcome(session, captureOutcome, { code: 'empty' });
    const isComplete = errors.length === 0 && canRecoverCaptures(vault);
    for (const recording of pendingRecordings) {
      // After an incomplete recovery, an absent item can still be on the phone.
      if (!isComplete && !vault.getItem(recording.itemId)) {
        errors.push(new Error('a pending recording is not in the index'));
        continue;
      }
      await completePendingRecording(session, recording).catch(
        createErrorRecorder('renameRecording'),
      );
    }
    return errors;
  }

  // With a title it also suspends auto-lock, which a long video's recovery would outlast.
  const title = retainedRecordings.length > 0 ? 'recovering' : null;
  return session.runOperation({ title }, recoverAndReport);
}

/**
 * Once per session, moves the captures that were kept on the phone into the vault and reports their
 * outcomes. Resolves to the errors that keep any of them on the phone.
 */
export const startCaptureRecovery = defineSessionState(runRecovery);
