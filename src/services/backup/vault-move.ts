import type { Unsubscribe } from '../../ports/unsubscribe';
import { getOperations, getOperationStore } from '../operations/resumable-operations';
import { pausePreviewBackfill } from '../preview/preview-backfill';
import type { VaultSession } from '../session/vault-session';
import { backupOperation } from './backup-operation';

/** Any commit would withdraw the offer to delete the phone's copy after its move to a drive. */
export function isBeingMoved(session: VaultSession): boolean {
  const { generation } = session.vault.getIndex();
  return getOperations(session, backupOperation).some(
    ({ input, status, outcome }) =>
      input.kind === 'restore' &&
      (status === 'running' ||
        (outcome && 'summary' in outcome && outcome.summary.sourceGeneration === generation)),
  );
}

/** Leaves the unread thumbnails, metadata and text of a vault that is being moved to its copy. */
export function pauseBackfillDuringMove(session: VaultSession): Unsubscribe {
  let endPause: Unsubscribe | null = null;
  function setPaused(isPaused: boolean): void {
    if (isPaused) return void (endPause ??= pausePreviewBackfill(session));
    endPause?.();
    endPause = null;
  }
  const updatePause = (): void => setPaused(isBeingMoved(session));
  const subscriptions = [session.vault, getOperationStore(session)].map((store) =>
    store.subscribe(updatePause),
  );
  updatePause();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    setPaused(false);
  };
}
