import { addTestItems, createTestVault, reopenTestVault } from '../test/support/create-test-vault';
import { createCliWorkspace } from '../test/support/cli-workspace';
import { INDEX_SCHEMA } from '../src/lib/vault/model/index-schema';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

const { resolvePath, writeFile, runCommand } = createCliWorkspace();

test('a vault that needs a newer writer is listed, and an import asks for an update', async () => {
  writeFile('new.txt', 'content');

  const storage = createNodeVaultStorage(resolvePath('vault'));
  const { vault, environment } = await createTestVault({ storage });
  await vault.close();
  const { version } = INDEX_SCHEMA;
  const compatibility = { minReaderVersion: version, minWriterVersion: version + 1 };
  const indexSchema = { ...INDEX_SCHEMA, version: version + 1, compatibility };
  const newerVault = await reopenTestVault({ ...environment, indexSchema });
  await addTestItems(newerVault, [{ name: 'existing.jpg' }]);
  await newerVault.close();

  expect(await runCommand('import', 'vault', 'new.txt')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Update Keepstick to change it.'),
  });
  expect(JSON.parse((await runCommand('list', 'vault', '--json')).stdout)).toMatchObject([
    { name: 'existing.jpg' },
  ]);
});
