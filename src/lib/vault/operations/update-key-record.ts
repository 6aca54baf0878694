import { encodeKeyRecord, type KeyRecord } from '../format/header/key-record';
import { writeKeyRecord } from '../format/header/write-header';
import { restoreKeyRecords } from '../recovery/recover-vault';
import type { VaultCore } from '../runtime/vault-core';
import { ignoreStorageError, KEY_RECORD_FILES } from '../format/vault-files';

/** Resolves when all three copies are synced. Call within `runWrite`. */
export async function updateKeyRecord(core: VaultCore, patch: Partial<KeyRecord>): Promise<void> {
  const previousRecord = core.keyRecord;
  const record = { ...previousRecord, ...patch, sequence: previousRecord.sequence + 1 };
  // Rejects an out-of-range value before anything is written.
  encodeKeyRecord(core.context.sodium, record);
  const attemptedFiles: string[] = [];
  try {
    for (const path of KEY_RECORD_FILES) {
      attemptedFiles.unshift(path);
      await writeKeyRecord(core.context, record, [path]);
    }
    core.keyRecord = record;
  } catch (error) {
    // The user is told that the change failed, so the previous record is reinstated if the drive
    // still accepts writes, starting with the copy that may be torn.
    core.keyRecord = { ...previousRecord, sequence: record.sequence + 1 };
    core.outdatedKeyRecordFiles = [...new Set([...attemptedFiles, ...KEY_RECORD_FILES])];
    core.isRecoveryDue = true;
    await ignoreStorageError(restoreKeyRecords(core));
    throw error;
  }
}
