import { StorageError } from '../../../../ports/storage-error';
import { runAndClose } from '../../../byte-io';
import type { VaultContext } from '../vault-context';
import { SLOT_FILES, type SlotFile } from '../vault-files';
import { verifySlot, type SlotCursor } from './slot-reader';
import { appendDelta, reserveDeltaSpace, writeSnapshot } from './slot-writer';
import type { Snapshot } from './snapshot';

function getOtherSlot(path: SlotFile): SlotFile {
  return path === SLOT_FILES[0] ? SLOT_FILES[1] : SLOT_FILES[0];
}

/** Orders the writes to the two slots, so that one of them is valid at every moment. */
export class SlotPair {
  private readonly context: VaultContext;
  /** A slot has a cursor only while it is known to hold the index that is in memory. */
  private readonly cursors = new Map<SlotFile, SlotCursor>();

  constructor(context: VaultContext) {
    this.context = context;
  }

  setCursor(path: SlotFile, { deltaOffset, nextDelta }: SlotCursor): void {
    this.cursors.set(path, { deltaOffset, nextDelta });
  }

  invalidateSlot(path: SlotFile): void {
    this.cursors.delete(path);
  }

  getInvalidSlots(): SlotFile[] {
    return SLOT_FILES.filter((path) => !this.cursors.has(path));
  }

  getSizes(): { snapshotBytes: number; deltaBytes: number } {
    const cursors = [...this.cursors.values()];
    return {
      snapshotBytes: Math.max(0, ...cursors.map((cursor) => cursor.deltaOffset)),
      deltaBytes: Math.max(
        0,
        ...cursors.map((cursor) => cursor.nextDelta.offset - cursor.deltaOffset),
      ),
    };
  }

  /** Rewrites the invalid slots. It avoids allocating, because orphan cleanup has yet to run. */
  async repairSlots(snapshot: Snapshot): Promise<void> {
    for (const path of this.getInvalidSlots()) await this.rewriteSlot(path, snapshot, false);
  }

  /** `onDurable` is called once the first slot holds `snapshot`. */
  async rewriteSlots(
    snapshot: Snapshot,
    currentGeneration: number,
    onDurable?: () => void,
  ): Promise<void> {
    let firstPath = this.getInvalidSlots()[0] ?? SLOT_FILES[0];
    if (!(await verifySlot(this.context, getOtherSlot(firstPath), currentGeneration))) {
      firstPath = getOtherSlot(firstPath);
    }
    await this.rewriteSlot(firstPath, snapshot, true, async () => {
      if (await verifySlot(this.context, firstPath, snapshot.generation)) return;
      throw new StorageError('ioError', `${firstPath} does not read back as written`);
    });
    this.invalidateSlot(getOtherSlot(firstPath));
    onDurable?.();
    await this.rewriteSlot(getOtherSlot(firstPath), snapshot, true);
  }

  /**
   * Both slots must be valid. `onDurable` is called once the first slot holds `delta`: from then
   * on the next unlock loads it, even if this rejects.
   */
  async appendToSlots(
    delta: Uint8Array,
    generation: number,
    reserveBytes: number,
    onDurable: () => void,
  ): Promise<void> {
    const { storage } = this.context;
    const firstPath = SLOT_FILES[generation % 2]!;
    const secondPath = getOtherSlot(firstPath);
    await runAndClose(await storage.openFile(firstPath), async (firstFile) =>
      runAndClose(await storage.openFile(secondPath), async (secondFile) => {
        const slots = [
          { path: firstPath, file: firstFile, cursor: this.cursors.get(firstPath)! },
          { path: secondPath, file: secondFile, cursor: this.cursors.get(secondPath)! },
        ];
        // A full drive must reject the commit before either slot has it.
        for (const { file, cursor } of slots) {
          await reserveDeltaSpace(file, cursor, delta, reserveBytes);
        }
        for (const { path, file, cursor } of slots) {
          this.invalidateSlot(path);
          this.setCursor(path, await appendDelta(this.context, file, cursor, delta));
          if (path === firstPath) onDurable();
        }
      }),
    );
  }

  private async rewriteSlot(
    path: SlotFile,
    snapshot: Snapshot,
    shouldResize: boolean,
    verifyWrite?: () => Promise<void>,
  ): Promise<void> {
    // A killed process may have left the other slot's last record in the page cache only.
    const otherFile = await this.context.storage.openFile(getOtherSlot(path));
    await runAndClose(otherFile, () => otherFile.syncFile());
    this.invalidateSlot(path);
    const cursor = await runAndClose(await this.context.storage.openFile(path), (file) =>
      writeSnapshot(this.context, file, snapshot, shouldResize),
    );
    await verifyWrite?.();
    this.setCursor(path, cursor);
  }
}
