import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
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

type StoredDirectory = [uri: string, entries: [string, Original][]];

const database = createStore(GALLERY_DATABASE_NAME, 'values');
const originals = new Map<string, Original>();
/** The directories that have been picked, each with a lasting grant. */
const directoryUris = new Set<string>();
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

function listEntries(directoryUri: string): [string, Original][] {
  return [...originals].filter(([uri]) => uri.startsWith(`${directoryUri}/`));
}

function saveDirectories(): Promise<void> {
  const directories: StoredDirectory[] = [...directoryUris].map((uri) => [uri, listEntries(uri)]);
  return set('directories', directories, database);
}

/** Restores what outlives the process: the picked directories, and a launching share. */
export async function loadPhoneGallery(): Promise<void> {
  const deletedUris = new Set(await keys(database));
  const directories = (await get<StoredDirectory[]>('directories', database)) ?? [];
  for (const [directoryUri, entries] of directories) {
    directoryUris.add(directoryUri);
    for (const [uri, original] of entries) if (!deletedUris.has(uri)) originals.set(uri, original);
  }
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

/** `files` come from a directory input, and replace a directory of that name. Null without any. */
export async function addDirectory(files: readonly File[]): Promise<SourceDirectory | null> {
  const name = files[0]?.webkitRelativePath.split('/')[0];
  if (name === undefined) return null;
  const rootUri = `gallery://directory/${encodeURIComponent(name)}`;
  const entries = files.map((file): [string, Original] => {
    const segments = file.webkitRelativePath.split('/').slice(1).map(encodeURIComponent);
    return [[rootUri, ...segments].join('/'), createOriginal(file, true)];
  });
  for (const [uri] of listEntries(rootUri)) originals.delete(uri);
  for (const [uri, original] of entries) originals.set(uri, original);
  directoryUris.add(rootUri);
  await delMany(
    entries.map(([uri]) => uri),
    database,
  );
  await saveDirectories();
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
  if (files.length + directorySegments.size === 0 && !directoryUris.has(directoryUri)) {
    throw new StorageError('accessRevoked', `uri ${directoryUri} has no grant`);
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

/** A key with the original's URI records its deletion, which avoids saving its directory again. */
export async function deleteOriginal(uri: string): Promise<void> {
  const original = originals.get(uri);
  if (!original) throw new StorageError('notFound', `no original has uri ${uri}`);
  if (!original.isDeletable) throw new StorageError('readOnly', `uri ${uri} has no write grant`);
  originals.delete(uri);
  await set(uri, true, database);
}

/** Makes every directory unreadable until it is picked again, as it is on another phone. */
export function revokeDirectoryGrants(): Promise<void> {
  for (const [uri] of [...directoryUris].flatMap(listEntries)) originals.delete(uri);
  directoryUris.clear();
  return saveDirectories();
}

/** Adds a file to a picked directory, as the phone's camera does. */
export function addToDirectory(
  directoryName: string,
  name: string,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<void> {
  const path = [directoryName, name].map(encodeURIComponent).join('/');
  originals.set(`gallery://directory/${path}`, createOriginal(new File([bytes], name), true));
  return saveDirectories();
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
