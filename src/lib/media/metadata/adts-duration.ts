import type { ContentReader } from './media-metadata';

const BUFFER_BYTES = 1024 * 1024;
const FRAME_HEADER_BYTES = 7;
const SAMPLES_PER_DATA_BLOCK = 1024;
const SAMPLE_RATES = [
  96_000, 88_200, 64_000, 48_000, 44_100, 32_000, 24_000, 22_050, 16_000, 12_000, 11_025, 8000,
];
const SYNC_MASK = 0xfff6;
const SYNC_WORD = 0xfff0;
/** The bits before these are the same in every frame of a stream. */
const VARIABLE_BIT_COUNT = 6;
/** Other content is skipped byte by byte, so a longer run of it ends the stream. */
const MAX_GAP_BYTES = 64 * 1024;

const ID3_MAGIC = 0x494433;
const ID3_HEADER_BYTES = 10;
const ID3_SIZE_OFFSET = 6;

async function readId3Length(reader: ContentReader): Promise<number> {
  const header = new Uint8Array(ID3_HEADER_BYTES);
  await reader.readRange(0, header);
  if (new DataView(header.buffer).getUint32(0) >>> 8 !== ID3_MAGIC) return 0;
  const bodyBytes = header.subarray(ID3_SIZE_OFFSET).reduce((size, byte) => size * 128 + byte, 0);
  return ID3_HEADER_BYTES + bodyBytes;
}

/**
 * ADTS states no duration, so this counts the samples of its complete frames. mediabunny awaits
 * and keeps an object for each frame, of which an hour has 155,000.
 */
export async function readAdtsDurationSec(reader: ContentReader): Promise<number> {
  const buffer = new Uint8Array(Math.min(BUFFER_BYTES, reader.sizeBytes));
  const view = new DataView(buffer.buffer);
  let offset = await readId3Length(reader);
  let lastFrameEnd = offset;
  let bufferOffset = 0;
  let bufferEnd = 0;
  let streamHeader: number | undefined;
  let durationSec = 0;

  while (offset - lastFrameEnd < MAX_GAP_BYTES) {
    if (offset + FRAME_HEADER_BYTES > bufferEnd) {
      bufferOffset = offset;
      bufferEnd = offset + (await reader.readRange(offset, buffer));
      if (offset + FRAME_HEADER_BYTES > bufferEnd) break;
    }
    const position = offset - bufferOffset;
    const header = view.getUint32(position);
    const fixedHeader = header >>> VARIABLE_BIT_COUNT;
    const sampleRate = SAMPLE_RATES[(header >>> 10) & 0xf];
    const frameBytes = (view.getUint32(position + 3) >>> 13) & 0x1fff;
    const isFrame =
      ((header >>> 16) & SYNC_MASK) === SYNC_WORD &&
      fixedHeader === (streamHeader ?? fixedHeader) &&
      frameBytes > FRAME_HEADER_BYTES &&
      offset + frameBytes <= reader.sizeBytes;
    if (isFrame && sampleRate) {
      const dataBlockCount = (view.getUint8(position + 6) & 3) + 1;
      durationSec += (dataBlockCount * SAMPLES_PER_DATA_BLOCK) / sampleRate;
      streamHeader = fixedHeader;
      offset += frameBytes;
      lastFrameEnd = offset;
    } else {
      offset++;
    }
  }
  return durationSec;
}
