/** Fractions, 0 to 1, of the upright photo. */
export interface FaceBox {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
}

/** A media URI of an upright JPEG with no orientation tag, and its size in pixels. */
interface FaceDetectorInput {
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

export interface FaceDetector {
  /** The smallest face that it finds reliably, as a share of the input's longer edge. */
  readonly minFaceShare: number;
  /** Rejects if detection fails. A box may extend past the edges of the image. */
  detectFaces(input: FaceDetectorInput): Promise<FaceBox[]>;
}
