import { repeatInSlices, visitInSlices } from '../../time-slices';
import { HashIndex } from './hash-index';

/**
 * The connected components, of two or more positions, of the graph that links `hashes` within
 * `MAX_HASH_DISTANCE`. The breadth-first search removes each hash that it reaches from the index,
 * so thousands of near-equal hashes, such as screenshots, take linear time.
 */
export async function findHashClusters(
  hashes: readonly string[],
  signal: AbortSignal,
  onProgress?: (completedCount: number, totalCount: number) => void,
): Promise<number[][]> {
  const index = new HashIndex(hashes.length);
  await visitInSlices(hashes, signal, (hash, position) => index.addHash(hash, position));

  const clusters: number[][] = [];
  const queue: number[] = [];
  let seedPosition = 0;
  let clusterStartIndex = 0;
  await repeatInSlices(hashes.length, signal, (queueIndex) => {
    if (queueIndex === queue.length) {
      while (!index.hasPosition(seedPosition)) seedPosition++;
      index.removePosition(seedPosition);
      queue.push(seedPosition);
      clusterStartIndex = queueIndex;
    }
    index.extractMatches(queue[queueIndex]!, queue);
    if (queueIndex === queue.length - 1 && queueIndex > clusterStartIndex) {
      clusters.push(queue.slice(clusterStartIndex));
    }
    onProgress?.(queueIndex, hashes.length);
  });
  return clusters;
}
