import { formatBytes, formatRoundedDuration } from './format';
import type { DriveTestOutcome } from '../services/drive-test/run-drive-test';
import { describeStopCode } from './operation-messages';
import { t } from './translate';

/** Between the write and read speeds of an ordinary stick on a phone's USB 2.0 port. */
const TYPICAL_BYTES_PER_MS = 20_000;

export function formatSpeed(bytesPerSecond: number): string {
  return t('driveTest.measurement.speed', { size: formatBytes(bytesPerSecond) });
}

export function describeDriveTest(testableBytes: number): string {
  const durationMs = Math.max(60_000, (2 * testableBytes) / TYPICAL_BYTES_PER_MS);
  return t('driveTest.intro.message', {
    size: formatBytes(testableBytes),
    duration: formatRoundedDuration(durationMs),
  });
}

export function describeDriveTestOutcome(outcome: DriveTestOutcome): {
  readonly title: string;
  readonly message: string;
} {
  switch (outcome.result) {
    case 'passed':
      return {
        title: t('driveTest.outcome.passedTitle'),
        message: t('driveTest.outcome.passed', { size: formatBytes(outcome.intactBytes) }),
      };
    case 'failed':
      return {
        title: t('driveTest.outcome.failedTitle'),
        message: t('driveTest.outcome.failed', {
          claimedSize: formatBytes(outcome.claimedBytes),
          intactSize: formatBytes(outcome.intactBytes),
        }),
      };
    case 'cancelled':
      return {
        title: t('driveTest.outcome.cancelledTitle'),
        message: t('driveTest.outcome.cancelled'),
      };
    case 'notEmpty':
      return {
        title: t('driveTest.outcome.notEmptyTitle'),
        message: t('driveTest.outcome.notEmpty'),
      };
    case 'stopped':
      return {
        title: t('driveTest.outcome.stoppedTitle'),
        message:
          outcome.code === 'driveRemoved'
            ? t('driveTest.outcome.driveRemoved')
            : describeStopCode(outcome.code),
      };
  }
}
