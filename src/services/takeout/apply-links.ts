import { throwIfAborted } from '../../lib/abort';
import { listDerivationChain } from '../../lib/catalog/duplicates/item-relations';
import { groupBy } from '../../lib/group-by';
import { visitInSlices } from '../../lib/time-slices';
import { isMotionVideo, skipUnreadableItem, type Item, type Vault } from '../../lib/vault';
import { addToAlbum, findOrCreateAlbum } from '../catalog/album-operations';
import { isStored, type FileReference, type ItemLink } from '../import/import-entry';
import type { ImportJob } from '../import/import-job';
import {
  commitInBatches,
  createDatePatch,
  createItemEdits,
  hasEditedDate,
} from '../metadata/item-patches';
import { applySourceDetails } from '../metadata/source-details';
import { deleteRecords } from './earlier-parts';

type ItemFinder = (reference: FileReference | undefined) => Item | undefined;

interface ResolvedLink extends Pick<ItemLink, 'sidecar' | 'albumName' | 'sidecarId'> {
  readonly item: Item;
  readonly original: Item | undefined;
}

function createItemFinder(vault: Vault, job: ImportJob): ItemFinder {
  const storedEntries = job.getEntries().filter(isStored);
  const itemIds = new Map(storedEntries.map(({ source, itemId }) => [source.uri, itemId]));
  return ({ itemId, uri = '' } = {}) => vault.getItem(itemId ?? itemIds.get(uri) ?? '');
}

async function linkEditedCopies(
  vault: Vault,
  links: readonly ResolvedLink[],
  signal: AbortSignal,
): Promise<void> {
  const newLinks = links.filter(({ item, original }) => original && item.derivation === null);
  const updates = [];
  for (const { item, original } of new Map(newLinks.map((link) => [link.item, link])).values()) {
    throwIfAborted(signal);
    const descriptor = await vault.readDescriptor(item).catch(skipUnreadableItem);
    if (descriptor) updates.push({ itemId: item.id, originalId: original!.id, descriptor });
  }
  await commitInBatches(vault, updates, signal, ({ itemId, originalId, descriptor }) =>
    createItemEdits(vault, itemId, (item) => {
      const original = vault.getItem(originalId);
      if (!original || listDerivationChain(original, vault).includes(item)) return {};
      const takesDate = original.capturedAt !== null && !hasEditedDate(item, descriptor);
      return {
        derivedFromId: originalId,
        derivation: 'edit',
        ...(takesDate && createDatePatch(original.capturedAt)),
      };
    }),
  );
}

async function fillAlbums(
  vault: Vault,
  job: ImportJob,
  links: readonly ResolvedLink[],
  signal: AbortSignal,
): Promise<void> {
  const memberLinks = links.filter(({ item }) => !isMotionVideo(item, vault));
  const linksByAlbum = groupBy(memberLinks, ({ albumName }) => albumName);
  // An album without members is created too, so that a later part recognizes its directory.
  for (const { status, albumName } of job.getEntries())
    if (status === 'matched' && !linksByAlbum.has(albumName)) linksByAlbum.set(albumName, []);
  for (const [albumName, albumLinks] of linksByAlbum) {
    throwIfAborted(signal);
    if (!albumName) continue;
    const itemIds = albumLinks.map(({ item }) => item.id);
    await addToAlbum(vault, (await findOrCreateAlbum(vault, albumName)).id, itemIds);
  }
}

/** Applies the links and the documents whose files are stored. Repeating it changes nothing. */
export async function applyLinks(vault: Vault, job: ImportJob, signal: AbortSignal): Promise<void> {
  if (job.pendingLinks.length + job.countEntries('matched') === 0) return;
  const findItem = createItemFinder(vault, job);
  const links: ResolvedLink[] = [];
  const remainingLinks: ItemLink[] = [];
  for (const link of job.pendingLinks) {
    const item = findItem(link.target);
    const original = findItem(link.original);
    if (item) links.push({ ...link, item, original });
    if (!item || (link.original && !original)) remainingLinks.push(link);
  }
  const sources = links.flatMap(({ item, sidecar }) =>
    sidecar ? { itemId: item.id, sidecar } : [],
  );
  await applySourceDetails(vault, sources, signal);
  await linkEditedCopies(vault, links, signal);
  await fillAlbums(vault, job, links, signal);
  await deleteRecords(
    vault,
    links.flatMap(({ sidecarId }) => sidecarId ?? []),
  );
  if (links.length > 0) job.setLinks(remainingLinks);

  const entryIndices = job.findEntryIndices(({ status }) => status === 'matched');
  await visitInSlices(entryIndices, signal, (entryIndex) => {
    const { owner } = job.getEntry(entryIndex);
    const item = findItem(owner);
    if (item || !owner) job.updateEntry(entryIndex, { status: 'applied', itemId: item?.id });
  });
}
