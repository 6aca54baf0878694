import { isAbortError } from '../../lib/abort';
import { createErrorRecorder, getErrorCode, recordError } from '../../lib/error-log';
import type { Platform } from '../../ports/platform';
import { isStorageError } from '../../ports/storage-error';
import type { VaultStorage } from '../../ports/vault-storage';
import { deleteTestDirectory, TEST_DIRECTORY } from './test-directory';
import { isDriveFault, TestFiles } from './test-files';
import { BLOCK_BYTES, createTestPattern } from './test-pattern';
import { getTestableBytes } from './testable-space';

const FILE_BLOCK_COUNT = 256;

export interface DriveTestProgress {
  readonly step: 'writing' | 'reading' | 'deleting';
  /** Writing is the first half of `totalBytes`, and reading the second. */
  readonly completedBytes: number;
  readonly totalBytes: number;
}

export interface DriveMeasurement {
  /** `failed` if a block did not read back, or if the drive refused a write before it was full. */
  readonly result: 'passed' | 'failed';
  readonly claimedBytes: number;
  readonly intactBytes: number;
  readonly writeBytesPerSecond: number;
  readonly readBytesPerSecond: number;
}

export type DriveTestOutcome =
  | DriveMeasurement
  | { readonly result: 'cancelled' }
  | { readonly result: 'notEmpty' }
  | { readonly result: 'stopped'; readonly code: string };

interface DriveTestOptions {
  readonly signal: AbortSignal;
  readonly onProgress: (progress: DriveTestProgress) => void;
  readonly fileBlockCount?: number;
}

type DriveTestPlatform = Pick<Platform, 'sodium' | 'appLifecycle'>;

/** Wrapping around destroys the first block, and discarding loses the last. */
async function areEndsIntact(testFiles: TestFiles): Promise<boolean> {
  const { files } = testFiles;
  const lastFile = files.at(-1)!;
  const lastRange = [lastFile.blockCount - 1, lastFile.blockCount] as const;
  return (
    (await testFiles.countIntactBlocks(files[0]!, [0, 1])) === 1 &&
    (await testFiles.countIntactBlocks(lastFile, lastRange)) === 1
  );
}

/** Resolves to false at the first sign of a fault, which saves hours on a counterfeit drive. */
async function fillDrive(
  testFiles: TestFiles,
  { totalBlockCount, fileBlockCount }: { totalBlockCount: number; fileBlockCount: number },
  onBlock: () => void,
): Promise<boolean> {
  try {
    while (testFiles.blockCount < totalBlockCount) {
      const remainingCount = totalBlockCount - testFiles.blockCount;
      await testFiles.appendFile(Math.min(fileBlockCount, remainingCount), onBlock);
      if (!(await areEndsIntact(testFiles))) return false;
    }
    return true;
  } catch (error) {
    // The directory's own clusters come out of the free space.
    if (isStorageError(error, 'driveFull')) return testFiles.blockCount >= totalBlockCount * 0.9;
    if (!isDriveFault(error)) throw error;
    recordError('fillDrive', getErrorCode(error));
    return false;
  }
}

async function measureDrive(
  { sodium, appLifecycle }: DriveTestPlatform,
  storage: VaultStorage,
  claimedBytes: number,
  { signal, onProgress, fileBlockCount = FILE_BLOCK_COUNT }: DriveTestOptions,
): Promise<DriveMeasurement> {
  const testFiles = new TestFiles(storage, createTestPattern(sodium), signal);
  let completedBytes = 0;
  const createReporter = (step: DriveTestProgress['step'], stepBytes: number) => (): void => {
    completedBytes += BLOCK_BYTES;
    onProgress({ step, completedBytes, totalBytes: 2 * stepBytes });
  };

  const writeStartMs = appLifecycle.getElapsedMs();
  const isFilled = await fillDrive(
    testFiles,
    { totalBlockCount: claimedBytes / BLOCK_BYTES, fileBlockCount },
    createReporter('writing', claimedBytes),
  );
  const writtenBytes = testFiles.blockCount * BLOCK_BYTES;

  // Reading in the order of writing also defeats a page cache that cannot be bypassed.
  const readStartMs = appLifecycle.getElapsedMs();
  const reportRead = createReporter('reading', writtenBytes);
  let intactBytes = 0;
  for (const file of testFiles.files) {
    intactBytes +=
      BLOCK_BYTES * (await testFiles.countIntactBlocks(file, [0, file.blockCount], reportRead));
  }

  const getSpeed = (durationMs: number): number => (writtenBytes * 1000) / Math.max(1, durationMs);
  return {
    result: isFilled && intactBytes === writtenBytes ? 'passed' : 'failed',
    claimedBytes,
    intactBytes,
    writeBytesPerSecond: getSpeed(readStartMs - writeStartMs),
    readBytesPerSecond: getSpeed(appLifecycle.getElapsedMs() - readStartMs),
  };
}

/** Fills the empty drive whose root is `storage`, reads it back and empties it. Never rejects. */
export async function runDriveTest(
  platform: DriveTestPlatform,
  storage: VaultStorage,
  options: DriveTestOptions,
): Promise<DriveTestOutcome> {
  platform.appLifecycle.setKeepScreenOn(true);
  try {
    await deleteTestDirectory(storage);
    const claimedBytes = await getTestableBytes(storage);
    if (claimedBytes === 0) return { result: 'notEmpty' };
    await storage.createDirectory(TEST_DIRECTORY);
    return await measureDrive(platform, storage, claimedBytes, options);
  } catch (error) {
    if (isAbortError(error)) return { result: 'cancelled' };
    return { result: 'stopped', code: getErrorCode(error) };
  } finally {
    options.onProgress({ step: 'deleting', completedBytes: 0, totalBytes: 0 });
    await deleteTestDirectory(storage).catch(createErrorRecorder('deleteTestDirectory'));
    platform.appLifecycle.setKeepScreenOn(false);
  }
}
