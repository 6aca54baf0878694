import type { Item } from '../../lib/vault';

export interface PageProps {
  readonly item: Item;
  /** False for the two neighbours of the current page. */
  readonly isCurrent: boolean;
  /** Only the item that the user tapped starts by itself; a swipe never causes sound. */
  readonly shouldAutoplay: boolean;
  readonly onTap: () => void;
  readonly onZoomChange: (isZoomed: boolean) => void;
  readonly onExport: (() => void) | undefined;
}

/** Props of a page's content once its media URI is open. */
export interface OpenPageProps extends PageProps {
  readonly uri: string;
  readonly onUnsupported: () => void;
}
