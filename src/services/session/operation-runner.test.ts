import { OperationRunner } from './operation-runner';

const PROGRESS = { currentName: 'a', completedCount: 0, totalCount: 4, totalBytes: 1000 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function startOperation(title) {
  const lockController = new AbortController();
  const activity = { count: 0 };
  const runner = new OperationRunner({
    signal: lockController.signal,
    getElapsedMs: () => Date.now(),
    beginActivity() {
      activity.count++;
      return () => activity.count--;
    },
  });
  let context, rejectTask;
  const result = runner.runOperation({ title }, (taskContext) => {
    context = taskContext;
    return new Promise((_resolve, reject) => (rejectTask = reject));
  });
  const getStatus = () => runner.statuses.getState()[0];
  return { runner, context, rejectTask, result, activity, lockController, getStatus };
}

test('publishes the first and the last of a burst of reports', () => {
  const { runner, context, getStatus } = startOperation('importing');
  const fractions = [];
  runner.statuses.subscribe(() => fractions.push(getStatus().fraction));
  for (let completedBytes = 1; completedBytes <= 500; completedBytes++) {
    context.reportProgress({ ...PROGRESS, completedBytes });
  }
  jest.runAllTimers();
  expect(fractions).toEqual([0.001, 0.5]);
});

test('estimates speed and time left, and starts again in a new phase', () => {
  const { context, getStatus } = startOperation('backingUp');
  context.reportProgress({ ...PROGRESS, completedBytes: 0 });
  jest.advanceTimersByTime(2000);
  context.reportProgress({ ...PROGRESS, completedBytes: 200 });
  expect(getStatus()).toMatchObject({
    title: 'backingUp',
    bytesPerSecond: 100,
    remainingMs: 8000,
  });

  jest.advanceTimersByTime(2000);
  context.reportProgress({ ...PROGRESS, phase: 'verifyingBackup', completedBytes: 300 });
  expect(getStatus()).toMatchObject({
    title: 'verifyingBackup',
    bytesPerSecond: null,
    remainingMs: null,
  });
});

test('follows the counts when totalBytes is unknown', () => {
  const { context, getStatus } = startOperation('importing');
  context.reportProgress({ ...PROGRESS, completedCount: 1, completedBytes: 9, totalBytes: 0 });
  expect(getStatus().fraction).toBe(0.25);
});

test('Cancel aborts the operation, whose status and activity end with its task', async () => {
  const { context, getStatus, rejectTask, result, activity } = startOperation('importing');
  getStatus().cancelOperation();
  expect([context.signal.aborted, getStatus().isCancelling, activity.count]).toEqual([
    true,
    true,
    1,
  ]);

  rejectTask(new Error('aborted'));
  await expect(result).rejects.toThrow('aborted');
  expect([getStatus(), activity.count]).toEqual([undefined, 0]);
});

test('background work has no status and is not activity, but a lock aborts it', async () => {
  const { runner, context, getStatus, activity, lockController } = startOperation(null);
  context.reportProgress({ ...PROGRESS, completedBytes: 1 });
  expect([getStatus(), activity.count]).toEqual([undefined, 0]);

  lockController.abort();
  expect(context.signal.aborted).toBe(true);
  expect(await runner.runOperation({ title: null }, async ({ signal }) => signal.aborted)).toBe(
    true,
  );
});
