/* eslint-disable no-restricted-syntax -- These cases test `renameFile` itself. */
import { readByteRange, runAndClose } from '../byte-io';
import { renameFileDurably } from '../durable-rename';
import { isStorageError, type StorageErrorCode } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { assertEqual, type Contract } from './contract';

async function assertRejects(
  operation: Promise<unknown>,
  expectedCode: StorageErrorCode,
): Promise<void> {
  const outcome = await operation.then(
    () => 'resolved',
    (error) => (isStorageError(error) ? error.code : String(error)),
  );
  assertEqual(outcome, expectedCode);
}

async function writeBytes(storage: VaultStorage, path: string, bytes: number[]): Promise<void> {
  await runAndClose(await storage.writeTempFile(path), async (file) => {
    await file.writeRange(0, Uint8Array.from(bytes));
    await file.syncFile();
  });
}

async function readBytes(
  storage: VaultStorage,
  path: string,
  offset = 0,
  length = 100,
): Promise<number[]> {
  return runAndClose(await storage.readFile(path), async (file) => [
    ...(await readByteRange(file, offset, length)),
  ]);
}

async function listEntries(storage: VaultStorage, directoryPath: string): Promise<unknown[]> {
  const entries = await storage.listFiles(directoryPath);
  return entries.map(({ name, isDirectory, sizeBytes }) => [name, isDirectory, sizeBytes]).sort();
}

/** Each case receives an empty, writable storage. */
export const STORAGE_CASES = {
  names: {
    async 'lists files and directories under their exact names'(storage) {
      assertEqual(await listEntries(storage, ''), []);
      await storage.createDirectory('blobs');
      await writeBytes(storage, 'header', [1, 2]);
      await writeBytes(storage, 'blobs/写真 (1) #%.JPG', []);
      await storage.syncDirectory('blobs');
      assertEqual(await listEntries(storage, ''), [
        ['blobs', true, 0],
        ['header', false, 2],
      ]);
      assertEqual(await listEntries(storage, 'blobs'), [['写真 (1) #%.JPG', false, 0]]);
    },
  },

  directories: {
    async 'creates missing parents, and accepts an existing directory'(storage) {
      await storage.createDirectory('a/b/c');
      await writeBytes(storage, 'a/b/c/file', [7]);
      for (const path of ['a/b/c', 'a', '']) await storage.createDirectory(path);
      assertEqual(await listEntries(storage, 'a'), [['b', true, 0]]);
      assertEqual(await readBytes(storage, 'a/b/c/file'), [7]);
    },
  },

  reads: {
    async 'reads ranges, short only at end of file'(storage) {
      await writeBytes(storage, 'file', [1, 2, 3, 4, 5]);
      assertEqual(await readBytes(storage, 'file', 1, 2), [2, 3]);
      assertEqual(await readBytes(storage, 'file', 3, 9), [4, 5]);
      assertEqual(await readBytes(storage, 'file', 9, 9), []);
      assertEqual(await readBytes(storage, 'file', 2, 0), []);
    },

    async 'transfers large unaligned views, with and without the cache'(storage) {
      const source = Uint8Array.from({ length: 1_200_003 }, (_, index) => index % 251).subarray(3);
      await runAndClose(await storage.writeTempFile('large'), async (file) => {
        await file.writeRange(0, source.subarray(0, 41));
        await file.writeRange(41, source.subarray(41));
        await file.syncFile();
      });
      for (const bypassCache of [false, true]) {
        await runAndClose(await storage.readFile('large', { bypassCache }), async (file) => {
          assertEqual(file.sizeBytes, source.length);
          assertEqual(file.isCacheBypassed && !bypassCache, false);
          const checkRange = async (offset: number): Promise<void> => {
            const target = new Uint8Array(1_100_005).subarray(5);
            const expected = source.subarray(offset, offset + target.length);
            assertEqual(await file.readRange(offset, target), expected.length);
            assertEqual(
              expected.findIndex((byte, index) => byte !== target[index]),
              -1,
            );
          };
          await Promise.all([24, 4097, 600_001].map(checkRange));
        });
      }
    },
  },

  writes: {
    async 'overwrites, extends and truncates in place'(storage) {
      await writeBytes(storage, 'file', [1, 2, 3, 4]);
      await runAndClose(await storage.openFile('file'), async (file) => {
        assertEqual(file.sizeBytes, 4);
        await file.writeRange(1, Uint8Array.of(9));
        await file.writeRange(4, Uint8Array.of(5, 6));
        await file.syncFile();
        assertEqual(await readBytes(storage, 'file'), [1, 9, 3, 4, 5, 6]);
        await file.truncateFile(3);
        assertEqual([...(await readByteRange(file, 0, 9))], [1, 9, 3]);
        assertEqual(file.sizeBytes, 4);
        await file.close();
      });
      assertEqual(await listEntries(storage, ''), [['file', false, 3]]);
    },
  },

  renames: {
    async 'never replaces a file on creation or rename'(storage) {
      await writeBytes(storage, 'a.bin', [1]);
      await writeBytes(storage, 'b.tmp', [2]);
      await assertRejects(storage.writeTempFile('a.bin'), 'alreadyExists');
      await assertRejects(storage.renameFile('b.tmp', 'a.bin'), 'alreadyExists');
      assertEqual(await listEntries(storage, ''), [
        ['a.bin', false, 1],
        ['b.tmp', false, 1],
      ]);
      assertEqual(await readBytes(storage, 'a.bin'), [1]);
    },

    async 'renames within a directory'(storage) {
      await storage.createDirectory('blobs');
      await writeBytes(storage, 'blobs/a.tmp', [1]);
      await storage.renameFile('blobs/a.tmp', 'a.bin');
      assertEqual(await readBytes(storage, 'blobs/a.bin'), [1]);
      await assertRejects(storage.readFile('blobs/a.tmp'), 'notFound');
    },

    async 'syncs a renamed file, through its open handle if that is renamable'(storage) {
      await runAndClose(await storage.writeTempFile('a.tmp'), async (file) => {
        await file.writeRange(0, Uint8Array.of(1));
        await file.syncFile();
        const openFile = file.isRenamable ? file : undefined;
        if (!openFile) await file.close();
        await renameFileDurably(storage, 'a.tmp', 'a.bin', undefined, openFile);
      });
      assertEqual(await listEntries(storage, ''), [['a.bin', false, 1]]);
    },
  },

  deletions: {
    async 'deletes files and empty directories only'(storage) {
      await storage.createDirectory('blobs');
      await writeBytes(storage, 'blobs/a.bin', [1]);
      await assertRejects(storage.deleteFile('blobs'), 'ioError');
      await storage.deleteFile('blobs/a.bin');
      await storage.deleteFile('blobs');
      assertEqual(await listEntries(storage, ''), []);
    },

    async 'reports a missing path as notFound'(storage) {
      await assertRejects(storage.listFiles('missing'), 'notFound');
      await assertRejects(storage.readFile('missing'), 'notFound');
      await assertRejects(storage.readFile('missing/file'), 'notFound');
      await assertRejects(storage.openFile('missing'), 'notFound');
      await assertRejects(storage.renameFile('missing', 'other'), 'notFound');
      await assertRejects(storage.deleteFile('missing'), 'notFound');
      await assertRejects(storage.writeTempFile('missing/file'), 'notFound');
    },
  },

  freeSpace: {
    async 'reports free space as positive or unknown'(storage) {
      const freeBytes = await storage.getFreeSpace();
      assertEqual(freeBytes === null || freeBytes > 0, true);
    },
  },
} satisfies Record<string, Contract<VaultStorage>>;
