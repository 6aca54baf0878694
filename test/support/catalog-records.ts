import { createRandom } from './random';
import type { FaceTag, Folder, Item, StoredItem } from '../../src/lib/vault/model/entities';
import type { IndexChange } from '../../src/lib/vault/model/index-change';
import { ITEM_DEFAULTS, METADATA_VERSION } from '../../src/lib/vault/model/item-fields';
import { getTimelineMs } from '../../src/lib/vault/model/item-order';

const ADDED_AT = '2026-06-01T12:00:00Z';

/** An index record that has no blob. */
export function createItemRecord(id: string, fields: Partial<StoredItem> = {}): Item {
  return {
    ...ITEM_DEFAULTS,
    id,
    blobId: id,
    kind: 'photo',
    name: id,
    mime: 'image/jpeg',
    addedAt: ADDED_AT,
    sizeBytes: 1,
    contentHash: '0'.repeat(64),
    blobDirectoryIndex: 0,
    contentOffset: 0,
    metadataVersion: METADATA_VERSION,
    ...fields,
    timelineMs: getTimelineMs(fields.capturedAt ?? null, fields.addedAt ?? ADDED_AT),
  };
}

export function createFolderRecord(id: string, parentId: string | null = null, name = id): Folder {
  return { id, name, parentId, createdAt: ADDED_AT };
}

export function createFaceRecord(id: string, itemId: string, personId: string | null): FaceTag {
  return { id, itemId, personId, box: { x: 0, y: 0, w: 1, h: 1 } };
}

const FOLDER_NAMES = ['Lisbon', 'Zürich', 'Birthdays', 'School', 'House', 'Кавказ', '京都'];
const PERSON_NAMES = ['Anna', 'José', 'Søren', 'Priya', 'Michał'];
const DOCUMENT_NAMES = ['Passport', 'Résumé', 'Insurance policy', 'Tax return', 'Договор'];

/** Fifteen years of a family's files: phone file names, papers, folders and named faces. */
export function generateLibrary(seed: number, itemCount: number): IndexChange[] {
  const random = createRandom(String(seed));
  const isChosen = (probability: number): boolean => random.getNumber(0, 1) < probability;
  const items = Array.from({ length: itemCount }, (_, index) => {
    const timeMs = random.getNumber(Date.UTC(2011, 0), Date.UTC(2026, 0));
    const capturedAt = new Date(timeMs).toISOString().slice(0, 19);
    const stamp = capturedAt.replace(/[-:]/g, '').replace('T', '_');
    const name = isChosen(0.05)
      ? `${random.getElement(DOCUMENT_NAMES)} ${index}.pdf`
      : `${random.getElement(['IMG', 'IMG', 'IMG', 'PXL', 'Screenshot'])}_${stamp}.jpg`;
    const folderId = isChosen(0.4) ? random.getElement(FOLDER_NAMES) : null;
    return createItemRecord(`item-${index}`, { name, capturedAt, folderId });
  });
  const faces = items
    .filter(() => isChosen(0.1))
    .map(({ id }) => createFaceRecord(id, id, random.getElement(PERSON_NAMES)));
  return [
    { type: 'putFolders', folders: FOLDER_NAMES.map((name) => createFolderRecord(name)) },
    { type: 'putPersons', persons: PERSON_NAMES.map((name) => ({ id: name, name })) },
    { type: 'addItems', items },
    { type: 'putFaces', faces },
  ];
}
