import { groupBy } from '../../lib/group-by';
import { visitInSlices } from '../../lib/time-slices';
import {
  MAX_ITEM_NAME_LENGTH,
  toStorableText,
  type Item,
  type Vault,
  type VaultIndex,
} from '../../lib/vault';
import { findGroupItemIds, getGroupKey } from '../takeout/repeat-entries';
import type { ImportEntry } from './import-entry';
import { createFolderFinder } from './import-folders';
import type { ImportJob } from './import-job';
import type { ContentDigest } from './open-source';

/** More items of one size are in a format of fixed size, and are compared only under one name. */
const MAX_COMPARED_ITEM_COUNT = 4;

interface SizeGroup {
  readonly itemsByHash: ReadonlyMap<string, Item[]>;
  readonly itemsByName: ReadonlyMap<string, Item[]>;
}

/** The items of a source's size that it may be the original of. */
export interface Candidates {
  /** The source is not imported again if one of these holds it. */
  readonly ownItems: readonly Item[];
  /** Other items with its hash. Entries share this array, and remove each item that they check. */
  readonly identicalItems: Item[];
  /** Other items with another hash, which may be redacted copies. */
  readonly differingItems: readonly Item[];
  /** Every item with its hash, including those that other entries check. */
  readonly sameHashItems: readonly Item[];
  /** Whether the source is skipped as a duplicate if `item` holds it. */
  readonly isDuplicateOf: (item: Item) => boolean;
  /** Reads the blob back, once for all entries. */
  readonly verifyItem: (item: Item, signal: AbortSignal) => Promise<unknown>;
}

function addBySize(itemsBySize: Map<number, Item[]>, item: Item): void {
  const items = itemsBySize.get(item.sizeBytes);
  if (items) items.push(item);
  else itemsBySize.set(item.sizeBytes, [item]);
}

function getChildKey(parentId: string | null, name: string): string {
  return `${parentId}/${name}`;
}

function getItemName({ source }: ImportEntry): string {
  return toStorableText(source.name, MAX_ITEM_NAME_LENGTH);
}

/** For each of `entryIndices` from a directory, the items in its folder with its name and size. */
async function findItemsByPath(
  index: VaultIndex,
  job: ImportJob,
  entryIndices: readonly number[],
  signal: AbortSignal,
): Promise<Map<number, Item[]>> {
  const findFolder = createFolderFinder(index.folders, job);
  const entryIndicesByKey = new Map<string, number[]>();
  await visitInSlices(entryIndices, signal, (entryIndex) => {
    const entry = job.getEntry(entryIndex);
    const folderId = entry.folderPath.length > 0 && findFolder(entry);
    if (!folderId) return;
    const key = getChildKey(folderId, getItemName(entry));
    entryIndicesByKey.set(key, [...(entryIndicesByKey.get(key) ?? []), entryIndex]);
  });

  const existingItems = new Map<number, Item[]>();
  if (entryIndicesByKey.size === 0) return existingItems;
  await visitInSlices(index.items, signal, (item) => {
    for (const entryIndex of entryIndicesByKey.get(getChildKey(item.folderId, item.name)) ?? []) {
      const { source, sidecar } = job.getEntry(entryIndex);
      if (item.deletedAt && !sidecar?.isDeleted) continue;
      if ((source.sizeBytes || item.sizeBytes) !== item.sizeBytes) continue;
      existingItems.set(entryIndex, [...(existingItems.get(entryIndex) ?? []), item]);
    }
  });
  return existingItems;
}

/** Looks up the items that `entryIndices` may match, as they were before any was imported. */
export class ExistingItems {
  private ownItems = new Map<number, Item[]>();
  /** Without the items that an entry owns, which that entry checks. */
  private readonly itemsBySize = new Map<number, Item[]>();
  private readonly excludedIds = new Set<string>();
  private readonly sizeGroups = new Map<number, SizeGroup>();
  /** The items that this job has added, in any of its runs. */
  private readonly addedIds = new Set<string | undefined>();
  /** The other items, whether or not an entry owns them. */
  private readonly earlierItemsBySize = new Map<number, Item[]>();
  private readonly earlierItemsByHash = new Map<number, Map<string, Item[]>>();
  private readonly verifications = new Map<string, Promise<unknown>>();

  static async create(
    vault: Vault,
    job: ImportJob,
    entryIndices: readonly number[],
    signal: AbortSignal,
  ): Promise<ExistingItems> {
    const existingItems = new ExistingItems(vault, job);
    await existingItems.findOwnItems(entryIndices, signal);
    const { itemsBySize, earlierItemsBySize, excludedIds, addedIds } = existingItems;
    await visitInSlices(vault.getIndex().items, signal, (item) => {
      if (item.deletedAt) return;
      if (!excludedIds.has(item.id)) addBySize(itemsBySize, item);
      if (!addedIds.has(item.id)) addBySize(earlierItemsBySize, item);
    });
    return existingItems;
  }

  private constructor(
    private readonly vault: Vault,
    private readonly job: ImportJob,
  ) {}

  private async findOwnItems(entryIndices: readonly number[], signal: AbortSignal): Promise<void> {
    const { vault, job } = this;
    const index = vault.getIndex();
    const newIndices = entryIndices.filter((entryIndex) => {
      return !job.getEntry(entryIndex).itemId && this.skipsDuplicate(entryIndex);
    });
    for (const { status, itemId, provisionalItemId } of job.getEntries()) {
      this.addedIds.add(status === 'imported' ? itemId : provisionalItemId);
    }
    this.ownItems = await findItemsByPath(index, job, newIndices, signal);
    const { excludedIds } = this;
    const groupItemIds = findGroupItemIds(job);
    await visitInSlices(entryIndices, signal, (entryIndex) => {
      const entry = job.getEntry(entryIndex);
      const joinsGroup = entry.repeatOfUri !== undefined || this.skipsDuplicate(entryIndex);
      const groupItemId = joinsGroup ? groupItemIds.get(getGroupKey(entry)) : undefined;
      const { itemId = groupItemId, provisionalItemId } = entry;
      const item = itemId && itemId !== provisionalItemId && vault.getItem(itemId);
      if (item) this.ownItems.set(entryIndex, [item]);
      if (provisionalItemId) excludedIds.add(provisionalItemId);
      for (const { id } of this.getOwnItems(entryIndex)) excludedIds.add(id);
    });
  }

  getOwnItems(entryIndex: number): readonly Item[] {
    return this.ownItems.get(entryIndex) ?? [];
  }

  /** `sizeBytes` is undefined for a pipe. */
  hasCandidates(entryIndex: number, sizeBytes: number | undefined): boolean {
    if (this.ownItems.has(entryIndex)) return true;
    if (sizeBytes === undefined) return false;
    if (this.itemsBySize.has(sizeBytes)) return true;
    return this.skipsDuplicate(entryIndex) && this.earlierItemsBySize.has(sizeBytes);
  }

  /** Those of `entryIndices` that are left when each earlier item accounts for one of its size. */
  omitProbableDuplicates(entryIndices: readonly number[]): number[] {
    const matchCounts = new Map<number, number>();
    return entryIndices.filter((entryIndex) => {
      const sizeBytes = this.job.getEntry(entryIndex).source.sizeBytes ?? 0;
      if (!this.skipsDuplicate(entryIndex) || this.ownItems.has(entryIndex)) return true;
      const matchCount = (matchCounts.get(sizeBytes) ?? 0) + 1;
      matchCounts.set(sizeBytes, matchCount);
      return matchCount > (this.earlierItemsBySize.get(sizeBytes)?.length ?? 0);
    });
  }

  getCandidates(entryIndex: number, { sizeBytes, contentHash }: ContentDigest): Candidates {
    const items = this.itemsBySize.get(sizeBytes) ?? [];
    const group = this.sizeGroups.get(sizeBytes) ?? {
      itemsByHash: groupBy(items, (item) => item.contentHash),
      itemsByName: groupBy(items, (item) => item.name),
    };
    this.sizeGroups.set(sizeBytes, group);
    const name = getItemName(this.job.getEntry(entryIndex));
    const sameNameItems = group.itemsByName.get(name) ?? [];
    const comparedItems = items.length > MAX_COMPARED_ITEM_COUNT ? sameNameItems : items;
    const earlierItemsByHash =
      this.earlierItemsByHash.get(sizeBytes) ??
      groupBy(this.earlierItemsBySize.get(sizeBytes) ?? [], (item) => item.contentHash);
    this.earlierItemsByHash.set(sizeBytes, earlierItemsByHash);
    return {
      ownItems: this.getOwnItems(entryIndex).filter((item) => item.sizeBytes === sizeBytes),
      // All empty files have one hash, so only the name identifies an original.
      identicalItems: sizeBytes === 0 ? sameNameItems : (group.itemsByHash.get(contentHash) ?? []),
      differingItems: comparedItems.filter((item) => item.contentHash !== contentHash),
      sameHashItems: earlierItemsByHash.get(contentHash) ?? [],
      isDuplicateOf: (item) =>
        this.skipsDuplicate(entryIndex) &&
        !this.addedIds.has(item.id) &&
        (sizeBytes > 0 || item.name === name),
      verifyItem: (item, signal) => this.verifyItem(item, signal),
    };
  }

  /** Spares the blob of `item` its read-back, unless that has begun. */
  markVerified({ blobId }: Item): void {
    if (!this.verifications.has(blobId)) this.verifications.set(blobId, Promise.resolve());
  }

  private skipsDuplicate(entryIndex: number): boolean {
    return this.job.getEntry(entryIndex).duplicatePolicy !== 'allow';
  }

  private verifyItem(item: Item, signal: AbortSignal): Promise<unknown> {
    const verification =
      this.verifications.get(item.blobId) ?? this.vault.verifyItem(item, { signal });
    this.verifications.set(item.blobId, verification);
    return verification;
  }
}
