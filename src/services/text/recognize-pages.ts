import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { appendWordSpace } from '../../lib/catalog/search/word-breaks';
import { encodeStoredText, type StoredText } from '../../lib/documents/stored-text';
import { rotateImage } from '../../lib/media/rotation';
import type { Item, TextUpdate, Vault } from '../../lib/vault';
import type { RgbaImage } from '../../ports/media-decoder';
import type { Platform } from '../../ports/platform';
import type { RecognizedLine } from '../../ports/text-recognizer';
import { runWithMediaUri } from '../media/media-uri';
import { readPhoto } from '../media/read-photo';
import { readStoredText } from './item-pages';

/** An A4 page at 200 dpi. */
const OCR_PIXEL_COUNT = 1654 * 2339;
/** Progress is saved this often, so that a long scan is finished over several short sessions. */
const MAX_STEP_PAGE_COUNT = 5;

interface OcrContext {
  readonly platform: Pick<
    Platform,
    'mediaDecoder' | 'mediaUriProvider' | 'tempFileStore' | 'textRecognizer'
  >;
  readonly vault: Vault;
  readonly signal: AbortSignal;
}

function joinWords(words: RecognizedLine['words']): string {
  return words
    .map(({ text }) => appendWordSpace(text))
    .join('')
    .trimEnd();
}

async function recognizeImage({ platform, signal }: OcrContext, image: RgbaImage): Promise<string> {
  throwIfAborted(signal);
  const recognition = platform.textRecognizer.recognizeText(image);
  // The recognizer cannot be cancelled, and a lock must not wait for it.
  await waitUntilSettled(recognition, signal);
  throwIfAborted(signal);
  const lines = await recognition;
  return lines.map(({ words }) => joinWords(words)).join('\n');
}

async function recognizePhoto(context: OcrContext, item: Item): Promise<TextUpdate> {
  const { platform, vault, signal } = context;
  const photo = await readPhoto({ vault, item, signal });
  if (!photo) return { item, text: null, textState: 'tooLarge' };
  const image = await platform.mediaDecoder.decodeImage(
    { bytes: photo.bytes },
    { kind: 'photo', maxPixelCount: OCR_PIXEL_COUNT },
  );
  if (!image) return { item, text: null, textState: 'malformed' };
  const text = await recognizeImage(context, rotateImage(image, item.rotation));
  return { item, ...encodeStoredText({ pages: [text], ocrPageIndexes: [], isPartial: false }) };
}

async function recognizePdfPages(
  context: OcrContext,
  uri: string,
  storedText: StoredText,
): Promise<StoredText> {
  const pages = [...storedText.pages];
  let { isPartial } = storedText;
  for (const pageIndex of storedText.ocrPageIndexes.slice(0, MAX_STEP_PAGE_COUNT)) {
    const image = await context.platform.mediaDecoder.decodeImage(
      { uri },
      { kind: 'pdf', maxPixelCount: OCR_PIXEL_COUNT, pageIndex },
    );
    isPartial ||= !image;
    const recognizedText = image ? await recognizeImage(context, image) : '';
    // The page's own text stays, since it is exact and can be in any script.
    const lines = new Set(`${pages[pageIndex]}\n${recognizedText}`.split('\n'));
    pages[pageIndex] = [...lines].join('\n').trim();
  }
  return { pages, isPartial, ocrPageIndexes: storedText.ocrPageIndexes.slice(MAX_STEP_PAGE_COUNT) };
}

/** OCR of a photo, or of a PDF's next few pages. Null if the PDF's stored text is damaged. */
export async function recognizeNextPages(
  context: OcrContext,
  item: Item,
): Promise<TextUpdate | null> {
  if (item.kind === 'photo') return recognizePhoto(context, item);
  const { platform, vault, signal } = context;
  const storedText = await readStoredText(vault, item);
  if (!storedText) return null;
  // As `other`, the PDF is served in ranges, and no plaintext file is written.
  const source = { vault, item: { ...item, kind: 'other' as const }, signal };
  const nextText = await runWithMediaUri(platform, source, (uri) =>
    recognizePdfPages(context, uri, storedText),
  );
  return { item, ...encodeStoredText(nextText) };
}
