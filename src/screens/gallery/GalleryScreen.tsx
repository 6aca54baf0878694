import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FloatingActionButton } from '../../components/controls/FloatingActionButton';
import { IconButton } from '../../components/controls/IconButton';
import { ItemCollection } from '../../components/items/ItemCollection';
import { Screen } from '../../components/layout/Screen';
import { useIsWritable } from '../../hooks/vault/use-is-writable';
import { useItems } from '../../hooks/vault/use-items';
import { useSession } from '../../hooks/session/use-session';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import type { VaultScreenProps } from '../../hooks/navigation/use-vault-navigation';
import { PapersView } from '../papers/PapersView';
import { GalleryHeader, SearchRow } from './GalleryHeader';
import { useAddMenu } from './use-add-menu';
import { useGalleryView } from './use-gallery-view';
import { useMainMenu } from './use-main-menu';
import { t } from '../../messages/translate';

const MIN_WIDE_WIDTH = 600;

export function GalleryScreen(props: VaultScreenProps<'Gallery'>): ReactElement {
  const session = useSession();
  const vaultName = useVaultIndex(({ properties }) => properties.name);
  const [view, selectView] = useGalleryView(props);
  const folderId = view.type === 'folder' ? view.folderId : null;
  const hasItems = useItems({ type: 'timeline', folderId: null }).length > 0;
  const isWritable = useIsWritable();
  const { showAddMenu, emptyStateActions } = useAddMenu(folderId, view.type === 'papers');
  const showMainMenu = useMainMenu();
  const isWide = useWindowDimensions().width >= MIN_WIDE_WIDTH;

  const listProps = {
    header: (
      <GalleryHeader view={view} hasItems={hasItems} isWide={isWide} onSelectView={selectView} />
    ),
    floatingAction: (
      <FloatingActionButton
        label={t('gallery.addMenu.title')}
        isDisabled={!isWritable}
        onPress={showAddMenu}
      />
    ),
  };
  const emptyState =
    view.type === 'favorites' ? (
      <EmptyState
        icon="heart"
        title={t('gallery.empty.favoritesTitle')}
        message={t('gallery.empty.favoritesMessage')}
      />
    ) : (
      <EmptyState
        icon={folderId === null ? 'image' : 'folder'}
        title={folderId === null ? t('gallery.empty.vaultTitle') : t('gallery.empty.folderTitle')}
        message={t('gallery.empty.message')}
        actions={emptyStateActions}
      />
    );

  return (
    <Screen
      isCompact
      title={vaultName}
      onBack={null}
      actions={
        <>
          {hasItems && isWide && <SearchRow view={view} className="w-[296px]" />}
          <IconButton
            icon="lock"
            label={t('gallery.header.lock')}
            onPress={() => void session.lockVault()}
          />
          <IconButton
            icon="more-horizontal"
            label={t('gallery.menu.title')}
            onPress={showMainMenu}
          />
        </>
      }
    >
      {view.type === 'papers' ? (
        <PapersView {...listProps} />
      ) : (
        <ItemCollection
          {...listProps}
          hasStatusLine
          query={view.type === 'favorites' ? view : { type: 'timeline', folderId }}
          emptyState={emptyState}
        />
      )}
    </Screen>
  );
}
