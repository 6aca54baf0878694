import type { ByteStream, RandomAccessReader } from './byte-io';
import type { Unsubscribe } from './unsubscribe';

/** A file outside the vault. `name` is untrusted text, never a path. */
export interface SourceFile {
  readonly uri: string;
  readonly name: string;
  /** As reported by the provider: null if unknown, and possibly wrong. */
  readonly sizeBytes: number | null;
  /** Unix time, or null if unknown. Every listing has it; a picked or shared file may lack it. */
  readonly modifiedAtMs?: number | null;
}

/** A directory outside the vault. Its grant is one of `TemporaryGrants`, and survives a restart. */
export interface SourceDirectory {
  readonly uri: string;
  readonly name: string;
}

export interface SourceListing {
  readonly files: SourceFile[];
  readonly directories: SourceDirectory[];
}

/** Reads picked, shared and temporary files in place. Rejects with `StorageError`. */
export interface SourceReader {
  openStream(uri: string): Promise<ByteStream>;
  /** Null if the source is not seekable, such as a pipe from another app. */
  openRandomAccess(uri: string): Promise<RandomAccessReader | null>;
  listDirectory(uri: string): Promise<SourceListing>;
  /** The `sizeBytes` that the file would have if it were picked now. */
  getReportedSize(uri: string): Promise<number | null>;
  /** The `modifiedAtMs` of a file that lacks it. Unless it `isSeekable`, it is not opened. */
  getModifiedTime(uri: string, isSeekable: boolean): Promise<number | null>;
}

export interface SourceDeleter {
  /** Whether the file is proven to be in built-in storage, and not on a drive or in a cloud. */
  isOnPhone(uri: string): Promise<boolean>;
  /** True only for a file that `isOnPhone`. */
  canDeleteSource(uri: string): Promise<boolean>;
  deleteSource(uri: string): Promise<void>;
}

export interface FilePicker {
  /** Empty if cancelled. */
  pickFiles(): Promise<SourceFile[]>;
  pickDirectory(): Promise<SourceDirectory | null>;
}

export interface ShareReceiver {
  /** Delivers each share once, including the one that started the app. */
  subscribe(listener: (files: SourceFile[]) => void): Unsubscribe;
}
