import { useEffect } from 'react';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import { useSessionController } from '../../hooks/session/use-session-controller';
import { createErrorRecorder } from '../../lib/error-log';
import {
  describeSwapFailure,
  describeSwapOutcome,
  describeWaitingSwap,
} from '../../messages/swap-messages';
import { addBackupLocation } from '../../services/session/device-settings';
import { isSwapSource } from '../../services/swap/swap-source';
import { swapOutcome } from '../../services/swap/swap-outcome';
import type { Feature } from '../feature';
import { defineOperationView } from '../operation-view';
import { SwapScreen } from './SwapScreen';
import { useSwapController } from './use-swap';

function SwapAppTasks(): null {
  const swap = useSwapController();
  useEffect(() => swap.startWatching(), [swap]);
  return null;
}

/** Continues a swap that was waiting for this vault, and reports a step that ends behind another screen. */
function SwapSessionTasks(): null {
  const swap = useSwapController();
  const session = useSession();
  const { settings } = useSessionController();
  const navigation = useVaultNavigation();
  const { showToast } = useToast();

  useEffect(() => {
    async function resumeSwap(): Promise<void> {
      const job = await swap.reconcileWithVault(session);
      if (job?.vaultId !== session.vault.vaultId || session.signal.aborted) return;
      const { step, target } = job;
      // The restored vault was opened from the Location picker.
      if (step.name === 'restored') return swap.endSwap();
      if (!isSwapSource(job, session) || step.name === 'write') return;
      if ('backup' in step)
        void settings.updateOptimistically(addBackupLocation(job.vaultId, target!.location));
      navigation.navigate('Swap');
      // Whatever interrupted a started step could end every session, so it waits for Continue.
      if (step.name !== 'stage' || !step.hasStarted) await swap.continueAtSource(session);
    }
    resumeSwap().catch(createErrorRecorder('resumeSwap'));
  }, [swap, session, settings, navigation]);

  useEffect(() => {
    let wasRunning = swap.status.getState().runningSide === 'source';
    return swap.status.subscribe(() => {
      const { job, runningSide, failure } = swap.status.getState();
      const hasEnded = wasRunning && runningSide === null;
      wasRunning = runningSide === 'source';
      if (!hasEnded || !job || !(failure || job.step.name === 'write')) return;
      playHaptic(failure ? 'error' : 'success');
      if (navigation.getState().routes.at(-1)?.name !== 'Swap')
        showToast(failure ? describeSwapFailure(failure) : describeWaitingSwap(job));
    });
  }, [swap, navigation, showToast]);

  return null;
}

export const swapFeature: Feature = {
  routes: { Swap: SwapScreen },
  AppTasks: SwapAppTasks,
  SessionTasks: SwapSessionTasks,
  operations: [
    defineOperationView(swapOutcome, {
      route: 'Swap',
      describeOutcome(outcome) {
        const { title, message } = describeSwapOutcome(outcome);
        return { tone: outcome.summary.hasPassed ? 'success' : 'failure', title, message };
      },
    }),
  ],
};
