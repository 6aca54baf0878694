import { createStore, entries } from 'idb-keyval';
import { getTempFiles } from '../adapters/browser-temp-file-store';
import { STORAGE_AREAS } from '../adapters/storage/opfs-storage';
import { listAreaFiles, readAreaFile } from './area-files';
import { GALLERY_DATABASE_NAME } from './phone-gallery';

/** Yields each stored value with its address, which includes its name. */
async function* iterateStoredValues(): AsyncGenerator<[address: string, value: unknown]> {
  for (const area of STORAGE_AREAS) {
    for (const { path } of await listAreaFiles(area)) {
      yield [`${area}/${path}`, await readAreaFile(area, path)];
    }
  }
  for (const [uri, blob] of getTempFiles()) yield [decodeURIComponent(uri), blob];
  for (const [key, value] of Object.entries(localStorage)) yield [`localStorage/${key}`, value];
  for (const { name } of await indexedDB.databases()) {
    if (!name || name === GALLERY_DATABASE_NAME) continue;
    for (const [key, value] of await entries<string, unknown>(createStore(name, 'values'))) {
      yield [`${name}/${key}`, value];
    }
  }
}

async function containsMarker(value: unknown, marker: string): Promise<boolean> {
  if (typeof value === 'string') return value.includes(marker);
  if (value instanceof Blob || value instanceof ArrayBuffer || value instanceof Uint8Array) {
    return (await new Blob([value as BlobPart]).text()).includes(marker);
  }
  if (typeof value !== 'object' || value === null) return false;
  const members: unknown[] = Object.values(value);
  return (await Promise.all(members.map((member) => containsMarker(member, marker)))).some(Boolean);
}

/** Addresses in the app's storage and on the drives whose name or UTF-8 content has `marker`. */
export async function findMarker(marker: string): Promise<string[]> {
  const addresses: string[] = [];
  for await (const [address, value] of iterateStoredValues()) {
    if (await containsMarker([address, value], marker)) addresses.push(address);
  }
  return addresses;
}
