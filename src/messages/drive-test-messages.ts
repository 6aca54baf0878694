import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { formatBytes } from './format';
import type { DriveTestOutcome, DriveTestProgress } from '../services/drive-test/run-drive-test';
import { describeStopCode } from './operation-messages';

/** Between the write and read speeds of an ordinary stick on a phone's USB 2.0 port. */
const TYPICAL_BYTES_PER_MS = 20_000;

export const DRIVE_TEST_STEP_TITLES: Readonly<Record<DriveTestProgress['step'], string>> = {
  writing: 'Filling the drive',
  reading: 'Reading it back',
  deleting: 'Removing the test files',
};

export const UNFINISHED_DRIVE_TEST_MESSAGE = 'The last test did not finish.';

export function describeDriveTest(testableBytes: number): string {
  const durationMs = Math.max(60_000, (2 * testableBytes) / TYPICAL_BYTES_PER_MS);
  return `A counterfeit drive claims more space than it has, and destroys files once that runs out. This test fills all ${formatBytes(testableBytes)}, reads it back and empties the drive again. It takes about ${formatDistanceStrict(0, durationMs)} on an ordinary drive.`;
}

export function describeDriveTestOutcome(outcome: DriveTestOutcome): {
  readonly title: string;
  readonly message: string;
} {
  switch (outcome.result) {
    case 'passed':
      return {
        title: 'This drive passed',
        message: `All ${formatBytes(outcome.intactBytes)} read back unchanged.`,
      };
    case 'failed':
      return {
        title: 'Do not use this drive',
        message: `It claims ${formatBytes(outcome.claimedBytes)}, but only ${formatBytes(outcome.intactBytes)} read back unchanged. It is counterfeit or faulty, and would lose your files.`,
      };
    case 'cancelled':
      return { title: 'Test cancelled', message: 'The drive has not been tested.' };
    case 'notEmpty':
      return {
        title: 'This drive is not empty',
        message: 'Only an empty drive can be tested: a counterfeit one would lose its files.',
      };
    case 'stopped':
      return {
        title: 'The test did not finish',
        message:
          outcome.code === 'driveRemoved'
            ? 'The drive was disconnected. If you did not unplug it, do not use it. Otherwise plug it in and test again.'
            : describeStopCode(outcome.code),
      };
  }
}
