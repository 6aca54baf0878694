import { readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addTestItems, createTestVault } from '../test/support/create-test-vault';
import { createTempDirectory } from '../test/support/directories';
import { runCli } from '../test/support/run-cli';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

// Lets this process write a vault with any password. The CLI, a child process, keeps the rule.
jest.mock('../src/lib/vault/model/password', () => ({
  ...jest.requireActual('../src/lib/vault/model/password'),
  getNewPasswordError: () => null,
}));

let directory: string;
const runCommand = (...words: string[]) =>
  runCli([...words, '--password-file', 'password'], directory);

describe.each([
  ['ten spaces', ' '.repeat(10), 'spaces'],
  ['two family emoji', '\u{1f468}\u200d\u{1f469}\u200d\u{1f467}'.repeat(2), 'emoji'],
])('a password of %s', (_name, password, expectedCause) => {
  beforeEach(() => {
    directory = createTempDirectory();
    writeFileSync(join(directory, 'password'), `${password}\n`);
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  test('creates no vault', async () => {
    expect(await runCommand('create', 'vault', '--name', 'A')).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining(expectedCause),
    });
    expect(readdirSync(directory)).toEqual(['password']);
  });

  test('backs up, restores and unlocks an existing vault', async () => {
    const storage = createNodeVaultStorage(join(directory, 'vault'));
    const { vault } = await createTestVault({ storage, password });
    await addTestItems(vault, [{ name: 'deed.pdf' }]);
    await vault.close();

    expect(await runCommand('backup', 'vault', 'backup')).toMatchObject({ exitCode: 0 });
    expect(await runCommand('restore', 'backup', 'restored')).toMatchObject({ exitCode: 0 });
    expect((await runCommand('list', 'restored')).stdout).toContain('deed.pdf');
  });
});
