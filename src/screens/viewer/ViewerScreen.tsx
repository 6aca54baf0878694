import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useExport } from '../../components/items/use-export';
import { Sheet } from '../../components/sheets/Sheet';
import { useBackButton } from '../../hooks/navigation/use-back-button';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import {
  useVaultNavigation,
  type VaultScreenProps,
} from '../../hooks/navigation/use-vault-navigation';
import { useItems } from '../../hooks/vault/use-items';
import { useVaultIndex } from '../../hooks/vault/use-vault-index';
import { getRemainingDayCount } from '../../lib/catalog/retention';
import { t } from '../../messages/translate';
import type { Item, VaultProperties } from '../../lib/vault';
import type { ViewerPosition } from '../../lib/viewer/viewer-position';
import { ItemInfo } from './ItemInfo';
import type { PageTarget } from './page-props';
import { useViewerActions } from './use-viewer-actions';
import { useViewerPosition, type ViewerPaging } from './use-viewer-position';
import { ViewerFrame } from './ViewerFrame';

function describeDeletion({ deletedAt }: Item, properties: VaultProperties): string | undefined {
  if (deletedAt === null) return undefined;
  const count = getRemainingDayCount(deletedAt, properties, new Date());
  return t('viewer.deletedSubtitle', { count });
}

interface ViewerProps {
  readonly position: ViewerPosition;
  readonly paging: ViewerPaging;
  readonly target: PageTarget;
}

function Viewer({ position, paging, target }: ViewerProps): ReactElement {
  const { item } = position;
  const navigation = useVaultNavigation();
  const { exportItems, openExternally } = useExport();
  const properties = useVaultIndex((index) => index.properties);
  const [isInfoOpen, setIsInfoOpen] = useState(false);
  const openInfo = (): void => setIsInfoOpen(true);
  const actions = useViewerActions(item, openInfo);
  useBackButton(paging.isSlideshow ? () => paging.setIsSlideshow(false) : null);

  function openSource({ id, deletedAt }: Item): void {
    setIsInfoOpen(false);
    navigation.push('Viewer', {
      itemId: id,
      query: deletedAt === null ? { type: 'ids', ids: [id] } : { type: 'recentlyDeleted' },
    });
  }

  return (
    <>
      <ViewerFrame
        {...actions}
        position={position}
        paging={paging}
        target={target}
        subtitle={describeDeletion(item, properties)}
        onClose={() => navigation.goBack()}
        onOpenCaption={openInfo}
        onExport={(pageItem) => exportItems([pageItem])}
        onOpenExternally={openExternally}
      />
      <Sheet isOpen={isInfoOpen} title={item.name} onClose={() => setIsInfoOpen(false)}>
        <ItemInfo key={item.id} item={item} onOpenSource={openSource} />
      </Sheet>
    </>
  );
}

export function ViewerScreen({ route, navigation }: VaultScreenProps<'Viewer'>): ReactElement {
  const [params] = useState(route.params);
  const { query } = params;
  const paging = useViewerPosition(useItems(query), {
    initialItemId: params.itemId,
    startsSlideshow: params.isSlideshow,
    isDeletedList: query.type === 'recentlyDeleted',
  });
  const { position } = paging;

  // The route names the item on screen, so that an unlock can return to it.
  const itemId = position?.item.id;
  useEffect(() => {
    if (itemId !== undefined) navigation.replaceParams({ query, itemId });
  }, [navigation, query, itemId]);

  const shouldClose = useIsScreenActive() && position === null;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  return position ? (
    <Viewer position={position} paging={paging} target={params} />
  ) : (
    <View className="flex-1 bg-black" />
  );
}
