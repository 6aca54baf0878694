import { createNodeSodium } from '../../cli/adapters/node-sodium';
import { createMemoryReader, createReaderStream } from '../../src/lib/byte-io';
import { createVault } from '../../src/lib/vault/runtime/create-vault';
import { unlockVault, type UnlockOptions } from '../../src/lib/vault/runtime/unlock-vault';
import type { ItemPreview, NewItem, Vault } from '../../src/lib/vault/runtime/vault';
import type { VaultEnvironment, VaultLimits } from '../../src/lib/vault/format/vault-environment';
import { FakeVaultStorage } from '../fakes/fake-vault-storage';

export const TEST_PASSWORD = 'unit test password';
export const TEST_KDF_LIMITS = { opsLimit: 1, memLimitBytes: 8192 };

/** Reaches parts, overflow directories, several segments and compaction with a few items. */
export const SMALL_LIMITS: VaultLimits = {
  chunkBytes: 512,
  partChunkCount: 3,
  directoryFileCount: 6,
  replicaDistanceBytes: 1_000_000,
  firstSegmentRowCount: 2,
  segmentRowCount: 4,
  deltaBytes: 8192,
  reserveBytes: 4096,
  writeBackDelayMs: 600_000,
};

export const testSodium = createNodeSodium();

export async function createTestVault({
  storage = new FakeVaultStorage(),
  limits = undefined as Partial<VaultLimits> | undefined,
  password = TEST_PASSWORD,
} = {}) {
  const environment = { storage, sodium: testSodium, limits };
  const vault = await createVault(environment, {
    name: 'Test vault',
    password,
    kdfLimits: TEST_KDF_LIMITS,
  });
  return { vault, storage, environment };
}

/** Unlocks, and waits for loading and orphan cleanup. */
export async function reopenTestVault(environment: VaultEnvironment, options?: UnlockOptions) {
  const vault = await unlockVault(environment, { password: TEST_PASSWORD }, options);
  await vault.waitUntilIdle();
  return vault;
}

export interface TestItem
  extends Partial<NewItem['metadata']>, Pick<NewItem, 'patch' | 'replacedItemId' | 'createEdits'> {
  id?: string;
  /** Defaults to a short text that is unique to the item. */
  content?: Uint8Array;
  folderId?: string | null;
  preview?: Partial<ItemPreview> & Pick<ItemPreview, 'thumbnail'>;
}

export function createNewItem(vault: Vault, testItem: TestItem = {}): NewItem {
  const {
    id = vault.createId(),
    content,
    folderId = null,
    preview,
    patch,
    replacedItemId,
    createEdits,
    ...metadata
  } = testItem;
  return {
    id,
    folderId,
    patch,
    replacedItemId,
    createEdits,
    content: createReaderStream(
      createMemoryReader(content ?? new TextEncoder().encode(`content ${id}`)),
    ),
    metadata: {
      kind: 'photo',
      name: 'photo.jpg',
      mime: 'image/jpeg',
      capturedAt: null,
      width: null,
      height: null,
      durationMs: null,
      derivedFromId: null,
      derivation: null,
      ...metadata,
    },
  };
}

/** Returns the committed items in the order of `testItems`. */
export async function addTestItems(
  vault: Vault,
  testItems: readonly TestItem[],
  onCommit?: Parameters<Vault['createItemWriter']>[0],
) {
  const writer = vault.createItemWriter(onCommit);
  const ids: string[] = [];
  try {
    for (const testItem of testItems) {
      const newItem = createNewItem(vault, testItem);
      const preview = testItem.preview && {
        perceptualHash: null,
        width: null,
        height: null,
        ...testItem.preview,
      };
      await writer.addItem(newItem, Promise.resolve(preview ?? null));
      ids.push(newItem.id);
    }
  } finally {
    await writer.finishWriting();
  }
  return ids.map((id) => vault.getItem(id)!);
}

/** Deterministic bytes that differ between chunks and between seeds. */
export function createTestBytes(length: number, seed = 1) {
  const bytes = new Uint8Array(length);
  for (let index = 0, state = seed; index < length; index++) {
    state = (state * 69_069 + 1) >>> 0;
    bytes[index] = state >>> 24;
  }
  return bytes;
}
