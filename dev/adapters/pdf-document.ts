import type * as Pdfjs from 'pdfjs-dist';

const PDFJS_URL = '/vendor/pdfjs';

/** One for all documents, since each new worker compiles pdf.js again. */
let worker: Pdfjs.PDFWorker | undefined;

/** pdfjs-dist is an ES module that Metro cannot bundle, so the browser imports it on first use. */
export async function loadPdf(
  blob: Blob,
  password: string | null,
): Promise<Pdfjs.PDFDocumentLoadingTask> {
  const moduleUrl = `${PDFJS_URL}/pdf.min.mjs`;
  const pdfjs = (await import(/* @metro-ignore */ moduleUrl)) as typeof Pdfjs;
  pdfjs.GlobalWorkerOptions.workerSrc = `${PDFJS_URL}/pdf.worker.min.mjs`;
  const verbosity = pdfjs.VerbosityLevel.ERRORS;
  worker ??= new pdfjs.PDFWorker({ verbosity });
  return pdfjs.getDocument({
    worker,
    data: await blob.arrayBuffer(),
    password: password ?? undefined,
    cMapUrl: `${PDFJS_URL}/cmaps/`,
    iccUrl: `${PDFJS_URL}/iccs/`,
    standardFontDataUrl: `${PDFJS_URL}/standard_fonts/`,
    wasmUrl: `${PDFJS_URL}/wasm/`,
    verbosity,
  });
}

export function renderPdfPage(
  page: Pdfjs.PDFPageProxy,
  canvas: HTMLCanvasElement,
  widthPixels: number,
): Pdfjs.RenderTask {
  const viewport = page.getViewport({ scale: widthPixels / page.getViewport({ scale: 1 }).width });
  canvas.width = Math.max(1, Math.round(viewport.width));
  canvas.height = Math.max(1, Math.round(viewport.height));
  return page.render({ canvas, viewport });
}
