import { visitInSlices } from '../../lib/time-slices';
import type { SourceFile } from '../../ports/source-files';
import { resolveDamageList } from '../check/damage-list';
import type { ImportDependencies } from '../import/import-entries';
import type { VaultSession } from '../session/vault-session';
import { createCopyFinder, createUnknownFileSelector, type FileSelector } from './imported-files';

/** A file is new if it was never imported, or if importing it would repair a damaged item. */
export async function createNewFileSelector(
  session: VaultSession,
  sourceId: string,
  signal: AbortSignal,
  unknownFileSelector?: FileSelector,
): Promise<FileSelector> {
  const { vault } = session;
  const selectUnknownFiles =
    unknownFileSelector ?? (await createUnknownFileSelector(vault, sourceId, signal));
  const damagedItems = resolveDamageList(session).damagedItems.filter((item) => !item.deletedAt);
  if (damagedItems.length === 0) return selectUnknownFiles;

  const damagedSizes = new Set<number | null>(damagedItems.map((item) => item.sizeBytes));
  const findCopies = await createCopyFinder(vault, sourceId, damagedItems, signal);
  return async (path, files) =>
    (await selectUnknownFiles(path, files)).concat(
      files.filter((file) => damagedSizes.has(file.sizeBytes) && findCopies({ path, file })[0]),
    );
}

/** Selects the files whose copies in the vault were all read without location access. */
async function createRedactedFileSelector(
  { vault }: VaultSession,
  sourceId: string,
  signal: AbortSignal,
): Promise<FileSelector> {
  const items = vault.getIndex().items.filter((item) => !item.deletedAt);
  const findCopies = await createCopyFinder(vault, sourceId, items, signal);
  return async (path, files) => {
    const redactedFiles: SourceFile[] = [];
    await visitInSlices(files, signal, (file) => {
      const copies = findCopies({ path, file });
      if (copies.length > 0 && copies.every((copy) => copy.mayLackLocation))
        redactedFiles.push(file);
    });
    return redactedFiles;
  };
}

/** Applies the `selection` of each tracked directory, for one run of an import. */
export function createImportSelector(
  session: VaultSession,
  signal: AbortSignal,
): NonNullable<ImportDependencies['selectFiles']> {
  const selectors = new Map<string, FileSelector>();
  return async ({ sourceId, selection }, path, files) => {
    const key = `${selection}/${sourceId}`;
    const createSelector = selection === 'new' ? createNewFileSelector : createRedactedFileSelector;
    const selectFiles = selectors.get(key) ?? (await createSelector(session, sourceId, signal));
    selectors.set(key, selectFiles);
    return selectFiles(path, files);
  };
}
