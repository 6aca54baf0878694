import { isUtf8 } from 'node:buffer';
import { realpathSync, statSync, type Stats } from 'node:fs';
import { open, readdir } from 'node:fs/promises';
import { basename, resolve, sep } from 'node:path';
import { createErrorRecorder, getErrorCode, recordError } from '../../src/lib/error-log';
import type { SourceFile, SourceListing, SourceReader } from '../../src/ports/source-files';
import { openNodeFile, toStorageError, type FileOperationRunner } from './node-file';

/** A URI is an absolute path or, for a path that is not valid UTF-8, this prefix and its bytes. */
const HEX_PREFIX = 'hex:';

function encodeUri(path: Buffer): string {
  return isUtf8(path) ? path.toString() : HEX_PREFIX + path.toString('hex');
}

function decodeUri(uri: string): Buffer {
  return uri.startsWith(HEX_PREFIX)
    ? Buffer.from(uri.slice(HEX_PREFIX.length), 'hex')
    : Buffer.from(uri);
}

function appendSeparator(path: Buffer): Buffer {
  return path.toString().endsWith(sep) ? path : Buffer.concat([path, Buffer.from(sep)]);
}

/** Null for a broken link or a denied path; opening the path then reports the cause. */
function getStats(path: Buffer): Stats | null {
  try {
    return statSync(path);
  } catch (error) {
    recordError('statSource', getErrorCode(error));
    return null;
  }
}

function describeFile(stats: Stats | null): Required<Omit<SourceFile, 'uri' | 'name'>> {
  return stats?.isFile()
    ? { sizeBytes: stats.size, modifiedAtMs: Math.round(stats.mtimeMs) }
    : { sizeBytes: null, modifiedAtMs: null };
}

const runOperation: FileOperationRunner = (operation) =>
  Promise.resolve()
    .then(operation)
    .catch((error: unknown) => Promise.reject(toStorageError(error)));

async function listDirectory(uri: string): Promise<SourceListing> {
  const directoryPath = appendSeparator(decodeUri(uri));
  const listing: SourceListing = { files: [], directories: [] };
  for (const nameBytes of await readdir(directoryPath, 'buffer')) {
    const name = nameBytes.toString();
    const path = Buffer.concat([directoryPath, nameBytes]);
    const stats = getStats(path);
    if (stats?.isDirectory()) {
      // Canonical URIs let the scanner detect loops. A link to an ancestor always is one.
      const realPath = realpathSync.native(path, 'buffer');
      const isAncestor = directoryPath.indexOf(appendSeparator(realPath)) === 0;
      if (!isAncestor) listing.directories.push({ uri: encodeUri(realPath), name });
    } else if (!stats || stats.isFile()) {
      listing.files.push({ uri: encodeUri(path), name, ...describeFile(stats) });
    }
  }
  return listing;
}

/** Converts command-line arguments. A path that cannot be read becomes a file, and fails as one. */
export function resolveSourcePaths(paths: readonly string[]): SourceListing {
  const listing: SourceListing = { files: [], directories: [] };
  for (const path of paths.map((relativePath) => resolve(relativePath))) {
    const name = basename(path);
    const stats = getStats(Buffer.from(path));
    if (stats?.isDirectory()) listing.directories.push({ uri: realpathSync.native(path), name });
    else listing.files.push({ uri: path, name, ...describeFile(stats) });
  }
  return listing;
}

/** Follows symbolic links. Listings omit pipes, sockets and devices. */
export function createNodeSourceReader(): SourceReader {
  return {
    openStream: (uri) =>
      runOperation(async () => {
        const handle = await open(decodeUri(uri));
        return {
          readBytes: (target) =>
            runOperation(async () => (await handle.read(target, 0, target.length)).bytesRead),
          close: () => handle.close().catch(createErrorRecorder('closeFile')),
        };
      }),
    openRandomAccess: (uri) =>
      runOperation(() => {
        const path = decodeUri(uri);
        return statSync(path).isFile() ? openNodeFile(path, 'r', runOperation) : null;
      }),
    listDirectory: (uri) => runOperation(() => listDirectory(uri)),
    getReportedSize: (uri) => runOperation(() => describeFile(statSync(decodeUri(uri))).sizeBytes),
    getModifiedTime: (uri) =>
      runOperation(() => describeFile(statSync(decodeUri(uri))).modifiedAtMs),
  };
}
