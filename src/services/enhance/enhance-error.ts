import { ServiceError } from '../service-error';

/** Admits 50-megapixel cameras. Each full-size copy of the pixels takes 4 bytes per pixel. */
export const MAX_PIXEL_COUNT = 52_000_000;
const MAX_LOW_RAM_PIXEL_COUNT = 17_000_000;

type EnhanceErrorDetails =
  | { readonly code: 'originalDeleted' }
  | { readonly code: 'tooManyPixels'; readonly pixelCount: number; readonly maxPixelCount: number };

export class EnhanceError extends ServiceError<EnhanceErrorDetails> {
  override readonly name = 'EnhanceError';
}

export function checkEnhanceLimit(pixelCount: number, isLowRam: boolean): void {
  const maxPixelCount = isLowRam ? MAX_LOW_RAM_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (pixelCount <= maxPixelCount) return;
  throw new EnhanceError({ code: 'tooManyPixels', pixelCount, maxPixelCount });
}
