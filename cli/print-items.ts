import { getItemAlbums } from '../src/lib/catalog/albums';
import { getFolderPath, hasMotionVideo, type Item, type VaultIndex } from '../src/lib/vault';
import { printJson, printLines } from './terminal';

/** Lines that are printed in batches are collected young, which is far cheaper. */
const BATCH_LINE_COUNT = 500;

/** The fields of the data model's `Item`, without the storage details. */
function toPublicItem(
  { albums }: VaultIndex,
  item: Item,
): Partial<Item> & { albumNames: string[]; hasMotionVideo: boolean } {
  return {
    id: item.id,
    blobId: item.blobId,
    kind: item.kind,
    name: item.name,
    folderId: item.folderId,
    capturedAt: item.capturedAt,
    addedAt: item.addedAt,
    sizeBytes: item.sizeBytes,
    mime: item.mime,
    width: item.width,
    height: item.height,
    durationMs: item.durationMs,
    contentHash: item.contentHash,
    perceptualHash: item.perceptualHash,
    // A pack may hold only the item's seek table.
    thumbBlobId: item.thumbLength > 0 ? item.thumbBlobId : null,
    derivedFromId: item.derivedFromId,
    derivation: item.derivation,
    fileModifiedAt: item.fileModifiedAt,
    caption: item.caption,
    keywords: item.keywords,
    isFavorite: item.isFavorite,
    albumNames: item.albumIds.length > 0 ? getItemAlbums(albums, item).map(({ name }) => name) : [],
    latitude: item.latitude,
    longitude: item.longitude,
    hasMotionVideo: hasMotionVideo(item),
  };
}

function printRows({ folders }: VaultIndex, items: readonly Item[]): void {
  const pathPrefixes = new Map<string | null, string>(
    folders.map(({ id }) => [id, `${getFolderPath(folders, id).join('/')}/`]),
  );
  function formatRow({ capturedAt, addedAt, kind, sizeBytes, folderId, name }: Item): string {
    const columns = `${(capturedAt ?? addedAt).padEnd(25)}  ${kind.padEnd(5)} ${String(sizeBytes).padStart(12)}`;
    return `${columns}  ${pathPrefixes.get(folderId) ?? ''}${name}`;
  }
  for (let startIndex = 0; startIndex < items.length; startIndex += BATCH_LINE_COUNT) {
    printLines(items.slice(startIndex, startIndex + BATCH_LINE_COUNT).map(formatRow));
  }
}

export function printItems(
  index: VaultIndex,
  items: readonly Item[],
  { json }: { readonly json?: boolean },
): void {
  if (json) printJson(items.map((item) => toPublicItem(index, item)));
  else printRows(index, items);
}
