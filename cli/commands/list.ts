import { Command } from 'commander';
import { getItemAlbums } from '../../src/lib/catalog/albums';
import {
  getFolderPath,
  hasMotionVideo,
  isMotionVideo,
  type Item,
  type VaultIndex,
} from '../../src/lib/vault';
import { runWithVault } from '../open-vault';
import type { PasswordOptions } from '../password';
import { printJson, printLines } from '../terminal';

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

async function runCommand(
  path: string,
  options: PasswordOptions & { json?: boolean },
): Promise<void> {
  await runWithVault(path, { ...options, access: 'read' }, async (vault) => {
    await vault.waitUntilLoaded();
    const index = vault.getIndex();
    const items = index.items.filter(
      (item) => item.deletedAt === null && !isMotionVideo(item, vault),
    );
    if (options.json) printJson(items.map((item) => toPublicItem(index, item)));
    else printRows(index, items);
  });
}

export const command = new Command('list')
  .summary('list the items')
  .description(
    'List the date, kind, size in bytes and path of each item, newest first. Recently deleted and the videos of live photos are omitted.',
  )
  .argument('<VAULT>', 'vault directory or backup file')
  .option('--json', 'print a JSON array of items')
  .action(runCommand);
