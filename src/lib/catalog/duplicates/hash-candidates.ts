import { HashIndex, type HashMatch } from './hash-index';
import { visitInSlices } from '../../time-slices';

/** Candidates that every hash keeps, however crowded its neighbourhood is. */
export const MIN_CANDIDATE_COUNT = 8;
const MAX_MATCH_COUNT = 128;
/** Shared by the hashes that have more matches than `MIN_CANDIDATE_COUNT`. */
export const SHARED_CANDIDATE_COUNT = 10_000;

interface HashCandidates {
  readonly position: number;
  /** Earlier positions within `MAX_HASH_DISTANCE`, closest first. */
  readonly candidatePositions: readonly number[];
}

function compareMatches(left: HashMatch, right: HashMatch): number {
  return left.distance - right.distance || right.position - left.position;
}

/**
 * Every pair of `hashes` within `MAX_HASH_DISTANCE`, once. Thousands of near-equal hashes, such as
 * screenshots, have millions of pairs; there each keeps those closest in distance, then in position.
 */
export async function findHashCandidates(
  hashes: readonly string[],
  signal: AbortSignal,
): Promise<HashCandidates[]> {
  const index = new HashIndex(hashes.length);
  const results: HashCandidates[] = [];
  let crowdedCount = 0;
  const getCandidateLimit = (): number =>
    Math.max(MIN_CANDIDATE_COUNT, SHARED_CANDIDATE_COUNT / crowdedCount);

  await visitInSlices(hashes, signal, (hash, position) => {
    const matches = index.addHash(hash, MAX_MATCH_COUNT);
    if (matches.length === 0) return;
    if (matches.length > MIN_CANDIDATE_COUNT) crowdedCount++;
    const closestMatches = matches.sort(compareMatches).slice(0, getCandidateLimit());
    results.push({ position, candidatePositions: closestMatches.map((match) => match.position) });
  });

  await visitInSlices(results, signal, ({ position, candidatePositions }, resultIndex) => {
    results[resultIndex] = {
      position,
      candidatePositions: candidatePositions.slice(0, getCandidateLimit()),
    };
  });
  return results;
}
