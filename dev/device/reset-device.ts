import { clear, createStore } from 'idb-keyval';
import { eraseArea, STORAGE_AREAS } from '../adapters/storage/opfs-storage';

/** Erases the simulated drives and phone, and restarts the app. Real directories are untouched. */
export async function resetDevice(): Promise<void> {
  for (const area of STORAGE_AREAS) await eraseArea(area);
  for (const { name } of await indexedDB.databases()) {
    if (name) await clear(createStore(name, 'values'));
  }
  localStorage.clear();
  location.reload();
}
