import { writeTemporaryCopy } from '../../lib/vault/backup/copy-files';
import type { CopyPlan } from '../../lib/vault/backup/copy-plan';
import { publishBlobFiles } from '../../lib/vault/format/blob/blob-files';
import { createProgressHandler } from '../../lib/vault/operations/read-items';
import type { VaultCore } from '../../lib/vault/runtime/vault-core';
import { createFileTracker } from '../../lib/progress-tracker';
import { runConcurrently } from '../../lib/run-concurrently';
import type { OperationContext } from '../session/vault-session';

/** Lets one file be read while another is synced. */
const FILE_CONCURRENCY = 3;

export const PACK_LABEL = 'Thumbnails';

/** Copies ciphertext. A file that the source cannot read is left out, and fails verification. */
export async function copyMissingFiles(
  source: VaultCore,
  destination: VaultCore,
  { missingFiles }: CopyPlan,
  context: OperationContext,
): Promise<void> {
  const trackFile = createFileTracker(missingFiles, context);
  await runConcurrently(missingFiles, FILE_CONCURRENCY, (file) =>
    trackFile(
      { name: file.item?.name ?? PACK_LABEL, sizeBytes: file.sizeBytes },
      async (onProgress) => {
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
      },
    ),
  );
}
