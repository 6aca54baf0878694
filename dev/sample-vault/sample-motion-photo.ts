import { BufferTarget, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';
import { createCanvasContext, encodeCanvasJpeg } from '../adapters/canvas';
import { finalizeOutput } from './sample-recordings';
import { createScene, type Picture } from './scenes/draw-picture';
import { drawLake } from './scenes/mountains';

const FRAME_RATE = 12;
const FRAME_COUNT = 30;
const VIDEO_SCALE = 0.4;

function createXmpSegment(videoBytes: number): Uint8Array {
  const packet = new TextEncoder()
    .encode(`http://ns.adobe.com/xap/1.0/\0<x:xmpmeta xmlns:x="adobe:ns:meta/">
    <rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
    <rdf:Description xmlns:GCamera="http://ns.google.com/photos/1.0/camera/"
      GCamera:MicroVideo="1" GCamera:MicroVideoOffset="${videoBytes}"/></rdf:RDF></x:xmpmeta>`);
  const length = packet.length + 2;
  return Uint8Array.of(0xff, 0xe1, length >> 8, length, ...packet);
}

/** A lake, as a JPEG that ends with a video in the way that Google's camera writes it. */
export async function createSampleMotionPhoto(picture: Picture): Promise<Uint8Array> {
  const scene = createScene(picture);
  const drawFrame = drawLake(scene);
  const jpeg = await encodeCanvasJpeg(scene.context, 88);

  const context = createCanvasContext(picture.width * VIDEO_SCALE, picture.height * VIDEO_SCALE);
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new CanvasSource(context.canvas, { codec: 'vp9', bitrate: 1_500_000 });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();
  for (let frame = 0; frame < FRAME_COUNT; frame++) {
    drawFrame(frame / FRAME_RATE);
    context.drawImage(scene.context.canvas, 0, 0, context.canvas.width, context.canvas.height);
    await source.add(frame / FRAME_RATE, 1 / FRAME_RATE);
  }
  const video = await finalizeOutput(output);
  const parts = [jpeg.subarray(0, 2), createXmpSegment(video.length), jpeg.subarray(2), video];
  return new Uint8Array(await new Blob(parts as BlobPart[]).arrayBuffer());
}
