import { ImageManipulator } from 'expo-image-manipulator';
import { getPixelRectangle } from '../../../lib/media/box-geometry';
import { getSourceCrop, type Framing } from '../../../lib/media/enhance/framing';
import type { Item, Vault } from '../../../lib/vault';
import type { RgbaImage } from '../../../ports/media-decoder';
import type { Platform } from '../../../ports/platform';
import { runWithMediaUri } from '../../../services/media/media-uri';

/** Crops and rotates in memory. `saveAsync` is never called: it would write a plaintext file. */
export function renderFramedPhoto(
  platform: Platform,
  source: { readonly vault: Vault; readonly item: Item; readonly signal: AbortSignal },
  framing: Framing,
): Promise<RgbaImage> {
  return runWithMediaUri(platform, { ...source, isFullSize: true }, async (uri) => {
    const context = ImageManipulator.manipulate(uri);
    const resources: { release(): void }[] = [context];
    try {
      const original = await context.renderAsync();
      resources.push(original);
      const { x, y, width, height } = getPixelRectangle(getSourceCrop(framing), original);
      // Cropping first leaves fewer pixels to rotate.
      context.crop({ originX: x, originY: y, width, height });
      if (framing.quarterTurnCount > 0) context.rotate(90 * framing.quarterTurnCount);
      const result = await context.renderAsync();
      resources.push(result);
      return await platform.imageReferenceReader.readPixels(result);
    } finally {
      resources.forEach((resource) => resource.release());
    }
  });
}
