import PQueue from 'p-queue';
import {
  createFolderPathResolver,
  getFolderPath,
  hasFolder,
  skipUnreadableItem,
  type Folder,
  type IndexEdit,
  type Item,
  type Vault,
  type VaultIndex,
} from '../../lib/vault';
import type { ImportTarget } from './import-entry';
import type { ImportJob } from './import-job';

// A directory's folder is found by name once, and by id from then on, so the user can rename or
// move it during the import.

const MISSING_FOLDER_ID = 'missing';
const MAX_WINDOW_ENTRY_COUNT = 256;

export interface RecoveredItem {
  readonly entryIndex: number;
  readonly item: Item;
}

function getPathKey({ folderId, folderPath }: ImportTarget): string {
  return JSON.stringify([folderId, ...folderPath]);
}

/** Undefined if the job has no folder for `target`, or the user has deleted it. */
function getKnownFolderId(
  folders: readonly Folder[],
  job: ImportJob,
  target: ImportTarget,
): string | null | undefined {
  const isRoot = target.folderPath.length === 0;
  const folderId = isRoot ? target.folderId : job.folderIds.get(getPathKey(target));
  if (hasFolder(folders, folderId)) return folderId;
  return isRoot ? null : undefined;
}

function createTargetResolver(
  folders: readonly Folder[],
  job: ImportJob,
  createId: () => string,
): { newFolders: readonly Folder[]; resolveTarget: (target: ImportTarget) => string | null } {
  const resolver = createFolderPathResolver(folders, createId);
  function resolveTarget({ folderId: rootId, folderPath }: ImportTarget): string | null {
    const getAncestor = (depth: number): ImportTarget => ({
      folderId: rootId,
      folderPath: folderPath.slice(0, depth),
    });
    let knownDepth = folderPath.length;
    let knownId: string | null | undefined;
    while ((knownId = getKnownFolderId(folders, job, getAncestor(knownDepth))) === undefined)
      knownDepth--;
    let folderId = knownId;
    for (let depth = knownDepth + 1; depth <= folderPath.length; depth++) {
      // Always from `knownId`: `resolvePath` takes a parent that is not in `folders` as the top level.
      folderId = resolver.resolvePath(knownId, folderPath.slice(knownDepth, depth))!;
      if (folderId === MISSING_FOLDER_ID) break;
      job.setFolder(getPathKey(getAncestor(depth)), folderId);
    }
    return folderId;
  }
  return { newFolders: resolver.newFolders, resolveTarget };
}

/** Returns a function that finds a target's folder among `folders`, and creates none. */
export function createFolderFinder(
  folders: readonly Folder[],
  job: ImportJob,
): (target: ImportTarget) => string | null {
  const { resolveTarget } = createTargetResolver(folders, job, () => MISSING_FOLDER_ID);
  // The entries of one directory share their `folderPath` array.
  const folderIdsByPath = new Map<readonly string[], string | null>();
  return (target) => {
    const folderId = folderIdsByPath.get(target.folderPath) ?? resolveTarget(target);
    folderIdsByPath.set(target.folderPath, folderId);
    return folderId === MISSING_FOLDER_ID ? null : folderId;
  };
}

/** The folder id of each target. Missing folders are created in one commit. */
export async function ensureFolders(
  vault: Vault,
  job: ImportJob,
  targets: readonly ImportTarget[],
): Promise<(string | null)[]> {
  const knownIds = targets.map((target) => getKnownFolderId(vault.getIndex().folders, job, target));
  if (knownIds.every((id) => id !== undefined)) return knownIds;
  let folderIds: (string | null)[] = [];
  await vault.commitEdits(({ folders }) => {
    const resolver = createTargetResolver(folders, job, () => vault.createId());
    folderIds = targets.map(resolver.resolveTarget);
    void job.saveChanges();
    return resolver.newFolders.length > 0
      ? [{ type: 'putFolders', folders: resolver.newFolders }]
      : [];
  });
  return folderIds;
}

/**
 * Returns a function that gives an entry's folder id. A missing folder shares its commit with those
 * of the next entries. That window doubles, so an early Cancel leaves few empty folders.
 */
export function createFolderProvider(
  vault: Vault,
  job: ImportJob,
): (entryIndex: number) => Promise<string | null> {
  const queue = new PQueue({ concurrency: 1 });
  let windowEntryCount = 1;
  return (entryIndex) =>
    queue.add(async () => {
      const entry = job.getEntry(entryIndex);
      const knownId = getKnownFolderId(vault.getIndex().folders, job, entry);
      if (knownId !== undefined) return knownId;
      const nextEntries = job
        .getEntries()
        .slice(entryIndex + 1, entryIndex + windowEntryCount)
        .filter(({ repeatOfUri }) => !repeatOfUri)
        .filter((nextEntry) => nextEntry.status === 'waiting' || nextEntry.status === 'importing');
      windowEntryCount = Math.min(windowEntryCount * 2, MAX_WINDOW_ENTRY_COUNT);
      return (await ensureFolders(vault, job, [entry, ...nextEntries]))[0] ?? null;
    });
}

/** Deletes the folders that were created for `items`, and that hold nothing else. */
function createFolderDeletions(
  index: VaultIndex,
  items: readonly Item[],
  keptFolderIds: readonly (string | null)[],
): IndexEdit[] {
  const itemIds = new Set(items.map(({ id }) => id));
  const usedIds = new Set(keptFolderIds);
  for (const { id, folderId } of index.items) if (!itemIds.has(id)) usedIds.add(folderId);
  const folders = new Map(index.folders.map((folder) => [folder.id, folder]));
  const isEmpty = ({ id }: Folder): boolean =>
    !usedIds.has(id) && ![...folders.values()].some(({ parentId }) => parentId === id);
  const edits: IndexEdit[] = [];
  for (const { folderId, addedAt } of items) {
    let folder = folders.get(folderId ?? '');
    while (folder && folder.createdAt >= addedAt && isEmpty(folder)) {
      edits.push({ type: 'deleteFolder', id: folder.id });
      folders.delete(folder.id);
      folder = folders.get(folder.parentId ?? '');
    }
  }
  return edits;
}

/**
 * Recovery files an uncommitted blob under the path that its folder had when it was written, and
 * creates that path again after a rename or move. This returns such items to their real folders.
 */
export async function refileRecoveredItems(
  vault: Vault,
  job: ImportJob,
  recoveredItems: readonly RecoveredItem[],
): Promise<void> {
  const items: Item[] = [];
  const targets: ImportTarget[] = [];
  for (const { entryIndex, item } of recoveredItems) {
    const entry = job.getEntry(entryIndex);
    const { folders } = vault.getIndex();
    if (entry.attempt?.defect || getKnownFolderId(folders, job, entry) === item.folderId) continue;
    const descriptor = await vault.readDescriptor(item).catch(skipUnreadableItem);
    // Under any other path, it is the user who has moved the item.
    if (descriptor?.folderPath.join('/') !== getFolderPath(folders, item.folderId).join('/'))
      continue;
    items.push(item);
    targets.push(entry);
  }
  if (items.length === 0) return;
  const folderIds = await ensureFolders(vault, job, targets);
  const keptFolderIds = [...job.folderIds.values(), ...targets.map(({ folderId }) => folderId)];
  await vault.commitEdits((index) => [
    ...items.map(({ id }, itemIndex): IndexEdit => {
      return { type: 'updateItems', ids: [id], patch: { folderId: folderIds[itemIndex] ?? null } };
    }),
    ...createFolderDeletions(index, items, keptFolderIds),
  ]);
}
