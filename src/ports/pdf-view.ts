/** Fills its parent with vertically scrolling, pinch-zoomable pages. Links are not followed. */
export interface PdfViewProps {
  /** URI of a closed `TempFile`. */
  readonly uri: string;
  readonly password: string | null;
  /** 1 fits the page width. */
  readonly scale: number;
  /** Also called after loading. `pageNumber` starts at 1. */
  readonly onPageChange: (pageNumber: number, pageCount: number) => void;
  /** Called after a pinch or double tap. */
  readonly onScaleChange: (scale: number) => void;
  readonly onPress: () => void;
  /** `passwordRequired` covers a missing and a wrong password. */
  readonly onError: (reason: 'passwordRequired' | 'unreadable') => void;
}
