// The tables and changes of the reference reader. It must import nothing from src/.
import assert from 'node:assert/strict';
import { DOCUMENTED_COLUMNS } from './format-page';

const PACK_COLUMNS = ['thumb', 'seekTable', 'text']
  .flatMap((entry) => [`${entry}Offset`, `${entry}Length`])
  .concat('thumbBlobId', 'packDirectoryIndex');

const FORMAT_1_ERRORS = {
  damagedItems: /^(?<count>[\d,]+) items? could not be read/,
  damagedFile: /^The file "(?<fileName>.+)" in the backup is damaged/,
  damagedIndex: /^The list of items in the backup is damaged/,
  rebuiltIndex: /^The list of items was damaged/,
  unopenable: /^The backup does not open/,
  promoted: /^This backup became the vault/,
};

function convertFormat1Error(backup) {
  for (const [code, pattern] of Object.entries(FORMAT_1_ERRORS)) {
    const match = pattern.exec(backup.verifyError);
    const { count, fileName } = match?.groups ?? {};
    if (match) backup.verifyError = code;
    if (count) backup.damagedItemCount = Number(count.replaceAll(',', ''));
    if (fileName) backup.damagedFileName = fileName;
  }
}

function fillDefaults(table: string, members) {
  const row = { ...members };
  for (const name in DOCUMENTED_COLUMNS[table]) {
    row[name] ??= DOCUMENTED_COLUMNS[table][name].defaultValue;
    if (row[name] === undefined) assert.fail(`required column ${table}.${name} is missing`);
  }
  if (table === 'items') row.blobId ??= row.id;
  return row;
}

const getTable = (index, table: string) => (index[table] ??= new Map());
const resolveId = (records: Map<string, unknown>, id: string) => (records.has(id) ? id : null);

function putRows(index, table: string, rows) {
  const records = getTable(index, table);
  for (const { box, ...row } of rows) {
    if (row.itemId && !index.items.has(row.itemId)) continue;
    records.set(row.id, fillDefaults(table, { ...records.get(row.id), ...row, ...box }));
  }
}

function deleteRows(index, table: string, ids: string[]) {
  ids.forEach((id) => getTable(index, table).delete(id));
}

function replaceReferences(records, member: string, id: string, replacementId: string | null) {
  for (const record of records.values()) if (record[member] === id) record[member] = replacementId;
}

function putItem(index, item) {
  const folderId = resolveId(index.folders, item.folderId);
  putRows(index, 'items', [item.folderId ? { ...item, folderId } : item]);
}

function updateItem(index, id: string, patch) {
  if (index.items.has(id)) putItem(index, { ...patch, id });
}

function markPackStale({ items, stalePacks }, itemId: string) {
  const { thumbBlobId: blobId, packDirectoryIndex: directoryIndex } = items.get(itemId) ?? {};
  if (blobId && !stalePacks.some((pack) => pack.blobId === blobId))
    stalePacks.push({ blobId, directoryIndex });
}

const CHANGE_HANDLERS = {
  addItems: (index, { items }) =>
    items.forEach((item) => index.items.has(item.id) || putItem(index, item)),
  updateItems: (index, { ids, patch }) => ids.forEach((id) => updateItem(index, id, patch)),
  setPackReference(index, { id, reference }) {
    markPackStale(index, id);
    updateItem(index, id, Object.fromEntries(PACK_COLUMNS.map((name) => [name, reference[name]])));
  },
  removeItems(index, { ids }) {
    ids.forEach((id) => markPackStale(index, id));
    deleteRows(index, 'items', ids);
    for (const rows of Object.values(index).filter((member) => member instanceof Map))
      rows.forEach(({ id, itemId }) => ids.includes(itemId) && rows.delete(id));
  },
  putFolders(index, { folders }) {
    putRows(index, 'folders', folders);
    for (const folder of index.folders.values())
      folder.parentId = resolveId(index.folders, folder.parentId);
  },
  putPersons: (index, { persons }) => putRows(index, 'persons', persons),
  putBackups: (index, { backups }) => putRows(index, 'backups', backups),
  putRows: (index, { table, rows }) => putRows(index, table, rows),
  putFaces(index, { faces }) {
    for (const face of faces)
      putRows(index, 'faces', [{ ...face, personId: resolveId(index.persons, face.personId) }]);
  },
  deleteFolder({ folders, items }, { id }) {
    const parentId = folders.get(id)?.parentId;
    folders.delete(id);
    replaceReferences(folders, 'parentId', id, parentId);
    replaceReferences(items, 'folderId', id, parentId);
  },
  deletePerson({ persons, faces }, { id, replacementId }) {
    persons.delete(id);
    replaceReferences(faces, 'personId', id, resolveId(persons, replacementId));
  },
  deleteFaces: (index, { ids }) => deleteRows(index, 'faces', ids),
  deleteRows: (index, { table, ids }) => deleteRows(index, table, ids),
  updateProperties: (index, { patch }) => Object.assign(index.properties, patch),
  addTombstones(index, { tombstones }) {
    index.tombstones.push(...tombstones);
    const blobIds = tombstones.map(({ blobId }) => blobId);
    index.stalePacks = index.stalePacks.filter(({ blobId }) => !blobIds.includes(blobId));
  },
  removeTombstones(index, { blobIds }) {
    index.tombstones = index.tombstones.filter(({ blobId }) => !blobIds.includes(blobId));
  },
};

/** The document's members and the tables. Records that have an `id` are in maps. */
export function buildIndex({ deferredChanges = [], ...document }, tables, changes) {
  const index = { ...document };
  for (const member of ['folders', 'persons', 'backups'])
    index[member] = new Map(document[member].map((record) => [record.id, record]));
  for (const table in DOCUMENTED_COLUMNS) getTable(index, table);
  for (const { table, rows } of tables)
    rows.forEach((row) => getTable(index, table).set(row.id, fillDefaults(table, row)));
  for (const change of [...deferredChanges, ...changes])
    CHANGE_HANDLERS[change.type]?.(index, change);
  index.backups.forEach(convertFormat1Error);
  return index;
}
