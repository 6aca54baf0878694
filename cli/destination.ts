import { realpathSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { normalizeVaultNames } from '../src/lib/vault';
import type { VaultStorage } from '../src/ports/vault-storage';
import { UserFacingError } from '../src/messages/error-message';
import { createNodeVaultStorage } from './adapters/node-vault-storage';
import { runWithDirectoryLock } from './directory-lock';
import { getStats, isInsideVault, locateVaultDirectory } from './vault-paths';

/** The canonical path of the directory that will hold the `header` of a backup or restore. */
export async function resolveDestination(path: string): Promise<string> {
  const stats = getStats(path);
  if (stats && !stats.isDirectory()) throw new UserFacingError(`${path} is not a directory.`);
  const directory = stats ? realpathSync(await locateVaultDirectory(path)) : resolve(path);
  if (isInsideVault(dirname(directory))) throw new UserFacingError(`${path} is inside a vault.`);
  return directory;
}

/** Creates `directory`, and excludes other CLI writers from it. */
export async function runWithDestination<Result>(
  directory: string,
  task: (storage: VaultStorage) => Promise<Result>,
): Promise<Result> {
  const storage = createNodeVaultStorage(directory);
  await storage.createDirectory('');
  return runWithDirectoryLock(directory, async () => task(await normalizeVaultNames(storage)));
}
