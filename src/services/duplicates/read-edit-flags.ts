import { throwIfAborted } from '../../lib/abort';
import type { EditFlags, KeepChoice } from '../../lib/catalog/duplicates/keep-choice';
import { groupBy } from '../../lib/group-by';
import {
  skipUnreadableItem,
  getFolderPath,
  getNameKey,
  type Descriptor,
  type Item,
} from '../../lib/vault';
import { hasEditedDate } from '../metadata/item-patches';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';

/** By blob id. Each read costs up to 1 MiB. */
const getDescriptorCache = defineSessionState(() => new Map<string, Descriptor>());

/** Null if the blob is unreadable. */
async function readDescriptor(session: VaultSession, item: Item): Promise<Descriptor | null> {
  const cache = getDescriptorCache(session);
  const descriptor =
    cache.get(item.blobId) ?? (await session.vault.readDescriptor(item).catch(skipUnreadableItem));
  if (descriptor) cache.set(item.blobId, descriptor);
  return descriptor;
}

function compareWithDescriptor(
  { vault }: VaultSession,
  item: Item,
  descriptor: Descriptor,
): EditFlags {
  const folderKey = getNameKey(getFolderPath(vault.getIndex().folders, item.folderId).join('/'));
  return {
    isRenamed: item.name !== descriptor.name,
    isRedated: hasEditedDate(item, descriptor),
    isMoved: folderKey !== '' && folderKey !== getNameKey(descriptor.folderPath.join('/')),
  };
}

/**
 * A replacement's descriptor has the name of the file that repaired the item, which can be an
 * export under its typed name. The descriptors of the other exact `copies` decide instead.
 */
function compareCopies(
  session: VaultSession,
  copies: readonly [Item, Descriptor | null][],
): [itemId: string, flags: EditFlags | null][] {
  const descriptors = copies.flatMap(([, descriptor]) => descriptor ?? []);
  const descriptorsByName = groupBy(descriptors, ({ name }) => name);
  return copies.map(([item, descriptor]) => {
    if (!descriptor) return [item.id, null];
    const flags = compareWithDescriptor(session, item, descriptor);
    if (!descriptor.replaces || descriptors.length === 1) return [item.id, flags];
    const isRenamed = !descriptorsByName.get(item.name)?.some((other) => other !== descriptor);
    return [item.id, { ...flags, isRenamed }];
  });
}

/**
 * By item id. Reads a removed item only if it differs from the kept one, and the kept one only if
 * a removed one may have been edited.
 */
export async function readEditFlags(
  session: VaultSession,
  { keptItem, removedItems }: KeepChoice,
  signal: AbortSignal,
): Promise<Map<string, EditFlags | null>> {
  const descriptors = new Map<Item, Descriptor | null>();
  const { name, capturedAt, folderId } = keptItem;
  let mayHaveEdit = false;
  for (const item of removedItems) {
    if (item.name === name && item.capturedAt === capturedAt && item.folderId === folderId)
      continue;
    const descriptor = await readDescriptor(session, item);
    throwIfAborted(signal);
    descriptors.set(item, descriptor);
    mayHaveEdit ||=
      !descriptor ||
      descriptor.replaces !== undefined ||
      Object.values(compareWithDescriptor(session, item, descriptor)).includes(true);
  }
  if (mayHaveEdit) descriptors.set(keptItem, await readDescriptor(session, keptItem));
  const copyLists = groupBy(descriptors, ([item]) => item.contentHash).values();
  return new Map([...copyLists].flatMap((copies) => compareCopies(session, copies)));
}
