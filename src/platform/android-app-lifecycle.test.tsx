import { phone } from '../../test/android/fake-phone';
import { createAndroidAppLifecycle } from './android-app-lifecycle';

test('app state and screen-off events are reported until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createAndroidAppLifecycle(phone.native).subscribe(listener);
  phone.setAppState('background');
  phone.native.emitEvent('onScreenOff');
  phone.setAppState('active');
  unsubscribe();
  phone.setAppState('background');
  phone.native.emitEvent('onScreenOff');
  expect(listener.mock.calls.flat()).toEqual(['background', 'screenOff', 'foreground']);
});

test('timers are independent, and a cancelled one ignores an event already sent', () => {
  const startTimer = jest.spyOn(phone.native, 'startTimer').mockImplementation(() => {});
  const lifecycle = createAndroidAppLifecycle(phone.native);
  const elapsedDelays: number[] = [];
  const [cancelFirst] = [10, 20].map((delayMs) =>
    lifecycle.startTimer(delayMs, () => elapsedDelays.push(delayMs)),
  );
  cancelFirst();
  for (const [timerId] of startTimer.mock.calls)
    phone.native.emitEvent('onTimerElapsed', { timerId });
  expect(elapsedDelays).toEqual([20]);
});
