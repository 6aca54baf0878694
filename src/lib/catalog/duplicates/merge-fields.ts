import { splitFileName } from '../../media/file-extension';
import { isRawMime } from '../../media/metadata/raw-container';
import {
  MAX_ITEM_NAME_LENGTH,
  normalizeDetails,
  toStorableText,
  type Item,
  type ItemPatch,
} from '../../vault';
import { isEditedVersion, listDerivationChain } from './item-relations';
import type { EditFlags, KeepChoice, UnmergedField, MergeContext } from './keep-choice';

interface FieldRule {
  readonly type: UnmergedField['type'];
  /** Whether the user gave `item` its value. */
  readonly hasEdit: (item: Item) => boolean;
  readonly getValue: (item: Item) => unknown;
  /** Gives the kept item the value of `item`. */
  readonly createPatch: (item: Item) => ItemPatch;
}

function createRules({ keptItem, removedItems }: KeepChoice, context: MergeContext): FieldRule[] {
  // The values of an unreadable item count as edits, since merging one discards no data.
  const hasFlag = (item: Item, flag: keyof EditFlags): boolean => {
    const flags = context.editFlags.get(item.id);
    return flags === null || flags?.[flag] === true;
  };
  const getSource = (item: Item): Item | undefined => context.getItem(item.derivedFromId ?? '');

  function hasLink(item: Item): boolean {
    const source = getSource(item);
    if (!source) return false;
    if (item === keptItem) return !removedItems.includes(source);
    // A photo does not become an enhanced copy by resembling one.
    const isTransferable =
      item.derivation === 'trace' ||
      item.contentHash === keptItem.contentHash ||
      (isEditedVersion(keptItem) && keptItem.derivedFromId === item.id);
    const isCyclic = listDerivationChain(source, context).some(
      (ancestor) => ancestor === keptItem || removedItems.includes(ancestor),
    );
    return isTransferable && !isCyclic;
  }

  /** A name from a file of another type takes the extension of the kept one. */
  function getName({ name, mime }: Item): string {
    if (mime === keptItem.mime) return name;
    const { extension } = splitFileName(keptItem.name);
    return (
      toStorableText(splitFileName(name).stem, MAX_ITEM_NAME_LENGTH - extension.length) + extension
    );
  }

  return [
    {
      type: 'name',
      hasEdit: (item) => hasFlag(item, 'isRenamed'),
      getValue: getName,
      createPatch: (item) => ({ name: getName(item) }),
    },
    {
      type: 'date',
      hasEdit: (item) => item.capturedAt !== null && hasFlag(item, 'isRedated'),
      getValue: (item) => item.timelineMs,
      createPatch: ({ capturedAt }) => ({ capturedAt }),
    },
    {
      type: 'link',
      hasEdit: hasLink,
      getValue: (item) => getSource(item)?.contentHash,
      createPatch: ({ derivedFromId, derivation }) => ({ derivedFromId, derivation }),
    },
    createValueRule('favorite', 'isFavorite'),
    createValueRule('document', 'isDocument'),
    createValueRule('pin', 'isPinned'),
    createValueRule('caption', 'caption'),
    createValueRule('expiry', 'expiresOn'),
  ];
}

/** For a field that is false or null until it is set. */
function createValueRule(
  type: UnmergedField['type'],
  field: 'isFavorite' | 'isDocument' | 'isPinned' | 'caption' | 'expiresOn',
): FieldRule {
  return {
    type,
    hasEdit: (item) => Boolean(item[field]),
    getValue: (item) => item[field],
    createPatch: (item) => ({ [field]: item[field] }),
  };
}

/** Fills in what `keptItem` lacks. A second face scan would bring back boxes that were removed. */
function createMissingFieldPatch(keptItem: Item, relatedItems: readonly Item[]): ItemPatch {
  const datedItem = relatedItems.find(
    ({ capturedAt, timelineMs }) => capturedAt !== null && timelineMs !== keptItem.timelineMs,
  );
  const isFaceScanned = relatedItems.some(
    (item) => item.isFaceScanned && item.contentHash === keptItem.contentHash,
  );
  // An enhanced copy is already rendered the right way up.
  const rotatedItem = relatedItems.find(
    (item) => item.rotation !== 0 && item.contentHash === keptItem.contentHash,
  );
  const locatedItem = relatedItems.find(({ latitude }) => latitude !== null);
  const { keywords } = normalizeDetails({
    keywords: [keptItem, ...relatedItems].flatMap((item) => item.keywords),
  });
  return {
    ...(locatedItem &&
      keptItem.latitude === null && {
        latitude: locatedItem.latitude,
        longitude: locatedItem.longitude,
      }),
    ...(rotatedItem && keptItem.rotation === 0 && { rotation: rotatedItem.rotation }),
    ...(keywords.length > keptItem.keywords.length && { keywords }),
    ...(datedItem && keptItem.capturedAt === null && { capturedAt: datedItem.capturedAt }),
    ...(isFaceScanned && !keptItem.isFaceScanned && { isFaceScanned }),
  };
}

/**
 * Per field, the kept item's own edit stays, or else it takes that of the first of `relatedItems`
 * to have one. Every other edit of a removed item is unmerged.
 */
export function mergeFields(
  choice: KeepChoice,
  relatedItems: readonly Item[],
  context: MergeContext,
): { patch: ItemPatch; unmergedFields: UnmergedField[] } {
  const { keptItem, removedItems } = choice;
  const unmergedFields = removedItems
    .filter(({ folderId }) => folderId !== null && folderId !== keptItem.folderId)
    .map((item): UnmergedField => ({ type: 'folder', item }));
  // A RAW file is shown as its preview, so it looks like a copy of the camera's JPEG.
  for (const item of isRawMime(keptItem.mime) ? [] : relatedItems) {
    if (isRawMime(item.mime)) unmergedFields.push({ type: 'raw', item });
  }
  let patch = createMissingFieldPatch(keptItem, relatedItems);

  for (const { type, hasEdit, getValue, createPatch } of createRules(choice, context)) {
    const editedItems = removedItems.filter(hasEdit);
    if (editedItems.length === 0) continue;
    const sourceItem = [keptItem, ...relatedItems].find(hasEdit) ?? keptItem;
    const value = getValue(sourceItem);
    if (value !== getValue(keptItem)) patch = { ...patch, ...createPatch(sourceItem) };
    for (const item of editedItems) {
      if (getValue(item) !== value) unmergedFields.push({ type, item });
    }
  }
  return { patch, unmergedFields };
}
