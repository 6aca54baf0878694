import type * as zip from '@zip.js/zip.js/lib/zip-core-reader.js';
import type { RandomAccessReader } from '../../ports/byte-io';
import type { CompressionMethod } from '../../ports/decompressor';
import { isStorageError } from '../../ports/storage-error';
import { isAbortError } from '../abort';
import { readByteRange } from '../byte-io';
import { getTotalBytes } from '../numbers';
import { hasSliceEnded, yieldToEventLoop } from '../time-slices';
import {
  ArchiveError,
  MAX_ENTRY_COUNT,
  MAX_EXPANSION_RATIO,
  type ArchiveErrorCode,
} from './archive-error';

/** A smaller total is accepted at any ratio, since a blank scan or a log can exceed it. */
const MIN_LIMITED_BYTES = 100_000_000;
/** The central directory is read whole. */
const MAX_DIRECTORY_BYTES = MAX_ENTRY_COUNT * 400;
/** Writers without a time store the earliest DOS date, in 1980. */
const MIN_MODIFIED_AT_MS = Date.UTC(1981, 0);
const METHODS: Readonly<Partial<Record<number, CompressionMethod>>> = { 0: 'stored', 8: 'deflate' };

/** All that is needed to read an entry without the central directory. */
export interface EntryLocation {
  readonly headerOffset: number;
  readonly compressedBytes: number;
  readonly sizeBytes: number;
  readonly crc32: number;
  readonly method: CompressionMethod;
}

export interface ArchiveEntry extends EntryLocation {
  /** Untrusted text. */
  readonly name: string;
  readonly isDirectory: boolean;
  readonly modifiedAtMs: number | null;
}

function toZipSource(archive: RandomAccessReader): zip.Reader<unknown> {
  const source: Pick<zip.Reader<unknown>, 'size' | 'readUint8Array'> = {
    size: archive.sizeBytes,
    readUint8Array(offset, requestedLength) {
      const length = Math.max(0, Math.min(requestedLength, archive.sizeBytes - offset));
      if (length <= MAX_DIRECTORY_BYTES) return readByteRange(archive, offset, length);
      throw new ArchiveError('tooManyEntries', `central directory has ${length} bytes`);
    },
  };
  return source as zip.Reader<unknown>;
}

/** Reads only the first entry, since `onprogress` doubles the cost of each. */
async function readEntryCount(zipReader: zip.ZipReader<unknown>): Promise<number> {
  let entryCount = 0;
  const onprogress = (_: number, totalCount: number): void => void (entryCount = totalCount);
  await zipReader.getEntriesGenerator({ onprogress }).next();
  return entryCount;
}

function checkEntryCount(entryCount: number): void {
  if (entryCount <= MAX_ENTRY_COUNT) return;
  throw new ArchiveError('tooManyEntries', `entryCount ${entryCount} exceeds ${MAX_ENTRY_COUNT}`);
}

function toArchiveEntry(entry: zip.Entry): ArchiveEntry {
  if (entry.encrypted) throw new ArchiveError('archiveEncrypted', 'an entry is encrypted');
  const method = METHODS[entry.compressionMethod];
  if (!method) {
    throw new ArchiveError('unsupportedCompression', `method is ${entry.compressionMethod}`);
  }
  const modifiedAtMs = entry.lastModDate.getTime();
  return {
    name: entry.filename,
    isDirectory: entry.directory && entry.uncompressedSize === 0,
    headerOffset: entry.offset,
    compressedBytes: entry.compressedSize,
    sizeBytes: entry.uncompressedSize,
    crc32: entry.crc32 ?? 0,
    method,
    modifiedAtMs: modifiedAtMs >= MIN_MODIFIED_AT_MS ? modifiedAtMs : null,
  };
}

async function hasZipSignature(archive: RandomAccessReader): Promise<boolean> {
  return 'PK'.startsWith(String.fromCharCode(...(await readByteRange(archive, 0, 2))));
}

async function getFailureCode(
  library: typeof zip,
  archive: RandomAccessReader,
  error: unknown,
): Promise<ArchiveErrorCode> {
  const message = error instanceof Error && error.message;
  if (message === library.ERR_SPLIT_ZIP_FILE) return 'archiveSpanned';
  if (message === library.ERR_ENCRYPTED_CENTRAL_DIRECTORY) return 'archiveEncrypted';
  if (!(await hasZipSignature(archive))) return 'notArchive';
  const lacksEnd = message === library.ERR_EOCDR_NOT_FOUND || archive.sizeBytes < 22;
  return lacksEnd ? 'archiveTruncated' : 'archiveDamaged';
}

/**
 * Reads the central directory of a ZIP or ZIP64 archive, and no entry. Rejects with `ArchiveError`
 * unless every entry can be unpacked within the limits.
 */
export async function listEntries(
  archive: RandomAccessReader,
  signal: AbortSignal,
): Promise<ArchiveEntry[]> {
  // Loaded on first use, to keep it out of the start of the app and of each command.
  const library = await import('@zip.js/zip.js/lib/zip-core-reader.js');
  const entries: ArchiveEntry[] = [];
  const decoder = new TextDecoder();
  const zipReader = new library.ZipReader(toZipSource(archive), {
    // No name is used as a path, so none is unsafe.
    filenameValidation: 'tolerant',
    // The library would construct a decoder for each name and each comment.
    decodeText: (bytes, encoding, type) => {
      if (type === 'comment') return '';
      return encoding === 'utf-8' ? decoder.decode(bytes) : undefined;
    },
  });
  try {
    checkEntryCount(await readEntryCount(zipReader));
    for await (const entry of zipReader.getEntriesGenerator()) {
      // Without ZIP64, the stated count wraps at 65,536.
      checkEntryCount(entries.push(toArchiveEntry(entry)));
      if (hasSliceEnded()) await yieldToEventLoop(signal);
    }
  } catch (cause) {
    if (cause instanceof ArchiveError || isStorageError(cause) || isAbortError(cause)) throw cause;
    const code = await getFailureCode(library, archive, cause);
    throw new ArchiveError(code, 'central directory is unreadable', { cause });
  }
  const warnings = zipReader.warnings?.map(({ reason }) => reason) ?? [];
  // The directory that was found is that of an archive inside this one.
  if (warnings.includes(library.WARNING_PREPENDED_DATA) && (await hasZipSignature(archive))) {
    throw new ArchiveError('archiveTruncated', 'central directory omits the first entry');
  }
  if (warnings.includes(library.WARNING_TRAILING_CENTRAL_DIRECTORY_DATA)) {
    throw new ArchiveError('archiveDamaged', 'central directory exceeds its entry count');
  }
  const totalBytes = getTotalBytes(entries);
  if (totalBytes > Math.max(MIN_LIMITED_BYTES, archive.sizeBytes * MAX_EXPANSION_RATIO)) {
    throw new ArchiveError('excessiveExpansion', `${archive.sizeBytes} bytes give ${totalBytes}`);
  }
  return entries;
}
