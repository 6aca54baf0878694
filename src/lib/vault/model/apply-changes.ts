import { storedChangesSchema } from './document-schema';
import type { Item, StoredChange, VaultIndex } from './entities';
import type { IndexChange, ItemChange } from './index-change';
import { IndexDraft, type AppliedChanges } from './index-draft';
import { INDEX_SCHEMA, type IndexSchema } from './index-schema';

/** Throws if a change of a known type is invalid. One of an unknown type is returned as it is. */
export function parseChanges({ changeTypes }: IndexSchema, json: unknown): StoredChange[] {
  return storedChangesSchema
    .parse(json)
    .map((change) => changeTypes[change.type]?.schema.parse(change) ?? change);
}

/** Pure: `itemsById` describes `baseIndex`, and the caller updates it from `itemChanges`. */
export function applyChanges(
  baseIndex: VaultIndex,
  itemsById: ReadonlyMap<string, Item>,
  changes: readonly (IndexChange | StoredChange)[],
  generation: number,
  schema = INDEX_SCHEMA,
): AppliedChanges {
  const draft = new IndexDraft(schema, baseIndex, itemsById);
  for (const change of changes) {
    const changeType = schema.changeTypes[change.type];
    if (changeType) changeType.applyChange(draft, change);
    else draft.index.deferredChanges = draft.index.deferredChanges.concat(change);
  }
  return draft.finishChanges(generation);
}

export function updateItemMap(
  itemsById: Map<string, Item>,
  itemChanges: readonly ItemChange[],
): void {
  for (const { before, after } of itemChanges) {
    if (after) itemsById.set(after.id, after);
    else if (before) itemsById.delete(before.id);
  }
}
