import fc from 'fast-check';
import {
  compareAllPairs,
  formatHash,
  generateHashes,
  searchPairs,
} from '../../../../test/support/perceptual-hashes';
import { findHashCandidates, MIN_CANDIDATE_COUNT, SHARED_CANDIDATE_COUNT } from './hash-candidates';

const { signal } = new AbortController();
const createHash = (setBits) =>
  formatHash(Array.from({ length: 64 }, (_, bit) => Number(setBits.includes(bit))));

test('a pair is found, once, exactly when its distance is at most 6', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.nat(63), { minLength: 4, maxLength: 8 }),
      async (setBits) => {
        const pairs = await searchPairs([createHash([]), createHash(setBits)]);
        expect(pairs).toEqual(setBits.length <= 6 ? ['1 0'] : []);
      },
    ),
    { seed: 3, numRuns: 600, unbiased: true },
  );
});

test('the pairs of correlated hashes equal those of the all-pairs comparison', async () => {
  const hashes = generateHashes(1, 4000, 'correlated');
  const expectedPairs = compareAllPairs(hashes);
  expect(expectedPairs.length).toBeGreaterThan(500);
  expect(await searchPairs(hashes)).toEqual(expectedPairs);
});

test('every pair of 100 equal hashes is a candidate', async () => {
  expect(await searchPairs(Array(100).fill(createHash([0])))).toHaveLength(4950);
});

test.each([
  ['equal', () => createHash([0])],
  ['near-equal', (index) => createHash([index % 22, 22 + (index % 21), 43 + (index % 19)])],
])(
  '8,000 %s hashes give a number of candidates that is linear, not quadratic',
  async (_, getHash) => {
    const hashes = Array.from({ length: 8000 }, (_, index) => getHash(index));
    const results = await findHashCandidates(hashes, signal);
    expect(results).toHaveLength(hashes.length - 1);
    expect(results.flatMap((result) => result.candidatePositions).length).toBeLessThanOrEqual(
      MIN_CANDIDATE_COUNT * hashes.length + SHARED_CANDIDATE_COUNT,
    );
  },
);

test('in a cluster, a hash keeps its closest match and then its most recent ones', async () => {
  const hashes = Array(3000).fill(createHash([1, 2]));
  hashes[2900] = hashes[2999] = createHash([]);
  const { candidatePositions } = (await findHashCandidates(hashes, signal)).at(-1)!;
  expect(candidatePositions.slice(0, 3)).toEqual([2900, 2998, 2997]);
});
