import * as z from 'zod';
import { assignGrant, takeFileGrant } from '../operations/operation-grants';
import {
  continueOperation,
  getOperations,
  runResumableOperation,
  saveCheckpoint,
  updateOutcome,
} from '../operations/resumable-operations';
import { getVaultKey } from '../session/session-registry';
import type { VaultSession } from '../session/vault-session';
import { isUndecidedDuplicate, queueDuplicates } from './duplicate-entries';
import type { ImportRequest } from './import-entry';
import { getImportJob, importOperation, type ImportRecord } from './import-operation';
import { getImportCounts } from './import-outcome';
import { dismissRepeatedImports } from './superseded-imports';

/** The directory import that version 1 kept in the settings store, encrypted. */
const legacyImportSchema = z.object({
  directories: z.array(
    z.object({ uri: z.string(), name: z.string(), folderId: z.string().nullable() }),
  ),
});

function addRequests(session: VaultSession, requests: ImportRequest[]): string {
  const record = getOperations(session, importOperation).find(({ status }) => status === 'running');
  if (!record) {
    void runResumableOperation(session, importOperation, requests);
    return getOperations(session, importOperation).at(-1)!.id;
  }
  const job = getImportJob(session, record);
  for (const request of requests) {
    // Until this import has ended, the files that it is storing would count as new again.
    if (!job.trackedDirectories.has(request.tracking?.sourceId ?? '')) job.addRequest(request);
  }
  void job.saveChanges();
  return record.id;
}

/**
 * Adds `requests` to the running import, or starts one; an import that has ended keeps its own
 * result. `session` must be unlocked. Returns the operation's id.
 */
export function startImport(session: VaultSession, ...requests: ImportRequest[]): string {
  const operationId = addRequests(session, requests);
  for (const { uri } of requests.flatMap(({ directories = [] }) => directories)) {
    assignGrant(session.platform, uri, operationId);
  }
  for (const { uri } of requests.flatMap(({ archives = [] }) => archives)) {
    takeFileGrant(session.platform, uri, operationId);
  }
  dismissRepeatedImports(session, requests);
  return operationId;
}

/** "Import anyway". Resolves when that run ends. */
export async function importDuplicates(session: VaultSession, record: ImportRecord): Promise<void> {
  // A second tap has the record from before the run.
  if (!getOperations(session, importOperation).includes(record)) return;
  const job = getImportJob(session, record);
  queueDuplicates(job);
  void job.saveChanges();
  await continueOperation(session, record.id);
}

/** Answers the question about picked and shared duplicates with no. */
export async function skipDuplicates(session: VaultSession, record: ImportRecord): Promise<void> {
  if (!record.outcome) return;
  const job = getImportJob(session, record);
  for (const entryIndex of job.findEntryIndices((entry) => isUndecidedDuplicate(job, entry)))
    job.updateEntry(entryIndex, { duplicatePolicy: 'skip' });
  void job.saveChanges();
  await updateOutcome(session, record, { ...record.outcome, counts: getImportCounts(job) });
}

/** Replaces the redacted copies of the finished imports, if location access has been granted. */
export async function restoreLocations(session: VaultSession): Promise<void> {
  if (!(await session.platform.device.hasPermission('mediaLocation'))) return;
  for (const { id, status, outcome } of getOperations(session, importOperation)) {
    if (session.signal.aborted || session.vault.getViewOnlyReason()) return;
    if (status === 'finished' && outcome?.counts.redactedCount)
      await continueOperation(session, id);
  }
}

/** Resumes an import that version 1 left unfinished. Call once operations are restored. */
export async function migrateLegacyImport(session: VaultSession): Promise<void> {
  const { vault, signal, platform } = session;
  const key = `pendingImport.${getVaultKey(session)}`;
  const ciphertext = await platform.settingsStore.getItem(key);
  if (ciphertext === null || signal.aborted || vault.getViewOnlyReason()) return;
  const json = vault.decryptText(ciphertext);
  // An existing import is this one, migrated by a process that was killed before the removal.
  if (json !== null && getOperations(session, importOperation).length === 0) {
    const requests = legacyImportSchema
      .parse(JSON.parse(json))
      .directories.map(({ folderId, ...directory }) => ({ folderId, directories: [directory] }));
    // The journal is written in order, so an empty checkpoint waits for the input.
    await saveCheckpoint(session, startImport(session, ...requests), []);
  }
  await platform.settingsStore.removeItem(key);
}
