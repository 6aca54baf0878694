import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { addFiles, type VaultFile } from './add-files';
import type { Box } from '../../src/lib/media/box-geometry';
import type { Item } from '../../src/lib/vault/model/entities';
import { findDuplicates } from '../../src/services/duplicates/find-duplicates';
import { addFace, nameFaces } from '../../src/services/faces/face-operations';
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
    addNamedFace: async (item: Item, box: Box, name: string) =>
      nameFaces(vault, [(await addFace(vault, item.id, box)).id], name),
    getNamedBoxes(item: Item) {
      const { faces, persons } = vault.getIndex();
      const getName = (personId: string | null) => persons.find(({ id }) => id === personId)?.name;
      const itemFaces = faces.filter(({ itemId }) => itemId === item.id);
      return Object.fromEntries(itemFaces.map(({ personId, box }) => [getName(personId), box]));
    },
    async findGroupNames() {
      const groups = await findDuplicates(vault, context);
      return groups.map(({ items }) => items.map(({ name }) => name));
    },
  };
}
