import type { Sheets } from '../../components/sheets/use-sheets';
import type { Platform } from '../../ports/platform';
import type { DeviceSettingsStore } from '../../services/session/device-settings';
import { defineSessionState } from '../../services/session/session-state';
import type { VaultSession } from '../../services/session/vault-session';

/** What a sequence of pickers and sheets runs on. */
export interface FlowHost extends Pick<VaultSession, 'runSystemUi'> {
  readonly platform: Platform;
  readonly sheets: Sheets;
}

/** If the vault locks behind a picker, `runSystemUi` waits for the unlock and then updates this. */
export interface SessionFlowHost extends FlowHost {
  readonly session: VaultSession;
  readonly settings: DeviceSettingsStore;
  readonly showToast: (message: string) => void;
}

interface SessionUi extends Pick<SessionFlowHost, 'settings' | 'sheets' | 'showToast'> {
  readonly showError: (error: unknown) => void;
}

/** Resolved by `BackupTasks` once the session's screens are mounted. */
export const getSessionUi = defineSessionState(() => {
  let setUi!: (ui: SessionUi) => void;
  const ui = new Promise<SessionUi>((resolve) => (setUi = resolve));
  return { ui, setUi };
});

/** Runs `flow` independently of the screen that started it, and shows its error. */
export async function runSessionFlow(
  platform: Platform,
  firstSession: VaultSession,
  flow: (host: SessionFlowHost) => Promise<void>,
): Promise<void> {
  const host = {
    ...(await getSessionUi(firstSession).ui),
    platform,
    session: firstSession,
    async runSystemUi<Result>(task: () => Promise<Result>): Promise<Result> {
      const result = await host.session.runSystemUi(task);
      host.session = await host.session.waitForUnlockedSession();
      Object.assign(host, await getSessionUi(host.session).ui);
      return result;
    },
  };
  await flow(host).catch((error: unknown) => host.showError(error));
}
