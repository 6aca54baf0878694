import { findOriginal } from '../device/phone-gallery';
import { isMediaUri } from './browser-media-uri-provider';
import { readTempBlob } from './browser-temp-file-store';
import { runWithStorageErrors } from './storage/storage-errors';

/** The content of a source, temporary or media URI. Rejects with `StorageError`. */
export function readBlob(uri: string): Promise<Blob> {
  return runWithStorageErrors(async () => {
    if (isMediaUri(uri)) return (await fetch(uri)).blob();
    return findOriginal(uri)?.file ?? readTempBlob(uri);
  });
}
