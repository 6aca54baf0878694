import { useEffect } from 'react';
import { playHaptic } from '../../hooks/feedback/haptics';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useSession } from '../../hooks/session/use-session';
import {
  describeSwapFailure,
  describeSwapOutcome,
  describeWaitingSwap,
} from '../../messages/swap-messages';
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
  const navigation = useVaultNavigation();
  const { showToast } = useToast();

  useEffect(() => {
    const { job } = swap.status.getState();
    if (!job || !isSwapSource(job, session) || job.step.name === 'write') return;
    navigation.navigate('Swap');
    // Whatever interrupted a started step could end every session, so it waits for Continue.
    if (job.step.name !== 'stage' || !job.step.hasStarted) void swap.continueAtSource(session);
  }, [swap, session, navigation]);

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
