import * as fs from 'node:fs';
import { createVault } from '../../src/lib/vault/runtime/create-vault';
import {
  addTestItems,
  createTestBytes,
  reopenTestVault,
  TEST_KDF_LIMITS,
  TEST_PASSWORD,
  testSodium,
} from '../../test/support/create-test-vault';
import { readDirectoryTree } from '../../test/support/directories';
import { createCliWorkspace } from '../../test/support/cli-workspace';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';

const { directory, resolvePath, runCommand } = createCliWorkspace();

const FILES = {
  'deed.bin': Buffer.from(createTestBytes(2_500_000)),
  'note.bin': Buffer.from('note'),
};

let blobPath: string;

async function expectCommand(line: string, exitCode: number, text = '') {
  const { stdout, stderr, ...result } = await runCommand(...line.split(' '));
  expect({ ...result, output: stdout + stderr }).toEqual({
    exitCode,
    output: expect.stringContaining(text),
  });
}

async function expectContents(path: string) {
  await expectCommand(`export ${path} output`, 0);
  const files = readDirectoryTree(resolvePath('output'));
  expect(Object.entries(FILES).filter(([name, bytes]) => !files[name]?.equals(bytes))).toHaveLength(
    0,
  );
}

beforeEach(async () => {
  const environment = {
    storage: createNodeVaultStorage(resolvePath('source')),
    sodium: testSodium,
  };
  const vault = await createVault(environment, {
    name: 'Test',
    password: TEST_PASSWORD,
    kdfLimits: TEST_KDF_LIMITS,
  });
  const [item] = await addTestItems(
    vault,
    Object.entries(FILES).map(([name, content]) => ({ name, content, kind: 'other' })),
  );
  blobPath = `blobs/${item.blobId}.bin`;
  await vault.close();
});

test('a drive backup restores, and a damaged one names its loss', async () => {
  await expectCommand('backup source copy', 0, 'Verification passed. 2 items');
  await expectCommand('restore copy restored', 0, 'Vault restored');
  await expectContents('restored');
  fs.truncateSync(resolvePath(`copy/${blobPath}`), 1000);
  await expectCommand(
    'restore copy partial',
    1,
    'deed.bin: File damaged or wrong password\nRestored 1 of 2 items',
  );
});

test('a backup file is never overwritten or changed, and restores from its parts', async () => {
  await expectCommand('backup source copy.tar --file', 0, 'Saved as copy.tar');
  await expectCommand('backup source copy.tar --file', 1, 'already exists');
  await expectCommand('check copy.tar --repair', 1, 'is a backup file');
  const bytes = fs.readFileSync(resolvePath('copy.tar'));
  fs.writeFileSync(resolvePath('split.tar.001'), bytes.subarray(0, 2_000_000));
  await expectCommand('check split.tar.001', 1, 'is incomplete');
  fs.writeFileSync(resolvePath('split.tar.002'), bytes.subarray(2_000_000));
  await expectCommand('restore split.tar restored', 0);
  await expectContents('restored');
});

test('the empty name of a torn rename does not hide a complete backup file', async () => {
  await expectCommand('backup source copy.tar --file', 0);
  fs.renameSync(resolvePath('copy.tar'), resolvePath('copy.tar.001.partial'));
  fs.writeFileSync(resolvePath('copy.tar'), '');
  await expectContents('copy.tar');
});

test('unsuitable arguments are refused with the reason', async () => {
  await Promise.all([
    expectCommand('backup source ./source/', 1, 'is the vault that you are backing up'),
    expectCommand('backup source source/blobs/copy', 1, 'inside a vault'),
    expectCommand('restore source source', 1, 'already holds a vault'),
    expectCommand('restore password restored', 1, 'No vault was found at password'),
    expectCommand('restore missing/copy.tar restored', 1, 'No vault was found'),
    expectCommand('check source --from copy', 2, 'requires --repair'),
  ]);
  fs.writeFileSync(resolvePath('password'), 'a wrong password');
  await expectCommand('backup source copy', 3);
  expect(fs.readdirSync(directory).sort()).toEqual(['password', 'source']);
});

test('check --repair --from restores lost keys, a lost index and a damaged item', async () => {
  await expectCommand('backup source copy.tar --file', 0);
  for (const name of ['header', 'index-0', 'index-1']) fs.rmSync(resolvePath(`source/${name}`));
  fs.truncateSync(resolvePath(`source/${blobPath}`), 1000);
  await expectCommand(
    'check source --repair --from copy.tar',
    0,
    'Replaced from the backup: deed.bin',
  );
  await expectContents('source');
});

test.each(['check', 'list'])('%s advises --from first if the index is lost', async (command) => {
  for (const name of ['index-0', 'index-1']) fs.rmSync(resolvePath(`source/${name}`));
  const { stdout, stderr } = await runCommand(command, 'source');
  expect(stdout + stderr).toMatch(/--repair --from BACKUP.*loses albums/);
});

test('a backup is recorded with its device, and says how many items it removes', async () => {
  await expectCommand('backup source copy', 0);
  const storage = createNodeVaultStorage(resolvePath('source'));
  const vault = await reopenTestVault({ storage, sodium: testSodium });
  const { properties, items } = vault.getIndex();
  await vault.deleteItemsPermanently([items[0].id]);
  await vault.close();
  expect(properties.destinations).toMatchObject([
    { location: { kind: 'computer', isVaultDevice: true }, itemCount: 2 },
  ]);
  await expectCommand('backup source copy', 0, 'This removes 1 item');
});
