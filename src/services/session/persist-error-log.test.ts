import { createFakePlatform } from '../../../test/fakes/fake-platform';
import { flushPromises, startController } from '../../../test/support/start-test-app';
import { getErrorLog, recordError, resetErrorLog } from '../../lib/error-log';
import { StorageError } from '../../ports/storage-error';

/** The log is module state, which a new process does not have. */
async function startProcess(platform = createFakePlatform()) {
  await flushPromises();
  resetErrorLog();
  await startController(platform);
  return platform;
}

test('the log survives a restart, and errors during the start are added to it', async () => {
  const platform = await startProcess();
  recordError('purgePlaintext', 'ioError');
  recordError('compactIndex', 'driveFull');
  jest
    .spyOn(platform.tempFileStore, 'purgeFiles')
    .mockRejectedValueOnce(new StorageError('ioError', 'EIO'));
  await startProcess(platform);
  await startProcess(platform);
  expect(getErrorLog()).toMatchObject([
    { operation: 'compactIndex', code: 'driveFull', count: 1 },
    { operation: 'purgePlaintext', code: 'ioError', count: 2 },
  ]);
});

test('a burst of errors is stored in two writes', async () => {
  const platform = await startProcess();
  const setItem = jest.spyOn(platform.settingsStore, 'setItem');
  for (let index = 0; index < 1000; index++) recordError('readThumbnails', 'ioError');
  await startProcess(platform);
  expect(setItem).toHaveBeenCalledTimes(2);
  expect(getErrorLog()).toMatchObject([{ count: 1000 }]);
});

test('a failed write is recorded, and retried only at the next error', async () => {
  const platform = await startProcess();
  const setItem = jest
    .spyOn(platform.settingsStore, 'setItem')
    .mockRejectedValueOnce(new Error('ENOSPC'));
  recordError('compactIndex', 'driveFull');
  await flushPromises();
  expect(setItem).toHaveBeenCalledTimes(1);

  recordError('readThumbnails', 'ioError');
  await startProcess(platform);
  expect(getErrorLog().map(({ operation }) => operation)).toEqual([
    'compactIndex',
    'saveErrorLog',
    'readThumbnails',
  ]);
});
