import { updateSortedItems, type Item } from '../vault';

/** Lists in timeline order, by key. No list is empty, and an item can be in several. */
export type ItemGroups = ReadonlyMap<string, readonly Item[]>;

type GetKeys = (item: Item) => readonly string[];

export function addToGroup(groups: Map<string, Item[]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [item]);
  // A stored list of keys may repeat one.
  else if (group[group.length - 1] !== item) group.push(item);
}

/** Each list keeps the order of `items`. */
function createItemGroups(items: readonly Item[], getKeys: GetKeys): ItemGroups {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    for (const key of getKeys(item)) addToGroup(groups, key, item);
  }
  return groups;
}

/** The lists that the change does not affect keep their identity, as does `groups` if all do. */
export function updateItemGroups(
  groups: ItemGroups,
  getKeys: GetKeys,
  removedItems: readonly Item[],
  addedItems: readonly Item[],
): ItemGroups {
  const removedGroups = createItemGroups(removedItems, getKeys);
  const addedGroups = createItemGroups(addedItems, getKeys);
  if (removedGroups.size + addedGroups.size === 0) return groups;
  const updatedGroups = new Map(groups);
  for (const key of new Set([...removedGroups.keys(), ...addedGroups.keys()])) {
    const items = updateSortedItems(
      groups.get(key) ?? [],
      removedGroups.get(key) ?? [],
      addedGroups.get(key) ?? [],
    );
    if (items.length > 0) updatedGroups.set(key, items);
    else updatedGroups.delete(key);
  }
  return updatedGroups;
}
