import { rewriteStalePacks } from '../operations/store-packs';
import type { TransferOptions } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { cleanUpOrphans } from './clean-up-orphans';

/** Completes whatever a crash or a failed write interrupted. Call within the writer queue. */
export async function recoverVault(
  core: VaultCore,
  firstDirectoryIndex = core.store.index.properties.cleanDirectoryCount,
  options?: TransferOptions,
): Promise<void> {
  await core.runRecovery(async () => {
    await core.keyRecords.restoreReplica();
    await core.keyRecords.restoreRecords();
    await core.store.repairSlots();
    await cleanUpOrphans(core, firstDirectoryIndex, options);
    await rewriteStalePacks(core);
    await core.keyRecords.createReplicaIfDue(core.store.index.items);
  });
}
