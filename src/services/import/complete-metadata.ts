import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import type { MediaMetadata } from '../../lib/media/metadata/media-metadata';
import { readMediaMetadata } from '../../lib/media/metadata/read-media-metadata';
import {
  isVaultError,
  type Descriptor,
  type Item,
  type ItemPatch,
  type Vault,
} from '../../lib/vault';
import {
  createDatePatch,
  createDetailPatch,
  createItemEdits,
  hasEditedDate,
} from '../metadata/item-patches';
import { applySourceDetails, type ItemSourceDetails } from '../metadata/source-details';
import { getFileModifiedAt } from './describe-source';
import type { ImportDependencies } from './import-entries';
import type { ImportJob } from './import-job';

function createCompletionPatch(
  item: Item,
  metadata: MediaMetadata,
  descriptor: Descriptor,
): ItemPatch {
  const { capturedAt, caption, keywords, latitude, longitude, isFavorite, ...content } = metadata;
  const keepsDate = capturedAt === item.capturedAt || hasEditedDate(item, descriptor);
  return {
    ...content,
    ...createDetailPatch(item, metadata, descriptor),
    ...(!keepsDate && createDatePatch(capturedAt)),
  };
}

/** An unseekable source is seekable once stored, which reaches the metadata at its end. */
async function completePartialMetadata(
  vault: Vault,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  for (const entryIndex of job.findEntryIndices((entry) => entry.hasPartialMetadata)) {
    throwIfAborted(signal);
    const { itemId, source, sidecar } = job.getEntry(entryIndex);
    const item = itemId && vault.getItem(itemId);
    if (!item) continue;
    try {
      const descriptor = await vault.readDescriptor(item);
      const metadata = await runAndClose(await vault.openItem(item), (reader) =>
        readMediaMetadata(reader, source.name, { fileModifiedAt: item.fileModifiedAt, sidecar }),
      );
      await vault.commitEdits(() =>
        createItemEdits(vault, item.id, (current) =>
          createCompletionPatch(current, metadata, descriptor),
        ),
      );
    } catch (error) {
      if (!isVaultError(error, 'blobDamaged')) throw error;
      job.markDamaged(entryIndex);
    }
    job.updateEntry(entryIndex, { hasPartialMetadata: false });
  }
}

/** The original of an item that the vault already had may be deleted next, with its only date. */
async function completeExistingItems(
  { vault, sourceReader }: ImportDependencies,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  const sources: ItemSourceDetails[] = [];
  for (const { status, itemId = '', source, sidecar } of job.getEntries()) {
    const item = status === 'skipped' || status === 'repaired' ? vault.getItem(itemId) : undefined;
    if (!item || (item.fileModifiedAt !== null && !sidecar)) continue;
    const fileModifiedAt =
      item.fileModifiedAt ?? (await getFileModifiedAt(sourceReader, source, false, signal));
    sources.push({ itemId, fileModifiedAt, sidecar });
  }
  await applySourceDetails(vault, sources, signal);
}

/** Adds to the job's items what could not be committed with their content. */
export async function completeMetadata(
  dependencies: ImportDependencies,
  job: ImportJob,
  signal: AbortSignal,
): Promise<void> {
  await completePartialMetadata(dependencies.vault, job, signal);
  await completeExistingItems(dependencies, job, signal);
}
