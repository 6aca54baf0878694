import type { WritableFile } from '../../../../ports/vault-storage';
import { readByteRange, runAndClose } from '../../../byte-io';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, SLOT_FILES, writeZeros, type SlotFile } from '../vault-files';
import { getReserveBytes } from './reserve-space';
import { encodeSnapshot, type EncodedSnapshot } from './slot-encoder';
import type { LayoutPlan } from './slot-layout';

export interface SnapshotWriteOptions {
  /** Gives the file room for the deltas and the reserve, and releases any excess. */
  readonly shouldResize: boolean;
  /** For a slot that may hold format 1 records, which a new root does not make undecryptable. */
  readonly shouldZeroRest: boolean;
}

export async function runWithSlotFiles<Result>(
  { storage }: VaultContext,
  task: (files: Readonly<Record<SlotFile, WritableFile>>) => Promise<Result>,
): Promise<Result> {
  const [firstPath, secondPath] = SLOT_FILES;
  return runAndClose(await storage.openFile(firstPath), async (firstFile) =>
    runAndClose(await storage.openFile(secondPath), (secondFile) =>
      task({ [firstPath]: firstFile, [secondPath]: secondFile }),
    ),
  );
}

/**
 * Encodes `plan`, and extends both slots to hold it and `reserveBytes`. A full drive thus rejects
 * the snapshot before either slot is overwritten.
 */
export function prepareSnapshot(
  context: VaultContext,
  plan: LayoutPlan,
  reserveBytes: number,
): Promise<EncodedSnapshot> {
  return runWithSlotFiles(context, async (files) => {
    // A read ends the task as a timer would, and also completes in the background.
    const endTask = (): Promise<unknown> => readByteRange(files[SLOT_FILES[0]], 0, 1);
    const snapshot = await encodeSnapshot(context, plan, endTask);
    for (const file of Object.values(files)) {
      await writeZeros(file, file.sizeBytes, snapshot.firstDelta.offset + reserveBytes);
      // Also because a killed process may have left the last record in the page cache only.
      await file.syncFile();
    }
    return snapshot;
  });
}

/** The slot may be invalid until this resolves. */
export async function writeSnapshot(
  { storage, limits }: VaultContext,
  path: SlotFile,
  { layout, segmentWrites, rootWrite, endOffset, firstDelta }: EncodedSnapshot,
  { shouldResize, shouldZeroRest }: SnapshotWriteOptions,
): Promise<void> {
  await runAndClose(await storage.openFile(path), async (file) => {
    for (const { offset, bytes } of segmentWrites) await file.writeRange(offset, bytes);
    if (shouldZeroRest) {
      await writeZeros(file, endOffset, file.sizeBytes);
      // Once the new snapshot is valid nothing would zero the old records again, so they go first.
      await file.syncFile();
    }
    if (shouldResize) {
      const sizeBytes =
        firstDelta.offset + limits.deltaBytes + getReserveBytes(layout.index, limits);
      await ignoreStorageError(writeZeros(file, file.sizeBytes, sizeBytes), 'driveFull');
      // The margin keeps an import from releasing and allocating the same space again and again.
      if (file.sizeBytes > sizeBytes + limits.deltaBytes) await file.truncateFile(sizeBytes);
    }
    await file.writeRange(rootWrite.offset, rootWrite.bytes);
    await file.syncFile();
  });
}
