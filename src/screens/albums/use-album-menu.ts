import { useExport } from '../../components/items/use-export';
import { usePresentation } from '../../components/items/use-presentation';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { quoteName } from '../../messages/format-name';
import type { Album } from '../../lib/vault';
import { deleteAlbum, renameAlbum } from '../../services/catalog/album-operations';
import { getCatalog } from '../../services/catalog/session-catalog';

/** The function shows an album's actions. */
export function useAlbumMenu(onDelete: () => void): (album: Album) => void {
  const session = useSession();
  const { vault } = session;
  const { createPresentationActions } = usePresentation();
  const { confirmAction, promptText, showActions } = useSheets();
  const { showError, showToast } = useToast();
  const { exportAlbum } = useExport();
  const viewOnlyMessage = useViewOnlyMessage();
  const isDisabled = !useIsWritable();

  function promptRename({ id, name }: Album): void {
    void promptText({
      title: 'Rename album',
      label: 'Album name',
      submitLabel: 'Save',
      initialValue: name,
      onSubmit: (text) => renameAlbum(vault, id, text),
    });
  }

  async function promptDelete({ id, name }: Album): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${quoteName(name)}?`,
      message: 'Its items stay in the vault.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAlbum(vault, id);
    showToast('Album deleted');
    onDelete();
  }

  return (album) =>
    showActions({
      title: album.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        ...createPresentationActions(getCatalog(session).getAlbumItems(album.id), {
          type: 'album',
          albumId: album.id,
        }),
        { icon: 'edit-2', label: 'Rename', isDisabled, onPress: () => promptRename(album) },
        { icon: 'share-2', label: 'Export', onPress: () => exportAlbum(album) },
        {
          icon: 'trash-2',
          label: 'Delete album',
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(album).catch(showError),
        },
      ],
    });
}
