import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import { createReaderStream } from '../lib/byte-io';
import { createErrorRecorder } from '../lib/error-log';
import type { SourceDeleter, SourceListing, SourceReader } from '../ports/source-files';
import { StorageError } from '../ports/storage-error';
import type { ReadableFile } from '../ports/vault-storage';
import { listDocuments, type StorageHost } from './storage/document-access';
import { getVolumeId } from './storage/document-uri';
import { runStorageTask } from './storage/native-errors';
import { openNativeFile } from './storage/native-file';
import { ReopeningFile } from './storage/reopening-file';

/** A document id of this provider starts with its volume. */
const BUILT_IN_DOCUMENT_PATTERN =
  /^content:\/\/com\.android\.externalstorage\.documents\/(?:tree\/[^/]+\/)?document\/(?:primary|home)%3A/;
/** MediaStore and its two document providers serve every volume, under ids that name none. */
const MEDIA_STORE_PATTERN =
  /^content:\/\/(?:media|com\.android\.providers\.(?:media|downloads)\.documents)\//;
/** The mount points of built-in shared storage. Those of a drive or a card end in its UUID. */
const BUILT_IN_PATH_PATTERN =
  /^\/(?:(?:storage|mnt\/(?:user|pass_through)\/\d+)\/emulated|data\/media)\/\d+\//;

/** A FileProvider, through which most apps share, reports no time, but opens the file itself. */
async function getModifiedTime(
  native: VaultNative,
  uri: string,
  isSeekable: boolean,
): Promise<number | null> {
  const reportedMs = await native
    .getReportedModifiedTime(uri)
    .catch(createErrorRecorder('querySourceTime'));
  if (reportedMs || !isSeekable) return reportedMs ?? null;
  const handle = await native.openFile(uri, false, getVolumeId(uri));
  return native.getFileModifiedTime(handle).finally(() => native.closeFile(handle));
}

export function createAndroidSourceReader(host: StorageHost): SourceReader {
  function createReader(uri: string, file: ReadableFile): ReadableFile {
    if (getVolumeId(uri) === null) return file;
    return new ReopeningFile(host.lifecycle, file, async () => {
      const nextFile = await openNativeFile(host.native, uri);
      if (nextFile.sizeBytes === file.sizeBytes) return nextFile;
      await nextFile.close();
      throw new StorageError(
        'ioError',
        `sizeBytes is ${nextFile.sizeBytes}, expected ${file.sizeBytes}`,
      );
    });
  }

  return {
    async openStream(uri) {
      const file = await openNativeFile(host.native, uri);
      return file.isSeekable ? createReaderStream(createReader(uri, file)) : file;
    },
    async openRandomAccess(uri) {
      const file = await openNativeFile(host.native, uri);
      if (file.isSeekable) return createReader(uri, file);
      await file.close();
      return null;
    },
    async listDirectory(directoryUri) {
      const entries = await runStorageTask(() =>
        listDocuments(host, directoryUri, 'listDirectoryWithTimes'),
      );
      const listing: SourceListing = { files: [], directories: [] };
      for (const { uri, name, sizeBytes, modifiedAtMs = null, isDirectory } of entries) {
        if (isDirectory) listing.directories.push({ uri, name });
        else listing.files.push({ uri, name, sizeBytes, modifiedAtMs });
      }
      return listing;
    },
    getReportedSize: (uri) => runStorageTask(() => host.native.getReportedSize(uri)),
    getModifiedTime: (uri, isSeekable) =>
      runStorageTask(() => getModifiedTime(host.native, uri, isSeekable)),
  };
}

export function createAndroidSourceDeleter(native: VaultNative): SourceDeleter {
  async function isOnPhone(uri: string): Promise<boolean> {
    // Another provider's path proves nothing: a cloud app opens its cache, and deletes remotely.
    if (!MEDIA_STORE_PATTERN.test(uri)) return BUILT_IN_DOCUMENT_PATTERN.test(uri);
    const handle = await native.openFile(uri, false, null);
    const filePath = await native.getFilePath(handle).finally(() => native.closeFile(handle));
    return BUILT_IN_PATH_PATTERN.test(filePath);
  }

  return {
    isOnPhone: (uri) => runStorageTask(() => isOnPhone(uri)),
    canDeleteSource: (uri) =>
      runStorageTask(
        async () => (await isOnPhone(uri)) && (await native.getDocumentAccess(uri)).canDelete,
      ),
    deleteSource: (uri) => runStorageTask(() => native.deleteDocument(uri)),
  };
}
