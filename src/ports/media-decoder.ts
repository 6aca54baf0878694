/** A source, temporary or media URI, or an encoded photo in memory. */
export type MediaSource = { readonly uri: string } | { readonly bytes: Uint8Array };

/** Upright, opaque sRGB pixels, 4 bytes each, with no row padding. */
export interface RgbaImage {
  readonly width: number;
  readonly height: number;
  readonly pixels: Uint8Array;
}

export interface DecodedImage extends RgbaImage {
  /** Upright size of the source before scaling. */
  readonly sourceWidth: number;
  readonly sourceHeight: number;
}

export interface DecodeOptions {
  /** A video gives an early frame, a PDF one page. */
  readonly kind: 'photo' | 'video' | 'pdf';
  /** The page of a PDF; 0 by default. */
  readonly pageIndex?: number;
  /**
   * A larger source is scaled by `sqrt(maxPixelCount / (width * height))`, with a smoothing
   * filter, each edge rounded and at least 1. A smaller photo or frame is not enlarged.
   */
  readonly maxPixelCount: number;
}

/** Decodes and encodes in memory; no method writes a file. */
export interface MediaDecoder {
  /** Transparency is flattened onto white. Null if this platform cannot decode the content. */
  decodeImage(source: MediaSource, options: DecodeOptions): Promise<DecodedImage | null>;
  /** `quality` is 1 to 100. */
  encodeJpeg(image: RgbaImage, quality: number): Promise<Uint8Array>;
}

/** The result of expo-image-manipulator's `renderAsync`, whose pixels JavaScript cannot read. */
export interface ImageReference {
  readonly width: number;
  readonly height: number;
}

export interface ImageReferenceReader {
  readPixels(reference: ImageReference): Promise<RgbaImage>;
}
