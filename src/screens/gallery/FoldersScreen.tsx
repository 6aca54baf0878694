import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FolderList } from '../../components/folders/FolderList';
import { IconButton } from '../../components/controls/IconButton';
import { LoadStateGate } from '../../components/items/LoadStateGate';
import { ViewOnlyNotice } from '../../components/items/ViewOnlyNotice';
import { LoadingState } from '../../components/feedback/LoadingState';
import { Screen } from '../../components/layout/Screen';
import { useFolderPrompt } from '../../components/folders/use-folder-prompt';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { useFolderMenu } from './use-folder-menu';
import { t } from '../../messages/translate';

export function FoldersScreen({ navigation }: VaultScreenProps<'Folders'>): ReactElement {
  const hasFolders = useVaultIndex(({ folders }) => folders.length > 0);
  const promptNewFolder = useFolderPrompt();
  const showFolderMenu = useFolderMenu();
  const paddingBottom = useSafeAreaInsets().bottom + 96;
  const newFolderAction = {
    icon: 'folder-plus',
    isDisabled: !useIsWritable(),
    onPress: () => void promptNewFolder(null),
  } as const;

  return (
    <Screen
      isGrouped
      title={t('gallery.folders.title')}
      actions={<IconButton {...newFolderAction} label={t('gallery.folders.newFolder')} />}
    >
      <ViewOnlyNotice className="mx-4 mb-2" />
      {hasFolders ? (
        <FolderList
          isCard
          contentStyle={{ paddingHorizontal: 16, paddingTop: 8, paddingBottom }}
          onSelect={({ id }) =>
            navigation.popTo('Gallery', { view: { type: 'folder', folderId: id } })
          }
          onOpenMenu={showFolderMenu}
        />
      ) : (
        <LoadStateGate placeholder={<LoadingState label={t('gallery.folders.loading')} />}>
          <EmptyState
            icon="folder"
            title={t('gallery.folders.emptyTitle')}
            message={t('gallery.folders.emptyMessage')}
            actions={[{ ...newFolderAction, label: t('gallery.folders.createFirst') }]}
          />
        </LoadStateGate>
      )}
    </Screen>
  );
}
