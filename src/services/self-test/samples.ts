import { pasteImage } from '../../lib/media/rgba-image';
import { createPdfStream } from '../../lib/scan/pdf/pdf-stream';
import type { MediaDecoder, RgbaImage } from '../../ports/media-decoder';

/** The level of every channel in the photo, the video and the PDF. */
export const GREY_LEVEL = 128;
export const SAMPLE_TEXT = 'THE LEFT';

const PHOTO_SIZE = { width: 960, height: 720 };
const PDF_PAGE_COUNT = 3;
const AUDIO_SAMPLE_RATE = 44_100;
const AUDIO_DURATION_SEC = 0.5;

type Stroke = readonly [x: number, y: number, width: number, height: number];

const LETTER_HEIGHT = 44;
const LETTER_PITCH = 40;
const TEXT_MARGIN = 60;
const STEM: Stroke = [0, 0, 6, LETTER_HEIGHT];
const TOP_BAR: Stroke = [0, 0, 32, 6];
const MIDDLE_BAR: Stroke = [0, 19, 28, 6];
const BOTTOM_BAR: Stroke = [0, 38, 32, 6];

/** Sans-serif capitals that consist of rectangles, and so need no font. */
const STROKES_BY_LETTER: Readonly<Record<string, readonly Stroke[]>> = {
  E: [STEM, TOP_BAR, MIDDLE_BAR, BOTTOM_BAR],
  F: [STEM, TOP_BAR, MIDDLE_BAR],
  H: [STEM, MIDDLE_BAR, [26, 0, 6, LETTER_HEIGHT]],
  L: [STEM, BOTTOM_BAR],
  T: [TOP_BAR, [13, 0, 6, LETTER_HEIGHT]],
};

export function createSolidImage(width: number, height: number, level = GREY_LEVEL): RgbaImage {
  const [pixel] = new Uint32Array(Uint8Array.of(level, level, level, 255).buffer);
  const pixels = new Uint8Array(new Uint32Array(width * height).fill(pixel!).buffer);
  return { width, height, pixels };
}

export function createTextImage(): RgbaImage {
  const width = SAMPLE_TEXT.length * LETTER_PITCH + 2 * TEXT_MARGIN;
  const image = createSolidImage(width, LETTER_HEIGHT + 2 * TEXT_MARGIN, 255);
  [...SAMPLE_TEXT].forEach((letter, letterIndex) => {
    for (const [x, y, strokeWidth, strokeHeight] of STROKES_BY_LETTER[letter] ?? []) {
      const origin = { x: TEXT_MARGIN + letterIndex * LETTER_PITCH + x, y: TEXT_MARGIN + y };
      pasteImage(image, createSolidImage(strokeWidth, strokeHeight, 0), origin);
    }
  });
  return image;
}

export function createPhoto(mediaDecoder: MediaDecoder): Promise<Uint8Array> {
  return mediaDecoder.encodeJpeg(createSolidImage(PHOTO_SIZE.width, PHOTO_SIZE.height), 90);
}

export async function createPdf(mediaDecoder: MediaDecoder): Promise<Uint8Array> {
  const page = { ...PHOTO_SIZE, jpeg: await createPhoto(mediaDecoder), lines: [] };
  const stream = createPdfStream(PDF_PAGE_COUNT, () => Promise.resolve(page));
  const bytes: number[] = [];
  const chunk = new Uint8Array(4096);
  for (let byteCount; (byteCount = await stream.readBytes(chunk)) > 0;) {
    bytes.push(...chunk.subarray(0, byteCount));
  }
  return Uint8Array.from(bytes);
}

/** Silence, as a WAV file of 16-bit mono PCM. */
export function createAudio(): Uint8Array {
  const headerBytes = 44;
  const bytesPerSecond = AUDIO_SAMPLE_RATE * 2;
  const bytes = new Uint8Array(headerBytes + bytesPerSecond * AUDIO_DURATION_SEC);
  const view = new DataView(bytes.buffer);
  const encoder = new TextEncoder();
  bytes.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, AUDIO_SAMPLE_RATE, true);
  view.setUint32(28, bytesPerSecond, true);
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  bytes.set(encoder.encode('data'), 36);
  view.setUint32(40, bytes.length - headerBytes, true);
  return bytes;
}
