import type { Source, Vault } from '../../lib/vault';
import { isStored, type ImportEntry } from '../import/import-entry';
import { createFolderFinder } from '../import/import-folders';
import type { ImportJob } from '../import/import-job';
import { addImportedFiles, type ImportedFile } from './imported-files';

function isHandled(entry: ImportEntry): boolean {
  return isStored(entry) || entry.status === 'applied' || entry.status === 'unmatched';
}

function toImportedFile(vault: Vault, entry: ImportEntry): ImportedFile {
  const { source: file, folderPath, itemId = '', mayLackLocation = false } = entry;
  // The item of a sidecar is no copy of it.
  const item = isStored(entry) && vault.getItem(itemId);
  return { file, path: folderPath.slice(1), copy: item ? { item, mayLackLocation } : null };
}

/** Has no effect on a source that has been forgotten. Its record of files stays. */
export function updateSource(
  vault: Vault,
  sourceId: string,
  patch: Partial<Omit<Source, 'id'>>,
): Promise<void> {
  return vault.commitEdits(({ sources }) => {
    const rows = sources.filter(({ id }) => id === sourceId).map((row) => ({ ...row, ...patch }));
    return [{ type: 'putRows', table: 'sources', rows }];
  });
}

/** By id, so that later imports follow a folder that is renamed or moved. */
async function saveFolder(vault: Vault, job: ImportJob, source: Source): Promise<void> {
  const { directory, folderId: parentId } = job.trackedDirectories.get(source.id)!;
  const findFolder = createFolderFinder(vault.getIndex().folders, job);
  const folderId = findFolder({ folderId: parentId, folderPath: [directory.name] });
  if (folderId === null || folderId === source.folderId) return;
  await updateSource(vault, source.id, { folderId });
}

/**
 * Adds the files that `job` has stored to the record of each remembered directory. Idempotent. A
 * file that is left out counts as new, and its next import skips it by its content.
 */
export async function recordImport(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  for (const source of vault.getIndex().sources) {
    if (!job.trackedDirectories.has(source.id)) continue;
    await saveFolder(vault, job, source);
    const files = job
      .getEntries()
      .filter((entry) => entry.tracking?.sourceId === source.id && isHandled(entry))
      .map((entry) => toImportedFile(vault, entry));
    await addImportedFiles(vault, source.id, files, signal);
  }
}
