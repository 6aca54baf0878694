import { INDEX_SCHEMA, type IndexSchema } from '../model/index-schema';
import { BufferPool } from './blob/buffer-pool';
import { MESSAGE_OVERHEAD_BYTES, type KeyRing } from './crypto/key-ring';
import { ReadPriority } from './read-priority';
import { DEFAULT_LIMITS, type VaultEnvironment, type VaultLimits } from './vault-environment';

/** What reading or writing any encrypted file of one vault requires. */
export interface VaultContext extends VaultEnvironment {
  readonly limits: VaultLimits;
  readonly indexSchema: IndexSchema;
  readonly vaultId: string;
  readonly keys: KeyRing;
  readonly bufferPool: BufferPool;
  readonly readPriority: ReadPriority;
}

export function createVaultContext(
  { storage, sodium, limits: limitOverrides, indexSchema = INDEX_SCHEMA }: VaultEnvironment,
  vaultId: string,
  keys: KeyRing,
): VaultContext {
  const limits = { ...DEFAULT_LIMITS, ...limitOverrides };
  const bufferPool = new BufferPool(limits.chunkBytes + MESSAGE_OVERHEAD_BYTES);
  const readPriority = new ReadPriority();
  return { storage, sodium, limits, indexSchema, vaultId, keys, bufferPool, readPriority };
}
