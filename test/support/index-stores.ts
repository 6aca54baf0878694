import { IndexStore } from '../../src/lib/vault/format/index/index-store';
import type { VaultContext } from '../../src/lib/vault/format/vault-context';
import type { VaultLimits } from '../../src/lib/vault/format/vault-environment';
import type { StoredItem } from '../../src/lib/vault/model/entities';
import type { IndexChange } from '../../src/lib/vault/model/index-change';
import { getVaultCore } from '../../src/lib/vault/runtime/core-registry';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { openVault } from '../format/reference-reader';
import { createItemRecord } from './catalog-records';
import { createTestVault, TEST_PASSWORD } from './create-test-vault';
import { createTestId } from './populate-vault';

/** An index without a vault around it, so that its items need no blobs. */
export async function createTestStore(limits?: Partial<VaultLimits>) {
  const { vault, storage } = await createTestVault({ limits });
  const { context, store } = getVaultCore(vault);
  async function openStore(overrides: Partial<VaultContext> = {}) {
    const newStore = new IndexStore({ ...context, ...overrides });
    await newStore.loadSlots({ signal: new AbortController().signal, isReadOnly: false });
    return newStore;
  }
  return { store, storage, context, openStore };
}

/** Commits, and compacts when the vault would. */
export async function commitAndCompact(store: IndexStore, ...changes: IndexChange[]) {
  await store.commitChanges(changes);
  if (store.isCompactionDue(false)) await store.compactSlots();
}

export function createStoredItem(number: number, fields: Partial<StoredItem> = {}): StoredItem {
  const { timelineMs, ...item } = createItemRecord(createTestId(number), {
    name: `<item ${number}>`,
    ...fields,
  });
  return item;
}

/** Both slots, as the reference reader decrypts them. */
export async function decryptSlots(storage: FakeVaultStorage, password = TEST_PASSWORD) {
  return (await openVault(storage.getFiles(), password)).slots;
}
