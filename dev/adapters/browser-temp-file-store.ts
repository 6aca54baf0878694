import { createStore, del, entries, get, set } from 'idb-keyval';
import { StorageError } from '../../src/ports/storage-error';
import type { TempFile, TempFileStore } from '../../src/ports/temp-file-store';

interface RecordingRecord {
  readonly blob: Blob;
  readonly metadata: string;
}

const RECORDING_URI_PREFIX = 'recording://';

const recordings = createStore('dev.recordings', 'values');
const tempFiles = new Map<string, Blob>();
/** Fetching a revoked object URL would log a network error. */
const revokedUrls = new Set<string>();

/** Stores a recorder's output, as the camera library does in the phone's cache directory. */
export function addTempBlob(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  tempFiles.set(uri, blob);
  return uri;
}

export function getTempFiles(): ReadonlyMap<string, Blob> {
  return tempFiles;
}

/** Reads a temporary file or a retained recording. */
export async function readTempBlob(uri: string): Promise<Blob> {
  // expo-audio creates its own object URL, which becomes a temporary file when it is first seen.
  if (uri.startsWith('blob:') && !tempFiles.has(uri) && !revokedUrls.has(uri)) {
    tempFiles.set(uri, await (await fetch(uri)).blob());
  }
  const blob = tempFiles.get(uri) ?? (await get<RecordingRecord>(uri, recordings))?.blob;
  if (!blob) throw new StorageError('notFound', `no file has uri ${uri}`);
  return blob;
}

function deleteTempFile(uri: string): void {
  tempFiles.delete(uri);
  if (!uri.startsWith('blob:')) return;
  URL.revokeObjectURL(uri);
  revokedUrls.add(uri);
}

function createTempFile(fileName: string): TempFile {
  const uri = `temp://${crypto.randomUUID()}/${encodeURIComponent(fileName)}`;
  tempFiles.set(uri, new File([], fileName));
  return {
    uri,
    appendBytes(bytes) {
      const file = tempFiles.get(uri);
      if (!file) return Promise.reject(new StorageError('notFound', `uri ${uri} was deleted`));
      tempFiles.set(uri, new File([file, bytes as BlobPart], fileName));
      return Promise.resolve();
    },
    close: () => Promise.resolve(),
    deleteFile: () => Promise.resolve(deleteTempFile(uri)),
  };
}

export function createBrowserTempFileStore(): TempFileStore {
  return {
    createFile: (fileName) => Promise.resolve(createTempFile(fileName)),
    purgeFiles(exemptUris) {
      for (const uri of tempFiles.keys()) if (!exemptUris.includes(uri)) deleteTempFile(uri);
      return Promise.resolve();
    },
    async retainRecording(sourceUri, metadata) {
      const record: RecordingRecord = { blob: await readTempBlob(sourceUri), metadata };
      const isRetained = sourceUri.startsWith(RECORDING_URI_PREFIX);
      const uri = isRetained ? sourceUri : RECORDING_URI_PREFIX + crypto.randomUUID();
      await set(uri, record, recordings);
      deleteTempFile(sourceUri);
      return { uri, sizeBytes: record.blob.size, metadata };
    },
    listRecordings: async () =>
      (await entries<string, RecordingRecord>(recordings)).map(([uri, { blob, metadata }]) => ({
        uri,
        sizeBytes: blob.size,
        metadata,
      })),
    deleteRecording: (uri) => del(uri, recordings),
  };
}
