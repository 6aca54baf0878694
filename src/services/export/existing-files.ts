import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { syncClosedFile } from '../../lib/durable-rename';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import { groupBy } from '../../lib/group-by';
import { joinPath } from '../../lib/storage-path';
import { visitInSlices } from '../../lib/time-slices';
import { createContentHasher, type TransferOptions } from '../../lib/vault';
import type { SodiumApi } from '../../ports/sodium-api';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { createFileTracker } from '../../lib/progress-tracker';
import type { OperationContext } from '../session/vault-session';
import type { ExportJob } from './export-job';
import { getBaseNameKey } from './file-names';
import { throwOutputError } from './output-error';
import type { PlannedDirectory, PlannedFile } from './plan-directories';
import { deleteIncompleteFile } from './temp-files';

const READ_BUFFER_BYTES = 1024 * 1024;
const MAX_EMPTY_FILE_COUNT = 100;

/** The planned and the existing files of one directory that have the same base name and size. */
interface MatchGroup {
  readonly files: PlannedFile[];
  readonly existingPaths: string[];
}

/** An existing file to hash, with the unmatched planned files of its group. */
interface Candidate extends Pick<PlannedFile, 'name' | 'sizeBytes'> {
  readonly path: string;
  readonly filesByHash: ReadonlyMap<string, PlannedFile[]>;
}

/** Also clears the flag of each item that has no candidate: a pulled drive can lose a file. */
async function groupCandidates(
  { completionFlags }: ExportJob,
  { path, files, existingFiles }: PlannedDirectory,
  signal: AbortSignal,
): Promise<MatchGroup[]> {
  const groups = new Map<string, MatchGroup>();
  const getKey = (name: string, sizeBytes: number): string =>
    `${sizeBytes} ${getBaseNameKey(name)}`;
  // Keys are slow to compute, and the size alone excludes most files.
  const existingSizes = new Set(existingFiles.map(({ sizeBytes }) => sizeBytes));
  const sharedSizes = new Set<number>();
  await visitInSlices(files, signal, (file) => {
    if (file.retainedTempName || !existingSizes.has(file.sizeBytes)) {
      completionFlags[file.entryIndex] = 0;
      return;
    }
    sharedSizes.add(file.sizeBytes);
    const key = getKey(file.name, file.sizeBytes);
    if (!groups.has(key)) groups.set(key, { files: [], existingPaths: [] });
    groups.get(key)!.files.push(file);
  });
  await visitInSlices(existingFiles, signal, ({ name, sizeBytes }) => {
    if (!sharedSizes.has(sizeBytes)) return;
    groups.get(getKey(name, sizeBytes))?.existingPaths.push(joinPath(path, name));
  });
  return [...groups.values()];
}

/** Null if this file, but not the whole destination, is unreadable. */
async function hashFile(
  sodium: SodiumApi,
  output: VaultStorage,
  path: string,
  { buffer, signal, onProgress }: TransferOptions & { readonly buffer: Uint8Array },
): Promise<string | null> {
  const hasher = createContentHasher(sodium);
  try {
    return await runAndClose(await output.readFile(path), async (file) => {
      for (let offset = 0; ; offset += buffer.length) {
        throwIfAborted(signal);
        const byteCount = await file.readRange(offset, buffer);
        hasher.updateHash(buffer.subarray(0, byteCount));
        onProgress?.(byteCount);
        if (byteCount < buffer.length) return hasher.finalizeHash();
      }
    });
  } catch (error) {
    if (!isStorageError(error)) throw error;
    if (error.code === 'driveRemoved') throwOutputError(error);
    recordError('readExportedFile', error.code);
    return null;
  }
}

/**
 * Sets `job.completionFlags` to the items that have their file at the destination; one file stands
 * for one item. A checkpointed item needs only a file of its name and size, any other its hash.
 */
export async function matchExistingFiles(
  sodium: SodiumApi,
  job: ExportJob,
  directories: readonly PlannedDirectory[],
  context: OperationContext,
): Promise<void> {
  const { completionFlags, output } = job;
  const { signal } = context;
  const candidates: Candidate[] = [];
  const buffer = new Uint8Array(READ_BUFFER_BYTES);
  for (const directory of directories) {
    for (const file of directory.files.filter(({ retainedTempName }) => retainedTempName)) {
      const path = joinPath(directory.path, file.retainedTempName!);
      if ((await hashFile(sodium, output, path, { buffer, signal })) === file.contentHash) continue;
      await deleteIncompleteFile(output, path);
      file.retainedTempName = null;
    }
    const groups = await groupCandidates(job, directory, signal);
    await visitInSlices(groups, signal, ({ files, existingPaths }) => {
      const isCheckpointed = files.every(({ entryIndex }) => completionFlags[entryIndex]);
      if (isCheckpointed && existingPaths.length === files.length) return;
      for (const { entryIndex } of files) completionFlags[entryIndex] = 0;
      const filesByHash = groupBy(files.reverse(), ({ contentHash }) => contentHash);
      for (const path of existingPaths) candidates.push({ ...files[0]!, path, filesByHash });
    });
  }

  const trackFile = createFileTracker(candidates, {
    reportProgress: (progress) => context.reportProgress({ ...progress, phase: 'checkingCopies' }),
  });
  for (const candidate of candidates) {
    const { path, filesByHash } = candidate;
    const contentHash = await trackFile(candidate, (onProgress) =>
      hashFile(sodium, output, path, { buffer, signal, onProgress }),
    );
    const file = filesByHash.get(contentHash ?? '')?.pop();
    if (!file) continue;
    // The process may have been killed between this file's rename and its sync.
    await syncClosedFile(output, path).catch(createErrorRecorder('syncExportedFile'));
    job.markCompleted(file.entryIndex);
  }
}

function listEmptyFileNames({ existingFiles }: PlannedDirectory): string[] {
  return existingFiles.filter(({ sizeBytes }) => sizeBytes === 0).map(({ name }) => name);
}

/** Call after `matchExistingFiles`, and store the result before the first write. */
export function createBaseline(
  job: ExportJob,
  directories: readonly PlannedDirectory[],
): ExportJob['baseline'] {
  const paths = directories.flatMap((directory) =>
    listEmptyFileNames(directory).map((name) => joinPath(directory.path, name)),
  );
  return {
    existingCount: job.getSummary().existingCount,
    emptyFilePaths: paths.length > MAX_EMPTY_FILE_COUNT ? null : paths,
  };
}

/**
 * A FAT drive that is pulled straight after a rename can keep the new name without its content.
 * Deletes the empty files that are named after a pending item and are not in `job.baseline`.
 */
export async function deleteTornFiles(
  { baseline, completionFlags, output }: ExportJob,
  directory: PlannedDirectory,
  signal: AbortSignal,
): Promise<void> {
  const newNames = listEmptyFileNames(directory).filter(
    (name) => baseline?.emptyFilePaths?.includes(joinPath(directory.path, name)) === false,
  );
  if (newNames.length === 0) return;
  const pendingKeys = new Set<string>();
  const emptyItemKeys = new Set<string>();
  await visitInSlices(directory.files, signal, ({ name, sizeBytes, entryIndex }) => {
    if (sizeBytes === 0) emptyItemKeys.add(getBaseNameKey(name));
    else if (!completionFlags[entryIndex]) pendingKeys.add(getBaseNameKey(name));
  });
  for (const name of newNames) {
    const key = getBaseNameKey(name);
    if (!pendingKeys.has(key) || emptyItemKeys.has(key)) continue;
    const path = joinPath(directory.path, name);
    try {
      // A listing also reports 0 bytes for a file whose size it cannot read.
      const file = await output.readFile(path);
      await file.close();
      if (file.sizeBytes > 0) continue;
      await output.deleteFile(path);
      directory.names.releaseName(name);
    } catch (error) {
      recordError('deleteTornExportFile', getErrorCode(error));
    }
  }
}
