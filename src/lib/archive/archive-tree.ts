import type { SourceListing } from '../../ports/source-files';
import { visitInSlices } from '../time-slices';
import { ArchiveError, MAX_ENTRY_COUNT } from './archive-error';
import { formatDirectoryUri, formatFileUri } from './entry-uri';
import type { ArchiveEntry } from './list-entries';

/** Files below this depth go into its directory. */
const MAX_DEPTH = 32;
/** The same in every language. The times below it are those of the export. */
const TAKEOUT_PREFIX = 'Takeout/';

interface DirectoryNode {
  readonly listing: SourceListing;
  readonly children: Map<string, DirectoryNode>;
}

/** Windows tools have written backslashes. Empty, `.` and `..` segments name no directory. */
function splitDirectoryName(name: string): string[] {
  return name
    .split(/[/\\]/)
    .filter((segment) => !/^\.{0,2}$/.test(segment))
    .slice(0, MAX_DEPTH);
}

/** The listing of each directory, by the index in its URI. The first is the archive's root. */
export async function buildArchiveTree(
  archiveUri: string,
  entries: readonly ArchiveEntry[],
  signal: AbortSignal,
): Promise<SourceListing[]> {
  const listings: SourceListing[] = [];
  const nodesByName = new Map<string, DirectoryNode>();

  function createNode(): DirectoryNode {
    const listing = { files: [], directories: [] };
    // One name can imply many directories.
    if (listings.push(listing) > MAX_ENTRY_COUNT) {
      throw new ArchiveError('tooManyEntries', `directory count exceeds ${MAX_ENTRY_COUNT}`);
    }
    return { listing, children: new Map() };
  }

  function getChild({ listing, children }: DirectoryNode, name: string): DirectoryNode {
    if (!children.has(name)) {
      listing.directories.push({ uri: formatDirectoryUri(archiveUri, listings.length), name });
      children.set(name, createNode());
    }
    return children.get(name)!;
  }

  const root = createNode();
  await visitInSlices(entries, signal, (entry) => {
    const { name, isDirectory, sizeBytes } = entry;
    const nameOffset = Math.max(name.lastIndexOf('/'), name.lastIndexOf('\\')) + 1;
    const directoryName = isDirectory ? name : name.slice(0, nameOffset);
    const node =
      nodesByName.get(directoryName) ?? splitDirectoryName(directoryName).reduce(getChild, root);
    nodesByName.set(directoryName, node);
    if (isDirectory) return;
    node.listing.files.push({
      uri: formatFileUri(archiveUri, entry),
      name: name.slice(nameOffset) || name,
      sizeBytes,
      modifiedAtMs: name.startsWith(TAKEOUT_PREFIX) ? null : entry.modifiedAtMs,
    });
  });
  return listings;
}
