import { isStorageError, type StorageError } from '../../../../ports/storage-error';
import type { VaultStorage } from '../../../../ports/vault-storage';
import type { VaultEnvironment } from '../vault-environment';
import { VaultError } from '../../model/vault-error';
import {
  BLOBS_DIRECTORY,
  BLOCK_BYTES,
  isOverflowDirectory,
  KEY_RECORD_FILES,
  listOptionalDirectory,
  parseBlobEntry,
  readFileStart,
} from '../vault-files';
import { decodeKeyRecord, encodeKeyRecord, isPreviousFormat, type KeyRecord } from './key-record';
import { findReplica } from './key-replica';
import { decodeStatusBlock } from './status-block';

export interface KeyRecordState {
  readonly keyRecord: KeyRecord;
  /** Files whose copy of `keyRecord` is missing, damaged or older. */
  readonly outdatedFiles?: readonly string[];
  /** Files whose record has an earlier `formatVersion`, which is not damage. */
  readonly previousFormatFiles?: readonly string[];
}

export interface ReadyHeader extends Required<KeyRecordState> {
  readonly state: 'ready';
  readonly failedAttempts: number;
  readonly isStatusValid: boolean;
}

export type HeaderState =
  | { readonly state: 'absent' }
  | { readonly state: 'erasing'; readonly vaultId: string }
  | ReadyHeader;

const HEADER_BYTES = 2 * BLOCK_BYTES;

/** The highest sequence among the records of the vault that most of the files belong to. */
function selectKeyRecord(records: KeyRecord[]): KeyRecord | undefined {
  const countCopies = ({ vaultId }: KeyRecord): number =>
    records.filter((record) => record.vaultId === vaultId).length;
  return [...records].sort(
    (left, right) => countCopies(right) - countCopies(left) || right.sequence - left.sequence,
  )[0];
}

async function hasBlobs(storage: VaultStorage, directoryPath = BLOBS_DIRECTORY): Promise<boolean> {
  const entries = await listOptionalDirectory(storage, directoryPath);
  if (entries.some(parseBlobEntry)) return true;
  for (const entry of entries.filter(isOverflowDirectory)) {
    if (await hasBlobs(storage, `${directoryPath}/${entry.name}`)) return true;
  }
  return false;
}

/**
 * An `ioError` is not evidence of damage, so it rejects. A caller that will write nothing may
 * set `isReadOnly` to use the remaining files instead.
 */
export async function readHeader(
  { storage, sodium }: VaultEnvironment,
  isReadOnly = false,
): Promise<HeaderState> {
  let ioError: StorageError | undefined;
  const fileStarts: (Uint8Array | null)[] = [];
  for (const path of KEY_RECORD_FILES) {
    try {
      // One byte more than a header has tells it from a longer foreign file.
      fileStarts.push(await readFileStart(storage, path, HEADER_BYTES + 1));
    } catch (error) {
      if (!isReadOnly || !isStorageError(error, 'ioError')) throw error;
      ioError = error;
      fileStarts.push(null);
    }
  }
  const [header, ...slots] = fileStarts;
  const firstBlocks = fileStarts.map((bytes) => bytes?.subarray(0, BLOCK_BYTES));
  const records = firstBlocks.map((block) => (block ? decodeKeyRecord(sodium, block) : null));
  const keyRecord = selectKeyRecord(records.filter((record) => record !== null));
  const status = header && decodeStatusBlock(sodium, header.subarray(BLOCK_BYTES, HEADER_BYTES));

  // A vault with a key and content is never treated as unfinished, whatever its status block says.
  if (status?.state === 'creating' && ((!keyRecord && !ioError) || !(await hasBlobs(storage)))) {
    return { state: 'absent' };
  }

  const describeVault = (keyRecord: KeyRecord): HeaderState => {
    const ownStatus = status?.vaultId === keyRecord.vaultId ? status : null;
    // Nothing sets `erasing` while erase is off, so that status is stray and must delete nothing.
    if (ownStatus?.state === 'erasing' && keyRecord.eraseThreshold !== null) {
      return { state: 'erasing', vaultId: keyRecord.vaultId };
    }
    const encodeRecord = (record?: KeyRecord | null): string =>
      record ? sodium.encodeHex(encodeKeyRecord(sodium, record)) : '';
    const expectedRecord = encodeRecord(keyRecord);
    return {
      state: 'ready',
      keyRecord,
      failedAttempts: ownStatus?.failedAttempts ?? 0,
      isStatusValid: ownStatus?.state === 'ready',
      outdatedFiles: KEY_RECORD_FILES.filter(
        (_, fileIndex) => encodeRecord(records[fileIndex]) !== expectedRecord,
      ),
      previousFormatFiles: KEY_RECORD_FILES.filter(
        (_, fileIndex) => records[fileIndex] && isPreviousFormat(firstBlocks[fileIndex]!),
      ),
    };
  };
  if (keyRecord) return describeVault(keyRecord);

  // Erase puts its status block in place of each key record, in case a deletion is undone.
  const eraseStatus = [
    status,
    ...firstBlocks.map((block) => block && decodeStatusBlock(sodium, block)),
  ].find((candidate) => candidate?.state === 'erasing');
  if (eraseStatus) {
    if (ioError) throw ioError;
    return { state: 'erasing', vaultId: eraseStatus.vaultId };
  }

  const hasOtherFiles = slots.some(Boolean) || (header?.length ?? 0) > HEADER_BYTES;
  if (!ioError && !hasOtherFiles && !(await hasBlobs(storage))) return { state: 'absent' };
  const replica = await findReplica({ storage, sodium }, status?.vaultId);
  if (replica) return describeVault(replica);
  throw ioError ?? new VaultError('keyRecordsLost', 'no copy of the key record is valid');
}
