import * as faceApi from '@vladmandic/face-api';
import { expose } from 'comlink';
import type { FaceBox } from '../../src/ports/face-detector';
import type { RgbaImage } from '../../src/ports/media-decoder';

const DETECTOR_OPTIONS = { inputSize: 416, scoreThreshold: 0.5 };

// The package's type declarations omit this part of the TensorFlow.js that it exports.
const tf = faceApi.tf as typeof faceApi.tf & {
  setWasmPaths(prefix: string): void;
  setBackend(name: string): Promise<boolean>;
};

async function loadModel(): Promise<void> {
  // face-api does not recognize a worker. Its Node environment is the one that needs no DOM.
  faceApi.env.setEnv({ ...faceApi.env.createNodejsEnv(), fetch: (url) => fetch(url) });
  tf.setWasmPaths('/vendor/face-api/');
  await tf.setBackend('wasm');
  await faceApi.nets.tinyFaceDetector.loadFromUri('/vendor/face-api');
}

const modelPromise = loadModel();

const api = {
  async detectFaces({ width, height, pixels }: RgbaImage): Promise<FaceBox[]> {
    await modelPromise;
    const rgbValues = pixels.filter((_, index) => index % 4 !== 3);
    const input = tf.tensor3d(rgbValues, [height, width, 3]);
    try {
      const detections = await faceApi.nets.tinyFaceDetector.locateFaces(input, DETECTOR_OPTIONS);
      return detections.map(({ relativeBox: box }) => ({
        x: box.x,
        y: box.y,
        w: box.width,
        h: box.height,
      }));
    } finally {
      input.dispose();
    }
  },
};

export type FaceWorkerApi = typeof api;

expose(api);
