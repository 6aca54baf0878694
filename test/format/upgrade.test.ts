import { unlockVault } from '../../src/lib/vault/runtime/unlock-vault';
import { assertVaultIntegrity } from '../crash/verify-recovery';
import storedIndex from '../fixtures/vault-v1-segments.json';
import { reopenTestVault, SMALL_LIMITS, testSodium } from '../support/create-test-vault';
import { decryptSlots } from '../support/index-stores';
import { loadFixture } from '../support/load-fixture';
import { createTestId } from '../support/populate-vault';

// The fixture has several segments, deltas, every optional member, and an item with a new blob.

const VERIFY_ERRORS = [
  { verifyError: null },
  { verifyError: 'damagedItems', damagedItemCount: 1234 },
  { verifyError: 'damagedFile', damagedFileName: 'index-1' },
  { verifyError: 'damagedIndex' },
  { verifyError: 'rebuiltIndex' },
  { verifyError: 'unopenable' },
  { verifyError: 'promoted' },
  { verifyError: 'damagedItems', damagedItemCount: 1 },
];

// Recovery expires the tombstones and advances `cleanDirectoryCount`.
const { tombstones, properties, ...members } = storedIndex;
const { cleanDirectoryCount, ...lastingProperties } = properties;
const EXPECTED_INDEX = {
  ...members,
  properties: lastingProperties,
  backups: members.backups.map((record, index) => ({ ...record, ...VERIFY_ERRORS[index] })),
};

function createEnvironment() {
  return { storage: loadFixture('vault-v1-segments'), sodium: testSodium, limits: SMALL_LIMITS };
}

async function readFormatVersions(storage) {
  const keyRecordVersions = ['header', 'index-0', 'index-1'].map(
    (path) => storage.getFiles().get(path)[8],
  );
  const slotVersions = (await decryptSlots(storage)).map(({ formatVersion }) => formatVersion);
  return [...new Set([...keyRecordVersions, ...slotVersions])];
}

test('a read-only unlock opens format 1 whole, and writes nothing', async () => {
  const environment = createEnvironment();
  const vault = await reopenTestVault(environment, { isReadOnly: true });
  expect(vault.getIndex()).toMatchObject({ ...EXPECTED_INDEX, tombstones, properties });
  expect(environment.storage.writtenBytes).toBe(0);
  expect(await readFormatVersions(environment.storage)).toEqual([1]);
});

test.each(['password', 'masterKey'])(
  'an unlock by %s upgrades it, and writes no blob',
  async (credential) => {
    const environment = createEnvironment();
    const { storage } = environment;
    const readOnlyVault = await reopenTestVault(environment, { isReadOnly: true });
    const writtenPaths = new Set();
    storage.onCall = ({ isWrite, path }) => void (isWrite && writtenPaths.add(path));
    const vault = await (credential === 'password'
      ? reopenTestVault(environment)
      : readOnlyVault.runWithMasterKey((masterKey) => unlockVault(environment, { masterKey })));
    await vault.waitUntilIdle();

    expect([...writtenPaths].sort()).toEqual(['header', 'index-0', 'index-1']);
    expect(await readFormatVersions(storage)).toEqual([2]);
    await assertVaultIntegrity(vault, storage);
    expect((await reopenTestVault(environment)).getIndex()).toMatchObject(EXPECTED_INDEX);
  },
);

test.each([
  ['with', SMALL_LIMITS],
  ['without', { ...SMALL_LIMITS, reserveBytes: 1e6 }],
])(
  'a full drive %s room for the reserve upgrades, deletes, and keeps no format 1 record',
  async (_, limits) => {
    const environment = { ...createEnvironment(), limits };
    const { storage } = environment;
    const readSlots = () =>
      ['index-0', 'index-1'].map((path) => Buffer.from(storage.getFiles().get(path)));
    const previousWords = readSlots()
      .flatMap((slot) => slot.toString('hex', 4096).match(/.{32}/g))
      .filter((word) => !word.includes('0000'));
    storage.isFull = true;
    const vault = await reopenTestVault(environment);
    expect(await readFormatVersions(storage)).toEqual([2]);
    const slotHex = Buffer.concat(readSlots()).toString('hex');
    expect(previousWords.filter((word) => slotHex.includes(word))).toEqual([]);

    await vault.deleteItemsPermanently([createTestId(2)]);
    expect((await reopenTestVault(environment)).getIndex().items).toHaveLength(7);
    for (const { plaintexts } of await decryptSlots(storage)) {
      expect(plaintexts.join()).not.toContain('写真 2');
    }
  },
);
