export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

/** The largest size of `aspectRatio` (width over height) that fits inside `viewport`. */
export function getFittedSize(viewport: Size, aspectRatio: number): Size {
  const width = Math.min(viewport.width, viewport.height * aspectRatio);
  return { width, height: width / aspectRatio };
}

/** Scales down, never up, and rounds each side to at least one whole pixel. */
export function getDownscaledSize(width: number, height: number, maxPixelCount: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
