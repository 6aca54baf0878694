import type { Vault } from '../../lib/vault';

/** An interrupted attempt may have committed its item, or left a blob for recovery to index. */
export async function findStoredItemId(
  vault: Vault,
  attemptIds: readonly string[],
): Promise<string | undefined> {
  if (attemptIds.length === 0) return undefined;
  const findId = (): string | undefined => attemptIds.find((id) => vault.getItem(id));
  await vault.waitUntilLoaded();
  // Unlike `waitUntilIdle`, a write rejects if the recovery that precedes it fails.
  if (findId() === undefined) await vault.commitEdits(() => []);
  return findId();
}
