import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FloatingActionButton } from '../../components/controls/FloatingActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Screen } from '../../components/layout/Screen';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useItems } from '../../hooks/vault/use-items';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { FolderChips } from './FolderChips';
import { GalleryCards } from './GalleryCards';
import { SearchButton } from './SearchButton';
import { useGalleryMenus } from './use-gallery-menus';

export function GalleryScreen({ navigation, route }: VaultScreenProps<'Gallery'>): ReactElement {
  const session = useSession();
  const vaultName = useVaultIndex(({ properties }) => properties.name);
  // The selected folder may have been deleted on the Folders screen.
  const folderId = useVaultIndex(
    ({ folders }) => folders.find(({ id }) => id === route.params?.folderId)?.id ?? null,
  );
  const hasItems = useItems({ type: 'timeline', folderId: null }).length > 0;
  const isWritable = useIsWritable();
  const { showMainMenu, showAddMenu, emptyStateActions } = useGalleryMenus(folderId);
  const selectFolder = (id: string | null): void => navigation.setParams({ folderId: id });
  useBackButton(folderId === null ? null : () => selectFolder(null));

  return (
    <Screen
      title={vaultName}
      onBack={null}
      actions={
        <>
          <IconButton icon="lock" label="Lock vault" onPress={() => void session.lockVault()} />
          <IconButton icon="more-horizontal" label="Menu" onPress={showMainMenu} />
        </>
      }
    >
      <ItemCollection
        query={{ type: 'timeline', folderId }}
        header={
          <>
            {hasItems && <SearchButton />}
            <FolderChips folderId={folderId} onSelect={selectFolder} />
            <GalleryCards isOverview={hasItems && folderId === null} />
          </>
        }
        emptyState={
          <EmptyState
            icon={folderId === null ? 'image' : 'folder'}
            title={folderId === null ? 'Your vault is empty' : 'This folder is empty'}
            message="Add photos, videos and papers. They are encrypted as they are saved."
            actions={emptyStateActions}
          />
        }
        floatingAction={
          <FloatingActionButton label="Add" isDisabled={!isWritable} onPress={showAddMenu} />
        }
      />
    </Screen>
  );
}
