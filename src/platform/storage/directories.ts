import { Directory, Paths } from 'expo-file-system';
import { getNativeErrorCode } from './native-errors';

/** `file://` URIs with no trailing slash. */
export interface PrivateDirectories {
  readonly cacheUri: string;
  readonly phoneStorageUri: string;
  /** Where expo-audio and expo-camera record. Android could clear the cache before a recovery. */
  readonly recorderUris: readonly string[];
  readonly recordingsUri: string;
  readonly stagingUri: string;
}

function getUri(directory: Directory): string {
  return directory.uri.replace(/\/$/, '');
}

function ensureDirectory(name: string): string {
  const directory = new Directory(Paths.document, name);
  directory.create({ idempotent: true, intermediates: true });
  return getUri(directory);
}

export function createPrivateDirectories(): PrivateDirectories {
  return {
    cacheUri: getUri(Paths.cache),
    phoneStorageUri: ensureDirectory('phone-storage'),
    recorderUris: ['Audio', 'Camera'].map(ensureDirectory),
    recordingsUri: ensureDirectory('recordings'),
    stagingUri: ensureDirectory('staging'),
  };
}

/** Shows the system's directory prompt and persists the grant. Null if cancelled. */
export async function pickTreeUri(initialUri?: string): Promise<string | null> {
  try {
    return getUri(await Directory.pickDirectoryAsync(initialUri));
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}
