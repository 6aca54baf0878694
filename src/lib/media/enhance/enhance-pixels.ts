import type { SkRuntimeEffect, SkSurface } from '@shopify/react-native-skia';
import type { RgbaImage } from '../../../ports/media-decoder';
import { yieldToEventLoop } from '../../time-slices';
import type { Rectangle } from '../box-geometry';
import { pasteImage } from '../rgba-image';
import {
  compileEnhanceEffect,
  createImageInfo,
  createSkiaImage,
  getSamplingMargin,
  type EnhanceUniforms,
  type SkiaApi,
} from './enhance-shader';

/** With its margin, a tile fits the 2,048-pixel texture that OpenGL ES 3 guarantees. */
const TILE_EDGE = 1024;

const TILE_MODE_CLAMP = 0;
const FILTER_MODE_LINEAR = 1;
const MIPMAP_MODE_NONE = 0;

interface TileRenderer {
  readonly skia: SkiaApi;
  readonly surface: SkSurface;
  readonly effect: SkRuntimeEffect;
  readonly uniforms: EnhanceUniforms;
}

function renderTile(renderer: TileRenderer, image: RgbaImage, tile: Rectangle): RgbaImage {
  const { skia, surface, effect, uniforms } = renderer;
  const margin = getSamplingMargin(uniforms);
  const x = Math.max(0, tile.x - margin);
  const y = Math.max(0, tile.y - margin);
  const width = Math.min(image.width, tile.x + tile.width + margin) - x;
  const height = Math.min(image.height, tile.y + tile.height + margin) - y;

  const input = createSkiaImage(skia, image, { x, y, width, height });
  const inputShader = input.makeShaderOptions(
    TILE_MODE_CLAMP,
    TILE_MODE_CLAMP,
    FILTER_MODE_LINEAR,
    MIPMAP_MODE_NONE,
  );
  const shader = effect.makeShaderWithChildren(Object.values(uniforms).flat(), [inputShader]);
  const paint = skia.Paint();
  try {
    const canvas = surface.getCanvas();
    paint.setShader(shader);
    canvas.save();
    canvas.translate(x - tile.x, y - tile.y);
    canvas.drawPaint(paint);
    canvas.restore();
    surface.flush();
    const pixels = canvas.readPixels(0, 0, createImageInfo(tile)) as Uint8Array | null;
    // A lost graphics context reads back as transparent pixels, with no error.
    if (pixels?.[3] !== 255) throw new Error(`readPixels failed for tile ${tile.x},${tile.y}`);
    return { width: tile.width, height: tile.height, pixels };
  } finally {
    [paint, shader, inputShader, input].forEach((resource) => resource.dispose());
  }
}

interface EnhanceOptions {
  readonly signal: AbortSignal;
  readonly tileEdge?: number;
  readonly onProgress?: (completedTileCount: number, tileCount: number) => void;
}

/** Applies the shader to `image` in place, holding at most two rows of tiles beside it. */
export async function enhancePixels(
  skia: SkiaApi,
  image: RgbaImage,
  uniforms: EnhanceUniforms,
  { signal, tileEdge = TILE_EDGE, onProgress }: EnhanceOptions,
): Promise<void> {
  const surface = skia.Surface.MakeOffscreen(
    Math.min(tileEdge, image.width),
    Math.min(tileEdge, image.height),
  );
  if (!surface) throw new Error(`MakeOffscreen failed for tileEdge ${tileEdge}`);
  const renderer = { skia, surface, effect: compileEnhanceEffect(skia), uniforms };
  type RenderedTile = readonly [result: RgbaImage, tile: Rectangle];
  const pasteRow = (row: RenderedTile[]): void =>
    row.forEach(([result, tile]) => pasteImage(image, result, tile));
  const tileCount = Math.ceil(image.width / tileEdge) * Math.ceil(image.height / tileEdge);
  let completedTileCount = 0;

  try {
    // A row is written back only after the next one has read its margin.
    let pendingRow: RenderedTile[] = [];
    for (let y = 0; y < image.height; y += tileEdge) {
      const row: RenderedTile[] = [];
      for (let x = 0; x < image.width; x += tileEdge) {
        await yieldToEventLoop(signal);
        const width = Math.min(tileEdge, image.width - x);
        const tile = { x, y, width, height: Math.min(tileEdge, image.height - y) };
        row.push([renderTile(renderer, image, tile), tile]);
        onProgress?.(++completedTileCount, tileCount);
      }
      pasteRow(pendingRow);
      pendingRow = row;
    }
    pasteRow(pendingRow);
  } finally {
    renderer.effect.dispose();
    surface.dispose();
  }
}
