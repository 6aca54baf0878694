import { useExport } from '../../components/items/use-export';
import { usePresentation } from '../../components/items/use-presentation';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useSession } from '../../hooks/session/use-session';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { quoteName } from '../../messages/format-name';
import { t } from '../../messages/translate';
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
      title: t('albums.form.renameTitle'),
      label: t('albums.form.nameLabel'),
      submitLabel: t('common.save'),
      initialValue: name,
      onSubmit: (text) => renameAlbum(vault, id, text),
    });
  }

  async function promptDelete({ id, name }: Album): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('albums.deletion.title', { name: quoteName(name) }),
      message: t('albums.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAlbum(vault, id);
    showToast(t('albums.deletion.result'));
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
        {
          icon: 'edit-2',
          label: t('common.rename'),
          isDisabled,
          onPress: () => promptRename(album),
        },
        { icon: 'share-2', label: t('common.export'), onPress: () => exportAlbum(album) },
        {
          icon: 'trash-2',
          label: t('albums.deletion.action'),
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(album).catch(showError),
        },
      ],
    });
}
