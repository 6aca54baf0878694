import { StorageError } from '../ports/storage-error';
import { throwIfAborted } from './abort';
import {
  createErrorRecorder,
  getErrorCode,
  getErrorLog,
  recordError,
  resetErrorLog,
} from './error-log';
import { VaultError } from './vault';

beforeEach(() => resetErrorLog());

test.each([
  [new StorageError('driveFull', '/storage/Passport.pdf'), 'driveFull'],
  [new TypeError('Passport.pdf is not a function'), 'TypeError'],
  [Object.assign(new Error(), { code: '/storage/Passport.pdf' }), 'unknown'],
  ['Passport', 'unknown'],
])('the code of %s is %s', (error, expectedCode) => {
  expect(getErrorCode(error)).toBe(expectedCode);
});

test('a code that is not an identifier is replaced', () => {
  recordError('exportItem', 'content://tree/Passport.pdf');
  expect(getErrorLog()).toMatchObject([{ operation: 'exportItem', code: 'unknown' }]);
});

test('repeats share one entry, and do not evict the others', () => {
  recordError('readThumbnails', 'ioError');
  recordError('compactIndex', 'driveFull');
  for (let index = 0; index < 500; index++) recordError('readThumbnails', 'ioError');
  expect(getErrorLog()).toMatchObject([
    { operation: 'compactIndex', count: 1 },
    { operation: 'readThumbnails', count: 501 },
  ]);
});

test('only the 100 most recent entries are kept', () => {
  for (let index = 0; index < 150; index++) recordError('readItem', `code${index}`);
  const codes = getErrorLog().map(({ code }) => code);
  expect([codes.length, codes[0], codes.at(-1)]).toEqual([100, 'code50', 'code149']);
});

test('a recorder ignores a cancellation and a lock', async () => {
  const recordFailure = createErrorRecorder('readItem');
  const controller = new AbortController();
  controller.abort();
  await (async () => throwIfAborted(controller.signal))().catch(recordFailure);
  recordFailure(new VaultError('locked', 'vault is closed'));
  recordFailure(new VaultError('blobDamaged', 'chunk 0 does not authenticate'));
  expect(getErrorLog()).toMatchObject([{ operation: 'readItem', code: 'blobDamaged' }]);
});
