import { readdirSync } from 'node:fs';
import { addTestItems, createTestVault } from '../test/support/create-test-vault';
import { createCliWorkspace } from '../test/support/cli-workspace';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

// Lets this process write a vault with any password. The CLI, a child process, keeps the rule.
jest.mock('../src/lib/vault/model/password', () => ({
  ...jest.requireActual('../src/lib/vault/model/password'),
  getNewPasswordError: () => null,
}));

describe.each([
  ['ten spaces', ' '.repeat(10), 'spaces'],
  ['two family emoji', '\u{1f468}\u200d\u{1f469}\u200d\u{1f467}'.repeat(2), 'emoji'],
])('a password of %s', (_name, password, expectedCause) => {
  const { directory, resolvePath, runCommand } = createCliWorkspace(`${password}\n`);

  test('creates no vault', async () => {
    expect(await runCommand('create', 'vault', '--name', 'A')).toMatchObject({
      exitCode: 2,
      stderr: expect.stringContaining(expectedCause),
    });
    expect(readdirSync(directory)).toEqual(['password']);
  });

  test('backs up, restores and unlocks an existing vault', async () => {
    const storage = createNodeVaultStorage(resolvePath('vault'));
    const { vault } = await createTestVault({ storage, password });
    await addTestItems(vault, [{ name: 'deed.pdf' }]);
    await vault.close();

    expect(await runCommand('backup', 'vault', 'backup')).toMatchObject({ exitCode: 0 });
    expect(await runCommand('restore', 'backup', 'restored')).toMatchObject({ exitCode: 0 });
    expect((await runCommand('list', 'restored')).stdout).toContain('deed.pdf');
  });
});
