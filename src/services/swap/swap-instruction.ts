import type { SwapJob } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { Volume } from '../../ports/volume-monitor';
import type { SwapStatus } from './swap-controller';

/** The one thing that the user has to do, or to wait for. */
export type SwapInstruction =
  | {
      readonly code:
        | 'waitForSource'
        | 'continueAtSource'
        | 'attachDestination'
        | 'waitForDestination'
        | 'continueAtDestination'
        | 'waitForRecheck'
        | 'attachSource'
        | 'openRestoredVault';
    }
  | { readonly code: 'chooseDestination' | 'replaceWrongDrive'; readonly volume: Volume };

export function getSwapInstruction(
  { step, target, snapshot, source }: SwapJob,
  { runningSide, failure }: Pick<SwapStatus, 'runningSide' | 'failure'>,
  volumes: readonly Volume[],
  isSourceUnlocked: boolean,
): SwapInstruction {
  if (step.name === 'restored') return { code: 'openRestoredVault' };
  if (step.name === 'recheck' && runningSide === 'destination') return { code: 'waitForRecheck' };
  if (step.name !== 'write') {
    if (!isSourceUnlocked) return { code: 'attachSource' };
    return { code: runningSide ? 'waitForSource' : 'continueAtSource' };
  }
  if (runningSide === 'destination') return { code: 'waitForDestination' };

  const targetVolume = volumes.find(({ id }) => id === target?.location.volumeId);
  if (targetVolume) {
    return isStorageError(failure?.error, 'accessRevoked')
      ? { code: 'chooseDestination', volume: targetVolume }
      : { code: 'continueAtDestination' };
  }
  const volume = volumes.find(({ id }) => id !== source.location.volumeId);
  if (!volume) return { code: 'attachDestination' };
  return { code: snapshot ? 'replaceWrongDrive' : 'chooseDestination', volume };
}
