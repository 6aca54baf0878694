import fc from 'fast-check';
import { inspectVault } from '../../src/lib/vault/runtime/inspect-vault';
import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { isVaultError } from '../../src/lib/vault/model/vault-error';
import {
  createTestBytes,
  createTestVault,
  reopenTestVault,
  SMALL_LIMITS,
} from '../support/create-test-vault';
import { commitEdit, createTestId, populateVault } from '../support/populate-vault';
import { assertVaultIntegrity } from './verify-recovery';

const MUTATIONS = {
  flipBit: (bytes, offset) =>
    bytes.map((byte, index) => (index === offset ? byte ^ (1 << (offset % 8)) : byte)),
  fillSector: (bytes, offset) =>
    bytes.slice().fill(0xff, offset - (offset % 512), offset - (offset % 512) + 512),
  truncateFile: (bytes, offset) => bytes.slice(0, offset),
  appendGarbage: (bytes, offset) => Buffer.concat([bytes, createTestBytes(offset + 1)]),
  replaceFile: (bytes, offset) => createTestBytes(bytes.length, offset),
  deleteFile: () => null,
};

const mutationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(MUTATIONS)),
  fileNumber: fc.nat(),
  byteNumber: fc.nat(),
});

function mutateFile(storage, pathPattern, { name, fileNumber, byteNumber }) {
  const files = [...storage.getFiles()].filter(([path]) => pathPattern.test(path));
  const [path, bytes] = files[fileNumber % files.length];
  // Most of a slot is zero padding, where a mutation would test little.
  const usedOffsets = [...bytes.keys()].filter(
    (offset) => bytes[offset - (offset % 16)] || bytes[offset],
  );
  storage.setFile(path, MUTATIONS[name](bytes, usedOffsets[byteNumber % usedOffsets.length] ?? 0));
}

let original;
const contents = new Map();
const copyEnvironment = () => ({ ...original.environment, storage: original.storage.createCopy() });

beforeAll(async () => {
  original = await createTestVault({ limits: SMALL_LIMITS });
  const { vault } = original;
  await populateVault(vault);
  await vault.setEraseThreshold(5);
  await commitEdit(vault, {
    type: 'updateItems',
    ids: [createTestId(1)],
    patch: { isFavorite: true },
  });
  await vault.waitUntilIdle();
  for (const item of vault.getIndex().items) contents.set(item.id, await vault.readItem(item));
});

/** Returns the count of damaged items; anything but correct data or `blobDamaged` fails. */
async function countDamagedItems(vault) {
  let damagedCount = 0;
  for (const item of vault.getIndex().items) {
    const content = await vault.readItem(item).catch((error) => error);
    if (isVaultError(content, 'blobDamaged')) damagedCount++;
    else expect(Buffer.compare(content, contents.get(item.id))).toBe(0);
    const [thumbnail] = await vault.readThumbnails([item]);
    if (thumbnail) expect([thumbnail]).toEqual(await original.vault.readThumbnails([item]));
  }
  return damagedCount;
}

test('damage to any one of header, index-0 and index-1 is repaired by unlocking', async () => {
  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const environment = copyEnvironment();
      mutateFile(environment.storage, /^(header|index)/, mutation);
      await expect(unlockVault(environment, { password: 'wrong' })).rejects.toMatchObject({
        code: 'wrongPassword',
      });
      const vault = await reopenTestVault(environment);
      expect(vault.getIndex()).toEqual(original.vault.getIndex());
      await assertVaultIntegrity(vault, environment.storage);
    }),
    { seed: 4, numRuns: 250 },
  );
});

test('damage to a blob or pack affects at most one item', async () => {
  let totalDamagedCount = 0;
  await fc.assert(
    fc.asyncProperty(mutationArbitrary, async (mutation) => {
      const environment = copyEnvironment();
      mutateFile(environment.storage, /^blobs/, mutation);
      const vault = await reopenTestVault(environment);
      expect(vault.getIndex().items).toHaveLength(contents.size);
      const damagedCount = await countDamagedItems(vault);
      totalDamagedCount += damagedCount;
      expect(damagedCount).toBeLessThanOrEqual(1);
    }),
    { seed: 5, numRuns: 150 },
  );
  expect(totalDamagedCount).toBeGreaterThan(50);
});

test('damage to many files gives correct data or a typed error, and deletes no item blob', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 2, maxLength: 7 }),
      async (mutations) => {
        const environment = copyEnvironment();
        const listItemBlobs = () =>
          [...contents.keys()].filter((id) =>
            environment.storage.getFiles().has(`blobs/${id}.bin`),
          );
        mutations.forEach((mutation) => mutateFile(environment.storage, /./, mutation));
        const expectedBlobs = listItemBlobs();
        const vault = await reopenTestVault(environment).catch((error) => error);
        if (!isVaultError(vault, 'keyRecordsLost')) {
          await countDamagedItems(vault);
          expect(await inspectVault(environment)).toMatchObject({ state: 'ready' });
        }
        expect(listItemBlobs()).toEqual(expectedBlobs);
      },
    ),
    { seed: 6, numRuns: 200 },
  );
});
