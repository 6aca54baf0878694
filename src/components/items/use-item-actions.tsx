import { playHaptic } from '../../hooks/feedback/haptics';
import { AlbumPicker } from '../albums/AlbumPicker';
import { CaptureDateForm } from './CaptureDateForm';
import { ActionList } from '../sheets/ActionList';
import { RETENTION_DAYS } from '../../lib/catalog/retention';
import { quoteName } from '../../messages/format-name';
import { t } from '../../messages/translate';
import { joinSentences } from '../../messages/list-messages';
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
import { runPermanentDeletion } from '../../services/catalog/permanent-deletion';
import { useFolderPicker } from '../folders/use-folder-picker';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';

export type ItemsAction = (items: readonly Item[]) => Promise<boolean>;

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

export function useItemActions(): ItemActions {
  const session = useSession();
  const { vault } = session;
  const { confirmAction, promptText, showSheet } = useSheets();
  const { showError, showToast, showUndoToast } = useToast();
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
    if (message === null) return true;
    if (undoEdit) showUndoToast(message, undoEdit);
    else showToast(message);
    return true;
  }

  const deleteItemsWithUndo: ItemsAction = (items) =>
    reportEdit(
      moveToRecentlyDeleted(session, items),
      t('items.results.movedToRecentlyDeleted', { count: items.length }),
      () => updateItems(vault, items, { deletedAt: null }),
    );

  // Always confirmed: the delete sheet's last row opens under the finger that pressed Delete.
  const confirmAndDeleteItems = async (
    items: readonly Item[],
    keepsMotionVideos: boolean,
  ): Promise<boolean> => {
    const isConfirmed = await confirmAction({
      title: t('items.deletion.permanentTitle', { count: items.length }),
      message: joinSentences([
        t('items.deletion.irreversible'),
        keepsMotionVideos && t('items.deletion.keepsVideo'),
      ]),
      confirmLabel: t('items.deletion.confirm', { count: items.length }),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return reportEdit(
      runPermanentDeletion(session, items, keepsMotionVideos),
      t('items.results.deletedPermanently', { count: items.length }),
    );
  };
  const deleteItemsPermanently: ItemsAction = (items) => confirmAndDeleteItems(items, false);

  return {
    deleteItemsWithUndo,
    deleteItemsPermanently,
    deleteDamagedItem: (item) => confirmAndDeleteItems([item], item.motionVideoId !== null),

    async deleteItems(items) {
      const title = t('items.deletion.title', { count: items.length });
      const deleteItems = await showSheet<ItemsAction>({ title }, (closeSheet) => (
        <ActionList
          message={t('items.deletion.retention', { count: RETENTION_DAYS })}
          actions={[
            {
              icon: 'trash',
              label: t('items.deletion.moveToRecentlyDeleted'),
              onPress: () => closeSheet(deleteItemsWithUndo),
            },
            {
              icon: 'trash-2',
              label: t('common.deletePermanently'),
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
        t('items.results.restored', { count: items.length }),
      ),

    async moveItems(items) {
      const choice = await pickFolder(t('items.actions.moveTitle', { count: items.length }));
      if (!choice) return false;
      const { folder } = choice;
      return reportEdit(
        updateItems(vault, items, { folderId: folder?.id ?? null }),
        folder
          ? t('items.results.movedToFolder', { count: items.length, name: quoteName(folder.name) })
          : t('items.results.moved', { count: items.length }),
        () => revertField(vault, items, 'folderId'),
      );
    },

    async addToAlbum(items) {
      const album = await showSheet<Album>(
        { title: t('albums.picker.title'), heightFraction: 0.7 },
        (closeSheet) => <AlbumPicker onSelect={closeSheet} />,
      );
      if (!album) return false;
      // Undo must leave the earlier members in the album.
      const newItems = items.filter(({ albumIds }) => !albumIds.includes(album.id));
      if (newItems.length === 0) {
        showToast(t('items.results.alreadyInAlbum', { name: quoteName(album.name) }));
        return false;
      }
      const itemIds = newItems.map(({ id }) => id);
      return reportEdit(
        addToAlbum(vault, album.id, itemIds),
        t('items.results.addedToAlbum', { count: newItems.length, name: quoteName(album.name) }),
        () => removeFromAlbum(vault, album.id, itemIds),
      );
    },

    removeFromAlbum(items, albumId) {
      const itemIds = items.map(({ id }) => id);
      return reportEdit(
        removeFromAlbum(vault, albumId, itemIds),
        t('items.results.removedFromAlbum', { count: items.length }),
        () => addToAlbum(vault, albumId, itemIds),
      );
    },

    setAlbumCover: (item, albumId) =>
      reportEdit(setAlbumCover(vault, albumId, item.id), t('items.results.coverChanged')),

    toggleFavorite(items) {
      const isFavorite = items.some((item) => !item.isFavorite);
      return reportEdit(updateItems(vault, items, { isFavorite }), null);
    },

    toggleDocument(items) {
      const photos = items.filter(({ kind }) => kind === 'photo');
      const isDocument = photos.some((photo) => !photo.isDocument);
      return reportEdit(
        updateItems(vault, photos, { isDocument }),
        isDocument ? t('items.results.addedToPapers') : t('items.results.removedFromPapers'),
      );
    },

    async changeDate(items) {
      const captureDate = await showSheet<CaptureDate>(
        { title: t('items.actions.changeDate') },
        (closeSheet) => <CaptureDateForm items={items} onClose={closeSheet} />,
      );
      if (!captureDate) return false;
      return reportEdit(
        setCaptureDate(vault, items, captureDate),
        t('items.results.dateChanged'),
        () => revertField(vault, items, 'capturedAt'),
      );
    },

    async renameItem(item) {
      const name = await promptText({
        title: t('common.rename'),
        label: t('common.name'),
        submitLabel: t('common.save'),
        initialValue: item.name,
        onSubmit: (text) => renameItem(vault, item, text),
      });
      return name !== null;
    },
  };
}
