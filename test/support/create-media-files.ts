import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { createTestBytes } from './create-test-vault';

export const PHOTO_CAPTURED_AT = '2023-12-30T23:04:21+02:00';

/** Incompressible pixels with a capture date, displayed as `height` × `width`. */
export function createRotatedPhoto(width = 60, height = 40) {
  return sharp(createTestBytes(width * height * 3), { raw: { width, height, channels: 3 } })
    .withMetadata({ orientation: 6 })
    .withExif({ IFD2: { DateTimeOriginal: '2023:12:30 23:04:21', OffsetTimeOriginal: '+02:00' } });
}

/** A two-second MP4 with its index at the end. Its packets are not decodable. */
export async function createMp4({
  hasVideo = true,
  packetBytes = 100,
  localDate = '',
  tags = {},
} = {}) {
  const target = new BufferTarget();
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false, metadataFormat: 'mdta' }),
    target,
  });
  const videoSource = new EncodedVideoPacketSource('vp8');
  const audioSource = new EncodedAudioPacketSource('mp3');
  if (hasVideo) output.addVideoTrack(videoSource, { rotation: 90 });
  else output.addAudioTrack(audioSource);
  const raw = { ...tags, ...(localDate && { 'com.apple.quicktime.creationdate': localDate }) };
  output.setMetadataTags({ raw });
  await output.start();
  for (const timestamp of [0, 1]) {
    const packet = new EncodedPacket(new Uint8Array(packetBytes), 'key', timestamp, 1);
    await (hasVideo
      ? videoSource.add(packet, {
          decoderConfig: { codec: 'vp8', codedWidth: 640, codedHeight: 360 },
        })
      : audioSource.add(packet, {
          decoderConfig: { codec: 'mp3', numberOfChannels: 1, sampleRate: 44_100 },
        }));
  }
  await output.finalize();
  return Buffer.from(target.buffer!);
}

/** As Android records: the only date is the movie header's. */
export async function createUtcMp4(utcDate: string) {
  const bytes = await createMp4();
  bytes.writeUInt32BE(
    (Date.parse(utcDate) - Date.UTC(1904, 0, 1)) / 1000,
    bytes.indexOf('mvhd') + 8,
  );
  return bytes;
}

/** What a killed muxer leaves: samples, and no index. */
export async function createUnfinishedMp4() {
  const bytes = await createMp4({ packetBytes: 5000 });
  const dataOffset = bytes.indexOf('mdat') + 4;
  return Buffer.concat([bytes.subarray(0, dataOffset), createTestBytes(8000)]);
}

/** What a muxer writes before the first sample, with `reservedBytes` of space for the index. */
export async function createMp4Header(reservedBytes = 0) {
  const bytes = await createMp4();
  const freeBox = Buffer.alloc(8 + reservedBytes);
  freeBox.writeUInt32BE(freeBox.length);
  freeBox.write('free', 4);
  return Buffer.concat([
    bytes.subarray(0, bytes.readUInt32BE()),
    freeBox,
    Buffer.from('\0\0\0\0mdat'),
  ]);
}

export const ADTS_FRAME_MS = 1024 / 44.1;

/** Stereo AAC-LC at 44.1 kHz. Its frames are not decodable. */
export function createAdts(frameCount: number, frameBytes = 378) {
  const header = Buffer.from([0xff, 0xf1, 0x50, 0, 0, 0, 0]);
  header.writeUInt32BE(0x80001ffc + frameBytes * 2 ** 13, 3);
  const frame = Buffer.concat([header, createTestBytes(frameBytes - header.length)]);
  return Buffer.alloc(frameCount * frameBytes, frame);
}
