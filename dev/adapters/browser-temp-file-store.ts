import { createStore, del, entries, get, set } from 'idb-keyval';
import { StorageError } from '../../src/ports/storage-error';
import type { RetainedRecording, TempFile, TempFileStore } from '../../src/ports/temp-file-store';
import type { Unsubscribe } from '../../src/ports/unsubscribe';
import { watchRecorders } from './watch-recorders';

interface RecordingRecord {
  readonly blob: Blob;
  readonly metadata: string;
}

const RECORDING_URI_PREFIX = 'recording://';

const recordings = createStore('dev.recordings', 'values');
const tempFiles = new Map<string, Blob>();
/** Fetching a revoked object URL would log a network error. */
const revokedUrls = new Set<string>();

/** Stores a recorder's finished file. */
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

function createRecordingUri(): string {
  return RECORDING_URI_PREFIX + crypto.randomUUID();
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
  /** Its record is saved as it grows, and is not listed until it ends or the page is reloaded. */
  let activeRecording: { readonly uri: string; readonly stopWatching: Unsubscribe } | undefined;

  /** Returns the URI of the recording that was active. */
  function endRecording(): string | undefined {
    const uri = activeRecording?.uri;
    activeRecording?.stopWatching();
    activeRecording = undefined;
    return uri;
  }

  async function listRecordings(): Promise<RetainedRecording[]> {
    return (await entries<string, RecordingRecord>(recordings))
      .filter(([uri]) => uri !== activeRecording?.uri)
      .map(([uri, { blob, metadata }]) => ({ uri, sizeBytes: blob.size, metadata }));
  }

  return {
    createFile: (fileName) => Promise.resolve(createTempFile(fileName)),
    purgeFiles(exemptUris) {
      endRecording();
      for (const uri of tempFiles.keys()) if (!exemptUris.includes(uri)) deleteTempFile(uri);
      return Promise.resolve();
    },
    beginRecording(metadata) {
      endRecording();
      const uri = createRecordingUri();
      const stopWatching = watchRecorders((blob) => void set(uri, { blob, metadata }, recordings));
      activeRecording = { uri, stopWatching };
      return Promise.resolve(async () => {
        if (activeRecording?.uri !== uri) return null;
        endRecording();
        return (await listRecordings()).find((recording) => recording.uri === uri) ?? null;
      });
    },
    async retainRecording(sourceUri, metadata) {
      const record: RecordingRecord = { blob: await readTempBlob(sourceUri), metadata };
      const isRetained = sourceUri.startsWith(RECORDING_URI_PREFIX);
      // The finished file replaces the growing one.
      const uri = isRetained ? sourceUri : (endRecording() ?? createRecordingUri());
      await set(uri, record, recordings);
      deleteTempFile(sourceUri);
      return { uri, sizeBytes: record.blob.size, metadata };
    },
    listRecordings,
    deleteRecording: (uri) => del(uri, recordings),
  };
}
