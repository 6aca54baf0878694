import type { ButtonProps } from '../../components/controls/Button';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useSheets } from '../../components/sheets/use-sheets';
import { useToast } from '../../hooks/feedback/use-toast';
import { useVaultNavigation } from '../../hooks/navigation/use-vault-navigation';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useStartScan } from '../scan/unfinished-scans';
import { useImport } from '../transfer/use-import';
import { t } from '../../messages/translate';

interface AddMenu {
  readonly showAddMenu: () => void;
  readonly emptyStateActions: readonly ButtonProps[];
}

/** The entries of the Gallery's action button. New items and folders go into `folderId`. */
export function useAddMenu(folderId: string | null, isPapersView: boolean): AddMenu {
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const { showToast } = useToast();
  const { importFiles, importDirectory } = useImport();
  const startScan = useStartScan(folderId);
  const promptNewFolder = useFolderPrompt();
  const isDisabled = !useIsWritable();

  const openCamera = (): void =>
    navigation.navigate('Camera', { folderId, isDocument: isPapersView });
  const pickFiles = (): void => void importFiles(folderId);

  async function createFolder(): Promise<void> {
    const folder = await promptNewFolder(folderId);
    if (!folder) return;
    const openFolder = (): void =>
      navigation.popTo('Gallery', { view: { type: 'folder', folderId: folder.id } });
    showToast(t('gallery.folderForm.created'), { label: t('common.open'), onPress: openFolder });
  }

  return {
    showAddMenu: () =>
      showActions({
        title: t('gallery.addMenu.title'),
        actions: [
          { icon: 'camera', label: t('gallery.addMenu.camera'), onPress: openCamera },
          { icon: 'maximize', label: t('gallery.addMenu.scan'), onPress: startScan },
          { icon: 'download', label: t('gallery.addMenu.importFiles'), onPress: pickFiles },
          {
            icon: 'folder',
            label: t('gallery.addMenu.importFolder'),
            onPress: () => void importDirectory(folderId),
          },
          {
            icon: 'mic',
            label: t('gallery.addMenu.recordAudio'),
            onPress: () => navigation.navigate('Recorder', { folderId }),
          },
          {
            icon: 'folder-plus',
            label: t('gallery.folders.newFolder'),
            onPress: () => void createFolder(),
          },
        ],
      }),
    emptyStateActions: [
      { icon: 'download', label: t('common.import'), isDisabled, onPress: pickFiles },
      { icon: 'camera', label: t('gallery.addMenu.camera'), isDisabled, onPress: openCamera },
    ],
  };
}
