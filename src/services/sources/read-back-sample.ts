import { skipUnreadableItem, type Item } from '../../lib/vault';
import { addDamagedItems } from '../check/damage-list';
import type { VaultSession } from '../session/vault-session';

/**
 * Reads back the smallest of `items`, so that a confirmation can say whether copies are read from
 * the drive itself. Null if that copy is damaged, which the damage list then records.
 */
export async function readBackSample(
  session: VaultSession,
  items: readonly Item[],
): Promise<{ readonly isCacheBypassed: boolean } | null> {
  const item = items.reduce((left, right) => (right.sizeBytes < left.sizeBytes ? right : left));
  const result = await session.vault
    .verifyItem(item, { signal: session.signal })
    .catch(skipUnreadableItem);
  if (!result) await addDamagedItems(session, [item]);
  return result;
}
