import {
  findLatestVerifiedRecord,
  formatUtcDateTime,
  type BackupRecord,
  type Item,
  type ItemChange,
  type Vault,
} from '../../lib/vault';
import { defineSessionState } from '../session/session-state';
import { createStore, type ReadonlyStore } from '../store';

/** The number of items that have no verified backup. Too low while loading; null if loading failed. */
function trackUnprotectedCount(vault: Vault): ReadonlyStore<number | null> {
  const store = createStore<number | null>(null);
  let record: BackupRecord | null | undefined;
  let backupTime = '';
  let olderCount = 0;
  let newerCount = 0;

  /** Indexed and on local variables, since it passes over the whole index without a JIT. */
  function countItems(items: readonly Item[], increment: number): void {
    const time = backupTime;
    let olderItemCount = 0;
    let newerItemCount = 0;
    for (let index = 0; index < items.length; index++) {
      const item = items[index]!;
      if (item.addedAt <= time) olderItemCount++;
      else if (item.deletedAt === null) newerItemCount++;
    }
    olderCount += increment * olderItemCount;
    newerCount += increment * newerItemCount;
  }

  function updateCount(itemChanges: readonly ItemChange[] | null): void {
    if (['damaged', 'failed'].includes(vault.getLoadState())) return store.setState(null);
    const { items, backups } = vault.getIndex();
    const latestRecord = findLatestVerifiedRecord(backups);
    if (itemChanges && latestRecord === record) {
      for (const { before, after } of itemChanges) {
        if (before) countItems([before], -1);
        if (after) countItems([after], 1);
      }
    } else {
      record = latestRecord;
      backupTime = record ? formatUtcDateTime(new Date(record.createdAt)) : '';
      olderCount = newerCount = 0;
      countItems(items, 1);
    }
    // An item can be committed after a backup that started later than its `addedAt`.
    store.setState(newerCount + Math.max(0, olderCount - (record?.itemCount ?? 0)));
  }

  vault.subscribe(updateCount);
  updateCount(null);
  return store;
}

export const getUnprotectedCountStore = defineSessionState(({ vault }) =>
  trackUnprotectedCount(vault),
);
