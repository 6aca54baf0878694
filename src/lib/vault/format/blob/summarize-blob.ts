import { readByteRange, runAndClose } from '../../../byte-io';
import { LENGTH_PREFIX_BYTES, readUint32 } from '../bytes';
import type { VaultContext } from '../vault-context';
import { catchVaultError } from '../../model/vault-error';
import type { BlobLocation } from './blob-files';
import { getBlobLayout, getLayoutFromCiphertext, TRAILER_BYTES } from './blob-layout';
import { ChunkReader } from './chunk-reader';
import { decodeDescriptor, MAX_DESCRIPTOR_BYTES } from './descriptor';
import { createSeekableBlob } from './seekable-blob';
import { hashBlob } from './stream-blob';
import type { BlobSummary } from './write-blob';

async function summarizeFiles(
  context: VaultContext,
  location: BlobLocation,
  ciphertextBytes: number,
  onProgress: (byteCount: number) => void,
): Promise<BlobSummary | null> {
  const layout = getLayoutFromCiphertext(context.limits, ciphertextBytes);
  if (!layout || layout.plaintextBytes < LENGTH_PREFIX_BYTES + TRAILER_BYTES) return null;
  const { plaintextBytes } = layout;
  const reader = new ChunkReader(context, { ...location, layout }, true);
  const wholePlaintext = createSeekableBlob(reader, {
    contentOffset: 0,
    sizeBytes: plaintextBytes,
  });
  const reading = runAndClose(wholePlaintext, async (plaintext) => {
    const descriptorBytes = readUint32(await readByteRange(plaintext, 0, LENGTH_PREFIX_BYTES), 0);
    if (descriptorBytes > MAX_DESCRIPTOR_BYTES) return null;
    const json = await readByteRange(plaintext, LENGTH_PREFIX_BYTES, descriptorBytes);
    const trailer = await readByteRange(plaintext, plaintextBytes - TRAILER_BYTES, TRAILER_BYTES);
    const range = {
      contentOffset: LENGTH_PREFIX_BYTES + descriptorBytes,
      sizeBytes: readUint32(trailer, 0) + readUint32(trailer, 4) * 2 ** 32,
    };
    if (
      range.sizeBytes > plaintextBytes ||
      getBlobLayout(context.limits, range).ciphertextBytes !== ciphertextBytes
    ) {
      return null;
    }
    const descriptor = decodeDescriptor(context.sodium, json);
    return { descriptor, ...range, ...(await hashBlob(reader, range, onProgress)) };
  });
  return catchVaultError(reading, 'blobDamaged', null);
}

/**
 * Reads an item blob without its index entry, past the page cache where possible. Null unless it
 * authenticates completely under one of its names.
 */
export async function summarizeBlob(
  context: VaultContext,
  location: BlobLocation,
  ciphertextBytes: number,
  onProgress: (byteCount: number) => void,
): Promise<BlobSummary | null> {
  return (
    (await summarizeFiles(context, location, ciphertextBytes, onProgress)) ??
    summarizeFiles(context, { ...location, prefersTemporary: true }, ciphertextBytes, onProgress)
  );
}
