import type { PDFPageProxy } from 'pdfjs-dist';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { renderPdfPage } from './pdf-document';

const MAX_CANVAS_WIDTH = 2400;

interface BrowserPdfPageProps {
  readonly page: PDFPageProxy;
  /** Width, as a multiple of the parent's. */
  readonly scale: number;
  readonly onError: () => void;
}

/** Holds pixels only while it is near the visible part of its scrolling parent. */
export function BrowserPdfPage({ page, scale, onError }: BrowserPdfPageProps): ReactNode {
  const sheetRef = useRef<HTMLDivElement>(null);
  const [isNearViewport, setIsNearViewport] = useState(false);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!sheet) return;
    const observer = new IntersectionObserver(
      (entries) => setIsNearViewport(entries.at(-1)?.isIntersecting ?? false),
      { root: sheet.parentElement, rootMargin: '100%' },
    );
    observer.observe(sheet);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const sheet = sheetRef.current;
    if (!sheet) return;
    if (!isNearViewport) return sheet.replaceChildren();
    const canvas = document.createElement('canvas');
    canvas.style.width = '100%';
    const widthPixels = Math.min(sheet.clientWidth * devicePixelRatio, MAX_CANVAS_WIDTH);
    const renderTask = renderPdfPage(page, canvas, widthPixels);
    renderTask.promise.then(
      () => sheet.replaceChildren(canvas),
      (error: Error) => error.name !== 'RenderingCancelledException' && reportError(),
    );
    return () => renderTask.cancel();
  }, [isNearViewport, page, scale]);

  const { width, height } = page.getViewport({ scale: 1 });
  return (
    <div
      ref={sheetRef}
      role="img"
      aria-label={`Page ${page.pageNumber}`}
      className="pdf-page"
      style={{ width: `${scale * 100}%`, aspectRatio: `${width} / ${height}` }}
    />
  );
}
