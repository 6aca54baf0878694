import type { Item } from '../../lib/vault';
import type { SlideStatus } from '../../lib/viewer/slideshow';

/** How the first item opens. The members are those of the Viewer's route. */
export interface PageTarget {
  readonly isPaused?: boolean;
  readonly pageIndex?: number;
  readonly findText?: string;
}

export interface PageProps {
  readonly item: Item;
  /** False for the two neighbours of the current page. */
  readonly isCurrent: boolean;
  /** A guest's page writes nothing to the vault, navigates nowhere and opens no other app. */
  readonly isGuest: boolean;
  /** The controls are hidden, and no touch reaches the page. */
  readonly isSlideshow: boolean;
  /** Only the item that the user tapped starts by itself, once; a swipe or an unlock causes no sound. */
  readonly shouldAutoplay: boolean;
  readonly target: PageTarget | undefined;
  readonly onTap: () => void;
  readonly onZoomChange: (isZoomed: boolean) => void;
  /** While a page's Find is open, the Viewer hides its controls and does not page. */
  readonly onFindChange: (isFinding: boolean) => void;
  /** Called through `useSlideStatus`. */
  readonly onSlideStatusChange: (itemId: string, status: SlideStatus) => void;
  /** Undefined where the screen cannot be turned. */
  readonly onRotateScreen: (() => void) | undefined;
  /** Undefined for a guest, and for a deleted item. */
  readonly onExport: (() => void) | undefined;
  /** Undefined when `onExport` is. */
  readonly onOpenExternally: (() => void) | undefined;
}

/** Props of a page's content once its media URI is open. */
export interface OpenPageProps extends PageProps {
  readonly uri: string;
  readonly onUnsupported: () => void;
}
