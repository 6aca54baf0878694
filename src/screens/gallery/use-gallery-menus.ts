import { useColumnCount } from '../../hooks/layout/use-column-count';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { COLUMN_STEPS } from '../../lib/catalog/column-steps';
import type { ButtonProps } from '../../components/controls/Button';
import { useImport } from '../transfer/use-import';

interface GalleryMenus {
  readonly showMainMenu: () => void;
  readonly showAddMenu: () => void;
  readonly emptyStateActions: readonly ButtonProps[];
}

/** New items and folders go into `folderId`. */
export function useGalleryMenus(folderId: string | null): GalleryMenus {
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const { showToast } = useToast();
  const { importFiles, importDirectory } = useImport();
  const promptNewFolder = useFolderPrompt();
  const [columnCount, setColumnCount] = useColumnCount();
  const isDisabled = !useIsWritable();

  const openCamera = (): void => navigation.navigate('Camera', { folderId });
  const pickFiles = (): void => void importFiles(folderId);

  async function createFolder(): Promise<void> {
    const folder = await promptNewFolder(folderId);
    if (!folder) return;
    const openFolder = (): void => navigation.popTo('Gallery', { folderId: folder.id });
    showToast('Folder created', { label: 'Open', onPress: openFolder });
  }

  function showGridSizes(): void {
    showActions({
      title: 'Grid size',
      actions: COLUMN_STEPS.map((count) => ({
        label: `${count} columns`,
        isSelected: count === columnCount,
        onPress: () => setColumnCount(count),
      })),
    });
  }

  return {
    showMainMenu: () =>
      showActions({
        title: 'Menu',
        actions: [
          { icon: 'folder', label: 'Folders', onPress: () => navigation.navigate('Folders') },
          { icon: 'users', label: 'People', onPress: () => navigation.navigate('People') },
          { icon: 'copy', label: 'Duplicates', onPress: () => navigation.navigate('Duplicates') },
          {
            icon: 'trash',
            label: 'Recently deleted',
            onPress: () => navigation.navigate('RecentlyDeleted'),
          },
          { icon: 'archive', label: 'Backup', onPress: () => navigation.navigate('Backup') },
          { icon: 'grid', label: 'Grid size', onPress: showGridSizes },
          { icon: 'settings', label: 'Settings', onPress: () => navigation.navigate('Settings') },
        ],
      }),
    showAddMenu: () =>
      showActions({
        title: 'Add',
        actions: [
          { icon: 'camera', label: 'Camera', onPress: openCamera },
          { icon: 'download', label: 'Import files', onPress: pickFiles },
          {
            icon: 'folder',
            label: 'Import a folder',
            onPress: () => void importDirectory(folderId),
          },
          {
            icon: 'mic',
            label: 'Record audio',
            onPress: () => navigation.navigate('Recorder', { folderId }),
          },
          { icon: 'folder-plus', label: 'New folder', onPress: () => void createFolder() },
        ],
      }),
    emptyStateActions: [
      { icon: 'download', label: 'Import', isDisabled, onPress: pickFiles },
      { icon: 'camera', label: 'Camera', isDisabled, onPress: openCamera },
    ],
  };
}
