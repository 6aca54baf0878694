import { throwIfAborted } from '../../lib/abort';
import type { EditFlags, KeepChoice } from '../../lib/catalog/duplicates/keep-choice';
import type { Descriptor } from '../../lib/vault/blob/descriptor';
import type { Item } from '../../lib/vault/entities';
import { getFolderPath } from '../../lib/vault/folder-path';
import { getNameKey } from '../../lib/vault/names';
import { skipUnreadableItem } from '../item-read-error';
import { defineSessionState } from '../session/session-state';
import type { VaultSession } from '../session/vault-session';

/** By blob id. Each read costs up to 1 MiB. */
const getDescriptorCache = defineSessionState(() => new Map<string, Descriptor>());

/** Null if the blob is unreadable. */
async function compareWithDescriptor(session: VaultSession, item: Item): Promise<EditFlags | null> {
  const { vault } = session;
  const cache = getDescriptorCache(session);
  const descriptor =
    cache.get(item.blobId) ?? (await vault.readDescriptor(item).catch(skipUnreadableItem));
  if (!descriptor) return null;
  cache.set(item.blobId, descriptor);
  const folderKey = getNameKey(getFolderPath(vault.getIndex().folders, item.folderId).join('/'));
  return {
    isRenamed: item.name !== descriptor.name,
    isRedated: item.capturedAt !== descriptor.capturedAt,
    isMoved: folderKey !== '' && folderKey !== getNameKey(descriptor.folderPath.join('/')),
  };
}

/**
 * By item id. Reads a removed item only if it differs from the kept one, and the kept one only if
 * a removed one has been edited.
 */
export async function readEditFlags(
  session: VaultSession,
  { keptItem, removedItems }: KeepChoice,
  signal: AbortSignal,
): Promise<Map<string, EditFlags | null>> {
  const flagsById = new Map<string, EditFlags | null>();
  const { name, capturedAt, folderId } = keptItem;
  let hasEdit = false;
  for (const item of removedItems) {
    if (item.name === name && item.capturedAt === capturedAt && item.folderId === folderId)
      continue;
    const flags = await compareWithDescriptor(session, item);
    throwIfAborted(signal);
    flagsById.set(item.id, flags);
    hasEdit ||= !flags || Object.values(flags).includes(true);
  }
  if (hasEdit) flagsById.set(keptItem.id, await compareWithDescriptor(session, keptItem));
  return flagsById;
}
