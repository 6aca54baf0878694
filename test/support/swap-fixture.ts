import assert from 'node:assert/strict';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';
import { getItemPath, openSmallVault, readContents } from './backup-helpers';
import { addTestItems } from './create-test-vault';
import { createNumberedItem, createPopulatedVault, createTestId } from './populate-vault';
import { openSwap } from './swap-helpers';
import { isItemHeld, listDestinations, type Vault } from '../../src/lib/vault';

export const ITEM_BYTES = 12_000;
/** Holds two of the large items at a time. */
const PHONE_BYTES = 160_000;

export async function createFixture(largeItemCount = 0) {
  const { vault, storage: source } = await createPopulatedVault();
  const numbers = Array.from({ length: largeItemCount }, (_, index) => 10 + index);
  await addTestItems(
    vault,
    numbers.map((number) => createNumberedItem(number, ITEM_BYTES)),
  );
  const destination = new FakeVaultStorage({ canSyncDirectories: false });
  const phone = new FakeVaultStorage({ capacityBytes: PHONE_BYTES });
  const swap = await openSwap(vault, destination, phone);
  async function runBackup() {
    await swap.startJob('backup');
    return swap.finishJob();
  }
  return { ...swap, vault, source, destination, phone, runBackup };
}

export async function expectSameContents(
  storage: FakeVaultStorage,
  vault: Vault,
  password?: string,
) {
  const copy = await openSmallVault(storage, { password });
  // `toEqual` takes seconds for large byte arrays.
  assert.deepEqual(await readContents(copy), await readContents(vault));
  return copy;
}

export function listUnheldIds(vault: Vault) {
  const index = vault.getIndex();
  return index.items
    .filter((item) => !listDestinations(index).some((record) => isItemHeld(record, item)))
    .map(({ id }) => id);
}

export function countWrites(storage: FakeVaultStorage) {
  const counter = { writeCount: 0 };
  storage.onCall = ({ isWrite }) => void (counter.writeCount += Number(isWrite));
  return counter;
}

export const getPath = (vault: Vault, number: number) =>
  getItemPath(vault, vault.getItem(createTestId(number))!);
export const listStagedPaths = (phone: FakeVaultStorage) =>
  [...phone.getFiles().keys()].filter((path) => path.startsWith('blobs/'));
export const hasText = (storage: FakeVaultStorage, text: string | Uint8Array) =>
  [...storage.getFiles().values()].some((bytes) => Buffer.from(bytes).includes(Buffer.from(text)));
