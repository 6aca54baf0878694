import type { CatalogSource } from '../../src/lib/catalog/catalog-source';
import type { Item, VaultIndex } from '../../src/lib/vault/model/entities';
import { applyChanges, updateItemMap } from '../../src/lib/vault/model/apply-changes';
import type { IndexChange, ItemChange } from '../../src/lib/vault/model/index-change';
import { createEmptyIndex } from '../../src/lib/vault/model/index-schema';
import type { Unsubscribe } from '../../src/ports/unsubscribe';

type Listener = (itemChanges: readonly ItemChange[] | null) => void;

/** The vault's own index logic, without storage or encryption. */
export class FakeCatalogSource implements CatalogSource {
  private index = createEmptyIndex('Test');
  private readonly itemsById = new Map<string, Item>();
  private readonly listeners = new Set<Listener>();

  constructor(changes: readonly IndexChange[] = []) {
    this.commitChanges(changes);
  }

  getIndex(): VaultIndex {
    return this.index;
  }

  getItem(itemId: string): Item | undefined {
    return this.itemsById.get(itemId);
  }

  subscribe(listener: Listener): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** With `isReload`, listeners are told that the whole index was replaced. */
  commitChanges(changes: readonly IndexChange[], isReload = false): void {
    const { index, itemChanges } = applyChanges(
      this.index,
      this.itemsById,
      changes,
      this.index.generation + 1,
    );
    this.index = index;
    updateItemMap(this.itemsById, itemChanges);
    this.listeners.forEach((listener) => listener(isReload ? null : itemChanges));
  }
}
