import PQueue from 'p-queue';
import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { estimateStoredBytes } from '../../lib/vault/blob/blob-layout';
import type { Item } from '../../lib/vault/entities';
import type { TransferOptions, Vault } from '../../lib/vault/vault';
import type { Platform } from '../../ports/platform';
import { checkFreeSpace } from '../free-space';
import { createItemPreview, isDecodableKind } from '../preview/create-item-preview';
import { createFileTracker } from '../progress-tracker';
import { runConcurrently } from '../run-concurrently';
import type { OperationContext } from '../session/vault-session';
import { describeSource } from './describe-source';
import { findExistingItems } from './existing-items';
import type { ImportJob } from './import-job';
import { hashSource, openSource } from './open-source';
import { SourceError } from './source-error';

/** While one file is opened, described or decoded, others keep the drive's queue filled. */
const FILE_CONCURRENCY = 4;
const DECODE_CONCURRENCY = 2;
/** Larger files are written one at a time: one fills the queue, and interleaving fragments FAT. */
const LARGE_FILE_BYTES = 32 * 1024 * 1024;

export interface ImportDependencies extends Pick<
  Platform,
  'sodium' | 'sourceReader' | 'mediaDecoder'
> {
  readonly vault: Vault;
}

export function markImported(job: ImportJob, entryIndex: number, item: Item): void {
  job.updateEntry(entryIndex, { status: 'imported', storedBytes: item.sizeBytes });
}

/** Imports the job's waiting entries. What was written is committed even if this rejects. */
export async function importEntries(
  dependencies: ImportDependencies,
  job: ImportJob,
  context: OperationContext,
): Promise<void> {
  const { vault, sourceReader, mediaDecoder } = dependencies;
  const { signal } = context;
  const entryIndices = job.findEntryIndices(({ status }) => status === 'waiting');
  const existingItems = findExistingItems(vault.getIndex(), job, entryIndices);
  const requiredBytes = entryIndices
    .filter((entryIndex) => !existingItems.has(entryIndex))
    .map((entryIndex) => estimateStoredBytes(job.getEntry(entryIndex).source.sizeBytes ?? 0))
    .reduce((sum, sizeBytes) => sum + sizeBytes, 0);
  await checkFreeSpace(vault.storage, requiredBytes);

  const sources = entryIndices.map((entryIndex) => job.getEntry(entryIndex).source);
  const trackFile = createFileTracker(sources, context);
  const decodeQueue = new PQueue({ concurrency: DECODE_CONCURRENCY });
  const largeFileQueue = new PQueue({ concurrency: 1 });
  const uncommittedEntries = new Map<string, number>();
  const writer = vault.createItemWriter((items) => {
    for (const item of items) {
      const entryIndex = uncommittedEntries.get(item.id);
      if (entryIndex !== undefined) markImported(job, entryIndex, item);
      uncommittedEntries.delete(item.id);
    }
  });

  async function skipIfPresent(entryIndex: number, options: TransferOptions): Promise<boolean> {
    const candidates = existingItems.get(entryIndex);
    if (!candidates) return false;
    const contentHash = await hashSource(
      dependencies,
      job.getEntry(entryIndex).source.uri,
      options,
    );
    const item = candidates.find((candidate) => candidate.contentHash === contentHash);
    // The user may have deleted the item since the import started.
    if (!item || vault.getItem(item.id)?.deletedAt !== null) return false;
    job.updateEntry(entryIndex, {
      status: 'skipped',
      itemId: item.id,
      storedBytes: item.sizeBytes,
    });
    return true;
  }

  async function writeEntry(entryIndex: number, options: TransferOptions): Promise<void> {
    const entry = job.getEntry(entryIndex);
    const { uri, name } = entry.source;
    await runAndClose(await openSource(sourceReader, uri, signal), async (source) => {
      const description = await describeSource(source, entry.source);
      const { content, previewSource, hasPartialMetadata } = description;
      const metadata = { ...description.metadata, name, derivedFromId: null, derivation: null };
      const target = { folderId: entry.folderId, subfolderPath: entry.folderPath };
      const id = vault.createId();
      uncommittedEntries.set(id, entryIndex);
      job.updateEntry(entryIndex, { itemId: id, hasPartialMetadata });

      const preview =
        previewSource && isDecodableKind(metadata.kind)
          ? decodeQueue.add(async () =>
              signal.aborted ? null : createItemPreview(mediaDecoder, previewSource, metadata.kind),
            )
          : undefined;
      await writer.addItem({ id, metadata, content, ...target, ...options }, preview);
      if (uncommittedEntries.has(id)) job.updateEntry(entryIndex, { status: 'written' });
    });
  }

  async function importEntry(entryIndex: number): Promise<void> {
    throwIfAborted(signal);
    const { source } = job.getEntry(entryIndex);
    job.updateEntry(entryIndex, { status: 'importing' });
    try {
      await trackFile(source, async (onProgress) => {
        if (await skipIfPresent(entryIndex, { signal, onProgress })) return;
        const writeSource = (): Promise<void> => writeEntry(entryIndex, { signal, onProgress });
        const isLarge = (source.sizeBytes ?? 0) > LARGE_FILE_BYTES;
        await (isLarge ? largeFileQueue.add(writeSource) : writeSource());
      });
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      job.updateEntry(entryIndex, { status: 'failed', failureMessage: error.message });
    }
  }

  try {
    await runConcurrently(entryIndices, FILE_CONCURRENCY, importEntry);
  } finally {
    await writer.finishWriting();
  }
}
