import { format } from 'date-fns/format';
import { groupBy } from '../../lib/group-by';
import { getMissingExtension, splitFileName } from '../../lib/media/file-extension';
import {
  getMotionVideo,
  toStorableText,
  MAX_ITEM_NAME_LENGTH,
  type IndexEdit,
  type Item,
  type ItemPatch,
  type Vault,
  type VaultIndex,
} from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import { createFileNameReader } from './file-name-reader';
import { parseName } from './parse-name';

export interface CaptureDate {
  /** `YYYY-MM-DD` */
  readonly date: string;
  /** `HH:mm:ss`, or null to keep each item's own. */
  readonly time: string | null;
}

/** This many items and their motion videos fit in the space that the slots reserve for deletions. */
const FULL_DRIVE_BATCH_COUNT = 750;

/** One commit, or several on a full drive, where deleting and restoring must still work. */
export async function commitItemEdits(
  vault: Vault,
  items: readonly Item[],
  createEdits: (index: VaultIndex, ids: readonly string[]) => readonly IndexEdit[],
): Promise<void> {
  const itemIds = items.map(({ id }) => id);
  const commitBatch = (ids: readonly string[]): Promise<void> =>
    vault.commitEdits((index) => createEdits(index, ids));
  try {
    await commitBatch(itemIds);
  } catch (error) {
    if (!isStorageError(error, 'driveFull') || itemIds.length <= FULL_DRIVE_BATCH_COUNT)
      throw error;
    for (let startIndex = 0; startIndex < itemIds.length; startIndex += FULL_DRIVE_BATCH_COUNT) {
      await commitBatch(itemIds.slice(startIndex, startIndex + FULL_DRIVE_BATCH_COUNT));
    }
  }
}

export function updateItems(vault: Vault, items: readonly Item[], patch: ItemPatch): Promise<void> {
  return commitItemEdits(vault, items, (_, ids) => [{ type: 'updateItems', ids, patch }]);
}

/** Sets `field` per item, with one edit for each distinct value. */
function updateField(
  vault: Vault,
  items: readonly Item[],
  field: 'folderId' | 'capturedAt',
  getValue: (item: Item) => string | null,
): Promise<void> {
  const itemsByValue = groupBy(items, getValue);
  return vault.commitEdits(() =>
    [...itemsByValue].map(([value, group]) => ({
      type: 'updateItems',
      ids: group.map(({ id }) => id),
      patch: { [field]: value },
    })),
  );
}

/** Undoes an edit: `items` are the objects from before it. */
export function revertField(
  vault: Vault,
  items: readonly Item[],
  field: 'folderId' | 'capturedAt',
): Promise<void> {
  return updateField(vault, items, field, (item) => item[field]);
}

export function setCaptureDate(
  vault: Vault,
  items: readonly Item[],
  { date, time }: CaptureDate,
): Promise<void> {
  return updateField(
    vault,
    items,
    'capturedAt',
    (item) => `${date}T${time ?? format(item.timelineMs, 'HH:mm:ss')}`,
  );
}

/** Other apps recognize an exported live photo by the name that its two files share. */
function createVideoRenameEdits(vault: Vault, photoId: string, photoName: string): IndexEdit[] {
  const video = getMotionVideo(vault.getItem(photoId), vault);
  if (!video) return [];
  const { extension } = splitFileName(video.name);
  const stem = toStorableText(
    splitFileName(photoName).stem,
    MAX_ITEM_NAME_LENGTH - extension.length,
  );
  return [{ type: 'updateItems', ids: [video.id], patch: { name: stem + extension } }];
}

/** The item keeps its extension, which other apps need after export. */
export async function renameItem(vault: Vault, item: Item, text: string): Promise<void> {
  const typedName = parseName(text, MAX_ITEM_NAME_LENGTH);
  const { extension } = await createFileNameReader(vault)(item);
  const suffix = getMissingExtension(typedName, extension, item.mime);
  const name = parseName(typedName, MAX_ITEM_NAME_LENGTH - suffix.length) + suffix;
  await vault.commitEdits(() => [
    { type: 'updateItems', ids: [item.id], patch: { name } },
    ...createVideoRenameEdits(vault, item.id, name),
  ]);
}
