import { createMemoryReader, createReaderStream } from '../../lib/byte-io';
import type { Size } from '../../lib/geometry';
import { enhancePixels } from '../../lib/media/enhance/enhance-pixels';
import {
  createUniforms,
  type Adjustments,
  type SkiaApi,
} from '../../lib/media/enhance/enhance-shader';
import { estimateStoredBytes } from '../../lib/vault/blob/blob-layout';
import { MAX_ITEM_NAME_LENGTH, type Item, type ItemMetadata } from '../../lib/vault/entities';
import { normalizeName } from '../../lib/vault/names';
import type { RgbaImage } from '../../ports/media-decoder';
import { UserFacingError } from '../error-message';
import { checkFreeSpace } from '../free-space';
import { decodePhoto, type PhotoSource } from '../media/decode-photo';
import { createItemPreview } from '../preview/create-item-preview';
import type { OperationContext } from '../session/vault-session';

/** Admits 50-megapixel cameras. Each full-size copy of the pixels takes 4 bytes per pixel. */
const MAX_PIXEL_COUNT = 52_000_000;
const MAX_LOW_RAM_PIXEL_COUNT = 17_000_000;
const JPEG_QUALITY = 93;
const NAME_SUFFIX = ' (enhanced).jpg';
const REPLACED_SUFFIX = /( \(enhanced\))?(\.[a-z]{3,4})?$/i;

export function checkEnhanceLimit(pixelCount: number, isLowRam: boolean): void {
  const maxPixelCount = isLowRam ? MAX_LOW_RAM_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (pixelCount <= maxPixelCount) return;
  throw new UserFacingError(
    `This photo has ${Math.ceil(pixelCount / 1e6)} megapixels. The limit on this phone is ${maxPixelCount / 1e6}.`,
  );
}

interface EnhanceRequest {
  readonly item: Item;
  readonly adjustments: Adjustments;
  /** Upright size of the whole photo. */
  readonly photoSize: Size;
  /** Gives the rotated and cropped pixels. Null keeps the whole photo. */
  readonly renderFraming: (() => Promise<RgbaImage>) | null;
}

async function renderJpeg(
  source: PhotoSource & OperationContext,
  skia: SkiaApi,
  { item, adjustments, photoSize, renderFraming }: EnhanceRequest,
): Promise<Size & { bytes: Uint8Array }> {
  const image = await (renderFraming?.() ?? decodePhoto(source, item, MAX_PIXEL_COUNT));
  await enhancePixels(skia, image, createUniforms(adjustments, photoSize), {
    signal: source.signal,
    onProgress: (completedCount, totalCount) =>
      source.reportProgress({
        currentName: item.name,
        completedCount,
        totalCount,
        completedBytes: 0,
        totalBytes: 0,
      }),
  });
  const bytes = await source.mediaDecoder.encodeJpeg(image, JPEG_QUALITY);
  return { bytes, width: image.width, height: image.height };
}

/** Adds an upright, full-resolution JPEG beside the original, and returns its id. */
export async function saveEnhancedCopy(
  source: PhotoSource & OperationContext,
  skia: SkiaApi,
  request: EnhanceRequest,
): Promise<string> {
  const { vault, mediaDecoder, signal } = source;
  const { item } = request;
  const { bytes, width, height } = await renderJpeg(source, skia, request);
  await checkFreeSpace(vault.storage, estimateStoredBytes(bytes.length));

  const id = vault.createId();
  const stem = item.name.replace(REPLACED_SUFFIX, '');
  const metadata: ItemMetadata = {
    kind: 'photo',
    name: normalizeName(stem, MAX_ITEM_NAME_LENGTH - NAME_SUFFIX.length) + NAME_SUFFIX,
    mime: 'image/jpeg',
    capturedAt: item.capturedAt,
    width,
    height,
    durationMs: null,
    derivedFromId: item.id,
    derivation: 'enhance',
  };
  const content = createReaderStream(createMemoryReader(bytes));
  const writer = vault.createItemWriter();
  try {
    await writer.addItem(
      { id, metadata, folderId: item.folderId, content, signal },
      createItemPreview(mediaDecoder, { bytes }, 'photo'),
    );
  } finally {
    await writer.finishWriting();
  }
  return id;
}
