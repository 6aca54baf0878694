import { createStore, del, get, set } from 'idb-keyval';
import type { SourceDirectory, SourceFile, SourceListing } from '../../src/ports/source-files';
import { StorageError } from '../../src/ports/storage-error';
import { getDeviceState } from './device-state';

/** Holds files that belong to other apps on a phone, so it is not part of the app's storage. */
export const GALLERY_DATABASE_NAME = 'dev.phoneGallery';

/** Deleting an original removes only this record, never the file on the computer. */
interface Original {
  readonly file: File;
  readonly isOnPhone: boolean;
  readonly isDeletable: boolean;
}

const database = createStore(GALLERY_DATABASE_NAME, 'values');
const originals = new Map<string, Original>();
let launchShare: File[] = [];

function createRootUri(): string {
  return `gallery://${crypto.randomUUID()}`;
}

function createOriginal(file: File, hasWriteGrant: boolean): Original {
  const isOnPhone = !getDeviceState().isSourceInCloud;
  return { file, isOnPhone, isDeletable: isOnPhone && hasWriteGrant };
}

function toSourceFile(uri: string, file: File): SourceFile {
  return { uri, name: file.name, sizeBytes: file.size, modifiedAtMs: file.lastModified };
}

/** Restores what outlives the process: the last picked directory, and a launching share. */
export async function loadPhoneGallery(): Promise<void> {
  const directoryEntries = await get<[string, Original][]>('directory', database);
  for (const [uri, original] of directoryEntries ?? []) originals.set(uri, original);
  launchShare = (await get<File[]>('launchShare', database)) ?? [];
  if (launchShare.length > 0) await del('launchShare', database);
}

/** The next page load receives `files` as the share that started the app. */
export function saveLaunchShare(files: readonly File[]): Promise<void> {
  return set('launchShare', files, database);
}

export function takeLaunchShare(): File[] {
  return launchShare.splice(0);
}

export function addOriginals(files: readonly File[], hasWriteGrant: boolean): SourceFile[] {
  return files.map((file) => {
    const uri = createRootUri();
    originals.set(uri, createOriginal(file, hasWriteGrant));
    return toSourceFile(uri, file);
  });
}

/** `files` come from a directory input. Null if there are none. */
export async function addDirectory(files: readonly File[]): Promise<SourceDirectory | null> {
  const name = files[0]?.webkitRelativePath.split('/')[0];
  if (name === undefined) return null;
  const rootUri = createRootUri();
  const entries = files.map((file): [string, Original] => {
    const segments = file.webkitRelativePath.split('/').slice(1).map(encodeURIComponent);
    return [[rootUri, ...segments].join('/'), createOriginal(file, true)];
  });
  await set('directory', entries, database);
  for (const [uri, original] of entries) originals.set(uri, original);
  return { uri: rootUri, name };
}

export function listGalleryDirectory(directoryUri: string): SourceListing {
  const files: SourceFile[] = [];
  const directorySegments = new Set<string>();
  for (const [uri, { file }] of originals) {
    if (!uri.startsWith(`${directoryUri}/`)) continue;
    const [segment = '', ...descendants] = uri.slice(directoryUri.length + 1).split('/');
    if (descendants.length === 0) files.push(toSourceFile(uri, file));
    else directorySegments.add(segment);
  }
  if (files.length + directorySegments.size === 0) {
    throw new StorageError('notFound', `no directory has uri ${directoryUri}`);
  }
  const directories = [...directorySegments].map((segment) => ({
    uri: `${directoryUri}/${segment}`,
    name: decodeURIComponent(segment),
  }));
  return { files, directories };
}

export function findOriginal(uri: string): Original | undefined {
  return originals.get(uri);
}

export function deleteOriginal(uri: string): void {
  const original = originals.get(uri);
  if (!original) throw new StorageError('notFound', `no original has uri ${uri}`);
  if (!original.isDeletable) throw new StorageError('readOnly', `uri ${uri} has no write grant`);
  originals.delete(uri);
}

/** Withdraws the write grant of every original named `name`. */
export function protectOriginal(name: string): void {
  for (const [uri, original] of originals) {
    if (original.file.name === name) originals.set(uri, { ...original, isDeletable: false });
  }
}

export function listOriginalNames(): string[] {
  return [...originals.values()].map(({ file }) => file.name);
}
