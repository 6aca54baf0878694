import { groupBy } from '../../src/lib/group-by';
import { createSeededChooser } from '../support/seeded-random';

/** Counts of logged writes. */
export interface StepMarkers {
  readonly startCount: number;
  /** At the last flush before the command's exit: a drive's cache can lose the later writes. */
  readonly acknowledgedCount: number;
  /** After unmounting, which writes whatever the command left in the page cache. */
  readonly endCount: number;
}

/** The power fails when the drives have received the first `writeCount` writes of the log. */
export interface CutPoint {
  readonly stepIndex: number;
  readonly writeCount: number;
  readonly isAcknowledged: boolean;
}

export function listCutPoints(markers: StepMarkers, stepIndex: number): CutPoint[] {
  return Array.from({ length: markers.endCount - markers.startCount + 1 }, (_, index) => {
    const writeCount = markers.startCount + index;
    return { stepIndex, writeCount, isAcknowledged: writeCount >= markers.acknowledgedCount };
  });
}

/**
 * The cut straight after the command's success, one for each kind of damage, and seeded others up
 * to `minimumCount`. Some kinds last for a single write, which a plain sample would mostly miss.
 */
export function sampleCutPoints(damageKinds: ReadonlyMap<CutPoint, string>, minimumCount: number) {
  const cutPoints = [...damageKinds.keys()];
  const choose = createSeededChooser(cutPoints[0].writeCount);
  const sample = new Set([cutPoints.find(({ isAcknowledged }) => isAcknowledged)!]);
  for (const group of groupBy(cutPoints, (cutPoint) => damageKinds.get(cutPoint)).values())
    sample.add(group[choose(group.length)]);
  while (sample.size < Math.min(minimumCount, cutPoints.length))
    sample.add(cutPoints[choose(cutPoints.length)]);
  return cutPoints.filter((cutPoint) => sample.has(cutPoint));
}
