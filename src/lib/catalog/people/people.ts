import type { FaceTag, Person } from '../../vault';
import { groupBy } from '../../group-by';
import { foldText } from '../search/fold-text';

export interface PersonSummary {
  readonly person: Person;
  /** The name without case or accents. */
  readonly searchName: string;
  readonly photoCount: number;
  /** The face that fills most of its photo. Null if the person has no photo. */
  readonly coverFace: FaceTag | null;
}

function selectLargerFace(left: FaceTag | null, right: FaceTag): FaceTag {
  return left && left.box.w * left.box.h >= right.box.w * right.box.h ? left : right;
}

/** The person in most photos comes first; equal counts are in order of name. */
export function summarizePeople(
  persons: readonly Person[],
  faces: readonly FaceTag[],
): PersonSummary[] {
  const facesByPerson = groupBy(faces, (face) => face.personId);
  return persons
    .map((person) => {
      const personFaces = facesByPerson.get(person.id) ?? [];
      return {
        person,
        searchName: foldText(person.name),
        photoCount: new Set(personFaces.map((face) => face.itemId)).size,
        coverFace: personFaces.reduce<FaceTag | null>(selectLargerFace, null),
      };
    })
    .sort(
      (left, right) =>
        right.photoCount - left.photoCount || (left.searchName < right.searchName ? -1 : 1),
    );
}
