export function sliceIntoBatches<Value>(values: readonly Value[], batchLength: number): Value[][] {
  return Array.from({ length: Math.ceil(values.length / batchLength) }, (_, batchIndex) =>
    values.slice(batchIndex * batchLength, (batchIndex + 1) * batchLength),
  );
}
