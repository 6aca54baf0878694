import { formatUtcDateTime } from '../model/date-time';
import type { DestinationAddress, VaultIndex } from '../model/entities';
import type { IndexChange } from '../model/index-change';
import { getVaultCore } from '../runtime/core-registry';
import type { Vault } from '../runtime/vault';
import { findOwnRecord } from './backup-history';
import { findDestination, listUnverifiedDestinations } from './destination-records';

/**
 * Turns the index of a backup into that of a vault. The retention of Recently deleted starts again,
 * since the items of an old backup would otherwise expire as soon as it is writable.
 */
export function createPromotionChanges(index: VaultIndex, lineageId: string): IndexChange[] {
  const destinations = listUnverifiedDestinations(index);
  const ids = index.items.filter((item) => item.deletedAt !== null).map((item) => item.id);
  return [
    { type: 'updateItems', ids, patch: { deletedAt: formatUtcDateTime(new Date()) } },
    {
      type: 'updateProperties',
      patch: { isBackup: false, lastBackupId: null, clockReadings: [], lineageId, destinations },
    },
  ];
}

/** False for a backup file, a read-only drive, a lost index, and a backup that needs a later release. */
export function canPromoteBackup(vault: Vault): boolean {
  const { isReadOnly, store } = getVaultCore(vault);
  return !isReadOnly && store.isWritable && store.index.properties.isBackup;
}

/** Makes the drive backup at `address` writable. It is then no longer among its own destinations. */
export function promoteBackup(vault: Vault, address?: DestinationAddress): Promise<void> {
  const core = getVaultCore(vault);
  return core.runWrite(
    () => {
      const { index } = core.store;
      const record = findOwnRecord(index);
      const backups = record ? [{ ...record, verified: false, verifyError: 'promoted' }] : [];
      const ownDestination = findDestination(index, { address, previousBackupId: null });
      const destinations = listUnverifiedDestinations(index).filter(
        ({ id }) => id !== ownDestination?.id,
      );
      return core.store.commitChanges([
        ...createPromotionChanges(index, core.createId()),
        { type: 'updateProperties', patch: { destinations } },
        { type: 'putBackups', backups },
      ]);
    },
    { isBackupWrite: true },
  );
}
