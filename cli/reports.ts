import {
  findDamagedMetadataFiles,
  getFolderPath,
  type BackupResult,
  type Folder,
  type Item,
  type Vault,
} from '../src/lib/vault';
import { describeBackupResult } from '../src/messages/backup-messages';
import { describeVaultError } from '../src/messages/vault-messages';
import { summarizeBackupResult } from '../src/services/backup/backup-summary';
import { EXIT_FAILURE } from './failure';
import { printError, printLines } from './terminal';

export function formatDamagedItems(items: readonly Item[], folders: readonly Folder[]): string[] {
  return items.map(
    ({ folderId, name }) =>
      `${[...getFolderPath(folders, folderId), name].join('/')}: ${describeVaultError('blobDamaged')}`,
  );
}

/** Names what a backup or restore from a view-only `source` has to do without. */
export async function printDamagedFiles(source: Vault): Promise<void> {
  if (!source.getViewOnlyReason()) return;
  for (const name of await findDamagedMetadataFiles(source)) {
    printError(`The source's file "${name}" is damaged or cannot be read.`);
  }
}

export function printBackupResult(result: BackupResult): void {
  const summary = summarizeBackupResult(result);
  const { title, message, notes } = describeBackupResult(summary);
  printLines([
    ...formatDamagedItems(result.damagedItems, result.folders),
    `${title}. ${message}`,
    ...notes,
  ]);
  if (!summary.hasPassed) process.exitCode = EXIT_FAILURE;
}
