import { createHash } from 'node:crypto';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp from 'sharp';
import type { VaultFile } from '../../test/support/add-files';
import { createJpeg } from '../support/files';

const MEDIA_DURATION_SEC = 60;
/** Above the timeout of a test, so that the video cannot end by itself. */
export const LONG_DURATION_SEC = 300;
const VIDEO_SIZE = { width: 320, height: 180 };
const WEBP_HEADER_BYTES = 20;
const SAMPLE_RATE = 22_050;

/** One frame per second. The payload of a lossy WebP file is a VP8 key frame. */
export async function createVideo(
  name: string,
  durationSec = MEDIA_DURATION_SEC,
): Promise<VaultFile> {
  const { buffer: jpeg } = await createJpeg(name, VIDEO_SIZE);
  const frame = (await sharp(jpeg).webp().toBuffer()).subarray(WEBP_HEADER_BYTES);
  const output = new Output({ format: new WebMOutputFormat(), target: new BufferTarget() });
  const source = new EncodedVideoPacketSource('vp8');
  output.addVideoTrack(source);
  await output.start();
  for (let second = 0; second < durationSec; second++) {
    await source.add(new EncodedPacket(frame, 'key', second, 1), {
      decoderConfig: { codec: 'vp8', codedWidth: VIDEO_SIZE.width, codedHeight: VIDEO_SIZE.height },
    });
  }
  await output.finalize();
  return { name, buffer: new Uint8Array(output.target.buffer!) };
}

/** A tone that spans three chunks of a blob. */
export async function createAudio(name: string): Promise<VaultFile> {
  const length = SAMPLE_RATE * MEDIA_DURATION_SEC;
  const samples = Int16Array.from({ length }, (_, index) => Math.sin(index / 8) * 2000);
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new EncodedAudioPacketSource('pcm-s16');
  output.addAudioTrack(source);
  await output.start();
  await source.add(
    new EncodedPacket(new Uint8Array(samples.buffer), 'key', 0, MEDIA_DURATION_SEC),
    {
      decoderConfig: { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: SAMPLE_RATE },
    },
  );
  await output.finalize();
  return { name, buffer: new Uint8Array(output.target.buffer!) };
}

export async function createPdf(name: string, pageCount = 3): Promise<VaultFile> {
  const document = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    document.addPage().drawText(`Section ${pageNumber}`, { x: 60, y: 760 });
  }
  return { name, buffer: await document.save() };
}

/** Security handler revision 5. The one page is blank, so there is no stream to encrypt. */
export async function createProtectedPdf(name: string, password: string): Promise<VaultFile> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.addPage();
  const createZeros = (byteCount: number) => PDFHexString.of('00'.repeat(byteCount));
  const passwordHash = createHash('sha256').update(password).update(Buffer.alloc(8)).digest('hex');
  const { context } = document;
  context.trailerInfo.ID = context.obj([createZeros(16), createZeros(16)]);
  context.trailerInfo.Encrypt = context.obj({
    Filter: 'Standard',
    V: 5,
    R: 5,
    P: -4,
    Length: 256,
    U: PDFHexString.of(passwordHash + '00'.repeat(16)),
    UE: createZeros(32),
    O: createZeros(48),
    OE: createZeros(32),
    Perms: createZeros(16),
    CF: { StdCF: { CFM: 'AESV3', Length: 32 } },
    StmF: 'StdCF',
    StrF: 'StdCF',
  });
  return { name, buffer: await document.save({ useObjectStreams: false }) };
}

/** Alternates between red and blue. */
export async function createAnimatedGif(name: string): Promise<VaultFile> {
  const frames = ['red', 'blue'].map((background) => ({
    create: { width: 64, height: 64, channels: 3 as const, background },
  }));
  const image = sharp(frames, { join: { animated: true } });
  return { name, buffer: await image.gif({ delay: [300, 300] }).toBuffer() };
}

/** Dates the files so that the Gallery lists them in the given order. */
export async function orderFiles(...files: (VaultFile | Promise<VaultFile>)[]) {
  return (await Promise.all(files)).map((file, index) => {
    const capturedAt = new Date(Date.UTC(2024, 8, 28 - index, 17, 45)).toISOString().slice(0, 19);
    return { ...file, metadata: { capturedAt, ...file.metadata } };
  });
}
