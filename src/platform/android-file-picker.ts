import { getDocumentAsync } from 'expo-document-picker';
import type { FilePicker } from '../ports/source-files';
import type { AndroidDirectoryGrants } from './android-directory-grants';

export function createAndroidFilePicker(grants: AndroidDirectoryGrants): FilePicker {
  return {
    async pickFiles() {
      // By default, the library leaves a plaintext copy of each file in the cache.
      const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
      return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? null }));
    },
    async pickDirectory() {
      const root = await grants.requestGrant(true);
      return root && { uri: root.uri, name: root.name };
    },
  };
}
