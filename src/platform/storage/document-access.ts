import type {
  DocumentEntry,
  VaultNative,
} from '../../../modules/vault-native/src/vault-native-types';
import type { AppLifecycle } from '../../ports/app-lifecycle';
import { StorageError } from '../../ports/storage-error';
import type { AccessState } from '../../ports/volume-monitor';
import { getVolumeId, isPrivateUri, isRemovableUri } from './document-uri';

/** Calls fail as soon as a drive is pulled, a moment before Android reports the removal. */
const VOLUME_STATE_DELAY_MS = 300;

export interface StorageHost {
  readonly native: VaultNative;
  readonly lifecycle: AppLifecycle;
}

function waitForVolumeState({ lifecycle }: StorageHost): Promise<void> {
  return new Promise((resolve) => lifecycle.startTimer(VOLUME_STATE_DELAY_MS, resolve));
}

/** Null if the volume is mounted and the directory is not on it. */
async function queryAccessState(native: VaultNative, uri: string): Promise<AccessState | null> {
  const access = await native.getDocumentAccess(uri);
  const volumeId = getVolumeId(uri);
  // Some phones do not list a mounted USB volume, so only the provider can confirm its absence.
  const volume = (await native.listVolumes()).find(({ id }) => id === volumeId);
  if (volume && !volume.isMounted) return 'driveRemoved';
  if (!access.isGranted) return 'accessRevoked';
  if (access.isPresent) return access.canCreate && !volume?.isReadOnly ? 'writable' : 'readOnly';
  return volume || !isRemovableUri(uri) ? null : 'driveRemoved';
}

/** A granted directory that was deleted or renamed counts as `accessRevoked`. */
export async function getAccessState(host: StorageHost, uri: string): Promise<AccessState> {
  if (isPrivateUri(uri)) return 'writable';
  const state = await queryAccessState(host.native, uri);
  if (state !== null) return state;
  await waitForVolumeState(host);
  return (await queryAccessState(host.native, uri)) ?? 'accessRevoked';
}

export async function assertAccessible(
  host: StorageHost,
  uri: string,
): Promise<'writable' | 'readOnly'> {
  const state = await getAccessState(host, uri);
  if (state === 'writable' || state === 'readOnly') return state;
  throw new StorageError(state, `access state is ${state}`);
}

/**
 * While a drive is being pulled, Android's provider lists no files, or files of size 0. So a
 * listing counts only if the drive is present after it, and an empty one only if it repeats.
 */
export async function listDocuments(
  host: StorageHost,
  uri: string,
  query: 'listDirectory' | 'listDirectoryWithTimes' = 'listDirectory',
): Promise<DocumentEntry[]> {
  let entries = await host.native[query](uri);
  if (entries.length === 0 && isRemovableUri(uri)) {
    await waitForVolumeState(host);
    entries = await host.native[query](uri);
  }
  await assertAccessible(host, uri);
  return entries;
}
