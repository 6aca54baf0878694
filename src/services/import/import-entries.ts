import PQueue from 'p-queue';
import { throwIfAborted } from '../../lib/abort';
import { createReaderStream, runAndClose } from '../../lib/byte-io';
import {
  estimateStoredBytes,
  isVaultError,
  type Item,
  type TransferOptions,
  type Vault,
} from '../../lib/vault';
import type { Device } from '../../ports/device';
import type { Platform } from '../../ports/platform';
import type { SourceFile } from '../../ports/source-files';
import { checkFreeSpace } from '../../lib/free-space';
import { createFileTracker } from '../../lib/progress-tracker';
import { runConcurrently } from '../../lib/run-concurrently';
import type { OperationContext } from '../session/vault-session';
import type { DocumentCache } from '../takeout/read-documents';
import { findDueEntries } from '../takeout/repeat-entries';
import { createEntryWriter } from './entry-writer';
import { ExistingItems } from './existing-items';
import { isStored, type ImportEntry, type Tracking } from './import-entry';
import type { ImportJob } from './import-job';
import { matchSource, type SourceMatch } from './match-source';
import { digestSource, type ContentDigest, type OpenSource } from './open-source';
import { canBeRedacted, canHoldLocation } from './redaction';
import { SourceError } from './source-error';
import { getCurrentSize, openStableSource, requireHash } from './stable-source';

const DEFAULT_DECODE_CONCURRENCY = 2;
/** While one file is opened, described or decoded, others keep the drive's queue filled. */
const FILES_PER_DECODER = 2;
/** Larger files are written one at a time: one fills the queue, and interleaving fragments FAT. */
const LARGE_FILE_BYTES = 32 * 1024 * 1024;

/** The item that an earlier import stored a source as, or read back for it. */
export interface EarlierCopy {
  readonly item: Item;
  /** Whether its files are present at their full size, and have not been modified since. */
  readonly isBlobUnchanged: boolean;
}

export interface ImportDependencies extends Pick<
  Platform,
  'sodium' | 'sourceReader' | 'mediaDecoder' | 'decompressor'
> {
  readonly vault: Vault;
  /** Absent on a computer, which redacts no location. */
  readonly device?: Pick<Device, 'hasPermission'>;
  /** Whether the ZIP files that are found in directories are unpacked. */
  readonly extractsArchives?: boolean;
  readonly documentCache?: DocumentCache;
  /** The number of previews that are decoded at once. The default suits a phone's memory. */
  readonly decodeConcurrency?: number;
  /** Null unless the source is proven to be unchanged since then. */
  readonly findEarlierCopy?: (entry: ImportEntry) => EarlierCopy | null;
  /** Applies a `selection` other than `all` to the directory at `path` within its source. */
  readonly selectFiles?: (
    tracking: Tracking,
    path: readonly string[],
    files: readonly SourceFile[],
  ) => Promise<SourceFile[]>;
}

/** An entry needs no space if it is a probable duplicate, or has an own item that is complete. */
export async function getRequiredBytes(
  vault: Vault,
  job: ImportJob,
  entryIndices: readonly number[],
  existingItems: ExistingItems,
  signal: AbortSignal,
): Promise<number> {
  const ownItems = entryIndices.flatMap((entryIndex) => existingItems.getOwnItems(entryIndex));
  const incompleteItems = await vault.findIncompleteItems(ownItems, signal);
  const incompleteIds = new Set(incompleteItems.map(({ id }) => id));
  return existingItems
    .omitProbableDuplicates(entryIndices)
    .filter((entryIndex) =>
      existingItems.getOwnItems(entryIndex).every(({ id }) => incompleteIds.has(id)),
    )
    .map((entryIndex) => job.getEntry(entryIndex))
    .filter((entry) => !isStored(entry))
    .reduce((sum, { source }) => sum + estimateStoredBytes(source.sizeBytes ?? 0), 0);
}

/** Imports the job's due entries. What was written is committed even if this rejects. */
export async function importEntries(
  dependencies: ImportDependencies,
  job: ImportJob,
  context: OperationContext,
): Promise<void> {
  const { vault, sodium, sourceReader, device } = dependencies;
  const { decodeConcurrency = DEFAULT_DECODE_CONCURRENCY } = dependencies;
  const { signal } = context;
  const hasLocationAccess = (await device?.hasPermission('mediaLocation')) ?? true;
  if (hasLocationAccess) job.queueLocationRechecks();
  const entryIndices = findDueEntries(job);
  const existingItems = await ExistingItems.create(vault, job, entryIndices, signal);
  const requiredBytes = await getRequiredBytes(vault, job, entryIndices, existingItems, signal);
  await checkFreeSpace(vault.storage, requiredBytes);

  const sources = entryIndices.map((entryIndex) => job.getEntry(entryIndex).source);
  const trackFile = createFileTracker(sources, context);
  const largeFileQueue = new PQueue({ concurrency: 1 });
  const writer = createEntryWriter({ ...dependencies, decodeConcurrency }, job, hasLocationAccess);
  const claimedItemIds = new Set<string>();

  const readsLocation = (entryIndex: number): boolean =>
    hasLocationAccess || !canBeRedacted(job.getEntry(entryIndex).source.uri);

  async function openEntry(entryIndex: number): Promise<OpenSource> {
    const { source, provisionalItemId } = job.getEntry(entryIndex);
    if (!provisionalItemId) return openStableSource(dependencies, source, signal);
    const item = vault.getItem(provisionalItemId);
    if (!item) throw new SourceError({ code: 'copyMissing' });
    const reader = await vault.openItem(item);
    return { ...createReaderStream(reader), reader };
  }

  async function applyMatch(
    entryIndex: number,
    match: SourceMatch | null,
    options: TransferOptions,
  ): Promise<void> {
    const entry = job.getEntry(entryIndex);
    if (!match && isStored(entry)) {
      if (entry.provisionalItemId) return job.updateEntry(entryIndex, { isRecheckDue: false });
      throw new SourceError({ code: 'copyDiffers' });
    }
    if (match && !match.defect) {
      const isKept = isStored(entry) && entry.itemId !== entry.provisionalItemId;
      return job.updateEntry(entryIndex, {
        status: isKept ? entry.status : 'skipped',
        // Completing the metadata of another item would overwrite a date that the user has set.
        hasPartialMetadata: isKept && entry.hasPartialMetadata,
        itemId: match.item.id,
        storedBytes: match.item.sizeBytes,
        mayLackLocation: !readsLocation(entryIndex) && canHoldLocation(match.item),
        isRecheckDue: false,
      });
    }
    // Another entry is replacing this blob, so the next round decides.
    if (match && claimedItemIds.has(match.item.id))
      return job.updateEntry(entryIndex, { status: isStored(entry) ? entry.status : 'waiting' });
    if (match) claimedItemIds.add(match.item.id);
    await runAndClose(await openEntry(entryIndex), (source) => {
      const content = match ? requireHash(sodium, source, match.contentHash) : source;
      return writer.writeEntry(entryIndex, content, match, options);
    });
  }

  async function matchEntry(
    entryIndex: number,
    digest: ContentDigest,
    options: TransferOptions,
  ): Promise<void> {
    const { itemId, sidecar } = job.getEntry(entryIndex);
    const match = await matchSource(dependencies, existingItems.getCandidates(entryIndex, digest), {
      contentHash: digest.contentHash,
      openContent: () => openEntry(entryIndex),
      itemId,
      hasLocationAccess: readsLocation(entryIndex),
      isDeleted: sidecar?.isDeleted,
      signal,
    });
    await applyMatch(entryIndex, match, options);
  }

  async function storeEntry(entryIndex: number, options: TransferOptions): Promise<void> {
    const entry = job.getEntry(entryIndex);
    const { itemId, provisionalItemId, storedBytes } = entry;
    if (provisionalItemId && !existingItems.hasCandidates(entryIndex, storedBytes))
      return applyMatch(entryIndex, null, options);
    const earlierCopy = dependencies.findEarlierCopy?.(entry);
    if (earlierCopy?.isBlobUnchanged) existingItems.markVerified(earlierCopy.item);
    if (earlierCopy) return matchEntry(entryIndex, earlierCopy.item, options);
    await runAndClose(await openEntry(entryIndex), async (source) => {
      if (!itemId && !existingItems.hasCandidates(entryIndex, source.reader?.sizeBytes))
        return writer.writeEntry(entryIndex, source, null, options);
      await matchEntry(entryIndex, await digestSource(sodium, source, options), options);
    });
  }

  async function importEntry(entryIndex: number): Promise<void> {
    throwIfAborted(signal);
    const entry = job.getEntry(entryIndex);
    const { source } = entry;
    if (!isStored(entry)) job.setTransientStatus(entryIndex, 'importing');
    if (entry.isSizeStale) {
      const sizeBytes = await getCurrentSize(sourceReader, source, signal);
      job.updateEntry(entryIndex, { source: { ...source, sizeBytes }, isSizeStale: false });
    }
    try {
      await trackFile(source, async (onProgress) => {
        const storeSource = (): Promise<void> => storeEntry(entryIndex, { signal, onProgress });
        const isLarge = (source.sizeBytes ?? 0) > LARGE_FILE_BYTES;
        await (isLarge ? largeFileQueue.add(storeSource) : storeSource());
      });
    } catch (error) {
      if (isVaultError(error, 'blobDamaged')) return job.markDamaged(entryIndex);
      if (!(error instanceof SourceError)) throw error;
      const status = isStored(entry) ? entry.status : 'failed';
      job.updateEntry(entryIndex, { status, failureCode: error.code, isRecheckDue: false });
    }
  }

  try {
    await runConcurrently(entryIndices, decodeConcurrency * FILES_PER_DECODER, importEntry);
  } finally {
    await writer.finishWriting();
  }
}
