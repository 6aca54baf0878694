import type { FaceTag, Item } from '../../vault/entities';
import type { IndexEdit } from '../../vault/index/index-change';
import { groupFacesByItem, mergeFaces } from '../people/face-tags';

export interface KeepChoice {
  readonly keptItem: Item;
  readonly removedItems: readonly Item[];
}

interface ReversibleEdits {
  readonly edits: readonly IndexEdit[];
  readonly undoEdits: readonly IndexEdit[];
}

/** Each kept item inherits the flags of its removed items, and the face tags of exact copies. */
export function createInheritanceEdits(
  choices: readonly KeepChoice[],
  faces: readonly FaceTag[],
  createId: () => string,
): ReversibleEdits {
  const edits: IndexEdit[] = [];
  const undoEdits: IndexEdit[] = [];

  for (const flag of ['isFavorite', 'isDocument'] as const) {
    const ids = choices
      .filter((choice) => !choice.keptItem[flag] && choice.removedItems.some((item) => item[flag]))
      .map(({ keptItem }) => keptItem.id);
    if (ids.length === 0) continue;
    edits.push({ type: 'updateItems', ids, patch: { [flag]: true } });
    undoEdits.push({ type: 'updateItems', ids, patch: { [flag]: false } });
  }

  const facesByItem = groupFacesByItem(
    faces,
    choices.flatMap((choice) => [choice.keptItem, ...choice.removedItems].map(({ id }) => id)),
  );
  const merges = choices.map(({ keptItem, removedItems }) => {
    const copiedFaces = removedItems
      .filter((item) => item.contentHash === keptItem.contentHash)
      .flatMap((item) => facesByItem.get(item.id) ?? []);
    return mergeFaces(keptItem.id, facesByItem.get(keptItem.id) ?? [], copiedFaces, createId);
  });
  const addedFaces = merges.flatMap((merge) => merge.addedFaces);
  const namedFaces = merges.flatMap((merge) => merge.namedFaces);
  if (addedFaces.length + namedFaces.length > 0) {
    edits.push({ type: 'putFaces', faces: addedFaces.concat(namedFaces) });
    undoEdits.push(
      { type: 'deleteFaces', ids: addedFaces.map(({ id }) => id) },
      { type: 'putFaces', faces: namedFaces.map((face) => ({ ...face, personId: null })) },
    );
  }
  return { edits, undoEdits };
}
