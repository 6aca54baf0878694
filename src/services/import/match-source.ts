import { runAndClose } from '../../lib/byte-io';
import { isItemReadError, type Item, type Vault } from '../../lib/vault';
import type { ByteStream } from '../../ports/byte-io';
import type { SodiumApi } from '../../ports/sodium-api';
import type { Candidates } from './existing-items';
import type { ItemDefect } from './import-entry';
import { canHoldLocation, findRedactedSide } from './redaction';

interface Dependencies {
  readonly vault: Vault;
  readonly sodium: SodiumApi;
}

interface MatchRequest {
  readonly contentHash: string;
  readonly openContent: () => Promise<ByteStream>;
  /** The item that this import has already made from, or matched with, the source. */
  readonly itemId: string | undefined;
  readonly hasLocationAccess: boolean;
  /** The source belongs in Recently deleted, so an item there can hold it. */
  readonly isDeleted: boolean | undefined;
  readonly signal: AbortSignal;
}

export interface SourceMatch {
  readonly item: Item;
  /** The hash that the source had when it was compared. */
  readonly contentHash: string;
  /** Null if the item was read back, and holds all of the source. */
  readonly defect: ItemDefect | null;
  readonly hasUncheckedItems: boolean;
}

/** Null if the source is not the original of `item`. */
async function assessItem(
  dependencies: Dependencies,
  { verifyItem }: Candidates,
  item: Item,
  { contentHash, openContent, itemId, hasLocationAccess, signal }: MatchRequest,
): Promise<ItemDefect | 'intact' | null> {
  const isIdentical = item.contentHash === contentHash;
  try {
    if (isIdentical) {
      await verifyItem(item, signal);
      return 'intact';
    }
    if (!canHoldLocation(item)) return null;
    const redactedSide = await runAndClose(await openContent(), (source) =>
      findRedactedSide(dependencies, item, source, signal),
    );
    if (redactedSide === 'item') return 'redacted';
    return redactedSide === 'source' && !hasLocationAccess ? 'intact' : null;
  } catch (error) {
    if (!isItemReadError(error)) throw error;
    return isIdentical || item.id === itemId ? 'damaged' : null;
  }
}

/**
 * The first candidate whose blob the source should replace; otherwise an intact own item; otherwise
 * an intact item that it duplicates.
 */
export async function matchSource(
  dependencies: Dependencies,
  candidates: Candidates,
  request: MatchRequest,
): Promise<SourceMatch | null> {
  const { ownItems, identicalItems, differingItems, sameHashItems, isDuplicateOf } = candidates;
  const items = [...ownItems, ...differingItems];

  async function matchItem(item: Item): Promise<SourceMatch | null> {
    const condition = await assessItem(dependencies, candidates, item, request);
    // The user may have deleted the item since the import started.
    const currentItem = dependencies.vault.getItem(item.id);
    if (!condition || !currentItem || (currentItem.deletedAt && !request.isDeleted)) return null;
    const hasUncheckedItems = items.length + identicalItems.length > 0;
    const defect = condition === 'intact' ? null : condition;
    return { item, contentHash: request.contentHash, defect, hasUncheckedItems };
  }

  let intactMatch: SourceMatch | null = null;
  for (let item; (item = items.shift() ?? identicalItems.pop());) {
    const match = await matchItem(item);
    if (match?.defect) return match;
    if (ownItems.includes(item)) intactMatch = match ?? intactMatch;
    else if (isDuplicateOf(item)) intactMatch ??= match;
  }
  for (const item of sameHashItems) {
    if (intactMatch) break;
    if (isDuplicateOf(item)) intactMatch = await matchItem(item);
  }
  return intactMatch;
}
