import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createNodeVaultStorage } from '../../../cli/adapters/node-vault-storage';
import { command as backupCommand } from '../../../cli/commands/backup';
import { command as checkCommand } from '../../../cli/commands/check';
import { command as exportCommand } from '../../../cli/commands/export';
import { command as importCommand } from '../../../cli/commands/import';
import { command as restoreCommand } from '../../../cli/commands/restore';
import { createVault } from '../../../src/lib/vault/runtime/create-vault';
import { TEST_KDF_LIMITS, TEST_PASSWORD, testSodium } from '../../support/create-test-vault';
import type { Step } from '../steps';

const PASSWORD_ARGUMENTS = ['--password-file', '/input/password'];
const COMMANDS = [backupCommand, checkCommand, exportCommand, importCommand, restoreCommand].map(
  (command) => command.option('--password-file <FILE>'),
);

/** As a user runs it. The process's exit is the acknowledgement. */
export function runCommand({ cliArguments }: Step) {
  const { status, stdout, stderr } = spawnSync(process.execPath, [
    '/checkout/cli/launch.cjs',
    ...cliArguments,
    ...PASSWORD_ARGUMENTS,
  ]);
  assert.equal(status, 0, `${cliArguments.join(' ')} exited with ${status}: ${stdout}${stderr}`);
}

/** In this process and with low KDF limits, because it runs at every cut point. */
export async function repeatCommand({ cliArguments: [name, ...rest], outputPath }: Step) {
  if (name === 'create') {
    const vault = await createVault(
      { storage: createNodeVaultStorage(outputPath), sodium: testSodium },
      { name: 'Drive', password: TEST_PASSWORD, kdfLimits: TEST_KDF_LIMITS },
    );
    return vault.close();
  }
  const command = COMMANDS.find((candidate) => candidate.name() === name)!;
  process.exitCode = 0;
  await command.parseAsync([...rest, ...PASSWORD_ARGUMENTS], { from: 'user' });
  assert(!process.exitCode, `${name} exited with ${process.exitCode} when run again`);
}
