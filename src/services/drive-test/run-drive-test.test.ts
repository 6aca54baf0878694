import { FakeAppLifecycle } from '../../../test/fakes/fake-app-lifecycle';
import { createCounterfeitDrive } from '../../../test/fakes/fake-counterfeit-drive';
import { FakeVaultStorage } from '../../../test/fakes/fake-vault-storage';
import { testSodium } from '../../../test/support/create-test-vault';
import type { VaultStorage } from '../../ports/vault-storage';
import { runDriveTest, type DriveTestProgress } from './run-drive-test';
import { BLOCK_BYTES } from './test-pattern';
import { getTestableBytes } from './testable-space';

const createDrive = (blockCount = 7) =>
  new FakeVaultStorage({ capacityBytes: blockCount * BLOCK_BYTES + 100 });

function testDrive(
  storage: VaultStorage,
  {
    appLifecycle = new FakeAppLifecycle(),
    signal = new AbortController().signal,
    onProgress = jest.fn() as (progress: DriveTestProgress) => void,
  } = {},
) {
  const options = { signal, onProgress, fileBlockCount: 3 };
  return runDriveTest({ sodium: testSodium, appLifecycle }, storage, options);
}

test('a genuine drive passes with its capacity and speeds, and is empty afterwards', async () => {
  const storage = createDrive();
  const appLifecycle = new FakeAppLifecycle();
  let timeMs = 0;
  appLifecycle.getElapsedMs = () => timeMs;
  const fractions: number[] = [];

  const outcome = await testDrive(storage, {
    appLifecycle,
    onProgress({ step, completedBytes, totalBytes }) {
      if (step === 'deleting') return;
      timeMs += step === 'writing' ? 100 : 25;
      fractions.push(completedBytes / totalBytes);
    },
  });

  expect(outcome).toEqual({
    result: 'passed',
    claimedBytes: 7 * BLOCK_BYTES,
    intactBytes: 7 * BLOCK_BYTES,
    writeBytesPerSecond: 10 * BLOCK_BYTES,
    readBytesPerSecond: 40 * BLOCK_BYTES,
  });
  expect(fractions).toEqual(Array.from({ length: 14 }, (_, index) => (index + 1) / 14));
  expect(await storage.listFiles('')).toEqual([]);
  expect(storage.openHandleCount).toBe(0);
});

describe.each(['wrap', 'discard'] as const)('a counterfeit drive of kind %s', (kind) => {
  const sizes = { realBytes: 5 * BLOCK_BYTES, claimedBytes: 20 * BLOCK_BYTES };
  const expectedOutcome = {
    result: 'failed',
    claimedBytes: sizes.claimedBytes,
    intactBytes: sizes.realBytes,
  };

  test('fails with its real capacity, without being filled', async () => {
    const storage = createCounterfeitDrive({ kind, ...sizes });

    expect(await testDrive(storage)).toMatchObject(expectedOutcome);
    expect(storage.writtenBytes).toBe(6 * BLOCK_BYTES);
  });

  test('fails behind a page cache that cannot be bypassed', async () => {
    const storage = createCounterfeitDrive({ kind, ...sizes, cacheBytes: 8 * BLOCK_BYTES });
    // The first block is read after every file, so the cache keeps it after it is overwritten.
    const intactBytes = sizes.realBytes + (kind === 'wrap' ? BLOCK_BYTES : 0);

    expect(await testDrive(storage)).toMatchObject({ ...expectedOutcome, intactBytes });
  });
});

test('one changed byte fails its block', async () => {
  const storage = createDrive();
  let isChanged = false;

  const outcome = await testDrive(storage, {
    onProgress({ step }) {
      if (step !== 'reading' || isChanged) return;
      storage.getFiles().get('keepstick-drive-test/1.fill')![BLOCK_BYTES + 9] ^= 1;
      isChanged = true;
    },
  });

  expect(outcome).toMatchObject({ result: 'failed', intactBytes: 6 * BLOCK_BYTES });
});

test.each(['ioError', 'readOnly', 'driveFull'] as const)(
  'a drive fails if it refuses a write with %s at half its capacity',
  async (code) => {
    const storage = createDrive(8);
    storage.onCall = ({ name }) =>
      name === 'writeRange' && storage.writtenBytes >= 4 * BLOCK_BYTES ? { code } : undefined;

    expect(await testDrive(storage)).toMatchObject({
      result: 'failed',
      intactBytes: 4 * BLOCK_BYTES,
    });
  },
);

test('a drive passes if its directory takes the space of the last block', async () => {
  const storage = createDrive(12);
  const onProgress = () => void (storage.capacityBytes = 12 * BLOCK_BYTES - 4096);

  expect(await testDrive(storage, { onProgress })).toMatchObject({
    result: 'passed',
    intactBytes: 11 * BLOCK_BYTES,
  });
});

test.each(['writing', 'reading'])('cancelling while %s leaves nothing', async (cancelledStep) => {
  const storage = createDrive();
  const controller = new AbortController();

  const outcome = await testDrive(storage, {
    signal: controller.signal,
    onProgress: ({ step }) => void (step === cancelledStep && controller.abort()),
  });

  expect(outcome).toEqual({ result: 'cancelled' });
  expect(await storage.listFiles('')).toEqual([]);
});

test('an unplug gives no verdict, and the next test replaces its files', async () => {
  const storage = createDrive();

  const outcome = await testDrive(storage, {
    onProgress: ({ step }) => void (step === 'reading' && (storage.isRemoved = true)),
  });

  expect(outcome).toEqual({ result: 'stopped', code: 'driveRemoved' });
  storage.reinsertDrive();
  expect(storage.getFiles().size).toBe(3);
  expect(await testDrive(storage)).toMatchObject({
    result: 'passed',
    intactBytes: 7 * BLOCK_BYTES,
  });
});

test.each([
  'letter.txt',
  'vault/header',
  'Photos/2020/a.jpg',
  'LOST.DIR/17',
  '.Trashes/501/a.jpg',
  'keepstick-drive-test/notes.txt',
])('a drive that holds %s is not written to', async (path) => {
  const storage = createDrive();
  storage.setFile(path, new Uint8Array());

  expect(await getTestableBytes(storage)).toBe(0);
  expect(await testDrive(storage)).not.toHaveProperty('intactBytes');
  expect(storage.writtenBytes).toBe(0);
  expect([...storage.getFiles().keys()]).toEqual([path]);
});

test('the files that an operating system adds do not prevent a test', async () => {
  const storage = createDrive();
  storage.setFile('System Volume Information/IndexerVolumeGuid', new Uint8Array(76));
  storage.setFile('Android/data/.nomedia', new Uint8Array());
  await storage.createDirectory('LOST.DIR');

  expect(await getTestableBytes(storage)).toBe(7 * BLOCK_BYTES);
});

test('an empty drive that reports free space only through a file can be tested', async () => {
  const storage = createDrive();
  const getFreeSpace = storage.getFreeSpace.bind(storage);
  storage.getFreeSpace = async () => (storage.getFiles().size > 0 ? getFreeSpace() : null);

  expect(await getTestableBytes(storage)).toBe(7 * BLOCK_BYTES);
  expect(await storage.listFiles('')).toEqual([]);
});
