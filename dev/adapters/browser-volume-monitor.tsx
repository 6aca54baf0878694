import { createStore, entries, get, set } from 'idb-keyval';
import { createScopedStorage } from '../../src/lib/scoped-storage';
import { getPathSegments } from '../../src/lib/storage-path';
import { isStorageError, StorageError } from '../../src/ports/storage-error';
import type { AccessState, StorageLocation, VolumeMonitor } from '../../src/ports/volume-monitor';
import { type DirectoryChoice, DirectoryPrompt } from '../components/DirectoryPrompt';
import {
  DRIVE_IDS,
  getDeviceState,
  subscribeToDevice,
  updateDrive,
  VOLUME_IDS,
  VOLUME_LABELS,
  type VolumeId,
} from '../device/device-state';
import { runSystemActivity, showSystemDialog } from '../device/system-ui';
import { createComputerStorage } from './storage/computer-storage';
import { createOpfsStorage } from './storage/opfs-storage';
import { createSimulatedDrive, getDriveAccessState } from './storage/simulated-drive';

/** A location's URI is this prefix, a `LocationRoot`, and a path or a computer directory's id. */
const URI_PREFIX = 'storage://';
type LocationRoot = VolumeId | 'phone' | 'computer';

const computerDirectories = createStore('dev.computerDirectories', 'values');

function parseLocation({ uri }: StorageLocation): { root: LocationRoot; path: string } {
  const [root, ...segments] = getPathSegments(uri.slice(URI_PREFIX.length));
  return { root: root as LocationRoot, path: segments.join('/') };
}

export async function grantVolumeDirectory(
  volumeId: VolumeId,
  path: string,
): Promise<StorageLocation> {
  const segments = getPathSegments(path.trim());
  await createOpfsStorage(volumeId).createDirectory(segments.join('/'));
  updateDrive(volumeId, { isGranted: true });
  return {
    uri: URI_PREFIX + [volumeId, ...segments].join('/'),
    label: segments.at(-1) ?? VOLUME_LABELS[volumeId],
    kind: 'drive',
    volumeId: volumeId === 'documents' ? null : volumeId,
  };
}

/** A directory that is picked again keeps its id, as a tree URI does on Android. */
async function getComputerDirectoryId(handle: FileSystemDirectoryHandle): Promise<string> {
  for (const [id, known] of await entries<string, FileSystemDirectoryHandle>(computerDirectories)) {
    if (await known.isSameEntry(handle)) return id;
  }
  return crypto.randomUUID();
}

async function grantComputerDirectory(): Promise<StorageLocation | null> {
  try {
    const handle = await window.showDirectoryPicker({ mode: 'readwrite' });
    const id = await getComputerDirectoryId(handle);
    await set(id, handle, computerDirectories);
    const uri = `${URI_PREFIX}computer/${id}`;
    return { uri, label: handle.name, kind: 'drive', volumeId: null };
  } catch (error) {
    if (error instanceof DOMException && error.name === 'AbortError') return null;
    throw error;
  }
}

async function getComputerDirectory(id: string): Promise<FileSystemDirectoryHandle> {
  const handle = await get<FileSystemDirectoryHandle>(id, computerDirectories);
  if (!handle || (await handle.queryPermission({ mode: 'readwrite' })) !== 'granted') {
    throw new StorageError('accessRevoked', `directory ${id} has no readwrite permission`);
  }
  try {
    // Otherwise every file of an unplugged drive would be reported as `notFound`.
    await handle.keys().next();
  } catch (cause) {
    throw new StorageError('driveRemoved', `directory ${id} cannot be listed`, { cause });
  }
  return handle;
}

export function createBrowserVolumeMonitor(): VolumeMonitor {
  const isPlugged = (volumeId: VolumeId): boolean => getDeviceState().drives[volumeId].isPlugged;
  return {
    listVolumes: () =>
      Promise.resolve(
        DRIVE_IDS.filter(isPlugged).map((id) => ({
          id,
          label: VOLUME_LABELS[id],
          isReadOnly: getDeviceState().drives[id].isReadOnly,
        })),
      ),
    hasUnmountedDrive: () => Promise.resolve(getDeviceState().hasUnmountableDrive),
    subscribe: (listener) =>
      subscribeToDevice(({ drives, hasUnmountableDrive }, previousState) => {
        if (hasUnmountableDrive !== previousState.hasUnmountableDrive) {
          listener({ type: hasUnmountableDrive ? 'mounted' : 'removed', volumeId: null });
        }
        for (const volumeId of DRIVE_IDS) {
          if (drives[volumeId].isPlugged === previousState.drives[volumeId].isPlugged) continue;
          listener({ type: drives[volumeId].isPlugged ? 'mounted' : 'removed', volumeId });
        }
      }),
    requestDirectory: (volumeId) =>
      runSystemActivity(async () => {
        const choice = await showSystemDialog<DirectoryChoice | null>((onResult) => (
          <DirectoryPrompt
            volumeIds={VOLUME_IDS.filter(isPlugged)}
            initialVolumeId={volumeId}
            onResult={onResult}
          />
        ));
        if (choice === 'computer') return grantComputerDirectory();
        return choice && grantVolumeDirectory(choice.volumeId, choice.path);
      }),
    getPhoneLocation: (label) => ({
      uri: `${URI_PREFIX}phone`,
      label,
      kind: 'phone',
      volumeId: null,
    }),
    getVolumePath(location) {
      const { root, path } = parseLocation(location);
      if (root === 'phone' || root === 'computer') return null;
      return { volumeLabel: VOLUME_LABELS[root], directoryPath: path };
    },
    async getAccessState(location) {
      const { root, path } = parseLocation(location);
      if (root === 'phone') return 'writable';
      if (root !== 'computer') return getDriveAccessState(root);
      return getComputerDirectory(path).then<AccessState, AccessState>(
        () => 'writable',
        (error) => (isStorageError(error, 'driveRemoved') ? 'driveRemoved' : 'accessRevoked'),
      );
    },
    openStorage(location) {
      const { root, path } = parseLocation(location);
      if (root === 'phone') return createOpfsStorage(root);
      if (root === 'computer') return createComputerStorage(() => getComputerDirectory(path));
      const drive = createSimulatedDrive(root);
      return path ? createScopedStorage(drive, path) : drive;
    },
  };
}
