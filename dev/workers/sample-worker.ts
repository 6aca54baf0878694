// Generates the sample vault's content off the main thread.
import { expose } from 'comlink';
import { createCanvasContext, encodeCanvasJpeg } from '../adapters/canvas';
import { createSampleCard } from '../sample-vault/sample-card';
import { createSampleDocument } from '../sample-vault/sample-document';
import { createSampleMotionPhoto } from '../sample-vault/sample-motion-photo';
import { createSampleAudio, createSampleVideo } from '../sample-vault/sample-recordings';
import { drawPicture, type Picture } from '../sample-vault/scenes/draw-picture';

const api = {
  createSamplePhoto: (picture: Picture): Promise<Uint8Array> =>
    encodeCanvasJpeg(drawPicture(picture).context, 88),
  /** Smaller and recompressed, as a messaging app would send it. */
  createForwardedPhoto(picture: Picture): Promise<Uint8Array> {
    const context = createCanvasContext(picture.width / 2, picture.height / 2);
    context.scale(0.5, 0.5);
    context.drawImage(drawPicture(picture).context.canvas, 0, 0);
    return encodeCanvasJpeg(context, 65);
  },
  createSampleMotionPhoto,
  createSampleVideo,
  createSampleAudio,
  createSampleDocument,
  createSampleCard,
};

export type SampleWorkerApi = typeof api;

expose(api);
