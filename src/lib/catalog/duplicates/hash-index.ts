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

/** A hash table of one 16-bit key per hash, chained through `previous`. */
interface KeyTable {
  readonly keys: Uint16Array;
  /** Per key, the position that was added last, or -1. */
  readonly heads: Int32Array;
  readonly previous: Int32Array;
}

function createKeyTable(capacity: number): KeyTable {
  return {
    keys: new Uint16Array(capacity),
    heads: new Int32Array(KEY_COUNT).fill(-1),
    previous: new Int32Array(capacity),
  };
}

/**
 * Splits a hash into four disjoint keys. Each key takes bits from every row of the DCT block,
 * because the low frequencies of real photos are biased and would crowd one table.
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

export interface HashMatch {
  /** Counts the hashes that were added before the matching one. */
  readonly position: number;
  readonly distance: number;
}

const EXACT_PROBE = [0];
const ONE_BIT_PROBES = [0, ...Array.from({ length: KEY_BITS }, (_, bit) => 1 << bit)];

/**
 * Multi-index hashing. If two hashes differ by 2 bits or more in each of the first three keys and
 * by 1 or more in the fourth, their distance is at least 7. Probing those tables at radius 1, 1,
 * 1 and 0 therefore finds every hash within `MAX_HASH_DISTANCE`.
 */
export class HashIndex {
  private readonly tables: readonly KeyTable[];
  private hashCount = 0;

  constructor(capacity: number) {
    this.tables = Array.from({ length: 4 }, () => createKeyTable(capacity));
  }

  /**
   * Adds `hash`, and returns the earlier hashes within `MAX_HASH_DISTANCE`. The search stops at
   * `maxMatchCount`, so that a cluster of near-equal hashes takes linear time; it visits the most
   * recently added hashes of a bucket first.
   */
  addHash(hash: string, maxMatchCount: number): HashMatch[] {
    const hashKeys = splitHash(hash);
    const matches: HashMatch[] = [];
    const position = this.hashCount++;
    this.tables.forEach(({ keys, heads, previous }, tableIndex) => {
      if (matches.length < maxMatchCount) {
        this.searchTable(tableIndex, hashKeys, matches, maxMatchCount);
      }
      const key = hashKeys[tableIndex]!;
      keys[position] = key;
      previous[position] = heads[key]!;
      heads[key] = position;
    });
    return matches;
  }

  private searchTable(
    tableIndex: number,
    hashKeys: readonly number[],
    matches: HashMatch[],
    maxMatchCount: number,
  ): void {
    // Locals, since an interpreter does not hoist property loads out of the loop.
    const { tables } = this;
    const { heads, previous } = tables[tableIndex]!;
    const counts = getBitCounts();
    const keys0 = tables[0]!.keys;
    const keys1 = tables[1]!.keys;
    const keys2 = tables[2]!.keys;
    const keys3 = tables[3]!.keys;
    const key0 = hashKeys[0]!;
    const key1 = hashKeys[1]!;
    const key2 = hashKeys[2]!;
    const key3 = hashKeys[3]!;
    const tableKey = hashKeys[tableIndex]!;
    const maxDistance = MAX_HASH_DISTANCE;
    const probes = tableIndex === 3 ? EXACT_PROBE : ONE_BIT_PROBES;

    for (let probeIndex = 0; probeIndex < probes.length; probeIndex++) {
      let position = heads[tableKey ^ probes[probeIndex]!]!;
      for (; position >= 0; position = previous[position]!) {
        const distance0 = counts[key0 ^ keys0[position]!]!;
        const distance1 = counts[key1 ^ keys1[position]!]!;
        if (distance0 + distance1 > maxDistance) continue;
        const distance2 = counts[key2 ^ keys2[position]!]!;
        const distance = distance0 + distance1 + distance2 + counts[key3 ^ keys3[position]!]!;
        if (distance > maxDistance) continue;
        const firstTableIndex = distance0 <= 1 ? 0 : distance1 <= 1 ? 1 : distance2 <= 1 ? 2 : 3;
        if (firstTableIndex !== tableIndex) continue;
        if (matches.push({ position, distance }) >= maxMatchCount) return;
      }
    }
  }
}
