import { groupBy } from '../../group-by';
import {
  MOTION_DERIVATION,
  type FaceTag,
  type IndexEdit,
  type Item,
  type ItemPatch,
  type VaultIndex,
} from '../../vault';
import { groupFacesByItem } from '../people/face-tags';
import { areRelated, listDerivationChain } from './item-relations';
import type { KeepChoice, UnmergedField, MergeContext } from './keep-choice';
import { mergeAlbums } from './merge-albums';
import { mergeFaceTags } from './merge-face-tags';
import { mergeFields } from './merge-fields';
import { mergeMotionVideos } from './merge-motion-videos';

interface MetadataMerge {
  readonly edits: readonly IndexEdit[];
  readonly undoEdits: readonly IndexEdit[];
  readonly unmergedFields: readonly UnmergedField[];
}

export function groupChoiceFaces(
  choices: readonly KeepChoice[],
  faces: readonly FaceTag[],
): Map<string, FaceTag[]> {
  return groupFacesByItem(
    faces,
    choices.flatMap((choice) => [choice.keptItem, ...choice.removedItems].map(({ id }) => id)),
  );
}

/** One edit per distinct patch. */
function createItemEdits(patches: Iterable<readonly [Item, ItemPatch]>): IndexEdit[] {
  const entriesByPatch = groupBy(patches, ([, patch]) => JSON.stringify(patch));
  return Array.from(entriesByPatch.values(), (entries) => ({
    type: 'updateItems',
    ids: entries.map(([item]) => item.id),
    patch: entries[0]![1],
  }));
}

function invertPatch([item, patch]: readonly [Item, ItemPatch]): [Item, ItemPatch] {
  const fields = Object.keys(patch) as (keyof ItemPatch)[];
  return [item, Object.fromEntries(fields.map((field) => [field, item[field]]))];
}

/**
 * Each kept item receives the fields of the removed items related to it: its duplicates, its
 * originals and its enhanced copies. No other item is merged.
 */
export function createMetadataMergeEdits(
  choices: readonly KeepChoice[],
  index: VaultIndex,
  context: MergeContext,
): MetadataMerge {
  const facesByItem = groupChoiceFaces(choices, index.faces);
  const faceMerges = choices
    .filter(({ removedItems }) => removedItems.some(({ id }) => facesByItem.has(id)))
    .map((choice) => mergeFaceTags(choice, facesByItem, context));
  const unmergedFields = faceMerges.flatMap((merge) => merge.unmergedFields);
  const albumIds = new Set(index.albums.map(({ id }) => id));
  const patches = new Map<Item, ItemPatch>();
  /** By the id of a removed item. Null if it is unrelated to the kept one. */
  const replacements = new Map<string | null, Item | null>();

  for (const choice of choices) {
    const { keptItem, removedItems } = choice;
    for (const item of removedItems) {
      replacements.set(item.id, areRelated(keptItem, item, context) ? keptItem : null);
    }
    const relatedItems = removedItems.filter(({ id }) => replacements.get(id));
    const merge = mergeFields(choice, relatedItems, context);
    const albumMerge = mergeAlbums(choice, relatedItems, albumIds);
    const motionMerge = mergeMotionVideos(keptItem, relatedItems, context);
    const patch = { ...merge.patch, ...albumMerge.patch };
    if (Object.keys(patch).length > 0) patches.set(keptItem, patch);
    merge.unmergedFields
      .concat(albumMerge.unmergedFields, motionMerge.unmergedFields)
      .forEach((field) => unmergedFields.push(field));
    for (const [item, linkPatch] of motionMerge.patches) {
      patches.set(item, { ...patches.get(item), ...linkPatch });
    }
  }

  const derivedItems = index.items.filter(
    (item) => item.derivedFromId !== null && item.derivation !== MOTION_DERIVATION,
  );
  for (const item of new Set([...derivedItems, ...patches.keys()])) {
    const patch = patches.get(item);
    const replacement = replacements.get(patch?.derivedFromId ?? item.derivedFromId);
    if (replacement === undefined || replacements.has(item.id)) continue;
    if (replacement === null) {
      const isKept = choices.some(({ keptItem }) => keptItem === item);
      if (item.derivation === 'trace' && !item.deletedAt && !isKept)
        unmergedFields.push({ type: 'link', item });
    } else if (!listDerivationChain(replacement, context).includes(item)) {
      patches.set(item, { ...patch, derivedFromId: replacement.id });
    }
  }

  const addedFaces = faceMerges.flatMap((merge) => merge.addedFaces);
  const namedFaces = faceMerges.flatMap((merge) => merge.namedFaces);
  return {
    edits: [
      ...createItemEdits(patches),
      { type: 'putFaces', faces: addedFaces.concat(namedFaces) },
    ],
    undoEdits: [
      ...createItemEdits(Array.from(patches, invertPatch)),
      { type: 'deleteFaces', ids: addedFaces.map(({ id }) => id) },
      { type: 'putFaces', faces: namedFaces.map((face) => ({ ...face, personId: null })) },
    ],
    unmergedFields,
  };
}
