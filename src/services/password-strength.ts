import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';

/** Matching time grows faster than length, and a longer prefix would not change the score. */
const MAX_SCORED_LENGTH = 40;

let estimator: Promise<ZxcvbnFactory> | undefined;

/** The dictionaries take long to unpack, so only a screen that sets a password loads them. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new core.ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}

/** From 0, trivial to guess, to 4. */
export async function estimatePasswordScore(password: string): Promise<Score> {
  estimator ??= loadEstimator();
  return (await estimator).check(password.slice(0, MAX_SCORED_LENGTH), ['keepstick']).score;
}
