import { cp } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { REPOSITORY_ROOT } from './run-expo';

const VENDOR_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/public/vendor');

/** Source under `node_modules/`, and destination directory under `VENDOR_DIRECTORY`. */
const VENDOR_ASSETS = [
  ['canvaskit-wasm/bin/full/canvaskit.wasm', '.'],
  ['pdfjs-dist/legacy/build/pdf.min.mjs', 'pdfjs'],
  ['pdfjs-dist/legacy/build/pdf.worker.min.mjs', 'pdfjs'],
  ['pdfjs-dist/cmaps', 'pdfjs'],
  ['pdfjs-dist/iccs', 'pdfjs'],
  ['pdfjs-dist/standard_fonts', 'pdfjs'],
  ['pdfjs-dist/wasm', 'pdfjs'],
  ['@vladmandic/face-api/model/tiny_face_detector_model-weights_manifest.json', 'face-api'],
  ['@vladmandic/face-api/model/tiny_face_detector_model.bin', 'face-api'],
  // Its version must be that of the TensorFlow.js inside face-api.
  ['@tensorflow/tfjs-backend-wasm/dist/tfjs-backend-wasm-simd.wasm', 'face-api'],
  ['tesseract.js/dist/tesseract.esm.min.js', 'tesseract'],
  ['tesseract.js/dist/worker.min.js', 'tesseract'],
  ['tesseract.js-core/tesseract-core-simd-lstm.wasm.js', 'tesseract'],
  ['@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz', 'tesseract'],
  ['@tesseract.js-data/jpn/4.0.0_best_int/jpn.traineddata.gz', 'tesseract'],
] as const;

/** Writes the files that the page loads by URL instead of through Metro. */
export async function prepareAssets(): Promise<void> {
  for (const [source, destination] of VENDOR_ASSETS) {
    await cp(
      path.join(REPOSITORY_ROOT, 'node_modules', source),
      path.join(VENDOR_DIRECTORY, destination, path.basename(source)),
      { recursive: true },
    );
  }
  await build({
    absWorkingDir: REPOSITORY_ROOT,
    entryPoints: ['dev/workers/*-worker.ts'],
    outdir: path.join(VENDOR_DIRECTORY, 'workers'),
    bundle: true,
    // For face-api's Node environment.
    define: { global: 'globalThis' },
    logLevel: 'error',
  });
}
