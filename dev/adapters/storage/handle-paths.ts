import { getPathSegments } from '../../../src/lib/storage-path';

export async function resolveDirectory(
  root: FileSystemDirectoryHandle,
  segments: readonly string[],
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = root;
  for (const segment of segments) directory = await directory.getDirectoryHandle(segment, options);
  return directory;
}

export interface EntryAddress {
  readonly parent: FileSystemDirectoryHandle;
  readonly name: string;
}

export async function resolveParent(
  root: FileSystemDirectoryHandle,
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<EntryAddress> {
  const segments = getPathSegments(path);
  const name = segments.pop() ?? '';
  return { parent: await resolveDirectory(root, segments, options), name };
}

/** Null if `parent` has no entry named `name`. */
export async function getEntryKind(address: EntryAddress): Promise<FileSystemHandleKind | null> {
  try {
    return (await address.parent.getFileHandle(address.name)).kind;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'TypeMismatchError') return 'directory';
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}
