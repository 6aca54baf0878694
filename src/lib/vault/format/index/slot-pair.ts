import { StorageError } from '../../../../ports/storage-error';
import type { VaultIndex } from '../../model/entities';
import { runStepsWithReads } from '../drive-steps';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, SLOT_FILES, writeZeros, type SlotFile } from '../vault-files';
import type { LoadedIndex } from './load-index';
import { isSortDue, planCompaction } from './plan-compaction';
import { getReserveBytes } from './reserve-space';
import {
  planPackedLayout,
  planSortedLayout,
  type LayoutPlan,
  type SlotLayout,
} from './slot-layout';
import { getOtherSlot } from './slot-head';
import { verifySlot } from './slot-reader';
import { encryptRecord, getNextDeltaPosition, type RecordPosition } from './slot-record';
import { copySlot, prepareSnapshot, runWithSlotFiles, writeSnapshot } from './slot-writer';

/** What every current slot holds. */
interface SlotContents {
  readonly layout: SlotLayout;
  readonly generation: number;
  readonly deltaOffset: number;
  readonly nextDelta: RecordPosition;
  /** Set for format 1, and for a root with lower versions than this release writes. */
  readonly isUpgradeDue?: boolean;
  /** Set if a rewrite is known to free no space but that of the deltas. */
  readonly isPacked?: boolean;
}

interface ReplaceOptions {
  readonly shouldResize: boolean;
  /** Called once the first slot holds the snapshot. */
  readonly onDurable?: () => void;
}

/** Gives both slots the same writes, in an order that leaves one of them valid at every moment. */
export class SlotPair {
  private contents: SlotContents | undefined;
  /** The slots that hold `contents`, each with the key ids of its authenticated tables. */
  private readonly currentSlots = new Map<SlotFile, Set<string>>();
  private unverifiedSlots: readonly SlotFile[] = [];

  constructor(
    private readonly context: VaultContext,
    loadedIndex?: LoadedIndex,
  ) {
    if (!loadedIndex) return;
    const { layout, isMirrored, isMirrorVerified, index } = loadedIndex;
    const { path, snapshot, generation, nextDelta } = loadedIndex.head;
    const isUpgradeDue =
      snapshot.compatibility.minReaderVersion < index.compatibility.minReaderVersion ||
      snapshot.compatibility.minWriterVersion < index.compatibility.minWriterVersion;
    const deltaOffset = snapshot.firstDelta.offset;
    this.contents = { layout, generation, deltaOffset, nextDelta, isUpgradeDue };
    const keyIds = layout.tableSegments.flatMap(({ extent }) => extent?.keyId ?? []);
    this.currentSlots.set(path, new Set(keyIds));
    if (!isMirrored || isUpgradeDue) return;
    this.currentSlots.set(getOtherSlot(path), new Set(isMirrorVerified ? keyIds : []));
    if (!isMirrorVerified) this.unverifiedSlots = [getOtherSlot(path)];
  }

  getDeltaBytes(): number {
    return this.contents ? this.contents.nextDelta.offset - this.contents.deltaOffset : 0;
  }

  isSortDue(index: VaultIndex): boolean {
    return this.contents !== undefined && isSortDue(this.context, index, this.contents.layout);
  }

  canFreeSpace(): boolean {
    return this.isMirrored() && (this.getDeltaBytes() > 0 || !this.contents?.isPacked);
  }

  requestVerification(): void {
    this.unverifiedSlots = SLOT_FILES;
    this.currentSlots.forEach((keyIds) => keyIds.clear());
  }

  /**
   * Copies a valid slot over one that is damaged or behind. Without a valid slot, or for an
   * upgrade, it rewrites both. It avoids allocating, because orphan cleanup has yet to run.
   */
  async repairSlots(index: VaultIndex): Promise<void> {
    for (const path of this.unverifiedSlots) await this.verifyCurrentSlot(path);
    this.unverifiedSlots = [];
    if (this.isMirrored()) return;
    const { context, contents } = this;
    if (contents && !contents.isUpgradeDue) {
      const targetPath = await this.chooseFirstSlot(false);
      if (this.currentSlots.size > 0) {
        await copySlot(context, getOtherSlot(targetPath), targetPath, contents.nextDelta.offset);
        this.currentSlots.set(targetPath, new Set());
        return;
      }
    }
    const plan = contents?.isUpgradeDue ? planSortedLayout(context, index) : null;
    await this.replaceSnapshot(index, plan, { shouldResize: false });
  }

  /** Moves the deltas into the snapshot. Call `repairSlots` first. */
  async compactSlots(index: VaultIndex, isAfterDeletion: boolean): Promise<void> {
    const planning = planCompaction(this.context, index, this.contents!.layout, isAfterDeletion);
    const plan = await runStepsWithReads(this.context.storage, planning);
    await this.replaceSnapshot(index, plan, { shouldResize: true });
  }

  /** Leaves as much room for deltas as the files allow. */
  async packSlots(index: VaultIndex): Promise<void> {
    await this.replaceSnapshot(index, null, { shouldResize: true });
  }

  async rewriteSlots(index: VaultIndex, onDurable?: () => void): Promise<void> {
    const plan = planSortedLayout(this.context, index);
    await this.replaceSnapshot(index, plan, { shouldResize: true, onDurable });
  }

  /**
   * Call `repairSlots` first. `onDurable` is called once the first slot holds `delta`: from then
   * on the next unlock loads it, even if this rejects. Without `canExtend`, nothing is written
   * unless both files already have room for `delta` and `reserveBytes`.
   */
  async appendToSlots(
    delta: Uint8Array,
    reserveBytes: number,
    canExtend: boolean,
    onDurable: () => void,
  ): Promise<void> {
    const contents = this.contents!;
    const generation = contents.generation + 1;
    const record = encryptRecord(this.context, contents.nextDelta, delta);
    const nextDelta = getNextDeltaPosition(contents.nextDelta, record);
    const firstPath = SLOT_FILES[generation % 2]!;
    await runWithSlotFiles(this.context, async (files) => {
      // A full drive must reject the commit before either slot has it.
      for (const file of Object.values(files)) {
        const endOffset = nextDelta.offset + reserveBytes;
        if (file.sizeBytes < endOffset && !canExtend) return;
        await writeZeros(file, file.sizeBytes, endOffset);
      }
      for (const path of [firstPath, getOtherSlot(firstPath)]) {
        const keyIds = this.currentSlots.get(path)!;
        this.currentSlots.delete(path);
        await files[path].writeRange(contents.nextDelta.offset, record);
        await files[path].syncFile();
        this.currentSlots.set(path, keyIds);
        if (path !== firstPath) continue;
        this.contents = { ...contents, generation, nextDelta };
        onDurable();
      }
    });
  }

  private isMirrored(): boolean {
    return this.currentSlots.size === SLOT_FILES.length;
  }

  /** Reads from the device what has not been authenticated yet. A slot that fails is not current. */
  private async verifyCurrentSlot(path: SlotFile): Promise<boolean> {
    const keyIds = this.currentSlots.get(path);
    const isValid =
      keyIds !== undefined &&
      (await verifySlot(this.context, path, this.contents!.generation, keyIds));
    if (!isValid) this.currentSlots.delete(path);
    return isValid;
  }

  /** The slot to overwrite first: the other one authenticates completely, if either does. */
  private async chooseFirstSlot(isIncremental: boolean): Promise<SlotFile> {
    // A whole rewrite depends on the other slot for long, so all of that is read again.
    if (!isIncremental) this.currentSlots.forEach((keyIds) => keyIds.clear());
    const paths = [...this.currentSlots.keys()];
    for (const path of paths) {
      if ((await this.verifyCurrentSlot(path)) && !isIncremental) break;
    }
    const [validPath] = this.currentSlots.keys();
    return validPath ? getOtherSlot(validPath) : (paths[0] ?? SLOT_FILES[0]);
  }

  /** Without `preferredPlan`, or without room for it and the reserve, the slots are packed. */
  private async replaceSnapshot(
    index: VaultIndex,
    preferredPlan: LayoutPlan | null,
    { shouldResize, onDurable }: ReplaceOptions,
  ): Promise<void> {
    const { context, currentSlots } = this;
    const isIncremental = preferredPlan?.baseLayout !== undefined;
    const firstPath = await this.chooseFirstSlot(isIncremental);
    const secondPath = getOtherSlot(firstPath);
    const options = { shouldResize, shouldZeroRest: !this.isMirrored() };

    const plan = isIncremental && !this.isMirrored() ? null : preferredPlan;
    const reserveBytes = getReserveBytes(index, context.limits);
    const preferredSnapshot =
      plan && (await ignoreStorageError(prepareSnapshot(context, plan, reserveBytes), 'driveFull'));
    // A sort that does not fit counts as done, or it would stay due.
    const planPacking = (): LayoutPlan =>
      planPackedLayout(context, index, this.contents?.layout, plan?.sortedItemCount);
    const snapshot = preferredSnapshot ?? (await prepareSnapshot(context, planPacking(), 0));

    const firstKeyIds = currentSlots.get(firstPath) ?? new Set<string>();
    const secondKeyIds = currentSlots.get(secondPath) ?? new Set<string>();
    currentSlots.delete(firstPath);
    await writeSnapshot(context, firstPath, snapshot, options);
    if (!(await verifySlot(context, firstPath, index.generation, firstKeyIds))) {
      throw new StorageError('ioError', `${firstPath} does not read back as written`);
    }
    currentSlots.delete(secondPath);
    currentSlots.set(firstPath, firstKeyIds);
    this.contents = {
      layout: snapshot.layout,
      generation: index.generation,
      deltaOffset: snapshot.firstDelta.offset,
      nextDelta: snapshot.firstDelta,
      isPacked: !preferredSnapshot || !plan.baseLayout,
    };
    onDurable?.();
    await writeSnapshot(context, secondPath, snapshot, options);
    currentSlots.set(secondPath, secondKeyIds);
  }
}
