import type { ButtonProps } from '../../components/controls/Button';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useStartScan } from '../scan/unfinished-scans';
import { useImport } from '../transfer/use-import';

interface AddMenu {
  readonly showAddMenu: () => void;
  readonly emptyStateActions: readonly ButtonProps[];
}

/** The entries of the Gallery's action button. New items and folders go into `folderId`. */
export function useAddMenu(folderId: string | null): AddMenu {
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const { showToast } = useToast();
  const { importFiles, importDirectory } = useImport();
  const startScan = useStartScan(folderId);
  const promptNewFolder = useFolderPrompt();
  const isDisabled = !useIsWritable();

  const openCamera = (): void => navigation.navigate('Camera', { folderId });
  const pickFiles = (): void => void importFiles(folderId);

  async function createFolder(): Promise<void> {
    const folder = await promptNewFolder(folderId);
    if (!folder) return;
    const openFolder = (): void =>
      navigation.popTo('Gallery', { view: { type: 'folder', folderId: folder.id } });
    showToast('Folder created', { label: 'Open', onPress: openFolder });
  }

  return {
    showAddMenu: () =>
      showActions({
        title: 'Add',
        actions: [
          { icon: 'camera', label: 'Camera', onPress: openCamera },
          { icon: 'maximize', label: 'Scan', onPress: startScan },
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
