import type { Item } from '../../vault';
import { areHashesClose } from './hash-index';

export interface ItemLookup {
  getItem(itemId: string): Item | undefined;
}

/** Equal content, or photos within `MAX_HASH_DISTANCE`. Not transitive. */
export function areDuplicates(left: Item, right: Item): boolean {
  return (
    left.contentHash === right.contentHash ||
    (left.perceptualHash !== null &&
      right.perceptualHash !== null &&
      areHashesClose(left.perceptualHash, right.perceptualHash))
  );
}

/** `item`, its source, and so on, for as long as `isFollowed` holds for the derived item. */
export function listDerivationChain(
  item: Item,
  lookup: ItemLookup,
  isFollowed: (derivedItem: Item) => boolean = () => true,
): Item[] {
  const chain = new Set([item]);
  chain.forEach((derivedItem) => {
    const source = derivedItem.derivedFromId && lookup.getItem(derivedItem.derivedFromId);
    if (source && isFollowed(derivedItem)) chain.add(source);
  });
  return [...chain];
}

/** Made by Enhance, or edited in the service that it was imported from. */
export function isEditedVersion({ derivation }: Item): boolean {
  return derivation === 'enhance' || derivation === 'edit';
}

/** The photos of which `item` is an enhanced copy, directly or through other copies. */
export function listOriginals(item: Item, lookup: ItemLookup): Item[] {
  return listDerivationChain(item, lookup, isEditedVersion).slice(1);
}

export function isEnhancedCopy(item: Item, original: Item, lookup: ItemLookup): boolean {
  return listOriginals(item, lookup).some(
    ({ contentHash }) => contentHash === original.contentHash,
  );
}

export function isEnhancementPair(left: Item, right: Item, lookup: ItemLookup): boolean {
  return isEnhancedCopy(left, right, lookup) || isEnhancedCopy(right, left, lookup);
}

/** Versions of one picture. A Trace photo repeats the framing of its source, but is another one. */
export function areRelated(left: Item, right: Item, lookup: ItemLookup): boolean {
  if (left.contentHash === right.contentHash || isEnhancementPair(left, right, lookup)) return true;
  const isTracePair =
    listDerivationChain(left, lookup).includes(right) ||
    listDerivationChain(right, lookup).includes(left);
  return !isTracePair && areDuplicates(left, right);
}
