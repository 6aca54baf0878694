import type { DriveTestProgress } from '../../../services/drive-test/run-drive-test';

export const driveTest = {
  title: 'Test this drive',
  notice: {
    offer: 'New drive? Check that it holds what it claims.',
    unfinished: 'The last test did not finish.',
    passed: 'This drive passed.',
    failed: 'Do not use this drive.',
  },
  intro: {
    title: 'Is this drive genuine?',
    // {{duration}} is "40 minutes" or "3 hours".
    message:
      'A counterfeit drive claims more space than it has, and destroys files once that runs out. This test fills all {{size}}, reads it back and empties the drive again. It takes about {{duration}} on an ordinary drive.',
    start: 'Start the test',
  },
  running: {
    title: 'Testing',
    message: 'Keep the drive plugged in and Keepstick open. The screen stays on.',
  },
  step: {
    writing: 'Filling the drive',
    reading: 'Reading it back',
    deleting: 'Removing the test files',
  } as const satisfies Record<DriveTestProgress['step'], string>,
  cancellation: {
    title: 'Cancel this test?',
    message: 'A new test starts from the beginning.',
    confirm: 'Yes, cancel the test',
    reject: 'Keep going',
  },
  outcome: {
    passedTitle: 'This drive passed',
    passed: 'All {{size}} read back unchanged.',
    failedTitle: 'Do not use this drive',
    failed:
      'It claims {{claimedSize}}, but only {{intactSize}} read back unchanged. It is counterfeit or faulty, and would lose your files.',
    cancelledTitle: 'Test cancelled',
    cancelled: 'The drive has not been tested.',
    notEmptyTitle: 'This drive is not empty',
    notEmpty: 'Only an empty drive can be tested: a counterfeit one would lose its files.',
    stoppedTitle: 'The test did not finish',
    driveRemoved:
      'The drive was disconnected. If you did not unplug it, do not use it. Otherwise plug it in and test again.',
    chooseAnother: 'Choose another drive',
    repeat: 'Test again',
  },
  measurement: {
    claimedSpace: 'Claimed space',
    realSpace: 'Real space',
    // Each is followed by a speed.
    writeSpeed: 'Writing',
    readSpeed: 'Reading',
    // Per second: "21 MB/s".
    speed: '{{size}}/s',
  },
} as const;
