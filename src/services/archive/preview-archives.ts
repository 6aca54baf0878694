import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { ExistingItems } from '../import/existing-items';
import { getRequiredBytes, type ImportDependencies } from '../import/import-entries';
import type { ImportRequest } from '../import/import-entry';
import { ImportJob } from '../import/import-job';
import { addArchiveReader, planImport } from '../import/plan-import';
import type { OperationContext } from '../session/vault-session';
import { findDueEntries } from '../takeout/repeat-entries';
import { openArchives } from './open-archives';

// The import decides by content. A preview that did so would have to inflate every entry.
const PHOTO_NAME_PATTERN =
  /\.(?:jpe?g|jfif|png|gif|webp|hei[cf]|avif|bmp|tiff?|dng|cr[23]|nef|nrw|arw|rw2|orf|pef|srw|raf)$/i;
const VIDEO_NAME_PATTERN = /\.(?:mp4?|m4v|mov|3g[p2]|mkv|webm|avi|wmv|mpe?g|m2?ts)$/i;

export interface ArchivePreview {
  /** With the archives replaced by their directories. */
  readonly request: ImportRequest;
  readonly photoCount: number;
  readonly videoCount: number;
  readonly otherCount: number;
  readonly albumCount: number;
  /** Of the files that are counted above, those that go to Recently deleted. */
  readonly deletedCount: number;
  /** System files, and sidecars that are damaged or unmatched. */
  readonly skippedCount: number;
  readonly unmatchedCount: number;
  /** Without the files that the vault probably has. */
  readonly requiredBytes: number;
  readonly freeBytes: number | null;
}

/** What importing `pickedRequest` with its ZIP files unpacked would do. Writes nothing. */
export async function previewArchives(
  dependencies: ImportDependencies,
  pickedRequest: ImportRequest,
  context: OperationContext,
): Promise<ArchivePreview> {
  const { vault, sourceReader } = dependencies;
  const { signal } = context;
  const sources = await openArchives(sourceReader, pickedRequest, signal);
  const request = { ...pickedRequest, ...sources };
  const job = new ImportJob([{ type: 'addRequest', request }]);
  await vault.waitUntilLoaded();
  await planImport(addArchiveReader(dependencies, signal), job, context);

  const entryIndices = findDueEntries(job);
  const existingItems = await ExistingItems.create(vault, job, entryIndices, signal);
  const entries = entryIndices.map((entryIndex) => job.getEntry(entryIndex));
  const countNames = (pattern: RegExp): number =>
    entries.filter(({ source }) => pattern.test(source.name)).length;
  const photoCount = countNames(PHOTO_NAME_PATTERN);
  const videoCount = countNames(VIDEO_NAME_PATTERN);
  const fileCount = sources.archives.reduce((sum, archive) => sum + archive.fileCount, 0);
  const listedCount = job.findEntryIndices(({ source }) => isArchiveEntryUri(source.uri)).length;
  const albumNames = [...job.getEntries(), ...job.pendingLinks].flatMap(
    ({ albumName }) => albumName ?? [],
  );
  return {
    request,
    photoCount,
    videoCount,
    otherCount: entries.length - photoCount - videoCount,
    albumCount: new Set(albumNames).size,
    deletedCount: entries.filter(({ sidecar }) => sidecar?.isDeleted).length,
    skippedCount: fileCount - listedCount + job.countEntries('unmatched', 'failed'),
    unmatchedCount: job.countEntries('unmatched'),
    requiredBytes: await getRequiredBytes(vault, job, entryIndices, existingItems, signal),
    freeBytes: await vault.storage.getFreeSpace(),
  };
}
