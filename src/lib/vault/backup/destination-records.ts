import type {
  BackupRecord,
  DestinationAddress,
  DestinationLocation,
  DestinationRecord,
  Item,
  VaultIndex,
  VerifyErrorCode,
} from '../model/entities';
import type { IndexEdit } from '../model/index-change';
import type { Vault } from '../runtime/vault';
import { commitIfWritable } from './backup-history';

/** The records are loaded before the first screen, so their size is bounded. */
const MAX_MISSING_ITEM_COUNT = 100;
const MAX_FILE_COUNT_PER_LOCATION = 3;

const NO_DESTINATIONS: readonly DestinationRecord[] = [];

const UNVERIFIED = {
  verifiedAt: null,
  verifyError: null,
  endSequence: 0,
  missingItemIds: [],
  pendingCheck: null,
} as const satisfies Partial<DestinationRecord>;

/** What identifies a destination's record. */
export interface DestinationKey {
  /** Without it, an existing record is updated and none is added. */
  readonly address?: DestinationAddress;
  /** The `lastBackupId` that the backup had before this operation. */
  readonly previousBackupId: string | null;
}

export interface VerificationEvidence extends DestinationKey {
  readonly backupId: string | null;
  /** Saved in the same commit. */
  readonly historyRecord?: BackupRecord;
  readonly itemCount: number;
  readonly verifyError: DestinationRecord['verifyError'];
  /** Whether the backup has an intact copy of an item of the vault. */
  readonly holdsItem: (item: Item) => boolean;
  readonly pendingCheck?: DestinationRecord['pendingCheck'];
}

export function listDestinations({ properties }: VaultIndex): readonly DestinationRecord[] {
  return properties.destinations ?? NO_DESTINATIONS;
}

/** Whether the destination had an intact copy of `item` at its last verification. */
export function isItemHeld(record: DestinationRecord, item: Item): boolean {
  return item.blobSequence < record.endSequence && !record.missingItemIds.includes(item.id);
}

/** False if the destination would be lost with the vault. A null `volumeId` is the phone. */
export function isSecondCopy(
  { location }: DestinationAddress,
  vaultLocation: DestinationLocation | undefined,
): boolean {
  if (location.kind === 'computer') return !location.isVaultDevice;
  return location.volumeId !== vaultLocation?.volumeId;
}

function hasSameAddress(left: DestinationAddress, right: DestinationAddress): boolean {
  return left.location.uri === right.location.uri && left.name === right.name;
}

/** One directory has several addresses: through another grant, and on a computer. */
function matchesKey(record: DestinationRecord, key: DestinationKey): boolean {
  const { address, previousBackupId } = key;
  if (address && hasSameAddress(address, record)) return true;
  if (previousBackupId === null || previousBackupId !== record.backupId) return false;
  return (
    !address ||
    [address, record].some(({ location }) => location.kind === 'computer') ||
    address.location.volumeId === record.location.volumeId
  );
}

export function findDestination(
  index: VaultIndex,
  key: DestinationKey,
): DestinationRecord | undefined {
  return listDestinations(index).find((record) => matchesKey(record, key));
}

function createDestinationsEdit(destinations: readonly DestinationRecord[]): IndexEdit {
  return { type: 'updateProperties', patch: { destinations } };
}

function createRecordEdits(
  vault: Vault,
  key: DestinationKey,
  patch: Partial<DestinationRecord>,
  historyRecord: BackupRecord | undefined,
): IndexEdit[] {
  const index = vault.getIndex();
  const edits: IndexEdit[] = historyRecord
    ? [{ type: 'putBackups', backups: [historyRecord] }]
    : [];
  const previousRecord = findDestination(index, key);
  const address = key.address ?? previousRecord;
  if (!address) return edits;

  const newRecord = { ...UNVERIFIED, id: vault.createId(), backupId: null, itemCount: 0 };
  // Another address may be that of a copy, about which the earlier verification proves nothing.
  const isMoved = previousRecord && !hasSameAddress(previousRecord, address);
  const records = listDestinations(index)
    .filter((record) => !matchesKey(record, key))
    .concat({ ...newRecord, ...previousRecord, ...(isMoved && UNVERIFIED), ...address, ...patch });
  const droppedRecords = records
    .filter(({ target, location }) => target === 'file' && location.uri === address.location.uri)
    .slice(0, -MAX_FILE_COUNT_PER_LOCATION);
  return [
    ...edits,
    createDestinationsEdit(records.filter((record) => !droppedRecords.includes(record))),
  ];
}

/**
 * Records a backup that is not verified yet. An existing backup stays whole while it is updated, so
 * it keeps counting. Returns false on a drive that refuses writes.
 */
export function recordAttempt(
  vault: Vault,
  key: DestinationKey,
  historyRecord: BackupRecord,
): Promise<boolean> {
  const { id: backupId, itemCount } = historyRecord;
  const patch = key.previousBackupId === null ? { ...UNVERIFIED, backupId, itemCount } : {};
  return commitIfWritable(vault, () => createRecordEdits(vault, key, patch, historyRecord));
}

/** With too many missing items to list, it claims only the items that precede the rest of them. */
export function measureCoverage(
  items: readonly Item[],
  holdsItem: (item: Item) => boolean,
): Pick<DestinationRecord, 'endSequence' | 'missingItemIds'> {
  let endSequence = 0;
  const absentItems: Item[] = [];
  for (const item of items) {
    if (!holdsItem(item)) absentItems.push(item);
    else if (item.blobSequence >= endSequence) endSequence = item.blobSequence + 1;
  }
  const isBelowEnd = (item: Item): boolean => item.blobSequence < endSequence;
  const missingItems = absentItems
    .filter(isBelowEnd)
    .sort((left, right) => left.blobSequence - right.blobSequence);
  endSequence = missingItems[MAX_MISSING_ITEM_COUNT]?.blobSequence ?? endSequence;
  return { endSequence, missingItemIds: missingItems.filter(isBelowEnd).map(({ id }) => id) };
}

/** Replaces what `vault` knows of a destination. Returns false on a drive that refuses writes. */
export function recordVerification(vault: Vault, evidence: VerificationEvidence): Promise<boolean> {
  const { backupId, itemCount, verifyError, pendingCheck = null } = evidence;
  // An item that is committed meanwhile has a higher `blobSequence` than any of these.
  const coverage = measureCoverage(vault.getIndex().items, evidence.holdsItem);
  const verifiedAt = new Date().toISOString();
  const patch = { ...coverage, backupId, itemCount, verifiedAt, verifyError, pendingCheck };
  return commitIfWritable(vault, () =>
    createRecordEdits(vault, evidence, patch, evidence.historyRecord),
  );
}

/** Marks the destination at `address`, if one is recorded there, as holding nothing. */
export async function recordFailure(
  vault: Vault,
  address: DestinationAddress,
  verifyError: VerifyErrorCode,
): Promise<void> {
  const key = { address, previousBackupId: null };
  const destination = findDestination(vault.getIndex(), key);
  if (!destination) return;
  const { backupId, itemCount } = destination;
  const record = vault.getIndex().backups.find(({ id }) => id === backupId);
  await recordVerification(vault, {
    ...key,
    backupId,
    historyRecord: record && { ...record, verified: false, verifyError },
    itemCount,
    verifyError,
    holdsItem: () => false,
  });
}

/** Writes nothing to the backup. */
export function forgetDestination(vault: Vault, destinationId: string): Promise<void> {
  return vault.commitEdits((index) => [
    createDestinationsEdit(listDestinations(index).filter(({ id }) => id !== destinationId)),
  ]);
}

/** For an index from a backup: its destinations may have changed since it was written. */
export function listUnverifiedDestinations(index: VaultIndex): DestinationRecord[] {
  return listDestinations(index).map((record) => ({ ...record, ...UNVERIFIED }));
}
