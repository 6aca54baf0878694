import { repeatInSlices, yieldToEventLoop } from './time-slices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startSlowLoop(signal) {
  const runStep = jest.fn(() => jest.advanceTimersByTime(1));
  return { runStep, loop: repeatInSlices(100, signal, runStep) };
}

test('a long loop pauses for the event loop, and then completes', async () => {
  const { runStep, loop } = startSlowLoop(new AbortController().signal);
  expect(runStep.mock.calls.length).toBeLessThan(20);
  await jest.runAllTimersAsync();
  await loop;
  expect(runStep).toHaveBeenCalledTimes(100);
});

test('an abort ends a pause although no timer fires, as in the background on Android', async () => {
  const controller = new AbortController();
  const pause = yieldToEventLoop(controller.signal);
  controller.abort();
  await expect(pause).rejects.toMatchObject({ name: 'AbortError' });
  expect(jest.getTimerCount()).toBe(0);
});
