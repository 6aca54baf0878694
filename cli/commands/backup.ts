import { realpathSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { Command } from 'commander';
import { runAndClose } from '../../src/lib/byte-io';
import {
  BackupError,
  backUpToDrive,
  FileBackup,
  type BackupResult,
  type Vault,
} from '../../src/lib/vault';
import type { VaultStorage } from '../../src/ports/vault-storage';
import { UserFacingError } from '../../src/messages/error-message';
import type { OperationContext } from '../../src/services/session/vault-session';
import { resolveDestination, runWithDestination } from '../destination';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printBackupResult, printDamagedFiles } from '../reports';
import { getStats, isInsideVault, locateVaultDirectory } from '../vault-paths';

interface BackupTarget {
  readonly directory: string;
  readonly runBackup: (
    vault: Vault,
    storage: VaultStorage,
    password: string,
    context: OperationContext,
  ) => Promise<BackupResult>;
}

function getFileTarget(path: string): BackupTarget {
  const isDirectory = getStats(path)?.isDirectory() ?? /[\\/]$/.test(path);
  const directory = resolve(isDirectory ? path : dirname(path));
  if (isInsideVault(directory)) throw new UserFacingError(`${path} is inside a vault.`);
  return {
    directory,
    runBackup: (vault, storage, password, context) =>
      runAndClose(new FileBackup(storage, isDirectory ? null : basename(path)), (backup) =>
        backup.runBackup(vault, password, context),
      ),
  };
}

async function getDriveTarget(vaultPath: string, path: string): Promise<BackupTarget> {
  const directory = await resolveDestination(path);
  // Checked here too, because the directory's lock would otherwise refuse it without the reason.
  if (getStats(vaultPath) && directory === realpathSync(await locateVaultDirectory(vaultPath))) {
    throw new BackupError('source');
  }
  return { directory, runBackup: backUpToDrive };
}

async function runCommand(
  vaultPath: string,
  path: string,
  options: PasswordOptions & { file?: boolean },
): Promise<void> {
  const { directory, runBackup } = options.file
    ? getFileTarget(path)
    : await getDriveTarget(vaultPath, path);
  const result = await runWithVault(
    vaultPath,
    { ...options, access: 'writeIfPossible' },
    async (vault, _, password) => {
      await printDamagedFiles(vault);
      return runWithDestination(directory, (storage) =>
        runWithProgress('Backing up', (context) => runBackup(vault, storage, password, context)),
      );
    },
  );
  printBackupResult(result);
}

export const command = new Command('backup')
  .summary('back a vault up to a directory or a file, and verify the backup')
  .description(
    'Copy what the backup lacks, then reopen it with the password and decrypt every item. Exits with 1 if that fails.',
  )
  .argument('<VAULT_DIR>', 'vault directory')
  .argument(
    '<DESTINATION>',
    'directory of the backup; with --file, a new file or the directory for one',
  )
  .option('--file', 'write an uncompressed tar, in numbered parts where the file system requires')
  .action(runCommand);
