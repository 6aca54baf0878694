import { Command } from 'commander';
import { formatCount } from '../../src/lib/text/format';
import { getFolderPath } from '../../src/lib/vault/folder-path';
import type { Vault } from '../../src/lib/vault/vault';
import { checkVault, type CheckReport } from '../../src/services/check/check-vault';
import {
  describeFindings,
  describeOutcome,
  describeRepair,
  hasDamage,
  isRepairable,
} from '../../src/services/check/describe-reports';
import { repairVault } from '../../src/services/check/repair-vault';
import { VAULT_ERROR_MESSAGES } from '../../src/services/error-message';
import { createSharpMediaDecoder } from '../adapters/sharp-media-decoder';
import { EXIT_FAILURE } from '../failure';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printLines } from '../terminal';

interface CheckOptions extends PasswordOptions {
  readonly quick?: boolean;
  readonly repair?: boolean;
}

function printReport(vault: Vault, report: CheckReport): void {
  const { folders } = vault.getIndex();
  printLines([
    ...report.damagedItems.map(
      ({ folderId, name }) =>
        `${[...getFolderPath(folders, folderId), name].join('/')}: ${VAULT_ERROR_MESSAGES.blobDamaged}`,
    ),
    `${describeOutcome(report)}.${report.isIndexLost ? '' : ` ${formatCount(report.itemCount, 'item')} checked.`}`,
    ...describeFindings(report),
    ...(isRepairable(report) ? ['Run check again with --repair.'] : []),
  ]);
  if (hasDamage(report)) process.exitCode = EXIT_FAILURE;
}

async function checkAndRepair(vault: Vault, options: CheckOptions): Promise<void> {
  const mode = options.quick ? 'quick' : 'full';
  const report = await runWithProgress('Checking', (context) => checkVault(vault, mode, context));
  if (!options.repair || !isRepairable(report)) return printReport(vault, report);
  const dependencies = { vault, mediaDecoder: createSharpMediaDecoder() };
  const repair = await runWithProgress('Repairing', (context) =>
    repairVault(dependencies, report, context),
  );
  printLines(describeRepair(repair));
  printReport(vault, repair.remaining);
}

export const command = new Command('check')
  .summary('check a vault for damage, and optionally repair it')
  .description(
    'Decrypt and hash every item, and name each damaged one. Exits with 1 if damage remains.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .option('--quick', 'check only the header, the index, and the presence and size of each file')
  .option('--repair', 'restore the header, rebuild a lost index and regenerate thumbnails')
  .action((path: string, options: CheckOptions) =>
    runWithVault(path, { ...options, access: options.repair ? 'write' : 'read' }, (vault) =>
      checkAndRepair(vault, options),
    ),
  );
