import type { VaultStorage } from '../../../ports/vault-storage';
import { BackupError } from '../backup/backup-error';
import { listVaultDirectories } from '../backup/drive-destination';
import { readHeader, type ReadyHeader } from '../format/header/read-header';
import type { VaultEnvironment } from '../format/vault-environment';
import { isVaultError } from '../model/vault-error';
import type { SwapJob } from './swap-state';
import type { SwapStore } from './swap-store';

/**
 * Makes the refusals that need no keys; `planSwap` makes the others. Null if the directory holds no
 * vault. Writes nothing.
 */
export async function readDestinationHeader(
  environment: VaultEnvironment,
  { kind, vaultId, step }: SwapJob,
): Promise<ReadyHeader | null> {
  const header = await readHeader(environment).catch((error: unknown) => {
    if (isVaultError(error, 'keyRecordsLost')) return { state: 'unreadable' } as const;
    if (isVaultError(error, 'unsupportedVersion')) return { state: 'newerVersion' } as const;
    throw error;
  });
  if (header.state === 'absent') return null;
  const canHoldVault = kind === 'backup' || (step.name === 'write' && step.isCommitting);
  if (canHoldVault && header.state === 'ready' && header.keyRecord.vaultId === vaultId)
    return header;
  if (kind === 'restore') throw new BackupError('destinationOccupied');
  if (header.state === 'ready') throw new BackupError('otherVault');
  throw new BackupError(header.state === 'erasing' ? 'unreadable' : header.state);
}

/**
 * The name of the directory in `pickedStorage` that the job is to write. A backup prefers the last
 * copy of its vault, since that was put beside the others when they were refused. Writes nothing.
 */
export async function findSwapDirectory(
  store: SwapStore,
  job: SwapJob,
  pickedStorage: VaultStorage,
): Promise<string | null> {
  const [defaultDirectory, ...otherDirectories] = await listVaultDirectories(pickedStorage);
  for (const { name, storage } of job.kind === 'backup' ? otherDirectories.reverse() : []) {
    try {
      if (await readDestinationHeader({ ...store.environment, storage }, job)) return name;
    } catch (error) {
      if (!(error instanceof BackupError)) throw error;
    }
  }
  await readDestinationHeader({ ...store.environment, storage: defaultDirectory!.storage }, job);
  return defaultDirectory!.name;
}
