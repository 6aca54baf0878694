import PQueue from 'p-queue';
import { type Item, type NewItem, type TransferOptions, type Vault } from '../../lib/vault';
import type { ByteStream } from '../../ports/byte-io';
import type { Platform } from '../../ports/platform';
import { createItemPreview, isDecodableKind } from '../preview/create-item-preview';
import { describeSource, getFileModifiedAt } from './describe-source';
import { isStored, type EntryResult, type ImportEntry } from './import-entry';
import { createFolderProvider } from './import-folders';
import type { ImportJob } from './import-job';
import type { SourceMatch } from './match-source';
import type { OpenSource } from './open-source';
import { canBeRedacted, canHoldLocation } from './redaction';

interface WriterDependencies extends Pick<Platform, 'mediaDecoder' | 'sourceReader'> {
  readonly vault: Vault;
  readonly decodeConcurrency: number;
}

interface EntryWriter {
  /** Stores `source` as a new item or, given a `match`, as the new blob of its item. */
  writeEntry(
    entryIndex: number,
    source: OpenSource,
    match: SourceMatch | null,
    options: TransferOptions,
  ): Promise<void>;
  finishWriting(): Promise<void>;
}

function getReplacementResult(job: ImportJob, entry: ImportEntry, match: SourceMatch): EntryResult {
  const unrepairedStatus = isStored(entry) ? entry.status : 'skipped';
  return {
    status: match.defect === 'damaged' ? 'repaired' : unrepairedStatus,
    // Not after a second repair of one item, which could repeat without end on a failing drive.
    isRecheckDue: match.hasUncheckedItems && !job.replacedItemIds.damaged.has(match.item.id),
    // Completing the metadata would overwrite a date that the user has set.
    hasPartialMetadata: false,
  };
}

/** A replacement describes what its file does not say: Duplicates and a rebuild read that. */
function getInheritedFields(
  item: Item | undefined,
): Pick<
  NewItem['metadata'],
  'derivedFromId' | 'derivation' | 'caption' | 'keywords' | 'latitude' | 'longitude'
> {
  if (!item) return { derivedFromId: null, derivation: null };
  const { derivedFromId, derivation, caption, keywords, latitude, longitude } = item;
  return {
    derivedFromId,
    derivation,
    ...(caption !== null && { caption }),
    ...(keywords.length > 0 && { keywords }),
    ...(latitude !== null && { latitude, longitude }),
  };
}

/**
 * The next unlock re-indexes any complete blob, so its attempt has to be saved before it is
 * complete. Otherwise a resumed import would store the source again.
 */
function delayEndOfStream(content: ByteStream, saving: Promise<void>): ByteStream {
  return {
    async readBytes(target) {
      const byteCount = await content.readBytes(target);
      if (byteCount === 0) await saving;
      return byteCount;
    },
    close: () => content.close(),
  };
}

/** Writes the entries of `job`, and records each commit in it. */
export function createEntryWriter(
  { vault, mediaDecoder, sourceReader, decodeConcurrency }: WriterDependencies,
  job: ImportJob,
  hasLocationAccess: boolean,
): EntryWriter {
  const decodeQueue = new PQueue({ concurrency: decodeConcurrency });
  const getFolderId = createFolderProvider(vault, job);
  const entryIndicesByBlobId = new Map<string, number>();
  const writer = vault.createItemWriter((items) => {
    for (const item of items) {
      const entryIndex = entryIndicesByBlobId.get(item.blobId);
      if (entryIndex !== undefined) job.completeAttempt(entryIndex, item);
      entryIndicesByBlobId.delete(item.blobId);
    }
    void job.saveChanges();
  });

  return {
    async writeEntry(entryIndex, source, match, options) {
      const entry = job.getEntry(entryIndex);
      const { sidecar } = entry;
      const isSeekable = source.reader !== null && !entry.provisionalItemId;
      const fileModifiedAt =
        match?.item.fileModifiedAt ??
        (await getFileModifiedAt(sourceReader, entry.source, isSeekable, options.signal));
      const description = await describeSource(source, entry.source, { fileModifiedAt, sidecar });
      const { previewSource, hasPartialMetadata } = description;
      const { name } = entry.source;
      const metadata = { ...description.metadata, name, ...getInheritedFields(match?.item) };
      const id = vault.createId();
      const replacedItemId = match?.item.id;
      const folderId = match ? match.item.folderId : await getFolderId(entryIndex);

      const pipeResult = source.reader ? null : { provisionalItemId: id, isRecheckDue: true };
      const result: EntryResult = {
        ...(match
          ? getReplacementResult(job, entry, match)
          : { status: 'imported', hasPartialMetadata, ...pipeResult }),
        mayLackLocation:
          !hasLocationAccess && canBeRedacted(entry.source.uri) && canHoldLocation(metadata),
      };
      const defect = match?.defect ?? null;
      entryIndicesByBlobId.set(id, entryIndex);
      job.updateEntry(entryIndex, {
        attempt: { blobId: id, itemId: replacedItemId ?? id, defect, result },
      });
      const content = delayEndOfStream(description.content, job.saveChanges());

      // The URI of a provisional item's entry is a pipe that has been read.
      const preview =
        previewSource && isDecodableKind(metadata.kind) && !entry.provisionalItemId
          ? decodeQueue.add(async () =>
              options.signal?.aborted
                ? null
                : createItemPreview(mediaDecoder, previewSource, metadata.kind, metadata.mime),
            )
          : undefined;
      await writer.addItem(
        {
          id,
          metadata,
          isDeleted: sidecar?.isDeleted,
          content,
          folderId,
          replacedItemId,
          ...options,
        },
        preview,
      );
      if (job.getEntry(entryIndex).status === 'importing')
        job.setTransientStatus(entryIndex, 'written');
    },
    finishWriting: () => writer.finishWriting(),
  };
}
