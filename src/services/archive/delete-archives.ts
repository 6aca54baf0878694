import { throwIfAborted } from '../../lib/abort';
import { readArchiveTree } from '../../lib/archive/archive-source-reader';
import { getArchiveUri, isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { groupBy } from '../../lib/group-by';
import type { Vault } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { SourceDeleter } from '../../ports/source-files';
import { isStorageError } from '../../ports/storage-error';
import {
  getStoredItem,
  isStored,
  type ImportEntry,
  type OriginalOutcome,
} from '../import/import-entry';
import type { ImportJob } from '../import/import-job';
import { runUntilAborted } from '../import/open-source';
import { SourceError } from '../import/source-error';

// The original of an entry in an archive is that whole archive.

interface Dependencies extends Pick<Platform, 'sourceReader' | 'sourceDeleter'> {
  readonly vault: Vault;
}

type SourceCheck = (uri: string) => Promise<boolean>;
export type SourceChecker = Omit<SourceDeleter, 'deleteSource'>;

function extendToEntries(checkSource: SourceCheck): SourceCheck {
  const results = new Map<string, Promise<boolean>>();
  return (uri) => {
    if (!isArchiveEntryUri(uri)) return checkSource(uri);
    const archiveUri = getArchiveUri(uri);
    if (!results.has(archiveUri)) results.set(archiveUri, checkSource(archiveUri));
    return results.get(archiveUri)!;
  };
}

/** Answers for an entry with its archive, which it checks once. */
export function createSourceChecker(sourceDeleter: SourceDeleter): SourceChecker {
  return {
    isOnPhone: extendToEntries((uri) => sourceDeleter.isOnPhone(uri)),
    canDeleteSource: extendToEntries((uri) => sourceDeleter.canDeleteSource(uri)),
  };
}

function isInVault(vault: Vault, entry: ImportEntry): boolean {
  // An album's metadata has no item.
  if (entry.status === 'applied') return !entry.itemId || getStoredItem(vault, entry) !== null;
  return isStored(entry) && getStoredItem(vault, entry) !== null;
}

/** The entry indices of each archive whose every file is stored or applied, by its URI. */
export function findCompleteArchives(vault: Vault, job: ImportJob): Map<string, number[]> {
  if (job.archiveFileCounts.size === 0) return new Map();
  const archives = groupBy(
    job.findEntryIndices(({ source }) => isArchiveEntryUri(source.uri)),
    (entryIndex) => getArchiveUri(job.getEntry(entryIndex).source.uri),
  );
  return new Map(
    [...archives].filter(
      ([uri, entryIndices]) =>
        entryIndices.length >= (job.archiveFileCounts.get(uri) ?? Infinity) &&
        entryIndices.every((entryIndex) => isInVault(vault, job.getEntry(entryIndex))),
    ),
  );
}

function setOutcomes(
  job: ImportJob,
  entryIndices: readonly number[],
  originalOutcome: OriginalOutcome,
): Promise<void> {
  for (const entryIndex of entryIndices) job.updateEntry(entryIndex, { originalOutcome });
  return job.saveChanges();
}

async function deleteArchive(
  { vault, sourceReader, sourceDeleter }: Dependencies,
  job: ImportJob,
  [uri, entryIndices]: readonly [string, readonly number[]],
  signal: AbortSignal,
): Promise<OriginalOutcome> {
  const entries = entryIndices.map((entryIndex) => job.getEntry(entryIndex));
  // An entry's URI holds its offset, size and CRC-32, so a rewritten archive has other URIs.
  const importedUris = new Set(entries.map(({ source }) => source.uri));
  try {
    const tree = await runUntilAborted(signal, () => readArchiveTree(sourceReader, uri, signal));
    if (!tree.every(({ files }) => files.every((file) => importedUris.has(file.uri))))
      return 'differs';
    await setOutcomes(job, entryIndices, 'unconfirmed');
    if (!entries.every((entry) => isInVault(vault, entry))) return 'notInVault';
    throwIfAborted(signal);
    await sourceDeleter.deleteSource(uri);
    return 'deleted';
  } catch (error) {
    if (error instanceof SourceError || isStorageError(error)) return 'failed';
    throw error;
  }
}

/** Deletes each complete archive whose stored files are all among `verifiedEntryIndices`. */
export async function deleteArchives(
  dependencies: Dependencies,
  job: ImportJob,
  verifiedEntryIndices: readonly number[],
  signal: AbortSignal,
): Promise<void> {
  const verifiedIndices = new Set(verifiedEntryIndices);
  for (const archive of findCompleteArchives(dependencies.vault, job)) {
    const [, entryIndices] = archive;
    if (!entryIndices.every((entryIndex) => verifiedIndices.has(entryIndex))) continue;
    await setOutcomes(job, entryIndices, await deleteArchive(dependencies, job, archive, signal));
  }
}
