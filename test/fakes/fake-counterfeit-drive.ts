import { LRUCache } from 'lru-cache';
import { FakeVaultStorage } from './fake-vault-storage';

interface CounterfeitOptions {
  /** Past `realBytes`, `wrap` overwrites the start of the flash, and `discard` stores nothing. */
  readonly kind: 'wrap' | 'discard';
  readonly realBytes: number;
  readonly claimedBytes: number;
  /** A page cache that answers reads although they ask to bypass it. */
  readonly cacheBytes?: number;
}

/** A drive with less flash than it claims. Each read must have the range of an earlier write. */
export function createCounterfeitDrive(options: CounterfeitOptions) {
  const { kind, realBytes, claimedBytes, cacheBytes = 1 } = options;
  const storage = new FakeVaultStorage({ capacityBytes: claimedBytes });
  const addressesByRange = new Map<string, number>();
  const flash = new Map<number, Uint8Array>();
  const cache = new LRUCache<string, Uint8Array>({
    maxSize: cacheBytes,
    sizeCalculation: (bytes) => bytes.length,
  });
  const writeTempFile = storage.writeTempFile.bind(storage);
  const readFile = storage.readFile.bind(storage);

  storage.writeTempFile = async (path) => {
    const file = await writeTempFile(path);
    return {
      ...file,
      async writeRange(offset, bytes) {
        const address = kind === 'wrap' ? storage.writtenBytes % realBytes : storage.writtenBytes;
        await file.writeRange(offset, bytes);
        const storedBytes = bytes.slice();
        addressesByRange.set(`${path}:${offset}`, address);
        cache.set(`${path}:${offset}`, storedBytes);
        if (address < realBytes) flash.set(address, storedBytes);
      },
    };
  };
  storage.readFile = async (path) => ({
    ...(await readFile(path)),
    async readRange(offset, target) {
      const range = `${path}:${offset}`;
      target.fill(0).set(cache.get(range) ?? flash.get(addressesByRange.get(range)!) ?? []);
      cache.set(range, target.slice());
      return target.length;
    },
  });
  return storage;
}
