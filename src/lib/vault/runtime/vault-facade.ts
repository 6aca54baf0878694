import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { encodeUtf8 } from '../format/bytes';
import { hashTexts } from '../format/crypto/hash-texts';
import { createFolderPathResolver } from '../model/folder-path';
import type { KeyRecord } from '../format/header/key-record';
import { getPasswordId, unwrapMasterKey, wrapMasterKey } from '../format/header/key-wrapping';
import { deleteItemsPermanently } from '../operations/delete-items';
import { readTexts, saveTexts } from '../operations/item-texts';
import { createItemWriter } from '../operations/item-writer';
import {
  openItem,
  readDescriptor,
  readItem,
  readPackFields,
  streamItem,
  verifyItem,
} from '../operations/read-items';
import { savePreviews } from '../operations/save-previews';
import { importStagedItems, stageItem } from '../operations/staging';
import { findIncompleteItems } from '../recovery/check-structure';
import type { Vault } from './vault';
import { registerVaultCore } from './core-registry';
import type { VaultCore } from './vault-core';
import { MAX_VAULT_NAME_LENGTH } from '../model/entities';
import { normalizeName } from '../model/names';
import { isVaultError, VaultError } from '../model/vault-error';

export function parseVaultName(text: string): string {
  const name = normalizeName(text, MAX_VAULT_NAME_LENGTH);
  if (!name) throw new VaultError('invalidChange', 'vault name is blank');
  return name;
}

/** Binds each method of `Vault` to its operation, and to the queue that it runs in. */
export function createVaultFacade(core: VaultCore): Vault {
  const { context, store, keyRecords } = core;
  const { sodium, keys, vaultId, readPriority } = context;
  const deviceKeyLabel = { purpose: 'device', id: vaultId } as const;
  const stagingBlobIds = new Set<string>();
  const updateKeyRecord = (patch: Partial<KeyRecord>): Promise<void> =>
    core.runWrite(() => core.requestRecoveryOnFailure(() => keyRecords.updateRecord(patch)));

  const vault: Vault = {
    vaultId,
    storage: context.storage,
    getViewOnlyReason: () => core.getViewOnlyReason(),

    getLoadState: () => store.loadState,
    waitUntilLoaded: () => core.waitUntilLoaded(),
    waitUntilIdle: () => core.waitUntilIdle(),
    getIndex: () => store.index,
    getItem: (itemId) => store.getItem(itemId),
    subscribe: (listener, itemPass) => store.subscribe(listener, itemPass),

    createId: () => core.createId(),
    commitEdits: (createEdits) => core.commitEdits(createEdits),
    renameVault: (name) =>
      core.runWrite(() =>
        store.commitChanges([{ type: 'updateProperties', patch: { name: parseVaultName(name) } }]),
      ),
    ensureFolderPath: (parentId, names) =>
      core.runWrite(async () => {
        const resolver = createFolderPathResolver(store.index.folders, () => core.createId());
        const folderId = resolver.resolvePath(parentId, names);
        if (resolver.newFolders.length > 0) {
          await store.commitChanges([{ type: 'putFolders', folders: resolver.newFolders }]);
        }
        return folderId;
      }),
    createItemWriter: (onCommit) => createItemWriter(core, onCommit),
    savePreviews: (previews) => core.runWrite(() => savePreviews(core, previews)),
    saveTexts: (updates) => core.runWrite(() => saveTexts(core, updates)),
    deleteItemsPermanently: (itemIds, signal, options) =>
      core.runWrite(() => deleteItemsPermanently(core, itemIds, signal, options)),

    readThumbnails: (items) =>
      readPriority.trackRead(core.runTask(() => readPackFields(core, items, 'thumbnail'))),
    readTexts: (items) => core.runTask(() => readTexts(core, items)),
    readItem: (item, options) =>
      readPriority.trackRead(core.runTask(() => readItem(core, item, options))),
    streamItem: (item, onChunk, options) =>
      core.runTask(() => streamItem(core, item, onChunk, options)),
    openItem: (item) => core.runTask(() => openItem(core, item)),
    verifyItem: (item, options) => core.runTask(() => verifyItem(core, item, options)),
    findIncompleteItems: (items, signal) =>
      core.runTask(() => findIncompleteItems(core, items, signal)),
    readDescriptor: (item) => core.runTask(() => readDescriptor(core, item)),

    stageItem: (storage, item) =>
      core.runTask(() => stageItem({ core, storage, stagingBlobIds }, item)),
    importStagedItems: (storage, options) =>
      core.runTask(() => importStagedItems(vault, { core, storage, stagingBlobIds }, options)),
    encryptText: (text) =>
      toBase64(keys.encryptMessage(deviceKeyLabel, encodeUtf8(text), new Uint8Array())),
    decryptText(ciphertext) {
      try {
        const plaintext = keys.decryptMessage(
          deviceKeyLabel,
          fromBase64(ciphertext),
          new Uint8Array(),
        );
        return plaintext && sodium.decodeUtf8(plaintext);
      } catch (error) {
        if (isVaultError(error)) throw error;
        return null;
      }
    },
    encryptBytes: (bytes, path) => keys.encryptMessage(deviceKeyLabel, bytes, encodeUtf8(path)),
    decryptBytes: (bytes, path) => keys.decryptMessage(deviceKeyLabel, bytes, encodeUtf8(path)),
    hashTexts: (texts) => hashTexts(sodium, keys, { purpose: 'source', id: vaultId }, texts),

    getPasswordId: () => getPasswordId(sodium, keyRecords.getRecord()),
    getEraseThreshold: () => keyRecords.getRecord().eraseThreshold,
    setEraseThreshold: (eraseThreshold) => updateKeyRecord({ eraseThreshold }),
    // Argon2id runs outside `runTask`, so that a lock never waits for it.
    async verifyPassword(password) {
      const unwrappedKeys = await unwrapMasterKey(sodium, keyRecords.getRecord(), { password });
      unwrappedKeys?.zeroKeys();
      return unwrappedKeys !== null;
    },
    async changePassword(newPassword, kdfLimits) {
      const patch = await wrapMasterKey(context, newPassword, kdfLimits);
      await updateKeyRecord(patch);
    },
    async runWithMasterKey(task) {
      const masterKey = keys.getMasterKey().slice();
      try {
        return await task(masterKey);
      } finally {
        sodium.zeroMemory(masterKey);
      }
    },

    close: () => core.close(),
  };
  registerVaultCore(vault, core);
  return vault;
}
