import { subDays } from 'date-fns/subDays';
import * as z from 'zod';
import { getDirectoryNameKey } from '../../lib/takeout/takeout-file';
import { yieldToEventLoop } from '../../lib/time-slices';
import { formatUtcDateTime, type Vault } from '../../lib/vault';
import { sidecarSchema } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';

// A phone may have room for only one part, so the vault keeps a sidecar until its file arrives.

/** The download links of an export expire after a week. */
const RETENTION_DAYS = 90;
const COMMIT_ROW_COUNT = 200;

const storedSidecarSchema = z.object({
  name: z.string(),
  title: z.string(),
  details: sidecarSchema,
});
type StoredSidecar = z.infer<typeof storedSidecarSchema>;

/** The parent's name keeps an album named "Camera" apart from the phone's directory. */
export function getExportDirectoryKey(path: readonly string[]): string {
  return path.slice(-2).map(getDirectoryNameKey).join('/');
}

/** Equal for equal sidecars, since the schema orders the members. */
export function encodeSidecar(sidecar: StoredSidecar): string {
  return JSON.stringify(storedSidecarSchema.parse(sidecar));
}

export function decodeSidecar(json: string): StoredSidecar | undefined {
  return storedSidecarSchema.safeParse(JSON.parse(json)).data;
}

export async function deleteSidecars(vault: Vault, ids: readonly string[]): Promise<void> {
  if (ids.length > 0)
    await vault.commitEdits(() => [{ type: 'deleteRows', table: 'unmatchedSidecars', ids }]);
}

/** Adds those of `job` that the vault lacks, and deletes the expired ones. */
export async function saveUnmatchedSidecars(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  const now = new Date();
  const minAddedAt = formatUtcDateTime(subDays(now, RETENTION_DAYS));
  const expiredRows = vault.getIndex().unmatchedSidecars.filter((row) => row.addedAt < minAddedAt);
  await deleteSidecars(
    vault,
    expiredRows.map(({ id }) => id),
  );
  if (job.countEntries('unmatched') === 0) return;

  const addedAt = formatUtcDateTime(now);
  const keys = new Set(
    vault.getIndex().unmatchedSidecars.map((row) => row.directoryKey + row.json),
  );
  const entries = job.getEntries().filter(({ status }) => status === 'unmatched');
  while (entries.length > 0) {
    await yieldToEventLoop(signal);
    const rows = entries.splice(0, COMMIT_ROW_COUNT).flatMap((entry) => {
      const { source, folderPath, sidecarTitle: title = '', sidecar: details = {} } = entry;
      const directoryKey = getExportDirectoryKey(folderPath);
      const json = encodeSidecar({ name: source.name, title, details });
      return keys.has(directoryKey + json)
        ? []
        : { id: vault.createId(), directoryKey, json, addedAt };
    });
    if (rows.length > 0)
      await vault.commitEdits(() => [{ type: 'putRows', table: 'unmatchedSidecars', rows }]);
  }
}
