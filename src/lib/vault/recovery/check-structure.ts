import { getPartIds } from '../format/blob/blob-files';
import { getBlobLayout, getPartBytes } from '../format/blob/blob-layout';
import { getPackEndOffset, isPack } from '../format/blob/pack';
import { summarizeBlob } from '../format/blob/summarize-blob';
import type { Item } from '../model/entities';
import { readHeader } from '../format/header/read-header';
import { verifySlot } from '../format/index/slot-reader';
import { createProgressHandler } from '../operations/read-items';
import type { VaultCore } from '../runtime/vault-core';
import { catchVaultError } from '../model/vault-error';
import {
  BLOBS_DIRECTORY,
  HEADER_FILE,
  ignoreStorageError,
  KEY_RECORD_FILES,
  SLOT_FILES,
} from '../format/vault-files';
import {
  type BlobListing,
  groupUnknownFiles,
  listBlobFiles,
  type ListedBlob,
} from './blob-listing';
import { createDirectoryScanner } from './scan-directories';

export interface StructureReport {
  readonly isIndexLost: boolean;
  /** Those of `header`, `index-0` and `index-1` that are missing or damaged. */
  readonly damagedFiles: readonly string[];
  /** Items with a file that is missing or has the wrong size. */
  readonly damagedItems: readonly Item[];
  /** Items whose thumbnail or stored text is damaged. */
  readonly damagedThumbnailItems: readonly Item[];
  /** Intact item blobs that are not in the index yet. */
  readonly unindexedCount: number;
  /** Unreferenced blobs that give `ioError`, and may be intact items. */
  readonly unreadableCount: number;
  /** Unreferenced `.bin` files that do not authenticate. */
  readonly unrecognizedBlobs: readonly ListedBlob[];
}

/** Files whose key record or status block must be written again. */
export async function findDamagedHeaderFiles(core: VaultCore): Promise<readonly string[]> {
  const header = await catchVaultError(readHeader(core.context, true), 'keyRecordsLost', null);
  if (header?.state !== 'ready') return KEY_RECORD_FILES;
  return [...new Set([...(header.isStatusValid ? [] : [HEADER_FILE]), ...header.outdatedFiles])];
}

/** Those of `header` and the slots that are missing, damaged or unreadable. */
export async function findDamagedFiles(core: VaultCore): Promise<string[]> {
  const damagedFiles = new Set(await findDamagedHeaderFiles(core));
  const { generation } = core.store.index;
  for (const path of SLOT_FILES) {
    const hasGeneration = (expectedGeneration: number): Promise<boolean | null> =>
      ignoreStorageError(verifySlot(core.context, path, expectedGeneration), 'ioError');
    // An interrupted commit leaves one slot a generation behind, which is not damage.
    if (!(await hasGeneration(generation)) && !(await hasGeneration(generation - 1))) {
      damagedFiles.add(path);
    }
  }
  return [...damagedFiles].sort();
}

function hasExpectedFiles(core: VaultCore, item: Item, listing: BlobListing | undefined): boolean {
  const { context } = core;
  const layout = getBlobLayout(context.limits, item);
  return getPartIds(context, item.blobId, layout.partCount).every(
    (id, partIndex) =>
      listing?.get(id)?.sizeBytes === getPartBytes(context.limits, layout, partIndex),
  );
}

export async function findIncompleteItems(
  core: VaultCore,
  items: readonly Item[],
  signal?: AbortSignal,
): Promise<Item[]> {
  const listings = new Map<number, BlobListing>();
  for (const directoryIndex of new Set(items.map((item) => item.blobDirectoryIndex))) {
    core.throwIfCancelled(signal);
    const path = core.getDirectoryPath(directoryIndex);
    listings.set(directoryIndex, await listBlobFiles(core.context.storage, path));
  }
  return items.filter(
    (item) => !hasExpectedFiles(core, item, listings.get(item.blobDirectoryIndex)),
  );
}

/** For a directory whose commit both slots have lost. Repair adds it to the index. */
async function countItemBlobs(
  { context }: VaultCore,
  directoryPath: string,
  onProgress: (byteCount: number) => void,
): Promise<number> {
  const listing = await listBlobFiles(context.storage, directoryPath);
  let blobCount = 0;
  for (const blob of groupUnknownFiles(context, directoryPath, listing)) {
    if (blob.isUnfinished) continue;
    const summary = summarizeBlob(context, blob, blob.sizeBytes, onProgress);
    if (await ignoreStorageError(summary, 'ioError')) blobCount++;
  }
  return blobCount;
}

/** Checks the header, both slots, and the presence and size of every blob. Writes nothing. */
export function checkStructure(core: VaultCore, signal?: AbortSignal): Promise<StructureReport> {
  return core.runExclusive(async () => {
    const { context, store } = core;
    const isIndexLost = store.loadState === 'damaged';
    if (!isIndexLost) await core.waitUntilLoaded();
    const damagedFiles = await findDamagedFiles(core);

    const checkCancellation = createProgressHandler(core, { signal });
    const scanDirectory = await createDirectoryScanner(core, { shouldProbeKnownFiles: true });
    const directoryCount = isIndexLost ? 0 : store.index.properties.overflowDirectoryIds.length + 1;
    const listings: BlobListing[] = [];
    const unrecognizedBlobs: ListedBlob[] = [];
    let unindexedCount = 0;
    let unreadableCount = 0;
    for (let directoryIndex = 0; directoryIndex < directoryCount; directoryIndex++) {
      core.throwIfCancelled(signal);
      const scan = await ignoreStorageError(scanDirectory(directoryIndex), 'ioError');
      if (!scan) continue;
      const { listing, orphans, unknownDirectoryIds } = scan;
      listings[directoryIndex] = listing;
      // A later release may reference files in ways that this one does not know.
      if (!store.isWritable) continue;
      for (const id of unknownDirectoryIds) {
        unindexedCount += await countItemBlobs(core, `${BLOBS_DIRECTORY}/${id}`, checkCancellation);
      }
      for (const orphan of orphans.filter(({ isUnfinished }) => !isUnfinished)) {
        const classifyOrphan = async (): Promise<void> => {
          if (await isPack(context, orphan)) return;
          if (await summarizeBlob(context, orphan, orphan.sizeBytes, checkCancellation))
            unindexedCount++;
          else unrecognizedBlobs.push(orphan);
        };
        // A file that could not be read may be intact, so it is never offered for deletion.
        if (orphan.isUnreadable || (await ignoreStorageError(classifyOrphan(), 'ioError')) === null)
          unreadableCount++;
      }
    }

    const { items } = store.index;
    return {
      isIndexLost,
      damagedFiles,
      damagedItems: items.filter(
        (item) => !hasExpectedFiles(core, item, listings[item.blobDirectoryIndex]),
      ),
      damagedThumbnailItems: items.filter((item) => {
        const pack = listings[item.packDirectoryIndex]?.get(item.thumbBlobId ?? '');
        return getPackEndOffset(item) > (pack?.sizeBytes ?? 0);
      }),
      unindexedCount,
      unreadableCount,
      unrecognizedBlobs,
    };
  });
}
