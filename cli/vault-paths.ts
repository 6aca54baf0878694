import { existsSync, realpathSync, statSync, type Stats } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { BLOBS_DIRECTORY, findVaultPath, HEADER_FILE } from '../src/lib/vault';
import { createNodeVaultStorage } from './adapters/node-vault-storage';

export function getStats(path: string): Stats | undefined {
  return statSync(path, { throwIfNoEntry: false });
}

export function isInsideVault(path: string): boolean {
  const realPath = existsSync(path) ? realpathSync(path) : resolve(path);
  const hasEntry = (name: string): boolean =>
    [name, name.toUpperCase()].some((storedName) => existsSync(join(realPath, storedName)));
  if ([HEADER_FILE, BLOBS_DIRECTORY].every(hasEntry)) return true;
  return dirname(realPath) !== realPath && isInsideVault(dirname(realPath));
}

/** `path` itself, unless it is no vault and has a `vault/`, as a drive that the app wrote does. */
export async function locateVaultDirectory(path: string): Promise<string> {
  const vaultPath = join(path, await findVaultPath(createNodeVaultStorage(path)));
  return existsSync(vaultPath) ? vaultPath : path;
}

/** `path` and the directories above it, up to the root of its file system. */
export function listParentDirectories(path: string): string[] {
  const realPath = realpathSync(path);
  const parentPath = dirname(realPath);
  const isRoot = parentPath === realPath || statSync(parentPath).dev !== statSync(realPath).dev;
  return [realPath, ...(isRoot ? [] : listParentDirectories(parentPath))];
}
