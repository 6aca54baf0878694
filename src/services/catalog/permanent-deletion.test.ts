import { addTestItems } from '../../../test/support/create-test-vault';
import { startTestApp } from '../../../test/support/start-test-app';
import { MAX_BATCH_COUNT } from '../../lib/vault/operations/store-packs';
import { getOperations, resumeOperations } from '../operations/resumable-operations';
import { isInterruption } from '../service-error';
import { runPermanentDeletion, stoppedDeletionOutcome } from './permanent-deletion';

test.each([
  [MAX_BATCH_COUNT + 3, [{ remainingCount: 3 }]],
  [2, []],
])(
  'a lock during the deletion of %d items leaves the outcomes %j',
  async (itemCount, expectedOutcomes) => {
    const app = await startTestApp();
    const session = await app.unlockVault();
    const items = await addTestItems(
      session.vault,
      Array.from({ length: itemCount }, () => ({})),
    );
    let locking;
    session.vault.subscribe(() => {
      if (!session.vault.getItem(items[0].id)) locking ??= app.lockVault();
    });

    expect(await runPermanentDeletion(session, items, false).catch(isInterruption)).toBe(true);
    await locking;

    const nextSession = await app.unlockVault();
    await resumeOperations(nextSession, [stoppedDeletionOutcome]);
    const records = getOperations(nextSession, stoppedDeletionOutcome);
    expect(records.map(({ outcome }) => outcome)).toEqual(expectedOutcomes);
  },
);
