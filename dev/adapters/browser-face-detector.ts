import { type Remote, wrap } from 'comlink';
import type { FaceDetector } from '../../src/ports/face-detector';
import type { MediaDecoder } from '../../src/ports/media-decoder';
import type { FaceWorkerApi } from '../workers/face-worker';

/** About the model's input size; its own resizing does not smooth. */
const MAX_PIXEL_COUNT = 416 * 416;

export function createBrowserFaceDetector(mediaDecoder: MediaDecoder): FaceDetector {
  let worker: Remote<FaceWorkerApi> | undefined;
  return {
    // One cell of the model's 13 by 13 grid.
    minFaceShare: 0.08,
    async detectFaces({ uri }) {
      worker ??= wrap<FaceWorkerApi>(new Worker('/vendor/workers/face-worker.js'));
      const image = await mediaDecoder.decodeImage(
        { uri },
        { kind: 'photo', maxPixelCount: MAX_PIXEL_COUNT },
      );
      if (!image) throw new Error(`uri ${uri} is not a decodable photo`);
      return worker.detectFaces(image);
    },
  };
}
