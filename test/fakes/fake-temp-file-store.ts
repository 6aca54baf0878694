import type { TempFileStore } from '../../src/ports/temp-file-store';

/** Where a camera or microphone writes. */
export const RECORDER_FILE_URI = 'recorder://file';

export class FakeTempFileStore implements TempFileStore {
  /** Contents by URI, including retained recordings. */
  readonly files = new Map<string, Uint8Array>();
  private readonly recordingMetadata = new Map<string, string>();
  private fileCount = 0;

  async createFile(fileName: string) {
    const uri = `temp://${++this.fileCount}/${fileName}`;
    this.files.set(uri, new Uint8Array());
    return {
      uri,
      appendBytes: async (bytes: Uint8Array) => {
        this.files.set(uri, Buffer.concat([this.files.get(uri)!, bytes]));
      },
      close: async () => {},
      deleteFile: async () => void this.files.delete(uri),
    };
  }

  async purgeFiles(exemptUris: readonly string[]) {
    for (const uri of this.files.keys()) {
      if (!exemptUris.includes(uri) && !this.recordingMetadata.has(uri)) this.files.delete(uri);
    }
  }

  async beginRecording(metadata: string) {
    this.recordingMetadata.set(RECORDER_FILE_URI, metadata);
    return async () =>
      this.files.has(RECORDER_FILE_URI) ? this.getRecording(RECORDER_FILE_URI) : null;
  }

  async retainRecording(uri: string, metadata: string) {
    this.recordingMetadata.set(uri, metadata);
    return this.getRecording(uri);
  }

  async listRecordings() {
    return [...this.recordingMetadata.keys()]
      .filter((uri) => this.files.has(uri))
      .map((uri) => this.getRecording(uri));
  }

  async deleteRecording(uri: string) {
    this.recordingMetadata.delete(uri);
    this.files.delete(uri);
  }

  private getRecording(uri: string) {
    const metadata = this.recordingMetadata.get(uri)!;
    return { uri, metadata, sizeBytes: this.files.get(uri)!.length };
  }
}
