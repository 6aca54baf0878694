import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import { createContentHasher, type Item, type ItemMetadata, type Vault } from '../../lib/vault';
import type { ByteStream } from '../../ports/byte-io';
import type { SodiumApi } from '../../ports/sodium-api';
import type { ImportRequest } from './import-entry';

/** The GPS values of EXIF and XMP, and the location boxes of a video, take a few hundred bytes. */
const MAX_REDACTED_BYTES = 4096;
/**
 * A camera without a position writes only GPSVersionID, such as 2.3.0.0. A single byte is damage
 * to one of the files, which must not replace the other.
 */
const MIN_REDACTED_BYTES = 2;
/** Android does not redact these, and zeros in them can be a black mark that the user drew. */
const UNCOMPRESSED_MIMES = ['image/bmp', 'image/tiff'];
/** Android chooses what to redact by the extension. A shared file's name may have none. */
const MEDIA_NAME_PATTERN =
  /^[^.]*$|\.(?:jpe?g|hei[cf]|avif|png|webp|dng|cr2|nef|nrw|arw|rw2|orf|pef|srw|raf|mp4|m4[av]|mov|3g\w+)$/i;

class UnrelatedContentError extends Error {}

/** Whether Android may redact this content. MPEG-4 audio has the location boxes of a video. */
export function canHoldLocation({ kind, mime }: Pick<ItemMetadata, 'kind' | 'mime'>): boolean {
  return kind === 'photo' || kind === 'video' || mime === 'audio/mp4';
}

/** Android does not look inside an archive. */
export function canBeRedacted(uri: string): boolean {
  return !isArchiveEntryUri(uri);
}

/** Predicts `canHoldLocation` before anything is read. */
export function mayHoldLocations({ files = [], directories = [] }: ImportRequest): boolean {
  return (
    directories.some(({ uri }) => canBeRedacted(uri)) ||
    files.some(({ name }) => MEDIA_NAME_PATTERN.test(name))
  );
}

async function readChunk(source: ByteStream, length: number): Promise<Uint8Array> {
  const chunk = new Uint8Array(length);
  for (let offset = 0, byteCount; offset < length; offset += byteCount) {
    byteCount = await source.readBytes(chunk.subarray(offset));
    if (byteCount === 0) throw new UnrelatedContentError();
  }
  return chunk;
}

function hashChunk(sodium: SodiumApi, chunk: Uint8Array): string {
  const hasher = createContentHasher(sodium);
  hasher.updateHash(chunk);
  return hasher.finalizeHash();
}

/**
 * Android redacts a location by zeroing its bytes. Given an item and a source of one size, returns
 * which of them is a redacted copy of the other, or null if neither is.
 */
export async function findRedactedSide(
  { vault, sodium }: { readonly vault: Vault; readonly sodium: SodiumApi },
  item: Item,
  source: ByteStream,
  signal: AbortSignal | undefined,
): Promise<'item' | 'source' | null> {
  if (UNCOMPRESSED_MIMES.includes(item.mime)) return null;
  const zeroedBytes = { item: 0, source: 0 };

  async function compareChunk(itemChunk: Uint8Array): Promise<void> {
    const sourceChunk = await readChunk(source, itemChunk.length);
    // Without a JIT, two native hashes are faster than the loop.
    if (hashChunk(sodium, itemChunk) === hashChunk(sodium, sourceChunk)) return;
    for (let offset = 0; offset < itemChunk.length; offset++) {
      if (itemChunk[offset] === sourceChunk[offset]) continue;
      if (itemChunk[offset] === 0) zeroedBytes.item++;
      else if (sourceChunk[offset] === 0) zeroedBytes.source++;
      else throw new UnrelatedContentError();
    }
  }

  try {
    await vault.streamItem(item, compareChunk, { signal });
  } catch (error) {
    if (error instanceof UnrelatedContentError) return null;
    throw error;
  }
  const totalBytes = zeroedBytes.item + zeroedBytes.source;
  if (totalBytes < MIN_REDACTED_BYTES || totalBytes > MAX_REDACTED_BYTES) return null;
  if (zeroedBytes.item === 0) return 'source';
  return zeroedBytes.source === 0 ? 'item' : null;
}
