import {
  compareGroups,
  createDuplicateGroups,
  type DuplicateGroup,
} from '../../lib/catalog/duplicates/duplicate-groups';
import { visitInSlices } from '../../lib/time-slices';
import type { Vault } from '../../lib/vault';
import { createCountProgress } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';

/** Uses the index alone: it reads no blob and writes nothing. */
export async function findDuplicates(
  vault: Vault,
  { signal, reportProgress }: OperationContext,
): Promise<DuplicateGroup[]> {
  await vault.waitUntilLoaded();
  return createDuplicateGroups(
    vault.getIndex().items,
    vault,
    signal,
    (completedCount, totalCount) => reportProgress(createCountProgress(completedCount, totalCount)),
  );
}

/**
 * The present state of `foundGroups`, a result of `findDuplicates`. Only the groups with an edited
 * or deleted item are formed again; the others keep their identity.
 */
export async function refreshDuplicates(
  vault: Vault,
  foundGroups: readonly DuplicateGroup[],
  signal: AbortSignal,
): Promise<DuplicateGroup[]> {
  const staleIds = new Set<string>();
  await visitInSlices(foundGroups, signal, ({ items }) => {
    if (items.some((item) => vault.getItem(item.id) !== item)) {
      items.forEach(({ id }) => staleIds.add(id));
    }
  });
  const currentItems = [...staleIds].flatMap((id) => vault.getItem(id) ?? []);
  return foundGroups
    .filter(({ items }) => !staleIds.has(items[0]!.id))
    .concat(await createDuplicateGroups(currentItems, vault, signal))
    .sort(compareGroups);
}
