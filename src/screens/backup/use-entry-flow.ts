import { useAsyncAction } from '../../hooks/feedback/use-async-action';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import type { FlowHost } from './flow-host';

export interface FlowStarter<Host> {
  readonly isRunning: boolean;
  /** Ignored while an earlier flow runs. */
  readonly startFlow: (flow: (host: Host) => Promise<void>) => void;
}

/** For the screens that are shown without an unlocked vault. */
export function useEntryFlow(): FlowStarter<FlowHost> {
  const host: FlowHost = {
    platform: usePlatform(),
    sheets: useSheets(),
    runSystemUi: (task) => task(),
  };
  const { showError } = useToast();
  const { isRunning, runAction } = useAsyncAction();
  return { isRunning, startFlow: (flow) => runAction(() => flow(host).catch(showError)) };
}
