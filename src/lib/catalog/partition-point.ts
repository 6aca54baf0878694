/**
 * Binary search: the first index in `[startIndex, endIndex)` at which `isBefore` is false, or
 * `endIndex`. `isBefore` must be true for a prefix of the range and false for the rest.
 */
export function findPartitionPoint(
  startIndex: number,
  endIndex: number,
  isBefore: (index: number) => boolean,
): number {
  let low = startIndex;
  let high = endIndex;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}
