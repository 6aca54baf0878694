import { isStorageError } from '../../../../ports/storage-error';
import type { Unsubscribe } from '../../../../ports/unsubscribe';
import { visitInSteps, type Steps } from '../../../steps';
import { applyChanges, updateItemMap } from '../../model/apply-changes';
import type { Item, StoredChange, VaultIndex } from '../../model/entities';
import { omitDefaults } from '../../model/field';
import type { IndexChange, ItemChange } from '../../model/index-change';
import type { AppliedChanges } from '../../model/index-draft';
import {
  canWriteIndex,
  createEmptyIndex,
  throwIfUnwritable,
  type IndexSchema,
} from '../../model/index-schema';
import type { ItemPass } from '../../model/item-pass';
import { addMotionVideoChanges } from '../../model/motion-video';
import { isVaultError, VaultError } from '../../model/vault-error';
import { encodeJson } from '../bytes';
import type { VaultContext } from '../vault-context';
import { loadIndex, type LoadOptions } from './load-index';
import { canUseReserve, getExpansionBytes, getReserveBytes } from './reserve-space';
import { decodeDelta, type DecodedIndex } from './slot-decoder';
import { SlotPair } from './slot-pair';

/**
 * `loading`: the index holds only the newest items, and no other table. `damaged`: neither slot is
 * valid, and only Repair may write. `failed`: a storage error interrupted loading, or the index
 * needs a later release.
 */
export type LoadState = 'loading' | 'loaded' | 'damaged' | 'failed';

export type IndexListener = (itemChanges: readonly ItemChange[] | null) => void;

/** Most members of a new item have their default. */
function toStoredChange({ itemFields }: IndexSchema, change: IndexChange): object {
  if (change.type !== 'addItems') return change;
  return { ...change, items: change.items.map((item) => omitDefaults(itemFields, item)) };
}

/** The index in memory, kept equal to the slots. The caller serializes the writing methods. */
export class IndexStore {
  private state: DecodedIndex & { readonly loadState: LoadState };
  private slots: SlotPair;
  /** Whether a slot may still hold the name of a permanently deleted item. */
  private hasRemovedItems = false;
  /** How much more space the deltas will need in the snapshot than they have now. */
  private expansionBytes = 0;
  private readonly listeners = new Set<IndexListener>();
  private readonly itemPasses = new Set<ItemPass>();

  constructor(private readonly context: VaultContext) {
    this.state = { ...this.createEmptyState('Recovered vault'), loadState: 'loading' };
    this.slots = new SlotPair(context);
  }

  get index(): VaultIndex {
    return this.state.index;
  }

  get loadState(): LoadState {
    return this.state.loadState;
  }

  /** False if `minWriterVersion` asks for a later release. Every writing method then rejects. */
  get isWritable(): boolean {
    return canWriteIndex(this.context.indexSchema, this.index.compatibility);
  }

  getItem(itemId: string): Item | undefined {
    return this.state.itemsById.get(itemId);
  }

  subscribe(listener: IndexListener, itemPass?: ItemPass): Unsubscribe {
    this.listeners.add(listener);
    if (itemPass) this.itemPasses.add(itemPass);
    return () => {
      this.listeners.delete(listener);
      if (itemPass) this.itemPasses.delete(itemPass);
    };
  }

  async loadSlots(
    options: Omit<LoadOptions, 'onProvisionalIndex' | 'prepareIndex'>,
  ): Promise<void> {
    try {
      const loadedIndex = await loadIndex(this.context, {
        ...options,
        onProvisionalIndex: (provisionalIndex) => this.setIndex(provisionalIndex, 'loading'),
        prepareIndex: (decodedIndex) => this.runItemPasses(decodedIndex),
      });
      this.slots = new SlotPair(this.context, loadedIndex);
      this.trackChanges(loadedIndex.changes);
      this.setIndex(loadedIndex, 'loaded');
    } catch (error) {
      this.setIndex(
        this.createEmptyState(this.index.properties.name),
        isVaultError(error, 'indexDamaged') ? 'damaged' : 'failed',
      );
      throw error;
    }
  }

  /** Makes the next `repairSlots` authenticate both slots again. */
  requestSlotVerification(): void {
    this.slots.requestVerification();
  }

  /** Rewrites the slots if one is damaged, behind, or of format 1. Every write begins with this. */
  async repairSlots(): Promise<void> {
    this.checkWritable();
    await this.slots.repairSlots(this.index);
    if (this.slots.getDeltaBytes() === 0) this.resetTracking();
  }

  /** Resolves when both slots hold `requestedChanges`. */
  async commitChanges(requestedChanges: readonly IndexChange[]): Promise<void> {
    await this.appendDelta(requestedChanges, true);
  }

  /** Allocates no space: resolves to false, having written nothing, if a slot is too short. */
  commitInPlace(requestedChanges: readonly IndexChange[]): Promise<boolean> {
    return this.appendDelta(requestedChanges, false);
  }

  /** A running operation may delete or add more, so only the extent of the deltas counts. */
  isCompactionDue(isOperationRunning: boolean): boolean {
    if (this.slots.getDeltaBytes() > this.context.limits.deltaBytes) return true;
    return !isOperationRunning && (this.hasRemovedItems || this.slots.isSortDue(this.index));
  }

  /** Moves the deltas into the snapshot, and leaves nothing of a deleted row decryptable. */
  async compactSlots(isOperationRunning = false): Promise<void> {
    await this.repairSlots();
    const { index, slots } = this;
    const canSort = !isOperationRunning && !this.hasRemovedItems;
    if (canSort && slots.isSortDue(index)) await slots.rewriteSlots(index);
    else await slots.compactSlots(index, this.hasRemovedItems);
    this.resetTracking();
  }

  /** Writes `newIndex` as the next generation, whatever the slots hold. */
  async replaceIndex(newIndex: VaultIndex): Promise<void> {
    this.checkWritable();
    const index = { ...newIndex, generation: this.index.generation + 1 };
    await this.slots.rewriteSlots(index, () => {
      const itemsById = new Map(index.items.map((item) => [item.id, item]));
      this.setIndex({ index, itemsById }, 'loaded');
    });
    this.resetTracking();
  }

  /** Releases the names of a locked vault that something may still reference. */
  discardIndex(): void {
    this.listeners.clear();
    this.itemPasses.clear();
    this.slots = new SlotPair(this.context);
    this.setIndex(this.createEmptyState(''), 'failed');
  }

  private async appendDelta(
    requestedChanges: readonly IndexChange[],
    canExtend: boolean,
  ): Promise<boolean> {
    if (requestedChanges.length === 0) return true;
    const changes = addMotionVideoChanges(requestedChanges, this);
    const { indexSchema, limits } = this.context;
    const delta = encodeJson(changes.map((change) => toStoredChange(indexSchema, change)));
    const { index, itemChanges } = this.applyDelta(delta);
    let isDurable = false;
    const appendChanges = async (): Promise<void> => {
      await this.repairSlots();
      const expansionBytes = this.expansionBytes + getExpansionBytes(indexSchema, changes);
      const reserveBytes = changes.every(canUseReserve) ? 0 : getReserveBytes(index, limits);
      await this.slots.appendToSlots(delta, reserveBytes + expansionBytes, canExtend, () => {
        isDurable = true;
      });
    };

    try {
      await appendChanges();
    } catch (error) {
      if (
        isDurable ||
        !canExtend ||
        !isStorageError(error, 'driveFull') ||
        !this.slots.canFreeSpace()
      )
        throw error;
      await this.slots.packSlots(this.index);
      await appendChanges();
    } finally {
      if (isDurable) {
        this.trackChanges(changes);
        this.state = { ...this.state, index };
        updateItemMap(this.state.itemsById, itemChanges);
        this.listeners.forEach((listener) => listener(itemChanges));
      }
    }
    return isDurable;
  }

  private *runItemPasses({ index, itemsById }: DecodedIndex): Steps {
    const source = { getIndex: () => index, getItem: (itemId: string) => itemsById.get(itemId) };
    const collectors = [...this.itemPasses].map((itemPass) => itemPass.prepareCollector(source));
    if (collectors.length === 0) return;
    yield* visitInSteps(index.items, (items) =>
      collectors.forEach((collector) => collector.addItems(items)),
    );
  }

  private checkWritable(): void {
    throwIfUnwritable(this.context.indexSchema, this.index.compatibility);
    if (this.loadState === 'failed') throw new VaultError('locked', 'loadState is failed');
  }

  private createEmptyState(name: string): DecodedIndex {
    return { index: createEmptyIndex(name, this.context.indexSchema), itemsById: new Map() };
  }

  private trackChanges(changes: readonly StoredChange[]): void {
    this.hasRemovedItems ||= changes.some((change) => change.type === 'removeItems');
    this.expansionBytes += getExpansionBytes(this.context.indexSchema, changes);
  }

  private resetTracking(): void {
    this.hasRemovedItems = false;
    this.expansionBytes = 0;
  }

  /** Decodes the bytes that will be written, so that an unloadable delta never is. */
  private applyDelta(delta: Uint8Array): AppliedChanges {
    const { indexSchema } = this.context;
    const { index, itemsById } = this.state;
    try {
      const changes = decodeDelta(this.context, delta);
      const unknownChange = changes.find(({ type }) => !indexSchema.changeTypes[type]);
      if (unknownChange) throw new RangeError(`type ${unknownChange.type} is unknown`);
      return applyChanges(index, itemsById, changes, index.generation + 1, indexSchema);
    } catch (cause) {
      throw new VaultError('invalidChange', `index change is invalid: ${String(cause)}`, { cause });
    }
  }

  private setIndex({ index, itemsById }: DecodedIndex, loadState: LoadState): void {
    this.state = { index, itemsById, loadState };
    this.listeners.forEach((listener) => listener(null));
  }
}
