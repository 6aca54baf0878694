import { throwIfAborted } from '../../lib/abort';
import { createArchiveSourceReader } from '../../lib/archive/archive-source-reader';
import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import type { SourceDirectory } from '../../ports/source-files';
import { openArchives } from '../archive/open-archives';
import type { OperationContext } from '../session/vault-session';
import { planTakeout } from '../takeout/plan-takeout';
import type { ImportDependencies } from './import-entries';
import type { DirectoryScan, ImportTarget } from './import-entry';
import type { ImportJob } from './import-job';
import { scanDirectory } from './scan-directory';

export function addArchiveReader(
  dependencies: ImportDependencies,
  signal: AbortSignal,
): ImportDependencies {
  return { ...dependencies, sourceReader: createArchiveSourceReader(dependencies, signal) };
}

function getFileSelector(
  { selectFiles }: ImportDependencies,
  { tracking, folderPath }: ImportTarget,
  { name }: SourceDirectory,
): Parameters<typeof scanDirectory>[2] {
  if (!selectFiles || !tracking || tracking.selection === 'all') return undefined;
  return (files) => selectFiles(tracking, [...folderPath, name].slice(1), files);
}

async function scanPendingDirectory(
  dependencies: ImportDependencies,
  job: ImportJob,
  directory: SourceDirectory,
  signal: AbortSignal,
): Promise<DirectoryScan> {
  const selectFiles = getFileSelector(dependencies, job.getPendingTarget()!, directory);
  const scan = await scanDirectory(dependencies, directory.uri, selectFiles);
  // An archive inside another stays a file, so the limits bound the whole expansion.
  const isExtracting = dependencies.extractsArchives && !isArchiveEntryUri(directory.uri);
  if (!isExtracting || !scan || 'failureCode' in scan) return scan;
  const { files, directories } = await openArchives(dependencies.sourceReader, scan, signal);
  return { files, directories };
}

/** Lists the job's directories and matches their sidecars. Writes nothing to the vault. */
export async function planImport(
  dependencies: ImportDependencies,
  job: ImportJob,
  context: OperationContext,
): Promise<void> {
  const { signal, reportProgress } = context;
  for (let directory; (directory = job.getPendingDirectory());) {
    throwIfAborted(signal);
    reportProgress({
      phase: 'findingFiles',
      currentName: directory.name,
      completedCount: 0,
      totalCount: job.getEntries().length,
      completedBytes: 0,
      totalBytes: 0,
    });
    job.completeDirectory(await scanPendingDirectory(dependencies, job, directory, signal));
    void job.saveChanges();
  }
  await planTakeout(dependencies, job, context);
}
