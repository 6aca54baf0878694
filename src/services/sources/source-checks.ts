import { getErrorCode, recordError } from '../../lib/error-log';
import { getTotalBytes } from '../../lib/numbers';
import type { Source } from '../../lib/vault';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { damageListOutcome } from '../check/damage-list';
import { importOperation } from '../import/import-operation';
import type { SourceErrorCode } from '../import/source-error';
import { getOperations, getOperationStore } from '../operations/resumable-operations';
import { isInterruption } from '../service-error';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore, type ReadonlyStore } from '../store';
import { createNewFileSelector } from './file-selectors';
import { createGroupSelector } from './known-groups';
import { listSource } from './list-source';
import { syncSourceGrants } from './source-operations';

export interface SourceStatus {
  readonly newCount: number;
  readonly newBytes: number;
  /** Why the directory could not be listed. */
  readonly failureCode: SourceErrorCode | null;
  /** Subdirectories that could not be listed. */
  readonly unreadableCount: number;
}

type SourceStatuses = ReadonlyMap<string, SourceStatus>;

const getCheckState = defineSessionState(() => ({
  statuses: createStore<SourceStatuses>(new Map()),
  requestCount: 0,
  run: null as Promise<void> | null,
}));

/** By source id. A source has no status while it is checked, or while any import runs. */
export function getSourceStatuses(session: VaultSession): ReadonlyStore<SourceStatuses> {
  return getCheckState(session).statuses;
}

export async function checkSource(
  session: VaultSession,
  source: Source,
  signal: AbortSignal,
): Promise<SourceStatus> {
  const { selectUnknownFiles, saveKnownGroups } = await createGroupSelector(
    session,
    source.id,
    signal,
  );
  const selectNewFiles = await createNewFileSelector(
    session,
    source.id,
    signal,
    selectUnknownFiles,
  );
  const { files, ...failures } = await listSource(session, source, signal, selectNewFiles);
  await saveKnownGroups();
  const newBytes = getTotalBytes(files.map(({ file }) => file));
  return { ...failures, newCount: files.length, newBytes };
}

function toFailedStatus(error: unknown): SourceStatus {
  if (isInterruption(error)) throw error;
  recordError('checkSources', getErrorCode(error));
  return { newCount: 0, newBytes: 0, failureCode: 'unreadable', unreadableCount: 0 };
}

export function isImportRunning(session: VaultSession): boolean {
  return getOperations(session, importOperation).some(({ status }) => status === 'running');
}

/** Checks every source, and starts again if another check has been requested meanwhile. */
async function runChecks(session: VaultSession, signal: AbortSignal): Promise<void> {
  const { vault } = session;
  const state = getCheckState(session);
  try {
    await vault.waitUntilLoaded();
    for (let startCount = -1; startCount !== state.requestCount;) {
      startCount = state.requestCount;
      for (const source of isImportRunning(session) ? [] : vault.getIndex().sources) {
        const status = await checkSource(session, source, signal).catch(toFailedStatus);
        if (startCount !== state.requestCount) break;
        state.statuses.setState(new Map(state.statuses.getState()).set(source.id, status));
      }
    }
  } catch (error) {
    if (!isInterruption(error)) recordError('checkSources', getErrorCode(error));
  } finally {
    state.run = null;
  }
}

/** Replaces the statuses. Never rejects. */
export function checkSources(session: VaultSession): Promise<void> {
  const state = getCheckState(session);
  state.requestCount++;
  if (state.statuses.getState().size > 0) state.statuses.setState(new Map());
  state.run ??= session.runOperation({ title: null }, ({ signal }) => runChecks(session, signal));
  return state.run;
}

/** Checks the sources once the index has loaded, and after whatever changes which files are new. */
export function watchSources(session: VaultSession): Unsubscribe {
  const { vault } = session;
  let previousInputs: readonly unknown[] = [];

  function handleChange(): void {
    if (vault.getLoadState() !== 'loaded' || session.signal.aborted) return;
    const { sources, sourceFiles } = vault.getIndex();
    const damageList = getOperations(session, damageListOutcome).at(-1);
    const inputs = [sources, sourceFiles, damageList, isImportRunning(session)];
    if (inputs.every((input, index) => input === previousInputs[index])) return;
    if (sources !== previousInputs[0]) void syncSourceGrants(session);
    previousInputs = inputs;
    void checkSources(session);
  }

  const subscriptions = [vault, getOperationStore(session)].map((store) =>
    store.subscribe(handleChange),
  );
  handleChange();
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
