import { formatBytes, formatCount, formatNumber } from './format';
import {
  BackupError,
  countSwaps,
  StagingSpaceError,
  type SwapJob,
  type SwapKind,
  type SwapProposal,
} from '../lib/vault';
import { isStorageError } from '../ports/storage-error';
import { OutputError } from '../services/export/output-error';
import { SwapError, type SwapStatus } from '../services/swap/swap-controller';
import type { SwapInstruction } from '../services/swap/swap-instruction';
import type { SwapOutcome } from '../services/swap/swap-outcome';
import { describeBackupResult, DESTINATION_ERROR_MESSAGES } from './backup-messages';
import { getErrorMessage } from './error-message';
import { describeShortage } from './operation-messages';

interface SwapText {
  readonly title: string;
  readonly message: string;
}

export const SWAP_TITLES: Readonly<Record<SwapKind, string>> = {
  backup: 'Back up by swapping drives',
  restore: 'Restore by swapping drives',
};

export const EXTRA_VISIT_MESSAGES: Readonly<
  Record<NonNullable<SwapJob['extraVisitReason']>, string>
> = {
  destinationChanged:
    'The drive did not hold what Keepstick expected, so nothing was written. The next swap starts from what is on it now.',
  filesDamaged: 'Some files were damaged or missing, so it takes an extra swap to copy them again.',
};

const SWAP_ERROR_MESSAGES: Readonly<Record<SwapError['code'], string>> = {
  notOtherDrive: 'Choose a folder on the drive that you have just plugged in.',
  otherDirectory: 'Choose the same folder as before.',
};

export function describeSwapProposal({ job, estimate }: SwapProposal): SwapText {
  const swapCount = formatCount(countSwaps(job.kind, job.totalVisitCount), 'swap');
  if (!estimate) {
    return {
      title: `This takes at least ${swapCount}`,
      message:
        'The first two only read what the drive already has. It takes more if what is new does not fit on this phone. Later backups to this drive take two.',
    };
  }
  const { copiedBytes, removedItemCount } = estimate;
  const sentences = [
    `${formatBytes(copiedBytes)} passes through this phone, still encrypted, in ${formatCount(job.totalVisitCount, 'part')}.`,
    removedItemCount > 0 &&
      `${formatCount(removedItemCount, 'item')} that you deleted permanently will be removed from the backup.`,
  ];
  return { title: `This takes ${swapCount}`, message: sentences.filter(Boolean).join(' ') };
}

/** The swap that is due, or that led to the running step. Undefined before the first. */
export function describeSwapPosition(job: SwapJob): string | undefined {
  const swapNumber = 2 * job.completedVisitCount + (job.step.name === 'write' ? 1 : 0);
  if (swapNumber === 0 || job.step.name === 'restored') return undefined;
  return `Swap ${swapNumber} of ${countSwaps(job.kind, job.totalVisitCount)}`;
}

function getDestinationLabel({ kind, target }: SwapJob): string {
  return target?.location.label ?? (kind === 'backup' ? 'the backup drive' : 'the new drive');
}

function describeRestoredVault(job: SwapJob): SwapText {
  const { itemCount = 0, damagedCount = 0 } = job.step.name === 'restored' ? job.step : {};
  const itemsText = formatCount(itemCount, 'item');
  if (damagedCount === 0) {
    const message = `${itemsText} copied to ${getDestinationLabel(job)} and checked.`;
    return { title: 'Vault restored', message };
  }
  return {
    title: `Restored ${formatNumber(itemCount - damagedCount)} of ${itemsText}`,
    message:
      'The rest are damaged in the backup. They stay listed in the new vault, where Check vault names them and can repair them from another backup.',
  };
}

export function describeSwapInstruction(instruction: SwapInstruction, job: SwapJob): SwapText {
  const source = job.source.location.label;
  const destination = getDestinationLabel(job);
  // Two drives of one make have the same label, so the titles name their roles.
  const [sourceRole, destinationRole] =
    job.kind === 'backup' ? ['vault’s drive', 'backup drive'] : ['backup drive', 'new drive'];
  switch (instruction.code) {
    case 'waitForSource':
      return {
        title: `Keep the ${sourceRole} in`,
        message: `Keepstick is copying from ${source} to this phone. Everything stays encrypted.`,
      };
    case 'continueAtSource':
    case 'continueAtDestination':
      return { title: `The ${job.kind} is paused`, message: 'It continues where it stopped.' };
    case 'attachDestination':
      return {
        title: `Plug in the ${destinationRole}`,
        message: `Put ${job.target ? destination : 'it'} in place of the ${sourceRole}. This step needs no password.`,
      };
    case 'chooseDestination':
      return {
        title: `Use ${instruction.volume.label}?`,
        message: 'Android will ask you to allow access to a folder on it.',
      };
    case 'replaceWrongDrive':
      return {
        title: 'This is a different drive',
        message: `Nothing was written to it. Unplug it, and plug in the ${destinationRole}, ${destination}.`,
      };
    case 'waitForDestination':
      return {
        title: `Keep the ${destinationRole} in`,
        message: `Keepstick is copying to ${destination}, and reading every file back.`,
      };
    case 'waitForRecheck':
      return {
        title: 'Checking the older files',
        message:
          'What is new is copied and checked. If you skip the rest, it is checked first next time.',
      };
    case 'attachSource':
      return {
        title: `Plug in the ${sourceRole}`,
        message: `Put ${source} back and unlock it to ${'backup' in job.step ? 'finish' : 'continue'}.`,
      };
    case 'openRestoredVault':
      return describeRestoredVault(job);
  }
}

/** For the Unlock screen of the source. */
export function describeWaitingSwap(job: SwapJob): string {
  return job.step.name === 'write'
    ? `To continue the ${job.kind}, unplug this drive and plug in ${getDestinationLabel(job)}.`
    : `Unlock to continue the ${job.kind}.`;
}

export function describeSwapFailure({ side, error }: NonNullable<SwapStatus['failure']>): string {
  if (error instanceof SwapError) return SWAP_ERROR_MESSAGES[error.code];
  if (error instanceof StagingSpaceError) {
    return `The largest item does not fit on this phone. ${describeShortage(error.requiredBytes, error.freeBytes)}`;
  }
  const destinationMessages: Readonly<Partial<Record<string, string>>> = DESTINATION_ERROR_MESSAGES;
  const destinationMessage = error instanceof BackupError && destinationMessages[error.code];
  if (destinationMessage)
    return `${destinationMessage} It was not changed. Use another drive, or a new folder on it.`;
  if (side === 'destination' && isStorageError(error))
    return getErrorMessage(new OutputError(error));
  if (isStorageError(error, 'driveFull')) return 'This phone is full. Free some space to continue.';
  return getErrorMessage(error);
}

export function describeSwapOutcome({
  destinationLabel,
  summary,
}: SwapOutcome): SwapText & { readonly notes: readonly string[] } {
  const description = describeBackupResult(summary);
  if (!summary.hasPassed) return description;
  const message = `${formatCount(summary.itemCount, 'item is', 'items are')} on ${destinationLabel}, read back and checked.`;
  return { ...description, title: 'Backup complete', message };
}
