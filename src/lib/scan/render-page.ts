import type { SkShader } from '@shopify/react-native-skia';
import type { RgbaImage } from '../../ports/media-decoder';
import { getDownscaledSize, type Size } from '../geometry';
import { createImageInfo, createSkiaImage, type SkiaApi } from '../media/enhance/enhance-shader';
import { hasSliceEnded, yieldToEventLoop } from '../time-slices';
import { estimateLighting } from './lighting';
import { PAGE_SHADER_SOURCE, PAPER_SHADER_SOURCE } from './page-shaders';
import { createHomography } from './perspective';
import { scaleQuad, type Quad } from './quad';

export const PAGE_FILTERS = ['color', 'gray', 'blackAndWhite', 'original'] as const;
export type PageFilter = (typeof PAGE_FILTERS)[number];

type Levels = readonly [
  blackLevel: number,
  whiteLevel: number,
  saturation: number,
  darkening: number,
];

/** Relative to the paper. Whitening its grain is also what makes a page compress well. */
const PAPER_LEVELS: Record<PageFilter, Levels> = {
  color: [0.08, 0.94, 1, 0.8],
  gray: [0.08, 0.94, 0, 0.8],
  blackAndWhite: [0.65, 0.85, 0, 0],
  original: [0, 1, 1, 0],
};
const PHOTO_LEVELS: Record<PageFilter, Levels> = {
  color: [0, 1, 1, 0],
  gray: [0, 1, 0, 0],
  blackAndWhite: [0.35, 0.5, 0, 0],
  original: [0, 1, 1, 0],
};
const EVEN_LIGHTING = { width: 1, height: 1, pixels: Uint8Array.of(255, 255, 255, 255) };

/** Cells of 3 mm on A4: wider than a stroke of print, and narrower than the edge of a shadow. */
const LIGHTING_CELL_COUNT = 70 * 99;
const BAND_PIXEL_COUNT = 65_536;

const TILE_MODE_CLAMP = 0;
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NONE = 0;

interface ShaderPass {
  readonly source: string;
  readonly size: Size;
  readonly uniforms: number[];
  readonly children: SkShader[];
}

/** The caller disposes of the result, which holds its own reference to the pixels. */
function createImageShader(skia: SkiaApi, image: RgbaImage): SkShader {
  const skiaImage = createSkiaImage(skia, image, { ...image, x: 0, y: 0 });
  try {
    return skiaImage.makeShaderOptions(
      TILE_MODE_CLAMP,
      TILE_MODE_CLAMP,
      FILTER_MODE_LINEAR,
      MIPMAP_MODE_NONE,
    );
  } finally {
    skiaImage.dispose();
  }
}

/**
 * On the CPU, because any pixel can read any part of a photo that may exceed the largest texture.
 * Drawing in bands lets input and a lock through.
 */
async function drawPass(skia: SkiaApi, pass: ShaderPass, signal: AbortSignal): Promise<RgbaImage> {
  const { width, height } = pass.size;
  const bandHeight = Math.min(height, Math.ceil(BAND_PIXEL_COUNT / width));
  const effect = skia.RuntimeEffect.Make(pass.source);
  if (!effect) throw new Error('pass.source did not compile');
  const surface = skia.Surface.Make(width, bandHeight);
  if (!surface) throw new Error(`Surface.Make failed for ${width}x${bandHeight}`);
  const shader = effect.makeShaderWithChildren(pass.uniforms, pass.children);
  const paint = skia.Paint();
  try {
    const pixels = new Uint8Array(width * height * 4);
    const canvas = surface.getCanvas();
    paint.setShader(shader);
    for (let y = 0; y < height; y += bandHeight) {
      if (hasSliceEnded()) await yieldToEventLoop(signal);
      canvas.drawPaint(paint);
      const bandInfo = createImageInfo({ width, height: Math.min(bandHeight, height - y) });
      const band = canvas.readPixels(0, 0, bandInfo);
      if (!band) throw new Error(`readPixels failed for the band at y ${y}`);
      pixels.set(band, y * width * 4);
      canvas.translate(0, -bandHeight);
    }
    return { width, height, pixels };
  } finally {
    [paint, shader, surface, effect].forEach((resource) => resource.dispose());
  }
}

interface PageOptions {
  /** Fractions of the photo. */
  readonly corners: Quad;
  readonly filter: PageFilter;
  readonly size: Size;
  readonly signal: AbortSignal;
}

/** The page in `photo`, seen from straight above and evenly lit. */
export async function renderPage(
  skia: SkiaApi,
  photo: RgbaImage,
  { corners, filter, size, signal }: PageOptions,
): Promise<RgbaImage> {
  const matrix = createHomography(scaleQuad(corners, photo));
  const children = [createImageShader(skia, photo)];
  function drawPage(source: string, passSize: Size, values: number[] = []): Promise<RgbaImage> {
    const uniforms = [...matrix, passSize.width, passSize.height, ...values];
    return drawPass(skia, { source, size: passSize, uniforms, children }, signal);
  }

  try {
    const gridSize = getDownscaledSize(size.width, size.height, LIGHTING_CELL_COUNT);
    const lighting =
      filter === 'original'
        ? null
        : estimateLighting(await drawPage(PAPER_SHADER_SOURCE, gridSize));
    const levels = (lighting ? PAPER_LEVELS : PHOTO_LEVELS)[filter];
    children.push(createImageShader(skia, lighting ?? EVEN_LIGHTING));
    return await drawPage(PAGE_SHADER_SOURCE, size, [gridSize.width, gridSize.height, ...levels]);
  } finally {
    children.forEach((shader) => shader.dispose());
  }
}
