import { createMemoryReader, createReaderStream, readByteRange } from '../../../src/lib/byte-io';
import { createVault } from '../../../src/lib/vault/runtime/create-vault';
import { getKdfLimits } from '../../../src/lib/vault/model/password';
import { unlockVault } from '../../../src/lib/vault/runtime/unlock-vault';
import type { Vault } from '../../../src/lib/vault/runtime/vault';
import { DEFAULT_LIMITS } from '../../../src/lib/vault/format/vault-environment';
import type { VaultError } from '../../../src/lib/vault/model/vault-error';
import type { SodiumApi } from '../../../src/ports/sodium-api';
import { assertEqual, assertThrows } from '../../../src/lib/contracts/contract';
import { allocateBytes, createSequence } from '../../../src/lib/contracts/sodium-support';
import { FakeVaultStorage } from '../../fakes/fake-vault-storage';

const { chunkBytes } = DEFAULT_LIMITS;
const PASSWORD = 'caf\u00e9 password \u{1f511}';
const THUMBNAIL = createSequence(700);
const SIZES_BY_NAME = {
  'empty.dat': 0,
  'Gr\u00fc\u00dfe \u5199\u771f \u{1f600}.dat': 1,
  'one-chunk.dat': chunkBytes,
  'large.dat': 4 * chunkBytes + 1,
};

export interface HostVault {
  readonly password: string;
  readonly fileHexByPath: Record<string, string>;
  readonly contentHexByName: Record<string, string>;
}

async function importContents(vault: Vault, contents: ReadonlyMap<string, Uint8Array>) {
  const writer = vault.createItemWriter();
  const dimensions = { width: null, height: null };
  for (const [name, content] of contents) {
    await writer.addItem(
      {
        id: vault.createId(),
        folderId: null,
        content: createReaderStream(createMemoryReader(content)),
        metadata: {
          name,
          kind: 'other',
          mime: 'application/octet-stream',
          capturedAt: '2023-12-30T23:04:21+02:00',
          durationMs: null,
          derivedFromId: null,
          derivation: null,
          ...dimensions,
        },
      },
      Promise.resolve({ thumbnail: THUMBNAIL, perceptualHash: null, ...dimensions }),
    );
  }
  await writer.finishWriting();
}

/** Creates, fills, reopens and reads a vault with the app's own limits, and returns its files. */
export async function runVaultCase(sodium: SodiumApi): Promise<HostVault> {
  const contents = new Map(
    Object.entries(SIZES_BY_NAME).map(([name, sizeBytes]) => [name, allocateBytes(sizeBytes)]),
  );
  contents.forEach((content) => sodium.fillRandom(content));
  const storage = new FakeVaultStorage();
  const environment = { storage, sodium };
  const createdVault = await createVault(environment, {
    name: 'Host vault',
    password: PASSWORD,
    kdfLimits: getKdfLimits(false),
  });
  await importContents(createdVault, contents);
  await createdVault.close();

  const error = await assertThrows(
    () => unlockVault(environment, { password: 'wrong password' }),
    'unlockVault',
  );
  assertEqual((error as VaultError).code, 'wrongPassword');
  const vault = await unlockVault(environment, { password: PASSWORD.normalize('NFD') });
  await vault.waitUntilIdle();
  const { items } = vault.getIndex();
  assertEqual(items.map(({ name }) => name).sort(), [...contents.keys()].sort(), 'item names');
  for (const item of items) {
    assertEqual(await vault.readItem(item), contents.get(item.name), item.name);
    assertEqual((await vault.readThumbnails([item]))[0], THUMBNAIL, `thumbnail of ${item.name}`);
    await vault.verifyItem(item);
  }

  const reader = await vault.openItem(items.find(({ name }) => name === 'large.dat')!);
  for (const offset of [3 * chunkBytes - 2000, 5]) {
    storage.readBytes = 0;
    const expectedBytes = contents.get('large.dat')!.subarray(offset, offset + 4000);
    assertEqual(await readByteRange(reader, offset, 4000), expectedBytes, `range at ${offset}`);
    assertEqual(storage.readBytes < 2.1 * chunkBytes, true, 'a seek reads at most two chunks');
  }
  await vault.close();

  const toHexRecord = (entries: Iterable<[string, Uint8Array]>) =>
    Object.fromEntries([...entries].map(([key, bytes]) => [key, sodium.encodeHex(bytes)]));
  return {
    password: PASSWORD,
    fileHexByPath: toHexRecord(storage.getFiles()),
    contentHexByName: toHexRecord(contents),
  };
}
