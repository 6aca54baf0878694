import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import { createReaderStream } from '../lib/byte-io';
import type { SourceDeleter, SourceListing, SourceReader } from '../ports/source-files';
import { listDocuments, type StorageHost } from './storage/document-access';
import { runStorageTask } from './storage/native-errors';
import { openNativeFile } from './storage/native-file';

export function createAndroidSourceReader(host: StorageHost): SourceReader {
  return {
    async openStream(uri) {
      const file = await openNativeFile(host.native, uri);
      return file.isSeekable ? createReaderStream(file) : file;
    },
    async openRandomAccess(uri) {
      const file = await openNativeFile(host.native, uri);
      if (file.isSeekable) return file;
      await file.close();
      return null;
    },
    async listDirectory(directoryUri) {
      const entries = await runStorageTask(() => listDocuments(host, directoryUri));
      const listing: SourceListing = { files: [], directories: [] };
      for (const { uri, name, sizeBytes, isDirectory } of entries) {
        if (isDirectory) listing.directories.push({ uri, name });
        else listing.files.push({ uri, name, sizeBytes });
      }
      return listing;
    },
  };
}

export function createAndroidSourceDeleter(native: VaultNative): SourceDeleter {
  return {
    canDeleteSource: (uri) =>
      runStorageTask(async () => (await native.getDocumentAccess(uri)).canDelete),
    deleteSource: (uri) => runStorageTask(() => native.deleteDocument(uri)),
  };
}
