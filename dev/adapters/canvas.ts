export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** A canvas in main memory, since every caller reads its pixels back. */
export function createCanvasContext(width: number, height: number): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`cannot create a ${width}x${height} canvas`);
  context.imageSmoothingQuality = 'high';
  return context;
}

/** `quality` is 1 to 100. */
export async function encodeCanvasJpeg(
  context: CanvasContext,
  quality: number,
): Promise<Uint8Array> {
  const blob = await context.canvas.convertToBlob({ type: 'image/jpeg', quality: quality / 100 });
  return new Uint8Array(await blob.arrayBuffer());
}
