import type { StorageLocation } from './volume-monitor';

interface ProcessExit {
  readonly timestampMs: number;
  readonly reason: string;
  /** The exit code, or the number of the signal. */
  readonly status: number;
  /** Android's process importance: 100 is the foreground. */
  readonly importance: number;
  /** The last sample of memory use, or 0. */
  readonly pssKib: number;
}

/** What the self-test and the problem report read. No result holds a name, path or serial number. */
export interface Diagnostics {
  /** The model and the system's versions, by field name. */
  getSystemInfo(): Readonly<Record<string, string | number>>;
  /** Why this app's earlier processes ended, most recent first. */
  listProcessExits(): Promise<ProcessExit[]>;
  /** The files in the app's cache, other than copies of its own assets. */
  countCacheFiles(): Promise<number>;
  /** Whether the entries of a granted, non-empty directory can be opened without listing it. */
  hasPathDocumentIds(location: StorageLocation): Promise<boolean>;
}
