import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ActionCapsule } from '../../components/controls/ActionCapsule';
import type { IconName } from '../../components/primitives/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Sheet } from '../../components/sheets/Sheet';
import { useExport } from '../../components/items/use-export';
import { useIsLandscape } from '../../hooks/layout/use-is-landscape';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useSheets } from '../../components/sheets/use-sheets';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import {
  useVaultNavigation,
  type VaultScreenProps,
} from '../../hooks/navigation/use-vault-navigation';
import { useViewOnlyMessage } from '../../hooks/vault/use-view-only-message';
import { getRemainingDayCount } from '../../lib/catalog/retention';
import { formatCount, formatDateTime } from '../../lib/text/format';
import type { Item, VaultProperties } from '../../lib/vault';
import type { ViewerPosition } from '../../lib/viewer/viewer-position';
import { createStore } from '../../services/store';
import { ItemInfo } from './ItemInfo';
import { PageControlsContext, PageControlsOutlet } from './PageControls';
import { useHiddenControls } from './use-hidden-controls';
import { useViewerActions } from './use-viewer-actions';
import { useViewerPosition, type ViewerPaging } from './use-viewer-position';
import { ViewerPage } from './ViewerPage';
import { ViewerPager } from './ViewerPager';

function getSubtitle(item: Item, properties: VaultProperties): string {
  return item.deletedAt === null
    ? formatDateTime(item.timelineMs)
    : `Deleted · ${formatCount(getRemainingDayCount(item.deletedAt, properties, new Date()), 'day')} left`;
}

function Viewer(props: ViewerPaging & { readonly position: ViewerPosition }): ReactElement {
  const { position, pageOffset, hasPaged, selectPage } = props;
  const { item } = position;
  const navigation = useVaultNavigation();
  const { showActions } = useSheets();
  const { exportItems } = useExport();
  const viewOnlyMessage = useViewOnlyMessage();
  const isLandscape = useIsLandscape();
  const properties = useVaultIndex((index) => index.properties);
  const [pageControlsStore] = useState(() => createStore<ReactNode>(null));
  const [isZoomed, setIsZoomed] = useState(false);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const [areControlsHidden, toggleControls] = useHiddenControls(item, pageControlsStore);

  const { toolbarActions, menuActions } = useViewerActions(item, () => setIsInfoOpen(true));
  // A landscape window is too low for the toolbar.
  const sheetActions = isLandscape
    ? [
        ...toolbarActions.filter(({ isDestructive }) => !isDestructive),
        ...menuActions,
        ...toolbarActions.filter(({ isDestructive }) => isDestructive),
      ]
    : menuActions;

  function openMenu(): void {
    showActions({ title: item.name, message: viewOnlyMessage ?? undefined, actions: sheetActions });
  }

  function openSource({ id, deletedAt }: Item): void {
    setIsInfoOpen(false);
    navigation.push('Viewer', {
      itemId: id,
      query: deletedAt === null ? { type: 'ids', ids: [id] } : { type: 'recentlyDeleted' },
    });
  }

  function renderPageButton(step: -1 | 1, icon: IconName, label: string): ReactElement {
    if (!(step === 1 ? position.nextItem : position.previousItem)) return <View className="w-11" />;
    const selectNeighbor = (): void => selectPage(pageOffset + step);
    return <IconButton variant="floating" icon={icon} label={label} onPress={selectNeighbor} />;
  }

  const footer = (
    <>
      <PassThroughView className="flex-row items-end gap-2">
        {renderPageButton(-1, 'chevron-left', 'Previous item')}
        <PassThroughView className="flex-1">
          <PageControlsOutlet key={item.id} />
        </PassThroughView>
        {renderPageButton(1, 'chevron-right', 'Next item')}
      </PassThroughView>
      {!isLandscape && <ActionCapsule actions={toolbarActions} />}
    </>
  );

  return (
    <PageControlsContext value={pageControlsStore}>
      <MediaScreen
        title={item.name}
        subtitle={getSubtitle(item, properties)}
        onClose={() => navigation.goBack()}
        onOpenMenu={sheetActions.length > 0 ? openMenu : undefined}
        areControlsHidden={areControlsHidden}
        footer={footer}
      >
        <ViewerPager
          position={position}
          pageOffset={pageOffset}
          isPagingEnabled={!isZoomed}
          isDismissEnabled={!isZoomed && item.kind !== 'pdf'}
          onSelectPage={selectPage}
          onDismiss={() => navigation.goBack()}
          renderPage={(pageItem, isCurrent) => (
            <ViewerPage
              item={pageItem}
              isCurrent={isCurrent}
              shouldAutoplay={!hasPaged}
              onTap={toggleControls}
              onZoomChange={setIsZoomed}
              onExport={pageItem.deletedAt === null ? () => exportItems([pageItem]) : undefined}
            />
          )}
        />
      </MediaScreen>
      <Sheet isOpen={isInfoOpen} title={item.name} onClose={() => setIsInfoOpen(false)}>
        <ItemInfo item={item} onOpenSource={openSource} />
      </Sheet>
    </PageControlsContext>
  );
}

export function ViewerScreen({ route, navigation }: VaultScreenProps<'Viewer'>): ReactElement {
  const { position, ...paging } = useViewerPosition(route.params.query, route.params.itemId);
  const shouldClose = useIsScreenActive() && position === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return position ? (
    <Viewer {...paging} position={position} />
  ) : (
    <View className="flex-1 bg-black" />
  );
}
