import { createFileTracker } from '../../progress-tracker';
import { runConcurrently } from '../../run-concurrently';
import type { TaskContext } from '../maintenance/task-context';
import { createProgressHandler } from '../operations/read-items';
import type { VaultCore } from '../runtime/vault-core';
import { copyCiphertext, FILE_CONCURRENCY } from './copy-files';
import type { CopyPlan } from './copy-plan';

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
      await copyCiphertext(
        source.context,
        file,
        destination.context,
        file.directoryPath,
        handleProgress,
      );
    }),
  );
}
