import { SLOT_FILES } from '../../src/lib/vault/format/vault-files';
import type { Vault } from '../../src/lib/vault/runtime/vault';
import type { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { addTestItems, createTestBytes } from './create-test-vault';
import { createNumberedItem, createTestId, FOLDER_ID } from './populate-vault';

/** Closes a populated vault as if killed during an import: item 4 is uncommitted, and 5 is torn. */
export async function leaveOrphans(vault: Vault, storage: FakeVaultStorage) {
  const slots = SLOT_FILES.map((path) => Uint8Array.from(storage.getFiles().get(path)!));
  await addTestItems(vault, [createNumberedItem(4, 100, { folderId: FOLDER_ID })]);
  await vault.close();
  SLOT_FILES.forEach((path, slotIndex) => storage.setFile(path, slots[slotIndex]));
  storage.setFile(`blobs/${createTestId(5)}.tmp`, createTestBytes(50));
}
