import {
  getNameKey,
  MAX_PERSON_NAME_LENGTH,
  type FaceTag,
  type IndexEdit,
  type Person,
  type Vault,
} from '../../lib/vault';
import type { FaceBox } from '../../ports/face-detector';
import { CatalogError } from '../catalog/catalog-error';
import { parseName } from '../catalog/parse-name';

function findPerson(persons: readonly Person[], name: string): Person | undefined {
  const nameKey = getNameKey(name);
  return persons.find((person) => getNameKey(person.name) === nameKey);
}

function createAssignment(
  faces: readonly FaceTag[],
  faceIds: readonly string[],
  personId: string | null,
): IndexEdit {
  const faceIdSet = new Set(faceIds);
  const assignedFaces = faces.filter((face) => faceIdSet.has(face.id));
  return { type: 'putFaces', faces: assignedFaces.map((face) => ({ ...face, personId })) };
}

export async function addFace(vault: Vault, itemId: string, box: FaceBox): Promise<FaceTag> {
  const face = { id: vault.createId(), itemId, box, personId: null };
  await vault.commitEdits(() => [{ type: 'putFaces', faces: [face] }]);
  return face;
}

export function removeFaces(vault: Vault, faceIds: readonly string[]): Promise<void> {
  return vault.commitEdits(() => [{ type: 'deleteFaces', ids: faceIds }]);
}

/** Undoes a removal or a change of name: `faces` are the tags from before it. */
export function restoreFaces(vault: Vault, faces: readonly FaceTag[]): Promise<void> {
  return vault.commitEdits(() => [{ type: 'putFaces', faces }]);
}

/** Assigns the person of that name, whatever its case, and creates the person if there is none. */
export async function nameFaces(
  vault: Vault,
  faceIds: readonly string[],
  text: string,
): Promise<void> {
  const name = parseName(text, MAX_PERSON_NAME_LENGTH);
  await vault.commitEdits(({ persons, faces }) => {
    const person = findPerson(persons, name) ?? { id: vault.createId(), name };
    return [{ type: 'putPersons', persons: [person] }, createAssignment(faces, faceIds, person.id)];
  });
}

export function clearFaceNames(vault: Vault, faceIds: readonly string[]): Promise<void> {
  return vault.commitEdits(({ faces }) => [createAssignment(faces, faceIds, null)]);
}

export async function renamePerson(vault: Vault, personId: string, text: string): Promise<void> {
  const name = parseName(text, MAX_PERSON_NAME_LENGTH);
  await vault.commitEdits(({ persons }) => {
    if ((findPerson(persons, name)?.id ?? personId) !== personId) {
      throw new CatalogError({ code: 'personNameConflict' });
    }
    const renamedPersons = persons.filter((person) => person.id === personId);
    return [{ type: 'putPersons', persons: renamedPersons.map((person) => ({ ...person, name })) }];
  });
}

/** The person's faces move to `replacementId`, which merges two people, or become unnamed. */
export function deletePerson(
  vault: Vault,
  id: string,
  replacementId: string | null,
): Promise<void> {
  return vault.commitEdits(() => [{ type: 'deletePerson', id, replacementId }]);
}
