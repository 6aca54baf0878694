import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { isAbsolute, join } from 'node:path';
import { createErrorRecorder, ignoreExpectedError } from '../src/lib/error-log';
import { listItemFiles, type Item, type Vault } from '../src/lib/vault';
import type { SourceDirectory } from '../src/ports/source-files';
import type { EarlierCopy } from '../src/services/import/import-entries';
import { isStored, type ImportEntry } from '../src/services/import/import-entry';
import { getCacheDirectory } from './cache-directory';
import { readBlobStamp, readSourceStamp } from './file-stamp';

/** Part of the file's name, so that another layout of `CacheRecord` is never parsed. */
const CACHE_VERSION = 1;

/** An item's blob, and with it the content, is replaced under a new `blobId`. */
type CacheRecord = [sourceStamp: string, itemId: string, blobId: string, blobStamp: string | null];

interface ImportCache {
  /** Call it before the source is read, so that a change during the read voids its record. */
  readonly findEarlierCopy: (entry: ImportEntry) => EarlierCopy | null;
  /** Never rejects. */
  readonly saveEntries: (entries: readonly ImportEntry[]) => Promise<void>;
}

async function readRecords(vault: Vault, path: string): Promise<Map<string, CacheRecord>> {
  const ciphertext = await readFile(path).catch(ignoreExpectedError);
  const json = ciphertext && vault.decryptBytes(ciphertext, path);
  const records = json ? (JSON.parse(new TextDecoder().decode(json)) as CacheRecord[]) : [];
  return new Map(records.map((record) => [record[0], record]));
}

/** Remembers, on this computer, the items that the last import of `directories` stored or read back. */
export async function openImportCache(
  vault: Vault,
  vaultDirectory: string,
  directories: readonly SourceDirectory[],
): Promise<ImportCache | null> {
  const cacheDirectory = getCacheDirectory(vault);
  if (cacheDirectory === null) return null;
  const key = JSON.stringify([CACHE_VERSION, ...directories.map(({ uri }) => uri).sort()]);
  const path = join(cacheDirectory, vault.hashTexts([key]));
  const records = await readRecords(vault, path);
  const sourceStampsByUri = new Map<string, string>();
  const currentRecords = new Set<CacheRecord>();

  function readItemStamp(item: Item): string | null {
    const stamps = listItemFiles(vault, item).map((file) =>
      readBlobStamp(`${vaultDirectory}/${file.path}`, file.sizeBytes),
    );
    return stamps.includes(null) ? null : stamps.join();
  }

  function createRecords(entry: ImportEntry): CacheRecord[] {
    const sourceStamp = sourceStampsByUri.get(entry.source.uri);
    const item = sourceStamp && isStored(entry) && vault.getItem(entry.itemId ?? '');
    return item ? [[sourceStamp, item.id, item.blobId, readItemStamp(item)]] : [];
  }

  return {
    findEarlierCopy({ source, folderPath }) {
      // A file that is named by itself always has its item read back. An archive's entry has no path.
      const isCacheable = folderPath.length > 0 && isAbsolute(source.uri);
      const sourceStamp = isCacheable && readSourceStamp(source.uri);
      if (!sourceStamp) return null;
      const record = records.get(sourceStamp);
      const [, itemId = '', blobId, blobStamp = null] = record ?? [];
      const item = vault.getItem(itemId);
      const copy =
        item && item.blobId === blobId
          ? { item, isBlobUnchanged: blobStamp !== null && blobStamp === readItemStamp(item) }
          : null;
      if (record && copy?.isBlobUnchanged && !copy.item.deletedAt) currentRecords.add(record);
      else sourceStampsByUri.set(source.uri, sourceStamp);
      return copy;
    },
    async saveEntries(entries) {
      const newRecords = entries.flatMap(createRecords);
      if (newRecords.length === 0) return;
      const json = Buffer.from(JSON.stringify([...currentRecords, ...newRecords]));
      const ciphertext = vault.encryptBytes(json, path);
      // A torn file does not authenticate, and is as good as none.
      await mkdir(cacheDirectory, { recursive: true, mode: 0o700 })
        .then(() => writeFile(path, ciphertext))
        .catch(createErrorRecorder('saveImportCache'));
    },
  };
}
