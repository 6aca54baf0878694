import {
  createLockState,
  getLockDeadlineMs,
  LOCK_TIMEOUTS_SEC,
  reduceLockState,
} from './lock-policy';

/** `script` lists `event@second` steps, starting from an unlock at second 0. */
function runScript(timeoutSec, script) {
  return script.split(' ').reduce(
    (state, step) => {
      const [event, second] = step.split('@');
      return reduceLockState(state, event, Number(second) * 1000);
    },
    createLockState(timeoutSec, 0),
  );
}

describe.each(LOCK_TIMEOUTS_SEC)('with timeoutSec %i', (timeoutSec) => {
  test.each([
    ['background@1', 'background'],
    ['background@1 foreground@1', 'background'],
    ['screenOff@1', 'screenOff'],
    ['driveRemoved@1', 'driveRemoved'],
    ['accessRevoked@1', 'accessRevoked'],
    ['manualLock@1 driveRemoved@2', 'manualLock'],
    ['driveRemoved@9999', 'driveRemoved'],

    ['activityStarted@1 timerElapsed@9999', null],
    ['activityStarted@1 activityStarted@2 activityEnded@3 timerElapsed@9999', null],
    ['activityStarted@1 background@2', 'background'],
    ['activityStarted@1 screenOff@2', 'screenOff'],
    ['activityStarted@1 systemUiOpened@1 background@2 timerElapsed@62', 'background'],

    ['systemUiOpened@1 background@2 timerElapsed@61.999', null],
    ['systemUiOpened@1 background@2 timerElapsed@62', 'background'],
    ['systemUiOpened@1 background@2 foreground@62', 'background'],
    ['systemUiOpened@1 background@2 background@50 timerElapsed@62', 'background'],
    ['systemUiOpened@1 background@2 screenOff@3', 'screenOff'],
    ['systemUiOpened@1 background@2 driveRemoved@3', 'driveRemoved'],
    ['systemUiOpened@1 background@2 systemUiClosed@55 foreground@55.1 timerElapsed@80', null],
    ['systemUiOpened@1 background@2 foreground@55 systemUiClosed@55.1 timerElapsed@80', null],
    ['systemUiOpened@1 background@2 systemUiClosed@3 foreground@10', 'background'],
    ['systemUiOpened@1 background@2 systemUiClosed@3 systemUiOpened@3 timerElapsed@61', null],
    [
      'systemUiOpened@1 background@2 systemUiClosed@40 systemUiOpened@40 foreground@62',
      'background',
    ],
    ['systemUiOpened@1 systemUiClosed@2 background@3', 'background'],
  ])('%s gives %s', (script, expectedReason) => {
    expect(runScript(timeoutSec, script).lockReason).toBe(expectedReason);
  });
});

test.each([
  [0, 'timerElapsed@29.999', null],
  [0, 'timerElapsed@30', 'inactivity'],
  [60, 'timerElapsed@59.999', null],
  [60, 'timerElapsed@60', 'inactivity'],
  [300, 'timerElapsed@299.999', null],
  [300, 'timerElapsed@300', 'inactivity'],
  [900, 'timerElapsed@899.999', null],
  [900, 'timerElapsed@900', 'inactivity'],
  [60, 'interaction@59 timerElapsed@118', null],
  [60, 'interaction@59 timerElapsed@119', 'inactivity'],
  [60, 'interaction@61', 'inactivity'],
  [60, 'activityStarted@61', 'inactivity'],
  [60, 'activityStarted@1 activityEnded@500 timerElapsed@559', null],
  [60, 'activityStarted@1 activityEnded@500 timerElapsed@560', 'inactivity'],
  [0, 'systemUiOpened@1 timerElapsed@60', null],
  [0, 'systemUiOpened@1 timerElapsed@61', 'inactivity'],
])('timeoutSec %i: %s gives %s', (timeoutSec, script, expectedReason) => {
  expect(runScript(timeoutSec, script).lockReason).toBe(expectedReason);
});

test.each([
  ['interaction@10', 310_000],
  ['activityStarted@10', Infinity],
  ['systemUiOpened@10 background@11', 71_000],
])('after %s the deadline is %d ms', (script, expectedDeadlineMs) => {
  expect(getLockDeadlineMs(runScript(300, script))).toBe(expectedDeadlineMs);
});
