import sharp from 'sharp';
import { updateItems } from '../../src/services/catalog/item-operations';
import { findMostEditedCopy } from '../../src/services/duplicates/find-most-edited-copy';
import { keepCopies, listUnmergedFields } from '../../src/services/duplicates/keep-copies';
import { createPhotoVault } from './create-photo-vault';
import { openSamplePhoto } from './sample-photos';

/**
 * Three exact copies, a similar photo and two unrelated ones. Items are addressed by their names
 * at import, without the extension.
 */
export async function createCopiesFixture() {
  const [buffer, ...otherBuffers] = await Promise.all(
    [3, 2, 5].map((sampleNumber) => openSamplePhoto(sampleNumber).resize(320).toBuffer()),
  );
  const fixture = await createPhotoVault([
    { name: 'first.jpg', buffer, folderPath: ['Phone'] },
    { name: 'second.jpg', buffer, folderPath: ['Laptop'] },
    { name: 'unfiled.jpg', buffer, metadata: { capturedAt: '2019-03-12T00:00:00' } },
    { name: 'similar.png', buffer: await sharp(buffer).resize(200).png().toBuffer() },
    { name: 'earlier.jpg', buffer: otherBuffers[0] },
    { name: 'later.jpg', buffer: otherBuffers[1] },
  ]);
  const { vault, context } = fixture;
  const session = { vault };
  const ids = new Map(vault.getIndex().items.map(({ name, id }) => [name.slice(0, -4), id]));
  const getItem = (key) => vault.getItem(ids.get(key));
  const editItem = (key, patch) => updateItems(vault, [getItem(key)], patch);
  const createChoices = (keyLists) =>
    keyLists.map(([keptKey, ...removedKeys]) => ({
      keptItem: getItem(keptKey),
      removedItems: removedKeys.map(getItem),
    }));
  return {
    ...fixture,
    getItem,
    editItem,
    linkItem: (key, sourceKey, derivation = 'trace') =>
      editItem(key, { derivedFromId: ids.get(sourceKey), derivation }),
    addNamedFace: (key, box, name) => fixture.addNamedFace(getItem(key), box, name),
    getFaceNames: (key) => Object.keys(fixture.getNamedBoxes(getItem(key))).sort(),
    keepItems: (...keyLists) => keepCopies(session, createChoices(keyLists), context),
    listLossTypes: async (...keyLists) =>
      (await listUnmergedFields(session, createChoices(keyLists), context))
        .map(({ type }) => type)
        .sort(),
    findPreselected: (keys) => findMostEditedCopy(session, keys.map(getItem), context.signal),
  };
}
