import type { VaultStorage } from '../../../ports/vault-storage';
import { readHeader, type KeyRecordState, type ReadyHeader } from '../format/header/read-header';
import { readSlotHead } from '../format/index/slot-reader';
import type { Item } from '../model/entities';
import { recoverVault } from '../recovery/recover-vault';
import { VaultCore } from '../runtime/vault-core';
import { isVaultError } from '../model/vault-error';
import { SLOT_FILES } from '../format/vault-files';
import type { DestinationErrorCode } from './backup-error';
import { toBackupKeyRecord } from './source-snapshot';

export interface Destination {
  /** Shares the keys of the source, and so must never be closed. It keeps no file open. */
  readonly core: VaultCore;
  /** Null if the directory holds no vault yet, or an unfinished one. */
  readonly header: ReadyHeader | null;
}

export function createDestinationCore(
  source: VaultCore,
  storage: VaultStorage,
  keyRecordState: KeyRecordState,
): VaultCore {
  return new VaultCore(
    { ...source.context, storage },
    { ...keyRecordState, isReadOnly: false, recoverVault },
  );
}

/** Snapshot ids are random, so a restored vault has a different one. */
async function getSlotIdentity({ context }: VaultCore): Promise<string> {
  const head = await readSlotHead(context, SLOT_FILES[0]);
  return head ? `${head.generation} ${context.sodium.encodeHex(head.nextDelta.snapshotId)}` : '';
}

/**
 * Every attempt is recorded on both sides before it copies. A source that lacks one of them does
 * not descend from what was copied, so a blob that it lacks may never have been deleted.
 */
function isAncestor({ store: backupStore }: VaultCore, { store }: VaultCore): boolean {
  const { properties, backups, items } = backupStore.index;
  const knownIds = new Set<string | null>(store.index.backups.map(({ id }) => id));
  const unknownRecords = backups.filter(({ id }) => !knownIds.has(id));
  if (unknownRecords.length === 0) return knownIds.has(properties.lastBackupId);
  if (!unknownRecords.every((record) => record.isUnrecorded)) return false;
  // A read-only source could not record its attempt.
  const { lineageId, lastBlobSequence = 0 } = store.index.properties;
  const backupSequence = properties.lastBlobSequence ?? 0;
  const isSameLineage =
    lineageId !== undefined &&
    lineageId === properties.lineageId &&
    lastBlobSequence >= backupSequence &&
    // A file manager's copy shares `lineageId`, but gives its own items the same sequence numbers.
    store.index.items.every(
      (item) => item.blobSequence > backupSequence || backupStore.getItem(item.id),
    );
  return isSameLineage || items.every(({ id }) => store.getItem(id));
}

/** The items of the backup that have since been deleted permanently from `source`. */
export function findRemovedItems(source: VaultCore, { core }: Destination): Item[] {
  return core.store.index.items.filter(({ id }) => !source.store.getItem(id));
}

async function loadDestination(
  source: VaultCore,
  storage: VaultStorage,
): Promise<Destination | DestinationErrorCode> {
  const header = await readHeader({ ...source.context, storage });
  if (header.state === 'absent') {
    const keyRecord = toBackupKeyRecord(source.keyRecords.getRecord());
    return { core: createDestinationCore(source, storage, { keyRecord }), header: null };
  }
  if (header.state === 'erasing') return 'unreadable';
  if (header.keyRecord.vaultId !== source.context.vaultId) return 'otherVault';

  const core = createDestinationCore(source, storage, header);
  await core.startLoading();
  await core.waitUntilLoaded();
  const { properties } = core.store.index;
  const isSource =
    properties.isBackup === source.store.index.properties.isBackup &&
    (await getSlotIdentity(core)) === (await getSlotIdentity(source));
  if (isSource) return 'source';
  if (!properties.isBackup) return 'notBackup';
  if (!core.store.isWritable) return 'newerVersion';
  return isAncestor(core, source) ? { core, header } : 'unknownHistory';
}

/** Writes nothing. The index of `source` must be loaded. */
export function openDestination(
  source: VaultCore,
  storage: VaultStorage,
): Promise<Destination | DestinationErrorCode> {
  return loadDestination(source, storage).catch((error: unknown) => {
    if (isVaultError(error, 'keyRecordsLost', 'indexDamaged')) return 'unreadable';
    if (isVaultError(error, 'unsupportedVersion')) return 'newerVersion';
    throw error;
  });
}
