import type { RgbaImage } from '../../../ports/media-decoder';
import { clampNumber } from '../../viewer/zoom-geometry';

export type ChannelGains = readonly [red: number, green: number, blue: number];

export const NEUTRAL_GAINS: ChannelGains = [1, 1, 1];

const MAX_SAMPLE_COUNT = 16_000;
const HIGHLIGHT_SHARE = 0.01;
/** Ordinary photos measure below the first value; from the second, a cast is removed in full. */
const CAST_STRENGTH_RANGE = [0.05, 0.12] as const;
const AGREEMENT_RANGE = [0.25, 0.5] as const;
const MAX_LOG_GAIN = Math.log(1.8);

/** Natural logarithms of the light's red and blue, relative to its green. */
interface Cast {
  readonly red: number;
  readonly blue: number;
}

/** The light's intensity in one channel by three methods: shades of grey, grey edge, white patch. */
function measureChannel({ width, height, pixels }: RgbaImage, channel: number): number[] {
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
      edgeSum += horizontalEdge * horizontalEdge + verticalEdge * verticalEdge;
      histogram[level]!++;
      sampleCount++;
    }
  }
  const powerSum = histogram.reduce((sum, count, level) => sum + count * level ** 6, 0);
  let highlightLevel = 256;
  for (let count = 0; count < HIGHLIGHT_SHARE * sampleCount;) count += histogram[--highlightLevel]!;
  return [powerSum ** (1 / 6), Math.sqrt(edgeSum), highlightLevel].map(Math.log1p);
}

function getMedian(values: number[]): number {
  return values.sort((left, right) => left - right)[values.length >> 1]!;
}

function getRangeFraction(value: number, [start, end]: readonly [number, number]): number {
  return clampNumber((value - start) / (end - start), 0, 1);
}

/**
 * Gains that remove a colour cast and keep the luminance. A cast shifts all three estimates alike,
 * whereas a blue sea or a red wall makes them disagree, and is left alone.
 */
export function estimateColorGains(image: RgbaImage): ChannelGains {
  const reds = measureChannel(image, 0);
  const blues = measureChannel(image, 2);
  const casts: Cast[] = measureChannel(image, 1).map((green, index) => ({
    red: reds[index]! - green,
    blue: blues[index]! - green,
  }));
  const red = getMedian(casts.map((cast) => cast.red));
  const blue = getMedian(casts.map((cast) => cast.blue));
  const strength = Math.hypot(red, blue);
  if (strength <= CAST_STRENGTH_RANGE[0]) return NEUTRAL_GAINS;

  const agreement =
    Math.min(...casts.map((cast) => cast.red * red + cast.blue * blue)) / strength ** 2;
  const weight =
    getRangeFraction(strength, CAST_STRENGTH_RANGE) * getRangeFraction(agreement, AGREEMENT_RANGE);
  const getGain = (cast: number): number =>
    Math.exp(clampNumber(-cast * weight, -MAX_LOG_GAIN, MAX_LOG_GAIN));
  const luminance = 0.299 * getGain(red) + 0.587 + 0.114 * getGain(blue);
  return [getGain(red) / luminance, 1 / luminance, getGain(blue) / luminance];
}
