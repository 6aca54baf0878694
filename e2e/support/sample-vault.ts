import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { type Page, test } from '@playwright/test';
import { REPOSITORY_ROOT } from '../../dev/scripts/run-expo';
import { openApp } from './app';
import { connectDevice } from './device';
import { copyFromDrive } from './files';
import { openAppWithDrive, unlockVault } from './vault';

const CACHE_ROOT = path.join(REPOSITORY_ROOT, '.cache/sample-vault');
const SOURCE_DIRECTORIES = ['dev/sample-vault', 'src/services/preview'];

/** Changes with the code that generates the content, and daily, since capture dates are relative. */
function getCacheDirectory(): string {
  const hash = createHash('sha256').update(new Date().toDateString());
  for (const directory of SOURCE_DIRECTORIES) {
    const options = { recursive: true, withFileTypes: true } as const;
    for (const entry of readdirSync(path.join(REPOSITORY_ROOT, directory), options)) {
      if (!entry.isFile() || entry.name.endsWith('.test.ts')) continue;
      hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
    }
  }
  return path.join(CACHE_ROOT, hash.digest('hex').slice(0, 16));
}

async function replaceCache(page: Page, cacheDirectory: string): Promise<void> {
  // Renamed when complete, because another worker may be reading or writing the same cache.
  const partialDirectory = `${cacheDirectory}.${process.pid}`;
  await copyFromDrive(page, partialDirectory);
  await rename(partialDirectory, cacheDirectory).catch(() =>
    rm(partialDirectory, { recursive: true }),
  );
  for (const name of readdirSync(CACHE_ROOT)) {
    if (name.startsWith(path.basename(cacheDirectory))) continue;
    await rm(path.join(CACHE_ROOT, name), { recursive: true, force: true });
  }
}

/** Starts the app and unlocks the sample vault, which is generated once and then cached. */
export async function openSampleVault(page: Page): Promise<void> {
  const cacheDirectory = getCacheDirectory();
  if (existsSync(cacheDirectory)) {
    await openAppWithDrive(page, cacheDirectory);
  } else {
    test.slow();
    await openApp(page, () => connectDevice(page).loadSampleVault());
    await replaceCache(page, cacheDirectory);
  }
  await unlockVault(page);
}
