import { runAndClose } from '../../lib/byte-io';
import { isRawMime } from '../../lib/media/metadata/raw-container';
import { DNG_MIME, readRawPreview } from '../../lib/media/raw-preview';
import type { Item, Vault } from '../../lib/vault';

/** A photo is held in memory while it is shown, because it must authenticate as a whole first. */
export const MAX_PHOTO_BYTES = 128_000_000;

export interface ItemSource {
  readonly vault: Vault;
  readonly item: Item;
  readonly signal?: AbortSignal;
  /** Prefers a RAW file that the platform can develop, which takes seconds, to its preview. */
  readonly isFullSize?: boolean;
}

export interface EncodedImage {
  readonly bytes: Uint8Array;
  readonly mime: string;
}

/** A photo's content or, for a RAW file, only its embedded JPEG. Null above `MAX_PHOTO_BYTES`. */
export async function readPhoto({
  vault,
  item,
  signal,
  isFullSize,
}: ItemSource): Promise<EncodedImage | null> {
  const { mime } = item;
  if (isRawMime(mime) && !(isFullSize && mime === DNG_MIME)) {
    const bytes = await runAndClose(await vault.openItem(item), (reader) =>
      readRawPreview(reader, mime),
    );
    if (bytes) return { bytes, mime: 'image/jpeg' };
  }
  if (item.sizeBytes > MAX_PHOTO_BYTES) return null;
  return { bytes: await vault.readItem(item, { signal }), mime };
}
