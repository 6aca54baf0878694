// The index part of the reference reader, written from docs/format.md. It must import nothing from src/.
import assert from 'node:assert/strict';
import sodium from 'libsodium-wrappers-sumo';

/** Of the columns that extraction uses. */
const ITEM_DEFAULTS = { folderId: null, packDirectoryIndex: 0, thumbOffset: 0, thumbLength: 0 };

const alignToBlock = (offset: number) => Math.ceil(offset / 4096) * 4096;
export const formatUuid = (bytes: Uint8Array) =>
  sodium.to_hex(bytes).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export function takeJson(bytes: Buffer) {
  const endOffset = 4 + bytes.readUInt32LE(0);
  return [JSON.parse(bytes.toString('utf8', 4, endOffset)), bytes.subarray(endOffset)];
}

export function decryptMessage(key: Uint8Array, message: Buffer, additionalData: Uint8Array) {
  if (message.length < 41) return null;
  const state = sodium.crypto_secretstream_xchacha20poly1305_init_pull(
    message.subarray(0, 24),
    key,
  );
  const result = sodium.crypto_secretstream_xchacha20poly1305_pull(
    state,
    message.subarray(24),
    additionalData,
  );
  return result && result.tag === 3 ? Buffer.from(result.message) : null;
}

function decodeColumn(encoding: string, bytes: Buffer, rowCount: number) {
  const mapRows = (getValue: (row: number) => unknown) =>
    Array.from({ length: rowCount }, (_, row) => getValue(row));
  const width = bytes.length / rowCount;
  if (encoding === 'text')
    return bytes
      .toString()
      .split('\0')
      .map((text) => text || null);
  if (encoding === 'hex')
    return mapRows((row) => bytes.toString('hex', row * width, (row + 1) * width));
  if (encoding === 'float64') return mapRows((row) => bytes.readDoubleLE(row * 8));
  if (encoding === 'uint32')
    return mapRows((row) =>
      bytes.readInt32LE(row * 4) === -1 ? null : bytes.readUInt32LE(row * 4),
    );
  const [values, indices] = takeJson(bytes);
  const indexWidth = indices.length / rowCount;
  return mapRows((row) => values[indexWidth && indices.readUIntLE(row * indexWidth, indexWidth)]);
}

function decodeTable(bytes: Buffer) {
  const [{ table, rowCount, columns }, data] = takeJson(bytes);
  const rows = Array.from({ length: rowCount }, () => ({}));
  let offset = 0;
  for (const [name, encoding, byteLength] of columns) {
    const values = decodeColumn(encoding, data.subarray(offset, (offset += byteLength)), rowCount);
    rows.forEach((row, index) => (row[name] = values[index]));
  }
  return { table, columns, rows };
}

/** Applies the changes that affect extraction. */
function applyChange(index, change) {
  const { items, folders } = index;
  if (change.type === 'addItems')
    change.items.forEach((item) => items.set(item.id, { ...ITEM_DEFAULTS, ...item }));
  if (change.type === 'updateItems')
    change.ids.forEach((id) => Object.assign(items.get(id) ?? {}, change.patch));
  if (change.type === 'setPackReference')
    Object.assign(items.get(change.id) ?? {}, change.reference);
  if (change.type === 'removeItems') change.ids.forEach((id) => items.delete(id));
  if (change.type === 'putFolders')
    change.folders.forEach((folder) => folders.set(folder.id, folder));
  if (change.type === 'updateProperties') Object.assign(index.properties, change.patch);
  if (change.type === 'deleteFolder') {
    const { parentId } = folders.get(change.id);
    folders.delete(change.id);
    folders.forEach((folder) => folder.parentId === change.id && (folder.parentId = parentId));
    items.forEach((item) => item.folderId === change.id && (item.folderId = parentId));
  }
}

/** Everything in a slot that the master key can decrypt. */
export function readSlot(slot: Buffer, vaultId: Buffer, deriveKey: (id: string) => Uint8Array) {
  const plaintexts: Buffer[] = [];
  const keyIds: string[] = [];
  function decrypt(keyId: string, message: Buffer, additionalData: Buffer) {
    const plaintext = decryptMessage(deriveKey(keyId), message, additionalData);
    if (plaintext) keyIds[plaintexts.push(plaintext) - 1] = keyId;
    return plaintext;
  }

  let offset = 4112;
  function readRecord(keyId: string, previousHeader = Buffer.alloc(0)) {
    if (offset + 4 > slot.length) return null;
    const position = Buffer.alloc(4);
    position.writeUInt32LE(offset);
    const message = slot.subarray(offset + 4, offset + 4 + slot.readUInt32LE(offset));
    const additionalData = [vaultId, slot.subarray(4096, 4112), position, previousHeader];
    const plaintext = decrypt(keyId, message, Buffer.concat(additionalData));
    if (plaintext) offset += 4 + message.length;
    return plaintext && { plaintext, header: message.subarray(0, 24) };
  }

  function readFormat1Snapshot() {
    const deltaKeyId = formatUuid(vaultId);
    const { plaintext } = readRecord(deltaKeyId);
    const [document, ...tables] = takeJson(plaintext.subarray(16));
    while (tables.length < plaintext.readUInt32LE(4))
      tables.push(readRecord(deltaKeyId).plaintext.subarray(16));
    const [deltaOffset, generation] = [8, 12].map((start) => plaintext.readUInt32LE(start));
    return { formatVersion: 1, document, tables, generation, deltaOffset, deltaKeyId };
  }

  function readSnapshot(root) {
    assert(root.minReaderVersion <= 2);
    const readSegment = ({ keyId, ...range }) =>
      decrypt(keyId, slot.subarray(range.offset, range.offset + range.byteLength), vaultId);
    const readJson = (extent) => JSON.parse(readSegment(extent).toString());
    const { document, arraySegments, tableSegments, newestItems } = readJson(root.manifest);
    for (const [member, extents] of Object.entries(arraySegments))
      document[member] = [...extents.flatMap(readJson), ...document[member]];
    const tables = [...tableSegments, newestItems].map(readSegment);
    return { ...root, formatVersion: 2, document, tables };
  }

  const root = readRecord('root');
  const snapshot = root
    ? readSnapshot(JSON.parse(root.plaintext.toString()))
    : readFormat1Snapshot();
  const { formatVersion, document, deltaKeyId } = snapshot;
  const tables = snapshot.tables.map(decodeTable);
  const itemRows = tables.flatMap(({ table, rows }) => (table === 'items' ? rows : []));
  const index = {
    generation: snapshot.generation,
    properties: document.properties,
    folders: new Map(document.folders.map((folder) => [folder.id, folder])),
    items: new Map(
      itemRows.map((row) => [row.id, { ...ITEM_DEFAULTS, ...row, blobId: row.blobId ?? row.id }]),
    ),
  };
  offset = snapshot.deltaOffset;
  for (let delta = readRecord(deltaKeyId); delta; delta = readRecord(deltaKeyId, delta.header)) {
    JSON.parse(delta.plaintext.toString()).forEach((change) => applyChange(index, change));
    index.generation++;
    offset = alignToBlock(offset);
  }
  return { ...index, formatVersion, tables, plaintexts, keyIds };
}
