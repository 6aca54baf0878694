import type { ReactElement } from 'react';
import { Button } from '../../components/controls/Button';
import { Notice } from '../../components/feedback/Notice';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSessionController } from '../../hooks/session/use-session-controller';
import type { SwapJob } from '../../lib/vault';
import { describeWaitingSwap } from '../../messages/swap-messages';
import { t } from '../../messages/translate';
import type { LockedStatus } from '../../services/session/session-phase';
import type { VaultSource } from '../../services/session/vault-source';
import { isSourceLocation } from '../../services/swap/swap-source';
import { useVolumes } from '../backup/use-volumes';
import { SwapStepScreen } from './SwapStepScreen';
import { useSwapStatus } from './use-swap';

function useSourceJob({ location }: VaultSource): SwapJob | null {
  const { job } = useSwapStatus();
  const { volumeMonitor } = usePlatform();
  return job && isSourceLocation(volumeMonitor, job, location) ? job : null;
}

interface SwapGateProps {
  readonly source: VaultSource;
  readonly status: LockedStatus;
  /** The Unlock screen. */
  readonly children: ReactElement;
}

/** While the source of a swap is unplugged, shows the swap in place of "Drive removed". */
export function SwapGate({ source, status, children }: SwapGateProps): ReactElement {
  const controller = useSessionController();
  const job = useSourceJob(source);
  // A read error is also reported as `driveRemoved`, and needs the retry that Unlock offers.
  const isMounted = useVolumes().some(({ id }) => id === source.location?.volumeId);
  const isUnplugged = status.state === 'driveRemoved' && !isMounted;
  if (!job || !(isUnplugged || job.step.name === 'restored')) return children;
  return (
    <SwapStepScreen job={job} session={null}>
      <Button
        variant="plain"
        label={t('common.switchVault')}
        onPress={() => controller.switchVault()}
      />
    </SwapStepScreen>
  );
}

export function SwapNotice({ source }: { readonly source: VaultSource }): ReactElement | null {
  const job = useSourceJob(source);
  return job && <Notice icon="repeat" message={describeWaitingSwap(job)} />;
}
