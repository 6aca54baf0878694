import { createReaderStream } from '../../src/lib/byte-io';
import type { FilePicker, SourceDeleter, SourceReader } from '../../src/ports/source-files';
import { chooseFiles } from '../device/choose-files';
import {
  addDirectory,
  addOriginals,
  deleteOriginal,
  findOriginal,
  listGalleryDirectory,
} from '../device/phone-gallery';
import { runSystemActivity } from '../device/system-ui';
import { readBlob } from './read-blob';
import { createBlobReader } from './storage/blob-reader';
import { runWithStorageErrors } from './storage/storage-errors';

export function createBrowserFilePicker(): FilePicker {
  return {
    pickFiles: () => runSystemActivity(async () => addOriginals(await chooseFiles('files'), true)),
    pickDirectory: () =>
      runSystemActivity(async () => addDirectory(await chooseFiles('directory'))),
  };
}

export function createBrowserSourceReader(): SourceReader {
  return {
    openStream: async (uri) => createReaderStream(createBlobReader(await readBlob(uri))),
    openRandomAccess: async (uri) => createBlobReader(await readBlob(uri)),
    listDirectory: (uri) => runWithStorageErrors(() => listGalleryDirectory(uri)),
    getReportedSize: async (uri) => (await readBlob(uri)).size,
    getModifiedTime: (uri) => Promise.resolve(findOriginal(uri)?.file.lastModified ?? null),
  };
}

export function createBrowserSourceDeleter(): SourceDeleter {
  return {
    // As on Android, a picked file's URI still answers after its grant has ended.
    isOnPhone: (uri) => Promise.resolve(findOriginal(uri)?.isOnPhone ?? uri.startsWith('gallery:')),
    canDeleteSource: (uri) => Promise.resolve(findOriginal(uri)?.isDeletable ?? false),
    deleteSource: (uri) => runWithStorageErrors(() => deleteOriginal(uri)),
  };
}
