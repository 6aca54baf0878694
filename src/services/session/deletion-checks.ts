import { runAndClose } from '../../lib/byte-io';
import { getErrorCode, recordError } from '../../lib/error-log';
import { locateVault, openBackup } from '../../lib/vault';
import { isInterruption, ServiceError } from '../service-error';
import type { VaultSession } from './vault-session';
import { createLocationSource, type VaultLocation } from './vault-source';

export class DeletionError extends ServiceError<
  | { readonly code: 'stagingFailed'; readonly itemName: string }
  | { readonly code: 'copyIncomplete'; readonly locationLabel: string }
> {}

async function hasEveryItem(
  { vault, platform }: VaultSession,
  location: VaultLocation,
): Promise<boolean> {
  const storage = await locateVault(createLocationSource(platform.volumeMonitor, location).storage);
  return runAndClose(await openBackup(vault, storage, null), async (copy) => {
    await Promise.all([vault.waitUntilLoaded(), copy.waitUntilLoaded()]);
    const { items } = vault.getIndex();
    const copiedItems = items.flatMap(({ id, contentHash }) => {
      const item = copy.getItem(id);
      return item?.contentHash === contentHash ? item : [];
    });
    return (
      copiedItems.length === items.length &&
      (await copy.findIncompleteItems(copiedItems)).length === 0
    );
  });
}

/** The result of a move can wait for days, in which its drive may be lost, erased or changed. */
export async function requireCompleteCopy(
  session: VaultSession,
  location: VaultLocation,
): Promise<void> {
  try {
    if (await hasEveryItem(session, location)) return;
  } catch (error) {
    if (isInterruption(error)) throw error;
    recordError('checkMovedVault', getErrorCode(error));
  }
  throw new DeletionError({ code: 'copyIncomplete', locationLabel: location.label });
}
