import { readArchiveTree } from '../../lib/archive/archive-source-reader';
import { formatDirectoryUri } from '../../lib/archive/entry-uri';
import type { SourceDirectory, SourceFile, SourceReader } from '../../ports/source-files';
import type { ImportRequest } from '../import/import-entry';
import { runUntilAborted } from '../import/open-source';
import { omitSystemFiles } from '../import/scan-directory';
import { SourceError, type SourceErrorCode } from '../import/source-error';
import { ServiceError } from '../service-error';

/** By name, because an office document or an e-book has the same signature. */
const ARCHIVE_NAME_PATTERN = /\.zip$/i;

type RequestSources = Pick<ImportRequest, 'files' | 'directories' | 'archives'>;

export class UnpackError extends ServiceError<{
  readonly code: SourceErrorCode;
  readonly name: string;
}> {}

export function isArchiveFile({ name }: SourceFile): boolean {
  return ARCHIVE_NAME_PATTERN.test(name);
}

async function openArchive(
  sourceReader: SourceReader,
  { uri, name }: SourceFile,
  signal: AbortSignal,
): Promise<{ root: SourceDirectory; fileCount: number }> {
  const listings = await runUntilAborted(signal, () =>
    readArchiveTree(sourceReader, uri, signal),
  ).catch((cause: unknown) => {
    if (!(cause instanceof SourceError)) throw cause;
    throw new UnpackError({ code: cause.code, name }, { cause });
  });
  const fileCount = listings.reduce((sum, { files }) => sum + files.length, 0);
  const { files, directories } = omitSystemFiles(listings[0]!);
  // The parts of an export each hold one directory, and so share one folder.
  if (files.length === 0 && directories.length === 1) return { root: directories[0]!, fileCount };
  const folderName = name.replace(ARCHIVE_NAME_PATTERN, '') || name;
  return { root: { uri: formatDirectoryUri(uri, 0), name: folderName }, fileCount };
}

/**
 * Replaces each ZIP file with the directory inside it. Reads no entry, and rejects with
 * `UnpackError` for the first archive that cannot be unpacked.
 */
export async function openArchives(
  sourceReader: SourceReader,
  { files = [], directories = [] }: RequestSources,
  signal: AbortSignal,
): Promise<Required<RequestSources>> {
  const roots: SourceDirectory[] = [];
  const archives = [];
  for (const file of new Map(
    files.filter(isArchiveFile).map((file) => [file.uri, file]),
  ).values()) {
    const { root, fileCount } = await openArchive(sourceReader, file, signal);
    roots.push(root);
    archives.push({ uri: file.uri, fileCount });
  }
  return {
    files: files.filter((file) => !isArchiveFile(file)),
    directories: [...directories, ...roots],
    archives,
  };
}
