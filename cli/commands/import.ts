import { availableParallelism } from 'node:os';
import { Command } from 'commander';
import { ignoreStorageError } from '../../src/lib/vault';
import { describeImportCounts, describeSourceError } from '../../src/messages/import-messages';
import { openArchives } from '../../src/services/archive/open-archives';
import { ImportJob } from '../../src/services/import/import-job';
import { getImportCounts } from '../../src/services/import/import-outcome';
import { runImport } from '../../src/services/import/run-import';
import { extractMissingTexts } from '../../src/services/text/extract-texts';
import { createNodeSourceReader, resolveSourcePaths } from '../adapters/node-source-reader';
import { createSharpMediaDecoder } from '../adapters/sharp-media-decoder';
import { zlibDecompressor } from '../adapters/zlib-decompressor';
import { EXIT_FAILURE } from '../failure';
import { openImportCache } from '../import-cache';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { runWithProgress } from '../progress';
import { printError, printLines } from '../terminal';
import { locateVaultDirectory } from '../vault-paths';

/** The one thread that encrypts cannot keep more decoders busy. */
const MAX_DECODE_CONCURRENCY = 8;
const TAKEOUT_PART_PATTERN = /^takeout-.*\.zip$/i;

function printResult(job: ImportJob): void {
  for (const { source, folderPath, failureCode, status } of job.getEntries()) {
    if (!failureCode && status !== 'unmatched') continue;
    const message = failureCode
      ? describeSourceError(failureCode)
      : 'No photo or video matches this info file yet. It is kept for the other parts.';
    printError(`${[...folderPath, source.name].join('/')}: ${message}`);
  }
  printLines([describeImportCounts(getImportCounts(job))]);
  if (job.countEntries('failed') > 0) process.exitCode = EXIT_FAILURE;
}

async function runCommand(
  directory: string,
  paths: string[],
  options: PasswordOptions & { readonly allowDuplicates?: boolean; readonly extract?: boolean },
): Promise<void> {
  const job = new ImportJob();
  const duplicatePolicy = options.allowDuplicates ? 'allow' : undefined;
  const sourceReader = createNodeSourceReader();
  const listing = resolveSourcePaths(paths);
  if (!options.extract && listing.files.some(({ name }) => TAKEOUT_PART_PATTERN.test(name)))
    printError('Without --extract, a Google Takeout is stored as ZIP files, not as photos.');
  // Before the password prompt, so that a bad archive is refused at once.
  const sources = options.extract
    ? await openArchives(sourceReader, listing, new AbortController().signal)
    : listing;
  job.addRequest({ folderId: null, duplicatePolicy, ...sources });
  const adapters = {
    sourceReader,
    decompressor: zlibDecompressor,
    extractsArchives: options.extract,
    mediaDecoder: createSharpMediaDecoder(),
    decodeConcurrency: Math.min(availableParallelism(), MAX_DECODE_CONCURRENCY),
  };
  await runWithVault(directory, { ...options, access: 'write' }, async (vault, { sodium }) => {
    const cache = await openImportCache(
      vault,
      await locateVaultDirectory(directory),
      listing.directories,
    );
    await runWithProgress('Importing', (context) =>
      runImport(
        { ...adapters, vault, sodium, findEarlierCopy: cache?.findEarlierCopy },
        job,
        context,
      ),
    ).finally(() => printResult(job));
    await cache?.saveEntries(job.getEntries());
    // The items are stored by now. On a full drive, their text is left for the next import.
    const extraction = runWithProgress('Reading text', (context) =>
      extractMissingTexts(vault, context),
    );
    await ignoreStorageError(extraction, 'driveFull');
  });
}

export const command = new Command('import')
  .summary('add files and directories')
  .description(
    'Add files and directories. Directories become folders, without the files whose content is already intact anywhere in the vault. The original of a missing or damaged item repairs that item. The sidecars and albums of a Google Takeout are applied. Originals are never deleted.',
  )
  .argument('<VAULT_DIR>', 'vault directory')
  .argument('<PATH...>', 'files and directories to add')
  .option('--extract', 'unpack .zip files, also those in directories')
  .option('--allow-duplicates', 'also add the files that the vault already holds')
  .action(runCommand);
