import type { ImageInfo, SkImage, Skia, SkRuntimeEffect } from '@shopify/react-native-skia';
import type { RgbaImage } from '../../../ports/media-decoder';
import type { Size } from '../../geometry';
import type { Rectangle } from '../box-geometry';
import { cropImage } from '../rgba-image';
import type { ChannelGains } from './color-cast';

export type SkiaApi = typeof Skia;

export interface Adjustments {
  /** -100 to 100. */
  readonly light: number;
  /** 0 to 100. */
  readonly sharpness: number;
  readonly colorGains: ChannelGains;
}

const MAX_LIGHT_FACTOR = 3;
const MAX_SHARPEN_AMOUNT = 2.5;
/** The radius grows with the photo, so that a scaled preview shows the saved result. */
const PIXELS_PER_SHARPEN_RADIUS = 1200;

const SHADER_SOURCE = `
uniform shader image;
uniform float3 colorGains;
uniform float lightFactor;
uniform float sharpenAmount;
uniform float sharpenRadius;

const float3 LUMINANCE_WEIGHTS = float3(0.299, 0.587, 0.114);
const float NOISE_LEVEL = 1.0 / 255.0;

float3 sumCross(float2 position, float2 offset) {
  float2 normal = float2(-offset.y, offset.x);
  return float3(image.eval(position + offset).rgb) + float3(image.eval(position - offset).rgb)
    + float3(image.eval(position + normal).rgb) + float3(image.eval(position - normal).rgb);
}

half4 main(float2 position) {
  float3 color = image.eval(position).rgb;

  // Unsharp mask on luminance, from two rings of samples.
  if (sharpenAmount > 0.0) {
    float3 blurred = (4.0 * color
      + 2.0 * sumCross(position, sharpenRadius * float2(0.7, 0.7))
      + sumCross(position, sharpenRadius * float2(2.0, 0.0))) / 16.0;
    float detail = dot(color - blurred, LUMINANCE_WEIGHTS);
    color = saturate(color + sharpenAmount * (detail - clamp(detail, -NOISE_LEVEL, NOISE_LEVEL)));
  }

  // A clipped channel does not fall below the pixel's luminance, which would tint white highlights.
  float3 corrected = color * colorGains;
  float3 raised = color * max(colorGains, 1.0);
  float3 floorLevels = min(color, dot(raised, LUMINANCE_WEIGHTS));
  color = saturate(mix(corrected, max(corrected, floorLevels), smoothstep(0.9, 1.0, color)));

  // Black and white are fixed points of this curve, so no highlight clips.
  color = lightFactor * color / (1.0 + (lightFactor - 1.0) * color);
  return half4(color, 1.0);
}`;

/** In the order of their declarations in the shader. */
export type EnhanceUniforms = {
  readonly colorGains: ChannelGains;
  readonly lightFactor: number;
  readonly sharpenAmount: number;
  readonly sharpenRadius: number;
};

/** `photoSize` is that of the uncropped photo, at the resolution that is being rendered. */
export function createUniforms(adjustments: Adjustments, photoSize: Size): EnhanceUniforms {
  const longEdge = Math.max(photoSize.width, photoSize.height);
  return {
    colorGains: adjustments.colorGains,
    lightFactor: MAX_LIGHT_FACTOR ** (adjustments.light / 100),
    sharpenAmount: (MAX_SHARPEN_AMOUNT * adjustments.sharpness) / 100,
    sharpenRadius: Math.max(1, longEdge / PIXELS_PER_SHARPEN_RADIUS),
  };
}

/** The distance, in whole pixels, up to which the shader reads around the pixel that it writes. */
export function getSamplingMargin({ sharpenRadius }: EnhanceUniforms): number {
  return Math.ceil(2 * sharpenRadius) + 1;
}

export function compileEnhanceEffect(skia: SkiaApi): SkRuntimeEffect {
  const effect = skia.RuntimeEffect.Make(SHADER_SOURCE);
  if (!effect) throw new Error('SHADER_SOURCE did not compile');
  return effect;
}

/** `ColorType.RGBA_8888` and `AlphaType.Premul`; importing the enums would import React Native. */
export function createImageInfo({ width, height }: Size): ImageInfo {
  return { width, height, colorType: 4, alphaType: 2 };
}

/** The caller disposes of the result. */
export function createSkiaImage(skia: SkiaApi, image: RgbaImage, rectangle: Rectangle): SkImage {
  // The native `fromBytes` ignores a view's offset and length, so it gets a whole buffer.
  const isWholeBuffer = image.pixels.buffer.byteLength === rectangle.width * rectangle.height * 4;
  const data = skia.Data.fromBytes((isWholeBuffer ? image : cropImage(image, rectangle)).pixels);
  const skiaImage = skia.Image.MakeImage(createImageInfo(rectangle), data, rectangle.width * 4);
  data.dispose();
  if (!skiaImage) throw new Error(`MakeImage failed for ${rectangle.width}x${rectangle.height}`);
  return skiaImage;
}
