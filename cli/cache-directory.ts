import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { getErrorCode, recordError } from '../src/lib/error-log';
import type { Vault } from '../src/lib/vault';

/** Null for a user without a home. Its name is a keyed hash, so it does not identify the vault. */
export function getCacheDirectory(vault: Vault): string | null {
  const { XDG_CACHE_HOME, HOME } = process.env as Partial<Record<string, string>>;
  const cacheHome = XDG_CACHE_HOME || (HOME && join(HOME, '.cache'));
  return cacheHome ? join(cacheHome, 'keepstick', vault.hashTexts(['cache'])) : null;
}

/** A command that fails may have found damage, which the next import has to find again to repair. */
export function deleteCacheOnFailure(vault: Vault): void {
  const directory = getCacheDirectory(vault);
  if (directory === null) return;
  process.once('exit', (exitCode) => {
    try {
      if (exitCode !== 0) rmSync(directory, { recursive: true, force: true });
    } catch (error) {
      recordError('deleteCache', getErrorCode(error));
    }
  });
}
