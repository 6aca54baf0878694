import type { PDFDocumentLoadingTask, PDFPageProxy } from 'pdfjs-dist';
import {
  type ReactNode,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { PdfViewProps } from '../../src/ports/pdf-view';
import { BrowserPdfPage } from './BrowserPdfPage';
import { loadPdf } from './pdf-document';
import { readBlob } from './read-blob';

const DOUBLE_CLICK_SCALE = 2;

async function loadPages(loadingTask: PDFDocumentLoadingTask): Promise<PDFPageProxy[]> {
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** The reference line moves down the view as it scrolls, so that it reaches short last pages. */
function getCurrentPageIndex(view: HTMLElement): number {
  const scrollFraction = view.scrollTop / Math.max(1, view.scrollHeight - view.clientHeight);
  const lineOffset = scrollFraction * view.scrollHeight;
  const sheets = [...view.children] as HTMLElement[];
  return Math.max(
    0,
    sheets.findLastIndex((sheet) => sheet.offsetTop <= lineOffset),
  );
}

/** A double click stands in for the pinch gesture. */
export function BrowserPdfView({ ref, ...props }: PdfViewProps): ReactNode {
  const { uri, password, onPageChange, onScaleChange, onPress, onError } = props;
  const [pages, setPages] = useState<readonly PDFPageProxy[]>([]);
  const [scale, setScale] = useState(props.scale);
  useEffect(() => setScale(props.scale), [props.scale]);

  const viewRef = useRef<HTMLDivElement>(null);
  const positionRef = useRef({ pageIndex: props.initialPageIndex, scrollTop: 0 });

  function reportPage(pageIndex: number, { scrollTop }: HTMLElement): void {
    positionRef.current = { pageIndex, scrollTop };
    onPageChange(pageIndex, pages.length);
  }

  function showPage(requestedIndex: number): void {
    const view = viewRef.current;
    const pageIndex = Math.min(requestedIndex, pages.length - 1);
    const sheet = view?.children[pageIndex];
    if (!view || !(sheet instanceof HTMLElement)) return;
    view.scrollTop = sheet.offsetTop;
    reportPage(pageIndex, view);
  }
  useImperativeHandle(ref, () => ({ showPage }));
  const restorePage = useEffectEvent(() => showPage(positionRef.current.pageIndex));
  useLayoutEffect(() => restorePage(), [pages, scale]);

  function toggleZoom(): void {
    const nextScale = scale > 1 ? 1 : DOUBLE_CLICK_SCALE;
    setScale(nextScale);
    onScaleChange(nextScale);
  }

  const reportError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable'),
  );

  useEffect(() => {
    let isActive = true;
    const taskPromise = readBlob(uri).then((blob) => loadPdf(blob, password));
    const loading = taskPromise.then(loadPages).then(
      (loadedPages) => isActive && setPages(loadedPages),
      (error: Error) => isActive && reportError(error),
    );
    return () => {
      isActive = false;
      setPages([]);
      // The worker throws if a document is destroyed while it loads.
      void Promise.allSettled([loading.then(async () => (await taskPromise).destroy())]);
    };
  }, [uri, password]);

  return (
    <div
      role="document"
      aria-label="PDF pages"
      tabIndex={0}
      className="pdf-view"
      onClick={onPress}
      ref={viewRef}
      onDoubleClick={toggleZoom}
      onScroll={({ currentTarget }) => {
        // The event that follows `showPage` must not replace its page with an estimate.
        if (pages.length === 0 || currentTarget.scrollTop === positionRef.current.scrollTop) return;
        reportPage(getCurrentPageIndex(currentTarget), currentTarget);
      }}
    >
      {pages.map((page) => (
        <BrowserPdfPage
          key={page.pageNumber}
          page={page}
          scale={scale}
          onError={() => onError('unreadable')}
        />
      ))}
    </div>
  );
}
