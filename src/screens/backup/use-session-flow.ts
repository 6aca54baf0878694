import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { runSessionFlow, type SessionFlowHost } from './flow-host';
import type { FlowStarter } from './use-entry-flow';

export function useSessionFlow(): FlowStarter<SessionFlowHost> {
  const platform = usePlatform();
  const session = useSession();
  const { isRunning, runAction } = useAsyncAction();
  return {
    isRunning,
    startFlow: (flow) => runAction(() => runSessionFlow(platform, session, flow)),
  };
}
