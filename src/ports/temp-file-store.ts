export interface TempFile {
  readonly uri: string;
  appendBytes(bytes: Uint8Array): Promise<void>;
  /** Ends writing. `uri` is readable afterwards. */
  close(): Promise<void>;
  /** Closes and deletes the file and its directory. Idempotent. */
  deleteFile(): Promise<void>;
}

export interface RetainedRecording {
  /** Readable through `SourceReader` and `MediaDecoder`. */
  readonly uri: string;
  readonly sizeBytes: number;
  /** Stored unencrypted: ids and times only, never a name. */
  readonly metadata: string;
}

/** Retains the file that the recorder has left, if any, with the metadata that it began with. */
export type EndRecording = () => Promise<RetainedRecording | null>;

/** The only location where plaintext may reach the phone's storage. */
export interface TempFileStore {
  /** Creates a file in a new randomly named directory. `fileName` is one safe path segment. */
  createFile(fileName: string): Promise<TempFile>;
  /**
   * Deletes every temporary file, including those that libraries wrote. Retained recordings and
   * `exemptUris` are kept, and a recording that was begun and never ended is ended.
   */
  purgeFiles(exemptUris: readonly string[]): Promise<void>;
  /**
   * Call before the camera or microphone starts, so that its file survives a killed process. Only
   * one recording runs at a time: this ends the previous one.
   */
  beginRecording(metadata: string): Promise<EndRecording>;
  /** Retains a recorder's finished file, or replaces the metadata of a retained one. Atomic. */
  retainRecording(uri: string, metadata: string): Promise<RetainedRecording>;
  listRecordings(): Promise<RetainedRecording[]>;
  deleteRecording(uri: string): Promise<void>;
}

/**
 * Offers closed `TempFile`s to other apps, and resolves when the chooser returns. A null `mime` is
 * taken from the file's extension.
 */
export interface FileExporter {
  shareFiles(uris: readonly string[], mime: string | null): Promise<void>;
  viewFile(uri: string, mime: string | null): Promise<void>;
}
