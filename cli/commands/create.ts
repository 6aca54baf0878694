import { Command } from 'commander';
import {
  createVault,
  getKdfLimits,
  getNameLength,
  getNewPasswordError,
  inspectVault,
  locateVault,
  MAX_VAULT_NAME_LENGTH,
  VaultError,
} from '../../src/lib/vault';
import { describeNewPasswordError } from '../../src/messages/vault-messages';
import { createNodeSodium } from '../adapters/node-sodium';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';
import { runWithDirectoryLock } from '../directory-lock';
import { UsageError } from '../failure';
import { readPassword, type PasswordOptions } from '../password';
import { printLines } from '../terminal';

async function readNewPassword(options: PasswordOptions): Promise<string> {
  const password = await readPassword(options, 'New password:');
  const errorCode = getNewPasswordError(password);
  if (errorCode) {
    throw new UsageError(`The password is too short. ${describeNewPasswordError(errorCode)}`);
  }
  if (!options.passwordFile && password !== (await readPassword(options, 'Confirm password:'))) {
    throw new UsageError('The passwords do not match.');
  }
  return password;
}

async function runCommand(
  directory: string,
  options: PasswordOptions & { name: string },
): Promise<void> {
  const name = options.name.trim();
  if (!name || getNameLength(name) > MAX_VAULT_NAME_LENGTH) {
    throw new UsageError(`--name must have 1 to ${MAX_VAULT_NAME_LENGTH} characters.`);
  }
  const password = await readNewPassword(options);
  const storage = createNodeVaultStorage(directory);
  const sodium = createNodeSodium();
  await storage.createDirectory('');
  await runWithDirectoryLock(directory, async () => {
    // A new vault in `directory` would hide one in its `vault/`.
    const { state } = await inspectVault({ storage: await locateVault(storage), sodium });
    if (state === 'ready') throw new VaultError('vaultExists', `${directory} holds a vault`);
    const vault = await createVault(
      { storage, sodium },
      { name, password, kdfLimits: getKdfLimits(false) },
    );
    await vault.close();
  });
  printLines([`Created "${name}" in ${directory}. A lost password cannot be recovered.`]);
}

export const command = new Command('create')
  .description('create an empty vault')
  .argument('<VAULT_DIR>', 'directory for the vault; on a drive, the app looks in "vault"')
  .requiredOption('--name <NAME>', 'name of the vault')
  .action(runCommand);
