import type { VaultStorage } from '../ports/vault-storage';
import type { Volume, VolumeMonitor } from '../ports/volume-monitor';
import type { AndroidDirectoryGrants } from './android-directory-grants';
import { createAndroidVaultStorage } from './storage/android-vault-storage';
import { getAccessState, type StorageHost } from './storage/document-access';
import { getDocumentPath, getVolumeId, getVolumeRootUri } from './storage/document-uri';
import { runStorageTask } from './storage/native-errors';

/** A USB device is reported before its volume is mounted or unmounted. */
const VOLUME_EVENT_DELAY_MS = 1500;

export function createAndroidVolumeMonitor(
  host: StorageHost,
  grants: AndroidDirectoryGrants,
  phoneStorageUri: string,
): VolumeMonitor {
  const { native, lifecycle } = host;
  const storagesByUri = new Map<string, VaultStorage>();

  async function listVolumes(): Promise<Volume[]> {
    return (await native.listVolumes()).flatMap(({ id, label, isMounted, isReadOnly }) =>
      isMounted ? [{ id, label, isReadOnly }] : [],
    );
  }

  return {
    listVolumes,
    async hasUnmountedDrive() {
      const [volumes, driveCount] = await Promise.all([
        native.listVolumes(),
        native.countUsbDrives(),
      ]);
      // vold gives a USB volume a path only after fsck, and an app sees no volume without one.
      return driveCount > volumes.length || volumes.some(({ isUnmountable }) => isUnmountable);
    },
    subscribe(listener) {
      let cancelRepeat: (() => void) | undefined;
      const subscription = native.addListener('onVolumeChange', (event) => {
        if (event.volumeId === null) {
          cancelRepeat?.();
          cancelRepeat = lifecycle.startTimer(VOLUME_EVENT_DELAY_MS, () => listener(event));
        }
        listener(event);
      });
      return () => {
        cancelRepeat?.();
        subscription.remove();
      };
    },
    requestDirectory: (initialVolumeId, { isTemporary = false } = {}) =>
      runStorageTask(async () => {
        const root = await grants.requestGrant(
          isTemporary,
          initialVolumeId === null ? undefined : getVolumeRootUri(initialVolumeId),
        );
        if (root === null) return null;
        const { uri, name } = root;
        // The user can go to any volume in the prompt.
        const volumeId = getVolumeId(uri);
        const volume = (await listVolumes()).find(({ id }) => id === volumeId);
        return { uri, label: volume?.label ?? name, kind: 'drive', volumeId };
      }),
    getPhoneLocation: (label) => ({ uri: phoneStorageUri, label, kind: 'phone', volumeId: null }),
    getVolumePath({ uri, label, volumeId }) {
      const directoryPath = getDocumentPath(uri);
      const volumeLabel = volumeId === null ? null : label;
      return directoryPath === null ? null : { volumeLabel, directoryPath };
    },
    async getAccessState({ uri }) {
      const state = await runStorageTask(() => getAccessState(host, uri));
      if (state === 'writable' || state === 'readOnly') await grants.keepGrant(uri);
      return state;
    },
    openStorage(location) {
      // The private path changes if Android moves the app to another volume.
      const uri = location.kind === 'phone' ? phoneStorageUri : location.uri;
      const storage = storagesByUri.get(uri) ?? createAndroidVaultStorage(host, uri);
      storagesByUri.set(uri, storage);
      return storage;
    },
  };
}
