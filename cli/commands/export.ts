import { Command } from 'commander';
import { getFolderPath, type Vault } from '../../src/lib/vault';
import { describeExportFailure, formatExportSummary } from '../../src/messages/export-messages';
import type { SodiumApi } from '../../src/ports/sodium-api';
import { ExportJob } from '../../src/services/export/export-job';
import { createFolderExportTree } from '../../src/services/export/export-tree';
import { runExport } from '../../src/services/export/run-export';
import { createNodeVaultStorage } from '../adapters/node-vault-storage';
import { runWithDirectoryLock } from '../directory-lock';
import { EXIT_FAILURE, UsageError } from '../failure';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printError, printLines } from '../terminal';
import { isInsideVault } from '../vault-paths';

async function exportVault(
  vault: Vault,
  sodium: SodiumApi,
  outputDirectory: string,
): Promise<void> {
  await vault.waitUntilLoaded();
  const index = vault.getIndex();
  const output = createNodeVaultStorage(outputDirectory);
  const job = new ExportJob(createFolderExportTree(index, null), output);
  await output.createDirectory('');
  try {
    await runWithDirectoryLock(outputDirectory, () =>
      runWithProgress('Exporting', (context) => runExport({ vault, sodium }, job, context)),
    );
  } finally {
    for (const { id, name, code } of job.failures) {
      const folderPath = getFolderPath(index.folders, vault.getItem(id)?.folderId ?? null);
      printError(`${[...folderPath, name].join('/')}: ${describeExportFailure(code)}`);
      process.exitCode = EXIT_FAILURE;
    }
    printLines([formatExportSummary(job.getSummary())]);
  }
}

async function runCommand(
  path: string,
  outputDirectory: string,
  options: PasswordOptions,
): Promise<void> {
  if (isInsideVault(outputDirectory))
    throw new UsageError(`OUTPUT_DIR ${outputDirectory} is inside a vault.`);
  await runWithVault(path, { ...options, access: 'read' }, (vault, { sodium }) =>
    exportVault(vault, sodium, outputDirectory),
  );
}

export const command = new Command('export')
  .summary('decrypt every item into a directory')
  .description(
    'Decrypt every item into a directory, recreating its folders. No file is overwritten: a name that is taken gets a number, unless that file is identical, so running it again continues an interrupted export. Recently deleted is omitted.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .argument('<OUTPUT_DIR>', 'created if it does not exist')
  .action(runCommand);
