import type { FaceBox } from '../../../ports/face-detector';
import type { FaceTag } from '../../vault';
import { groupBy } from '../../group-by';
import { containsCenter } from '../../media/box-geometry';

export function groupFacesByItem(
  faces: readonly FaceTag[],
  itemIds: Iterable<string>,
): Map<string, FaceTag[]> {
  const itemIdSet = new Set(itemIds);
  return groupBy(
    faces.filter((face) => itemIdSet.has(face.itemId)),
    (face) => face.itemId,
  );
}

/** Holds for a hand-placed box and a detected one, whose sizes can differ widely. */
export function isSameFace(left: FaceBox, right: FaceBox): boolean {
  return containsCenter(left, right) && containsCenter(right, left);
}

interface FaceMerge {
  readonly addedFaces: readonly FaceTag[];
  /** Existing tags that had no name, and now have one. */
  readonly namedFaces: readonly FaceTag[];
}

/** Adds `incomingFaces` to the tags of one photo. No existing box or name is replaced. */
export function mergeFaces(
  itemId: string,
  existingFaces: readonly FaceTag[],
  incomingFaces: readonly Pick<FaceTag, 'box' | 'personId'>[],
  createId: () => string,
): FaceMerge {
  const faces = [...existingFaces];
  for (const { box, personId } of incomingFaces) {
    const matchIndex = faces.findIndex((face) => isSameFace(face.box, box));
    const match = faces[matchIndex];
    if (!match) faces.push({ id: createId(), itemId, box, personId });
    else if (match.personId === null && personId !== null)
      faces[matchIndex] = { ...match, personId };
  }
  const addedFaces = faces.splice(existingFaces.length);
  return { addedFaces, namedFaces: faces.filter((face, index) => face !== existingFaces[index]) };
}
