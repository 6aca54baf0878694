import type { RandomAccessReader } from '../../ports/byte-io';
import type { Platform } from '../../ports/platform';
import type { SourceListing, SourceReader } from '../../ports/source-files';
import { createReaderStream, runAndClose } from '../byte-io';
import { ArchiveError } from './archive-error';
import { buildArchiveTree } from './archive-tree';
import { openEntryReader, type EntryReader } from './entry-reader';
import { getArchiveUri, isArchiveEntryUri, parseDirectoryIndex, parseFileUri } from './entry-uri';
import { listEntries } from './list-entries';

type ArchivePorts = Pick<Platform, 'sourceReader' | 'decompressor'>;

async function openArchive(sourceReader: SourceReader, uri: string): Promise<RandomAccessReader> {
  const archive = await sourceReader.openRandomAccess(uri);
  if (!archive) throw new ArchiveError('archiveNotSeekable', 'archive is a pipe');
  return archive;
}

/** The listing of each directory in the archive, its root first. */
export async function readArchiveTree(
  sourceReader: SourceReader,
  archiveUri: string,
  signal: AbortSignal,
): Promise<SourceListing[]> {
  const archive = await openArchive(sourceReader, archiveUri);
  const entries = await runAndClose(archive, () => listEntries(archive, signal));
  return buildArchiveTree(archiveUri, entries, signal);
}

/** Extends `sourceReader` to the files and directories inside archives. */
export function createArchiveSourceReader(
  { sourceReader, decompressor }: ArchivePorts,
  signal: AbortSignal,
): SourceReader {
  const context = { decompressor, signal, bufferPool: [] };
  /** A scan is depth-first, so it finishes one archive before it starts the next. */
  let tree: { archiveUri: string; listings: SourceListing[] } | undefined;

  async function listEntryDirectory(uri: string): Promise<SourceListing> {
    const archiveUri = getArchiveUri(uri);
    if (tree?.archiveUri !== archiveUri)
      tree = { archiveUri, listings: await readArchiveTree(sourceReader, archiveUri, signal) };
    const listing = tree.listings[parseDirectoryIndex(uri)];
    if (!listing) throw new ArchiveError('archiveDamaged', 'directoryIndex is out of range');
    return listing;
  }

  async function openEntry(uri: string): Promise<EntryReader> {
    const archive = await openArchive(sourceReader, getArchiveUri(uri));
    try {
      return await openEntryReader(context, archive, parseFileUri(uri));
    } catch (error) {
      await archive.close();
      throw error;
    }
  }

  const entrySourceReader: SourceReader = {
    openStream: async (uri) => createReaderStream(await openEntry(uri)),
    openRandomAccess: openEntry,
    listDirectory: listEntryDirectory,
    getReportedSize: (uri) => Promise.resolve(parseFileUri(uri).sizeBytes),
    getModifiedTime: () => Promise.resolve(null),
  };
  const selectReader = (uri: string): SourceReader =>
    isArchiveEntryUri(uri) ? entrySourceReader : sourceReader;

  return {
    openStream: (uri) => selectReader(uri).openStream(uri),
    openRandomAccess: (uri) => selectReader(uri).openRandomAccess(uri),
    listDirectory: (uri) => selectReader(uri).listDirectory(uri),
    getReportedSize: (uri) => selectReader(uri).getReportedSize(uri),
    getModifiedTime: (uri, isSeekable) => selectReader(uri).getModifiedTime(uri, isSeekable),
  };
}
