import { subDays } from 'date-fns/subDays';
import * as z from 'zod';
import { getDirectoryNameKey, isExportPath } from '../../lib/takeout/takeout-file';
import { visitInSlices, yieldToEventLoop } from '../../lib/time-slices';
import { formatUtcDateTime, type Vault } from '../../lib/vault';
import { sidecarSchema } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';

// A phone may have room for only one part of an export, so the table `unmatchedSidecars` keeps what
// the import of a later part needs. docs/format.md specifies its rows.

/** The download links of an export expire after a week. */
const RETENTION_DAYS = 90;
const ROW_ITEM_COUNT = 8;
const COMMIT_ROW_COUNT = 200;

const recordSchema = z.union([
  z.object({ name: z.string(), title: z.string(), details: sidecarSchema }),
  /** Items that hold files of the directory, and that neither a folder nor an album links to it. */
  z.object({ itemIds: z.array(z.string()) }),
]);
type PartRecord = z.infer<typeof recordSchema>;

/** The parent's name keeps an album named "Camera" apart from the phone's directory. */
export function getExportDirectoryKey(path: readonly string[]): string {
  return path.slice(-2).map(getDirectoryNameKey).join('/');
}

/** Equal for equal records, since the schema orders the members. */
export function encodeRecord(record: PartRecord): string {
  return JSON.stringify(recordSchema.parse(record));
}

export function decodeRecord(json: string): PartRecord | undefined {
  return recordSchema.safeParse(JSON.parse(json)).data;
}

export async function deleteRecords(vault: Vault, ids: readonly string[]): Promise<void> {
  if (ids.length > 0)
    await vault.commitEdits(() => [{ type: 'deleteRows', table: 'unmatchedSidecars', ids }]);
}

async function listRecords(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<[directoryKey: string, record: PartRecord][]> {
  const entries = job
    .getEntries()
    .filter(
      ({ status, sidecar, folderPath }) =>
        status === 'unmatched' || (status === 'skipped' && (sidecar ?? isExportPath(folderPath))),
    );
  if (entries.length === 0) return [];
  const { folders, albums } = vault.getIndex();
  const nameKeys = new Map<string | null, string>(
    [...folders, ...albums].map(({ id, name }) => [id, getDirectoryNameKey(name)]),
  );
  const records: [string, PartRecord][] = [];
  const lastItemIds = new Map<string, string[]>();
  await visitInSlices(entries, signal, (entry) => {
    const { source, folderPath, sidecarTitle: title = '', sidecar: details = {} } = entry;
    const directoryKey = getExportDirectoryKey(folderPath);
    if (entry.status === 'unmatched')
      return void records.push([directoryKey, { name: source.name, title, details }]);
    const item = vault.getItem(entry.itemId ?? '');
    // A later sidecar is matched by the item's name.
    if (item?.name !== source.name) return;
    const nameKey = getDirectoryNameKey(folderPath.at(-1) ?? '');
    if ([item.folderId, ...item.albumIds].some((id) => nameKeys.get(id) === nameKey)) return;
    const itemIds = lastItemIds.get(directoryKey);
    if (itemIds && itemIds.length < ROW_ITEM_COUNT) return void itemIds.push(item.id);
    const record = { itemIds: [item.id] };
    lastItemIds.set(directoryKey, record.itemIds);
    records.push([directoryKey, record]);
  });
  return records;
}

/** Adds the records of `job` that the vault lacks, and deletes the expired ones. */
export async function savePartRecords(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  const now = new Date();
  const minAddedAt = formatUtcDateTime(subDays(now, RETENTION_DAYS));
  await deleteRecords(
    vault,
    vault.getIndex().unmatchedSidecars.flatMap((row) => (row.addedAt < minAddedAt ? row.id : [])),
  );

  const addedAt = formatUtcDateTime(now);
  const keys = new Set(
    vault.getIndex().unmatchedSidecars.map((row) => row.directoryKey + row.json),
  );
  const records = await listRecords(vault, job, signal);
  while (records.length > 0) {
    await yieldToEventLoop(signal);
    const rows = records.splice(0, COMMIT_ROW_COUNT).flatMap(([directoryKey, record]) => {
      const json = encodeRecord(record);
      return keys.has(directoryKey + json)
        ? []
        : { id: vault.createId(), directoryKey, json, addedAt };
    });
    if (rows.length > 0)
      await vault.commitEdits(() => [{ type: 'putRows', table: 'unmatchedSidecars', rows }]);
  }
}
