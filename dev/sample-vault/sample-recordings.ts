import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  CanvasSource,
  OggOutputFormat,
  Output,
  type OutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import { createScene } from './scenes/draw-picture';
import { drawLake } from './scenes/mountains';

const VIDEO_DURATION_SEC = 5;
const FRAME_RATE = 15;
const SAMPLE_RATE = 48_000;
const NOTE_INTERVAL_SEC = 0.42;
/** Semitones above A4. */
const MELODY = [3, 7, 10, 15, 12, 10, 7, 10, 8, 12, 15, 12, 10, 7, 5, 7, 3, 7, 10, 5, 2, 5, 3];

export async function finalizeOutput(
  output: Output<OutputFormat, BufferTarget>,
): Promise<Uint8Array> {
  await output.finalize();
  if (!output.target.buffer) throw new Error('output has no buffer after finalize');
  return new Uint8Array(output.target.buffer);
}

/** A boat crossing a lake. */
export async function createSampleVideo(): Promise<Uint8Array> {
  const scene = createScene({ seed: 'video', paletteName: 'day', width: 1280, height: 720 });
  const drawFrame = drawLake(scene);
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const source = new CanvasSource(scene.context.canvas, { codec: 'vp8', bitrate: 2_500_000 });
  output.addVideoTrack(source, { frameRate: FRAME_RATE });
  await output.start();
  for (let frame = 0; frame < VIDEO_DURATION_SEC * FRAME_RATE; frame++) {
    drawFrame(frame / FRAME_RATE);
    await source.add(frame / FRAME_RATE, 1 / FRAME_RATE);
  }
  return finalizeOutput(output);
}

function getMelodyAmplitude(timeSec: number): number {
  return MELODY.reduce((amplitude, semitones, noteIndex) => {
    const ageSec = timeSec - noteIndex * NOTE_INTERVAL_SEC;
    if (ageSec < 0 || ageSec > 2) return amplitude;
    const phase = 2 * Math.PI * 440 * 2 ** (semitones / 12) * ageSec;
    return amplitude + 0.25 * Math.exp(-3.5 * ageSec) * (Math.sin(phase) + Math.sin(3 * phase) / 8);
  }, 0);
}

/** A music box tune. */
export async function createSampleAudio(): Promise<Uint8Array> {
  const length = Math.round((MELODY.length * NOTE_INTERVAL_SEC + 2) * SAMPLE_RATE);
  const data = Float32Array.from({ length }, (_, index) => getMelodyAmplitude(index / SAMPLE_RATE));
  const output = new Output({ format: new OggOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec: 'opus', bitrate: 64_000 });
  output.addAudioTrack(source);
  await output.start();
  const sample = new AudioSample({
    data,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: SAMPLE_RATE,
    timestamp: 0,
  });
  await source.add(sample);
  sample.close();
  return finalizeOutput(output);
}
