import { Command } from 'commander';
import { runAndClose } from '../../src/lib/byte-io';
import { createErrorRecorder } from '../../src/lib/error-log';
import {
  checkVault,
  findPossiblyDeletedItems,
  inspectVault,
  isVaultError,
  openBackupForRepair,
  repairFromBackup,
  repairVault,
  restoreLostKeys,
  type CheckReport,
  type RepairOptions,
  type RepairReport,
  type Vault,
} from '../../src/lib/vault';
import {
  describeCheckResult,
  describeFindings,
  describeRepair,
} from '../../src/messages/check-messages';
import { t } from '../../src/messages/translate';
import { hasDamage, isRepairable } from '../../src/services/check/check-summary';
import { createRepairOptions } from '../../src/services/check/repair-options';
import { inferFromIndex } from '../../src/services/metadata/infer-from-index';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';
import { createSharpMediaDecoder } from '../adapters/sharp-media-decoder';
import { EXIT_FAILURE, INDEX_REPAIR_ADVICE, UsageError } from '../failure';
import { runWithEnvironment, runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { formatDamagedItems } from '../reports';
import { printLines } from '../terminal';
import { listParentDirectories } from '../vault-paths';

interface CheckOptions extends PasswordOptions {
  readonly quick?: boolean;
  readonly repair?: boolean;
  readonly from?: string;
  readonly includeDeleted?: boolean;
}

function describeNextStep(vault: Vault, report: CheckReport, { repair }: CheckOptions): string[] {
  const viewOnlyReason = vault.getViewOnlyReason();
  if (viewOnlyReason === 'backup') return [t('backup.result.backUpAgain')];
  if (viewOnlyReason === 'newerVersion') return ['Update Keepstick to repair this vault.'];
  if (!repair) return [report.isIndexLost ? INDEX_REPAIR_ADVICE : 'Run check again with --repair.'];
  if (viewOnlyReason === null) return [];
  return [
    'The drive is read-only or failing, so the header and the index were left as they are. Run "restore VAULT NEW_VAULT_DIR" to copy everything readable to another drive.',
  ];
}

function printReport(vault: Vault, report: CheckReport, options: CheckOptions): void {
  const { folders } = vault.getIndex();
  printLines([
    ...formatDamagedItems(report.damagedItems, folders),
    `${describeCheckResult(report)}.${report.isIndexLost ? '' : ` ${t('common.itemCount', { count: report.itemCount })} checked.`}`,
    ...describeFindings(report),
    ...(isRepairable(report) ? describeNextStep(vault, report, options) : []),
  ]);
  if (hasDamage(report)) process.exitCode = EXIT_FAILURE;
}

function runCheck(vault: Vault, { quick }: CheckOptions): Promise<CheckReport> {
  return runWithProgress('Checking', (context) =>
    checkVault(vault, quick ? 'quick' : 'full', context),
  );
}

async function runRepair(
  path: string,
  vault: Vault,
  options: CheckOptions,
  repairDamage: (repairOptions: RepairOptions) => Promise<RepairReport>,
): Promise<void> {
  const dependencies = { vault, mediaDecoder: createSharpMediaDecoder() };
  const parentDirectories = listParentDirectories(path).map(createNodeVaultStorage);
  const repair = await runWithProgress('Repairing', async (context) => {
    const report = await repairDamage(
      createRepairOptions(dependencies, parentDirectories, context),
    );
    await inferFromIndex(vault, context.signal).catch(createErrorRecorder('inferFromIndex'));
    return report;
  });
  printLines(describeRepair(repair));
  printReport(vault, repair.remaining, options);
}

async function repairWithBackup(
  path: string,
  vault: Vault,
  backup: Vault,
  options: CheckOptions,
): Promise<void> {
  const report = await runCheck(vault, options);
  const omittedItems = options.includeDeleted ? [] : await findPossiblyDeletedItems(vault, backup);
  await runRepair(path, vault, options, (repairOptions) =>
    repairFromBackup(vault, backup, report, omittedItems, repairOptions),
  );
}

async function checkAndRepair(path: string, vault: Vault, options: CheckOptions): Promise<void> {
  const report = await runCheck(vault, options);
  const canRepair = isRepairable(report) && vault.getViewOnlyReason() !== 'newerVersion';
  if (!options.repair || !canRepair) return printReport(vault, report, options);
  await runRepair(path, vault, options, (repairOptions) =>
    repairVault(vault, report, repairOptions),
  );
}

/** If the vault has no key record left, gives it the backup's and returns the password. */
async function restoreKeys(
  path: string,
  backupPath: string,
  options: CheckOptions,
): Promise<string | undefined> {
  return runWithEnvironment(path, 'write', async (environment) => {
    const status = await inspectVault(environment).catch((error: unknown) => error);
    if (!isVaultError(status, 'keyRecordsLost')) return undefined;
    return runWithVault(backupPath, { ...options, access: 'read' }, async (backup, _, password) => {
      await restoreLostKeys(backup, environment.storage);
      printLines(['Restored the keys. The vault now has the password of the backup.']);
      return password;
    });
  });
}

async function runCommand(path: string, options: CheckOptions): Promise<void> {
  const { from: backupPath, repair } = options;
  if (backupPath === undefined) {
    if (options.includeDeleted) throw new UsageError('--include-deleted requires --from.');
    return runWithVault(
      path,
      { ...options, access: repair ? 'writeIfPossible' : 'read' },
      (vault) => checkAndRepair(path, vault, options),
    );
  }
  if (!repair) throw new UsageError('--from requires --repair.');
  const password = await restoreKeys(path, backupPath, options);
  await runWithEnvironment(backupPath, 'read', ({ storage }) =>
    runWithVault(path, { ...options, password, access: 'writeIfPossible' }, async (vault) =>
      runAndClose(await openBackupForRepair(vault, storage), (backup) =>
        repairWithBackup(path, vault, backup, options),
      ),
    ),
  );
}

export const command = new Command('check')
  .summary('check a vault for damage, and optionally repair it')
  .description(
    'Decrypt and hash every item, and name each damaged one. Exits with 1 if damage remains.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .option('--quick', 'check only the header, the index, and the presence and size of each file')
  .option('--repair', 'restore the header, rebuild a lost index and regenerate thumbnails')
  .option(
    '--from <BACKUP>',
    'with --repair, replace damaged items, a lost index or lost keys from a backup',
  )
  .option(
    '--include-deleted',
    'when rebuilding a lost index, also bring back items that may have been deleted since the backup',
  )
  .action(runCommand);
