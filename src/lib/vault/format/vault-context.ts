import { BufferPool } from './blob/buffer-pool';
import { MESSAGE_OVERHEAD_BYTES, type KeyRing } from './crypto/key-ring';
import { ReadPriority } from './read-priority';
import { DEFAULT_LIMITS, type VaultEnvironment, type VaultLimits } from './vault-environment';

/** What reading or writing any encrypted file of one vault requires. */
export interface VaultContext extends VaultEnvironment {
  readonly limits: VaultLimits;
  readonly vaultId: string;
  readonly keys: KeyRing;
  readonly bufferPool: BufferPool;
  readonly readPriority: ReadPriority;
}

export function createVaultContext(
  { storage, sodium, limits: limitOverrides }: VaultEnvironment,
  vaultId: string,
  keys: KeyRing,
): VaultContext {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const bufferPool = new BufferPool(limits.chunkBytes + MESSAGE_OVERHEAD_BYTES);
  return { storage, sodium, limits, vaultId, keys, bufferPool, readPriority: new ReadPriority() };
}
