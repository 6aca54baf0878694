// A reader written from docs/format.md with stock libsodium. It must import nothing from src/.
import assert from 'node:assert/strict';
import sodium from 'libsodium-wrappers-sumo';

const alignToBlock = (offset: number) => Math.ceil(offset / 4096) * 4096;
const formatUuid = (bytes: Uint8Array) =>
  sodium.to_hex(bytes).replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

function takeJson(bytes: Buffer) {
  const endOffset = 4 + bytes.readUInt32LE(0);
  return [JSON.parse(bytes.toString('utf8', 4, endOffset)), bytes.subarray(endOffset)];
}

function decryptMessage(key: Uint8Array, message: Buffer, additionalData: Uint8Array) {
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
  return { table, rows };
}

/** Applies the changes that affect extraction. */
function applyChange(index, change) {
  const { items, folders } = index;
  if (change.type === 'addItems') change.items.forEach((item) => items.set(item.id, item));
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

function readSlot(slot: Buffer, key: Uint8Array, vaultId: Buffer) {
  let offset = 4112;
  function readRecord(previousHeader = Buffer.alloc(0)) {
    if (offset + 4 > slot.length) return null;
    const position = Buffer.alloc(4);
    position.writeUInt32LE(offset);
    const message = slot.subarray(offset + 4, (offset += 4 + slot.readUInt32LE(offset)));
    const plaintext = decryptMessage(
      key,
      message,
      Buffer.concat([vaultId, slot.subarray(4096, 4112), position, previousHeader]),
    );
    return plaintext && { plaintext, header: message.subarray(0, 24) };
  }

  const { plaintext: first } = readRecord();
  const [document, firstTable] = takeJson(first.subarray(16));
  const tables = [decodeTable(firstTable)];
  while (tables.length < first.readUInt32LE(4))
    tables.push(decodeTable(readRecord().plaintext.subarray(16)));
  const itemRows = tables.flatMap(({ table, rows }) => (table === 'items' ? rows : []));
  const index = {
    generation: first.readUInt32LE(12),
    properties: document.properties,
    folders: new Map(document.folders.map((folder) => [folder.id, folder])),
    items: new Map(itemRows.map((row) => [row.id, { ...row, blobId: row.blobId ?? row.id }])),
  };
  offset = first.readUInt32LE(8);
  for (let delta = readRecord(); delta; delta = readRecord(delta.header)) {
    JSON.parse(delta.plaintext.toString()).forEach((change) => applyChange(index, change));
    index.generation++;
    offset = alignToBlock(offset);
  }
  return index;
}

/** Returns each item's content and thumbnail by folder path and name. */
export async function extractVault(
  readFile: (path: string) => Buffer | undefined,
  password: string,
  chunkBytes = 1_048_576,
) {
  await sodium.ready;
  const header = readFile('header');
  assert.equal(header.toString('latin1', 0, 8), 'KEEPSTCK');
  assert([1, 2].includes(header.readUInt32LE(8)));
  assert(
    header.subarray(480, 512).equals(sodium.crypto_generichash(32, header.subarray(0, 480), null)),
  );
  const vaultId = header.subarray(16, 32);
  const passwordKey = sodium.crypto_pwhash(
    32,
    password.normalize('NFC'),
    header.subarray(32, 48),
    header.readUInt32LE(48),
    header.readUInt32LE(52),
    sodium.crypto_pwhash_ALG_ARGON2ID13,
  );
  const masterKey = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    header.subarray(80, 128),
    vaultId,
    header.subarray(56, 80),
    passwordKey,
  );
  const deriveBytes = (length: number, purpose: string, id: string) =>
    sodium.crypto_generichash(length, `keepstick/${purpose}/${id}`, masterKey);
  const [index] = ['index-0', 'index-1']
    .map((path) => readSlot(readFile(path), deriveBytes(32, 'index', formatUuid(vaultId)), vaultId))
    .sort((left, right) => right.generation - left.generation);

  const readBlobFile = (directoryIndex: number, id: string) =>
    readFile(
      ['blobs', index.properties.overflowDirectoryIds[directoryIndex - 1], `${id}.bin`]
        .filter(Boolean)
        .join('/'),
    );

  function readContent(item) {
    const parts = [];
    for (let part = readBlobFile(item.blobDirectoryIndex, item.blobId); part;) {
      const partId = deriveBytes(16, `part${parts.push(part)}`, item.blobId);
      partId[6] = (partId[6] & 0x0f) | 0x40;
      partId[8] = (partId[8] & 0x3f) | 0x80;
      part = readBlobFile(item.blobDirectoryIndex, formatUuid(partId));
    }
    const stream = Buffer.concat(parts);
    const state = sodium.crypto_secretstream_xchacha20poly1305_init_pull(
      stream.subarray(0, 24),
      deriveBytes(32, 'item', item.blobId),
    );
    const chunks = [];
    for (let offset = 24; offset < stream.length;) {
      const chunk = sodium.crypto_secretstream_xchacha20poly1305_pull(
        state,
        stream.subarray(offset, (offset += chunkBytes + 17)),
        null,
      );
      assert.equal(chunk.tag, offset < stream.length ? 0 : 3);
      chunks.push(chunk.message);
    }
    const [, rest] = takeJson(Buffer.concat(chunks));
    const content = rest.subarray(0, Number(rest.readBigUInt64LE(rest.length - 8)));
    assert.equal(sodium.crypto_generichash(32, content, null, 'hex'), item.contentHash);
    return content;
  }

  function readThumbnail({ thumbBlobId, thumbOffset, thumbLength, packDirectoryIndex, blobId }) {
    if (thumbLength === 0) return null;
    const message = readBlobFile(packDirectoryIndex, thumbBlobId).subarray(
      thumbOffset,
      thumbOffset + thumbLength,
    );
    return decryptMessage(
      deriveBytes(32, 'pack', thumbBlobId),
      message,
      Buffer.from(`thumbnail/${blobId}`),
    );
  }

  const getPath = (folderId: string | null, path: string) => {
    const folder = index.folders.get(folderId);
    return folder ? getPath(folder.parentId, `${folder.name}/${path}`) : path;
  };
  return new Map(
    [...index.items.values()].map((item) => [
      getPath(item.folderId, item.name),
      { content: readContent(item), thumbnail: readThumbnail(item) },
    ]),
  );
}
