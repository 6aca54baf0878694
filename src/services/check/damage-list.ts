import type { z } from 'zod';
import type { Item } from '../../lib/vault';
import type { OutcomeDefinition } from '../operations/operation-definition';
import { dismissOperation, getOperations, reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { checkSummarySchema } from './check-summary';

const damageListSchema = checkSummarySchema.pick({
  damagedItems: true,
  damagedThumbnailItems: true,
});

type DamageList = z.infer<typeof damageListSchema>;

const EMPTY_DAMAGE_LIST: DamageList = { damagedItems: [], damagedThumbnailItems: [] };

/**
 * The damage that is known in this vault. Most of it shows only when decrypting, so it outlives the
 * outcome that announced it, and is replaced only by a check that has decrypted it again.
 */
export const damageListOutcome: OutcomeDefinition<DamageList> = {
  type: 'damageList',
  outcomeSchema: damageListSchema,
  isSingleton: true,
};

function getDamageList(session: VaultSession): DamageList {
  return getOperations(session, damageListOutcome).at(-1)?.outcome ?? EMPTY_DAMAGE_LIST;
}

export function getDamagedBlobIds(session: VaultSession): Set<string> {
  const { damagedItems, damagedThumbnailItems } = getDamageList(session);
  return new Set([
    ...damagedItems.map((item) => item.blobId),
    ...damagedThumbnailItems.flatMap((item) => item.thumbBlobId ?? []),
  ]);
}

export async function saveDamageList(session: VaultSession, list: DamageList): Promise<void> {
  if (list.damagedItems.length + list.damagedThumbnailItems.length > 0)
    return reportOutcome(session, damageListOutcome, damageListSchema.parse(list));
  for (const { id } of getOperations(session, damageListOutcome))
    await dismissOperation(session, id);
}

export async function addDamagedItems(
  session: VaultSession,
  items: readonly Item[],
): Promise<void> {
  const list = getDamageList(session);
  const listedIds = new Set(list.damagedItems.map((item) => item.blobId));
  const newItems = items.filter((item) => !listedIds.has(item.blobId));
  if (newItems.length === 0) return;
  await saveDamageList(session, { ...list, damagedItems: list.damagedItems.concat(newItems) });
}

/** The listed items that are still in the loaded index, with the blob that was damaged. */
export function resolveDamageList(session: VaultSession): {
  damagedItems: Item[];
  damagedThumbnailItems: Item[];
} {
  const { vault } = session;
  const list = getDamageList(session);
  return {
    damagedItems: list.damagedItems.flatMap(({ id, blobId }) => {
      const item = vault.getItem(id);
      return item?.blobId === blobId ? item : [];
    }),
    damagedThumbnailItems: list.damagedThumbnailItems.flatMap(({ id, thumbBlobId }) => {
      const item = vault.getItem(id);
      return item?.thumbBlobId === thumbBlobId ? item : [];
    }),
  };
}
