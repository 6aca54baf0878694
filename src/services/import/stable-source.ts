import { runAndClose } from '../../lib/byte-io';
import { getErrorCode, recordError } from '../../lib/error-log';
import { createContentHasher } from '../../lib/vault';
import type { Platform } from '../../ports/platform';
import type { SodiumApi } from '../../ports/sodium-api';
import type { SourceFile, SourceReader } from '../../ports/source-files';
import { digestSource, openSource, runUntilAborted, type OpenSource } from './open-source';
import { SourceError } from './source-error';

/** The size that the provider reports now, or the earlier one if it does not answer. */
export function getCurrentSize(
  sourceReader: SourceReader,
  { uri, sizeBytes }: SourceFile,
  signal: AbortSignal,
): Promise<number | null> {
  return runUntilAborted(signal, () =>
    sourceReader.getReportedSize(uri).catch((error: unknown) => {
      recordError('getSourceSize', getErrorCode(error));
      return sizeBytes;
    }),
  );
}

/** Like `openSource`, but the read at the end rejects if the file has changed its size. */
export async function openStableSource(
  { sodium, sourceReader }: Pick<Platform, 'sodium' | 'sourceReader'>,
  file: SourceFile,
  signal: AbortSignal,
): Promise<OpenSource> {
  const source = await openSource(sourceReader, file.uri, signal);
  let totalBytes = 0;

  function hasExpectedSize(): boolean {
    const reportedBytes = file.sizeBytes ?? totalBytes;
    // A pipe that exceeds its reported size was not cut short, and may not open a second time.
    if (!source.reader) return totalBytes >= reportedBytes;
    return totalBytes === reportedBytes && totalBytes === source.reader.sizeBytes;
  }

  /** A size that is merely wrong is wrong in the same way when everything is measured again. */
  async function isMismatchRepeatable(): Promise<boolean> {
    const reportedBytes = await getCurrentSize(sourceReader, file, signal);
    if (reportedBytes !== null && reportedBytes !== file.sizeBytes) return false;
    return runAndClose(
      await openSource(sourceReader, file.uri, signal),
      async (secondSource) =>
        secondSource.reader?.sizeBytes === source.reader?.sizeBytes &&
        (await digestSource(sodium, secondSource, { signal })).sizeBytes === totalBytes,
    );
  }

  return {
    ...source,
    async readBytes(target) {
      const byteCount = await source.readBytes(target);
      totalBytes += byteCount;
      if (byteCount > 0 || hasExpectedSize() || (await isMismatchRepeatable())) return byteCount;
      throw new SourceError({ code: 'changed' });
    },
  };
}

/** Makes the read at the end of `source` reject unless its content has `expectedHash`. */
export function requireHash(
  sodium: SodiumApi,
  source: OpenSource,
  expectedHash: string,
): OpenSource {
  const hasher = createContentHasher(sodium);
  return {
    ...source,
    async readBytes(target) {
      const byteCount = await source.readBytes(target);
      if (byteCount > 0) hasher.updateHash(target.subarray(0, byteCount));
      else if (hasher.finalizeHash() !== expectedHash) throw new SourceError({ code: 'changed' });
      return byteCount;
    },
  };
}
