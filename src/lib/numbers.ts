export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** A file of unknown size counts as empty. */
export function getTotalBytes(files: readonly { readonly sizeBytes: number | null }[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + (sizeBytes ?? 0), 0);
}
