import type { Catalog } from '../../lib/catalog/catalog';
import { decodeStoredText, hasStoredText, isTextUnread } from '../../lib/documents/stored-text';
import { groupBy } from '../../lib/group-by';
import type { Item, Vault } from '../../lib/vault';

/** Each publication runs the open query again. */
const PUBLISH_INTERVAL_MS = 500;

/** Copies the stored text of the vault's papers to `Catalog.paperTexts`. */
export class PaperTextLoader {
  /** By item id. Saving a text always writes a new pack. */
  private readonly loadedPackIds = new Map<string, string | null>();

  constructor(
    private readonly vault: Vault,
    private readonly catalog: Catalog,
  ) {}

  /** Reads what has changed since the last call, newest first. Returns the items whose text is damaged. */
  async loadChanges(signal: AbortSignal): Promise<Item[]> {
    const { catalog, loadedPackIds } = this;
    const papers = catalog.getPapers('date');
    const startVersion = catalog.paperTexts.getVersion();
    this.dropOutdatedTexts(papers);
    const changedPapers = papers.filter(
      (item) => hasStoredText(item) && loadedPackIds.get(item.id) !== item.thumbBlobId,
    );
    const damagedItems: Item[] = [];
    let publishedMs = performance.now();
    for (const items of groupBy(changedPapers, (item) => item.thumbBlobId).values()) {
      const texts = await this.vault.readTexts(items);
      for (const [index, item] of items.entries()) {
        const storedText = decodeStoredText(texts[index]);
        if (storedText) await catalog.paperTexts.setPages(item.id, storedText.pages, signal);
        else damagedItems.push(item);
        loadedPackIds.set(item.id, item.thumbBlobId);
      }
      if (performance.now() - publishedMs < PUBLISH_INTERVAL_MS) continue;
      catalog.publishChange();
      publishedMs = performance.now();
    }
    if (catalog.paperTexts.getVersion() !== startVersion) catalog.publishChange();
    return damagedItems;
  }

  /** A paper that is being read again keeps its words, or it would leave an open Viewer's list. */
  private dropOutdatedTexts(papers: readonly Item[]): void {
    const retainedIds = new Set(
      papers.filter((item) => hasStoredText(item) || isTextUnread(item)).map(({ id }) => id),
    );
    for (const itemId of this.loadedPackIds.keys()) {
      if (retainedIds.has(itemId)) continue;
      this.loadedPackIds.delete(itemId);
      this.catalog.paperTexts.deleteText(itemId);
    }
  }
}
