import { RNMLKitFaceDetector } from '@infinitered/react-native-mlkit-face-detection';
import type { FaceDetector } from '../ports/face-detector';

/** A fraction of the photo's width. ML Kit's default of 0.1 is too large for a group photo. */
const MIN_FACE_SIZE = 0.03;
/** ML Kit's documentation asks for faces of about 100 pixels, and calls its minimum approximate. */
const RELIABLE_FACE_SHARE = 0.045;

async function loadDetector(): Promise<RNMLKitFaceDetector> {
  const options = { performanceMode: 'accurate', minFaceSize: MIN_FACE_SIZE };
  const detector = new RNMLKitFaceDetector(options, true);
  await detector.initialize();
  return detector;
}

export function createAndroidFaceDetector(): FaceDetector {
  let detector: Promise<RNMLKitFaceDetector> | null = null;
  return {
    minFaceShare: RELIABLE_FACE_SHARE,
    async detectFaces({ uri, width, height }) {
      detector ??= loadDetector();
      const result = await (await detector).detectFaces(uri);
      // The library swallows every error, including a failure to load the model.
      if (result === undefined) {
        detector = null;
        throw new Error('ML Kit face detection failed');
      }
      return result.faces.map(({ frame: { origin, size } }) => ({
        x: origin.x / width,
        y: origin.y / height,
        w: size.x / width,
        h: size.y / height,
      }));
    },
  };
}
