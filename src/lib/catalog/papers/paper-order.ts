import { compareItems, type Item } from '../../vault';
import { getSortKey } from '../sort-by-name';

export const PAPER_SORTS = ['date', 'name', 'size', 'expiry'] as const;
export type PaperSort = (typeof PAPER_SORTS)[number];

const nameKeys = new WeakMap<Item, string>();

function getNameKey(item: Item): string {
  const key = nameKeys.get(item) ?? getSortKey(item.name);
  nameKeys.set(item, key);
  return key;
}

/** Null sorts last. */
function compareText(left: string | null, right: string | null): number {
  if (left === right) return 0;
  return right === null || (left !== null && left < right) ? -1 : 1;
}

/** Total orders: newest, A to Z, largest, and earliest expiry first. */
export const PAPER_COMPARATORS: Readonly<Record<PaperSort, typeof compareItems>> = {
  date: compareItems,
  name: (left, right) =>
    compareText(getNameKey(left), getNameKey(right)) || compareItems(left, right),
  size: (left, right) => right.sizeBytes - left.sizeBytes || compareItems(left, right),
  expiry: (left, right) =>
    compareText(left.expiresOn, right.expiresOn) || compareItems(left, right),
};

export function sortPapers(papersByDate: readonly Item[], sort: PaperSort): Item[] {
  if (sort !== 'expiry') return papersByDate.slice().sort(PAPER_COMPARATORS[sort]);
  // Each unlock needs this order. Most papers do not expire, and are in it already.
  return papersByDate
    .filter((paper) => paper.expiresOn !== null)
    .sort(PAPER_COMPARATORS.expiry)
    .concat(papersByDate.filter((paper) => paper.expiresOn === null));
}
