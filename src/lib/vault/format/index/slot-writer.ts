import type { WritableFile } from '../../../../ports/vault-storage';
import { readByteRange, runAndClose } from '../../../byte-io';
import { endTaskWithRead } from '../drive-steps';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, SLOT_FILES, writeZeros, type SlotFile } from '../vault-files';
import { getReserveBytes } from './reserve-space';
import { encodeSnapshot, type EncodedSnapshot } from './slot-encoder';
import type { LayoutPlan } from './slot-layout';
import { ROOT_SECTOR_BYTES, SNAPSHOT_ID_OFFSET } from './slot-record';

const COPY_CHUNK_BYTES = 1024 * 1024;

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
    const snapshot = await encodeSnapshot(context, plan, () =>
      endTaskWithRead(files[SLOT_FILES[0]]),
    );
    for (const file of Object.values(files)) {
      await writeZeros(file, file.sizeBytes, snapshot.firstDelta.offset + reserveBytes);
      // Also because a killed process may have left the last record in the page cache only.
      await file.syncFile();
    }
    return snapshot;
  });
}

/** Call before writing the root: once the slot is valid, nothing would zero old records again. */
async function zeroRest(file: WritableFile, offset: number): Promise<void> {
  await writeZeros(file, offset, file.sizeBytes);
  await file.syncFile();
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
    if (shouldZeroRest) await zeroRest(file, endOffset);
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

/** Makes `targetPath` a mirror of the valid slot `sourcePath`, whose records end by `endOffset`. */
export function copySlot(
  context: VaultContext,
  sourcePath: SlotFile,
  targetPath: SlotFile,
  endOffset: number,
): Promise<void> {
  return runWithSlotFiles(context, async ({ [sourcePath]: source, [targetPath]: target }) => {
    const copyRange = async (offset: number, length: number): Promise<void> =>
      target.writeRange(offset, await readByteRange(source, offset, length));
    const sizeBytes = Math.min(endOffset, source.sizeBytes);
    // A killed process may have left the last record in the page cache only.
    await source.syncFile();
    await writeZeros(target, target.sizeBytes, sizeBytes);
    const startOffset = SNAPSHOT_ID_OFFSET + ROOT_SECTOR_BYTES;
    for (let offset = startOffset; offset < sizeBytes; offset += COPY_CHUNK_BYTES) {
      await copyRange(offset, Math.min(COPY_CHUNK_BYTES, sizeBytes - offset));
    }
    await zeroRest(target, sizeBytes);
    await copyRange(SNAPSHOT_ID_OFFSET, ROOT_SECTOR_BYTES);
    await target.syncFile();
  });
}
