export const MAX_HASH_DISTANCE = 6;

const KEY_BITS = 16;
const KEY_COUNT = 1 << KEY_BITS;

/** Set bits of every 16-bit value. A lookup is the fastest popcount in an interpreter. */
let bitCounts: Uint8Array | undefined;

export function getBitCounts(): Uint8Array {
  if (!bitCounts) {
    bitCounts = new Uint8Array(KEY_COUNT);
    for (let key = 1; key < KEY_COUNT; key++) bitCounts[key] = bitCounts[key >> 1]! + (key & 1);
  }
  return bitCounts;
}

/** A hash table of one 16-bit key per hash. Each bucket is a doubly linked list of positions. */
interface KeyTable {
  readonly keys: Uint16Array;
  /** Per key, the position that was added last, or -1. */
  readonly heads: Int32Array;
  readonly previous: Int32Array;
  readonly next: Int32Array;
  readonly bucketSizes: Int32Array;
}

function createKeyTable(capacity: number): KeyTable {
  return {
    keys: new Uint16Array(capacity),
    heads: new Int32Array(KEY_COUNT).fill(-1),
    previous: new Int32Array(capacity),
    next: new Int32Array(capacity).fill(-1),
    bucketSizes: new Int32Array(KEY_COUNT),
  };
}

/**
 * Splits a hash into four disjoint keys. Each key takes bits from every row of the DCT block,
 * because the low frequencies of real photos are biased and would overload one table.
 */
function splitHash(hash: string): number[] {
  const high = parseInt(hash.slice(0, 8), 16);
  const low = parseInt(hash.slice(8), 16);
  return [0x8844, 0x4422, 0x2211, 0x1188].map(
    (mask, index, masks) =>
      ((high >>> KEY_BITS) & mask) |
      (high & masks[(index + 1) % 4]!) |
      ((low >>> KEY_BITS) & masks[(index + 2) % 4]!) |
      (low & masks[(index + 3) % 4]!),
  );
}

export function areHashesClose(left: string, right: string): boolean {
  const counts = getBitCounts();
  const rightKeys = splitHash(right);
  const distance = splitHash(left).reduce(
    (sum, key, keyIndex) => sum + counts[key ^ rightKeys[keyIndex]!]!,
    0,
  );
  return distance <= MAX_HASH_DISTANCE;
}

/**
 * Multi-index hashing. If two hashes differ by 2 bits or more in each of three keys and by 1 or
 * more in the other, their distance is at least 7. Probing three tables at radius 1 and any one,
 * here the densest, at radius 0 therefore finds every hash within `MAX_HASH_DISTANCE`.
 */
export class HashIndex {
  private readonly tables: readonly KeyTable[];
  private readonly presenceFlags: Uint8Array;

  constructor(capacity: number) {
    this.tables = Array.from({ length: 4 }, () => createKeyTable(capacity));
    this.presenceFlags = new Uint8Array(capacity);
  }

  hasPosition(position: number): boolean {
    return this.presenceFlags[position] === 1;
  }

  addHash(hash: string, position: number): void {
    this.presenceFlags[position] = 1;
    splitHash(hash).forEach((key, tableIndex) => {
      const { keys, heads, previous, next, bucketSizes } = this.tables[tableIndex]!;
      const head = heads[key]!;
      keys[position] = key;
      previous[position] = head;
      if (head >= 0) next[head] = position;
      heads[key] = position;
      bucketSizes[key]!++;
    });
  }

  removePosition(position: number): void {
    this.presenceFlags[position] = 0;
    for (const { keys, heads, previous, next, bucketSizes } of this.tables) {
      const key = keys[position]!;
      const previousPosition = previous[position]!;
      const nextPosition = next[position]!;
      if (previousPosition >= 0) next[previousPosition] = nextPosition;
      if (nextPosition >= 0) previous[nextPosition] = previousPosition;
      else heads[key] = previousPosition;
      bucketSizes[key]!--;
    }
  }

  /**
   * Removes every hash within `MAX_HASH_DISTANCE` of the one that was added at `position`, and
   * appends its position to `matches`.
   */
  extractMatches(position: number, matches: number[]): void {
    const hashKeys = this.tables.map(({ keys }) => keys[position]!);
    const sizes = this.tables.map((table, tableIndex) => table.bucketSizes[hashKeys[tableIndex]!]!);
    const densestTableIndex = sizes.indexOf(Math.max(...sizes));
    for (let tableIndex = 0; tableIndex < sizes.length; tableIndex++) {
      this.searchTable(tableIndex, tableIndex === densestTableIndex ? 0 : 1, hashKeys, matches);
    }
  }

  private searchTable(
    tableIndex: number,
    radius: 0 | 1,
    hashKeys: readonly number[],
    matches: number[],
  ): void {
    // Locals, since an interpreter does not hoist property loads out of the loop.
    const { tables } = this;
    const { heads, previous } = tables[tableIndex]!;
    const counts = getBitCounts();
    const tableKey = hashKeys[tableIndex]!;
    const secondKey = hashKeys[tableIndex ^ 1]!;
    const thirdKey = hashKeys[tableIndex ^ 2]!;
    const fourthKey = hashKeys[tableIndex ^ 3]!;
    const secondKeys = tables[tableIndex ^ 1]!.keys;
    const thirdKeys = tables[tableIndex ^ 2]!.keys;
    const fourthKeys = tables[tableIndex ^ 3]!.keys;
    const probeLimit = radius === 0 ? 1 : KEY_COUNT;

    // The probes are 0, and then each single bit.
    for (let probe = 0; probe < probeLimit; probe = probe * 2 || 1) {
      const maxDistance = probe === 0 ? MAX_HASH_DISTANCE : MAX_HASH_DISTANCE - 1;
      for (let position = heads[tableKey ^ probe]!; position >= 0; position = previous[position]!) {
        let distance = counts[secondKey ^ secondKeys[position]!]!;
        if (distance > maxDistance) continue;
        distance += counts[thirdKey ^ thirdKeys[position]!]!;
        if (distance > maxDistance) continue;
        distance += counts[fourthKey ^ fourthKeys[position]!]!;
        if (distance > maxDistance) continue;
        matches.push(position);
        this.removePosition(position);
      }
    }
  }
}
