import { useMemo } from 'react';
import type { SheetAction } from '../sheets/ActionList';
import { includeMotionVideos, isMotionVideo, type Album, type Item } from '../../lib/vault';
import { describeRefusedDirectories } from '../../messages/drive-messages';
import { t } from '../../messages/translate';
import { joinSentences } from '../../messages/list-messages';
import { getCatalog } from '../../services/catalog/session-catalog';
import { exportToDirectory } from '../../services/export/export-to-directory';
import {
  createFolderExportTree,
  listTreeItems,
  type ExportEntry,
  type ExportTree,
} from '../../services/export/export-tree';
import {
  MAX_SHARED_ITEM_COUNT,
  openItemExternally,
  shareItems,
} from '../../services/export/share-items';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';

interface ExportActions {
  /** Opens a sheet of destinations. */
  readonly exportItems: (items: readonly Item[]) => void;
  /** Null exports the whole vault. */
  readonly exportFolder: (folderId: string | null) => void;
  readonly openExternally: (item: Item) => void;
  readonly exportAlbum: (album: Album) => void;
}

export function useExport(): ExportActions {
  const session = useSession();
  const { showActions } = useSheets();
  const { showError, showToast } = useToast();

  return useMemo(() => {
    function openExternally(item: Item): void {
      openItemExternally(session, item).catch(showError);
    }

    function getStoredItems(entries: readonly ExportEntry[]): Item[] {
      return entries.flatMap(({ id }) => session.vault.getItem(id) ?? []);
    }

    function createShareAction(label: string, entries: readonly ExportEntry[]): SheetAction {
      const isTooMany = entries.length > MAX_SHARED_ITEM_COUNT;
      return {
        label,
        icon: 'share-2',
        isDisabled: isTooMany,
        description: isTooMany
          ? t('items.export.shareLimit', { count: MAX_SHARED_ITEM_COUNT })
          : undefined,
        onPress: () => void shareItems(session, getStoredItems(entries)).catch(showError),
      };
    }

    /** Android does not offer a photo with its video to an app that takes only images. */
    function createShareActions(entries: readonly ExportEntry[]): SheetAction[] {
      const items = getStoredItems(entries);
      const files = includeMotionVideos(items, session.vault);
      return [
        createShareAction(t('items.export.share'), files),
        ...(files.length > items.length
          ? [createShareAction(t('items.export.shareWithoutVideos'), items)]
          : []),
      ];
    }

    function showDestinations(tree: ExportTree): void {
      const items = listTreeItems(tree).filter(({ id }) => {
        const item = session.vault.getItem(id);
        return !item || !isMotionVideo(item, session.vault);
      });
      const firstItem = items[0] && session.vault.getItem(items[0].id);
      if (!firstItem) return showToast(t('items.export.empty'));
      const saveAction: SheetAction = {
        label: t('items.export.save'),
        icon: 'folder',
        onPress: () => void exportToDirectory(session, tree).catch(showError),
      };
      const openAction: SheetAction = {
        label: t('common.openWith'),
        icon: 'external-link',
        onPress: () => openExternally(firstItem),
      };
      const hasRotatedItem = getStoredItems(items).some(({ rotation }) => rotation !== 0);
      showActions({
        title: t('items.export.title', { count: items.length }),
        message: joinSentences([
          t('items.export.warning'),
          hasRotatedItem && t('items.export.unrotated'),
          describeRefusedDirectories(),
        ]),
        actions: [
          ...createShareActions(items),
          ...(items.length === 1 ? [openAction] : []),
          saveAction,
        ],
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
      openExternally,
      exportItems: (items) => showDestinations({ items, subfolders: [] }),
      exportFolder: (folderId) => void exportFolder(folderId).catch(showError),
      exportAlbum: (album) => void exportAlbum(album).catch(showError),
    };
  }, [session, showActions, showError, showToast]);
}
