import PQueue from 'p-queue';
import type { DocumentEntry, VaultNative } from '../../modules/vault-native/src/vault-native-types';
import { readByteRange, runAndClose } from '../lib/byte-io';
import { createErrorRecorder } from '../lib/error-log';
import type { SodiumApi } from '../ports/sodium-api';
import type {
  EndRecording,
  RetainedRecording,
  TempFile,
  TempFileStore,
} from '../ports/temp-file-store';
import type { PrivateDirectories } from './storage/directories';
import { getPrivatePath } from './storage/document-uri';
import { ignoreNotFound, runStorageTask } from './storage/native-errors';
import { openNativeFile } from './storage/native-file';

const DIRECTORY_NAME_BYTES = 16;
const TEMP_DIRECTORY_NAME = 'temporary';
const METADATA_FILE_NAME = 'metadata';
/** In `recordingsUri`. Holds the metadata of the file that is growing in one of `recorderUris`. */
const ACTIVE_DIRECTORY_NAME = 'active';
/** expo-asset's copies of the bundled fonts, which are loaded while the start-up purge runs. */
export const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

export function createAndroidTempFileStore(
  native: VaultNative,
  sodium: SodiumApi,
  directories: Pick<PrivateDirectories, 'cacheUri' | 'recorderUris' | 'recordingsUri'>,
): TempFileStore {
  const { cacheUri, recorderUris, recordingsUri } = directories;
  let recordingCount = 0;
  // Serial, so that a purge or a listing never reads a partially created directory.
  const queue = new PQueue({ concurrency: 1 });
  const enqueueTask = <Result>(task: () => Promise<Result>): Promise<Result> =>
    queue.add(() => runStorageTask(task));

  function createRandomName(): string {
    const nameBytes = new Uint8Array(DIRECTORY_NAME_BYTES);
    sodium.fillRandom(nameBytes);
    return sodium.encodeHex(nameBytes);
  }

  /** Android can clear the cache at any time. */
  async function listIfPresent(uri: string): Promise<DocumentEntry[]> {
    return (await native.listDirectory(uri).catch(ignoreNotFound)) ?? [];
  }

  /** Attempts every deletion, and then rejects with the first error. */
  async function deleteEntries(
    entries: Pick<DocumentEntry, 'uri' | 'isDirectory'>[],
    exemptPaths: string[],
  ): Promise<void> {
    const deletions = entries.map(async ({ uri, isDirectory }) => {
      if (isDirectory) await deleteEntries(await listIfPresent(uri), exemptPaths);
      const path = getPrivatePath(uri);
      const isExempt = exemptPaths.some((exemptPath) => `${exemptPath}/`.startsWith(`${path}/`));
      // A library creates its directory in the cache some time before it opens a file there.
      const isLibraryDirectory = isDirectory && getParentUri(uri) === cacheUri;
      if (!isExempt && !isLibraryDirectory) await native.deleteDocument(uri).catch(ignoreNotFound);
    });
    await Promise.allSettled(deletions);
    await Promise.all(deletions);
  }

  function deleteDirectory(uri: string): Promise<void> {
    return deleteEntries([{ uri, isDirectory: true }], []);
  }

  async function createFile(fileName: string): Promise<TempFile> {
    const parent = await native.createDocument(cacheUri, TEMP_DIRECTORY_NAME, true);
    const directory = await native.createDocument(parent.uri, createRandomName(), true);
    const { uri } = await native.createDocument(directory.uri, fileName, false);
    const file = await openNativeFile(native, uri, { isWritable: true });
    let sizeBytes = 0;
    return {
      uri,
      appendBytes(bytes) {
        const offset = sizeBytes;
        sizeBytes += bytes.length;
        return file.writeRange(offset, bytes);
      },
      close: () => file.close(),
      async deleteFile() {
        await file.close();
        await enqueueTask(() => deleteDirectory(directory.uri));
      },
    };
  }

  /** Purges the whole cache, so that a library's unexpected file does not outlive a lock. */
  async function purgeFiles(exemptUris: readonly string[]): Promise<void> {
    const entries = await listIfPresent(cacheUri);
    await deleteEntries(
      entries.filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX)),
      exemptUris.map(getPrivatePath),
    );
  }

  async function deleteRecording(uri: string): Promise<void> {
    const directoryUri = getParentUri(uri);
    if (getParentUri(directoryUri) === recordingsUri) await deleteDirectory(directoryUri);
    else await native.deleteDocument(uri).catch(ignoreNotFound);
  }

  async function createRecordingDirectory(name: string, metadata: string): Promise<DocumentEntry> {
    const directory = await native.createDocument(recordingsUri, name, true);
    const metadataEntry = await native.createDocument(directory.uri, METADATA_FILE_NAME, false);
    const metadataFile = await openNativeFile(native, metadataEntry.uri, { isWritable: true });
    await runAndClose(metadataFile, async (file) => {
      await file.writeRange(0, new TextEncoder().encode(metadata));
      await file.syncFile();
    });
    for (const uri of [directory.uri, recordingsUri]) await native.syncPrivatePath(uri);
    return directory;
  }

  /** The move is atomic and comes last, so a recording always has complete metadata. */
  async function retainRecording(uri: string, metadata: string): Promise<RetainedRecording> {
    const directory = await createRecordingDirectory(createRandomName(), metadata);
    await native.syncPrivatePath(uri);
    const extension = /\.\w+$/.exec(uri)?.[0] ?? '';
    const recording = await native.movePrivateFile(uri, directory.uri, `recording${extension}`);
    // `uri` no longer exists, so the caller needs the new URI even if one of these fails.
    await native
      .syncPrivatePath(directory.uri)
      .then(() => deleteRecording(uri))
      .catch(createErrorRecorder('retainRecording'));
    return { uri: recording.uri, sizeBytes: recording.sizeBytes ?? 0, metadata };
  }

  async function readRecording(directoryUri: string): Promise<RetainedRecording | null> {
    const entries = await native.listDirectory(directoryUri);
    const recording = entries.find(({ name }) => name !== METADATA_FILE_NAME);
    const metadataEntry = entries.find(({ name }) => name === METADATA_FILE_NAME);
    if (!recording || !metadataEntry) {
      // No file was moved here, or the process ended during `deleteRecording`.
      await deleteDirectory(directoryUri);
      return null;
    }
    const metadata = await runAndClose(
      await openNativeFile(native, metadataEntry.uri),
      async (file) => sodium.decodeUtf8(await readByteRange(file, 0, file.sizeBytes)),
    );
    return { uri: recording.uri, sizeBytes: recording.sizeBytes ?? 0, metadata };
  }

  async function listRecordings(): Promise<RetainedRecording[]> {
    const recordings: RetainedRecording[] = [];
    for (const { name, uri } of await native.listDirectory(recordingsUri)) {
      const recording = name === ACTIVE_DIRECTORY_NAME ? null : await readRecording(uri);
      if (recording) recordings.push(recording);
    }
    return recordings;
  }

  /** Writes no data, because the recording may have used up the phone's free space. */
  async function endRecording(): Promise<RetainedRecording | null> {
    const files = (await Promise.all(recorderUris.map(listIfPresent))).flat();
    const entries = await native.listDirectory(recordingsUri);
    const directory = entries.find(({ name }) => name === ACTIVE_DIRECTORY_NAME);
    if (!directory) {
      await deleteEntries(files, []);
      return null;
    }
    for (const { uri, name } of files) await native.movePrivateFile(uri, directory.uri, name);
    const { uri } = await native.movePrivateFile(directory.uri, recordingsUri, createRandomName());
    return readRecording(uri);
  }

  async function beginRecording(metadata: string): Promise<EndRecording> {
    await endRecording();
    await createRecordingDirectory(ACTIVE_DIRECTORY_NAME, metadata);
    const recordingNumber = ++recordingCount;
    // A recorder that stops after the lock's timeout must not end a later recording.
    return () =>
      enqueueTask(async () => (recordingNumber === recordingCount ? endRecording() : null));
  }

  return {
    createFile: (fileName) => enqueueTask(() => createFile(fileName)),
    purgeFiles: (exemptUris) => enqueueTask(() => purgeFiles(exemptUris).finally(endRecording)),
    beginRecording: (metadata) => enqueueTask(() => beginRecording(metadata)),
    retainRecording: (uri, metadata) => enqueueTask(() => retainRecording(uri, metadata)),
    listRecordings: () => enqueueTask(listRecordings),
    deleteRecording: (uri) => enqueueTask(() => deleteRecording(uri)),
  };
}

function getParentUri(uri: string): string {
  return uri.slice(0, uri.lastIndexOf('/'));
}
