import { visitInSlices } from '../../time-slices';
import { retainPreviousBlobs } from '../backup/back-up-to-drive';
import { BackupError } from '../backup/backup-error';
import { createBackupRecord } from '../backup/backup-history';
import { planCopy, type CopyPlan } from '../backup/copy-plan';
import { openDestination, type Destination } from '../backup/destination';
import { toBackupIndex } from '../backup/source-snapshot';
import {
  findReferencedFiles,
  findUnindexedFiles,
  listSourceDirectories,
  type ItemFile,
} from '../backup/stored-files';
import { getPartIds } from '../format/blob/blob-files';
import { getBlobLayout } from '../format/blob/blob-layout';
import { getDirectoryPath } from '../format/vault-files';
import type { TaskContext } from '../maintenance/task-context';
import type { BackupRecord, Item, VaultIndex } from '../model/entities';
import { VaultError } from '../model/vault-error';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { createEmptyMirror, openMirror } from './destination-mirror';
import { getFileKey, isDamagedFile, type Inventory, type InventoryFile } from './inventory';
import { createEvidenceCheck, type EvidenceCheck } from './swap-evidence';
import type { SwapJob } from './swap-state';
import type { SwapStore } from './swap-store';

/** The files of one blob, for which the destination has no verified copy. */
export interface Transfer {
  /** Null for a pack, and for a blob that the index does not list. */
  readonly item: Item | null;
  readonly sourceFiles: readonly ItemFile[];
  /** On the destination, and on the phone. */
  readonly directoryPath: string;
  /** False if the destination has the files, so that their hashes suffice. */
  readonly isStaged: boolean;
}

export interface SwapPlan {
  /** Opened on the mirror. */
  readonly destination: Destination;
  /** Null if the job had none, or the phone has lost it. */
  readonly snapshot: SwapJob['snapshot'];
  /** Null for a restore. */
  readonly record: BackupRecord | null;
  readonly copyPlan: CopyPlan;
  readonly transfers: readonly Transfer[];
  readonly retainedFileIds: readonly string[];
  /** Damaged or missing in the source, and not verified on the destination. */
  readonly damagedBlobIds: readonly string[];
}

/** `retainPreviousBlobs`, for which a blob that has failed once in this job stays damaged. */
function retainIntactBlobs(
  vault: Vault,
  index: VaultIndex,
  destination: Destination,
  damagedIds: ReadonlySet<string>,
  context: TaskContext,
): Promise<VaultIndex> {
  const verifyItem: Vault['verifyItem'] = (item, options) =>
    damagedIds.has(item.blobId)
      ? Promise.reject(new VaultError('blobDamaged', `blob ${item.blobId} is in damagedIds`))
      : vault.verifyItem(item, options);
  return retainPreviousBlobs({ ...vault, verifyItem }, index, destination, context);
}

async function listTransfers(
  { context }: VaultCore,
  { index, missingFiles }: CopyPlan,
  files: readonly ItemFile[],
  inventory: Inventory,
  knownDamagedIds: ReadonlySet<string>,
  isVerified: EvidenceCheck,
  signal: AbortSignal,
): Promise<Pick<SwapPlan, 'transfers' | 'retainedFileIds' | 'damagedBlobIds'>> {
  const filesById = new Map(files.map((file) => [file.blobId, file]));
  const missingIds = new Set(missingFiles.map(({ blobId }) => blobId));
  const needsCopy = (file: InventoryFile | undefined): boolean =>
    !file?.sizeBytes ||
    isDamagedFile(file) ||
    (!file.ciphertextHash && missingIds.has(file.blobId));
  const retainedIds = new Set(filesById.keys());
  const damagedBlobIds: string[] = [];
  const transfers = files
    .filter((file) => !file.item && needsCopy(inventory.get(getFileKey(file))))
    .map((file): Transfer => ({ ...file, sourceFiles: [file], isStaged: true }));

  await visitInSlices(index.items, signal, (item) => {
    const directoryPath = getDirectoryPath(index.properties, item.blobDirectoryIndex);
    const partIds = getPartIds(context, item.blobId, getBlobLayout(context.limits, item).partCount);
    partIds.forEach((partId) => retainedIds.add(partId));
    if (item.thumbBlobId) retainedIds.add(item.thumbBlobId);
    const copies = partIds.map((blobId) => inventory.get(getFileKey({ directoryPath, blobId })));
    if (isVerified(item, copies)) return;
    const sourceFiles = partIds.flatMap((partId) => filesById.get(partId) ?? []);
    if (sourceFiles.length < partIds.length || knownDamagedIds.has(item.blobId))
      damagedBlobIds.push(item.blobId);
    else transfers.push({ item, sourceFiles, directoryPath, isStaged: copies.some(needsCopy) });
  });
  return { transfers, retainedFileIds: [...retainedIds], damagedBlobIds };
}

/**
 * What makes the destination, as it was last seen, equal to `index`. Rejects with the
 * `DestinationErrorCode` of an ordinary backup. Writes nothing.
 */
export async function planSwap(
  store: SwapStore,
  job: SwapJob,
  vault: Vault,
  index: VaultIndex,
  context: TaskContext,
): Promise<SwapPlan> {
  const { signal } = context;
  const { kind, snapshot } = job;
  const damagedIds = new Set(job.damagedBlobIds);
  const source = getVaultCore(vault);
  const mirror = snapshot && (await openMirror(store, snapshot, source.keyRecords.getRecord()));
  const { storage, inventory } = mirror ?? createEmptyMirror();
  const destination = await openDestination(source, storage);
  if (typeof destination === 'string') throw new BackupError(destination);

  const record = kind === 'backup' ? createBackupRecord(vault, index, 'drive') : null;
  const copiedIndex = record
    ? toBackupIndex(await retainIntactBlobs(vault, index, destination, damagedIds, context), record)
    : { ...index, properties: { ...index.properties, cleanDirectoryCount: 0 } };
  const listings = await listSourceDirectories(source.context, copiedIndex);
  let files = await findReferencedFiles(source.context, copiedIndex, listings, signal);
  if (!record) files = files.concat(findUnindexedFiles(source.context, index, listings, files));
  const copyPlan = await planCopy(copiedIndex, files, destination.core, signal);
  const isVerified = createEvidenceCheck(job, index);
  const lists = await listTransfers(
    source,
    copyPlan,
    files,
    inventory,
    damagedIds,
    isVerified,
    signal,
  );
  const damagedReplacementIds = index.items
    .filter(({ blobId }, itemIndex) => blobId !== copiedIndex.items[itemIndex]!.blobId)
    .map(({ blobId }) => blobId);
  const damagedBlobIds = [...lists.damagedBlobIds, ...damagedReplacementIds];
  return { ...lists, destination, snapshot: mirror && snapshot, record, copyPlan, damagedBlobIds };
}
