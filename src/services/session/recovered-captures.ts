// A capture that waits on the phone moves into whichever copy of its vault is unlocked next, and a
// copy has to be unlocked to be deleted. A deletion therefore first stages such captures again.
import { createReaderStream, runAndClose } from '../../lib/byte-io';
import { ignoreStorageError, parseBlobEntry } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import { startCaptureRecovery } from '../capture/capture-recovery';
import { listVaultRecordings } from '../capture/recover-captures';
import { isInterruption } from '../service-error';
import { DeletionError } from './deletion-checks';
import { addRecoveredCaptures, type DeviceSettingsStore } from './device-settings';
import type { VaultSession } from './vault-session';

async function listPendingItemIds(platform: Platform, vaultId: string): Promise<string[]> {
  const entries = await ignoreStorageError(platform.stagingStorage.listFiles(vaultId), 'notFound');
  const recordings = await listVaultRecordings(platform.tempFileStore, vaultId);
  return [
    ...(entries ?? []).flatMap((entry) => parseBlobEntry(entry)?.id ?? []),
    ...recordings.map(({ capture }) => capture.itemId),
  ];
}

/** Call before the session of the copy at `locationUri` starts. */
export async function recordPendingCaptures(
  platform: Platform,
  settings: DeviceSettingsStore,
  vaultId: string,
  locationUri: string,
): Promise<void> {
  const itemIds = await listPendingItemIds(platform, vaultId);
  if (itemIds.length === 0) return;
  await settings.updateOptimistically(addRecoveredCaptures(locationUri, itemIds));
}

/** An item keeps its id, so a copy that already holds it does not get it twice. */
export async function stageRecoveredCaptures(
  session: VaultSession,
  settings: DeviceSettingsStore,
  locationUri: string,
): Promise<void> {
  const { platform, vault } = session;
  const { recoveredCaptures } = settings.getState();
  const itemIds = recoveredCaptures.find((entry) => entry.locationUri === locationUri)?.itemIds;
  if (!itemIds) return;
  // A running recovery would delete the files that are listed as pending below.
  await startCaptureRecovery(session);
  const pendingIds = new Set(await listPendingItemIds(platform, vault.vaultId));
  for (const id of itemIds.filter((itemId) => !pendingIds.has(itemId))) {
    const item = vault.getItem(id);
    if (item?.deletedAt !== null) continue;
    try {
      await runAndClose(createReaderStream(await vault.openItem(item)), (content) =>
        vault.stageItem(platform.stagingStorage, {
          id,
          metadata: item,
          folderId: item.folderId,
          content,
        }),
      );
    } catch (cause) {
      if (isInterruption(cause)) throw cause;
      throw new DeletionError({ code: 'stagingFailed', itemName: item.name }, { cause });
    }
  }
}
