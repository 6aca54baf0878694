import type { Folder, Item } from '../src/lib/vault/entities';
import { getFolderPath } from '../src/lib/vault/folder-path';
import {
  describeResult,
  getVerifyError,
  type BackupResult,
} from '../src/services/backup/backup-result';
import { VAULT_ERROR_MESSAGES } from '../src/services/error-message';
import { EXIT_FAILURE } from './failure';
import { printLines } from './terminal';

export function formatDamagedItems(items: readonly Item[], folders: readonly Folder[]): string[] {
  return items.map(
    ({ folderId, name }) =>
      `${[...getFolderPath(folders, folderId), name].join('/')}: ${VAULT_ERROR_MESSAGES.blobDamaged}`,
  );
}

export function printBackupResult(result: BackupResult): void {
  const { title, summary } = describeResult(result);
  printLines([
    ...formatDamagedItems(result.damagedItems, result.folders),
    `${title}. ${summary}`,
    ...result.notes,
  ]);
  if (getVerifyError(result) !== null) process.exitCode = EXIT_FAILURE;
}
