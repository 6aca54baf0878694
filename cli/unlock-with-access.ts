import {
  ignoreStorageError,
  unlockVault,
  type Vault,
  type VaultEnvironment,
} from '../src/lib/vault';
import { isStorageError } from '../src/ports/storage-error';

/**
 * `read` writes nothing, not even the attempt counter. The others exclude other CLI writers.
 * `writeIfPossible` opens a read-only or failing drive view-only.
 */
export type VaultAccess = 'read' | 'write' | 'writeIfPossible';

/** Null if the header, a slot or the recovery gives `ioError`. */
async function unlockUnlessFailing(
  environment: VaultEnvironment,
  password: string,
): Promise<Vault | null> {
  const vault = await ignoreStorageError(unlockVault(environment, { password }), 'ioError');
  // An empty commit waits for loading and recovery.
  const failure = await vault?.commitEdits(() => []).catch((error: unknown) => error);
  if (!isStorageError(failure, 'ioError')) return vault;
  await vault?.close();
  return null;
}

export async function unlockWithAccess(
  environment: VaultEnvironment,
  password: string,
  access: VaultAccess,
): Promise<Vault> {
  const unlockReadOnly = (): Promise<Vault> =>
    unlockVault(environment, { password }, { isReadOnly: true });
  if (access === 'read') return unlockReadOnly();
  if (access === 'write') return unlockVault(environment, { password });
  const unlocking = unlockUnlessFailing(environment, password);
  return (await ignoreStorageError(unlocking, 'readOnly', 'accessRevoked')) ?? unlockReadOnly();
}
