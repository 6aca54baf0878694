import { isStorageError } from '../../../../ports/storage-error';
import type { Unsubscribe } from '../../../../ports/unsubscribe';
import { encodeJson } from '../bytes';
import type { Item, VaultIndex } from '../../model/entities';
import type { VaultContext } from '../vault-context';
import { isVaultError, VaultError } from '../../model/vault-error';
import { SLOT_FILES, type SlotFile } from '../vault-files';
import { applyChanges, updateItemMap } from '../../model/apply-changes';
import type { AppliedChanges } from '../../model/index-draft';
import { createEmptyIndex } from '../../model/index-schema';
import type { IndexChange, ItemChange } from '../../model/index-change';
import { loadIndex, type LoadOptions } from './load-index';
import { decodeDelta, type DecodedIndex } from './slot-decoder';
import { SlotPair } from './slot-pair';
import { verifySlot } from './slot-reader';
import { createSnapshot, getReserveBytes, type Snapshot } from './snapshot';

/**
 * `loading`: the index holds only the newest items and no face tags. `damaged`: neither slot is
 * valid, and only Repair may write. `failed`: a storage error interrupted loading.
 */
export type LoadState = 'loading' | 'loaded' | 'damaged' | 'failed';

export type IndexListener = (itemChanges: readonly ItemChange[] | null) => void;

/** Changes that enlarge the snapshot, and so may not use the space reserved for deletions. */
const GROWING_CHANGE_TYPES = new Set<IndexChange['type']>([
  'addItems',
  'putFolders',
  'putPersons',
  'putFaces',
]);

function isGrowingChange(change: IndexChange): boolean {
  if (change.type === 'updateItems')
    return Object.keys(change.patch).some((key) => key !== 'deletedAt');
  return GROWING_CHANGE_TYPES.has(change.type);
}

/** The index in memory, kept equal to the slots. The caller serializes the writing methods. */
export class IndexStore {
  loadState: LoadState = 'loading';
  index: VaultIndex = createEmptyIndex('Recovered vault');
  private itemsById = new Map<string, Item>();
  private hasRemovedItems = false;
  private readonly listeners = new Set<IndexListener>();
  private readonly context: VaultContext;
  private readonly slots: SlotPair;
  private unverifiedSlots: readonly SlotFile[] = [];

  constructor(context: VaultContext) {
    this.context = context;
    this.slots = new SlotPair(context);
  }

  getItem(itemId: string): Item | undefined {
    return this.itemsById.get(itemId);
  }

  subscribe(listener: IndexListener): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async loadSlots(options: Omit<LoadOptions, 'onProvisionalIndex'>): Promise<void> {
    try {
      const { head, otherHead, hasRemovedItems, ...decodedIndex } = await loadIndex(this.context, {
        ...options,
        onProvisionalIndex: (provisionalIndex) => this.setIndex(provisionalIndex, 'loading'),
      });
      this.slots.setCursor(head.path, head);
      if (otherHead) this.slots.setCursor(otherHead.path, otherHead);
      this.unverifiedSlots = otherHead && otherHead.segmentCount > 1 ? [otherHead.path] : [];
      this.hasRemovedItems = hasRemovedItems;
      this.setIndex(decodedIndex, 'loaded');
    } catch (error) {
      this.setIndex(
        { index: createEmptyIndex(this.index.properties.name), itemsById: new Map() },
        isVaultError(error, 'indexDamaged') ? 'damaged' : 'failed',
      );
      throw error;
    }
  }

  /** Makes the next `repairSlots` authenticate both slots again. */
  requestSlotVerification(): void {
    this.unverifiedSlots = SLOT_FILES;
  }

  /** Rewrites each slot that is damaged or behind. */
  async repairSlots(): Promise<void> {
    for (const path of this.unverifiedSlots) {
      if (await verifySlot(this.context, path, this.index.generation)) continue;
      this.slots.invalidateSlot(path);
    }
    this.unverifiedSlots = [];
    if (this.slots.getInvalidSlots().length > 0) await this.slots.repairSlots(this.takeSnapshot());
  }

  /** Resolves when both slots hold `changes`. */
  async commitChanges(changes: readonly IndexChange[]): Promise<void> {
    if (changes.length === 0) return;
    const delta = encodeJson(changes);
    const { index, itemChanges } = this.applyDelta(delta);
    const isGrowing = changes.some(isGrowingChange);
    const reserveBytes = isGrowing ? getReserveBytes(index, this.context.limits) : 0;
    let isDurable = false;
    const appendChanges = async (): Promise<void> => {
      await this.repairSlots();
      await this.slots.appendToSlots(delta, index.generation, reserveBytes, () => {
        isDurable = true;
      });
    };

    try {
      await appendChanges();
    } catch (error) {
      const canFreeSpace = !isDurable && this.slots.getSizes().deltaBytes > 0;
      if (!canFreeSpace || !isStorageError(error, 'driveFull')) throw error;
      await this.compactSlots();
      await appendChanges();
    } finally {
      if (isDurable) {
        this.hasRemovedItems ||= changes.some((change) => change.type === 'removeItems');
        this.index = index;
        updateItemMap(this.itemsById, itemChanges);
        this.listeners.forEach((listener) => listener(itemChanges));
      }
    }
  }

  /**
   * In the middle of an operation the limit grows with the snapshot, which keeps the total cost
   * of a long import linear and still bounds the deltas that an unlock has to parse.
   */
  isCompactionDue(isOperationRunning: boolean): boolean {
    const { snapshotBytes, deltaBytes } = this.slots.getSizes();
    const limitBytes = this.context.limits.deltaBytes;
    if (isOperationRunning) return deltaBytes > Math.max(4 * limitBytes, snapshotBytes / 8);
    return deltaBytes > limitBytes || this.hasRemovedItems;
  }

  async compactSlots(): Promise<void> {
    await this.slots.rewriteSlots(this.takeSnapshot(), this.index.generation);
    this.hasRemovedItems = false;
  }

  /** Writes `newIndex` as the next generation, whatever the slots hold. */
  async replaceIndex(newIndex: VaultIndex): Promise<void> {
    const index = { ...newIndex, generation: this.index.generation + 1 };
    const snapshot = createSnapshot(index, this.context.limits);
    await this.slots.rewriteSlots(snapshot, this.index.generation, () => {
      const itemsById = new Map(index.items.map((item) => [item.id, item]));
      this.setIndex({ index, itemsById }, 'loaded');
    });
  }

  /** Releases the names of a locked vault that something may still reference. */
  discardIndex(): void {
    this.listeners.clear();
    this.setIndex({ index: createEmptyIndex(''), itemsById: new Map() }, 'failed');
  }

  private takeSnapshot(): Snapshot {
    return createSnapshot(this.index, this.context.limits);
  }

  /** Decodes the bytes that will be written, so that an unloadable delta never is. */
  private applyDelta(delta: Uint8Array): AppliedChanges {
    try {
      const { sodium, indexSchema } = this.context;
      const changes = decodeDelta(sodium, delta);
      return applyChanges(
        this.index,
        this.itemsById,
        changes,
        this.index.generation + 1,
        indexSchema,
      );
    } catch (cause) {
      throw new VaultError('invalidChange', `index change is invalid: ${String(cause)}`, { cause });
    }
  }

  private setIndex({ index, itemsById }: DecodedIndex, loadState: LoadState): void {
    this.index = index;
    this.itemsById = itemsById;
    this.loadState = loadState;
    this.listeners.forEach((listener) => listener(null));
  }
}
