import type { FaceTag } from '../../vault';
import { isSameFace, mergeFaces } from '../people/face-tags';
import { areDuplicates } from './item-relations';
import type { KeepChoice, UnmergedField, MergeContext } from './keep-choice';

type FaceTagMerge = ReturnType<typeof mergeFaces> & {
  readonly unmergedFields: readonly UnmergedField[];
};

/** The named ones among `faces` whose person is in none of `otherFaces`. */
export function selectAbsentPersons(
  faces: readonly FaceTag[] = [],
  otherFaces: readonly FaceTag[] = [],
): FaceTag[] {
  return faces.filter(
    ({ personId }) => personId !== null && !otherFaces.some((face) => face.personId === personId),
  );
}

/**
 * An exact copy passes on every tag. The boxes of another version are approximate, so it passes on
 * only the people that the kept photo lacks.
 */
export function mergeFaceTags(
  { keptItem, removedItems }: KeepChoice,
  facesByItem: ReadonlyMap<string, readonly FaceTag[]>,
  context: MergeContext,
): FaceTagMerge {
  const keptFaces = facesByItem.get(keptItem.id) ?? [];
  const taggedItems = removedItems.filter(({ id }) => facesByItem.has(id));
  const exactCopies = taggedItems.filter(({ contentHash }) => contentHash === keptItem.contentHash);
  const incomingFaces = exactCopies.flatMap(({ id }) => facesByItem.get(id)!);
  for (const item of taggedItems) {
    const transformBox = context.boxTransforms.get(item.id);
    if (!transformBox && !areDuplicates(keptItem, item)) continue;
    const knownFaces = keptFaces.concat(incomingFaces);
    for (const face of selectAbsentPersons(facesByItem.get(item.id), knownFaces)) {
      const box = transformBox ? transformBox(face.box) : face.box;
      if (box) incomingFaces.push({ ...face, box });
    }
  }

  const merge = mergeFaces(keptItem.id, keptFaces, incomingFaces, () => context.createId());
  const mergedFaces = [...keptFaces, ...merge.addedFaces, ...merge.namedFaces];
  const unmergedFields = taggedItems.flatMap((item) => {
    const isPassedOn = ({ box, personId }: FaceTag): boolean =>
      mergedFaces.some(
        (face) =>
          face.personId === personId &&
          (item.contentHash !== keptItem.contentHash || isSameFace(face.box, box)),
      );
    return facesByItem
      .get(item.id)!
      .filter((face) => face.personId !== null && !isPassedOn(face))
      .map(({ personId }): UnmergedField => ({ type: 'person', item, personId }));
  });
  return { ...merge, unmergedFields };
}
