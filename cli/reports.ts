import {
  findDamagedFiles,
  getFolderPath,
  type Folder,
  type Item,
  type Vault,
} from '../src/lib/vault';
import {
  describeResult,
  getVerifyError,
  type BackupResult,
} from '../src/services/backup/backup-result';
import { VAULT_ERROR_MESSAGES } from '../src/messages/vault-messages';
import { EXIT_FAILURE } from './failure';
import { printError, printLines } from './terminal';

export function formatDamagedItems(items: readonly Item[], folders: readonly Folder[]): string[] {
  return items.map(
    ({ folderId, name }) =>
      `${[...getFolderPath(folders, folderId), name].join('/')}: ${VAULT_ERROR_MESSAGES.blobDamaged}`,
  );
}

/** Names what a backup or restore from a view-only `source` has to do without. */
export async function printDamagedFiles(source: Vault): Promise<void> {
  if (!source.getViewOnlyReason()) return;
  const { core } = source;
  for (const name of await core.runExclusive(() => findDamagedFiles(core))) {
    printError(`The source's file "${name}" is damaged or cannot be read.`);
  }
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
