import { groupBy } from '../../group-by';
import { filterInSteps } from '../../steps';
import { deleteBlobFiles } from '../format/blob/blob-files';
import {
  getPackEntryBytes,
  NO_PACK_REFERENCE,
  PACK_CAPACITY_BYTES,
  writePack,
  type PackEntry,
} from '../format/blob/pack';
import { runStepsWithReads } from '../format/drive-steps';
import { formatUtcDateTime } from '../model/date-time';
import type { BlobAddress, Item, PackReference } from '../model/entities';
import type { IndexChange, ItemPatch } from '../model/index-change';
import type { VaultCore } from '../runtime/vault-core';
import { ignoreStorageError } from '../format/vault-files';
import { readPackFields } from './read-items';

/** Items per commit. A delta that deletes or repacks this many fits in a slot's reserve. */
export const MAX_BATCH_COUNT = 200;

function splitIntoPacks(entries: readonly PackEntry[]): PackEntry[][] {
  const packs: PackEntry[][] = [];
  let freeBytes = 0;
  for (const entry of entries) {
    // Only the seek table of an item of about 100 GiB is too large; seeking works without it.
    const isTooLarge = getPackEntryBytes(entry) > PACK_CAPACITY_BYTES;
    const storedEntry = isTooLarge ? { ...entry, seekTable: null } : entry;
    const entryBytes = getPackEntryBytes(storedEntry);
    if (entryBytes === 0 || entryBytes > PACK_CAPACITY_BYTES) continue;
    if (entryBytes > freeBytes || packs[0]?.length === MAX_BATCH_COUNT) {
      packs.unshift([]);
      freeBytes = PACK_CAPACITY_BYTES;
    }
    packs[0]!.push(storedEntry);
    freeBytes -= entryBytes;
  }
  return packs;
}

/**
 * Writes `entries` to new packs, and returns a lookup of their references by blob id. Call within
 * `runWrite`, and follow with `syncBlobDirectories` and the commit.
 */
export async function storePackEntries(
  core: VaultCore,
  entries: readonly PackEntry[],
): Promise<Map<string, PackReference>> {
  const references = new Map<string, PackReference>();
  for (const packEntries of splitIntoPacks(entries)) {
    const pack = await core.allocator.allocateBlob(core.createId());
    const ranges = await core.requestRecoveryOnFailure(() =>
      writePack(core.context, pack, packEntries),
    );
    packEntries.forEach(({ blobId }, index) => {
      const packAddress = { thumbBlobId: pack.blobId, packDirectoryIndex: pack.directoryIndex };
      references.set(blobId, { ...packAddress, ...ranges[index]! });
    });
  }
  return references;
}

export async function syncBlobDirectories(
  core: VaultCore,
  references: ReadonlyMap<string, PackReference> | null,
  blobDirectoryIndices: readonly number[] = [],
): Promise<void> {
  const packDirectoryIndices = [...(references?.values() ?? [])].map(
    (reference) => reference.packDirectoryIndex,
  );
  for (const directoryIndex of new Set([...blobDirectoryIndices, ...packDirectoryIndices])) {
    const directoryPath = core.getDirectoryPath(directoryIndex);
    await ignoreStorageError(core.context.storage.syncDirectory(directoryPath), 'notFound');
  }
}

export function createReferenceChanges(
  items: readonly Item[],
  references: ReadonlyMap<string, PackReference> | null,
): IndexChange[] {
  return items.map(({ id, blobId }) => ({
    type: 'setPackReference',
    id,
    reference: references?.get(blobId) ?? NO_PACK_REFERENCE,
  }));
}

/** A damaged field is null. */
async function readPackEntries(core: VaultCore, items: readonly Item[]): Promise<PackEntry[]> {
  const thumbnails = await readPackFields(core, items, 'thumbnail');
  const seekTables = await readPackFields(core, items, 'seekTable');
  const texts = await readPackFields(core, items, 'text');
  return items.map(({ blobId }, index) => ({
    blobId,
    thumbnail: thumbnails[index] ?? null,
    seekTable: seekTables[index] ?? null,
    text: texts[index] ?? null,
  }));
}

async function replacePacks(
  core: VaultCore,
  packs: readonly BlobAddress[],
  items: readonly Item[],
): Promise<void> {
  const entries = await readPackEntries(core, items);
  // On a full drive the remaining entries are dropped, and regenerated later.
  const references = await ignoreStorageError(storePackEntries(core, entries), 'driveFull');
  await syncBlobDirectories(core, references);
  const deletedAt = formatUtcDateTime(new Date());
  await core.store.commitChanges([
    ...createReferenceChanges(items, references),
    {
      type: 'addTombstones',
      tombstones: packs.map((pack) => ({ ...pack, partCount: 1, deletedAt })),
    },
  ]);
  if (core.areFilesRetained()) return;
  for (const { blobId, directoryIndex } of packs) {
    // A pack that cannot be deleted keeps its tombstone.
    const deletion = deleteBlobFiles(core.context, core.getDirectoryPath(directoryIndex), [blobId]);
    await ignoreStorageError(
      core.requestRecoveryOnFailure(() => deletion),
      'ioError',
    );
  }
}

/** Moves the live entries of every stale pack to new packs, and deletes it. Call within `runWrite`. */
export async function rewriteStalePacks(core: VaultCore): Promise<void> {
  const { stalePacks, items } = core.store.index;
  if (stalePacks.length === 0) return;
  const stalePackIds = new Set<string | null>(stalePacks.map((pack) => pack.blobId));
  const itemsByPackId = groupBy(
    await runStepsWithReads(
      core.context.storage,
      filterInSteps(items, (item) => stalePackIds.has(item.thumbBlobId)),
    ),
    (item) => item.thumbBlobId,
  );
  const batches: { packs: BlobAddress[]; items: Item[] }[] = [];
  for (const pack of stalePacks) {
    const packItems = itemsByPackId.get(pack.blobId) ?? [];
    const [batch] = batches;
    if (batch && batch.packs.length + batch.items.length + packItems.length < MAX_BATCH_COUNT) {
      batch.packs.push(pack);
      batch.items.push(...packItems);
    } else {
      batches.unshift({ packs: [pack], items: packItems });
    }
  }
  for (const batch of batches) {
    core.throwIfCancelled();
    await core.requestRecoveryOnFailure(() => replacePacks(core, batch.packs, batch.items));
  }
}

interface PackUpdate {
  readonly item: Item;
  /** The fields to replace. The item keeps its others. */
  readonly entry: Partial<Omit<PackEntry, 'blobId'>>;
  readonly patch: ItemPatch;
}

/** Commits the new entries together with the patches. Call within `runWrite`. */
export async function updatePackEntries(
  core: VaultCore,
  updates: readonly PackUpdate[],
): Promise<void> {
  if (updates.length === 0) return;
  const items = updates.map(({ item }) => item);
  const storedEntries = await readPackEntries(core, items);
  const entries = storedEntries.map((entry, index) => ({ ...entry, ...updates[index]!.entry }));
  await core.requestRecoveryOnFailure(async () => {
    const references = await storePackEntries(core, entries);
    await syncBlobDirectories(core, references);
    await core.store.commitChanges([
      ...createReferenceChanges(items, references),
      ...updates.map(({ item, patch }): IndexChange => ({
        type: 'updateItems',
        ids: [item.id],
        patch,
      })),
    ]);
  });
  await rewriteStalePacks(core);
}
