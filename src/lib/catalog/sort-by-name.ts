import { foldText } from './search/fold-text';

const NUMBER_SORT_WIDTH = 12;

/** "Day 2" precedes "Day 10". `Intl.Collator` would call into Java for each comparison. */
export function sortByName<Named extends { readonly name: string }>(
  records: readonly Named[],
): Named[] {
  return records
    .map((record) => ({
      record,
      key: foldText(record.name).replace(/\d+/g, (digits) =>
        digits.padStart(NUMBER_SORT_WIDTH, '0'),
      ),
    }))
    .sort((left, right) => Number(left.key > right.key) - Number(left.key < right.key))
    .map(({ record }) => record);
}
