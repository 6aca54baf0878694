import type { Vault } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import type { StorageLocation } from '../../ports/volume-monitor';
import { getErrorMessage } from '../../messages/error-message';
import { isInterruption } from '../service-error';
import { OutputError } from '../export/output-error';
import type { OperationTitle } from '../operations/operation-title';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { createStore } from '../store';
import { getVerifyError, type BackupResult } from './backup-result';

/** A drive that fails every attempt would otherwise lock the vault again at every unlock. */
const MAX_DRIVE_FAULT_COUNT = 2;
/** Encoding more would delay the lock. */
const MAX_RETAINED_ITEM_COUNT = 1000;

export type BackupOutcome =
  | { readonly result: BackupResult; readonly restoredLocation?: StorageLocation }
  | { readonly errorMessage: string };

export interface BackupState {
  readonly isRunning: boolean;
  readonly outcome: BackupOutcome | null;
}

export const getBackupStore = defineSessionState(() =>
  createStore<BackupState>({ isRunning: false, outcome: null }),
);

/** The password that the next operation verifies with. It is kept here so that a lock discards it. */
export const getBackupPasswordStore = defineSessionState(() => createStore<string | null>(null));

export interface BackupOperation {
  readonly title: OperationTitle;
  /** Precedes the reason in a failure message. */
  readonly failurePrefix: string;
  /** The location that is written, if any. */
  readonly destination?: StorageLocation;
  /** Called again after each lock, and then without the password. */
  readonly runAttempt: (
    vault: Vault,
    password: string | null,
    context: OperationContext,
  ) => Promise<BackupResult>;
  /** Called when no further attempt follows. Idempotent. */
  readonly close?: () => Promise<void>;
}

/** A fault of the vault's own drive locks it, so any other storage error is the destination's. */
export function toDestinationError(error: unknown): unknown {
  return isStorageError(error) ? new OutputError(error) : error;
}

/** An outcome that is still shown or unseen at a lock returns after it, and is encrypted meanwhile. */
function publishOutcome(session: VaultSession, outcome: BackupOutcome | null): void {
  const store = getBackupStore(session);
  store.setState({ isRunning: false, outcome });
  if (!outcome || !shouldRetain(outcome)) return;
  session.addLockHandler(() => {
    if (store.getState().outcome !== outcome) return;
    void publishAfterUnlock(session, session.vault.encryptText(JSON.stringify(outcome)));
  });
}

async function publishAfterUnlock(lockedSession: VaultSession, ciphertext: string): Promise<void> {
  const session = await lockedSession.waitForUnlockedSession();
  const json = session.vault.decryptText(ciphertext);
  if (json !== null) publishOutcome(session, JSON.parse(json) as BackupOutcome);
}

/** The history already shows a backup that passed. */
function shouldRetain(outcome: BackupOutcome): boolean {
  if (!('result' in outcome)) return true;
  const { result } = outcome;
  const isRecorded = result.operation === 'backup' && getVerifyError(result) === null;
  return !isRecorded && result.damagedItems.length <= MAX_RETAINED_ITEM_COUNT;
}

async function runAttempt(
  session: VaultSession,
  operation: BackupOperation,
): Promise<'ended' | 'locked' | 'driveFault'> {
  const { title, destination } = operation;
  const store = getBackupStore(session);
  const passwordStore = getBackupPasswordStore(session);
  store.setState({ isRunning: true, outcome: null });
  try {
    const result = await session.runOperation({ title }, (context) =>
      operation.runAttempt(session.vault, passwordStore.getState(), context),
    );
    const restoredLocation = result.operation === 'backup' ? undefined : destination;
    publishOutcome(session, { result, restoredLocation });
  } catch (error) {
    if (session.signal.aborted) return isStorageError(error) ? 'driveFault' : 'locked';
    // An unfinished file goes before the user can start the next one.
    await operation.close?.();
    const reason = getErrorMessage(destination ? toDestinationError(error) : error);
    const errorMessage = `${operation.failurePrefix} ${reason}`;
    publishOutcome(session, isInterruption(error) ? null : { errorMessage });
  } finally {
    passwordStore.setState(null);
  }
  return 'ended';
}

/** One operation runs at a time. One with a `destination` continues after each lock. */
export async function runBackupOperation(
  firstSession: VaultSession,
  operation: BackupOperation,
): Promise<void> {
  let session = firstSession;
  let faultCount = 0;
  while (!getBackupStore(session).getState().isRunning) {
    const ending = await runAttempt(session, operation);
    if (ending === 'ended' || !operation.destination) break;
    session = await session.waitForUnlockedSession();
    if (ending === 'driveFault' && ++faultCount === MAX_DRIVE_FAULT_COUNT) {
      const errorMessage = `${operation.failurePrefix} The vault’s drive was disconnected twice.`;
      publishOutcome(session, { errorMessage });
      break;
    }
  }
  await operation.close?.();
}
