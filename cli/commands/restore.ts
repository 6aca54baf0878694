import { Command } from 'commander';
import { restoreVault } from '../../src/lib/vault';
import { resolveDestination, runWithDestination } from '../destination';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printBackupResult, printDamagedFiles } from '../reports';

async function runCommand(
  backupPath: string,
  path: string,
  options: PasswordOptions,
): Promise<void> {
  const directory = await resolveDestination(path);
  const result = await runWithVault(backupPath, { ...options, access: 'read' }, async (backup) => {
    await printDamagedFiles(backup);
    return runWithDestination(directory, (storage) =>
      runWithProgress('Restoring', (context) => restoreVault(backup, storage, context)),
    );
  });
  printBackupResult(result);
}

export const command = new Command('restore')
  .summary('copy a backup into a new vault')
  .description(
    'Restore everything readable, and name each damaged item. Exits with 1 if there is one. An interrupted restore continues when run again.',
  )
  .argument('<BACKUP>', 'backup directory or backup file')
  .argument('<VAULT_DIR>', 'directory for the vault; it must not hold one')
  .action(runCommand);
