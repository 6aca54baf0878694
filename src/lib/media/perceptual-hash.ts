import type { RgbaImage } from '../../ports/media-decoder';

// These constants are part of the vault format: stored hashes are compared with new ones.
const SAMPLES_PER_EDGE = 192;
const CELLS_PER_EDGE = 32;
const SAMPLES_PER_CELL_EDGE = SAMPLES_PER_EDGE / CELLS_PER_EDGE;
const FREQUENCY_COUNT = 8;
const COSINE_SCALE = 1024;

/** Integer DCT-II basis. Every sum stays below 2^53, so all engines compute identical hashes. */
const COSINES = Array.from({ length: FREQUENCY_COUNT }, (_, frequency) =>
  Int32Array.from({ length: CELLS_PER_EDGE }, (_, index) =>
    Math.round(COSINE_SCALE * Math.cos(((index + 0.5) * frequency * Math.PI) / CELLS_PER_EDGE)),
  ),
);

function getSamplePositions(pixelCount: number, stride: number): Int32Array {
  return Int32Array.from(
    { length: SAMPLES_PER_EDGE },
    (_, index) => Math.floor(((index + 0.5) * pixelCount) / SAMPLES_PER_EDGE) * stride,
  );
}

/** A fixed sample count bounds the cost in an interpreter, whatever the size of `image`. */
function sumCellLuminance({ width, height, pixels }: RgbaImage): Float64Array {
  const columnOffsets = getSamplePositions(width, 4);
  const rowOffsets = getSamplePositions(height, width * 4);
  const cells = new Float64Array(CELLS_PER_EDGE * CELLS_PER_EDGE);
  for (let row = 0; row < SAMPLES_PER_EDGE; row++) {
    const rowOffset = rowOffsets[row]!;
    let cellIndex = Math.floor(row / SAMPLES_PER_CELL_EDGE) * CELLS_PER_EDGE;
    for (let column = 0; column < SAMPLES_PER_EDGE; cellIndex++) {
      let sum = 0;
      for (const endColumn = column + SAMPLES_PER_CELL_EDGE; column < endColumn; column++) {
        const offset = rowOffset + columnOffsets[column]!;
        sum += 77 * pixels[offset]! + 150 * pixels[offset + 1]! + 29 * pixels[offset + 2]!;
      }
      cells[cellIndex]! += sum;
    }
  }
  return cells;
}

/** Transforms each row of `CELLS_PER_EDGE` values, and transposes the result. */
function transformRows(values: Float64Array): Float64Array {
  const rowCount = values.length / CELLS_PER_EDGE;
  const coefficients = new Float64Array(FREQUENCY_COUNT * rowCount);
  COSINES.forEach((cosines, frequency) => {
    for (let row = 0, offset = 0; row < rowCount; row++) {
      let sum = 0;
      for (let index = 0; index < CELLS_PER_EDGE; index++)
        sum += values[offset++]! * cosines[index]!;
      coefficients[frequency * rowCount + row] = sum;
    }
  });
  return coefficients;
}

/** A 64-bit DCT hash of an upright, thumbnail-sized image, as 16 hexadecimal digits. */
export function computePerceptualHash(image: RgbaImage): string {
  const coefficients = transformRows(transformRows(sumCellLuminance(image)));
  const lowerMedian = coefficients.slice().sort()[coefficients.length / 2 - 1]!;
  let hash = '';
  let digit = 0;
  coefficients.forEach((coefficient, index) => {
    digit = ((digit << 1) | (coefficient > lowerMedian ? 1 : 0)) & 0xf;
    if (index % 4 === 3) hash += digit.toString(16);
  });
  return hash;
}
