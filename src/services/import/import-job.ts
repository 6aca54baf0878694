import type { Item } from '../../lib/vault';
import type { SourceDirectory, SourceFile } from '../../ports/source-files';
import { createStore } from '../store';

/** Where a source goes: the folders named by `folderPath`, below `folderId`. */
export interface ImportTarget {
  readonly folderId: string | null;
  /** Empty for a source that was picked itself, rather than found in a directory. */
  readonly folderPath: readonly string[];
}

export interface DirectoryRequest extends ImportTarget {
  readonly source: SourceDirectory;
}

/**
 * `written`: the blob is on the drive and awaits its commit. `repaired`: it replaced the blob of a
 * damaged item. `skipped`: the vault already had its item.
 */
export type ImportStatus =
  'waiting' | 'importing' | 'written' | 'imported' | 'repaired' | 'skipped' | 'failed';

export type OriginalOutcome =
  'deleted' | 'notOnPhone' | 'notAllowed' | 'differs' | 'notInVault' | 'failed';

/** Why an item's blob is replaced. `redacted`: Android zeroed its location as it was read. */
export type ItemDefect = 'damaged' | 'redacted';

/** The members of an entry that change when its source is stored. */
export interface EntryResult {
  readonly status: ImportStatus;
  /** The item that holds the source's content. */
  readonly itemId?: string;
  /** The item's metadata came from only the start of an unseekable source. */
  readonly hasPartialMetadata?: boolean;
  /** A photo or video that was read without location access. */
  readonly mayLackLocation?: boolean;
  /** The source is stored, and is to be compared with the vault's items again. */
  readonly isRecheckDue?: boolean;
  /**
   * A pipe may be readable only once, so it is stored first and this item is compared instead.
   * The item is deleted if it repairs another.
   */
  readonly provisionalItemId?: string;
}

/** A blob that is being written, and what its commit will mean. */
interface ImportAttempt {
  readonly blobId: string;
  readonly itemId: string;
  /** Null for a new item. */
  readonly defect: ItemDefect | null;
  readonly result: EntryResult;
}

export interface ImportEntry extends ImportTarget, EntryResult {
  readonly source: SourceFile;
  /** True for a directory that could not be listed. */
  readonly isDirectory?: boolean;
  /** `source.sizeBytes` dates from before a failure. */
  readonly isSizeStale?: boolean;
  readonly attempt?: ImportAttempt;
  /** Size of the item, which may differ from the size that the source reported. */
  readonly storedBytes?: number;
  /** For the user. An entry that is stored has one if its recheck failed. */
  readonly failureMessage?: string;
  readonly originalOutcome?: OriginalOutcome;
}

export interface DirectoryScan {
  readonly entries: ImportEntry[];
  readonly emptyFolders: ImportTarget[];
}

export interface ImportRequest {
  readonly folderId: string | null;
  readonly files?: readonly SourceFile[];
  readonly directories?: readonly SourceDirectory[];
}

export function isStored({ status }: ImportEntry): boolean {
  return status === 'imported' || status === 'repaired' || status === 'skipped';
}

export function isPending({ status, isRecheckDue = false }: ImportEntry): boolean {
  return status === 'waiting' || isRecheckDue;
}

export function hasSizeMismatch({ source, storedBytes }: ImportEntry): boolean {
  return source.sizeBytes !== null && storedBytes !== undefined && source.sizeBytes !== storedBytes;
}

/** The sources of one import and their status. It holds no key, and outlives a lock. */
export class ImportJob {
  hasFailedReadBack = false;
  readonly replacedItemIds: Readonly<Record<ItemDefect, Set<string>>> = {
    damaged: new Set(),
    redacted: new Set(),
  };
  /** Directories without files, whose folders have not been created yet. */
  readonly pendingFolders = new Set<ImportTarget>();
  /** Elements are replaced in place, since a copy per update would be quadratic. */
  private entries: ImportEntry[] = [];
  private pendingDirectories: DirectoryRequest[] = [];
  private readonly statusCounts = new Map<ImportStatus, number>();
  private readonly revision = createStore(0);
  readonly subscribe = this.revision.subscribe;

  /** The array's identity changes only when entries are added or removed. */
  getEntries(): readonly ImportEntry[] {
    return this.entries;
  }

  getEntry(entryIndex: number): ImportEntry {
    const entry = this.entries[entryIndex];
    if (!entry) throw new RangeError(`entryIndex ${entryIndex} is out of range`);
    return entry;
  }

  findEntryIndices(predicate: (entry: ImportEntry) => boolean | undefined): number[] {
    return this.entries.flatMap((entry, entryIndex) => (predicate(entry) ? entryIndex : []));
  }

  countEntries(...statuses: ImportStatus[]): number {
    return statuses.reduce((sum, status) => sum + (this.statusCounts.get(status) ?? 0), 0);
  }

  getPendingDirectory(): DirectoryRequest | undefined {
    return this.pendingDirectories[0];
  }

  hasPendingWork(): boolean {
    return this.pendingDirectories.length > 0 || this.entries.some(isPending);
  }

  addRequest({ folderId, files = [], directories = [] }: ImportRequest): void {
    const target = { folderId, folderPath: [] };
    for (const source of directories) this.pendingDirectories.push({ ...target, source });
    this.addEntries(files.map((source) => ({ ...target, source, status: 'waiting' })));
  }

  /** Replaces the result of `getPendingDirectory` with what was found in it. */
  completeDirectory({ entries, emptyFolders }: DirectoryScan): void {
    this.pendingDirectories.shift();
    for (const folder of emptyFolders) this.pendingFolders.add(folder);
    this.addEntries(entries);
  }

  updateEntry(entryIndex: number, patch: Partial<ImportEntry>): void {
    const entry = this.getEntry(entryIndex);
    this.adjustCount(entry.status, -1);
    this.adjustCount(patch.status ?? entry.status, 1);
    this.entries[entryIndex] = { ...entry, ...patch };
    this.notifyListeners();
  }

  /** Has no effect unless `item` holds the blob of the entry's attempt. */
  completeAttempt(entryIndex: number, item: Item): void {
    const { attempt } = this.getEntry(entryIndex);
    if (attempt?.blobId !== item.blobId) return;
    if (attempt.defect) this.replacedItemIds[attempt.defect].add(item.id);
    const patch = { ...attempt.result, itemId: item.id, storedBytes: item.sizeBytes };
    this.updateEntry(entryIndex, { ...patch, attempt: undefined });
  }

  markDamaged(entryIndex: number): void {
    this.hasFailedReadBack = true;
    this.updateEntry(entryIndex, {
      status: 'failed',
      failureMessage: 'Its copy on the drive could not be read back.',
      mayLackLocation: false,
      isRecheckDue: false,
    });
  }

  /** Queues the entries whose copies may need replacing, now that locations can be read. */
  queueLocationRechecks(): void {
    this.entries.forEach(({ mayLackLocation, failureMessage }, entryIndex) => {
      if (mayLackLocation && !failureMessage) this.updateEntry(entryIndex, { isRecheckDue: true });
    });
  }

  /** Queues failed sources again. Entry indices change, so the job must not be running. */
  retryFailures(): void {
    const entries = this.entries.flatMap((entry): ImportEntry[] => {
      if (!entry.failureMessage) return [entry];
      if (isStored(entry)) return [{ ...entry, failureMessage: undefined, isRecheckDue: true }];
      const { source, folderId, folderPath, itemId } = entry;
      if (!entry.isDirectory)
        return [{ source, folderId, folderPath, itemId, status: 'waiting', isSizeStale: true }];
      this.pendingDirectories.push({ source, folderId, folderPath });
      return [];
    });
    this.entries = [];
    this.statusCounts.clear();
    this.addEntries(entries);
  }

  private addEntries(entries: readonly ImportEntry[]): void {
    for (const { status } of entries) this.adjustCount(status, 1);
    this.entries = this.entries.concat(entries);
    this.notifyListeners();
  }

  private adjustCount(status: ImportStatus, difference: number): void {
    this.statusCounts.set(status, this.countEntries(status) + difference);
  }

  private notifyListeners(): void {
    this.revision.setState(this.revision.getState() + 1);
  }
}
