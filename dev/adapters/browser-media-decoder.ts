import { getDownscaledSize } from '../../src/lib/geometry';
import type {
  DecodedImage,
  ImageReferenceReader,
  MediaDecoder,
  MediaSource,
} from '../../src/ports/media-decoder';
import { isStorageError } from '../../src/ports/storage-error';
import { isMediaUri } from './browser-media-uri-provider';
import { createCanvasContext, encodeCanvasJpeg } from './canvas';
import { loadPdf, renderPdfPage } from './pdf-document';
import { readBlob } from './read-blob';
import { createUprightBitmap } from './upright-bitmap';

const VIDEO_FRAME_TIME_SEC = 0.1;
const VIDEO_TIMEOUT_MS = 20_000;

function readPixels(
  image: CanvasImageSource,
  { width: sourceWidth, height: sourceHeight }: { width: number; height: number },
  maxPixelCount: number,
): DecodedImage {
  const { width, height } = getDownscaledSize(sourceWidth, sourceHeight, maxPixelCount);
  const context = createCanvasContext(width, height);
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.drawImage(image, 0, 0, width, height);
  const pixels = new Uint8Array(context.getImageData(0, 0, width, height).data.buffer);
  return { width, height, pixels, sourceWidth, sourceHeight };
}

async function readSource(source: MediaSource): Promise<Blob> {
  return 'uri' in source ? readBlob(source.uri) : new Blob([source.bytes as BlobPart]);
}

async function decodePhoto(source: MediaSource, maxPixelCount: number): Promise<DecodedImage> {
  const bitmap = await createUprightBitmap(await readSource(source));
  try {
    return readPixels(bitmap, bitmap, maxPixelCount);
  } finally {
    bitmap.close();
  }
}

async function decodeVideo(source: MediaSource, maxPixelCount: number): Promise<DecodedImage> {
  const isStreamed = 'uri' in source && isMediaUri(source.uri);
  const url = isStreamed ? source.uri : URL.createObjectURL(await readSource(source));
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      video.onerror = AbortSignal.timeout(VIDEO_TIMEOUT_MS).onabort = reject;
      video.onloadeddata = () => (video.currentTime = VIDEO_FRAME_TIME_SEC);
      video.onseeked = resolve;
      video.preload = 'auto';
      video.src = url;
    });
    if (video.videoWidth === 0) throw new Error('source has no decodable video track');
    return readPixels(video, { width: video.videoWidth, height: video.videoHeight }, maxPixelCount);
  } finally {
    video.removeAttribute('src');
    video.load();
    URL.revokeObjectURL(url);
  }
}

async function decodePdf(
  source: MediaSource,
  maxPixelCount: number,
  pageIndex: number,
): Promise<DecodedImage> {
  const loadingTask = await loadPdf(await readSource(source), null);
  try {
    const page = await (await loadingTask.promise).getPage(pageIndex + 1);
    const { width, height } = page.getViewport({ scale: 1 });
    const canvas = document.createElement('canvas');
    await renderPdfPage(page, canvas, Math.sqrt((maxPixelCount * width) / height)).promise;
    return {
      ...readPixels(canvas, canvas, Infinity),
      sourceWidth: Math.round(width),
      sourceHeight: Math.round(height),
    };
  } finally {
    await loadingTask.destroy();
  }
}

const DECODERS = { photo: decodePhoto, video: decodeVideo, pdf: decodePdf };

export function createBrowserMediaDecoder(): MediaDecoder {
  return {
    async decodeImage(source, { kind, maxPixelCount, pageIndex = 0 }) {
      try {
        return await DECODERS[kind](source, maxPixelCount, pageIndex);
      } catch (error) {
        if (isStorageError(error)) throw error;
        return null;
      }
    },
    encodeJpeg({ width, height, pixels }, quality) {
      const context = createCanvasContext(width, height);
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
      return encodeCanvasJpeg(context, quality);
    },
  };
}

export function createBrowserImageReferenceReader(): ImageReferenceReader {
  return {
    readPixels(reference) {
      // In a browser, expo-image-manipulator's image is backed by a canvas.
      if (!('canvas' in reference && reference.canvas instanceof HTMLCanvasElement)) {
        return Promise.reject(new TypeError('reference has no canvas'));
      }
      return Promise.resolve(readPixels(reference.canvas, reference, Infinity));
    },
  };
}
