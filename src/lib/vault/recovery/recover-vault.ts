import { writeKeyRecord } from '../format/header/write-header';
import { rewriteStalePacks } from '../operations/store-packs';
import type { TransferOptions } from '../runtime/vault';
import type { VaultCore } from '../runtime/vault-core';
import { cleanUpOrphans } from './clean-up-orphans';

export async function restoreKeyRecords(core: VaultCore): Promise<void> {
  await writeKeyRecord(core.context, core.keyRecord, core.outdatedKeyRecordFiles);
  core.outdatedKeyRecordFiles = [];
}

/** Completes whatever a crash or a failed write interrupted. Call within the writer queue. */
export async function recoverVault(
  core: VaultCore,
  firstDirectoryIndex = core.store.index.properties.cleanDirectoryCount,
  options?: TransferOptions,
): Promise<void> {
  core.isRecoveryDue = false;
  await core.requestRecoveryOnFailure(async () => {
    await restoreKeyRecords(core);
    await core.store.repairSlots();
    await cleanUpOrphans(core, firstDirectoryIndex, options);
    await rewriteStalePacks(core);
  });
}
