import type { VaultStorage } from '../ports/vault-storage';
import type { Volume, VolumeMonitor } from '../ports/volume-monitor';
import { createAndroidVaultStorage } from './storage/android-vault-storage';
import { pickTreeUri } from './storage/directories';
import { getAccessState, type StorageHost } from './storage/document-access';
import { getDocumentPath, getVolumeId, getVolumeRootUri } from './storage/document-uri';
import { runStorageTask } from './storage/native-errors';

/** A USB device is reported as detached before its volume is unmounted. */
const UNMOUNT_DELAY_MS = 1500;

export function createAndroidVolumeMonitor(
  host: StorageHost,
  phoneStorageUri: string,
): VolumeMonitor {
  const { native, lifecycle } = host;
  const storagesByUri = new Map<string, VaultStorage>();

  async function listVolumes(): Promise<Volume[]> {
    return (await native.listVolumes()).flatMap(({ isMounted, ...volume }) =>
      isMounted ? [volume] : [],
    );
  }

  return {
    listVolumes,
    subscribe(listener) {
      let cancelRepeat: (() => void) | undefined;
      const subscription = native.addListener('onVolumeChange', (event) => {
        if (event.volumeId === null) {
          cancelRepeat?.();
          cancelRepeat = lifecycle.startTimer(UNMOUNT_DELAY_MS, () => listener(event));
        }
        listener(event);
      });
      return () => {
        cancelRepeat?.();
        subscription.remove();
      };
    },
    requestDirectory: (initialVolumeId) =>
      runStorageTask(async () => {
        const treeUri = await pickTreeUri(
          initialVolumeId === null ? undefined : getVolumeRootUri(initialVolumeId),
        );
        if (treeUri === null) return null;
        const { uri, name } = await native.getTreeRoot(treeUri);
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
    getAccessState: ({ uri }) => runStorageTask(() => getAccessState(host, uri)),
    openStorage(location) {
      // The private path changes if Android moves the app to another volume.
      const uri = location.kind === 'phone' ? phoneStorageUri : location.uri;
      const storage = storagesByUri.get(uri) ?? createAndroidVaultStorage(host, uri);
      storagesByUri.set(uri, storage);
      return storage;
    },
  };
}
