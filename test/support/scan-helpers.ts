import { createSharpMediaDecoder } from '../../cli/adapters/sharp-media-decoder';
import { createRandom } from './random';
import type { Size } from '../../src/lib/geometry';
import { capturePage } from '../../src/services/scan/add-pages';
import { getScanDrafts } from '../../src/services/scan/scan-drafts';
import type { VaultSession } from '../../src/services/session/vault-session';
import { drawTextPage } from '../scanner/draw-documents';
import { photographDocument } from '../scanner/generate-frames';

/** A hand-held JPEG of an A4 page of `text`, in type of `fontPoints`. */
export async function photographText(
  text: string,
  size: Size,
  fontPoints: number,
): Promise<Uint8Array> {
  const width = Math.round(0.85 * size.width);
  const height = Math.round(width * Math.SQRT2);
  const page = await drawTextPage(text, { width, height, fontPixels: (fontPoints * width) / 595 });
  const { image } = await photographDocument(createRandom(text), page, size);
  return createSharpMediaDecoder().encodeJpeg(image, 95);
}

/** Returns the id of a new draft with a page for each of `photos`. */
export async function scanPhotos(
  session: VaultSession,
  photos: readonly Uint8Array[],
): Promise<string> {
  const draftId = getScanDrafts(session).startDraft(null);
  for (const photo of photos) {
    await capturePage(session, { draftId, retakenPageId: null }, () => Promise.resolve(photo));
  }
  return draftId;
}
