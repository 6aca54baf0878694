import * as z from 'zod';
import { waitUntilSettled } from '../../lib/abort';
import {
  backUpToDrive,
  FileBackup,
  findDriveDestination,
  locateVault,
  openVaultDirectory,
  recordFailure,
  restoreVault,
  type BackupResult,
  type DestinationErrorCode,
} from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import type { Unsubscribe } from '../../ports/unsubscribe';
import type { StorageLocation } from '../../ports/volume-monitor';
import {
  checkCheckpointSchema,
  runWithCheckpoints,
  type CheckCheckpoint,
} from '../check/check-progress';
import { addDamagedItems } from '../check/damage-list';
import { isTransientStop } from '../operations/exclusive-operation';
import { OutputError, outputErrorSchema } from '../export/output-error';
import type {
  OperationDefinition,
  OperationState,
  ResumableContext,
} from '../operations/operation-definition';
import { getOperationStore } from '../operations/resumable-operations';
import { locationSchema } from '../session/device-settings';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { getOwnAddress } from './backup-copies';
import { backupSummarySchema, summarizeBackupResult } from './backup-summary';
import { unlockedBackupSchema, verifyPastBackup } from './verify-past-backup';

const inputSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('driveBackup'),
    location: locationSchema,
    directoryName: z.string().nullable(),
    isRemovalFirst: z.boolean().optional(),
  }),
  z.object({ kind: z.literal('fileBackup'), location: locationSchema }),
  z.object({ kind: z.literal('restore'), location: locationSchema }),
  z.object({ kind: z.literal('verification'), backup: unlockedBackupSchema.nullable() }),
]);

const outcomeSchema = z.union([
  z.object({ summary: backupSummarySchema }),
  z.object({ stopCode: z.string(), outputError: outputErrorSchema.nullable() }),
]);

export type BackupInput = z.infer<typeof inputSchema>;
export type BackupOutcome = z.infer<typeof outcomeSchema>;

/** Whether nothing is left for the user to do. A restore still leads to its new vault. */
export function isBackupSuccess(outcome: BackupOutcome, { kind }: BackupInput): boolean {
  return 'summary' in outcome && outcome.summary.hasPassed && kind !== 'restore';
}

/** The password that the next backup verifies with. It is kept here so that a lock discards it. */
export const getBackupPasswordStore = defineSessionState(() => createStore<string | null>(null));

/** The directory in `location` that a drive backup would write. A refused one stops counting. */
export function findBackupDirectory(
  { vault, platform }: VaultSession,
  location: StorageLocation,
  preferredName?: string | null,
): ReturnType<typeof findDriveDestination> {
  const pickedStorage = platform.volumeMonitor.openStorage(location);
  async function onRefused(name: string | null, errorCode: DestinationErrorCode): Promise<void> {
    if (errorCode !== 'newerVersion')
      await recordFailure(vault, { target: 'drive', location, name }, 'missing');
  }
  return findDriveDestination(vault, pickedStorage, { preferredName, onRefused }).catch(
    (error: unknown) => {
      throw isStorageError(error) ? new OutputError(error) : error;
    },
  );
}

/** After a lock, a file continues at its last byte. A new process starts it again. */
const fileBackups = new WeakMap<Platform, { operationId: string; backup: FileBackup }>();

function getFileBackup({ id, platform }: OperationState, location: StorageLocation): FileBackup {
  const entry = fileBackups.get(platform);
  if (entry?.operationId === id) return entry.backup;
  const backup = new FileBackup(platform.volumeMonitor.openStorage(location), null, location);
  fileBackups.set(platform, { operationId: id, backup });
  return backup;
}

/** Resolves when no other operation is running, or at an abort. */
async function waitForOtherOperations({
  id,
  session,
  signal,
}: ResumableContext<BackupInput, CheckCheckpoint>): Promise<void> {
  const store = getOperationStore(session);
  let unsubscribe: Unsubscribe | undefined;
  const idle = new Promise<void>((resolve) => {
    const resolveIfIdle = (): void => {
      if (store.getState().every((record) => record.id === id || record.status !== 'running'))
        resolve();
    };
    unsubscribe = store.subscribe(resolveIfIdle);
    resolveIfIdle();
  });
  await waitUntilSettled(idle, signal);
  unsubscribe?.();
}

async function runTask(
  context: ResumableContext<BackupInput, CheckCheckpoint>,
): Promise<BackupResult> {
  const { session, platform, input } = context;
  if (input.kind === 'verification') return verifyPastBackup(context, input.backup);

  const { vault } = session;
  const getPassword = getBackupPasswordStore(session).getState;
  const pickedStorage = platform.volumeMonitor.openStorage(input.location);
  switch (input.kind) {
    case 'driveBackup': {
      const { location, directoryName: name, isRemovalFirst } = input;
      const storage = await openVaultDirectory(pickedStorage, name);
      const address = { target: 'drive', location, name } as const;
      return runWithCheckpoints(context, (options) =>
        backUpToDrive(vault, storage, getPassword(), options, { address, isRemovalFirst }),
      );
    }
    case 'fileBackup':
      return getFileBackup(context, input.location).runBackup(vault, getPassword(), context);
    case 'restore':
      return restoreVault(vault, await locateVault(pickedStorage), context, {
        address: await getOwnAddress(session),
        waitForWriters: () => waitForOtherOperations(context),
      });
  }
}

/**
 * Everything that the Backup screen runs. Only verification has checkpoints: each run of a copy
 * compares the source with what the destination already holds.
 */
export const backupOperation: OperationDefinition<BackupInput, CheckCheckpoint, BackupOutcome> = {
  type: 'backup',
  isSingleton: true,
  inputSchema,
  checkpointSchema: checkCheckpointSchema,
  outcomeSchema,
  getTitle(input) {
    if (input.kind === 'restore') return { code: 'copyingTo', label: input.location.label };
    return input.kind === 'verification' ? 'verifyingBackup' : 'backingUp';
  },
  async run(context) {
    const { session, platform } = context;
    const passwordStore = getBackupPasswordStore(session);
    const result = await runTask(context).finally(() => passwordStore.setState(null));
    fileBackups.delete(platform);
    const summary = summarizeBackupResult(result);
    await addDamagedItems(session, result.damagedSourceItems);
    return { summary };
  },
  getStopOutcome(stop, { input }) {
    if (stop.code === 'cancelled') return null;
    // A fault of the vault's own drive locks it, so any other storage error is the destination's.
    const isOutputError = input.kind !== 'verification' && isStorageError(stop.error);
    const outputError = isOutputError ? new OutputError(stop.error).details : null;
    return { outcome: { stopCode: stop.code, outputError }, canContinue: isTransientStop(stop) };
  },
  async discard(state) {
    const { session, platform, input } = state;
    if (input.kind !== 'fileBackup') return;
    const backup = getFileBackup(state, input.location);
    fileBackups.delete(platform);
    await backup.close();
    await backup.deleteAbandonedFiles(session.vault, session.signal);
  },
};
