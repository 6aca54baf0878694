import { isDocumentName } from '../../lib/takeout/takeout-document';
import type { Item } from '../../lib/vault';
import type { SourceDirectory } from '../../ports/source-files';
import { createStore } from '../store';
import {
  isInFlight,
  isPending,
  isStored,
  type DirectoryScan,
  type ImportChange,
  type ImportEntry,
  type ImportRequest,
  type ImportStatus,
  type ImportTarget,
  type ItemDefect,
  type ItemLink,
} from './import-entry';

/** Bounds the work that a killed process repeats, and the time to encode one batch. */
const MAX_UNSAVED_CHANGE_COUNT = 200;

interface PendingDirectory extends ImportTarget {
  readonly source: SourceDirectory;
  readonly ancestorUris: readonly string[];
}

export interface TrackedDirectory {
  readonly sourceId: string;
  readonly directory: SourceDirectory;
  /** The parent of the directory's folder. */
  readonly folderId: string | null;
}

/** The sources of one import and their status. */
export class ImportJob {
  hasFailedReadBack = false;
  readonly replacedItemIds: Readonly<Record<ItemDefect, Set<string>>> = {
    damaged: new Set(),
    redacted: new Set(),
  };
  /** Directories without files, whose folders have not been created yet. */
  pendingFolders: ImportTarget[] = [];
  /** The folder of each directory, by path key. */
  readonly folderIds = new Map<string, string>();
  /** Files were found, or are tried again, since sidecars were last matched. */
  hasUnplannedEntries = false;
  pendingLinks: readonly ItemLink[] = [];
  /** By archive URI, system files included. */
  readonly archiveFileCounts = new Map<string, number>();
  /** By source id. */
  readonly trackedDirectories = new Map<string, TrackedDirectory>();
  /** Changed in place, since a copy per update would be quadratic. */
  private entries: ImportEntry[] = [];
  /** A stack, for a depth-first scan. */
  private readonly pendingDirectories: PendingDirectory[] = [];
  private readonly statusCounts = new Map<ImportStatus, number>();
  private readonly unsavedChanges: ImportChange[] = [];
  private lastSave = Promise.resolve();
  private readonly revision = createStore(0);
  readonly subscribe = this.revision.subscribe;

  /** `onSave` receives the changes that a later job takes as `savedChanges`. It must not reject. */
  constructor(
    savedChanges: readonly ImportChange[] = [],
    private readonly onSave?: (changes: ImportChange[]) => Promise<void>,
  ) {
    for (const change of savedChanges) this.applyChange(change);
  }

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

  getPendingDirectory(): SourceDirectory | undefined {
    return this.pendingDirectories.at(-1)?.source;
  }

  /** Where the folder of `getPendingDirectory` goes. */
  getPendingTarget(): ImportTarget | undefined {
    return this.pendingDirectories.at(-1);
  }

  hasPendingWork(): boolean {
    return this.pendingDirectories.length > 0 || this.entries.some(isPending);
  }

  addRequest(request: ImportRequest): void {
    this.commitChange({ type: 'addRequest', request });
  }

  /** Replaces the result of `getPendingDirectory` with what was found in it. */
  completeDirectory(scan: DirectoryScan): void {
    this.commitChange({ type: 'completeDirectory', scan });
  }

  setFolder(pathKey: string, folderId: string): void {
    if (this.folderIds.get(pathKey) === folderId) return;
    this.commitChange({ type: 'setFolder', pathKey, folderId });
  }

  /** Replaces `pendingLinks`, and clears `hasUnplannedEntries`. */
  setLinks(links: readonly ItemLink[]): void {
    this.commitChange({ type: 'setLinks', links });
  }

  clearPendingFolders(): void {
    this.commitChange({ type: 'clearPendingFolders' });
  }

  /** Queues failed sources again. Entry indices change, so the job must not be running. */
  retryFailures(): void {
    this.commitChange({ type: 'retryFailures' });
  }

  /** Not saved: in a restored job, an entry that was in flight is waiting. */
  setTransientStatus(entryIndex: number, status: 'waiting' | 'importing' | 'written'): void {
    this.setEntry(entryIndex, { ...this.getEntry(entryIndex), status });
    this.notifyListeners();
  }

  updateEntry(entryIndex: number, patch: Partial<ImportEntry>): void {
    const { source, folderId, folderPath, ...state } = { ...this.getEntry(entryIndex), ...patch };
    this.commitChange({ type: 'setEntry', entryIndex, sizeBytes: source.sizeBytes, state });
  }

  /** Has no effect unless `item` holds the blob of the entry's attempt. */
  completeAttempt(entryIndex: number, { id: itemId, blobId, sizeBytes }: Item): void {
    const { attempt } = this.getEntry(entryIndex);
    if (attempt?.blobId !== blobId) return;
    const { defect, result } = attempt;
    if (defect) this.commitChange({ type: 'addReplacement', defect, itemId });
    this.updateEntry(entryIndex, { ...result, itemId, storedBytes: sizeBytes, attempt: undefined });
  }

  markDamaged(entryIndex: number): void {
    this.updateEntry(entryIndex, {
      status: 'failed',
      failureCode: 'copyUnreadable',
      mayLackLocation: false,
      isRecheckDue: false,
    });
  }

  /** Queues the entries whose copies may need replacing, now that locations can be read. */
  queueLocationRechecks(): void {
    this.entries.forEach(({ mayLackLocation, failureCode }, entryIndex) => {
      if (mayLackLocation && !failureCode) this.updateEntry(entryIndex, { isRecheckDue: true });
    });
  }

  /** Call when a run has ended, however it did. */
  resetInFlightEntries(): void {
    for (const entryIndex of this.findEntryIndices(isInFlight)) {
      this.setTransientStatus(entryIndex, 'waiting');
    }
  }

  /** Resolves when every change so far is saved. */
  saveChanges(): Promise<void> {
    const changes = this.unsavedChanges.splice(0);
    if (this.onSave && changes.length > 0) this.lastSave = this.onSave(changes);
    return this.lastSave;
  }

  private commitChange(change: ImportChange): void {
    this.applyChange(change);
    if (this.unsavedChanges.push(change) >= MAX_UNSAVED_CHANGE_COUNT) void this.saveChanges();
    this.notifyListeners();
  }

  private applyChange(change: ImportChange): void {
    switch (change.type) {
      case 'addRequest': {
        const {
          folderId,
          duplicatePolicy,
          tracking,
          files = [],
          directories = [],
        } = change.request;
        const target = { folderId, folderPath: [], duplicatePolicy, tracking };
        const fileTarget = { ...target, duplicatePolicy: duplicatePolicy ?? 'allow' };
        for (const source of files) this.addEntry({ ...fileTarget, source, status: 'waiting' });
        // Only picked files ask: an archive that was picked with them skips, as a directory does.
        const directoryPolicy = duplicatePolicy === 'ask' ? 'skip' : duplicatePolicy;
        for (const source of directories)
          this.queueDirectory({ ...target, duplicatePolicy: directoryPolicy }, source);
        for (const { uri, fileCount } of change.request.archives ?? [])
          this.archiveFileCounts.set(uri, fileCount);
        if (tracking && directories[0]) {
          const { sourceId } = tracking;
          this.trackedDirectories.set(sourceId, { sourceId, directory: directories[0], folderId });
        }
        return;
      }
      case 'completeDirectory':
        return this.addScan(this.pendingDirectories.pop()!, change.scan);
      case 'setEntry': {
        const { entryIndex, sizeBytes, state } = change;
        const { source, folderId, folderPath } = this.getEntry(entryIndex);
        this.hasFailedReadBack ||= state.failureCode === 'copyUnreadable';
        const entry = { ...state, folderId, folderPath, source: { ...source, sizeBytes } };
        return this.setEntry(entryIndex, entry);
      }
      case 'setFolder':
        return void this.folderIds.set(change.pathKey, change.folderId);
      case 'addReplacement':
        return void this.replacedItemIds[change.defect].add(change.itemId);
      case 'setLinks':
        this.hasUnplannedEntries = false;
        return void (this.pendingLinks = change.links);
      case 'clearPendingFolders':
        return void (this.pendingFolders = []);
      case 'retryFailures':
        return this.requeueFailures();
    }
  }

  private addScan({ ancestorUris, ...directory }: PendingDirectory, scan: DirectoryScan): void {
    if (!scan) return;
    const { uri, name } = directory.source;
    if ('failureCode' in scan) {
      const source = { uri, name, sizeBytes: null };
      return this.addEntry({ ...directory, ...scan, source, isDirectory: true, status: 'failed' });
    }
    const { folderId, duplicatePolicy, tracking } = directory;
    const target = {
      folderId,
      folderPath: [...directory.folderPath, name],
      duplicatePolicy,
      tracking,
    };
    this.hasUnplannedEntries ||= scan.files.length > 0;
    if (scan.files.length + scan.directories.length === 0) this.pendingFolders.push(target);
    for (const source of scan.files) this.addEntry({ ...target, source, status: 'waiting' });
    const child = { ...target, ancestorUris: [...ancestorUris, uri] };
    for (const source of [...scan.directories].reverse()) {
      const isLoop = child.ancestorUris.includes(source.uri);
      if (!isLoop) this.pendingDirectories.push({ ...child, source });
    }
  }

  private requeueFailures(): void {
    const { entries } = this;
    if (!entries.some(({ failureCode }) => failureCode)) return;
    this.entries = [];
    this.statusCounts.clear();
    for (const { failureCode, ...entry } of entries) {
      const { source, folderId, folderPath, duplicatePolicy, tracking, itemId, sidecar } = entry;
      const target = { folderId, folderPath, duplicatePolicy, tracking };
      if (!failureCode) this.addEntry(entry);
      else if (isStored(entry)) this.addEntry({ ...entry, isRecheckDue: true });
      else if (entry.isDirectory) this.queueDirectory(target, source);
      else {
        const state = { itemId, sidecar, repeatOfUri: entry.repeatOfUri, isSizeStale: true };
        this.addEntry({ ...target, ...state, source, status: 'waiting' });
        this.hasUnplannedEntries ||= isDocumentName(source.name);
      }
    }
  }

  private queueDirectory(target: ImportTarget, source: SourceDirectory): void {
    this.pendingDirectories.unshift({ ...target, source, ancestorUris: [] });
  }

  private addEntry(entry: ImportEntry): void {
    this.setEntry(this.entries.length, entry);
  }

  private setEntry(entryIndex: number, entry: ImportEntry): void {
    const previousEntry = this.entries[entryIndex];
    if (previousEntry) this.adjustCount(previousEntry.status, -1);
    this.adjustCount(entry.status, 1);
    this.entries[entryIndex] = entry;
  }

  private adjustCount(status: ImportStatus, difference: number): void {
    this.statusCounts.set(status, (this.statusCounts.get(status) ?? 0) + difference);
  }

  private notifyListeners(): void {
    this.revision.setState(this.revision.getState() + 1);
  }
}
