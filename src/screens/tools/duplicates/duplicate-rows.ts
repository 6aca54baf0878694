import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Item } from '../../../lib/vault/entities';

/** The item that the user chose to keep, per group key. */
export type KeptIds = ReadonlyMap<string, string>;

/** One row per item, so that a group of thousands is virtualized too. */
export type DuplicateRow = { readonly key: string; readonly group: DuplicateGroup } & (
  { readonly type: 'header' | 'footer' } | { readonly type: 'copy'; readonly item: Item }
);

export function getGroupKey({ type, items }: DuplicateGroup): string {
  return `${type}:${items[0]!.contentHash}`;
}

export function createDuplicateRows(groups: readonly DuplicateGroup[]): DuplicateRow[] {
  return groups.flatMap((group): DuplicateRow[] => [
    { type: 'header', key: `header:${getGroupKey(group)}`, group },
    ...group.items.map((item) => ({
      type: 'copy' as const,
      key: group.type + item.id,
      group,
      item,
    })),
    { type: 'footer', key: `footer:${getGroupKey(group)}`, group },
  ]);
}

/** The best exact copy is preselected. A merely similar photo never is. */
export function getKeptItem(group: DuplicateGroup, keptIds: KeptIds): Item | undefined {
  const keptId = keptIds.get(getGroupKey(group));
  const chosenItem = keptId === undefined ? undefined : group.items.find(({ id }) => id === keptId);
  return chosenItem ?? (group.type === 'exact' ? group.items[0] : undefined);
}
