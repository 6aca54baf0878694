import { visitInSlices } from '../time-slices';
import { findCompanions } from './find-companions';
import { matchSidecars } from './match-sidecars';
import type { TakeoutDetails } from './takeout-document';
import {
  getDirectoryNameKey,
  isExportPath,
  splitTakeoutName,
  type TakeoutDirectory,
  type TakeoutFile,
} from './takeout-file';

interface MediaRole<File> {
  readonly type: 'media';
  /** From its sidecar, or from that of the photo that it belongs to. */
  readonly details: TakeoutDetails | undefined;
  readonly albumName: string | undefined;
  /** The file of which it is an edited copy. */
  readonly original: File | undefined;
  /** The first other file with its name and `contentKey`. Only a hash can prove them equal. */
  readonly repeatOf: File | undefined;
}

export type FileRole<File> =
  | MediaRole<File>
  | { readonly type: 'sidecar'; readonly owner: File | undefined }
  | { readonly type: 'album'; readonly albumName: string };

function getParentKey({ path }: TakeoutDirectory): string {
  return getDirectoryNameKey(path.at(-2) ?? path.at(-1) ?? '');
}

function listDirectories(files: readonly TakeoutFile[]): TakeoutDirectory[] {
  return [...new Set(files.map(({ directory }) => directory))];
}

/** Any JSON file can have a title, so it describes an album only in or beside a directory of sidecars. */
function findAlbums<File extends TakeoutFile>(
  files: readonly File[],
  sidecars: readonly File[],
  knownAlbumNames: readonly string[],
): { roles: Map<File, FileRole<File>>; albumNames: Map<TakeoutDirectory, string> } {
  const parentKeys = new Set(listDirectories(sidecars).map(getParentKey));
  const isInExport = (directory: TakeoutDirectory): boolean =>
    parentKeys.has(getParentKey(directory));

  const roles = new Map<File, FileRole<File>>();
  const namesByKey = new Map(knownAlbumNames.map((name) => [getDirectoryNameKey(name), name]));
  const describedDirectories = new Set<TakeoutDirectory>();
  for (const file of files) {
    const { document, directory } = file;
    if (document?.type !== 'album' || !isInExport(directory)) continue;
    const isNamedAfterIt = getDirectoryNameKey(document.title) === directory.nameKey;
    if ((document.hasUnknownMembers && !isNamedAfterIt) || describedDirectories.has(directory))
      continue;
    const albumName = document.title.trim() || directory.path.at(-1)?.trim();
    if (!albumName) continue;
    describedDirectories.add(directory);
    namesByKey.set(directory.nameKey, albumName);
    roles.set(file, { type: 'album', albumName });
  }

  const albumNames = new Map<TakeoutDirectory, string>();
  for (const directory of listDirectories(files).filter(isInExport)) {
    const albumName = namesByKey.get(directory.nameKey);
    if (albumName) albumNames.set(directory, albumName);
  }
  return { roles, albumNames };
}

/** A sidecar from an earlier import takes only a new file that has no other. */
async function matchAcrossImports<File extends TakeoutFile>(
  media: readonly File[],
  sidecars: readonly File[],
  signal: AbortSignal,
): Promise<Map<File, File>> {
  const newSidecars = sidecars.filter(({ isInVault }) => !isInVault);
  const sidecarsByFile = await matchSidecars(media, newSidecars, signal);
  const earlierMatches = await matchSidecars(
    media.filter((file) => !file.isInVault && !sidecarsByFile.has(file)),
    sidecars.filter(({ isInVault }) => isInVault),
    signal,
  );
  earlierMatches.forEach((sidecar, file) => sidecarsByFile.set(file, sidecar));
  return sidecarsByFile;
}

/**
 * What each file of a Google Takeout export is. Other files get no role. `knownAlbumNames` stand in
 * for album metadata that was in a part imported earlier.
 */
export async function assignRoles<File extends TakeoutFile>(
  files: readonly File[],
  knownAlbumNames: readonly string[],
  signal: AbortSignal,
): Promise<Map<File, FileRole<File>>> {
  const sidecars = files.filter(({ document }) => document?.type === 'sidecar');
  if (sidecars.length === 0 && !files.some(({ directory }) => isExportPath(directory.path)))
    return new Map();
  const { roles, albumNames } = findAlbums(files, sidecars, knownAlbumNames);
  const media = files.filter((file) => file.document?.type !== 'sidecar' && !roles.has(file));
  const sidecarsByFile = await matchAcrossImports(media, sidecars, signal);
  for (const sidecar of sidecars) roles.set(sidecar, { type: 'sidecar', owner: undefined });
  sidecarsByFile.forEach((sidecar, owner) => roles.set(sidecar, { type: 'sidecar', owner }));

  const companions = await findCompanions(
    media.filter((file) => !sidecarsByFile.has(file)),
    media.filter((file) => sidecarsByFile.has(file) || file.isInVault),
    signal,
  );

  // The file in its year's directory is the one to store, so that its folder is the year's.
  const orderedMedia = [
    ...media.filter(({ isStored }) => isStored),
    ...media.filter(({ isStored, directory }) => !isStored && !albumNames.has(directory)),
    ...media.filter(({ isStored, directory }) => !isStored && albumNames.has(directory)),
  ];
  const firstFiles = new Map<string, File>();
  await visitInSlices(orderedMedia, signal, (file) => {
    const candidate = companions.get(file);
    const document = sidecarsByFile.get(candidate?.original ?? file)?.document;
    const details = document?.type === 'sidecar' ? document.details : undefined;
    const albumName = albumNames.get(file.directory);
    // Two items that both had sidecars in an earlier part are not an original and its copy.
    const isEdited = candidate?.isEdited && (details ?? !file.isInVault);
    const original = isEdited ? candidate.original : undefined;

    const { stem, extension } = splitTakeoutName(file.name);
    const repeatKey = `${details?.isDeleted}/${file.contentKey}/${stem}${extension}`;
    const repeatOf = firstFiles.get(repeatKey);
    if (!repeatOf && file.contentKey !== null) firstFiles.set(repeatKey, file);
    if (details ?? albumName ?? original ?? (repeatOf && isExportPath(file.directory.path))) {
      roles.set(file, { type: 'media', details, albumName, original, repeatOf });
    }
  });
  return roles;
}
