import { groupFacesByItem, isSameFace, mergeFaces } from '../../lib/catalog/people/face-tags';
import { clipBox } from '../../lib/media/box-geometry';
import { addTileBoxes, planFaceTiles } from '../../lib/media/face-tiles';
import { cropImage } from '../../lib/media/rgba-image';
import { rotateImage, toStoredBox } from '../../lib/media/rotation';
import { throwIfAborted } from '../../lib/abort';
import type { Item, Vault } from '../../lib/vault';
import { createCountProgress } from '../../lib/progress-tracker';
import type { FaceBox } from '../../ports/face-detector';
import type { RgbaImage } from '../../ports/media-decoder';
import type { Platform } from '../../ports/platform';
import { decodePhoto, isUnreadablePhotoError } from '../media/decode-photo';
import { MediaProcessingError } from '../media/media-error';
import { runWithMediaUri } from '../media/media-uri';
import type { OperationContext } from '../session/vault-session';

const DETECTION_PIXEL_COUNT = 6_000_000;
const DETECTION_QUALITY = 88;
const MAX_BATCH_SIZE = 32;
const MAX_BATCH_AGE_MS = 4000;

type DetectionPorts = Pick<
  Platform,
  'faceDetector' | 'mediaDecoder' | 'mediaUriProvider' | 'tempFileStore'
>;

/** The detector gets an upright JPEG, so orientation and format are handled once, by the decoder. */
async function runDetector(
  ports: DetectionPorts,
  image: RgbaImage,
  signal: AbortSignal,
): Promise<FaceBox[]> {
  throwIfAborted(signal);
  const bytes = await ports.mediaDecoder.encodeJpeg(image, DETECTION_QUALITY);
  try {
    return await runWithMediaUri(ports, { bytes, mime: 'image/jpeg' }, (uri) =>
      ports.faceDetector.detectFaces({ uri, width: image.width, height: image.height }),
    );
  } catch (error) {
    throwIfAborted(signal);
    throw new MediaProcessingError({ code: 'faceDetectionFailed' }, { cause: error });
  }
}

/** Looks at the whole photo for large faces, and at tiles of it for the small ones of a group. */
async function detectBoxes(
  ports: DetectionPorts,
  vault: Vault,
  item: Item,
  signal: AbortSignal,
): Promise<FaceBox[]> {
  const { faceDetector, mediaDecoder } = ports;
  // Detectors miss a face that lies on its side.
  const image = rotateImage(
    await decodePhoto({ vault, mediaDecoder, signal }, item, DETECTION_PIXEL_COUNT),
    item.rotation,
  );
  let boxes = await runDetector(ports, image, signal);
  for (const tile of planFaceTiles(image, faceDetector.minFaceShare)) {
    const tileBoxes = await runDetector(ports, cropImage(image, tile), signal);
    boxes = addTileBoxes(boxes, tileBoxes, tile, image, faceDetector.minFaceShare);
  }
  return boxes
    .flatMap((box) => clipBox(box) ?? [])
    .sort((left, right) => left.x - right.x)
    .map((box) => toStoredBox(box, item.rotation));
}

function commitBoxes(vault: Vault, boxesByItem: ReadonlyMap<string, FaceBox[]>): Promise<void> {
  return vault.commitEdits((index) => {
    const ids = [...boxesByItem.keys()].filter((id) => vault.getItem(id));
    const facesByItem = groupFacesByItem(index.faces, ids);
    const faces = ids.flatMap((id) => {
      const removedBoxes = index.removedFaces.filter(({ itemId }) => itemId === id);
      const detectedFaces = boxesByItem
        .get(id)!
        .filter((box) => !removedBoxes.some((removedBox) => isSameFace(removedBox, box)))
        .map((box) => ({ box, personId: null }));
      const existingFaces = facesByItem.get(id) ?? [];
      return mergeFaces(id, existingFaces, detectedFaces, () => vault.createId()).addedFaces;
    });
    return [
      { type: 'putFaces', faces },
      { type: 'updateItems', ids, patch: { isFaceScanned: true } },
    ];
  });
}

/** Adds a tag for each face that has none. Existing boxes and names stay as they are. */
export async function detectPhotoFaces(
  ports: DetectionPorts,
  vault: Vault,
  item: Item,
  signal: AbortSignal,
): Promise<void> {
  await commitBoxes(vault, new Map([[item.id, await detectBoxes(ports, vault, item, signal)]]));
}

export function isFaceScanPending(item: Item): boolean {
  return item.kind === 'photo' && !item.isFaceScanned && item.deletedAt === null;
}

interface FaceScanContext extends OperationContext {
  /** Called after each commit, with the number of faces in its photos. */
  readonly saveCheckpoint: (faceCount: number) => Promise<void>;
}

/**
 * Commits in batches, and also when it is cancelled or fails, so that the next scan resumes.
 * Damaged or undecodable photos are counted, and stay unscanned.
 */
export async function scanFaces(
  ports: DetectionPorts,
  vault: Vault,
  photos: readonly Item[],
  { signal, reportProgress, saveCheckpoint }: FaceScanContext,
): Promise<{ unreadableCount: number }> {
  let unreadableCount = 0;
  let batch = new Map<string, FaceBox[]>();
  let batchStartMs = performance.now();

  async function commitBatch(): Promise<void> {
    const boxesByItem = batch;
    batch = new Map();
    batchStartMs = performance.now();
    if (boxesByItem.size === 0) return;
    await commitBoxes(vault, boxesByItem);
    await saveCheckpoint([...boxesByItem.values()].flat().length);
  }

  try {
    for (const [completedCount, { id }] of photos.entries()) {
      const photo = vault.getItem(id);
      if (!photo || !isFaceScanPending(photo)) continue;
      reportProgress(createCountProgress(completedCount, photos.length, photo.name));
      try {
        batch.set(id, await detectBoxes(ports, vault, photo, signal));
      } catch (error) {
        if (!isUnreadablePhotoError(error)) throw error;
        unreadableCount++;
      }
      if (batch.size >= MAX_BATCH_SIZE || performance.now() - batchStartMs >= MAX_BATCH_AGE_MS) {
        await commitBatch();
      }
    }
  } finally {
    await commitBatch();
  }
  return { unreadableCount };
}
