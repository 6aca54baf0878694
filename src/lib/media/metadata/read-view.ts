import type { ContentReader } from './media-metadata';

/** What lies outside the content reads as zeros, so an offset from the file needs no check. */
export async function readView(
  reader: ContentReader,
  offset: number,
  length: number,
): Promise<DataView> {
  const bytes = new Uint8Array(length);
  if (offset >= 0 && offset < reader.sizeBytes) await reader.readRange(offset, bytes);
  return new DataView(bytes.buffer);
}

/** Shorter than `length` if the view ends first. */
export function getAscii(view: DataView, offset: number, length: number): string {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}
