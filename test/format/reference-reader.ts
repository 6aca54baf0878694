// A reader written from docs/format.md with stock libsodium. It must import nothing from src/.
import assert from 'node:assert/strict';
import sodium from 'libsodium-wrappers-sumo';
import { decryptMessage, formatUuid, readSlot, takeJson } from './reference-slot-reader';

type FileReader = (path: string) => Buffer | undefined;

export async function openVault(readFile: FileReader, password: string) {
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
  const slots = ['index-0', 'index-1'].map((path) =>
    readSlot(readFile(path), vaultId, (keyId) => deriveBytes(32, 'index', keyId)),
  );
  return { deriveBytes, slots };
}

/** Returns each item's content and thumbnail by folder path and name. */
export async function extractVault(readFile: FileReader, password: string, chunkBytes = 1_048_576) {
  const { deriveBytes, slots } = await openVault(readFile, password);
  const [index] = slots.sort((left, right) => right.generation - left.generation);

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

  function readPackEntry(
    { thumbBlobId, packDirectoryIndex, blobId },
    label: string,
    offset: number,
    length: number,
  ) {
    if (!length) return null;
    const message = readBlobFile(packDirectoryIndex, thumbBlobId).subarray(offset, offset + length);
    return decryptMessage(
      deriveBytes(32, 'pack', thumbBlobId),
      message,
      Buffer.from(`${label}/${blobId}`),
    );
  }

  const getPath = (folderId: string | null, path: string) => {
    const folder = index.folders.get(folderId);
    return folder ? getPath(folder.parentId, `${folder.name}/${path}`) : path;
  };
  return new Map(
    [...index.items.values()].map((item) => [
      getPath(item.folderId, item.name),
      {
        content: readContent(item),
        thumbnail: readPackEntry(item, 'thumbnail', item.thumbOffset, item.thumbLength),
        text: readPackEntry(item, 'text', item.textOffset, item.textLength)?.toString(),
      },
    ]),
  );
}
