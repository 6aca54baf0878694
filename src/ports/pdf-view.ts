import type { Ref } from 'react';

export interface PdfViewHandle {
  /** Scrolls to the top of a page, and reports it to `onPageChange`. Call it after loading. */
  showPage(pageIndex: number): void;
}

/** Fills its parent with vertically scrolling, pinch-zoomable pages. Links are not followed. */
export interface PdfViewProps {
  readonly ref: Ref<PdfViewHandle>;
  /** URI of a closed `TempFile`. */
  readonly uri: string;
  readonly password: string | null;
  /** Read once, on mount. An index past the end selects the last page. */
  readonly initialPageIndex: number;
  /** 1 fits the page width. */
  readonly scale: number;
  /** Also called after loading. */
  readonly onPageChange: (pageIndex: number, pageCount: number) => void;
  /** Called after a pinch or double tap. */
  readonly onScaleChange: (scale: number) => void;
  readonly onPress: () => void;
  /** `passwordRequired` covers a missing and a wrong password. */
  readonly onError: (reason: 'passwordRequired' | 'unreadable') => void;
}
