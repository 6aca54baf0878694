import { createFileTracker } from '../../progress-tracker';
import { runConcurrently } from '../../run-concurrently';
import { publishBlobFiles } from '../format/blob/blob-files';
import type { TaskContext } from '../maintenance/task-context';
import { createProgressHandler } from '../operations/read-items';
import type { VaultCore } from '../runtime/vault-core';
import { writeTemporaryCopy } from './copy-files';
import type { CopyPlan } from './copy-plan';

/** Lets one file be read while another is synced. */
const FILE_CONCURRENCY = 3;

/** Copies ciphertext. A file that the source cannot read is left out, and fails verification. */
export async function copyMissingFiles(
  source: VaultCore,
  destination: VaultCore,
  { missingFiles }: CopyPlan,
  context: TaskContext,
): Promise<void> {
  const trackFile = createFileTracker(missingFiles, context);
  await runConcurrently(missingFiles, FILE_CONCURRENCY, (file) =>
    trackFile({ name: file.item?.name ?? null, sizeBytes: file.sizeBytes }, async (onProgress) => {
      const handleProgress = createProgressHandler(source, {
        signal: context.signal,
        onProgress,
      });
      handleProgress(0);
      if (
        await writeTemporaryCopy(
          source.context,
          file,
          destination.context,
          file.directoryPath,
          handleProgress,
        )
      ) {
        await publishBlobFiles(destination.context, file.directoryPath, [file.blobId]);
      }
    }),
  );
}
