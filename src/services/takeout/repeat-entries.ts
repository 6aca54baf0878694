import { isPending, isStored, type ImportEntry } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';

// Takeout repeats a photo in each of its albums. The copies form a group, of which one is stored.

export function getGroupKey({ repeatOfUri, source }: ImportEntry): string {
  return repeatOfUri ?? source.uri;
}

/** The item of each group that has one, by group key. */
export function findGroupItemIds(job: ImportJob): Map<string, string> {
  const groupKeys = new Set(job.getEntries().map(({ repeatOfUri }) => repeatOfUri));
  const itemIds = new Map<string, string>();
  for (const entry of job.getEntries()) {
    const key = getGroupKey(entry);
    if (!groupKeys.has(key) || !entry.itemId || !isStored(entry)) continue;
    if (!entry.repeatOfUri || !itemIds.has(key)) itemIds.set(key, entry.itemId);
  }
  return itemIds;
}

/** The pending entries, without the repeats that wait for another of their group to be stored. */
export function findDueEntries(job: ImportJob): number[] {
  const itemIds = findGroupItemIds(job);
  const firstEntries = job.getEntries().filter((entry) => isPending(entry) && !entry.repeatOfUri);
  const dueKeys = new Set(firstEntries.map(getGroupKey));
  return job.findEntryIndices(isPending).filter((entryIndex) => {
    const key = job.getEntry(entryIndex).repeatOfUri;
    if (!key) return true;
    if (dueKeys.has(key)) return false;
    if (!itemIds.has(key)) dueKeys.add(key);
    return true;
  });
}

export function isMergedRepeat({ status, repeatOfUri }: ImportEntry): boolean {
  return status === 'skipped' && repeatOfUri !== undefined;
}
