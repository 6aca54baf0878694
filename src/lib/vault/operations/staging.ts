import { isStorageError } from '../../../ports/storage-error';
import type { VaultStorage } from '../../../ports/vault-storage';
import { createReaderStream, runAndClose } from '../../byte-io';
import { deleteBlobFiles } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { ChunkReader } from '../format/blob/chunk-reader';
import { createSeekableBlob } from '../format/blob/seekable-blob';
import { summarizeBlob } from '../format/blob/summarize-blob';
import { writeBlob, type BlobSummary } from '../format/blob/write-blob';
import { ReadPriority } from '../format/read-priority';
import { groupUnknownFiles, listBlobFiles, type ListedBlob } from '../recovery/blob-listing';
import type { NewItem, TransferOptions, Vault } from '../runtime/vault';
import type { VaultContext } from '../format/vault-context';
import type { VaultCore } from '../runtime/vault-core';
import { isVaultError } from '../model/vault-error';
import { describeNewItem } from './item-writer';
import { createProgressHandler } from './read-items';

// A staged item is an ordinary item blob in `<vaultId>/` of the staging storage.

interface Staging {
  readonly core: VaultCore;
  readonly storage: VaultStorage;
  /** Blobs that are being written to `storage`. */
  readonly stagingBlobIds: Set<string>;
}

export async function stageItem(
  { core, storage, stagingBlobIds }: Staging,
  item: NewItem,
): Promise<void> {
  const location = { directoryPath: core.context.vaultId, blobId: item.id };
  const descriptor = describeNewItem(core, item);
  stagingBlobIds.add(item.id);
  try {
    await storage.createDirectory(location.directoryPath);
    // Staging must not wait for the requests of a drive that has stopped answering.
    const context = { ...core.context, storage, readPriority: new ReadPriority() };
    await writeBlob(context, location, descriptor, item.content, createProgressHandler(core, item));
    for (const path of [location.directoryPath, '']) await storage.syncDirectory(path);
  } finally {
    stagingBlobIds.delete(item.id);
  }
}

async function copyToDrive(
  vault: Vault,
  stagingContext: VaultContext,
  blob: ListedBlob & BlobSummary,
  target: Pick<NewItem, 'id' | 'replacedItemId'> & TransferOptions,
): Promise<void> {
  const folderId = await vault.ensureFolderPath(null, blob.descriptor.folderPath);
  const layout = getBlobLayout(stagingContext.limits, blob);
  const reader = createSeekableBlob(new ChunkReader(stagingContext, { ...blob, layout }), blob);
  const writer = vault.createItemWriter();
  await runAndClose(createReaderStream(reader), (content) =>
    writer.addItem({ ...target, metadata: blob.descriptor, folderId, content }),
  );
  await writer.finishWriting();
  // The staged file is the only copy until the drive has shown that it holds the new one. A
  // replacement is read back before its commit, and the user may already have deleted a new item.
  const newItem = vault.getItem(target.id);
  if (newItem) await vault.verifyItem(newItem, { signal: target.signal });
}

async function importStagedBlob(
  vault: Vault,
  stagingContext: VaultContext,
  blob: ListedBlob & BlobSummary,
  options: TransferOptions,
): Promise<void> {
  // An interrupted attempt may have stored this blob, and the user may since have deleted it.
  if (vault.getIndex().tombstones.some(({ blobId }) => blobId === blob.blobId)) return;
  const existingItem = vault.getItem(blob.blobId);
  try {
    if (existingItem) await vault.verifyItem(existingItem, options);
    else await copyToDrive(vault, stagingContext, blob, { ...options, id: blob.blobId });
  } catch (error) {
    const isIdUnusable = existingItem
      ? isVaultError(error, 'blobDamaged') || isStorageError(error, 'ioError')
      : isStorageError(error, 'alreadyExists');
    if (!isIdUnusable) throw error;
    const target = { ...options, id: vault.createId(), replacedItemId: existingItem?.id };
    await copyToDrive(vault, stagingContext, blob, target);
  }
}

export async function importStagedItems(
  vault: Vault,
  { core, storage, stagingBlobIds }: Staging,
  options: TransferOptions = {},
): Promise<number> {
  const { vaultId } = vault;
  const context = { ...core.context, storage };
  const activeBlobIds = new Set(stagingBlobIds);
  const listing = await listBlobFiles(storage, vaultId);
  const blobs = groupUnknownFiles(context, vaultId, listing).filter(
    ({ blobId }) => !activeBlobIds.has(blobId) && !stagingBlobIds.has(blobId),
  );
  const checkCancellation = createProgressHandler(core, { signal: options.signal });
  let importedCount = 0;
  for (const blob of blobs) {
    const summary = await summarizeBlob(context, blob, blob.sizeBytes, checkCancellation);
    if (summary) {
      // An empty write runs a due recovery, which indexes what an interrupted attempt has written.
      await core.runWrite(() => Promise.resolve());
      await importStagedBlob(vault, context, { ...blob, ...summary }, options);
      await deleteBlobFiles(context, vaultId, blob.fileIds);
      importedCount++;
    } else if (blob.isUnfinished) {
      await deleteBlobFiles(context, vaultId, blob.fileIds);
    }
  }
  if (blobs.length > 0) await storage.syncDirectory(vaultId);
  return importedCount;
}
