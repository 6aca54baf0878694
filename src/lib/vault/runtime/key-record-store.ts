import { isStorageError } from '../../../ports/storage-error';
import { createErrorRecorder, getErrorCode, recordError } from '../../error-log';
import { encodeKeyRecord, type KeyRecord } from '../format/header/key-record';
import { createReplica, deleteReplica, updateReplica } from '../format/header/key-replica';
import type { KeyRecordState } from '../format/header/read-header';
import { writeKeyRecord } from '../format/header/write-header';
import type { VaultContext } from '../format/vault-context';
import { ignoreStorageError, KEY_RECORD_FILES } from '../format/vault-files';
import type { Item } from '../model/entities';

/** The current key record, and its copies on the drive. Call the writing methods in the writer queue. */
export class KeyRecordStore {
  private record: KeyRecord;
  /** Files whose record is missing, damaged, older than `record` or of an earlier format. */
  private readonly outdatedFiles: Set<string>;
  private isReplicaCurrent = false;

  constructor(
    private readonly context: VaultContext,
    { keyRecord, outdatedFiles = [], previousFormatFiles = [] }: KeyRecordState,
  ) {
    this.record = keyRecord;
    // Damaged files first, so that a torn write never hits the only valid copy.
    this.outdatedFiles = new Set([...outdatedFiles, ...previousFormatFiles]);
  }

  getRecord(): KeyRecord {
    return this.record;
  }

  /**
   * Rewrites the outdated copies, and those in `damagedFiles`. This raises the format version, so
   * it precedes every other write.
   */
  async restoreRecords(damagedFiles: readonly string[] = []): Promise<void> {
    for (const path of damagedFiles) this.outdatedFiles.add(path);
    for (const path of [...this.outdatedFiles]) {
      // Only a lost file needs space. On a full drive the others must still be written.
      const write = writeKeyRecord(this.context, this.record, [path]);
      if ((await ignoreStorageError(write, 'driveFull')) !== null) this.outdatedFiles.delete(path);
    }
  }

  /** Updates the replica, or deletes an unfinished one. Call before anything is allocated. */
  async restoreReplica(): Promise<void> {
    const update = updateReplica(this.context, this.record);
    this.isReplicaCurrent = (await ignoreStorageError(update, 'ioError')) ?? false;
  }

  /**
   * Creates the replica once `items` fill enough of the drive to allocate it far from the header.
   * A failure loses nothing, and the next call tries again.
   */
  async createReplicaIfDue(items: readonly Pick<Item, 'sizeBytes'>[]): Promise<void> {
    if (this.isReplicaCurrent) return;
    const { context, record } = this;
    let remainingBytes = context.limits.replicaDistanceBytes;
    if (!items.some((item) => (remainingBytes -= item.sizeBytes) <= 0)) return;
    try {
      if (!(await updateReplica(context, record))) await createReplica(context, record);
      this.isReplicaCurrent = true;
    } catch (error) {
      recordError('createKeyReplica', getErrorCode(error));
    }
  }

  /** Resolves when every copy is synced. */
  async updateRecord(patch: Partial<KeyRecord>): Promise<void> {
    const previousRecord = this.record;
    const record = { ...previousRecord, ...patch, sequence: previousRecord.sequence + 1 };
    // Rejects an out-of-range value before anything is written.
    encodeKeyRecord(this.context.sodium, record);
    const attemptedFiles: string[] = [];
    try {
      // First, so that the previous password opens nothing once the new one applies.
      await this.replaceReplica(record);
      for (const path of KEY_RECORD_FILES) {
        attemptedFiles.unshift(path);
        await writeKeyRecord(this.context, record, [path]);
      }
      this.record = record;
    } catch (error) {
      // The user is told that the change failed, so the previous record is reinstated if the drive
      // still accepts writes, starting with the copy that may be torn.
      this.record = { ...previousRecord, sequence: record.sequence + 1 };
      await this.restoreRecords([...attemptedFiles, ...KEY_RECORD_FILES])
        .then(() => this.restoreReplica())
        .catch(createErrorRecorder('reinstateKeyRecord'));
      throw error;
    }
  }

  /** A replica that cannot be read or written is deleted, and later allocated again. */
  private async replaceReplica(record: KeyRecord): Promise<void> {
    this.isReplicaCurrent = false;
    try {
      this.isReplicaCurrent = await updateReplica(this.context, record);
    } catch (error) {
      if (!isStorageError(error, 'ioError')) throw error;
      await deleteReplica(this.context.storage, record.vaultId);
    }
  }
}
