import PQueue from 'p-queue';
import type { z } from 'zod';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import type { SettingsStore } from '../../ports/settings-store';
import { createStore, type ReadonlyStore } from '../store';

/** Must be pure: it can be called twice. */
export type GetChanges<State> = (state: State) => Partial<State>;

export interface PersistentStore<State> extends ReadonlyStore<State> {
  /** Never rejects: unreadable settings must not prevent an unlock. */
  readonly loadSettings: () => Promise<void>;
  /** The change takes effect once it is stored. */
  readonly updateSettings: (getChanges: GetChanges<State>) => Promise<void>;
  /** The change takes effect at once. Never rejects: a failure to store it is recorded. */
  readonly updateOptimistically: (getChanges: GetChanges<State>) => Promise<void>;
}

/** One JSON value. `schema` must supply a default for every field. Keys are in device-settings.ts. */
export function createPersistentStore<State extends object>(
  settingsStore: SettingsStore,
  key: string,
  schema: z.ZodType<State>,
): PersistentStore<State> {
  const { getState, setState, subscribe } = createStore(schema.parse({}));
  const writeQueue = new PQueue({ concurrency: 1 });
  const writeState = (state: State): Promise<void> =>
    settingsStore.setItem(key, JSON.stringify(state));
  const getNextState = (getChanges: GetChanges<State>): State => ({
    ...getState(),
    ...getChanges(getState()),
  });
  return {
    getState,
    subscribe,
    async loadSettings() {
      try {
        const json = await settingsStore.getItem(key);
        if (json !== null) setState(schema.parse(JSON.parse(json)));
      } catch (error) {
        recordError('loadSettings', getErrorCode(error));
      }
    },
    updateSettings: (getChanges) =>
      writeQueue.add(async () => {
        await writeState(getNextState(getChanges));
        // Computed again, because an optimistic update may have changed the state during the write.
        setState(getNextState(getChanges));
      }),
    updateOptimistically(getChanges) {
      setState(getNextState(getChanges));
      return writeQueue
        .add(() => writeState(getState()))
        .catch(createErrorRecorder('saveSettings'));
    },
  };
}
