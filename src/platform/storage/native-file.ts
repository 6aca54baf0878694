import type { VaultNative } from '../../../modules/vault-native/src/vault-native-types';
import type { ByteStream } from '../../ports/byte-io';
import type { ReadableFile, WritableFile } from '../../ports/vault-storage';
import { getVolumeId, isPrivateUri } from './document-uri';
import { runStorageTask, type StorageTaskRunner } from './native-errors';

/** `readBytes` is for a file that is not seekable, and the positioned methods for one that is. */
export interface NativeFile extends ReadableFile, WritableFile, ByteStream {
  readonly isSeekable: boolean;
  getFreeSpace(): Promise<number | null>;
}

export interface NativeFileOptions {
  readonly isWritable?: boolean;
  readonly bypassCache?: boolean;
  /** Wraps each call on the open file. */
  readonly runTask?: StorageTaskRunner;
}

function copyBytes(bytes: Uint8Array, target: Uint8Array): number {
  target.set(bytes);
  return bytes.length;
}

export function openNativeFile(
  native: VaultNative,
  uri: string,
  { isWritable = false, bypassCache = false, runTask = runStorageTask }: NativeFileOptions = {},
): Promise<NativeFile> {
  return runStorageTask(async () => {
    const handle = await native.openFile(uri, isWritable, getVolumeId(uri));
    try {
      const sizeBytes = await native.getFileSize(handle);
      return {
        sizeBytes: sizeBytes ?? 0,
        isSeekable: sizeBytes !== null,
        // Another provider may serve a copy, which it stores under the old name when that is closed.
        isRenamable: isPrivateUri(uri) || getVolumeId(uri) !== null,
        isCacheBypassed: bypassCache && (await native.bypassCache(handle)),
        readRange: (offset, target) =>
          runTask(async () =>
            copyBytes(await native.readRange(handle, offset, target.length), target),
          ),
        readBytes: (target) =>
          runTask(async () => copyBytes(await native.readStream(handle, target.length), target)),
        writeRange: (offset, bytes) => runTask(() => native.writeRange(handle, offset, bytes)),
        truncateFile: (newSizeBytes) => runTask(() => native.truncateFile(handle, newSizeBytes)),
        syncFile: () => runTask(() => native.syncFile(handle)),
        getFreeSpace: () => runTask(() => native.getFreeSpace(handle)),
        close: () => native.closeFile(handle),
      };
    } catch (error) {
      await native.closeFile(handle);
      throw error;
    }
  });
}
