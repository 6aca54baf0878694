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

/** The only location where plaintext may reach the phone's storage. */
export interface TempFileStore {
  /** Creates a file in a new randomly named directory. `fileName` is one safe path segment. */
  createFile(fileName: string): Promise<TempFile>;
  /**
   * Deletes every temporary file, including those that the camera, audio and PDF libraries
   * wrote. Retained recordings and `exemptUris` are kept.
   */
  purgeFiles(exemptUris: readonly string[]): Promise<void>;
  /** Moves a finished recording out of the purge's reach; it survives the process. */
  retainRecording(uri: string, metadata: string): Promise<RetainedRecording>;
  listRecordings(): Promise<RetainedRecording[]>;
  deleteRecording(uri: string): Promise<void>;
}

export interface FileExporter {
  /** Offers a closed `TempFile` to other apps. Resolves when the share sheet returns. */
  shareFile(uri: string, mime: string): Promise<void>;
}
