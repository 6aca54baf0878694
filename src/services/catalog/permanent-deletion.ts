import * as z from 'zod';
import type { Item } from '../../lib/vault';
import type { OutcomeDefinition } from '../operations/operation-definition';
import { reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';

export const stoppedDeletionOutcome: OutcomeDefinition<{ remainingCount: number }> = {
  type: 'stoppedDeletion',
  outcomeSchema: z.object({ remainingCount: z.number() }),
};

/** Not resumable: the next unlock may be of another copy of the vault, which must keep `items`. */
export function runPermanentDeletion(
  session: VaultSession,
  items: readonly Item[],
  keepsMotionVideos: boolean,
): Promise<void> {
  const { vault } = session;
  const itemIds = items.map(({ id }) => id);
  const title = { code: 'deletingItems', itemCount: items.length } as const;
  return session.runOperation({ title }, async ({ signal }) => {
    try {
      await vault.deleteItemsPermanently(itemIds, signal, { keepsMotionVideos });
    } catch (error) {
      const remainingCount = itemIds.filter((id) => vault.getItem(id)).length;
      if (remainingCount > 0)
        await reportOutcome(session, stoppedDeletionOutcome, { remainingCount });
      throw error;
    }
  });
}
