import { realpathSync } from 'node:fs';
import { basename, dirname, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Command } from 'commander';
import { runAndClose } from '../../src/lib/byte-io';
import {
  BackupError,
  backUpToDrive,
  FileBackup,
  type BackupResult,
  type DestinationLocation,
  type Vault,
} from '../../src/lib/vault';
import type { VaultStorage } from '../../src/ports/vault-storage';
import { describeBackupStopCode } from '../../src/messages/backup-messages';
import { UserFacingError } from '../../src/messages/error-message';
import { t } from '../../src/messages/translate';
import type { OperationContext } from '../../src/services/session/vault-session';
import { resolveDestination, runWithDestination } from '../destination';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printBackupResult, printDamagedFiles } from '../reports';
import { printLines } from '../terminal';
import { getStats, isInsideVault, locateVaultDirectory } from '../vault-paths';

interface BackupTarget {
  readonly directory: string;
  readonly runBackup: (
    vault: Vault,
    storage: VaultStorage,
    password: string,
    context: OperationContext,
    location: DestinationLocation,
  ) => Promise<BackupResult>;
}

function getFileTarget(path: string): BackupTarget {
  const isDirectory = getStats(path)?.isDirectory() ?? /[\\/]$/.test(path);
  const directory = resolve(isDirectory ? path : dirname(path));
  if (isInsideVault(directory)) throw new UserFacingError(`${path} is inside a vault.`);
  return {
    directory,
    runBackup: (vault, storage, password, context, location) =>
      runAndClose(
        new FileBackup(storage, isDirectory ? null : basename(path), location),
        (backup) => backup.runBackup(vault, password, context),
      ),
  };
}

async function getDriveTarget(
  vaultPath: string,
  path: string,
  isRemovalFirst: boolean,
): Promise<BackupTarget> {
  const directory = await resolveDestination(path);
  // Checked here too, because the directory's lock would otherwise refuse it without the reason.
  if (getStats(vaultPath) && directory === realpathSync(await locateVaultDirectory(vaultPath))) {
    throw new BackupError('source');
  }
  return {
    directory,
    runBackup: (vault, storage, password, context, location) =>
      backUpToDrive(vault, storage, password, context, {
        address: { target: 'drive', location, name: null },
        isRemovalFirst,
        onRemovalPlanned: (itemCount) =>
          printLines([t('backup.confirmation.removal', { count: itemCount })]),
      }).catch((error: unknown) => {
        if (!(error instanceof BackupError) || error.code !== 'removalRequired') throw error;
        throw new UserFacingError(`${describeBackupStopCode(error.code)} Use --remove-first.`);
      }),
  };
}

/** The file system of `path`, or of its nearest ancestor that exists. */
function getDeviceId(path: string): number | undefined {
  return getStats(path)?.dev ?? (dirname(path) === path ? undefined : getDeviceId(dirname(path)));
}

function getLocation(vaultPath: string, directory: string): DestinationLocation {
  return {
    uri: pathToFileURL(directory).href,
    label: directory,
    kind: 'computer',
    volumeId: null,
    isVaultDevice: getDeviceId(directory) === getDeviceId(resolve(vaultPath)),
  };
}

async function runCommand(
  vaultPath: string,
  path: string,
  options: PasswordOptions & { file?: boolean; removeFirst?: boolean },
): Promise<void> {
  const { directory, runBackup } = options.file
    ? getFileTarget(path)
    : await getDriveTarget(vaultPath, path, options.removeFirst ?? false);
  const location = getLocation(vaultPath, directory);
  const result = await runWithVault(
    vaultPath,
    { ...options, access: 'writeIfPossible' },
    async (vault, _, password) => {
      await printDamagedFiles(vault);
      return runWithDestination(directory, (storage) =>
        runWithProgress('Backing up', (context) =>
          runBackup(vault, storage, password, context, location),
        ),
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
  .option('--remove-first', 'on a full destination, remove the deleted items before copying')
  .action(runCommand);
