import fc from 'fast-check';
import {
  compareAllPairs,
  formatHash,
  generateHashes,
  searchClusters,
} from '../../../../test/support/perceptual-hashes';
import { areHashesClose } from './hash-index';

const createHash = (setBits) =>
  formatHash(Array.from({ length: 64 }, (_, bit) => Number(setBits.includes(bit))));

test('a pair is a cluster exactly when its distance is at most 6', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uniqueArray(fc.nat(63), { minLength: 4, maxLength: 8 }),
      async (setBits) => {
        const [left, right] = [createHash([]), createHash(setBits)];
        expect(areHashesClose(left, right)).toBe(setBits.length <= 6);
        expect(await searchClusters([left, right])).toEqual(setBits.length <= 6 ? [[0, 1]] : []);
      },
    ),
    { seed: 3, numRuns: 600, unbiased: true },
  );
});

test('the clusters of correlated hashes equal those of the all-pairs comparison', async () => {
  const hashes = generateHashes(1, 4000, 'correlated');
  const expectedClusters = compareAllPairs(hashes);
  expect(expectedClusters.length).toBeGreaterThan(500);
  expect(await searchClusters(hashes)).toEqual(expectedClusters);
});

test('the clusters of hashes that share buckets equal those of the all-pairs comparison', async () => {
  const hash = fc.uniqueArray(fc.nat(63), { minLength: 3, maxLength: 7 }).map(createHash);
  await fc.assert(
    fc.asyncProperty(fc.array(hash, { maxLength: 40, size: 'max' }), async (hashes) => {
      expect(await searchClusters(hashes)).toEqual(compareAllPairs(hashes));
    }),
    { seed: 4, numRuns: 100, unbiased: true },
  );
});

test('a hash whose only neighbour is one of 20,000 near-equal hashes joins their cluster', async () => {
  const denseCluster = Array.from({ length: 20_000 }, (_, index) =>
    createHash([12 + (index % 26), 38 + (index % 25)]),
  );
  const neighborBits = [0, 1, 2, 3];
  const hashes = [
    createHash([...neighborBits, 4, 5, 6, 7, 8, 9]),
    ...denseCluster,
    createHash(neighborBits),
  ];
  expect((await searchClusters(hashes)).map(({ length }) => length)).toEqual([hashes.length]);
});
