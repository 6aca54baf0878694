import { readByteRange, runAndClose } from '../../byte-io';
import { writeKeyRecord, writeStatus } from '../header/write-header';
import { verifySlot } from '../index/slot-reader';
import type { VaultCore } from '../vault-core';
import {
  BLOCK_BYTES,
  HEADER_FILE,
  ignoreStorageError,
  KEY_RECORD_FILES,
  SLOT_FILES,
  writeZeros,
} from '../vault-files';

/**
 * Overwrites the parts of `header` and the slots that give `ioError`, which makes a drive replace
 * their sectors, so that a writable unlock can restore them. `core` is a read-only unlock of the
 * vault. Only Repair may call this: otherwise an I/O error is no evidence of damage.
 */
export function clearUnreadableFiles(core: VaultCore): Promise<void> {
  return core.runExclusive(async () => {
    const { context, store } = core;
    const { storage, vaultId } = context;
    for (const path of KEY_RECORD_FILES) {
      const reading = storage
        .readFile(path)
        .then((file) => runAndClose(file, () => readByteRange(file, 0, 2 * BLOCK_BYTES)));
      if (await ignoreStorageError(reading, 'ioError', 'notFound')) continue;
      await writeKeyRecord(context, core.keyRecord, [path]);
      if (path === HEADER_FILE)
        await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId });
    }

    const results: (boolean | null)[] = [];
    for (const path of SLOT_FILES) {
      const verification = verifySlot(context, path, store.index.generation);
      results.push(await ignoreStorageError(verification, 'ioError'));
    }
    const unreadablePath = SLOT_FILES[results.indexOf(null)];
    if (!unreadablePath || !results.includes(true)) return;
    await runAndClose(await storage.openFile(unreadablePath), async (file) => {
      await writeZeros(file, BLOCK_BYTES, file.sizeBytes);
      await file.syncFile();
    });
  });
}
