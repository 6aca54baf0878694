import { statSync } from 'node:fs';
import { join } from 'node:path';
import { runAndClose } from '../src/lib/byte-io';
import { inspectVault } from '../src/lib/vault/inspect-vault';
import { locateVault, VAULT_DIRECTORY } from '../src/lib/vault/locate-vault';
import { unlockVault } from '../src/lib/vault/unlock-vault';
import type { Vault } from '../src/lib/vault/vault';
import type { VaultEnvironment } from '../src/lib/vault/vault-environment';
import { UserFacingError } from '../src/services/error-message';
import { createNodeSodium } from './adapters/node-sodium';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { runWithDirectoryLock } from './directory-lock';
import { readPassword, type PasswordOptions } from './password';
import { printError } from './terminal';

const ERASE_WARNING_ATTEMPT_COUNT = 3;

interface OpenOptions extends PasswordOptions {
  /** `read` writes nothing, not even the attempt counter. `write` excludes other CLI writers. */
  readonly access: 'read' | 'write';
}

type VaultTask<Result> = (
  vault: Vault,
  environment: VaultEnvironment,
  password: string,
) => Promise<Result>;

async function unlockAndRun<Result>(
  path: string,
  environment: VaultEnvironment,
  options: OpenOptions,
  task: VaultTask<Result>,
): Promise<Result> {
  const isReadOnly = options.access === 'read';
  const status = await inspectVault(environment);
  if (status.state !== 'ready') throw new UserFacingError(`No vault was found at ${path}.`);
  const attemptCount = (status.eraseThreshold ?? Infinity) - status.failedAttempts;
  if (!isReadOnly && attemptCount <= ERASE_WARNING_ATTEMPT_COUNT) {
    printError(`Attempts left before the vault is erased: ${Math.max(1, attemptCount)}`);
  }
  const password = await readPassword(options);
  const vault = await unlockVault(environment, { password }, { isReadOnly });
  return runAndClose(vault, async () => {
    const result = await task(vault, environment, password);
    // Closing would abort the compaction that ends a large write.
    await vault.waitUntilIdle();
    return result;
  });
}

/**
 * Unlocks the vault in `path` or in its `vault/`, runs `task` and closes the vault. The index may
 * still be loading when `task` starts.
 */
export async function runWithVault<Result>(
  path: string,
  options: OpenOptions,
  task: VaultTask<Result>,
): Promise<Result> {
  if (!statSync(path, { throwIfNoEntry: false })?.isDirectory()) {
    throw new UserFacingError(`No vault was found at ${path}.`);
  }
  const pickedStorage = createNodeVaultStorage(path);
  const storage = await locateVault(pickedStorage);
  const runTask = (): Promise<Result> =>
    unlockAndRun(path, { storage, sodium: createNodeSodium() }, options, task);
  if (options.access === 'read') return runTask();
  const directory = storage === pickedStorage ? path : join(path, VAULT_DIRECTORY);
  if (!statSync(directory, { throwIfNoEntry: false }))
    throw new UserFacingError(`No vault was found at ${path}.`);
  return runWithDirectoryLock(directory, runTask);
}
