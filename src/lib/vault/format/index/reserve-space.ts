import type { StoredChange, VaultIndex } from '../../model/entities';
import type { IndexChange } from '../../model/index-change';
import type { IndexSchema } from '../../model/index-schema';
import { encodeJson } from '../bytes';
import type { VaultLimits } from '../vault-environment';

/** An edit can widen a dictionary column, or repeat its values in another segment. */
const COLUMN_GROWTH_BYTES_PER_ITEM = 8;

/** With `updateItems` of two fields, the changes that a deletion or recovery makes. */
const RESERVE_CHANGE_TYPES = new Set<string>([
  'removeItems',
  'setPackReference',
  'deleteFolder',
  'deletePerson',
  'deleteFaces',
  'deleteRows',
  'putBackups',
  'updateProperties',
  'addTombstones',
  'removeTombstones',
] satisfies IndexChange['type'][]);

type ItemUpdate = Extract<IndexChange, { type: 'updateItems' }>;

function isItemUpdate(change: StoredChange): change is ItemUpdate {
  return change.type === 'updateItems';
}

/** Space after a slot's last record, so that a full drive can still delete and compact. */
export function getReserveBytes({ items }: VaultIndex, limits: VaultLimits): number {
  return limits.reserveBytes + items.length * COLUMN_GROWTH_BYTES_PER_ITEM;
}

export function canUseReserve(change: StoredChange): boolean {
  return isItemUpdate(change)
    ? Object.keys(change.patch).every((name) => name === 'deletedAt' || name === 'motionVideoId')
    : RESERVE_CHANGE_TYPES.has(change.type);
}

/** A delta holds a patch once, but only a dictionary column does so too. */
export function getExpansionBytes(schema: IndexSchema, changes: readonly StoredChange[]): number {
  let expansionBytes = 0;
  for (const { ids, patch } of changes.filter(isItemUpdate)) {
    for (const [name, value] of ids.length > 1 ? Object.entries(patch) : []) {
      if (schema.itemFields[name]?.encoding === 'dictionary') continue;
      const valueBytes = Math.max(encodeJson(value).length, Float64Array.BYTES_PER_ELEMENT);
      expansionBytes += ids.length * valueBytes;
    }
  }
  return expansionBytes;
}
