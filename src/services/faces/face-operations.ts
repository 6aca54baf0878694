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

function selectFaces(faces: readonly FaceTag[], faceIds: readonly string[]): FaceTag[] {
  const faceIdSet = new Set(faceIds);
  return faces.filter((face) => faceIdSet.has(face.id));
}

/** Replaces the tags of `faceIds` with `newFaces`, and deletes each person left with no tag. */
function createFaceEdits(
  faces: readonly FaceTag[],
  faceIds: readonly string[],
  newFaces: readonly FaceTag[],
): IndexEdit[] {
  const faceIdSet = new Set(faceIds);
  const untaggedIds = new Set(
    selectFaces(faces, faceIds).flatMap(({ personId }) => personId ?? []),
  );
  for (const { personId } of [...faces.filter(({ id }) => !faceIdSet.has(id)), ...newFaces]) {
    if (personId !== null) untaggedIds.delete(personId);
  }
  return [
    newFaces.length > 0
      ? { type: 'putFaces', faces: newFaces }
      : { type: 'deleteFaces', ids: faceIds },
    ...Array.from(
      untaggedIds,
      (id) => ({ type: 'deletePerson', id, replacementId: null }) as const,
    ),
  ];
}

function createAssignment(
  faces: readonly FaceTag[],
  faceIds: readonly string[],
  personId: string | null,
): IndexEdit[] {
  const assignedFaces = selectFaces(faces, faceIds).map((face) => ({ ...face, personId }));
  return createFaceEdits(faces, faceIds, assignedFaces);
}

export async function addFace(vault: Vault, itemId: string, box: FaceBox): Promise<FaceTag> {
  const face = { id: vault.createId(), itemId, box, personId: null };
  await vault.commitEdits(() => [{ type: 'putFaces', faces: [face] }]);
  return face;
}

export function removeFaces(vault: Vault, faceIds: readonly string[]): Promise<void> {
  return vault.commitEdits(({ faces }) => {
    const rows = selectFaces(faces, faceIds).map(({ id, itemId, box }) => ({ id, itemId, ...box }));
    return [
      { type: 'putRows', table: 'removedFaces', rows },
      ...createFaceEdits(faces, faceIds, []),
    ];
  });
}

/** Call it before `faces` are named or removed. The result restores them, with their persons. */
export function prepareFaceUndo(vault: Vault, faces: readonly FaceTag[]): () => Promise<void> {
  const faceIds = faces.map(({ id }) => id);
  const personIds = new Set(faces.map(({ personId }) => personId));
  const earlierPersons = vault.getIndex().persons.filter(({ id }) => personIds.has(id));
  return () =>
    vault.commitEdits((index) => {
      // A person may have been renamed since, or deleted and then named again.
      const personsByEarlierId = new Map<string | null, Person>(
        earlierPersons.map((person) => [
          person.id,
          index.persons.find(({ id }) => id === person.id) ??
            findPerson(index.persons, person.name) ??
            person,
        ]),
      );
      const restoredFaces = faces.map((face) => ({
        ...face,
        personId: personsByEarlierId.get(face.personId)?.id ?? null,
      }));
      return [
        { type: 'putPersons', persons: [...personsByEarlierId.values()] },
        { type: 'deleteRows', table: 'removedFaces', ids: faceIds },
        ...createFaceEdits(index.faces, faceIds, restoredFaces),
      ];
    });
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
    return [
      { type: 'putPersons', persons: [person] },
      ...createAssignment(faces, faceIds, person.id),
    ];
  });
}

export function clearFaceNames(vault: Vault, faceIds: readonly string[]): Promise<void> {
  return vault.commitEdits(({ faces }) => createAssignment(faces, faceIds, null));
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
