import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import { throwIfAborted } from '../../lib/abort';
import type { Size } from '../../lib/geometry';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import { defineSessionState } from '../session/session-state';
import { decodePagePhoto, locatePage, renderPageImage, type PageSource } from './page-images';
import { getPageKey, type ScanPage } from './scan-draft';

const JPEG_QUALITY = 85;
const MAX_CACHE_BYTES = 12_000_000;

/** `photo` is uncropped, and has detail for the magnifier. */
const PIXEL_COUNTS = { photo: 3_000_000, page: 900_000, thumbnail: 30_000 };
export type PreviewKind = keyof typeof PIXEL_COUNTS;

interface PagePreview extends Size {
  readonly jpeg: Uint8Array;
}

const getPreviewState = defineSessionState(() => ({
  /** One at a time, because each holds a decoded photo. */
  queue: new PQueue({ concurrency: 1 }),
  cache: new LRUCache<string, PagePreview>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ jpeg }) => jpeg.length,
  }),
}));

export function getPreviewKey(page: ScanPage, kind: PreviewKind): string {
  return kind === 'photo' ? page.id : kind + getPageKey(page);
}

/** Also detects the corners of a page that has none yet. */
export async function loadPagePreview(
  source: PageSource,
  skia: SkiaApi,
  requestedPage: ScanPage,
  kind: PreviewKind,
): Promise<PagePreview> {
  const { session, signal } = source;
  const { queue, cache } = getPreviewState(session);

  async function renderPreview(): Promise<PagePreview> {
    throwIfAborted(signal);
    const page = await locatePage(source, requestedPage);
    const image = await (kind === 'photo'
      ? decodePagePhoto(source, page, PIXEL_COUNTS[kind])
      : renderPageImage(source, skia, page, PIXEL_COUNTS[kind]));
    const jpeg = await session.platform.mediaDecoder.encodeJpeg(image, JPEG_QUALITY);
    const preview = { width: image.width, height: image.height, jpeg };
    cache.set(getPreviewKey(page, kind), preview);
    return preview;
  }

  return (
    cache.get(getPreviewKey(requestedPage, kind)) ??
    queue.add(renderPreview, { priority: kind === 'thumbnail' ? 0 : 1 })
  );
}
