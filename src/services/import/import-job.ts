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

/** `written`: the blob is on the drive and awaits its commit. `skipped`: already in its folder. */
export type ImportStatus = 'waiting' | 'importing' | 'written' | 'imported' | 'skipped' | 'failed';

export type OriginalOutcome = 'deleted' | 'notAllowed' | 'differs' | 'notInVault' | 'failed';

export interface ImportEntry extends ImportTarget {
  readonly source: SourceFile;
  readonly status: ImportStatus;
  /** True for a directory that could not be listed. */
  readonly isDirectory?: boolean;
  /** The item of the latest attempt, or the item that a skipped file matched. */
  readonly itemId?: string;
  /** Size of the item, which may differ from the size that the source reported. */
  readonly storedBytes?: number;
  /** The item's metadata came from only the start of an unseekable source. */
  readonly hasPartialMetadata?: boolean;
  /** For the user. */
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

export function hasSizeMismatch({ source, storedBytes }: ImportEntry): boolean {
  return source.sizeBytes !== null && storedBytes !== undefined && source.sizeBytes !== storedBytes;
}

/** The sources of one import and their status. It holds no key, and outlives a lock. */
export class ImportJob {
  /** Copies that failed their read-back. */
  readonly damagedItemIds = new Set<string>();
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
    return this.pendingDirectories.length > 0 || this.countEntries('waiting') > 0;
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

  markDamaged(entryIndex: number, itemId: string): void {
    this.damagedItemIds.add(itemId);
    const failureMessage = 'Its copy on the drive could not be read back.';
    this.updateEntry(entryIndex, { status: 'failed', failureMessage });
  }

  /** Queues failed sources again. Entry indices change, so the job must not be running. */
  retryFailures(): void {
    const entries = this.entries.flatMap((entry): ImportEntry[] => {
      if (entry.status !== 'failed') return [entry];
      const { source, folderId, folderPath } = entry;
      if (!entry.isDirectory) return [{ source, folderId, folderPath, status: 'waiting' }];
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
