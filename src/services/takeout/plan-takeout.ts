import { assignRoles, type FileRole } from '../../lib/takeout/assign-roles';
import type { SidecarDocument } from '../../lib/takeout/takeout-document';
import { isExportPath } from '../../lib/takeout/takeout-file';
import { visitInSlices } from '../../lib/time-slices';
import type { ImportDependencies } from '../import/import-entries';
import type { ImportEntry, ItemLink } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';
import type { OperationContext } from '../session/vault-session';
import { listTakeoutFiles, type JobFile } from './list-takeout-files';
import { readDocuments } from './read-documents';

function createEntryPatch(file: JobFile, role: FileRole<JobFile>): Partial<ImportEntry> {
  switch (role.type) {
    case 'album':
      return { status: 'matched', albumName: role.albumName };
    case 'sidecar': {
      const { title, details } = file.document as SidecarDocument;
      if (!role.owner)
        return { status: 'unmatched', owner: undefined, sidecar: details, sidecarTitle: title };
      const sidecar = details.isDeleted ? { isDeleted: true } : undefined;
      return { status: 'matched', owner: role.owner.reference, sidecar };
    }
    case 'media':
      return { sidecar: role.details, repeatOfUri: role.repeatOf?.reference.uri };
  }
}

/** Null if the commit that stores the file does all that its role needs. */
function createLink(file: JobFile, role: FileRole<JobFile>): ItemLink | null {
  const { sidecarId } = file;
  if (role.type === 'sidecar' && role.owner && sidecarId)
    return { target: role.owner.reference, sidecarId };
  if (role.type !== 'media') return null;
  const { albumName, original } = role;
  const sidecar = file.isStored || file.isInVault ? role.details : undefined;
  if (!sidecar && !albumName && !original) return null;
  return { target: file.reference, sidecar, albumName, original: original?.reference };
}

/**
 * Finds what each file of a Google Takeout export is for, and records that in `job`. It gives the
 * same result when it is repeated, and `setLinks` marks its end, so it can be interrupted anywhere.
 */
export async function planTakeout(
  dependencies: ImportDependencies,
  job: ImportJob,
  context: OperationContext,
): Promise<void> {
  if (!job.hasUnplannedEntries) return;
  const { vault } = dependencies;
  const { signal } = context;
  const documents = await readDocuments(dependencies, job, context);
  // The earlier links stay, in case their documents have become unreadable.
  const links = [...job.pendingLinks];
  const mayBeExport =
    documents.size + vault.getIndex().unmatchedSidecars.length > 0 ||
    job.getEntries().some(({ folderPath }) => isExportPath(folderPath));
  if (mayBeExport) {
    const files = await listTakeoutFiles(vault, job, documents, signal);
    const albumNames = vault.getIndex().albums.map(({ name }) => name);
    const roles = await assignRoles(files, albumNames, signal);
    await visitInSlices([...roles], signal, ([file, role]) => {
      const { entryIndex } = file;
      if (entryIndex !== undefined && job.getEntry(entryIndex).status !== 'applied')
        job.updateEntry(entryIndex, createEntryPatch(file, role));
      const link = createLink(file, role);
      if (link) links.push(link);
    });
  }
  job.setLinks(links);
  void job.saveChanges();
}
