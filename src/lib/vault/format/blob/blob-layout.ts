import { STREAM_HEADER_BYTES, STREAM_OVERHEAD_BYTES } from '../../../../ports/sodium-api';
import type { StoredItem } from '../../model/entities';
import { DEFAULT_LIMITS, type VaultLimits } from '../vault-environment';

/** The content length, at the end of the plaintext. */
export const TRAILER_BYTES = 8;

export interface BlobLayout {
  readonly ciphertextBytes: number;
  readonly plaintextBytes: number;
  readonly chunkCount: number;
  readonly partCount: number;
}

export interface ChunkLocation {
  readonly partIndex: number;
  readonly offset: number;
}

function getBitLength(value: number): number {
  return value < 2 ** 32 ? 32 - Math.clz32(value) : 64 - Math.clz32(value / 2 ** 32);
}

/** Padmé: rounds up so that a length reveals only O(log log length) bits. */
export function getPaddedLength(length: number): number {
  const exponent = getBitLength(length) - 1;
  const step = 2 ** Math.max(0, exponent - getBitLength(exponent));
  return Math.ceil(length / step) * step;
}

/** Null if no stream has this length: its last chunk would hold no plaintext. */
export function getLayoutFromCiphertext(
  limits: VaultLimits,
  ciphertextBytes: number,
): BlobLayout | null {
  const chunksBytes = ciphertextBytes - STREAM_HEADER_BYTES;
  const chunkCount = Math.ceil(chunksBytes / (limits.chunkBytes + STREAM_OVERHEAD_BYTES));
  const plaintextBytes = chunksBytes - chunkCount * STREAM_OVERHEAD_BYTES;
  if (chunkCount < 1 || plaintextBytes <= (chunkCount - 1) * limits.chunkBytes) return null;
  const partCount = Math.ceil(chunkCount / limits.partChunkCount);
  return { ciphertextBytes, plaintextBytes, chunkCount, partCount };
}

export function getBlobLayout(
  limits: VaultLimits,
  { contentOffset, sizeBytes }: Pick<StoredItem, 'contentOffset' | 'sizeBytes'>,
): BlobLayout {
  const unpaddedBytes = contentOffset + sizeBytes + TRAILER_BYTES;
  const overheadBytes =
    STREAM_HEADER_BYTES + Math.ceil(unpaddedBytes / limits.chunkBytes) * STREAM_OVERHEAD_BYTES;
  for (let length = unpaddedBytes + overheadBytes; ; length++) {
    length = getPaddedLength(length);
    const layout = getLayoutFromCiphertext(limits, length);
    if (layout) return layout;
  }
}

export function locateChunk(limits: VaultLimits, chunkIndex: number): ChunkLocation {
  const partIndex = Math.floor(chunkIndex / limits.partChunkCount);
  const offset =
    (partIndex === 0 ? STREAM_HEADER_BYTES : 0) +
    (chunkIndex % limits.partChunkCount) * (limits.chunkBytes + STREAM_OVERHEAD_BYTES);
  return { partIndex, offset };
}

export function getChunkPlaintextBytes(
  limits: VaultLimits,
  layout: BlobLayout,
  chunkIndex: number,
): number {
  return Math.min(limits.chunkBytes, layout.plaintextBytes - chunkIndex * limits.chunkBytes);
}

export function getPartBytes(limits: VaultLimits, layout: BlobLayout, partIndex: number): number {
  const lastChunkIndex = Math.min(layout.chunkCount, (partIndex + 1) * limits.partChunkCount) - 1;
  return (
    locateChunk(limits, lastChunkIndex).offset +
    getChunkPlaintextBytes(limits, layout, lastChunkIndex) +
    STREAM_OVERHEAD_BYTES
  );
}

const TYPICAL_DESCRIPTOR_BYTES = 300;
/** Half a 32 KiB cluster, a thumbnail and two index entries. */
const TYPICAL_ITEM_OVERHEAD_BYTES = 36 * 1024;

/** Drive space that importing `sizeBytes` of content takes. */
export function estimateStoredBytes(sizeBytes: number): number {
  const item = { contentOffset: TYPICAL_DESCRIPTOR_BYTES, sizeBytes };
  return getBlobLayout(DEFAULT_LIMITS, item).ciphertextBytes + TYPICAL_ITEM_OVERHEAD_BYTES;
}
