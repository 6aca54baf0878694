import { playHaptic } from '../../hooks/feedback/haptics';
import { AlbumPicker } from '../albums/AlbumPicker';
import { CaptureDateForm } from './CaptureDateForm';
import { ActionList } from '../sheets/ActionList';
import { RETENTION_DAYS } from '../../lib/catalog/retention';
import { formatCount } from '../../messages/format';
import { quoteName } from '../../messages/format-name';
import type { Album, Item } from '../../lib/vault';
import {
  addToAlbum,
  removeFromAlbum,
  setAlbumCover,
} from '../../services/catalog/album-operations';
import {
  renameItem,
  revertField,
  setCaptureDate,
  updateItems,
  type CaptureDate,
} from '../../services/catalog/item-operations';
import { moveToRecentlyDeleted } from '../../services/catalog/recently-deleted';
import { useFolderPicker } from '../folders/use-folder-picker';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';

type ItemsAction = (items: readonly Item[]) => Promise<boolean>;

/** Each action shows its own sheet and result, and resolves to whether it changed the vault. */
interface ItemActions {
  /** Offers Recently deleted, with Undo, and permanent deletion. */
  readonly deleteItems: ItemsAction;
  /** Moves to Recently deleted without a question, with Undo. */
  readonly deleteItemsWithUndo: ItemsAction;
  readonly deleteItemsPermanently: ItemsAction;
  /** Deletes permanently, and keeps the other file of a live photo. */
  readonly deleteDamagedItem: (item: Item) => Promise<boolean>;
  readonly restoreItems: ItemsAction;
  readonly moveItems: ItemsAction;
  /** Asks for the album, which may be a new one. */
  readonly addToAlbum: ItemsAction;
  readonly removeFromAlbum: (items: readonly Item[], albumId: string) => Promise<boolean>;
  readonly setAlbumCover: (item: Item, albumId: string) => Promise<boolean>;
  readonly toggleFavorite: ItemsAction;
  /** Applies to the photos among the items. */
  readonly toggleDocument: ItemsAction;
  readonly changeDate: ItemsAction;
  readonly renameItem: (item: Item) => Promise<boolean>;
}

const formatItemCount = (items: readonly Item[]): string => formatCount(items.length, 'item');

export function useItemActions(): ItemActions {
  const session = useSession();
  const { vault } = session;
  const { confirmAction, promptText, showSheet } = useSheets();
  const { showError, showToast } = useToast();
  const pickFolder = useFolderPicker();

  async function reportEdit(
    edit: Promise<unknown>,
    message: string | null,
    undoEdit?: () => Promise<unknown>,
  ): Promise<boolean> {
    try {
      await edit;
    } catch (error) {
      showError(error);
      return false;
    }
    playHaptic('success');
    const undoAction = undoEdit && {
      label: 'Undo',
      onPress: () => void undoEdit().catch(showError),
    };
    if (message !== null) showToast(message, undoAction);
    return true;
  }

  const deleteItemsWithUndo: ItemsAction = (items) =>
    reportEdit(
      moveToRecentlyDeleted(session, items),
      `${formatItemCount(items)} moved to Recently deleted`,
      () => updateItems(vault, items, { deletedAt: null }),
    );

  // Always confirmed: the delete sheet's last row opens under the finger that pressed Delete.
  const confirmAndDeleteItems = async (
    items: readonly Item[],
    keepsMotionVideos: boolean,
  ): Promise<boolean> => {
    const isConfirmed = await confirmAction({
      title: `Delete ${formatItemCount(items)} permanently?`,
      message: keepsMotionVideos
        ? 'This cannot be undone. The video of this live photo stays in the vault.'
        : 'This cannot be undone.',
      confirmLabel: `Delete ${formatItemCount(items)}`,
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const itemIds = items.map(({ id }) => id);
    return reportEdit(
      session.runOperation(
        { title: { code: 'deletingItems', itemCount: items.length } },
        ({ signal }) => vault.deleteItemsPermanently(itemIds, signal, { keepsMotionVideos }),
      ),
      `${formatItemCount(items)} deleted permanently`,
    );
  };
  const deleteItemsPermanently: ItemsAction = (items) => confirmAndDeleteItems(items, false);

  return {
    deleteItemsWithUndo,
    deleteItemsPermanently,
    deleteDamagedItem: (item) => confirmAndDeleteItems([item], item.motionVideoId !== null),

    async deleteItems(items) {
      const title = `Delete ${formatItemCount(items)}?`;
      const deleteItems = await showSheet<ItemsAction>({ title }, (closeSheet) => (
        <ActionList
          message={`Recently deleted keeps items for at least ${RETENTION_DAYS} days.`}
          actions={[
            {
              icon: 'trash',
              label: 'Move to Recently deleted',
              onPress: () => closeSheet(deleteItemsWithUndo),
            },
            {
              icon: 'trash-2',
              label: 'Delete permanently',
              isDestructive: true,
              onPress: () => closeSheet(deleteItemsPermanently),
            },
          ]}
        />
      ));
      return deleteItems !== null && deleteItems(items);
    },

    restoreItems: (items) =>
      reportEdit(
        updateItems(vault, items, { deletedAt: null }),
        `${formatItemCount(items)} restored`,
      ),

    async moveItems(items) {
      const choice = await pickFolder(`Move ${formatItemCount(items)}`);
      if (!choice) return false;
      const { folder } = choice;
      return reportEdit(
        updateItems(vault, items, { folderId: folder?.id ?? null }),
        `${formatItemCount(items)} moved${folder ? ` to ${quoteName(folder.name)}` : ''}`,
        () => revertField(vault, items, 'folderId'),
      );
    },

    async addToAlbum(items) {
      const album = await showSheet<Album>(
        { title: 'Add to album', heightFraction: 0.7 },
        (closeSheet) => <AlbumPicker onSelect={closeSheet} />,
      );
      if (!album) return false;
      // Undo must leave the earlier members in the album.
      const newItems = items.filter(({ albumIds }) => !albumIds.includes(album.id));
      if (newItems.length === 0) {
        showToast(`Already in ${quoteName(album.name)}`);
        return false;
      }
      const itemIds = newItems.map(({ id }) => id);
      return reportEdit(
        addToAlbum(vault, album.id, itemIds),
        `${formatItemCount(newItems)} added to ${quoteName(album.name)}`,
        () => removeFromAlbum(vault, album.id, itemIds),
      );
    },

    removeFromAlbum(items, albumId) {
      const itemIds = items.map(({ id }) => id);
      return reportEdit(
        removeFromAlbum(vault, albumId, itemIds),
        `${formatItemCount(items)} removed from the album`,
        () => addToAlbum(vault, albumId, itemIds),
      );
    },

    setAlbumCover: (item, albumId) =>
      reportEdit(setAlbumCover(vault, albumId, item.id), 'Cover changed'),

    toggleFavorite(items) {
      const isFavorite = items.some((item) => !item.isFavorite);
      return reportEdit(updateItems(vault, items, { isFavorite }), null);
    },

    toggleDocument(items) {
      const photos = items.filter(({ kind }) => kind === 'photo');
      const isDocument = photos.some((photo) => !photo.isDocument);
      return reportEdit(
        updateItems(vault, photos, { isDocument }),
        isDocument ? 'Marked as document' : 'No longer marked as document',
      );
    },

    async changeDate(items) {
      const captureDate = await showSheet<CaptureDate>({ title: 'Change date' }, (closeSheet) => (
        <CaptureDateForm items={items} onClose={closeSheet} />
      ));
      if (!captureDate) return false;
      return reportEdit(setCaptureDate(vault, items, captureDate), 'Date changed', () =>
        revertField(vault, items, 'capturedAt'),
      );
    },

    async renameItem(item) {
      const name = await promptText({
        title: 'Rename',
        label: 'Name',
        submitLabel: 'Save',
        initialValue: item.name,
        onSubmit: (text) => renameItem(vault, item, text),
      });
      return name !== null;
    },
  };
}
