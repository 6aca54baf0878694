import { fromBase64 } from '@exodus/bytes/base64.js';
import { throwIfAborted } from '../../lib/abort';
import { createMemoryReader, runAndClose } from '../../lib/byte-io';
import { assertEqual } from '../../lib/contracts/contract';
import { DECOMPRESSOR_CASES } from '../../lib/contracts/decompressor-cases';
import { enhancePixels } from '../../lib/media/enhance/enhance-pixels';
import { createUniforms } from '../../lib/media/enhance/enhance-shader';
import { FULL_QUAD } from '../../lib/scan/quad';
import { renderPage } from '../../lib/scan/render-page';
import type { DecodeOptions, MediaSource, RgbaImage } from '../../ports/media-decoder';
import type { Platform } from '../../ports/platform';
import { runContract, type Check } from './check';
import { CheckResultError, createFailure, skipCheck } from './check-result';
import { createFaceImage } from './face-sample';
import {
  createAudio,
  createPdf,
  createPhoto,
  createSolidImage,
  createTextImage,
  GREY_LEVEL,
  SAMPLE_TEXT,
} from './samples';
import { VIDEO_BASE64 } from './video-sample';

const MAX_PIXEL_COUNT = 256 * 256;
/** Covers lossy coding, and a video decoder's choice of colour range. */
const MAX_LEVEL_ERROR = 16;
/** `GREY_LEVEL` with Light at its maximum. */
const ENHANCED_LEVEL = 192;
const PAPER_LEVEL = 255;
const PDF_MOUNT_COUNT = 20;
const PDF_UNMOUNT_STEP_MS = 10;

async function runWithUri(
  { mediaUriProvider }: Platform,
  mime: string,
  bytes: Uint8Array,
  task: (uri: string) => Promise<void>,
): Promise<void> {
  const uri = mediaUriProvider.createUri({ ...createMemoryReader(bytes), mime });
  await task(uri).finally(() => mediaUriProvider.revokeUri(uri));
}

export async function decodeSample(
  { mediaDecoder }: Platform,
  source: MediaSource,
  kind: DecodeOptions['kind'],
): Promise<RgbaImage> {
  const image = await mediaDecoder.decodeImage(source, { kind, maxPixelCount: MAX_PIXEL_COUNT });
  if (!image) throw createFailure('undecodable');
  return image;
}

function assertCenterLevel({ width, height, pixels }: RgbaImage, expectedLevel = GREY_LEVEL): void {
  const offset = (Math.floor(height / 2) * width + Math.floor(width / 2)) * 4;
  const matchingLevels = pixels
    .subarray(offset, offset + 3)
    .filter((level) => Math.abs(level - expectedLevel) <= MAX_LEVEL_ERROR);
  assertEqual(matchingLevels.length, 3, `channels near level ${expectedLevel}`);
}

export const MEDIA_CHECKS = {
  async photo({ platform, runProbe }) {
    const jpeg = await createPhoto(platform.mediaDecoder);
    await runWithUri(platform, 'image/jpeg', jpeg, async (uri) => {
      assertCenterLevel(await decodeSample(platform, { uri }, 'photo'));
      await runProbe({ kind: 'image', uri });
    });
  },

  video: ({ platform, runProbe }) =>
    runWithUri(platform, 'video/webm', fromBase64(VIDEO_BASE64), async (uri) => {
      assertCenterLevel(await decodeSample(platform, { uri }, 'video'));
      await runProbe({ kind: 'video', uri });
    }),

  audio: ({ platform, runProbe }) =>
    runWithUri(platform, 'audio/wav', createAudio(), (uri) => runProbe({ kind: 'audio', uri })),

  async pdfPreview({ platform }) {
    const pdf = await createPdf(platform.mediaDecoder);
    await runWithUri(platform, 'application/pdf', pdf, async (uri) =>
      assertCenterLevel(await decodeSample(platform, { uri }, 'pdf')),
    );
  },

  /** Alternately unmounts the view while it loads, and once it has loaded and begins to render. */
  async pdfMounts({ platform, runProbe }) {
    const pdf = await createPdf(platform.mediaDecoder);
    const file = await platform.tempFileStore.createFile('sample.pdf');
    try {
      await runAndClose(file, () => file.appendBytes(pdf));
      for (let mountNumber = 1; mountNumber <= PDF_MOUNT_COUNT; mountNumber++) {
        const maxDurationMs = mountNumber % 2 === 1 ? mountNumber * PDF_UNMOUNT_STEP_MS : undefined;
        await runProbe({ kind: 'pdf', uri: file.uri }, maxDurationMs);
      }
    } finally {
      await file.deleteFile();
    }
  },

  async faceDetection({ platform }) {
    const image = createFaceImage();
    const { width, height } = image;
    const jpeg = await platform.mediaDecoder.encodeJpeg(image, 90);
    await runWithUri(platform, 'image/jpeg', jpeg, async (uri) => {
      const boxes = await platform.faceDetector.detectFaces({ uri, width, height });
      // A working detector need not accept a drawing.
      if (boxes.length === 0) skipCheck('drawnFaceIgnored');
      const centralBoxes = boxes.filter(
        ({ x, y, w, h }) => x < 0.5 && x + w > 0.5 && y < 0.5 && y + h > 0.5,
      );
      assertEqual(centralBoxes.length, 1, 'faces at the centre');
    });
  },

  async textRecognition({ platform }) {
    const lines = await platform.textRecognizer.recognizeText(createTextImage());
    const words = lines.flatMap((line) => line.words.map(({ text }) => text));
    assertEqual(words.join('').toUpperCase(), SAMPLE_TEXT.replaceAll(' ', ''), 'letters');
  },

  async skiaTile({ skia, signal }) {
    const image = createSolidImage(64, 64);
    const uniforms = createUniforms({ light: 100, sharpness: 50, colorGains: [1, 1, 1] }, image);
    await enhancePixels(skia, image, uniforms, { signal });
    assertCenterLevel(image, ENHANCED_LEVEL);
    // Enhance draws on the GPU, and the scanner on the CPU.
    const options = { corners: FULL_QUAD, filter: 'color', size: image, signal } as const;
    assertCenterLevel(await renderPage(skia, image, options), PAPER_LEVEL);
  },

  inflate: ({ platform, signal }) =>
    runContract(DECOMPRESSOR_CASES, () => platform.decompressor, signal),

  /** Last, so that it also covers whatever the libraries above have written. */
  async cachePurge({ platform, sessionController, signal }) {
    const { tempFileStore, diagnostics } = platform;
    // Waits for a lock in progress, whose session may still be using its temporary files.
    await sessionController.refreshStatus();
    await runAndClose(await tempFileStore.createFile('sample.bin'), (file) =>
      file.appendBytes(Uint8Array.of(1)),
    );
    throwIfAborted(signal);
    await tempFileStore.purgeFiles([]);
    const fileCount = await diagnostics.countCacheFiles();
    if (fileCount > 0)
      throw new CheckResultError({ status: 'failed', code: 'filesRemain', fileCount });
  },
} satisfies Record<string, Check>;
