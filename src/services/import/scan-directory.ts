import { throwIfAborted } from '../../lib/abort';
import { readByteRange, runAndClose } from '../../lib/byte-io';
import { HEADER_FILE, type Vault } from '../../lib/vault';
import type { RandomAccessReader } from '../../ports/byte-io';
import type { SourceListing, SourceReader } from '../../ports/source-files';
import type { OperationContext } from '../session/vault-session';
import type { DirectoryRequest, DirectoryScan } from './import-job';
import { getSourceErrorMessage } from './source-error';

// Other hidden files and directories are imported, since people also hide photos that way.
const SYSTEM_FILE_PATTERN =
  /^(?:(?:\.DS_Store|\.directory|\.localized|\.nomedia|desktop\.ini|(?:eh)?thumbs\.db|Icon\r)$|\._|\.(?:pending|trashed)-\d+-)/i;
const SYSTEM_DIRECTORY_PATTERN =
  /^(?:\.AppleDouble|\.fseventsd|\.Spotlight-V100|\.TemporaryItems|\.thumbnails|\.Trash(?:es|-\d+)?|\$RECYCLE\.BIN|@eaDir|__MACOSX|lost\+found|System Volume Information)$/i;

/** Covers the vault id and the wrapped key in `header`. */
const IDENTITY_BYTES = 256;

interface ScanDependencies {
  readonly vault: Vault;
  readonly sourceReader: SourceReader;
}

function readIdentity(header: RandomAccessReader): Promise<string> {
  return runAndClose(header, async () => (await readByteRange(header, 0, IDENTITY_BYTES)).join());
}

/** One directory has many URIs, so the vault's own is recognized by its header. */
async function isVaultDirectory(
  { vault, sourceReader }: ScanDependencies,
  { files }: SourceListing,
): Promise<boolean> {
  const headerFile = files.find(({ name }) => name === HEADER_FILE);
  const header =
    headerFile && (await sourceReader.openRandomAccess(headerFile.uri).catch(() => null));
  const identity = header && (await readIdentity(header).catch(() => null));
  return (
    Boolean(identity) &&
    identity === (await readIdentity(await vault.storage.readFile(HEADER_FILE)))
  );
}

function selectByName<Entry extends { name: string }>(entries: Entry[], excluded: RegExp): Entry[] {
  return entries
    .filter(({ name }) => !excluded.test(name))
    .sort((left, right) => (left.name < right.name ? -1 : 1));
}

/** Lists a directory tree. A directory that cannot be listed becomes a failed entry. */
export async function scanDirectory(
  dependencies: ScanDependencies,
  rootRequest: DirectoryRequest,
  { signal, reportProgress }: OperationContext,
): Promise<DirectoryScan> {
  const { folderId } = rootRequest;
  const scan: DirectoryScan = { entries: [], emptyFolders: [] };

  async function visitDirectory(request: DirectoryRequest, ancestorUris: string[]): Promise<void> {
    const { uri, name } = request.source;
    if (ancestorUris.includes(uri)) return;
    throwIfAborted(signal);
    reportProgress({
      phase: 'findingFiles',
      currentName: name,
      completedCount: 0,
      totalCount: scan.entries.length,
      completedBytes: 0,
      totalBytes: 0,
    });

    let listing: SourceListing;
    try {
      listing = await dependencies.sourceReader.listDirectory(uri);
    } catch (error) {
      const source = { uri, name, sizeBytes: null };
      const failureMessage = getSourceErrorMessage(error);
      scan.entries.push({
        ...request,
        source,
        isDirectory: true,
        status: 'failed',
        failureMessage,
      });
      return;
    }
    if (await isVaultDirectory(dependencies, listing)) return;

    const folderPath = [...request.folderPath, name];
    const files = selectByName(listing.files, SYSTEM_FILE_PATTERN);
    const directories = selectByName(listing.directories, SYSTEM_DIRECTORY_PATTERN);
    if (files.length + directories.length === 0) scan.emptyFolders.push({ folderId, folderPath });
    for (const source of files)
      scan.entries.push({ source, folderId, folderPath, status: 'waiting' });
    for (const source of directories) {
      await visitDirectory({ source, folderId, folderPath }, [...ancestorUris, uri]);
    }
  }

  await visitDirectory(rootRequest, []);
  return scan;
}
