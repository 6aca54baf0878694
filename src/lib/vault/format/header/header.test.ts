import { FakeVaultStorage } from '../../../../../test/fakes/fake-vault-storage';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../../../../../test/support/create-test-vault';
import { createVault } from '../../runtime/create-vault';
import { resumeErase } from '../../runtime/erase-vault';
import { inspectVault } from '../../runtime/inspect-vault';
import { findVaultPath, locateVault } from '../../runtime/locate-vault';
import { getKdfLimits } from '../../model/password';
import { unlockVault } from '../../runtime/unlock-vault';
import { writeStatus } from './write-header';

const CREATE_OPTIONS = { name: 'Other', password: TEST_PASSWORD, kdfLimits: TEST_KDF_LIMITS };
const WRONG = { password: 'wrong' };

function patchKeyRecord(file, offset, value) {
  new DataView(file.buffer, file.byteOffset).setUint32(offset, value, true);
  testSodium.computeHash(file.subarray(480, 512), file.subarray(0, 480), null);
}

test('a wrong password is counted, and the right one resets the count', async () => {
  const { environment } = await createTestVault();
  await expect(unlockVault(environment, WRONG)).rejects.toMatchObject({ code: 'wrongPassword' });
  expect(await inspectVault(environment)).toMatchObject({ failedAttempts: 1 });
  await reopenTestVault(environment);
  expect(await inspectVault(environment)).toMatchObject({ failedAttempts: 0 });
});

test('a password is normalized to NFC and never trimmed', async () => {
  const { environment } = await createTestVault({ password: 'caf\u00e9 au lait ' });
  await unlockVault(environment, { password: 'cafe\u0301 au lait ' });
  await expect(unlockVault(environment, { password: 'caf\u00e9 au lait' })).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

test('the attempt is on the drive during key derivation, and an allocation failure is not one', async () => {
  const { environment, storage } = await createTestVault();
  let statusDuringDerivation;
  const derivePasswordKey = async () => {
    statusDuringDerivation = await inspectVault({
      ...environment,
      storage: storage.createCrashCopy(),
    });
    throw new Error('ENOMEM');
  };
  const sodium = { ...testSodium, derivePasswordKey };
  await expect(unlockVault({ storage, sodium }, WRONG)).rejects.toMatchObject({
    code: 'outOfMemory',
  });
  expect(statusDuringDerivation).toMatchObject({ failedAttempts: 1 });
  expect(await inspectVault(environment)).toMatchObject({ failedAttempts: 0 });
});

test('creation falls back to 64 MiB when 256 MiB cannot be allocated', async () => {
  const storage = new FakeVaultStorage();
  const derivePasswordKey = async (key, password, salt, { memLimitBytes }) => {
    if (memLimitBytes > 2 ** 26) throw new Error('ENOMEM');
    await testSodium.derivePasswordKey(key, password, salt, TEST_KDF_LIMITS);
  };
  await createVault(
    { storage, sodium: { ...testSodium, derivePasswordKey } },
    { ...CREATE_OPTIONS, kdfLimits: getKdfLimits(false) },
  );
  expect(Buffer.from(storage.getFiles().get('header')).readUInt32LE(52)).toBe(2 ** 26);
});

test('the threshold erases the vault, fingerprint key first, and leaves foreign files', async () => {
  const { vault, environment, storage } = await createTestVault();
  await addTestItems(vault, [{}]);
  await vault.setEraseThreshold(5);
  storage.setFile('blobs/notes.txt', Uint8Array.of(1));
  const fileCountsAtErase = [];
  const onErase = () => void fileCountsAtErase.push(storage.getFiles().size);
  const codes = [];
  for (let attempt = 0; attempt < 6; attempt++) {
    codes.push(await unlockVault(environment, WRONG, { onErase }).catch((error) => error.code));
  }
  expect(codes).toEqual([...Array(4).fill('wrongPassword'), 'erased', 'noVault']);
  expect(fileCountsAtErase).toEqual([5]);
  expect([...storage.getFiles().keys()]).toEqual(['blobs/notes.txt']);
});

test('an erasing status deletes nothing while erase is off', async () => {
  const { vault, environment } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);
  await writeStatus(environment, { state: 'erasing', failedAttempts: 20, vaultId: vault.vaultId });
  await resumeErase(environment);
  expect(await inspectVault(environment)).toMatchObject({ state: 'ready' });

  const reopenedVault = await vault.runWithMasterKey((masterKey) =>
    unlockVault(environment, { masterKey }),
  );
  await reopenedVault.verifyItem(item);
  await reopenedVault.setEraseThreshold(5);
  expect(await inspectVault(environment)).toMatchObject({ state: 'ready', failedAttempts: 0 });
});

test('a read-only unlock writes nothing and never erases', async () => {
  const { vault, environment, storage } = await createTestVault();
  await vault.setEraseThreshold(5);
  storage.isReadOnly = true;
  for (let attempt = 0; attempt < 6; attempt++) {
    await expect(unlockVault(environment, WRONG, { isReadOnly: true })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  }
  const viewOnlyVault = await reopenTestVault(environment, { isReadOnly: true });
  await expect(addTestItems(viewOnlyVault, [{}])).rejects.toMatchObject({ code: 'viewOnly' });
});

test('a password change rewraps the key only, and an old header does not undo it', async () => {
  const { vault, environment, storage } = await createTestVault();
  const [item] = await addTestItems(vault, [{}]);
  const oldFiles = storage.createCopy().getFiles();
  const oldPasswordId = vault.getPasswordId();
  await vault.changePassword('a new password', TEST_KDF_LIMITS);
  expect(vault.getPasswordId()).not.toBe(oldPasswordId);
  const blobPath = `blobs/${item.blobId}.bin`;
  expect(storage.getFiles().get(blobPath)).toEqual(oldFiles.get(blobPath));

  storage.setFile('header', oldFiles.get('header'));
  await expect(reopenTestVault(environment)).rejects.toMatchObject({ code: 'wrongPassword' });
  await (await unlockVault(environment, { password: 'a new password' })).verifyItem(item);
});

test('a master key opens its own vault only, and is not counted as an attempt', async () => {
  const { vault, environment } = await createTestVault();
  const masterKey = await vault.runWithMasterKey(async (key) => key.slice());
  expect((await unlockVault(environment, { masterKey })).getLoadState()).toBe('loaded');
  masterKey[0] ^= 1;
  await expect(unlockVault(environment, { masterKey })).rejects.toMatchObject({
    code: 'wrongPassword',
  });
  expect(await inspectVault(environment)).toMatchObject({ failedAttempts: 0 });
});

test('a later formatVersion is refused, and nothing is written', async () => {
  const { environment, storage } = await createTestVault();
  patchKeyRecord(storage.getFiles().get('header'), 8, 3);
  storage.writtenBytes = 0;
  await expect(reopenTestVault(environment)).rejects.toMatchObject({ code: 'unsupportedVersion' });
  await expect(createVault(environment, CREATE_OPTIONS)).rejects.toMatchObject({
    code: 'unsupportedVersion',
  });
  expect(storage.writtenBytes).toBe(0);
});

test.each([
  ['kdfOpsLimit', 48, 1_000_000],
  ['kdfMemLimit', 52, 2 ** 32 - 1],
  ['eraseThreshold', 144, 1],
])('a key record with %s out of range is ignored', async (_, offset, value) => {
  const { environment, storage } = await createTestVault();
  patchKeyRecord(storage.getFiles().get('header'), offset, value);
  await expect(unlockVault(environment, WRONG)).rejects.toMatchObject({ code: 'wrongPassword' });
  expect((await reopenTestVault(environment)).getEraseThreshold()).toBeNull();
});

test('creation refuses a vault, and what remains of one', async () => {
  const { vault, environment, storage } = await createTestVault();
  await addTestItems(vault, [{}]);
  await expect(createVault(environment, CREATE_OPTIONS)).rejects.toMatchObject({
    code: 'vaultExists',
  });
  for (const path of ['header', 'index-0', 'index-1']) storage.setFile(path, null);
  await expect(createVault(environment, CREATE_OPTIONS)).rejects.toMatchObject({
    code: 'keyRecordsLost',
  });
});

test('a vault is found in the picked directory or in its vault/', async () => {
  const drive = new FakeVaultStorage();
  drive.setFile('header', Uint8Array.of(1));
  const storage = await locateVault(drive);
  await createVault({ storage, sodium: testSodium }, CREATE_OPTIONS);
  expect([...drive.getFiles().keys()]).toEqual([
    'header',
    'vault/header',
    'vault/index-0',
    'vault/index-1',
  ]);
  expect(await locateVault(storage)).toBe(storage);
});

test('a vault whose names are in upper case is found, but an unrelated Vault/ is not used', async () => {
  const { vault, storage, environment } = await createTestVault();
  const items = await addTestItems(vault, [{}, {}]);
  const drive = new FakeVaultStorage();
  drive.setFile('Vault/notes.txt', Uint8Array.of(1));
  expect(await findVaultPath(drive)).toBe('vault');
  storage.getFiles().forEach((bytes, path) => drive.setFile(`VAULT/${path.toUpperCase()}`, bytes));

  const foundVault = await reopenTestVault({ ...environment, storage: await locateVault(drive) });

  expect(await foundVault.findIncompleteItems(items)).toEqual([]);
  await foundVault.deleteItemsPermanently([items[0].id]);
  expect([...drive.getFiles().keys()].filter((path) => path.includes('BLOBS'))).toEqual([
    `VAULT/BLOBS/${items[1].blobId.toUpperCase()}.BIN`,
  ]);
});
