import { isAbortError } from '../../lib/abort';
import { readByteRange, runAndClose } from '../../lib/byte-io';
import { createErrorRecorder } from '../../lib/error-log';
import { HEADER_FILE, type Vault } from '../../lib/vault';
import type { RandomAccessReader } from '../../ports/byte-io';
import type { SourceFile, SourceListing, SourceReader } from '../../ports/source-files';
import type { DirectoryScan } from './import-entry';
import { getSourceErrorCode } from './source-error';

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
    headerFile &&
    (await sourceReader
      .openRandomAccess(headerFile.uri)
      .catch(createErrorRecorder('readSourceHeader')));
  const identity =
    header && (await readIdentity(header).catch(createErrorRecorder('readSourceHeader')));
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

/** Also sorts by name. */
export function omitSystemFiles({ files, directories }: SourceListing): SourceListing {
  return {
    files: selectByName(files, SYSTEM_FILE_PATTERN),
    directories: selectByName(directories, SYSTEM_DIRECTORY_PATTERN),
  };
}

/**
 * Lists one directory without its system files. Null for the vault's own directory, and for one
 * that `selectFiles` leaves empty, whose folder the user may have deleted.
 */
export async function scanDirectory(
  dependencies: ScanDependencies,
  uri: string,
  selectFiles?: (files: readonly SourceFile[]) => Promise<SourceFile[]>,
): Promise<DirectoryScan> {
  let listing: SourceListing;
  try {
    listing = await dependencies.sourceReader.listDirectory(uri);
  } catch (error) {
    if (isAbortError(error)) throw error;
    return { failureCode: getSourceErrorCode(error) };
  }
  if (await isVaultDirectory(dependencies, listing)) return null;
  const selectedFiles = (await selectFiles?.(listing.files)) ?? listing.files;
  const { files, directories } = omitSystemFiles({ ...listing, files: selectedFiles });
  return selectFiles && files.length + directories.length === 0 ? null : { files, directories };
}
