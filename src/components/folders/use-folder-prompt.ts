import { quoteName } from '../../messages/format-name';
import { t } from '../../messages/translate';
import { getFolderPath, type Folder } from '../../lib/vault';
import { createFolder } from '../../services/catalog/folder-operations';
import { useSession } from '../../hooks/session/use-session';
import { useSheets } from '../sheets/use-sheets';

/** The function asks for a name and creates the folder. It resolves to null if cancelled. */
export function useFolderPrompt(): (parentId: string | null) => Promise<Folder | null> {
  const { vault } = useSession();
  const { promptText } = useSheets();
  return async (parentId) => {
    const parentName = getFolderPath(vault.getIndex().folders, parentId).pop();
    let folder: Folder | null = null;
    await promptText({
      title: t('gallery.folders.newFolder'),
      message: parentName && t('gallery.folderForm.parent', { name: quoteName(parentName) }),
      label: t('gallery.folderForm.nameLabel'),
      submitLabel: t('gallery.folderForm.create'),
      onSubmit: async (text) => {
        folder = await createFolder(vault, parentId, text);
      },
    });
    return folder;
  };
}
