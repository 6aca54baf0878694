import { rmSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { getErrorCode, recordError } from '../src/lib/error-log';
import type { Vault } from '../src/lib/vault';

/** Its name is a keyed hash, so it does not identify the vault. */
export function getCacheDirectory(vault: Vault): string {
  const cacheHome = process.env.XDG_CACHE_HOME || join(homedir(), '.cache');
  return join(cacheHome, 'keepstick', vault.hashTexts(['cache']));
}

/** A command that fails may have found damage, which the next import has to find again to repair. */
export function deleteCacheOnFailure(vault: Vault): void {
  const directory = getCacheDirectory(vault);
  process.once('exit', (exitCode) => {
    try {
      if (exitCode !== 0) rmSync(directory, { recursive: true, force: true });
    } catch (error) {
      recordError('deleteCache', getErrorCode(error));
    }
  });
}
