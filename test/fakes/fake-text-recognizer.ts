import type { RgbaImage } from '../../src/ports/media-decoder';
import type { RecognizedLine, TextRecognizer } from '../../src/ports/text-recognizer';

const MARGIN = 0.1;
const CHARACTER_WIDTH = 0.01;
const LINE_HEIGHT = 0.02;

/** Lays `text` out as fixed-width print. */
export function createRecognizedLines(text: string): RecognizedLine[] {
  const lines = text.split('\n').filter(Boolean);
  return lines.map((line, lineIndex) => {
    const createBox = (offset: number, length: number) => ({
      x: MARGIN + offset * CHARACTER_WIDTH,
      y: MARGIN + lineIndex * 2 * LINE_HEIGHT,
      w: length * CHARACTER_WIDTH,
      h: LINE_HEIGHT,
    });
    const words = [...line.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
      text: word,
      box: createBox(index, word.length),
    }));
    return { box: createBox(0, line.length), words };
  });
}

export function createFakeTextRecognizer(
  getText: (image: RgbaImage) => string | Promise<string>,
): TextRecognizer {
  return { recognizeText: async (image) => createRecognizedLines(await getText(image)) };
}
