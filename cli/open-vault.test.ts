import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  addTestItems,
  createTestVault,
  reopenTestVault,
  TEST_PASSWORD,
} from '../test/support/create-test-vault';
import { createTempDirectory } from '../test/support/directories';
import { runCli } from '../test/support/run-cli';
import { INDEX_SCHEMA } from '../src/lib/vault/model/index-schema';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

const directory = createTempDirectory();
const runCommand = (command: string, ...rest: string[]) =>
  runCli([command, 'vault', ...rest, '--password-file', 'password'], directory);

afterAll(() => rmSync(directory, { recursive: true }));

test('a vault that needs a newer writer is listed, and an import asks for an update', async () => {
  writeFileSync(path.join(directory, 'password'), TEST_PASSWORD);
  writeFileSync(path.join(directory, 'new.txt'), 'content');
  mkdirSync(path.join(directory, 'vault'));
  const storage = createNodeVaultStorage(path.join(directory, 'vault'));
  const { vault, environment } = await createTestVault({ storage });
  await vault.close();
  const { version } = INDEX_SCHEMA;
  const compatibility = { minReaderVersion: version, minWriterVersion: version + 1 };
  const indexSchema = { ...INDEX_SCHEMA, version: version + 1, compatibility };
  const newerVault = await reopenTestVault({ ...environment, indexSchema });
  await addTestItems(newerVault, [{ name: 'existing.jpg' }]);
  await newerVault.close();

  expect(await runCommand('import', 'new.txt')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Update Keepstick to change it.'),
  });
  expect(JSON.parse((await runCommand('list', '--json')).stdout)).toMatchObject([
    { name: 'existing.jpg' },
  ]);
});
