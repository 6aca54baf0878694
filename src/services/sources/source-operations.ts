import { createErrorRecorder } from '../../lib/error-log';
import type { Source, Vault } from '../../lib/vault';
import type { SourceDirectory } from '../../ports/source-files';
import type { FileSelection, ImportRequest } from '../import/import-entry';
import type { ImportJob, TrackedDirectory } from '../import/import-job';
import { retainGrants } from '../operations/operation-grants';
import type { VaultSession } from '../session/vault-session';
import { recordImport, updateSource } from './record-import';

/** Makes this phone keep the grants of the vault's sources, and no others. Never rejects. */
export async function syncSourceGrants({ platform, vault }: VaultSession): Promise<void> {
  // A backup has the vault's id and an earlier list, and a lost index has none.
  if (vault.getLoadState() !== 'loaded' || vault.getViewOnlyReason()) return;
  const uris = vault.getIndex().sources.map(({ uri }) => uri);
  await retainGrants(platform, vault.vaultId, uris);
}

export function findSource(vault: Vault, { uri }: SourceDirectory): Source | undefined {
  return vault.getIndex().sources.find((source) => source.uri === uri);
}

/** The import of a directory that can be remembered during or after it. */
export function createDirectoryRequest(
  { sourceId, directory, folderId }: TrackedDirectory,
  selection: FileSelection = 'all',
): ImportRequest {
  return { folderId, directories: [directory], tracking: { sourceId, selection } };
}

/** Imports into the source's folder, wherever it is now and whatever its name. */
export function createSourceRequest(
  vault: Vault,
  source: Source,
  selection: FileSelection,
): ImportRequest {
  const { name, parentId: folderId } = vault
    .getIndex()
    .folders.find(({ id }) => id === source.folderId) ?? {
    name: source.name,
    parentId: source.parentFolderId,
  };
  const directory = { uri: source.uri, name };
  return createDirectoryRequest({ sourceId: source.id, directory, folderId }, selection);
}

/** Has no effect on a directory that is a source already. `job` is the import that tracks it. */
export async function rememberDirectory(
  session: VaultSession,
  { sourceId: id, directory, folderId: parentFolderId }: TrackedDirectory,
  job?: ImportJob,
): Promise<void> {
  const { vault } = session;
  const { uri, name } = directory;
  const rows = [{ id, name, uri, folderId: null, parentFolderId }];
  await vault.commitEdits(() =>
    findSource(vault, directory) ? [] : [{ type: 'putRows', table: 'sources', rows }],
  );
  await syncSourceGrants(session);
  if (job) await recordImport(vault, job, session.signal);
}

/** Releases the grant of a directory that was picked and is not imported, unless it is a source. */
export async function releasePickedDirectory(
  session: VaultSession,
  { uri }: SourceDirectory,
): Promise<void> {
  await session.platform.temporaryGrants
    ?.assignGrant(uri, session.vault.vaultId)
    .catch(createErrorRecorder('saveGrant'));
  await syncSourceGrants(session);
}

/** Points a source at a directory that was picked again. Its record of files stays. */
export function setSourceDirectory(
  vault: Vault,
  sourceId: string,
  { uri, name }: SourceDirectory,
): Promise<void> {
  return updateSource(vault, sourceId, { uri, name });
}

/** Deletes the source with its record of files, and releases its grant. Its items stay. */
export async function forgetSource(session: VaultSession, sourceId: string): Promise<void> {
  await session.vault.commitEdits(({ sourceFiles }) => [
    { type: 'deleteRows', table: 'sources', ids: [sourceId] },
    {
      type: 'deleteRows',
      table: 'sourceFiles',
      ids: sourceFiles.flatMap((row) => (row.sourceId === sourceId ? row.id : [])),
    },
  ]);
  await syncSourceGrants(session);
}
