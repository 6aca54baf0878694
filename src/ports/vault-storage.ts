import type { RandomAccessReader } from './byte-io';

export interface DirectoryEntry {
  readonly name: string;
  readonly isDirectory: boolean;
  /** 0 for a directory, and for a file whose size cannot be read. */
  readonly sizeBytes: number;
}

export interface ReadFileOptions {
  /** Read from the device instead of the page cache, where the platform allows it. */
  readonly bypassCache?: boolean;
}

export interface ReadableFile extends RandomAccessReader {
  /** Whether `bypassCache` was requested and is in effect. */
  readonly isCacheBypassed: boolean;
}

/** A read-write handle. Nothing is durable before `syncFile` resolves; `close` does not sync. */
export interface WritableFile extends RandomAccessReader {
  /** Whether the file may be renamed while open. `syncFile` then covers its new name. */
  readonly isRenamable?: boolean;
  /**
   * Writes all of `bytes` or rejects, possibly after writing a prefix. `offset` is at most the
   * current file size. The caller may reuse `bytes` once the promise settles.
   */
  writeRange(offset: number, bytes: Uint8Array): Promise<void>;
  /** Shrinks the file to `sizeBytes`. */
  truncateFile(sizeBytes: number): Promise<void>;
  syncFile(): Promise<void>;
  /** Call after the last write. Absent on Android, whose document providers cannot set it. */
  setModifiedTime?(timeMs: number): Promise<void>;
}

/**
 * A directory tree. Paths are relative and `/`-separated; `''` is the root. Every failure is a
 * `StorageError`, and `notFound` is reported only while the drive is known to be present.
 */
export interface VaultStorage {
  /** A failed listing rejects; it is never an empty array. */
  listFiles(directoryPath: string): Promise<DirectoryEntry[]>;
  readFile(path: string, options?: ReadFileOptions): Promise<ReadableFile>;
  /** Creates an empty file with exactly this name, or rejects with `alreadyExists`. */
  writeTempFile(path: string): Promise<WritableFile>;
  /** Opens an existing file for in-place writes, without truncating it. */
  openFile(path: string): Promise<WritableFile>;
  /**
   * Renames a closed or `isRenamable` file within its directory, or rejects with `alreadyExists`.
   * Until the file is synced again, a power loss can leave it empty: use `renameFileDurably`.
   */
  renameFile(path: string, newName: string): Promise<void>;
  /** Deletes a file or an empty directory. A non-empty directory rejects with `ioError`. */
  deleteFile(path: string): Promise<void>;
  /** Free bytes, or null when the platform does not report them. */
  getFreeSpace(): Promise<number | null>;
  /** Creates the directory and any missing parents. Succeeds if it exists. */
  createDirectory(directoryPath: string): Promise<void>;
  /** Makes creations, renames and deletions durable. A no-op where the platform cannot. */
  syncDirectory(directoryPath: string): Promise<void>;
}
