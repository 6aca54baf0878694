import { getArchiveUri, isArchiveEntryUri, parseFileUri } from '../../lib/archive/entry-uri';
import type { TakeoutDocument } from '../../lib/takeout/takeout-document';
import {
  createTakeoutDirectory,
  getDirectoryNameKey,
  type TakeoutDirectory,
  type TakeoutFile,
} from '../../lib/takeout/takeout-file';
import { visitInSlices } from '../../lib/time-slices';
import type { Vault } from '../../lib/vault';
import type { SourceFile } from '../../ports/source-files';
import { isStored, type FileReference } from '../import/import-entry';
import { createFolderFinder } from '../import/import-folders';
import type { ImportJob } from '../import/import-job';
import { decodeSidecar, encodeSidecar, getExportDirectoryKey } from './unmatched-sidecars';

export interface JobFile extends TakeoutFile {
  readonly reference: FileReference;
  /** Absent if it is from an earlier import. */
  readonly entryIndex?: number;
  /** Its row of `unmatchedSidecars`. */
  readonly sidecarId?: string;
}

function getContentKey({ uri, sizeBytes }: SourceFile): string | null {
  if (!sizeBytes) return null;
  return isArchiveEntryUri(uri) ? `${sizeBytes},${parseFileUri(uri).crc32}` : String(sizeBytes);
}

/** A phone may have room for only one part, so the items from the other parts are matched too. */
async function listEarlierItems(
  vault: Vault,
  job: ImportJob,
  files: readonly JobFile[],
  signal: AbortSignal,
): Promise<JobFile[]> {
  const { items, folders, albums } = vault.getIndex();
  const findFolder = createFolderFinder(folders, job);
  const albumIds = new Map(albums.map(({ id, name }) => [getDirectoryNameKey(name), id]));
  /** By the id of its folder, and by that of its album. */
  const directories = new Map<string | null, TakeoutDirectory>();
  const listedNames = new Set<string>();
  await visitInSlices(files, signal, ({ name, directory, entryIndex }) => {
    const isFirstInDirectory = !listedNames.has(directory.pathKey);
    listedNames.add(directory.pathKey).add(`${directory.nameKey}/${name}`);
    if (!isFirstInDirectory) return;
    for (const id of [findFolder(job.getEntry(entryIndex!)), albumIds.get(directory.nameKey)])
      if (id) directories.set(id, directory);
  });

  const earlierItems: JobFile[] = [];
  const state = { contentKey: null, document: null, isInVault: true };
  await visitInSlices(directories.size > 0 ? items : [], signal, (item) => {
    const { id: itemId, name } = item;
    for (const id of [item.folderId, ...item.albumIds]) {
      const directory = directories.get(id);
      if (!directory || listedNames.has(`${directory.nameKey}/${name}`)) continue;
      listedNames.add(`${directory.nameKey}/${name}`);
      earlierItems.push({ ...state, name, directory, reference: { itemId } });
    }
  });
  return earlierItems;
}

/** `files`, with the sidecars of their directories that earlier imports left unmatched. */
async function addEarlierSidecars(
  vault: Vault,
  files: readonly JobFile[],
  directories: readonly TakeoutDirectory[],
  signal: AbortSignal,
): Promise<JobFile[]> {
  const directoriesByKey = new Map(
    directories.map((directory) => [getExportDirectoryKey(directory.path), directory]),
  );
  const earlierSidecars = new Map<string, JobFile>();
  const state = { contentKey: null, isInVault: true, reference: {} };
  await visitInSlices(vault.getIndex().unmatchedSidecars, signal, ({ id, directoryKey, json }) => {
    const directory = directoriesByKey.get(directoryKey);
    const sidecar = directory && decodeSidecar(json);
    if (!sidecar) return;
    const { name, ...content } = sidecar;
    const document = { type: 'sidecar', ...content } as const;
    earlierSidecars.set(directoryKey + json, {
      ...state,
      name,
      directory,
      document,
      sidecarId: id,
    });
  });

  const allFiles: JobFile[] = [];
  await visitInSlices(files, signal, (file) => {
    const { name, directory, document } = file;
    if (earlierSidecars.size === 0 || document?.type !== 'sidecar') return void allFiles.push(file);
    // Its part is being imported again.
    const key = getExportDirectoryKey(directory.path) + encodeSidecar({ name, ...document });
    allFiles.push({ ...file, sidecarId: earlierSidecars.get(key)?.sidecarId });
    earlierSidecars.delete(key);
  });
  return allFiles.concat([...earlierSidecars.values()]);
}

/** The files in the job's directories, and what earlier imports left of them. Empty without a document. */
export async function listTakeoutFiles(
  vault: Vault,
  job: ImportJob,
  documents: ReadonlyMap<number, TakeoutDocument>,
  signal: AbortSignal,
): Promise<JobFile[]> {
  // The entries of one directory share their `folderPath` array.
  const directories = new Map<readonly string[], TakeoutDirectory>();
  const files: JobFile[] = [];
  await visitInSlices([...job.getEntries().entries()], signal, ([entryIndex, entry]) => {
    const { source, folderPath } = entry;
    if (folderPath.length === 0 || entry.isDirectory) return;
    const { uri, name } = source;
    const directory =
      directories.get(folderPath) ??
      createTakeoutDirectory(folderPath, isArchiveEntryUri(uri) ? getArchiveUri(uri) : '');
    directories.set(folderPath, directory);
    files.push({
      name,
      directory,
      contentKey: getContentKey(source),
      document: documents.get(entryIndex) ?? null,
      isStored: isStored(entry),
      reference: { uri },
      entryIndex,
    });
  });
  const allFiles = await addEarlierSidecars(vault, files, [...directories.values()], signal);
  if (!allFiles.some(({ document }) => document)) return [];
  return allFiles.concat(await listEarlierItems(vault, job, files, signal));
}
