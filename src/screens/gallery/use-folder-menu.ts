import { useExport } from '../../components/items/use-export';
import { useFolderPicker } from '../../components/folders/use-folder-picker';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { quoteName } from '../../messages/format-name';
import { t } from '../../messages/translate';
import { getFolderPath, type Folder } from '../../lib/vault';
import { deleteFolder, moveFolder, renameFolder } from '../../services/catalog/folder-operations';
import { getCatalog } from '../../services/catalog/session-catalog';

/** The function shows a folder's actions. */
export function useFolderMenu(): (folder: Folder) => void {
  const session = useSession();
  const { vault } = session;
  const { confirmAction, promptText, showActions } = useSheets();
  const { showError, showToast } = useToast();
  const { exportFolder } = useExport();
  const pickFolder = useFolderPicker();
  const promptNewFolder = useFolderPrompt();
  const viewOnlyMessage = useViewOnlyMessage();
  const isDisabled = !useIsWritable();

  function promptRename({ id, name }: Folder): void {
    void promptText({
      title: t('gallery.folderForm.renameTitle'),
      label: t('gallery.folderForm.nameLabel'),
      submitLabel: t('common.save'),
      initialValue: name,
      onSubmit: (text) => renameFolder(vault, id, text),
    });
  }

  async function promptMove({ id, name }: Folder): Promise<void> {
    const choice = await pickFolder(t('gallery.folderMenu.moveTitle', { name: quoteName(name) }), {
      rootLabel: t('gallery.folderMenu.topLevel'),
      excludedFolderId: id,
    });
    if (!choice) return;
    await moveFolder(vault, id, choice.folder?.id ?? null);
    showToast(t('gallery.folderMenu.moved'));
  }

  async function promptDelete({ id, name, parentId }: Folder): Promise<void> {
    await vault.waitUntilLoaded();
    const { folders } = vault.getIndex();
    const isEmpty =
      !getCatalog(session).getItemsByFolder().has(id) &&
      !folders.some((folder) => folder.parentId === id);
    const parentName = getFolderPath(folders, parentId).pop();
    const moveMessage =
      parentName === undefined
        ? t('gallery.folderMenu.contentsMoveToTopLevel')
        : t('gallery.folderMenu.contentsMoveToParent', { name: quoteName(parentName) });
    const isConfirmed = await confirmAction({
      title: t('gallery.folderMenu.deleteTitle', { name: quoteName(name) }),
      message: isEmpty ? t('gallery.folderMenu.isEmpty') : moveMessage,
      confirmLabel: isEmpty
        ? t('gallery.folderMenu.deleteEmpty')
        : t('gallery.folderMenu.deleteAndMove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFolder(vault, id);
    showToast(t('gallery.folderMenu.deleted'));
  }

  return (folder) =>
    showActions({
      title: folder.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        {
          icon: 'folder-plus',
          label: t('gallery.folderMenu.newSubfolder'),
          isDisabled,
          onPress: () => void promptNewFolder(folder.id),
        },
        {
          icon: 'edit-2',
          label: t('common.rename'),
          isDisabled,
          onPress: () => promptRename(folder),
        },
        {
          icon: 'corner-up-right',
          label: t('common.move'),
          isDisabled,
          onPress: () => void promptMove(folder).catch(showError),
        },
        { icon: 'share-2', label: t('common.export'), onPress: () => void exportFolder(folder.id) },
        {
          icon: 'trash-2',
          label: t('common.delete'),
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(folder).catch(showError),
        },
      ],
    });
}
