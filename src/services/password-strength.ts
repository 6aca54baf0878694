import type { Score, ZxcvbnFactory } from '@zxcvbn-ts/core';
import { getNewPasswordError } from '../lib/vault';

/** Matching time grows faster than length, and a longer prefix would not change the score. */
const MAX_SCORED_LENGTH = 40;
const WEAK_SCORE = 1;

export type PasswordWeakness = 'common' | 'name' | 'date' | 'pattern' | 'short';

export interface PasswordStrength {
  /** From 0, trivial to guess, to 4. */
  readonly score: Score;
  /** Set for a weak password of at least the minimum length. */
  readonly weakness: PasswordWeakness | null;
}

/** Without a translation package, zxcvbn returns the keys of its warnings. */
const WEAKNESS_BY_WARNING: Partial<Record<string, PasswordWeakness>> = {
  topTen: 'common',
  topHundred: 'common',
  common: 'common',
  similarToCommon: 'common',
  userInputs: 'name',
  dates: 'date',
  recentYears: 'date',
  straightRow: 'pattern',
  keyPattern: 'pattern',
  simpleRepeat: 'pattern',
  extendedRepeat: 'pattern',
  sequences: 'pattern',
};

let estimator: Promise<ZxcvbnFactory> | undefined;

/** The dictionaries take long to unpack, so only a screen that sets a password loads them. */
async function loadEstimator(): Promise<ZxcvbnFactory> {
  const [core, { dictionary, adjacencyGraphs }] = await Promise.all([
    import('@zxcvbn-ts/core'),
    import('@zxcvbn-ts/language-common'),
  ]);
  return new core.ZxcvbnFactory({ dictionary, graphs: adjacencyGraphs });
}

/** A password under the minimum length is at best weak. */
export async function estimatePasswordStrength(password: string): Promise<PasswordStrength> {
  estimator ??= loadEstimator();
  const { score, feedback } = (await estimator).check(password.slice(0, MAX_SCORED_LENGTH), [
    'keepstick',
  ]);
  if (getNewPasswordError(password)) return { score: score === 0 ? 0 : WEAK_SCORE, weakness: null };
  const weakness = WEAKNESS_BY_WARNING[feedback.warning ?? ''] ?? 'short';
  return { score, weakness: score > WEAK_SCORE ? null : weakness };
}
