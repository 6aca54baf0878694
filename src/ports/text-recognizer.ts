import type { RgbaImage } from './media-decoder';

/** Fractions, 0 to 1, of the image, from its top left. A box may extend past the edges. */
export interface TextBox {
  readonly x: number;
  readonly y: number;
  readonly w: number;
  readonly h: number;
}

export interface RecognizedLine {
  readonly box: TextBox;
  readonly words: readonly { readonly text: string; readonly box: TextBox }[];
}

/** OCR with a bundled model, in memory: the Latin alphabet, and Japanese if the system lists it. */
export interface TextRecognizer {
  /** The lines in reading order. Rejects if recognition fails. */
  recognizeText(image: RgbaImage): Promise<RecognizedLine[]>;
}
