import { useMemo } from 'react';
import { useItems } from '../../../hooks/vault/use-items';
import { useVaultIndex } from '../../../hooks/vault/use-vault-index';
import { summarizePeople, type PersonSummary } from '../../../lib/catalog/people/people';
import type { FaceTag } from '../../../lib/vault';

/** The face tags of the photos that are not in Recently deleted. */
function useActiveFaces(): readonly FaceTag[] {
  const faces = useVaultIndex((index) => index.faces);
  const deletedItems = useItems({ type: 'recentlyDeleted' });
  return useMemo(() => {
    if (deletedItems.length === 0) return faces;
    const deletedIds = new Set(deletedItems.map(({ id }) => id));
    return faces.filter((face) => !deletedIds.has(face.itemId));
  }, [deletedItems, faces]);
}

export function usePeople(): readonly PersonSummary[] {
  const persons = useVaultIndex((index) => index.persons);
  const faces = useActiveFaces();
  return useMemo(() => summarizePeople(persons, faces), [faces, persons]);
}

export function useUnnamedFaces(): readonly FaceTag[] {
  const faces = useActiveFaces();
  return useMemo(() => faces.filter((face) => face.personId === null), [faces]);
}
