import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useStore } from '../../hooks/app/use-store';
import { deleteUnrecognizedBlobs } from '../../lib/vault/recovery/repair-structure';
import type { Platform } from '../../ports/platform';
import { checkVault, type CheckMode, type CheckReport } from '../../services/check/check-vault';
import { describeRepair } from '../../services/check/describe-reports';
import { repairVault, type RepairDependencies } from '../../services/check/repair-vault';
import { getErrorMessage } from '../../messages/error-message';
import { isInterruption } from '../../services/service-error';
import type { OperationTitle } from '../../services/operations/operation-title';
import { defineSessionState } from '../../services/session/session-state';
import type { OperationContext, VaultSession } from '../../services/session/vault-session';
import { createStore } from '../../services/store';

interface CheckState {
  readonly isRunning: boolean;
  readonly report: CheckReport | null;
  readonly repairSentences: readonly string[];
  readonly errorMessage: string | null;
}

type CheckTask = (context: OperationContext) => Promise<Partial<CheckState>>;

interface VaultCheck extends CheckState {
  readonly startCheck: (mode: CheckMode) => void;
  readonly startRepair: (report: CheckReport) => void;
  readonly deleteUnreadableFiles: (report: CheckReport) => void;
}

// Kept by the session, so that a long check goes on while the user browses.
export const getCheckStore = defineSessionState(() =>
  createStore<CheckState>({
    isRunning: false,
    report: null,
    repairSentences: [],
    errorMessage: null,
  }),
);

/** Ignored while another check or repair runs. Never rejects. */
export async function runCheckOperation(
  session: VaultSession,
  title: OperationTitle,
  task: CheckTask,
): Promise<void> {
  const store = getCheckStore(session);
  const updateState = (patch: Partial<CheckState>): void =>
    store.setState({ ...store.getState(), ...patch });
  if (store.getState().isRunning) return;
  updateState({ isRunning: true, errorMessage: null });
  await session.runOperation({ title }, task).then(
    (patch) => updateState({ isRunning: false, repairSentences: [], ...patch }),
    (error: unknown) =>
      updateState({
        isRunning: false,
        errorMessage: isInterruption(error) ? null : getErrorMessage(error),
      }),
  );
}

export function getRepairDependencies(
  { vault, source }: VaultSession,
  platform: Platform,
): RepairDependencies {
  const { mediaDecoder } = platform;
  return { vault, mediaDecoder, mediaPorts: platform, parentDirectories: [source.storage] };
}

export function useVaultCheck(): VaultCheck {
  const platform = usePlatform();
  const session = useSession();
  const { vault } = session;
  const startOperation = (title: OperationTitle, task: CheckTask): void =>
    void runCheckOperation(session, title, task);

  return {
    ...useStore(getCheckStore(session)),
    startCheck: (mode) =>
      startOperation('checkingVault', async (context) => ({
        report: await checkVault(vault, mode, context),
      })),
    startRepair: (report) =>
      startOperation('repairingVault', async (context) => {
        const dependencies = getRepairDependencies(session, platform);
        const repair = await repairVault(dependencies, report, context);
        return { report: repair.remaining, repairSentences: describeRepair(repair) };
      }),
    deleteUnreadableFiles: (report) =>
      startOperation('deletingFiles', async () => {
        await deleteUnrecognizedBlobs(vault.core, report.unrecognizedBlobs);
        return { report: { ...report, unrecognizedBlobs: [] } };
      }),
  };
}
