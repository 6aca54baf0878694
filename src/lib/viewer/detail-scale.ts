import type { Size } from '../geometry';

/** 64 MB as a bitmap. Android throws when it draws one of more than 100 MB. */
export const MAX_DETAIL_PIXEL_COUNT = 16_000_000;
export const MAX_DETAIL_EDGE = 8192;

/**
 * How many times larger than `displayed` to decode a zoomed photo. Both sizes are in pixels. A
 * result of 1 or less means that the displayed size already shows every pixel.
 */
export function getDetailScale(source: Size, displayed: Size): number {
  const sourceScale = Math.min(
    1,
    Math.sqrt(MAX_DETAIL_PIXEL_COUNT / (source.width * source.height)),
    MAX_DETAIL_EDGE / Math.max(source.width, source.height),
  );
  return (source.width * sourceScale) / displayed.width;
}
