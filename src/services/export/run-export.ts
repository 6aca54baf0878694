import { throwIfAborted } from '../../lib/abort';
import { getTotalBytes } from '../../lib/numbers';
import { visitInSlices } from '../../lib/time-slices';
import { isItemReadError, isVaultError, type Vault } from '../../lib/vault';
import type { SodiumApi } from '../../ports/sodium-api';
import { checkFreeSpace } from '../../lib/free-space';
import { createFileTracker } from '../../lib/progress-tracker';
import { runConcurrently } from '../../lib/run-concurrently';
import type { OperationContext } from '../session/vault-session';
import { createBaseline, deleteTornFiles, matchExistingFiles } from './existing-files';
import type { ExportCheckpoint, ExportFailure, ExportJob } from './export-job';
import { OutputError, throwOutputError } from './output-error';
import { planDirectories, type PlannedDirectory, type PlannedFile } from './plan-directories';
import { writeFile, type OutputFile } from './write-file';

const FILE_CONCURRENCY = 3;
/** A checkpoint is due after this fraction of the items or of the bytes, which bounds their number. */
const CHECKPOINT_FRACTION = 1 / 500;

interface ExportContext extends OperationContext {
  readonly saveCheckpoint?: (checkpoint: ExportCheckpoint) => Promise<void>;
}

type PendingFile = OutputFile & PlannedFile;

async function allocateFileNames(
  { path, names, files }: PlannedDirectory,
  signal: AbortSignal,
): Promise<PendingFile[]> {
  const originalNames: (string | null)[] = [];
  await visitInSlices(files, signal, ({ name }) => originalNames.push(names.reserveName(name)));
  // Numbered names come last, so that none takes the original name of another item.
  const pendingFiles: PendingFile[] = [];
  await visitInSlices(files, signal, (file, fileIndex) => {
    const fileName = originalNames[fileIndex] ?? names.reserveNumberedName(file.name);
    pendingFiles.push({ ...file, directoryPath: path, fileName, names });
  });
  return pendingFiles;
}

/** Checks the free space, creates the directories, and names the files that are still missing. */
async function prepareOutput(
  job: ExportJob,
  directories: readonly PlannedDirectory[],
  signal: AbortSignal,
): Promise<PendingFile[]> {
  const isPending = ({ entryIndex }: PlannedFile): boolean => !job.completionFlags[entryIndex];
  const requiredBytes = getTotalBytes(directories.flatMap(({ files }) => files.filter(isPending)));
  await checkFreeSpace(job.output, requiredBytes).catch(throwOutputError);
  const pendingFiles: PendingFile[][] = [];
  for (const directory of directories) {
    await job.output.createDirectory(directory.path).catch(throwOutputError);
    await deleteTornFiles(job, directory, signal);
    const files = directory.files.filter(isPending);
    pendingFiles.push(await allocateFileNames({ ...directory, files }, signal));
  }
  return pendingFiles.flat();
}

/** Null for an error that the next file would have too. */
function getFailureCode(error: unknown): ExportFailure['code'] | null {
  if (isItemReadError(error)) return isVaultError(error) ? 'blobDamaged' : 'readFailed';
  if (!(error instanceof OutputError)) return null;
  if (error.code === 'fileTooLarge') return error.code;
  return error.code === 'ioError' ? 'writeFailed' : null;
}

async function saveCompletedRanges(job: ExportJob, context: ExportContext): Promise<void> {
  const completedRanges = job.takeCompletedRanges();
  if (completedRanges.length > 0) await context.saveCheckpoint?.({ completedRanges });
}

async function writeFiles(
  vault: Vault,
  job: ExportJob,
  files: readonly PendingFile[],
  context: ExportContext,
): Promise<void> {
  const { signal, reportProgress } = context;
  const totalCount = job.completionFlags.length;
  const trackFile = createFileTracker(files, {
    reportProgress(progress) {
      const completedCount = totalCount - files.length + progress.completedCount;
      reportProgress({ ...progress, completedCount, totalCount });
    },
  });
  const maxUnsavedCount = totalCount * CHECKPOINT_FRACTION;
  const maxUnsavedBytes = getTotalBytes(files) * CHECKPOINT_FRACTION;
  let unsavedCount = 0;
  let unsavedBytes = 0;

  await runConcurrently(files, FILE_CONCURRENCY, async (file) => {
    throwIfAborted(signal);
    try {
      await trackFile(file, (onProgress) =>
        writeFile(vault, job.output, file, { signal, onProgress }),
      );
    } catch (error) {
      throwIfAborted(signal);
      const code = getFailureCode(error);
      if (!vault.getItem(file.id)) job.skippedCount++;
      else if (code) job.failures.push({ id: file.id, name: file.name, code });
      else throw error;
      return;
    }
    job.markCompleted(file.entryIndex);
    unsavedBytes += file.sizeBytes;
    if (++unsavedCount < maxUnsavedCount && unsavedBytes <= maxUnsavedBytes) return;
    unsavedCount = unsavedBytes = 0;
    await saveCompletedRanges(job, context);
  });
}

/**
 * Writes the items of `job` that have no identical file at the destination, and records the results
 * in `job`. Never overwrites a file. An item that is damaged or too large fails alone.
 */
export async function runExport(
  { vault, sodium }: { readonly vault: Vault; readonly sodium: SodiumApi },
  job: ExportJob,
  context: ExportContext,
): Promise<void> {
  const { output } = job;
  await output.createDirectory('').catch(throwOutputError);
  const directories = await planDirectories(vault, job, context.signal);
  try {
    await matchExistingFiles(sodium, job, directories, context);
    if (!job.baseline) {
      const baseline = (job.baseline = createBaseline(job, directories));
      await context.saveCheckpoint?.({ baseline, completedRanges: job.takeCompletedRanges() });
    }
    await writeFiles(vault, job, await prepareOutput(job, directories, context.signal), context);
  } finally {
    await saveCompletedRanges(job, context);
  }
  for (const { path } of directories) await output.syncDirectory(path).catch(throwOutputError);
}
