import type { RandomAccessReader } from '../../../ports/byte-io';
import type { ReadableFile } from '../../../ports/vault-storage';
import { groupBy } from '../../group-by';
import { parsePartName } from './part-names';

type PartFile = RandomAccessReader & Partial<ReadableFile>;

export interface BackupFilePart {
  readonly name: string;
  readonly openPart: () => Promise<PartFile>;
}

interface JoinedParts extends ReadableFile {
  /** A part before the last one is missing or short. Its range reads as zeros. */
  readonly hasGap: boolean;
}

/** A torn rename can leave a part under both of its names, and either of them empty. */
async function selectLongestPart(parts: readonly BackupFilePart[]): Promise<BackupFilePart> {
  if (parts.length === 1) return parts[0]!;
  const sizes: number[] = [];
  for (const part of parts) {
    const file = await part.openPart();
    sizes.push(file.sizeBytes);
    await file.close();
  }
  return parts[sizes.indexOf(Math.max(...sizes))]!;
}

/** Reads the concatenation of `parts`, which may be given in any order. */
export async function joinParts(parts: readonly BackupFilePart[]): Promise<JoinedParts> {
  const partsByIndex = new Map<number, BackupFilePart>();
  for (const [partIndex, group] of groupBy(parts, (part) => parsePartName(part.name).partIndex)) {
    partsByIndex.set(partIndex, await selectLongestPart(group));
  }
  const openFiles = new Map<number, Promise<PartFile>>();

  async function closeFiles(partIndices: readonly number[]): Promise<void> {
    const files = partIndices.map((partIndex) => openFiles.get(partIndex));
    partIndices.forEach((partIndex) => openFiles.delete(partIndex));
    await Promise.allSettled(files.map(async (file) => (await file)?.close()));
  }

  async function runWithPart<Result>(
    partIndex: number,
    task: (file: PartFile) => Result | Promise<Result>,
  ): Promise<Result> {
    const file = openFiles.get(partIndex) ?? partsByIndex.get(partIndex)!.openPart();
    openFiles.set(partIndex, file);
    try {
      return await task(await file);
    } catch (error) {
      // A handle does not survive unplugging its drive, so the next read opens the part again.
      if (openFiles.get(partIndex) === file) await closeFiles([partIndex]);
      throw error;
    }
  }

  const close = (): Promise<void> => closeFiles([...openFiles.keys()]);
  const sizes = new Map<number, number>();
  let isCacheBypassed = true;
  try {
    for (const partIndex of partsByIndex.keys()) {
      await runWithPart(partIndex, (file) => {
        sizes.set(partIndex, file.sizeBytes);
        isCacheBypassed &&= file.isCacheBypassed === true;
      });
    }
  } catch (error) {
    await close();
    throw error;
  }
  const partBytes = Math.max(1, ...sizes.values());
  const lastIndex = Math.max(0, ...sizes.keys());
  const sizeBytes = lastIndex * partBytes + (sizes.get(lastIndex) ?? 0);

  return {
    sizeBytes,
    isCacheBypassed,
    hasGap: [...sizes.values()].reduce((sum, size) => sum + size, 0) < sizeBytes,
    async readRange(offset, target) {
      const length = Math.max(0, Math.min(target.length, sizeBytes - offset));
      for (let filledBytes = 0; filledBytes < length;) {
        const partIndex = Math.floor((offset + filledBytes) / partBytes);
        const partOffset = (offset + filledBytes) % partBytes;
        const range = target.subarray(filledBytes, length).subarray(0, partBytes - partOffset);
        const byteCount = sizes.has(partIndex)
          ? await runWithPart(partIndex, (file) => file.readRange(partOffset, range))
          : 0;
        range.fill(0, byteCount);
        filledBytes += range.length;
      }
      return length;
    },
    close,
  };
}
