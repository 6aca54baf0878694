import {
  BackupError,
  countSwaps,
  StagingSpaceError,
  type SwapJob,
  type SwapProposal,
} from '../lib/vault';
import { isStorageError } from '../ports/storage-error';
import { OutputError } from '../services/export/output-error';
import { SwapError, type SwapStatus } from '../services/swap/swap-controller';
import type { SwapInstruction } from '../services/swap/swap-instruction';
import type { SwapOutcome } from '../services/swap/swap-outcome';
import { describeBackupResult, isDestinationErrorCode } from './backup-messages';
import { getErrorMessage } from './error-message';
import { formatBytes } from './format';
import { joinSentences } from './list-messages';
import { describeShortage } from './operation-messages';
import { t } from './translate';

interface SwapText {
  readonly title: string;
  readonly message: string;
}

export function describeSwapProposal({ job, estimate }: SwapProposal): SwapText {
  const count = countSwaps(job.kind, job.totalVisitCount);
  if (!estimate) {
    const message = t('swap.proposal.minimumMessage');
    return { title: t('swap.proposal.minimumTitle', { count }), message };
  }
  const { copiedBytes, removedItemCount } = estimate;
  const message = joinSentences([
    copiedBytes > 0 &&
      t('swap.proposal.size', { size: formatBytes(copiedBytes), count: job.totalVisitCount }),
    removedItemCount > 0 && t('swap.proposal.removal', { count: removedItemCount }),
  ]);
  return { title: t('swap.proposal.title', { count }), message };
}

/** The swap that is due, or that led to the running step. Undefined before the first. */
export function describeSwapPosition(job: SwapJob): string | undefined {
  const swapNumber = 2 * job.completedVisitCount + (job.step.name === 'write' ? 1 : 0);
  if (swapNumber === 0 || job.step.name === 'restored') return undefined;
  const totalCount = countSwaps(job.kind, job.totalVisitCount);
  return t('swap.step.position', { swapNumber, totalCount });
}

function describeRestoredVault({ step }: SwapJob, drive: string): SwapText {
  const { itemCount: count = 0, damagedCount = 0 } = step.name === 'restored' ? step : {};
  if (damagedCount === 0) {
    const message = t('swap.result.restored', { count, drive });
    return { title: t('backup.result.passed.restore'), message };
  }
  return {
    title: t('backup.result.partlyRestored', { intactCount: count - damagedCount, count }),
    message: t('swap.result.damageKept'),
  };
}

/** Two drives of one make have the same label, so the titles name their roles. */
export function describeSwapInstruction(instruction: SwapInstruction, job: SwapJob): SwapText {
  const { kind, target, step } = job;
  const source = { drive: job.source.location.label };
  // Only `attachDestination` and the steps before it can lack a target.
  const destination = { drive: target?.location.label ?? '' };
  switch (instruction.code) {
    case 'waitForSource':
      return {
        title: t(`swap.kinds.${kind}.keepSource`),
        message: t('swap.step.copyingToPhone', source),
      };
    case 'continueAtSource':
    case 'continueAtDestination':
      return { title: t(`swap.kinds.${kind}.paused`), message: t('swap.step.pausedHint') };
    case 'attachDestination':
      return {
        title: t(`swap.kinds.${kind}.attachDestination`),
        message: target
          ? t(`swap.kinds.${kind}.replaceSourceWithDrive`, destination)
          : t(`swap.kinds.${kind}.replaceSource`),
      };
    case 'chooseDestination':
      return {
        title: t('swap.step.chooseTitle', { drive: instruction.volume.label }),
        message: t('swap.step.chooseHint'),
      };
    case 'replaceWrongDrive':
      return {
        title: t('swap.step.wrongDriveTitle'),
        message: t(`swap.kinds.${kind}.wrongDrive`, destination),
      };
    case 'waitForDestination':
      return {
        title: t(`swap.kinds.${kind}.keepDestination`),
        message: t('swap.step.copyingToDrive', destination),
      };
    case 'waitForRecheck':
      return { title: t('swap.step.recheckTitle'), message: t('swap.step.recheckHint') };
    case 'attachSource':
      return {
        title: t(`swap.kinds.${kind}.attachSource`),
        message:
          'backup' in step
            ? t('swap.step.returnToFinish', source)
            : t('swap.step.returnToContinue', source),
      };
    case 'openRestoredVault':
      return describeRestoredVault(job, destination.drive);
  }
}

/** For the Unlock screen of the source. */
export function describeWaitingSwap({ kind, step, target }: SwapJob): string {
  if (step.name !== 'write') return t(`swap.kinds.${kind}.awaitsUnlock`);
  return target
    ? t(`swap.kinds.${kind}.awaitsDrive`, { drive: target.location.label })
    : t(`swap.kinds.${kind}.awaitsDestination`);
}

export function describeSwapFailure({ side, error }: NonNullable<SwapStatus['failure']>): string {
  if (error instanceof SwapError) return t(`swap.errors.${error.code}`);
  if (error instanceof StagingSpaceError) {
    const shortage = describeShortage(error.requiredBytes, error.freeBytes);
    return joinSentences([t('swap.errors.itemTooLarge'), shortage]);
  }
  if (error instanceof BackupError && isDestinationErrorCode(error.code)) {
    const reason = t(`backup.destinationErrors.${error.code}`);
    return joinSentences([reason, t('swap.errors.refusedHint')]);
  }
  if (side === 'destination' && isStorageError(error))
    return getErrorMessage(new OutputError(error));
  if (isStorageError(error, 'driveFull')) return t('swap.errors.phoneFull');
  return getErrorMessage(error);
}

export function describeSwapOutcome({
  destinationLabel,
  summary,
}: SwapOutcome): SwapText & { readonly notes: readonly string[] } {
  const description = describeBackupResult(summary);
  if (!summary.hasPassed) return description;
  const message = t('swap.result.backedUp', { count: summary.itemCount, drive: destinationLabel });
  return { ...description, title: t('swap.result.backupTitle'), message };
}
