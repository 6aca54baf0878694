import { Platform, type PlatformAndroidStatic } from 'react-native';
import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type { Diagnostics } from '../ports/diagnostics';
import { BUNDLED_ASSET_PREFIX } from './android-temp-file-store';
import { predictDocumentUri } from './storage/document-uri';

/** Indexed by the values of `ApplicationExitInfo.REASON_*`. */
const EXIT_REASONS = [
  'UNKNOWN',
  'EXIT_SELF',
  'SIGNALED',
  'LOW_MEMORY',
  'CRASH',
  'CRASH_NATIVE',
  'ANR',
  'INITIALIZATION_FAILURE',
  'PERMISSION_CHANGE',
  'EXCESSIVE_RESOURCE_USAGE',
  'USER_REQUESTED',
  'USER_STOPPED',
  'DEPENDENCY_DIED',
  'OTHER',
  'FREEZER',
  'PACKAGE_STATE_CHANGE',
  'PACKAGE_UPDATED',
];

export function createAndroidDiagnostics(native: VaultNative, cacheUri: string): Diagnostics {
  async function countFiles(directoryUri: string): Promise<number> {
    let fileCount = 0;
    for (const { uri, name, isDirectory } of await native.listDirectory(directoryUri)) {
      if (directoryUri === cacheUri && name.startsWith(BUNDLED_ASSET_PREFIX)) continue;
      fileCount += isDirectory ? await countFiles(uri) : 1;
    }
    return fileCount;
  }

  return {
    getSystemInfo() {
      const { constants } = Platform as PlatformAndroidStatic;
      const { major, minor, patch } = constants.reactNativeVersion;
      return {
        model: `${constants.Manufacturer} ${constants.Model}`,
        android: `${constants.Release} (API ${constants.Version})`,
        reactNative: `${major}.${minor}.${patch}`,
        memoryMib: Math.round(native.getMemoryInfo().totalBytes / 2 ** 20),
      };
    },
    listProcessExits: async () =>
      (await native.listProcessExits()).map((exit) => ({
        ...exit,
        reason: EXIT_REASONS[exit.reason] ?? `REASON_${exit.reason}`,
      })),
    countCacheFiles: () => countFiles(cacheUri),
    async hasPathDocumentIds({ uri: rootUri }) {
      const entries = await native.listDirectory(rootUri);
      return entries.some(({ uri, name }) => uri === predictDocumentUri(rootUri, name));
    },
  };
}
