import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';
import { getNewPasswordError } from '../lib/vault';

/** Matching time grows faster than length, and a longer prefix would not change the score. */
const MAX_SCORED_LENGTH = 40;
const WEAK_SCORE = 1;

let estimator: Promise<ZxcvbnFactory> | undefined;

/** The dictionaries take long to unpack, so only a screen that sets a password loads them. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new core.ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}

/** From 0, trivial to guess, to 4. A password under the minimum length is at best weak. */
export async function estimatePasswordScore(password: string): Promise<Score> {
  estimator ??= loadEstimator();
  const { score } = (await estimator).check(password.slice(0, MAX_SCORED_LENGTH), ['keepstick']);
  return score > WEAK_SCORE && getNewPasswordError(password) ? WEAK_SCORE : score;
}
