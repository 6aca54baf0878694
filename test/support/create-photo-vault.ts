import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { addFiles, type VaultFile } from '../../dev/sample-vault/add-files';
import { findDuplicates, getDuplicateGroups } from '../../src/services/duplicates/find-duplicates';
import { createTestVault } from './create-test-vault';

const mediaDecoder = createSharpMediaDecoder();

export async function decodeTestPhoto(bytes: Uint8Array, maxPixelCount = Infinity) {
  return (await mediaDecoder.decodeImage({ bytes }, { kind: 'photo', maxPixelCount }))!;
}

/** A vault of `files` with real previews. `context` suits every photo service. */
export async function createPhotoVault(files: readonly VaultFile[]) {
  const { vault, storage } = await createTestVault();
  await addFiles(vault, mediaDecoder, files);
  const controller = new AbortController();
  const context = { vault, mediaDecoder, signal: controller.signal, reportProgress() {} };
  const getItem = (name: string) => vault.getIndex().items.find((item) => item.name === name)!;
  return {
    vault,
    storage,
    controller,
    context,
    getItem,
    damageItem: (name: string) =>
      storage.setFile(`blobs/${getItem(name).blobId}.bin`, new Uint8Array(99)),
    async findGroupNames() {
      const groups = getDuplicateGroups(vault, await findDuplicates(context));
      return groups.map(({ items }) => items.map(({ name }) => name));
    },
  };
}
