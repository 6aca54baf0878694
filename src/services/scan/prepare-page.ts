import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import type { PdfPage } from '../../lib/scan/pdf/pdf-stream';
import { createContentHasher } from '../../lib/vault';
import type { MediaDecoder, RgbaImage } from '../../ports/media-decoder';
import type { RecognizedLine } from '../../ports/text-recognizer';
import type { DraftFiles } from './draft-files';
import { locatePage, renderPageImage, type PageSource } from './page-images';
import { getPageKey, type ScanPage } from './scan-draft';
import { getScanDrafts } from './scan-drafts';

/** More than any size that `getPageSize` gives, so that no page is scaled down. */
const PAGE_PIXEL_COUNT = 3_900_000;
const MAX_PAGE_BYTES = 400_000;
/** Upper bounds for the rest of a one-page PDF, and for each word of its compressed text layer. */
const STRUCTURE_BYTES = 6000;
const WORD_BYTES = 20;
const JPEG_QUALITIES = [75, 60, 45, 32, 22, 15, 10];
/** Print stays legible at qualities that would ruin a picture. */
const MIN_PICTURE_QUALITY = 60;
const MIN_TEXT_PAGE_WORD_COUNT = 20;

export interface PreparedPage {
  /** The stem of its two files in the draft. */
  readonly name: string;
  /** At most this much of the PDF. */
  readonly sizeBytes: number;
}

function countWords(lines: readonly RecognizedLine[]): number {
  return lines.reduce((count, { words }) => count + words.length, 0);
}

function estimatePageBytes({ jpeg, lines }: Pick<PdfPage, 'jpeg' | 'lines'>): number {
  return jpeg.length + STRUCTURE_BYTES + WORD_BYTES * countWords(lines);
}

/** At the highest quality that keeps a page of text within `MAX_PAGE_BYTES`. */
async function encodePage(
  mediaDecoder: MediaDecoder,
  image: RgbaImage,
  lines: readonly RecognizedLine[],
  { filter }: ScanPage,
): Promise<Uint8Array> {
  const isPicture = filter === 'original' && countWords(lines) < MIN_TEXT_PAGE_WORD_COUNT;
  const minQuality = isPicture ? MIN_PICTURE_QUALITY : JPEG_QUALITIES.at(-1)!;
  for (let index = 0; ; index++) {
    const quality = JPEG_QUALITIES[index]!;
    const jpeg = await mediaDecoder.encodeJpeg(image, quality);
    if (quality === minQuality || estimatePageBytes({ jpeg, lines }) <= MAX_PAGE_BYTES) return jpeg;
  }
}

/** A failure must not cost the scan. The pass over new papers tries a page without text again. */
async function recognizeLines(
  { session, signal }: PageSource,
  image: RgbaImage,
): Promise<RecognizedLine[]> {
  const recognition = session.platform.textRecognizer.recognizeText(image);
  await waitUntilSettled(recognition, signal);
  throwIfAborted(signal);
  return (await recognition.catch(createErrorRecorder('recognizeScan'))) ?? [];
}

/** Null unless `preparePage` has written both files whole. */
export async function readPreparedPage(files: DraftFiles, name: string): Promise<PdfPage | null> {
  // Authenticated, and written only by `preparePage`.
  const layout = (await files.readJson(`${name}.layout`)) as Omit<PdfPage, 'jpeg'> | null;
  const jpeg = layout && (await files.readBytes(`${name}.image`));
  return layout && jpeg && { ...layout, jpeg };
}

/**
 * Renders a page, reads its text and stores both in the draft. The files are named by a hash of
 * the page's edits, so a save that was interrupted or cancelled does not repeat this work.
 */
export async function preparePage(
  source: PageSource,
  skia: SkiaApi,
  unlocatedPage: ScanPage,
): Promise<PreparedPage> {
  const { mediaDecoder, sodium } = source.session.platform;
  const files = getScanDrafts(source.session).getFiles(source.draftId);
  const page = await locatePage(source, unlocatedPage);
  const hasher = createContentHasher(sodium);
  hasher.updateHash(new TextEncoder().encode(getPageKey(page)));
  const name = hasher.finalizeHash();
  const storedPage = await readPreparedPage(files, name);
  if (storedPage) return { name, sizeBytes: estimatePageBytes(storedPage) };

  const image = await renderPageImage(source, skia, page, PAGE_PIXEL_COUNT);
  const lines = await recognizeLines(source, image);
  const jpeg = await encodePage(mediaDecoder, image, lines, page);
  await files.writeBytes(`${name}.image`, jpeg);
  await files.writeJson(`${name}.layout`, { width: image.width, height: image.height, lines });
  return { name, sizeBytes: estimatePageBytes({ jpeg, lines }) };
}
