// A reader of what docs/format.md describes, with stock libsodium. It must import nothing from src/.
import assert from 'node:assert/strict';
import sodium from 'libsodium-wrappers-sumo';
import { unpackTar } from 'modern-tar';
import { decryptMessage, formatUuid, readSlot, takeJson } from './reference-slot-reader';

/** By path within the vault. */
type VaultFiles = ReadonlyMap<string, Uint8Array>;

const TAG_FINAL = 3;

const xorBytes = (left: Uint8Array, right: Uint8Array) =>
  Buffer.from(left.map((byte, index) => byte ^ right[index]));

function assertPadmeLength(length: number) {
  const exponent = Math.floor(Math.log2(length));
  assert.equal(length % 2 ** (exponent - Math.floor(Math.log2(exponent)) - 1), 0);
}

export async function readBackupFile(parts: readonly Uint8Array[]): Promise<VaultFiles> {
  const entries = await unpackTar(new Uint8Array(Buffer.concat(parts)));
  const [, , , table, ...blobEntries] = entries;
  if (table?.header.name === 'vault/contents') {
    await sodium.ready;
    const lines = blobEntries.map(({ header }) => `${header.size} ${header.name}`).join('\n');
    const hash = sodium.crypto_generichash(32, lines, null, 'hex');
    assert.equal(Buffer.from(table.data!).toString(), `${hash}\n${lines}`);
  }
  return new Map(entries.map(({ header, data }) => [header.name.replace(/^vault\//, ''), data!]));
}

function decryptMasterKey(record: Buffer, password: string) {
  assert.equal(record.toString('latin1', 0, 8), 'KEEPSTCK');
  assert([1, 2].includes(record.readUInt32LE(8)));
  assert(
    record.subarray(480, 512).equals(sodium.crypto_generichash(32, record.subarray(0, 480), null)),
  );
  const passwordKey = sodium.crypto_pwhash(
    32,
    password.normalize('NFC'),
    record.subarray(32, 48),
    record.readUInt32LE(48),
    record.readUInt32LE(52),
    sodium.crypto_pwhash_ALG_ARGON2ID13,
  );
  return sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    record.subarray(80, 128),
    record.subarray(16, 32),
    record.subarray(56, 80),
    passwordKey,
  );
}

/** Expects an undamaged vault. */
export async function openVault(files: VaultFiles, password: string, chunkBytes = 1_048_576) {
  await sodium.ready;
  const readFile = (path: string) => Buffer.from(files.get(path)!);
  const header = readFile('header');
  const vaultId = header.subarray(16, 32);
  const masterKey = decryptMasterKey(header, password);
  const deriveBytes = (length: number, purpose: string, id = formatUuid(vaultId)) =>
    sodium.crypto_generichash(length, `keepstick/${purpose}/${id}`, masterKey);
  assert(header.subarray(128, 144).equals(deriveBytes(16, 'check')));
  const slots = ['index-0', 'index-1'].map((path) =>
    readSlot(readFile(path), vaultId, (keyId) => deriveBytes(32, 'index', keyId)),
  );

  function readBlobFile({ properties }, directoryIndex: number, id: string) {
    const directoryId = properties.overflowDirectoryIds[directoryIndex - 1];
    return readFile(directoryId ? `blobs/${directoryId}/${id}.bin` : `blobs/${id}.bin`);
  }

  function getPartId(blobId: string, partIndex: number) {
    const bytes = deriveBytes(16, `part${partIndex}`, blobId);
    bytes[6] = (bytes[6] & 0x0f) | 0x40;
    bytes[8] = (bytes[8] & 0x3f) | 0x80;
    return formatUuid(bytes);
  }

  function readBlob(index, { blobId, blobDirectoryIndex, ...item }) {
    let ciphertext = readBlobFile(index, blobDirectoryIndex, blobId);
    const state = sodium.crypto_secretstream_xchacha20poly1305_init_pull(
      ciphertext.subarray(0, 24),
      deriveBytes(32, 'item', blobId),
    );
    const nonces = [ciphertext.subarray(16, 24)];
    const chunks = [];
    ciphertext = ciphertext.subarray(24);
    for (let partIndex = 1; ; ciphertext = ciphertext.subarray(chunkBytes + 17)) {
      if (ciphertext.length === 0)
        ciphertext = readBlobFile(index, blobDirectoryIndex, getPartId(blobId, partIndex++));
      const chunk = ciphertext.subarray(0, chunkBytes + 17);
      const { message, tag } = sodium.crypto_secretstream_xchacha20poly1305_pull(
        state,
        chunk,
        null,
      );
      chunks.push(message);
      if (tag === TAG_FINAL) break;
      assert.equal(tag, 0);
      nonces.push(xorBytes(nonces.at(-1), chunk.subarray(-16)));
    }
    const plaintext = Buffer.concat(chunks);
    assertPadmeLength(24 + plaintext.length + 17 * chunks.length);
    const [descriptor, rest] = takeJson(plaintext);
    assert.equal(plaintext.length - rest.length, item.contentOffset);
    assert.equal(Number(rest.readBigUInt64LE(rest.length - 8)), item.sizeBytes);
    const content = rest.subarray(0, item.sizeBytes);
    assert.equal(sodium.crypto_generichash(32, content, null, 'hex'), item.contentHash);
    return { descriptor, content, nonces: Buffer.concat(nonces) };
  }

  function readPackEntry(index, item, label: string, columnPrefix = label) {
    const [offset, length] = ['Offset', 'Length'].map((suffix) => item[columnPrefix + suffix]);
    if (length === 0) return null;
    const pack = readBlobFile(index, item.packDirectoryIndex, item.thumbBlobId);
    const key = deriveBytes(32, 'pack', item.thumbBlobId);
    assertPadmeLength(pack.length);
    assert(decryptMessage(key, pack.subarray(0, 41), Buffer.from('pack')));
    const message = pack.subarray(offset, offset + length);
    return decryptMessage(key, message, Buffer.from(`${label}/${item.blobId}`));
  }

  const hashText = (text: string) => sodium.crypto_generichash(16, text, deriveBytes(32, 'source'));

  return {
    slots,
    readIndex: () => slots[Number(slots[1].generation > slots[0].generation)].readIndex(),
    readItem(index, item) {
      const { nonces, ...blob } = readBlob(index, item);
      if (item.seekTableLength > 0) assert(nonces.equals(readPackEntry(index, item, 'seekTable')));
      return {
        ...blob,
        thumbnail: readPackEntry(index, item, 'thumbnail', 'thumb'),
        text: readPackEntry(index, item, 'text')?.toString() ?? null,
      };
    },
    /** The entry in `sourceFiles` of a file that was read with location access. */
    getSourceEntry({ sizeBytes, modifiedSeconds, directories, name }, contentHash: string) {
      const fileHash = hashText(`${sizeBytes}/${modifiedSeconds}/${directories}/${name}`);
      const maskedTag = xorBytes(fileHash.subarray(8, 12), hashText(contentHash));
      return Buffer.concat([fileHash.subarray(0, 8), maskedTag]).toString('hex');
    },
  };
}

/** Returns each item's descriptor, content, thumbnail and text, by folder path and name. */
export async function extractVault(files: VaultFiles, password: string, chunkBytes?: number) {
  const { readIndex, readItem } = await openVault(files, password, chunkBytes);
  const index = readIndex();
  const getPath = (folderId: string | null, path: string) => {
    const folder = index.folders.get(folderId);
    return folder ? getPath(folder.parentId, `${folder.name}/${path}`) : path;
  };
  return new Map(
    [...index.items.values()].map((item) => [
      getPath(item.folderId, item.name),
      readItem(index, item),
    ]),
  );
}
