import type { DuplicateGroup } from '../../../lib/catalog/duplicates/duplicate-groups';
import type { Item } from '../../../lib/vault';

/** Thousands of screenshots would otherwise bury their group's actions and every later group. */
const INITIAL_SHOWN_COUNT = 10;
const SHOWN_COUNT_FACTOR = 4;

/** One row per item, so that a long group is virtualized too. */
export type DuplicateRow = { readonly key: string; readonly group: DuplicateGroup } & (
  | { readonly type: 'header' }
  | { readonly type: 'copy'; readonly item: Item }
  | { readonly type: 'footer'; readonly hiddenCount: number; readonly nextShownCount: number }
);

export function getGroupKey({ type, items }: DuplicateGroup): string {
  return `${type}:${items[0]!.contentHash}`;
}

/** `shownCounts` holds the groups that the user has expanded, by group key. */
export function createDuplicateRows(
  groups: readonly DuplicateGroup[],
  shownCounts: ReadonlyMap<string, number>,
): DuplicateRow[] {
  return groups.flatMap((group): DuplicateRow[] => {
    const groupKey = getGroupKey(group);
    const shownCount = shownCounts.get(groupKey) ?? INITIAL_SHOWN_COUNT;
    return [
      { type: 'header', key: `header:${groupKey}`, group },
      ...group.items.slice(0, shownCount).map((item) => ({
        type: 'copy' as const,
        key: group.type + item.id,
        group,
        item,
      })),
      {
        type: 'footer',
        key: `footer:${groupKey}`,
        group,
        hiddenCount: Math.max(0, group.items.length - shownCount),
        nextShownCount: shownCount * SHOWN_COUNT_FACTOR,
      },
    ];
  });
}
