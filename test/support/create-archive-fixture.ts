import { getItemAlbums } from '../../src/lib/catalog/albums';
import { getFolderPath, hasMotionVideo, isMotionVideo, type Vault } from '../../src/lib/vault';
import type { SourceFile } from '../../src/ports/source-files';
import { openArchives } from '../../src/services/archive/open-archives';
import { createImportFixture } from './create-import-fixture';
import { createZip, type ZipEntry } from './create-zip';
import { createOperationContext } from './operation-context';

/** All that an import decides, without ids and times. Items are in the order of their names. */
export function describeVault(vault: Vault) {
  const { items, folders, albums } = vault.getIndex();
  return {
    folderPaths: folders.map(({ id }) => getFolderPath(folders, id).join('/')).sort(),
    albumNames: albums.map(({ name }) => name),
    items: items
      .map((item) => {
        const { name, contentHash, capturedAt, caption, keywords, latitude, longitude } = item;
        return {
          ...{ name, contentHash, capturedAt, caption, keywords, latitude, longitude },
          isFavorite: item.isFavorite,
          derivation: item.derivation,
          originalName: vault.getItem(item.derivedFromId ?? '')?.name,
          folderPath: getFolderPath(folders, item.folderId).join('/'),
          albumNames: getItemAlbums(albums, item).map((album) => album.name),
          hasMotionVideo: hasMotionVideo(item),
          isDeleted: item.deletedAt !== null,
          isListed: item.deletedAt === null && !isMotionVideo(item, vault),
        };
      })
      .sort((left, right) => (left.name < right.name ? -1 : 1)),
  };
}

export async function createArchiveFixture() {
  const fixture = await createImportFixture();
  const openFiles = (...files: SourceFile[]) =>
    openArchives(fixture.sources, { files }, createOperationContext().signal);
  return {
    ...fixture,
    openFiles,
    addArchives: (parts: readonly (readonly ZipEntry[])[]) =>
      parts.map((entries, index) =>
        fixture.sources.addFile(`part${index}.ZIP`, createZip(entries)),
      ),
    importArchives: async (...files: SourceFile[]) =>
      fixture.importSources(await openFiles(...files)),
  };
}
