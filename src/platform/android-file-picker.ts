import { getDocumentAsync } from 'expo-document-picker';
import type { VaultNative } from '../../modules/vault-native/src/vault-native-types';
import type { FilePicker } from '../ports/source-files';
import { pickTreeUri } from './storage/directories';
import { runStorageTask } from './storage/native-errors';

export function createAndroidFilePicker(native: VaultNative): FilePicker {
  return {
    async pickFiles() {
      // By default, the library leaves a plaintext copy of each file in the cache.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
    },
    async pickDirectory() {
      const treeUri = await pickTreeUri();
      if (treeUri === null) return null;
      const { uri, name } = await runStorageTask(() => native.getTreeRoot(treeUri));
      return { uri, name };
    },
  };
}
