import type { RgbaImage } from '../../../ports/media-decoder';
import { clampNumber } from '../../numbers';

export type ChannelGains = readonly [red: number, green: number, blue: number];

export const NEUTRAL_GAINS: ChannelGains = [1, 1, 1];

const MAX_SAMPLE_COUNT = 16_000;
const HIGHLIGHT_FRACTION = 0.002;
/** Ordinary photos measure below the first value; from the second, a cast is removed in full. */
const CAST_STRENGTH_RANGE = [0.07, 0.14] as const;
const SIMILARITY_RANGE = [0, 0.2] as const;
const MAX_LOG_GAIN = Math.log(1.8);

/** Natural logarithms of the light's red and blue, relative to its green. */
interface Cast {
  readonly red: number;
  readonly blue: number;
}

interface ChannelStatistics {
  readonly histogram: Uint32Array;
  readonly sampleCount: number;
  /** The 6-norm of the gradient magnitudes. */
  readonly edgeNorm: number;
}

function measureChannel({ width, height, pixels }: RgbaImage, channel: number): ChannelStatistics {
  const step = Math.ceil(Math.sqrt((width * height) / MAX_SAMPLE_COUNT));
  const histogram = new Uint32Array(256);
  let sampleCount = 0;
  let edgeSum = 0;
  for (let y = step; y < height; y += step) {
    for (let x = step; x < width; x += step) {
      const offset = (y * width + x) * 4 + channel;
      const level = pixels[offset]!;
      const horizontalEdge = level - pixels[offset - step * 4]!;
      const verticalEdge = level - pixels[offset - step * width * 4]!;
      edgeSum += (horizontalEdge * horizontalEdge + verticalEdge * verticalEdge) ** 3;
      histogram[level]!++;
      sampleCount++;
    }
  }
  return { histogram, sampleCount, edgeNorm: edgeSum ** (1 / 6) };
}

/** The level of the sample that has `brighterCount` samples above it. */
function getLevelAtRank(histogram: Uint32Array, brighterCount: number): number {
  let level = 255;
  for (let count = histogram[level]!; count <= brighterCount && level > 0;)
    count += histogram[--level]!;
  return level;
}

/** Three estimates: from the strongest edges, the highlights, and the unclipped highlights. */
function estimateCasts(image: RgbaImage): Cast[] {
  const channels = [0, 1, 2].map((channel) => measureChannel(image, channel));
  const clippedCount = Math.max(
    ...channels.map(({ histogram }) => histogram[254]! + histogram[255]!),
  );
  const [reds, greens, blues] = channels.map(({ histogram, sampleCount, edgeNorm }) =>
    [
      edgeNorm,
      getLevelAtRank(histogram, HIGHLIGHT_FRACTION * sampleCount),
      getLevelAtRank(histogram, HIGHLIGHT_FRACTION * sampleCount + clippedCount),
    ].map(Math.log1p),
  );
  return greens!.map((green, index) => ({
    red: reds![index]! - green,
    blue: blues![index]! - green,
  }));
}

function getRangeFraction(value: number, [start, end]: readonly [number, number]): number {
  return clampNumber((value - start) / (end - start), 0, 1);
}

/**
 * Gains that remove a colour cast and keep the luminance. A cast shifts all three estimates alike,
 * whereas a blue sea or a red wall makes them disagree, and is left alone.
 */
export function estimateColorGains(image: RgbaImage): ChannelGains {
  const casts = estimateCasts(image);
  const red = casts.reduce((sum, cast) => sum + cast.red, 0) / casts.length;
  const blue = casts.reduce((sum, cast) => sum + cast.blue, 0) / casts.length;
  const strength = Math.hypot(red, blue);
  if (strength <= CAST_STRENGTH_RANGE[0]) return NEUTRAL_GAINS;

  const similarity =
    Math.min(...casts.map((cast) => cast.red * red + cast.blue * blue)) / strength ** 2;
  const weight =
    getRangeFraction(strength, CAST_STRENGTH_RANGE) *
    getRangeFraction(similarity, SIMILARITY_RANGE);
  const getGain = (cast: number): number =>
    Math.exp(clampNumber(-cast * weight, -MAX_LOG_GAIN, MAX_LOG_GAIN));
  const luminance = 0.299 * getGain(red) + 0.587 + 0.114 * getGain(blue);
  return [getGain(red) / luminance, 1 / luminance, getGain(blue) / luminance];
}
