import { throwIfAborted } from '../../lib/abort';
import { runAndClose } from '../../lib/byte-io';
import { assertEqual, type Contract } from '../../lib/contracts/contract';
import { STORAGE_CASES } from '../../lib/contracts/storage-cases';
import type { ReadableFile, VaultStorage } from '../../ports/vault-storage';
import {
  createRandomBytes,
  measureDuration,
  runContract,
  type Check,
  type CheckContext,
} from './check';
import { skipCheck } from './check-result';

const FILE_NAME = 'sample.bin';
const CHUNK_BYTES = 2 ** 20;
const SPEED_SAMPLE_BYTES = 16 * CHUNK_BYTES;
const LATENCY_FILE_COUNT = 10;
/** Create, write, sync, close and delete. */
const CALLS_PER_FILE = 5;

interface SampleFile {
  readonly writeDurationMs: number;
  /** Bypasses the cache where the phone can. */
  readonly openFile: () => Promise<ReadableFile>;
  /** Resolves to the duration of the reads, without the comparison. */
  readonly verifyContent: (file: ReadableFile) => Promise<number>;
}

/** Writes and syncs a file of random bytes. */
export async function writeSampleFile(
  { platform, signal, createScratchStorage }: CheckContext,
  sizeBytes = CHUNK_BYTES,
): Promise<SampleFile> {
  async function transferChunks(
    bytes: Uint8Array,
    transferChunk: (offset: number, chunk: Uint8Array) => Promise<unknown>,
  ): Promise<void> {
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      throwIfAborted(signal);
      await transferChunk(offset, bytes.subarray(offset, offset + CHUNK_BYTES));
    }
  }

  const storage = await createScratchStorage();
  const expectedBytes = createRandomBytes(platform, sizeBytes);
  const writeDurationMs = await runAndClose(await storage.writeTempFile(FILE_NAME), (file) =>
    measureDuration(platform, async () => {
      await transferChunks(expectedBytes, (offset, chunk) => file.writeRange(offset, chunk));
      await file.syncFile();
    }),
  );
  return {
    writeDurationMs,
    openFile: () => storage.readFile(FILE_NAME, { bypassCache: true }),
    async verifyContent(file) {
      const actualBytes = new Uint8Array(sizeBytes);
      const durationMs = await measureDuration(platform, () =>
        transferChunks(actualBytes, (offset, chunk) => file.readRange(offset, chunk)),
      );
      assertEqual(actualBytes, expectedBytes, 'content');
      return durationMs;
    },
  };
}

function createStorageCheck(cases: Contract<VaultStorage>): Check {
  return ({ createScratchStorage, signal }) => runContract(cases, createScratchStorage, signal);
}

function getBytesPerSecond(durationMs: number): number {
  return Math.round((SPEED_SAMPLE_BYTES * 1000) / durationMs);
}

/** A capability that the app can do without is skipped, not failed, where the phone lacks it. */
export const STORAGE_CHECKS = {
  fileNames: createStorageCheck(STORAGE_CASES.names),
  directories: createStorageCheck(STORAGE_CASES.directories),
  reads: createStorageCheck(STORAGE_CASES.reads),
  writes: createStorageCheck(STORAGE_CASES.writes),
  renames: createStorageCheck(STORAGE_CASES.renames),
  deletions: createStorageCheck(STORAGE_CASES.deletions),

  async documentIds({ platform, location, createScratchStorage }) {
    if (location.kind === 'phone') skipCheck('noDrive');
    await createScratchStorage();
    if (!(await platform.diagnostics.hasPathDocumentIds(location))) skipCheck('opaqueDocumentIds');
  },

  async freeSpace(context) {
    // Android reports free space through a file's descriptor, and a new drive has no file.
    await writeSampleFile(context, 1);
    const storage = await context.createScratchStorage();
    await runContract(STORAGE_CASES.freeSpace, () => storage, context.signal);
    return (await storage.getFreeSpace()) ?? skipCheck('freeSpaceUnknown');
  },

  async cacheBypass(context) {
    const { openFile, verifyContent } = await writeSampleFile(context);
    await runAndClose(await openFile(), (file) =>
      file.isCacheBypassed ? verifyContent(file) : skipCheck('cacheNotBypassed'),
    );
  },

  async callLatency({ platform, signal, createScratchStorage }) {
    const storage = await createScratchStorage();
    const bytes = createRandomBytes(platform, 4096);
    const durationMs = await measureDuration(platform, async () => {
      for (let fileIndex = 0; fileIndex < LATENCY_FILE_COUNT; fileIndex++) {
        throwIfAborted(signal);
        await runAndClose(await storage.writeTempFile(FILE_NAME), async (file) => {
          await file.writeRange(0, bytes);
          await file.syncFile();
        });
        await storage.deleteFile(FILE_NAME);
      }
    });
    return durationMs / (LATENCY_FILE_COUNT * CALLS_PER_FILE);
  },

  async writeSpeed(context) {
    const { writeDurationMs } = await writeSampleFile(context, SPEED_SAMPLE_BYTES);
    return getBytesPerSecond(writeDurationMs);
  },

  async readSpeed(context) {
    const { openFile, verifyContent } = await writeSampleFile(context, SPEED_SAMPLE_BYTES);
    return getBytesPerSecond(await runAndClose(await openFile(), verifyContent));
  },
} satisfies Record<string, Check>;
