import { getArchiveUri, isArchiveEntryUri, parseFileUri } from '../../lib/archive/entry-uri';
import type { TakeoutDocument } from '../../lib/takeout/takeout-document';
import {
  createTakeoutDirectory,
  getDirectoryNameKey,
  isExportPath,
  type TakeoutDirectory,
  type TakeoutFile,
} from '../../lib/takeout/takeout-file';
import { visitInSlices } from '../../lib/time-slices';
import type { Item, Vault } from '../../lib/vault';
import type { SourceFile } from '../../ports/source-files';
import { isStored, type FileReference } from '../import/import-entry';
import { createFolderFinder } from '../import/import-folders';
import type { ImportJob } from '../import/import-job';
import { decodeRecord, encodeRecord, getExportDirectoryKey } from './earlier-parts';

export interface JobFile extends TakeoutFile {
  readonly reference: FileReference;
  /** Absent if it is from an earlier import. */
  readonly entryIndex?: number;
  /** Its row of `unmatchedSidecars`. */
  readonly sidecarId?: string;
}

interface PartRecords {
  /** By `directoryKey` and `json`. */
  readonly sidecars: Map<string, JobFile>;
  readonly items: { item: Item; directory: TakeoutDirectory }[];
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
  records: PartRecords,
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
  function addItem({ id: itemId, name }: Item, directory: TakeoutDirectory | undefined): void {
    if (!directory || listedNames.has(`${directory.nameKey}/${name}`)) return;
    listedNames.add(`${directory.nameKey}/${name}`);
    earlierItems.push({ ...state, name, directory, reference: { itemId } });
  }
  await visitInSlices(directories.size > 0 ? items : [], signal, (item) => {
    for (const id of [item.folderId, ...item.albumIds]) addItem(item, directories.get(id));
  });
  await visitInSlices(records.items, signal, ({ item, directory }) => addItem(item, directory));
  return earlierItems;
}

/** What the imports of other parts have recorded about `directories`. */
async function readRecords(
  vault: Vault,
  directories: readonly TakeoutDirectory[],
  signal: AbortSignal,
): Promise<PartRecords> {
  const directoriesByKey = new Map(
    directories.map((directory) => [getExportDirectoryKey(directory.path), directory]),
  );
  const records: PartRecords = { sidecars: new Map(), items: [] };
  const state = { contentKey: null, isInVault: true, reference: {} };
  await visitInSlices(vault.getIndex().unmatchedSidecars, signal, ({ id, directoryKey, json }) => {
    const directory = directoriesByKey.get(directoryKey);
    const record = directory && decodeRecord(json);
    if (!record) return;
    if ('itemIds' in record) {
      const items = record.itemIds.flatMap((itemId) => vault.getItem(itemId) ?? []);
      return void records.items.push(...items.map((item) => ({ item, directory })));
    }
    const { name, ...content } = record;
    const document = { type: 'sidecar', ...content } as const;
    const sidecar = { ...state, name, directory, document, sidecarId: id };
    records.sidecars.set(directoryKey + json, sidecar);
  });
  return records;
}

/** `files`, and the `earlierSidecars` that are not among them. */
async function addEarlierSidecars(
  files: readonly JobFile[],
  { sidecars: earlierSidecars }: PartRecords,
  signal: AbortSignal,
): Promise<JobFile[]> {
  const allFiles: JobFile[] = [];
  await visitInSlices(files, signal, (file) => {
    const { name, directory, document } = file;
    if (earlierSidecars.size === 0 || document?.type !== 'sidecar') return void allFiles.push(file);
    // Its part is being imported again.
    const key = getExportDirectoryKey(directory.path) + encodeRecord({ name, ...document });
    allFiles.push({ ...file, sidecarId: earlierSidecars.get(key)?.sidecarId });
    earlierSidecars.delete(key);
  });
  return allFiles.concat([...earlierSidecars.values()]);
}

/** The files in the job's directories, and what earlier imports left of them. Empty outside an export. */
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
  const records = await readRecords(vault, [...directories.values()], signal);
  const allFiles = await addEarlierSidecars(files, records, signal);
  if (!allFiles.some(({ document, directory }) => document ?? isExportPath(directory.path)))
    return [];
  return allFiles.concat(await listEarlierItems(vault, job, files, records, signal));
}
