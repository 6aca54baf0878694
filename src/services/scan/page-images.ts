import { throwIfAborted } from '../../lib/abort';
import { getDownscaledSize } from '../../lib/geometry';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import { DETECTION_PIXEL_COUNT, findPageCorners } from '../../lib/scan/detection/find-page-corners';
import { getPageSize } from '../../lib/scan/page-size';
import { FULL_QUAD, getPolygonArea, rotateQuad, type Quad } from '../../lib/scan/quad';
import { renderPage } from '../../lib/scan/render-page';
import type { DecodedImage, RgbaImage } from '../../ports/media-decoder';
import { decodePhoto } from '../media/decode-photo';
import type { VaultSession } from '../session/vault-session';
import { editPages, type ScanPage } from './scan-draft';
import { getScanDrafts } from './scan-drafts';
import { ScanError } from './scan-error';

/** Each copy of the photo takes 4 bytes per pixel. */
const MAX_PHOTO_PIXEL_COUNT = 12_600_000;
const MAX_LOW_RAM_PHOTO_PIXEL_COUNT = 6_000_000;

export interface PageSource {
  readonly session: VaultSession;
  readonly draftId: string;
  readonly signal: AbortSignal;
}

type LocatedPage = ScanPage & { readonly corners: Quad };

export async function decodePagePhoto(
  { session, draftId, signal }: PageSource,
  page: ScanPage,
  maxPixelCount: number,
): Promise<DecodedImage> {
  const { vault } = session;
  const { mediaDecoder } = session.platform;
  throwIfAborted(signal);
  if (page.itemId !== null) {
    if (!vault.getItem(page.itemId)) await vault.waitUntilLoaded();
    const item = vault.getItem(page.itemId);
    if (!item) throw new ScanError({ code: 'scanPhotoDeleted' });
    return decodePhoto({ vault, mediaDecoder, signal }, item, maxPixelCount);
  }
  const bytes = await getScanDrafts(session).getFiles(draftId).readBytes(page.id);
  const photo =
    bytes && (await mediaDecoder.decodeImage({ bytes }, { kind: 'photo', maxPixelCount }));
  throwIfAborted(signal);
  if (!photo) throw new ScanError({ code: 'scanPageDamaged' });
  return photo;
}

/** `page` with its corners, which the first call detects and stores in the draft. */
export async function locatePage(
  source: PageSource,
  requestedPage: ScanPage,
): Promise<LocatedPage> {
  const { session, draftId } = source;
  const pages = getScanDrafts(session).findDraft(draftId)?.pages;
  const currentPage = pages?.find(({ id }) => id === requestedPage.id) ?? requestedPage;
  const page = requestedPage.corners ? requestedPage : currentPage;
  if (page.corners) return { ...page, corners: page.corners };
  const corners = findPageCorners(await decodePagePhoto(source, page, DETECTION_PIXEL_COUNT));
  const isPicture = !corners && session.vault.getItem(page.itemId ?? '')?.isDocument === false;
  // Whitening would spoil an ordinary photo that is put into a PDF.
  const patch = {
    corners: corners ?? FULL_QUAD,
    ...(isPicture && { filter: 'original' as const }),
  };
  await getScanDrafts(session).changeDraft(draftId, editPages([page.id], patch));
  return { ...page, ...patch };
}

/** The page as it is saved, scaled down to at most `maxPixelCount`. */
export async function renderPageImage(
  source: PageSource,
  skia: SkiaApi,
  page: LocatedPage,
  maxPixelCount: number,
): Promise<RgbaImage> {
  const { session, signal } = source;
  const corners = rotateQuad(page.corners, page.quarterTurnCount);
  // The decoder scales down without aliasing and the shader does not, so they meet near 1:1.
  const photoPixelCount = Math.min(
    Math.round((1.2 * maxPixelCount) / getPolygonArea(corners)),
    session.platform.device.isLowRam() ? MAX_LOW_RAM_PHOTO_PIXEL_COUNT : MAX_PHOTO_PIXEL_COUNT,
  );
  const photo = await decodePagePhoto(source, page, photoPixelCount);
  const { width, height } = getPageSize(corners, photo);
  const size = getDownscaledSize(width, height, maxPixelCount);
  return renderPage(skia, photo, { corners, filter: page.filter, size, signal });
}
