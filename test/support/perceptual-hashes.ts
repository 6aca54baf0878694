import { createRandom } from './random';
import { findHashClusters } from '../../src/lib/catalog/duplicates/hash-clusters';
import { getBitCounts, MAX_HASH_DISTANCE } from '../../src/lib/catalog/duplicates/hash-index';
import { groupBy } from '../../src/lib/group-by';

export function formatHash(bits: readonly number[]): string {
  return BigInt(`0b${bits.join('')}`)
    .toString(16)
    .padStart(16, '0');
}

export function getHashDistance(left: string, right: string): number {
  return (BigInt(`0x${left}`) ^ BigInt(`0x${right}`)).toString(2).replaceAll('0', '').length;
}

const SCENE_TYPE_COUNT = 16;
const SCENE_BIT_SHARE = 0.6;
const BURST_SHARE = 0.2;

/**
 * `correlated` models a camera roll: the first bits, the low frequencies, are biased by up to 90%;
 * each hash takes 60% of its bits from one of 16 scene types; and 20% are within 4 bits of the
 * previous hash.
 */
export function generateHashes(
  seed: number,
  hashCount: number,
  distribution: 'uniform' | 'correlated',
): string[] {
  const random = createRandom(`${seed} ${distribution}`);
  const isChosen = (probability: number): boolean => random.getNumber(0, 1) < probability;
  const generateBit = (index: number): number =>
    Number(isChosen(distribution === 'uniform' ? 0.5 : 0.5 + 0.4 * (1 - index / 64) ** 2));
  const generateBits = (): number[] => Array.from({ length: 64 }, (_, index) => generateBit(index));
  const sceneTypes = Array.from({ length: SCENE_TYPE_COUNT }, generateBits);

  let bits = generateBits();
  return Array.from({ length: hashCount }, () => {
    if (distribution === 'uniform') {
      bits = generateBits();
    } else if (isChosen(BURST_SHARE)) {
      for (let flipCount = 0; flipCount < 4; flipCount++)
        bits[Math.floor(random.getNumber(0, 64))]! ^= 1;
    } else {
      bits = random
        .getElement(sceneTypes)
        .map((bit, index) => (isChosen(SCENE_BIT_SHARE) ? bit : generateBit(index)));
    }
    return formatHash(bits);
  });
}

/** The reference clusters: every pair is compared, with the index's popcount table and its early exits. */
export function compareAllPairs(hashes: readonly string[]): number[][] {
  const counts = getBitCounts();
  const maxDistance = MAX_HASH_DISTANCE;
  const parseWords = (offset: number): Uint16Array =>
    Uint16Array.from(hashes, (hash) => parseInt(hash.slice(offset, offset + 4), 16));
  const [words0, words1, words2, words3] = [
    parseWords(0),
    parseWords(4),
    parseWords(8),
    parseWords(12),
  ];
  const parents = hashes.map((_, position) => position);
  const findRoot = (position: number): number =>
    parents[position] === position ? position : (parents[position] = findRoot(parents[position]!));
  for (let left = 0; left < hashes.length; left++) {
    const [word0, word1, word2, word3] = [
      words0[left]!,
      words1[left]!,
      words2[left]!,
      words3[left]!,
    ];
    for (let right = 0; right < left; right++) {
      let distance = counts[word3 ^ words3[right]!]!;
      if (distance > maxDistance) continue;
      distance += counts[word2 ^ words2[right]!]!;
      if (distance > maxDistance) continue;
      if (
        distance + counts[word0 ^ words0[right]!]! + counts[word1 ^ words1[right]!]! <=
        maxDistance
      ) {
        parents[findRoot(left)] = findRoot(right);
      }
    }
  }
  return [...groupBy(parents.keys(), findRoot).values()].filter((cluster) => cluster.length > 1);
}

/** In the order of `compareAllPairs`. */
export async function searchClusters(hashes: readonly string[]): Promise<number[][]> {
  const clusters = await findHashClusters(hashes, new AbortController().signal);
  return clusters.map((positions) => positions.sort((left, right) => left - right));
}
