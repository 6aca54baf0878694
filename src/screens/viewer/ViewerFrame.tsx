import { useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { ActionCapsule } from '../../components/controls/ActionCapsule';
import { MediaScreen } from '../../components/layout/MediaScreen';
import { PassThroughView } from '../../components/primitives/PassThroughView';
import { Touchable } from '../../components/primitives/Touchable';
import type { TileAction } from '../../components/sheets/ActionTiles';
import { Sheet } from '../../components/sheets/Sheet';
import { useStore } from '../../hooks/app/use-store';
import { useHasLargeText } from '../../hooks/layout/use-has-large-text';
import { useIsScreenActive } from '../../hooks/navigation/use-is-screen-active';
import { useIsGuestView } from '../../hooks/session/use-guest-view';
import { getDocumentFormat } from '../../lib/documents/document-format';
import type { Item } from '../../lib/vault';
import { isSlide } from '../../lib/viewer/slideshow';
import type { ViewerPosition } from '../../lib/viewer/viewer-position';
import { formatDate, formatDateTime } from '../../messages/format';
import { t } from '../../messages/translate';
import { createStore } from '../../services/store';
import { CaptionLine } from './CaptionLine';
import { HeaderToolbar } from './HeaderToolbar';
import type { PageTarget } from './page-props';
import { PageAccessibility } from './PageAccessibility';
import { PageControlsContext, PageControlsOutlet } from './PageControls';
import { useHiddenControls } from './use-hidden-controls';
import { PageActionsContext, type PageAction } from './use-page-action';
import { useScreenRotation } from './use-screen-rotation';
import { useSlideshow } from './use-slideshow';
import type { ViewerActions } from './use-viewer-actions';
import type { ViewerPaging } from './use-viewer-position';
import { ViewerMenu } from './ViewerMenu';
import { ViewerPage } from './ViewerPage';
import { ViewerPager } from './ViewerPager';

/** Android's compact height class: a phone held sideways. */
const COMPACT_HEIGHT = 480;
const MIN_HEADER_TOOLBAR_WIDTH = 560;

function createViewActions(
  { item, previousItem, nextItem }: ViewerPosition,
  { pageOffset, selectPage, setIsSlideshow }: ViewerPaging,
  pageActions: readonly PageAction[],
): readonly TileAction[] {
  if (!previousItem && !nextItem) return pageActions;
  const slideshowAction: TileAction = {
    icon: 'play-circle',
    label: t('viewer.menu.slideshow'),
    isDisabled: !nextItem,
    onPress: () => setIsSlideshow(true),
  };
  return [
    {
      icon: 'chevron-left',
      label: t('viewer.menu.previousItem'),
      shortLabel: t('viewer.menu.previous'),
      isDisabled: !previousItem,
      onPress: () => selectPage(pageOffset - 1),
    },
    {
      icon: 'chevron-right',
      label: t('viewer.menu.nextItem'),
      shortLabel: t('viewer.menu.next'),
      isDisabled: !nextItem,
      onPress: () => selectPage(pageOffset + 1),
    },
    ...pageActions,
    ...(isSlide(item) && item.deletedAt === null ? [slideshowAction] : []),
  ];
}

/** A deleted item does not leave the vault. */
function bindActiveItem(
  action: ((item: Item) => void) | undefined,
  item: Item,
): (() => void) | undefined {
  return action && item.deletedAt === null ? () => action(item) : undefined;
}

interface ViewerFrameProps extends Partial<ViewerActions> {
  readonly position: ViewerPosition;
  readonly paging: ViewerPaging;
  /** Replaces the item's date. */
  readonly subtitle?: string;
  /** Applies to the item that is opened first. */
  readonly target?: PageTarget;
  /** The last line of the footer. */
  readonly status?: ReactNode;
  /** The close button, and a swipe down. */
  readonly onClose: () => void;
  readonly onOpenCaption: () => void;
  readonly onExport?: (item: Item) => void;
  readonly onOpenExternally?: (item: Item) => void;
}

/** What the owner's Viewer and the guest view share. By itself it only views. */
export function ViewerFrame(props: ViewerFrameProps): ReactElement {
  const { position, paging, onClose } = props;
  const { toolbarActions = [], tileRows = [], menuGroups = [], menuMessage = null } = props;
  const { item } = position;
  const { isSlideshow } = paging;
  const isGuest = useIsGuestView();
  const { width, height } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isCompact = height < COMPACT_HEIGHT && width >= MIN_HEADER_TOOLBAR_WIDTH;
  const [pageControlsStore] = useState(() => createStore<ReactNode>(null));
  const [pageActionsStore] = useState(() => createStore<readonly PageAction[]>([]));
  const pageActions = useStore(pageActionsStore);
  const [isZoomed, setIsZoomed] = useState(false);
  const [isFinding, setIsFinding] = useState(false);
  const [menuItemId, setMenuItemId] = useState<string | null>(null);
  // An open menu must not pass to the item that replaces a deleted one.
  if (menuItemId !== null && menuItemId !== item.id) setMenuItemId(null);
  const [areControlsHidden, toggleControls] = useHiddenControls(
    item,
    pageControlsStore,
    pageActions.length > 0,
  );
  const handleSlideStatusChange = useSlideshow(position, paging);
  const isScreenActive = useIsScreenActive();
  const [canAutoplay, setCanAutoplay] = useState(!props.target?.isPaused);
  // A player is created again when a screen above this one closes.
  if (canAutoplay && !isScreenActive) setCanAutoplay(false);
  const rotateScreen = useScreenRotation(isScreenActive && (item.kind === 'video' || isSlideshow));
  const viewActions = createViewActions(position, paging, pageActions);
  const hasToolbar = toolbarActions.length > 0;
  const hasMenu = viewActions.length + menuGroups.length > 0;
  const closeMenu = (): void => setMenuItemId(null);

  const footer = (
    <PassThroughView className="w-full max-w-[640px] gap-3 self-center">
      {/* A paper's caption is the owner's note, and stays in Info. */}
      {item.caption !== null && isSlide(item) && (
        <CaptionLine
          caption={item.caption}
          lineCount={isCompact || hasLargeText ? 1 : 2}
          onPress={props.onOpenCaption}
        />
      )}
      <PageControlsOutlet key={item.id} />
      {hasToolbar && !isCompact && <ActionCapsule actions={toolbarActions} />}
      {props.status}
    </PassThroughView>
  );

  return (
    <PageControlsContext value={pageControlsStore}>
      <PageActionsContext value={pageActionsStore}>
        <MediaScreen
          title={item.name}
          subtitle={props.subtitle ?? (hasLargeText ? formatDate : formatDateTime)(item.timelineMs)}
          onClose={onClose}
          onOpenMenu={hasMenu ? () => setMenuItemId(item.id) : undefined}
          actions={hasToolbar && isCompact && <HeaderToolbar actions={toolbarActions} />}
          areControlsHidden={areControlsHidden || isSlideshow || isFinding}
          footer={footer}
        >
          {!isSlideshow && <PageAccessibility item={item} actions={viewActions} />}
          <ViewerPager
            position={position}
            pageOffset={paging.pageOffset}
            isTouchable={!isSlideshow}
            isPagingEnabled={!isZoomed && !isFinding}
            isDismissEnabled={!isZoomed && getDocumentFormat(item) === null}
            onSelectPage={paging.selectPage}
            onDismiss={onClose}
            renderPage={(pageItem, isCurrent) => (
              <ViewerPage
                item={pageItem}
                isCurrent={isCurrent}
                isGuest={isGuest}
                isSlideshow={isSlideshow}
                shouldAutoplay={canAutoplay && !paging.hasPaged}
                target={paging.hasPaged ? undefined : props.target}
                onTap={toggleControls}
                onZoomChange={setIsZoomed}
                onFindChange={setIsFinding}
                onSlideStatusChange={handleSlideStatusChange}
                onRotateScreen={rotateScreen}
                onExport={bindActiveItem(props.onExport, pageItem)}
                onOpenExternally={bindActiveItem(props.onOpenExternally, pageItem)}
              />
            )}
          />
          {isSlideshow && (
            <Touchable
              aria-label={t('viewer.slideshow.stop')}
              onPress={() => paging.setIsSlideshow(false)}
              className="absolute inset-0"
            />
          )}
        </MediaScreen>
        <Sheet isOpen={menuItemId !== null} title={item.name} onClose={closeMenu}>
          <ViewerMenu
            message={menuMessage}
            tileRows={[viewActions, ...tileRows]}
            menuGroups={menuGroups}
            onClose={closeMenu}
          />
        </Sheet>
      </PageActionsContext>
    </PageControlsContext>
  );
}
