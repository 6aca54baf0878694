import type Tesseract from 'tesseract.js';
import { toTextBox } from '../../src/lib/documents/text-box';
import type { TextBox, TextRecognizer } from '../../src/ports/text-recognizer';
import { systemLocale } from './browser-system-locale';
import { createCanvasContext } from './canvas';

const TESSERACT_URL = '/vendor/tesseract';
/** Tesseract, unlike ML Kit, reads words into any texture, with a low confidence. The range is 0 to 100. */
const MIN_LINE_CONFIDENCE = 40;

/** Every path is local, since the library's defaults are on a CDN. */
async function loadWorker(languages: string): Promise<Tesseract.Worker> {
  const moduleUrl = `${TESSERACT_URL}/tesseract.esm.min.js`;
  const { default: tesseract } = (await import(/* @metro-ignore */ moduleUrl)) as {
    default: typeof Tesseract;
  };
  const worker = await tesseract.createWorker('eng', tesseract.OEM.LSTM_ONLY, {
    workerPath: `${TESSERACT_URL}/worker.min.js`,
    corePath: `${TESSERACT_URL}/tesseract-core-simd-lstm.wasm.js`,
    langPath: TESSERACT_URL,
    workerBlobURL: false,
    cacheMethod: 'none',
  });
  // Without debug_file, the engine's diagnostics are console errors, as when it loads Japanese.
  await worker.setParameters({ debug_file: '/dev/null' });
  if (languages !== 'eng') await worker.reinitialize(languages);
  await worker.setParameters({ tessedit_pageseg_mode: tesseract.PSM.AUTO });
  return worker;
}

export function createBrowserTextRecognizer(): TextRecognizer {
  const workers: Record<string, Promise<Tesseract.Worker>> = {};
  return {
    async recognizeText(image) {
      const { width, height, pixels } = image;
      const context = createCanvasContext(width, height);
      context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
      const { languageTags } = systemLocale.getState();
      const languages = languageTags.some((tag) => /^ja\b/.test(tag)) ? 'jpn+eng' : 'eng';
      const worker = await (workers[languages] ??= loadWorker(languages));
      const { data } = await worker.recognize(context.canvas, {}, { blocks: true });
      const toBox = ({ x0, y0, x1, y1 }: Tesseract.Bbox): TextBox =>
        toTextBox([x0, y0, x1, y1], image);
      return (data.blocks ?? [])
        .flatMap((block) => block.paragraphs.flatMap((paragraph) => paragraph.lines))
        .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
        .map((line) => ({
          box: toBox(line.bbox),
          words: line.words.map(({ text, bbox }) => ({ text, box: toBox(bbox) })),
        }));
    },
  };
}
