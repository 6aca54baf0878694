import { useExport } from '../../components/items/use-export';
import { useFolderPicker } from '../../components/folders/use-folder-picker';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { quoteName } from '../../messages/format-name';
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
      title: 'Rename folder',
      label: 'Folder name',
      submitLabel: 'Save',
      initialValue: name,
      onSubmit: (text) => renameFolder(vault, id, text),
    });
  }

  async function promptMove({ id, name }: Folder): Promise<void> {
    const choice = await pickFolder(`Move ${quoteName(name)}`, {
      rootLabel: 'Top level',
      excludedFolderId: id,
    });
    if (!choice) return;
    await moveFolder(vault, id, choice.folder?.id ?? null);
    showToast('Folder moved');
  }

  async function promptDelete({ id, name, parentId }: Folder): Promise<void> {
    await vault.waitUntilLoaded();
    const { folders } = vault.getIndex();
    const isEmpty =
      !getCatalog(session).getItemsByFolder().has(id) &&
      !folders.some((folder) => folder.parentId === id);
    const parentName = getFolderPath(folders, parentId).pop();
    const destination = parentName === undefined ? 'the top level' : quoteName(parentName);
    const isConfirmed = await confirmAction({
      title: `Delete ${quoteName(name)}?`,
      message: isEmpty
        ? 'This folder is empty.'
        : `This folder is not empty. Its contents will move to ${destination}.`,
      confirmLabel: isEmpty ? 'Delete folder' : 'Delete and move contents to parent',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFolder(vault, id);
    showToast('Folder deleted');
  }

  return (folder) =>
    showActions({
      title: folder.name,
      message: viewOnlyMessage ?? undefined,
      actions: [
        {
          icon: 'folder-plus',
          label: 'New subfolder',
          isDisabled,
          onPress: () => void promptNewFolder(folder.id),
        },
        { icon: 'edit-2', label: 'Rename', isDisabled, onPress: () => promptRename(folder) },
        {
          icon: 'corner-up-right',
          label: 'Move',
          isDisabled,
          onPress: () => void promptMove(folder).catch(showError),
        },
        { icon: 'share-2', label: 'Export', onPress: () => void exportFolder(folder.id) },
        {
          icon: 'trash-2',
          label: 'Delete',
          isDisabled,
          isDestructive: true,
          onPress: () => void promptDelete(folder).catch(showError),
        },
      ],
    });
}
