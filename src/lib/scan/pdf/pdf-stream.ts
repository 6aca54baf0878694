import { zlibSync } from 'fflate';
import type { ByteStream } from '../../../ports/byte-io';
import type { RecognizedLine } from '../../../ports/text-recognizer';
import type { Size } from '../../geometry';
import { PIXELS_PER_INCH } from '../page-size';
import { PdfObjects } from './pdf-objects';
import { TextLayer } from './text-layer';

const POINTS_PER_PIXEL = 72 / PIXELS_PER_INCH;

/** Its size is that of `jpeg`, in pixels. */
export interface PdfPage extends Size {
  /** With three channels. */
  readonly jpeg: Uint8Array;
  readonly lines: readonly RecognizedLine[];
}

/**
 * A PDF of scanned pages with invisible text. Each page is loaded as the stream reaches it, where a
 * PDF library would hold the whole document in memory twice.
 */
export function createPdfStream(
  pageCount: number,
  loadPage: (pageIndex: number) => Promise<PdfPage>,
): ByteStream {
  const objects = new PdfObjects();
  const textLayer = new TextLayer();
  const pageTreeId = objects.reserveId();
  const fontId = objects.reserveId();
  const pages: string[] = [];
  let chunks: Uint8Array[] = [];

  function addPage({ jpeg, lines, ...imageSize }: PdfPage): string {
    const size = {
      width: imageSize.width * POINTS_PER_PIXEL,
      height: imageSize.height * POINTS_PER_PIXEL,
    };
    const [width, height] = [size.width.toFixed(2), size.height.toFixed(2)];
    const image = objects.addStream(
      `/Type /XObject /Subtype /Image /Width ${imageSize.width} /Height ${imageSize.height} ` +
        '/ColorSpace /DeviceRGB /BitsPerComponent 8 /Filter /DCTDecode',
      jpeg,
    );
    const operators = `q ${width} 0 0 ${height} 0 0 cm /Scan Do Q\n${textLayer.formatLines(lines, size)}`;
    const contents = objects.addStream(
      '/Filter /FlateDecode',
      zlibSync(new TextEncoder().encode(operators)),
    );
    return objects.addDictionary(
      `/Type /Page /Parent ${pageTreeId} 0 R /MediaBox [0 0 ${width} ${height}] /Contents ${contents} ` +
        `/Resources << /XObject << /Scan ${image} >> /Font << /Text ${fontId} 0 R >> >>`,
    );
  }

  function finishDocument(): void {
    textLayer.addFont(objects, fontId);
    const entries = `/Type /Pages /Count ${pageCount} /Kids [${pages.join(' ')}]`;
    const pageTree = objects.addDictionary(entries, pageTreeId);
    objects.addTrailer(objects.addDictionary(`/Type /Catalog /Pages ${pageTree}`));
  }

  return {
    async readBytes(target) {
      if (chunks.length === 0 && pages.length < pageCount) {
        pages.push(addPage(await loadPage(pages.length)));
        if (pages.length === pageCount) finishDocument();
        chunks = objects.takeChunks();
      }
      const chunk = chunks.shift();
      if (!chunk) return 0;
      const byteCount = Math.min(chunk.length, target.length);
      target.set(chunk.subarray(0, byteCount));
      if (byteCount < chunk.length) chunks.unshift(chunk.subarray(byteCount));
      return byteCount;
    },
    close: () => Promise.resolve(),
  };
}
