import { CommanderError } from 'commander';
import { InsufficientSpaceError } from '../src/lib/free-space';
import { isVaultError } from '../src/lib/vault';
import { isStorageError } from '../src/ports/storage-error';
import { findErrorMessage, getErrorMessage } from '../src/messages/error-message';
import { describeShortage } from '../src/messages/operation-messages';
import { isInterruption } from '../src/services/service-error';
import { printError } from './terminal';

export const EXIT_FAILURE = 1;
const EXIT_USAGE = 2;
const EXIT_WRONG_PASSWORD = 3;
const EXIT_INTERRUPTED = 130;

/** `--repair` alone rebuilds the index without asking, so this names the loss beforehand. */
export const INDEX_REPAIR_ADVICE =
  'If you have a backup, run "check --repair --from BACKUP". Otherwise run "check --repair", which loses albums, people, sources and every edit since import.';

/** The arguments are well-formed but not acceptable. */
export class UsageError extends Error {}

function describeError(error: unknown): string {
  if (isVaultError(error, 'indexDamaged')) return `The index is damaged. ${INDEX_REPAIR_ADVICE}`;
  if (isVaultError(error, 'keyRecordsLost'))
    return 'The keys are damaged. Run "check --repair --from BACKUP".';
  if (isVaultError(error)) return getErrorMessage(error);
  if (error instanceof InsufficientSpaceError)
    return `${getErrorMessage(error)} (${describeShortage(error.requiredBytes, error.freeBytes)})`;
  if (isStorageError(error, 'alreadyExists', 'driveFull', 'driveRemoved', 'readOnly')) {
    return `${getErrorMessage(error)} (${error.message})`;
  }
  if (!(error instanceof Error)) return String(error);
  if (isStorageError(error)) return error.message;
  const message = findErrorMessage(error) ?? error.message;
  const hasDetail = isStorageError(error.cause) && !(error.cause instanceof InsufficientSpaceError);
  return hasDetail ? `${message} (${describeError(error.cause)})` : message;
}

/** Prints `error` and returns its exit code. */
export function reportFailure(error: unknown): number {
  // Commander has printed its own message.
  if (error instanceof CommanderError) return error.exitCode === 0 ? 0 : EXIT_USAGE;
  if (isInterruption(error) || (error instanceof Error && error.name === 'ExitPromptError')) {
    printError('Interrupted');
    return EXIT_INTERRUPTED;
  }
  printError(describeError(error));
  if (error instanceof UsageError) return EXIT_USAGE;
  return isVaultError(error, 'wrongPassword', 'erased') ? EXIT_WRONG_PASSWORD : EXIT_FAILURE;
}
