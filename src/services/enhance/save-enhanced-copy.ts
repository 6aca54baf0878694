import { createMemoryReader, createReaderStream } from '../../lib/byte-io';
import type { Size } from '../../lib/geometry';
import { addExif } from '../../lib/media/add-exif';
import { enhancePixels } from '../../lib/media/enhance/enhance-pixels';
import {
  createUniforms,
  type Adjustments,
  type SkiaApi,
} from '../../lib/media/enhance/enhance-shader';
import { isOriginalFraming, toFramedBox, type Framing } from '../../lib/media/enhance/framing';
import {
  estimateStoredBytes,
  MAX_ITEM_NAME_LENGTH,
  normalizeName,
  type IndexEdit,
  type Item,
  type NewItem,
  type Vault,
  type VaultIndex,
} from '../../lib/vault';
import type { RgbaImage } from '../../ports/media-decoder';
import { createFileNameReader } from '../catalog/file-name-reader';
import { checkFreeSpace } from '../../lib/free-space';
import { createCountProgress } from '../../lib/progress-tracker';
import { decodePhoto, type PhotoSource } from '../media/decode-photo';
import { readCameraDetails } from '../media/read-camera-details';
import { createItemPreview } from '../preview/create-item-preview';
import type { OperationContext } from '../session/vault-session';
import { MAX_PIXEL_COUNT } from './enhance-error';

const JPEG_QUALITY = 93;
const NAME_SUFFIX = ' (enhanced).jpg';
const REPLACED_SUFFIX = / \(enhanced\)$/i;

interface EnhanceRequest {
  readonly item: Item;
  readonly adjustments: Adjustments;
  /** Upright size of the whole photo. */
  readonly photoSize: Size;
  readonly framing: Framing;
  /** Gives the pixels of `framing`, if that rotates or crops the photo. */
  readonly renderFraming: () => Promise<RgbaImage>;
  /** Awaited after rendering, before anything is written to the drive. */
  readonly onBeforeWrite?: (copyId: string) => Promise<void>;
}

async function renderJpeg(
  source: PhotoSource & OperationContext,
  skia: SkiaApi,
  { item, adjustments, photoSize, framing, renderFraming }: EnhanceRequest,
): Promise<Size & { bytes: Uint8Array }> {
  const image = await (isOriginalFraming(framing)
    ? decodePhoto(source, item, MAX_PIXEL_COUNT)
    : renderFraming());
  await enhancePixels(skia, image, createUniforms(adjustments, photoSize), {
    signal: source.signal,
    onProgress: (completedCount, totalCount) =>
      source.reportProgress(createCountProgress(completedCount, totalCount, item.name)),
  });
  const bytes = await source.mediaDecoder.encodeJpeg(image, JPEG_QUALITY);
  return { bytes, width: image.width, height: image.height };
}

/** Gives the copy the albums and flags of its original, and the faces that are within its frame. */
function createCopyEdits(
  vault: Vault,
  index: VaultIndex,
  copyId: string,
  { item, framing }: Pick<EnhanceRequest, 'item' | 'framing'>,
): IndexEdit[] {
  const { albumIds, isDocument, isFaceScanned } = item;
  const faces = index.faces
    .filter(({ itemId }) => itemId === item.id)
    .flatMap((face) => {
      const box = toFramedBox(face.box, framing);
      return box ? { ...face, id: vault.createId(), itemId: copyId, box } : [];
    });
  return [
    { type: 'updateItems', ids: [copyId], patch: { albumIds, isDocument, isFaceScanned } },
    { type: 'putFaces', faces },
  ];
}

/** Recovery indexes the blob of an interrupted save without the edits of its commit. Adds them. */
export async function completeStoredCopy(
  vault: Vault,
  copyId: string,
  request: Pick<EnhanceRequest, 'item' | 'framing'>,
): Promise<void> {
  if (vault.getViewOnlyReason() !== null) return;
  await vault.commitEdits((index) =>
    index.faces.some(({ itemId }) => itemId === copyId)
      ? []
      : createCopyEdits(vault, index, copyId, request),
  );
}

/** Adds an upright, full-resolution JPEG beside the original, and returns its id. */
export async function saveEnhancedCopy(
  source: PhotoSource & OperationContext,
  skia: SkiaApi,
  request: EnhanceRequest,
): Promise<string> {
  const { vault, mediaDecoder, signal } = source;
  const { item } = request;
  const { bytes: jpeg, width, height } = await renderJpeg(source, skia, request);
  // The timeline lists an undated original by `addedAt`.
  const capturedAt = item.capturedAt ?? item.addedAt;
  const { latitude, longitude } = item;
  const cameraDetails = await readCameraDetails(vault, item);
  // The location stays in the vault, so that sending the copy does not disclose it.
  const bytes = await addExif(jpeg, { ...cameraDetails, capturedAt });
  await checkFreeSpace(vault.storage, estimateStoredBytes(bytes.length));

  const id = vault.createId();
  const fileName = await createFileNameReader(vault)(item);
  const stem = fileName.stem.replace(REPLACED_SUFFIX, '');
  const metadata: NewItem['metadata'] = {
    kind: 'photo',
    name: normalizeName(stem, MAX_ITEM_NAME_LENGTH - NAME_SUFFIX.length) + NAME_SUFFIX,
    mime: 'image/jpeg',
    capturedAt,
    width,
    height,
    durationMs: null,
    derivedFromId: item.id,
    derivation: 'enhance',
    caption: item.caption,
    keywords: item.keywords,
    latitude,
    longitude,
  };
  const content = createReaderStream(createMemoryReader(bytes));
  const createEdits = (index: VaultIndex): IndexEdit[] =>
    createCopyEdits(vault, index, id, request);
  await request.onBeforeWrite?.(id);
  const writer = vault.createItemWriter();
  try {
    await writer.addItem(
      { id, metadata, folderId: item.folderId, content, signal, createEdits },
      createItemPreview(mediaDecoder, { bytes }, 'photo'),
    );
  } finally {
    await writer.finishWriting();
  }
  return id;
}
