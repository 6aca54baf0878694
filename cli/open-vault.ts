import { readdirSync } from 'node:fs';
import { basename, dirname } from 'node:path';
import {
  getStoredParts,
  groupParts,
  inspectVault,
  isVaultError,
  normalizeVaultNames,
  openBackupFile,
  parsePartName,
  type BackupFile,
  type Vault,
  type VaultEnvironment,
} from '../src/lib/vault';
import { runAndClose } from '../src/lib/byte-io';
import { UserFacingError } from '../src/messages/error-message';
import { describeViewOnlyReason } from '../src/messages/vault-messages';
import { createNodeSodium } from './adapters/node-sodium';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { deleteCacheOnFailure } from './cache-directory';
import { runWithDirectoryLock } from './directory-lock';
import { readPassword, type PasswordOptions } from './password';
import { printError } from './terminal';
import { unlockWithAccess, type VaultAccess } from './unlock-with-access';
import { getStats, locateVaultDirectory } from './vault-paths';

const ERASE_WARNING_ATTEMPT_COUNT = 3;

interface OpenOptions extends PasswordOptions {
  readonly access: VaultAccess;
  /** A password that the command has already read. */
  readonly password?: string;
}

type VaultTask<Result> = (
  vault: Vault,
  environment: VaultEnvironment,
  password: string,
) => Promise<Result>;

function createNoVaultError(path: string): Error {
  return new UserFacingError(`No vault was found at ${path}.`);
}

async function unlockAndRun<Result>(
  path: string,
  environment: VaultEnvironment,
  options: OpenOptions,
  task: VaultTask<Result>,
): Promise<Result> {
  const isReadOnly = options.access === 'read';
  const status = await inspectVault(environment);
  if (status.state !== 'ready') throw createNoVaultError(path);
  const attemptCount = (status.eraseThreshold ?? Infinity) - status.failedAttempts;
  if (!isReadOnly && attemptCount <= ERASE_WARNING_ATTEMPT_COUNT) {
    printError(`Attempts left before the vault is erased: ${Math.max(1, attemptCount)}`);
  }
  const password = options.password ?? (await readPassword(options));
  const vault = await unlockWithAccess(environment, password, options.access).catch(
    (error: unknown) => {
      if (isVaultError(error, 'wrongPassword') && password !== password.trim())
        printError('The password starts or ends with a space, which counts as part of it.');
      throw error;
    },
  );
  return runAndClose(vault, async () => {
    deleteCacheOnFailure(vault);
    const result = await task(vault, environment, password).catch((error: unknown) => {
      const isUpdateRequired =
        isVaultError(error, 'viewOnly') && vault.getViewOnlyReason() === 'newerVersion';
      throw isUpdateRequired ? new UserFacingError(describeViewOnlyReason('newerVersion')) : error;
    });
    // Closing would abort the compaction that ends a large write.
    await vault.waitUntilIdle();
    return result;
  });
}

/** `path` may also be any one of the file's numbered parts, or their name without a number. */
async function openBackupFileAt(path: string): Promise<BackupFile> {
  const directory = dirname(path);
  const entries = getStats(directory)?.isDirectory()
    ? readdirSync(directory, { withFileTypes: true })
    : [];
  const { fileName } = parsePartName(basename(path));
  const partNames = (groupParts(entries).get(fileName) ?? []).map(({ name }) => name);
  // After a torn rename, fsck can empty the final name and leave the content under `.partial`.
  const isWholeFile = fileName === basename(path) && (getStats(path)?.size ?? 0) > 0;
  const names = isWholeFile ? [fileName] : partNames.filter((name) => name !== fileName);
  const parts = getStoredParts(createNodeVaultStorage(directory), names);
  const file = await openBackupFile(createNodeSodium(), parts).catch((error: unknown) => {
    throw isVaultError(error, 'noVault') ? createNoVaultError(path) : error;
  });
  if (file.isIncomplete)
    printError(`${path} is incomplete: it ends early, or a numbered part is missing.`);
  return file;
}

/** Passes `task` the vault in `path`, in its `vault/`, or in the backup file at `path`. */
export async function runWithEnvironment<Result>(
  path: string,
  access: VaultAccess,
  task: (environment: VaultEnvironment) => Promise<Result>,
): Promise<Result> {
  const sodium = createNodeSodium();
  if (!getStats(path)?.isDirectory()) {
    return runAndClose(await openBackupFileAt(path), ({ storage }) => {
      if (access === 'read') return task({ storage, sodium });
      throw new UserFacingError(
        `${path} is a backup file, which cannot be changed. Restore it first.`,
      );
    });
  }
  const directory = await locateVaultDirectory(path);
  const runTask = async (): Promise<Result> =>
    task({ storage: await normalizeVaultNames(createNodeVaultStorage(directory)), sodium });
  return access === 'read' ? runTask() : runWithDirectoryLock(directory, runTask);
}

/** Unlocks the vault, runs `task` and closes the vault. The index may still be loading at first. */
export function runWithVault<Result>(
  path: string,
  options: OpenOptions,
  task: VaultTask<Result>,
): Promise<Result> {
  return runWithEnvironment(path, options.access, (environment) =>
    unlockAndRun(path, environment, options, task),
  );
}
