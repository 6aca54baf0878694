import { joinPath } from '../../lib/storage-path';
import type { VaultStorage } from '../../ports/vault-storage';

export const TEST_DIRECTORY = 'keepstick-drive-test';

export function getTestFilePath(fileIndex: number): string {
  return joinPath(TEST_DIRECTORY, `${fileIndex}.fill`);
}

/** Resolves to whether the directory existed. It fails if someone has put other files there. */
export async function deleteTestDirectory(storage: VaultStorage): Promise<boolean> {
  if (!(await storage.listFiles('')).some(({ name }) => name === TEST_DIRECTORY)) return false;
  for (const { name } of await storage.listFiles(TEST_DIRECTORY)) {
    if (/^\d+\.fill$/.test(name)) await storage.deleteFile(joinPath(TEST_DIRECTORY, name));
  }
  await storage.deleteFile(TEST_DIRECTORY);
  return true;
}
