// The index slots of the reference reader. It must import nothing from src/.
import assert from 'node:assert/strict';
import sodium from 'libsodium-wrappers-sumo';
import { buildIndex } from './reference-index';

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
  const mapRows = (nullValue: unknown, getValue: (row: number) => unknown) =>
    Array.from({ length: rowCount }, (_, row) => getValue(row)).map((value) =>
      Object.is(value, nullValue) ? null : value,
    );
  const width = bytes.length / rowCount;
  if (encoding === 'text') {
    const texts = bytes.toString().split('\0');
    return mapRows('', (row) => texts[row]);
  }
  if (encoding === 'hex')
    return mapRows('00'.repeat(width), (row) =>
      bytes.toString('hex', row * width, (row + 1) * width),
    );
  if (encoding === 'float64') return mapRows(NaN, (row) => bytes.readDoubleLE(row * 8));
  if (encoding === 'uint32') return mapRows(0xffffffff, (row) => bytes.readUInt32LE(row * 4));
  assert.equal(encoding, 'dictionary');
  const [values, indices] = takeJson(bytes);
  if (values.length === 1) return mapRows(null, () => values[0]);
  const indexWidth = values.length <= 256 ? 1 : 2;
  return mapRows(null, (row) => values[indices.readUIntLE(row * indexWidth, indexWidth)]);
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
  const deltas = [];
  offset = snapshot.deltaOffset;
  for (let delta = readRecord(deltaKeyId); delta; delta = readRecord(deltaKeyId, delta.header)) {
    deltas.push(JSON.parse(delta.plaintext.toString()));
    offset = alignToBlock(offset);
  }
  const changes = deltas.flat();
  return {
    formatVersion,
    generation: snapshot.generation + deltas.length,
    tables,
    changes,
    plaintexts,
    keyIds,
    readIndex: () => buildIndex(structuredClone(document), tables, changes),
  };
}
