import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import loadCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import { estimateColorGains } from '../../src/lib/media/enhance/color-cast';
import { enhancePixels } from '../../src/lib/media/enhance/enhance-pixels';
import { createUniforms, type SkiaApi } from '../../src/lib/media/enhance/enhance-shader';
import type { RgbaImage } from '../../src/ports/media-decoder';

/** react-native-skia's API on CanvasKit, as in the library's own Jest setup. */
export async function loadSkia() {
  return JsiSkApi(await loadCanvasKit());
}

function getMeanChromaticity({ pixels }: RgbaImage) {
  const sums = [0, 1, 2].map((channel) =>
    pixels.reduce((sum, level, offset) => (offset % 4 === channel ? sum + level : sum), 0),
  );
  return sums.map((sum) => sum / (sums[0]! + sums[1]! + sums[2]!));
}

/** Multiplies the channels by `castGains`, and returns the share of that shift that is corrected. */
export async function measureCastRemoval(
  skia: SkiaApi,
  photo: RgbaImage,
  castGains: readonly number[],
) {
  const pixels = Uint8Array.from(photo.pixels, (level, offset) =>
    Math.min(255, Math.round(level * (castGains[offset % 4] ?? 1))),
  );
  const image = { ...photo, pixels };
  const original = getMeanChromaticity(photo);
  const getShift = () =>
    Math.hypot(...getMeanChromaticity(image).map((share, channel) => share - original[channel]!));
  const shiftBefore = getShift();
  const uniforms = createUniforms(
    { light: 0, sharpness: 0, colorGains: estimateColorGains(image) },
    image,
  );
  await enhancePixels(skia, image, uniforms, new AbortController());
  return 1 - getShift() / shiftBefore;
}
