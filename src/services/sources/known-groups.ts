import { millisecondsInDay } from 'date-fns/constants';
import { groupBy } from '../../lib/group-by';
import { visitInSlices } from '../../lib/time-slices';
import type { SourceFile } from '../../ports/source-files';
import { createKnownGroupStore } from '../session/device-settings';
import type { VaultSession } from '../session/vault-session';
import { createUnknownFileSelector, getFileKey, type FileSelector } from './imported-files';

const GROUP_DURATION_MS = 30 * millisecondsInDay;
/** These two keep the stored value below Android's limit of 2 MB. */
const MAX_SOURCE_COUNT = 8;
const MAX_GROUP_COUNT = 4000;

interface GroupSelector {
  readonly selectUnknownFiles: FileSelector;
  /** Remembers the groups in which `selectUnknownFiles` found none. */
  readonly saveKnownGroups: () => Promise<void>;
}

/**
 * A hash per file would add half to the time of a listing. So the phone caches one keyed hash for
 * each month of a directory whose files were all imported, and an unchanged month is skipped whole.
 */
export async function createGroupSelector(
  { vault, platform }: VaultSession,
  sourceId: string,
  signal: AbortSignal,
): Promise<GroupSelector> {
  // A restored vault can know fewer files, so a hash holds only for the rows that it was made with.
  const rows = vault.getIndex().sourceFiles.filter((row) => row.sourceId === sourceId);
  const rowsHash = vault.hashTexts([rows.map(({ id }) => id).join()]);
  const selectByFile = await createUnknownFileSelector(vault, sourceId, signal);
  const store = createKnownGroupStore(platform.settingsStore);
  await store.loadSettings();
  const cachedHashes = new Set(store.getState().sources.find(({ id }) => id === sourceId)?.hashes);
  const knownHashes: string[] = [];

  return {
    async selectUnknownFiles(path, files) {
      const groups = groupBy(files, (file) =>
        Math.floor((file.modifiedAtMs ?? 0) / GROUP_DURATION_MS),
      );
      const changedGroups: { hash: string; files: SourceFile[] }[] = [];
      const directoryKey = path.join('/');
      await visitInSlices([...groups.values()], signal, (group) => {
        const fileKeys = group.map((file) => getFileKey(directoryKey, file));
        const hash = vault.hashTexts([rowsHash + fileKeys.join('/')]);
        if (cachedHashes.has(hash)) knownHashes.push(hash);
        else changedGroups.push({ hash, files: group });
      });
      const changedFiles = changedGroups.flatMap((group) => group.files);
      const unknownFiles = new Set(await selectByFile(path, changedFiles));
      for (const group of changedGroups)
        if (!group.files.some((file) => unknownFiles.has(file))) knownHashes.push(group.hash);
      return [...unknownFiles];
    },
    async saveKnownGroups() {
      const hashes = knownHashes.slice(0, MAX_GROUP_COUNT);
      if (hashes.every((hash) => cachedHashes.has(hash))) return;
      await store.updateOptimistically(({ sources }) => {
        const otherSources = sources.filter(({ id }) => id !== sourceId);
        return { sources: [{ id: sourceId, hashes }, ...otherSources].slice(0, MAX_SOURCE_COUNT) };
      });
    },
  };
}
