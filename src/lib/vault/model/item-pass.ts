import type { Item, VaultIndex } from './entities';

export interface IndexSource {
  getIndex(): VaultIndex;
  getItem(itemId: string): Item | undefined;
}

export interface ItemCollector {
  /** Receives all items of an index, in order and in one or more batches. */
  addItems(items: readonly Item[]): void;
}

/**
 * A subscriber's pass over all items. Loading runs it in steps before it publishes the index, so
 * that the subscribers can all be current at once without a long task.
 */
export class ItemPass<Collector extends ItemCollector = ItemCollector> {
  private prepared: { readonly index: VaultIndex; readonly collector: Collector } | null = null;

  constructor(private readonly createCollector: (source: IndexSource) => Collector) {}

  /** The caller must add all items of `source` to the result before it publishes that index. */
  prepareCollector(source: IndexSource): Collector {
    this.prepared = { index: source.getIndex(), collector: this.createCollector(source) };
    return this.prepared.collector;
  }

  /** Runs the pass now, unless it has been prepared for the index of `source`. */
  collectItems(source: IndexSource): Collector {
    const { prepared } = this;
    this.prepared = null;
    if (prepared?.index === source.getIndex()) return prepared.collector;
    const collector = this.createCollector(source);
    collector.addItems(source.getIndex().items);
    return collector;
  }
}
