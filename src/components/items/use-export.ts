import { useMemo } from 'react';
import type { SheetAction } from '../sheets/ActionList';
import { formatCount } from '../../lib/text/format';
import type { Album, Item } from '../../lib/vault';
import { REFUSED_DIRECTORY_MESSAGE } from '../../messages/drive-messages';
import { getCatalog } from '../../services/catalog/session-catalog';
import { exportToDirectory } from '../../services/export/export-to-directory';
import {
  createFolderExportTree,
  listTreeItems,
  type ExportTree,
} from '../../services/export/export-tree';
import { shareItem } from '../../services/export/share-item';
import { usePlatform } from '../../hooks/app/use-platform';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';

/** Each opens a sheet of destinations. */
interface ExportActions {
  readonly exportItems: (items: readonly Item[]) => void;
  /** Null exports the whole vault. */
  readonly exportFolder: (folderId: string | null) => void;
  readonly exportAlbum: (album: Album) => void;
}

export function useExport(): ExportActions {
  const platform = usePlatform();
  const session = useSession();
  const { showActions } = useSheets();
  const { showError, showToast } = useToast();

  return useMemo(() => {
    function showDestinations(tree: ExportTree): void {
      const items = listTreeItems(tree);
      const firstItem = items[0] && session.vault.getItem(items[0].id);
      if (!firstItem) return showToast('There is nothing to export.');
      const saveAction: SheetAction = {
        label: 'Save to a folder',
        icon: 'folder',
        onPress: () => void exportToDirectory(session, tree).catch(showError),
      };
      const shareAction: SheetAction = {
        label: 'Send to another app',
        icon: 'share-2',
        onPress: () => void shareItem(platform, session, firstItem).catch(showError),
      };
      showActions({
        title: `Export ${formatCount(items.length, 'item')}`,
        message: `Exported copies are not encrypted. ${REFUSED_DIRECTORY_MESSAGE}`,
        actions: items.length === 1 ? [shareAction, saveAction] : [saveAction],
      });
    }

    async function exportFolder(folderId: string | null): Promise<void> {
      await session.vault.waitUntilLoaded();
      showDestinations(createFolderExportTree(session.vault.getIndex(), folderId));
    }

    async function exportAlbum({ id, name }: Album): Promise<void> {
      await session.vault.waitUntilLoaded();
      const items = getCatalog(session).getAlbumItems(id);
      showDestinations({ items: [], subfolders: [{ name, items, subfolders: [] }] });
    }

    return {
      exportItems: (items) => showDestinations({ items, subfolders: [] }),
      exportFolder: (folderId) => void exportFolder(folderId).catch(showError),
      exportAlbum: (album) => void exportAlbum(album).catch(showError),
    };
  }, [platform, session, showActions, showError, showToast]);
}
