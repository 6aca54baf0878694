import { StorageError } from '../../src/ports/storage-error';
import { getDeviceState } from '../device/device-state';
import { findOriginal } from '../device/phone-gallery';
import { redactLocation } from '../device/redact-location';
import { isMediaUri } from './browser-media-uri-provider';
import { readTempBlob } from './browser-temp-file-store';
import { runWithStorageErrors } from './storage/storage-errors';

/** The content of a source, temporary or media URI. Rejects with `StorageError`. */
export function readBlob(uri: string): Promise<Blob> {
  return runWithStorageErrors(async () => {
    if (isMediaUri(uri)) return (await fetch(uri)).blob();
    const file = findOriginal(uri)?.file;
    // As on Android, the grant of a picked or shared file has ended with the app's task.
    if (!file && uri.startsWith('gallery://'))
      throw new StorageError('accessRevoked', `uri ${uri} has no grant`);
    if (!file) return readTempBlob(uri);
    const isRedacted = getDeviceState().deniedPermissions.includes('mediaLocation');
    return isRedacted ? redactLocation(file) : file;
  });
}
