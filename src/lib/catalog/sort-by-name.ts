import { foldText } from './search/fold-text';

const NUMBER_SORT_WIDTH = 16;

/** "Day 2" precedes "day 10". `Intl.Collator` would call into Java for each comparison. */
export function getSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, (digits) => digits.padStart(NUMBER_SORT_WIDTH, '0'));
}

export function sortByName<Named extends { readonly name: string }>(
  records: readonly Named[],
): Named[] {
  return records
    .map((record) => ({ record, key: getSortKey(record.name) }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ record }) => record);
}
