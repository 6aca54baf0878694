import { throwIfAborted } from '../../lib/abort';
import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { runAndClose } from '../../lib/byte-io';
import { createErrorRecorder, ignoreExpectedError } from '../../lib/error-log';
import {
  isItemReadError,
  KEY_RECORD_FILES,
  parseBlobEntry,
  type Item,
  type TransferOptions,
  type Vault,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import { createFileTracker } from '../../lib/progress-tracker';
import {
  createSourceChecker,
  deleteArchives,
  findCompleteArchives,
  type SourceChecker,
} from '../archive/delete-archives';
import type { OperationContext } from '../session/vault-session';
import {
  getStoredItem,
  hasSizeMismatch,
  isStored,
  type ImportEntry,
  type OriginalOutcome,
} from './import-entry';
import type { ImportJob } from './import-job';
import { digestSource, openSource } from './open-source';
import { SourceError } from './source-error';

interface Dependencies extends Pick<Platform, 'sodium' | 'sourceReader' | 'sourceDeleter'> {
  readonly vault: Vault;
}

export interface ReadBackResult {
  /** Empty if any copy is damaged: a drive that lost one write cannot be trusted with the rest. */
  readonly verifiedEntryIndices: readonly number[];
  /** False if a copy may have been read from the phone's cache instead of the drive. */
  readonly isCacheBypassed: boolean;
}

function selectCandidates(vault: Vault, job: ImportJob, entryIndices: readonly number[]): number[] {
  const archivedIndices = new Set([...findCompleteArchives(vault, job).values()].flat());
  return entryIndices.filter((entryIndex) => {
    const entry = job.getEntry(entryIndex);
    // A redacted original has the hash of its copy, so no later check would notice the loss.
    if (entry.originalOutcome || entry.mayLackLocation) return false;
    return isArchiveEntryUri(entry.source.uri) ? archivedIndices.has(entryIndex) : isStored(entry);
  });
}

/** A picked directory can contain a backup or another vault, or be inside this one. */
function isVaultFileName(name: string): boolean {
  const isBlob = parseBlobEntry({ name, isDirectory: false, sizeBytes: 0 }) !== null;
  return isBlob || KEY_RECORD_FILES.some((path) => path === name);
}

/** The entry's item, or the reason why its original must stay. Null for an album's metadata. */
async function checkEligibility(
  vault: Vault,
  checker: SourceChecker,
  entry: ImportEntry,
): Promise<Item | OriginalOutcome | null> {
  if (hasSizeMismatch(entry)) return 'differs';
  if (isVaultFileName(entry.source.name) && !isArchiveEntryUri(entry.source.uri))
    return 'notAllowed';
  const isAllowed = await checker
    .canDeleteSource(entry.source.uri)
    .catch(createErrorRecorder('checkOriginal'));
  if (!isAllowed) return 'notAllowed';
  return entry.albumName ? null : (getStoredItem(vault, entry) ?? 'notInVault');
}

/**
 * An `unconfirmed` original that can still be deleted is a candidate again. Any other stays
 * unconfirmed, because a deleted document and an ended grant both deny access.
 */
async function resolveUnconfirmedOriginals(checker: SourceChecker, job: ImportJob): Promise<void> {
  for (const entryIndex of job.findEntryIndices(
    (entry) => entry.originalOutcome === 'unconfirmed',
  )) {
    const check = checker.canDeleteSource(job.getEntry(entryIndex).source.uri);
    if (await check.catch(ignoreExpectedError))
      job.updateEntry(entryIndex, { originalOutcome: undefined });
  }
}

/**
 * Marks the originals that are `notOnPhone`, and returns whether "Delete originals from phone?"
 * applies to any other.
 */
export async function checkOriginals(
  dependencies: Dependencies,
  job: ImportJob,
  signal: AbortSignal,
): Promise<boolean> {
  const { vault } = dependencies;
  const checker = createSourceChecker(dependencies.sourceDeleter);
  await resolveUnconfirmedOriginals(checker, job);
  const entryIndices = job.findEntryIndices(
    (entry) => (isStored(entry) || isArchiveEntryUri(entry.source.uri)) && !entry.originalOutcome,
  );
  for (const entryIndex of entryIndices) {
    const { uri } = job.getEntry(entryIndex).source;
    const isOnPhone = await checker.isOnPhone(uri).catch(createErrorRecorder('checkOriginal'));
    if (signal.aborted) return false;
    // An original that cannot be reached, its grant having ended, may well be on the phone.
    if (isOnPhone === false) job.updateEntry(entryIndex, { originalOutcome: 'notOnPhone' });
  }
  if (job.hasFailedReadBack) return false;
  for (const entryIndex of selectCandidates(vault, job, [...job.getEntries().keys()])) {
    if (signal.aborted) break;
    const eligibility = await checkEligibility(vault, checker, job.getEntry(entryIndex));
    if (typeof eligibility !== 'string') return true;
  }
  return false;
}

/** Reads back the copy of every original that may be deleted. Deletes nothing. */
export async function readBackCopies(
  dependencies: Dependencies,
  job: ImportJob,
  context: OperationContext,
  entryIndices: readonly number[] = [...job.getEntries().keys()],
): Promise<ReadBackResult> {
  const { signal } = context;
  const { vault } = dependencies;
  const checker = createSourceChecker(dependencies.sourceDeleter);
  await resolveUnconfirmedOriginals(checker, job);
  const candidateIndices = selectCandidates(vault, job, entryIndices);
  const sources = candidateIndices.map((entryIndex) => job.getEntry(entryIndex).source);
  const trackFile = createFileTracker(sources, context);
  const verifiedEntryIndices: number[] = [];
  const verifiedBlobIds = new Set<string>();
  let isCacheBypassed = true;

  for (const entryIndex of candidateIndices) {
    throwIfAborted(signal);
    const entry = job.getEntry(entryIndex);
    await trackFile(entry.source, async (onProgress) => {
      const item = await checkEligibility(vault, checker, entry);
      if (typeof item === 'string') return job.updateEntry(entryIndex, { originalOutcome: item });
      try {
        if (item && !verifiedBlobIds.has(item.blobId)) {
          const result = await vault.verifyItem(item, { signal, onProgress });
          isCacheBypassed &&= result.isCacheBypassed;
          verifiedBlobIds.add(item.blobId);
        }
        verifiedEntryIndices.push(entryIndex);
      } catch (error) {
        if (!isItemReadError(error)) throw error;
        job.markDamaged(entryIndex);
      }
    });
  }
  return {
    verifiedEntryIndices: job.hasFailedReadBack ? [] : verifiedEntryIndices,
    isCacheBypassed,
  };
}

async function deleteOriginal(
  dependencies: Dependencies,
  job: ImportJob,
  entryIndex: number,
  options: TransferOptions,
): Promise<OriginalOutcome> {
  const entry = job.getEntry(entryIndex);
  try {
    // The question can be answered long after the import, when the original has been edited.
    const { contentHash } = await runAndClose(
      await openSource(dependencies.sourceReader, entry.source.uri, options.signal),
      (source) => digestSource(dependencies.sodium, source, options),
    );
    job.updateEntry(entryIndex, { originalOutcome: 'unconfirmed' });
    await job.saveChanges();
    const item = getStoredItem(dependencies.vault, entry);
    if (!item) return 'notInVault';
    if (item.contentHash !== contentHash) return 'differs';
    throwIfAborted(options.signal);
    await dependencies.sourceDeleter.deleteSource(entry.source.uri);
    return 'deleted';
  } catch (error) {
    if (error instanceof SourceError || isStorageError(error)) return 'failed';
    throw error;
  }
}

/** Deletes the originals whose copies were read back, and records each `originalOutcome`. */
export async function deleteOriginals(
  dependencies: Dependencies,
  job: ImportJob,
  { verifiedEntryIndices }: ReadBackResult,
  context: OperationContext,
): Promise<void> {
  await deleteArchives(dependencies, job, verifiedEntryIndices, context.signal);
  const fileIndices = verifiedEntryIndices.filter(
    (entryIndex) => !isArchiveEntryUri(job.getEntry(entryIndex).source.uri),
  );
  const sources = fileIndices.map((entryIndex) => job.getEntry(entryIndex).source);
  const trackFile = createFileTracker(sources, context);
  // A file that was picked twice has two entries.
  const deletedUris = new Set<string>();
  for (const entryIndex of fileIndices) {
    const entry = job.getEntry(entryIndex);
    const originalOutcome = await trackFile(entry.source, async (onProgress) =>
      deletedUris.has(entry.source.uri)
        ? 'deleted'
        : deleteOriginal(dependencies, job, entryIndex, { signal: context.signal, onProgress }),
    );
    if (originalOutcome === 'deleted') deletedUris.add(entry.source.uri);
    job.updateEntry(entryIndex, { originalOutcome });
    void job.saveChanges();
  }
}
