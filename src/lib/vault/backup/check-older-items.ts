import { createErrorRecorder } from '../../error-log';
import { findDamagedItems, type CheckOptions } from '../maintenance/check-vault';
import { createPhaseContext } from '../maintenance/task-context';
import type { DestinationRecord, Item } from '../model/entities';
import { isVaultError } from '../model/vault-error';
import type { Vault } from '../runtime/vault';

type PendingCheck = DestinationRecord['pendingCheck'];

/** What the next backup reads again if this one cannot save its position, as at an unplug. */
const SAVE_INTERVAL_BYTES = 1024 ** 3;

/**
 * Decrypts the `items` that an earlier run has verified, starting with those that the last one did
 * not reach, and returns the damaged ones. `saveProgress` is called before the first item, at
 * intervals, at the first damage, and when the check is interrupted.
 */
export async function checkOlderItems(
  backup: Vault,
  items: readonly Item[],
  { endSequence, pendingCheck }: DestinationRecord,
  options: CheckOptions,
  saveProgress: (damagedItems: readonly Item[], pendingCheck: PendingCheck) => Promise<void>,
): Promise<Item[]> {
  const overdueItems = new Set(
    pendingCheck &&
      items
        .filter((item) => item.blobSequence < pendingCheck.endSequence)
        .slice(-pendingCheck.itemCount),
  );
  const isDue = (item: Item): boolean => !options.verifiedBlobIds?.has(item.blobId);
  const otherItems = items.filter((item) => !overdueItems.has(item) && isDue(item));
  const queue = [...overdueItems].filter(isDue).concat(otherItems);

  const damagedItems: Item[] = [];
  let remainingCount = queue.length;
  let unsavedBytes = 0;
  let saving = Promise.resolve();

  function getPendingCheck(): PendingCheck {
    if (pendingCheck && remainingCount > otherItems.length)
      return { ...pendingCheck, itemCount: remainingCount - otherItems.length };
    const nextItem = queue[queue.length - remainingCount];
    return nextItem ? { endSequence, itemCount: items.length - items.indexOf(nextItem) } : null;
  }

  function scheduleSave(): void {
    unsavedBytes = 0;
    saving = saving
      .then(() => saveProgress([...damagedItems], getPendingCheck()))
      .catch((error: unknown) => {
        if (!isVaultError(error, 'locked')) createErrorRecorder('saveCheckProgress')(error);
      });
  }

  function onItemChecked(item: Item, isIntact: boolean): void {
    options.onItemChecked?.(item, isIntact);
    remainingCount--;
    unsavedBytes += item.sizeBytes;
    if (!isIntact) damagedItems.push(item);
    if (unsavedBytes >= SAVE_INTERVAL_BYTES || damagedItems[0] === item) scheduleSave();
  }

  await saveProgress([], getPendingCheck());
  try {
    const context = createPhaseContext(options, 'checkingOlderFiles');
    return await findDamagedItems(backup, queue, { ...context, onItemChecked });
  } catch (error) {
    scheduleSave();
    throw error;
  } finally {
    await saving;
  }
}
