import { getPixelCount } from '../../lib/catalog/duplicates/duplicate-groups';
import { groupChoiceFaces } from '../../lib/catalog/duplicates/metadata-merge';
import { isEnhancementPair } from '../../lib/catalog/duplicates/item-relations';
import type {
  BoxTransform,
  EditFlags,
  KeepChoice,
  MergeContext,
} from '../../lib/catalog/duplicates/keep-choice';
import { selectAbsentPersons } from '../../lib/catalog/duplicates/merge-face-tags';
import { findFraming, type PhotoSample } from '../../lib/media/enhance/find-framing';
import { toFramedBox, toSourceBox } from '../../lib/media/enhance/framing';
import type { Item } from '../../lib/vault';
import type { PhotoSource } from '../media/decode-photo';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { readEditFlags } from './read-edit-flags';
import { readThumbnailLuminance, skipUnreadablePhoto } from './read-luminance';
import { visitWithProgress } from './visit-with-progress';

async function readSample(source: PhotoSource, item: Item): Promise<PhotoSample> {
  const thumbnail = await readThumbnailLuminance(source, item);
  return { thumbnail, width: item.width ?? 0, height: item.height ?? 0 };
}

/** For a photo and its enhanced copy, either of which can be `keptItem`. */
async function findBoxTransform(
  source: PhotoSource,
  removedItem: Item,
  keptItem: Item,
): Promise<BoxTransform | null> {
  const removedSample = await readSample(source, removedItem);
  const keptSample = await readSample(source, keptItem);
  if (getPixelCount(keptItem) <= getPixelCount(removedItem)) {
    const framing = await findFraming(removedSample, keptSample, source.signal);
    return framing && ((box) => toFramedBox(box, framing));
  }
  const framing = await findFraming(keptSample, removedSample, source.signal);
  return framing && ((box) => toSourceBox(box, framing));
}

/** Reads the edit flags and box transforms of `choices`, which are not in the index. */
export async function readMergeContext(
  session: VaultSession,
  choices: readonly KeepChoice[],
  context: PhotoSource & OperationContext,
): Promise<MergeContext> {
  const { vault } = session;
  const facesByItem = groupChoiceFaces(choices, vault.getIndex().faces);
  const editFlags = new Map<string, EditFlags | null>();
  const boxTransforms = new Map<string, BoxTransform>();

  await visitWithProgress(choices, context, async (choice) => {
    const { keptItem, removedItems } = choice;
    const flagsById = await readEditFlags(session, choice, context.signal);
    flagsById.forEach((flags, id) => editFlags.set(id, flags));
    for (const item of removedItems) {
      const faces = selectAbsentPersons(facesByItem.get(item.id), facesByItem.get(keptItem.id));
      if (faces.length === 0 || !isEnhancementPair(keptItem, item, vault)) continue;
      const transform = await findBoxTransform(context, item, keptItem).catch(skipUnreadablePhoto);
      if (transform) boxTransforms.set(item.id, transform);
    }
  });
  return {
    getItem: (itemId) => vault.getItem(itemId),
    createId: () => vault.createId(),
    editFlags,
    boxTransforms,
  };
}
