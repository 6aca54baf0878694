import { readByteRange, runAndClose } from '../../../byte-io';
import { concatBytes, encodeUtf8 } from '../bytes';
import { MESSAGE_OVERHEAD_BYTES } from '../crypto/key-ring';
import { createRandomBytes } from '../crypto/uuid';
import type { PackReference } from '../../model/entities';
import type { VaultContext } from '../vault-context';
import { getDefaults } from '../../model/field';
import { PACK_REFERENCE_FIELDS } from '../../model/item-fields';
import { catchVaultError } from '../../model/vault-error';
import { getBlobPath, ignoreStorageError } from '../vault-files';
import { openBlobFile, publishBlobFiles, type BlobLocation } from './blob-files';
import { getPaddedLength } from './blob-layout';

const MAX_PACK_BYTES = 1024 * 1024;
export const PACK_CAPACITY_BYTES = MAX_PACK_BYTES - MESSAGE_OVERHEAD_BYTES;
/** Leaves room in one pack for the item's thumbnail and seek table. */
export const MAX_TEXT_BYTES = 750 * 1024;
const MARKER_DATA = 'pack';

/** The derived data of the item whose blob is `blobId`. */
export interface PackEntry {
  readonly blobId: string;
  readonly thumbnail: Uint8Array | null;
  readonly seekTable: Uint8Array | null;
  readonly text?: Uint8Array | null;
}

const RANGE_MEMBERS = {
  thumbnail: ['thumbOffset', 'thumbLength'],
  seekTable: ['seekTableOffset', 'seekTableLength'],
  text: ['textOffset', 'textLength'],
} as const;

export type PackField = keyof typeof RANGE_MEMBERS;
export type PackRanges = Omit<PackReference, 'thumbBlobId' | 'packDirectoryIndex'>;

export const NO_PACK_REFERENCE: PackReference = getDefaults(PACK_REFERENCE_FIELDS);

/** The least size of a pack that holds the item's thumbnail and text. 0 if it has neither. */
export function getPackEndOffset(item: PackRanges): number {
  return Math.max(item.thumbOffset + item.thumbLength, item.textOffset + item.textLength);
}

export function getPackEntryBytes({ thumbnail, seekTable, text = null }: PackEntry): number {
  const getMessageBytes = (bytes: Uint8Array | null): number =>
    bytes ? MESSAGE_OVERHEAD_BYTES + bytes.length : 0;
  return getMessageBytes(thumbnail) + getMessageBytes(seekTable) + getMessageBytes(text);
}

/** Writes a synced `.bin` file. `entries` must fit in `PACK_CAPACITY_BYTES`. */
export async function writePack(
  context: VaultContext,
  { directoryPath, blobId: packId }: BlobLocation,
  entries: readonly PackEntry[],
): Promise<PackRanges[]> {
  const { keys, storage, sodium } = context;
  const messages: Uint8Array[] = [];
  let packBytes = 0;
  function appendMessage(plaintext: Uint8Array | null, additionalData: string): [number, number] {
    if (!plaintext) return [0, 0];
    const message = keys.encryptMessage(
      { purpose: 'pack', id: packId },
      plaintext,
      encodeUtf8(additionalData),
    );
    messages.push(message);
    packBytes += message.length;
    return [packBytes - message.length, message.length];
  }

  appendMessage(new Uint8Array(), MARKER_DATA);
  const previewRanges = entries.map(({ blobId, thumbnail, seekTable }) => {
    const [thumbOffset, thumbLength] = appendMessage(thumbnail, `thumbnail/${blobId}`);
    const [seekTableOffset, seekTableLength] = appendMessage(seekTable, `seekTable/${blobId}`);
    return { thumbOffset, thumbLength, seekTableOffset, seekTableLength };
  });
  // Texts come last, so that one read of several thumbnails spans none.
  const ranges = entries.map(({ blobId, text = null }, index) => {
    const [textOffset, textLength] = appendMessage(text, `text/${blobId}`);
    return { ...previewRanges[index]!, textOffset, textLength };
  });
  messages.push(createRandomBytes(sodium, getPaddedLength(packBytes) - packBytes));

  const tempPath = getBlobPath(directoryPath, packId, 'tmp');
  try {
    await runAndClose(await storage.writeTempFile(tempPath), async (file) => {
      await file.writeRange(0, concatBytes(messages));
      await file.syncFile();
    });
  } catch (error) {
    await ignoreStorageError(storage.deleteFile(tempPath));
    throw error;
  }
  await publishBlobFiles(context, directoryPath, [packId]);
  return ranges;
}

/** Empty if the pack is missing. */
function readPackRange(
  context: VaultContext,
  location: BlobLocation,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const reading = openBlobFile(context, location, offset + length).then((file) =>
    runAndClose(file, () => readByteRange(file, offset, Math.min(length, MAX_PACK_BYTES))),
  );
  return catchVaultError(reading, 'blobDamaged', new Uint8Array());
}

export async function isPack(context: VaultContext, location: BlobLocation): Promise<boolean> {
  const marker = await readPackRange(context, location, 0, MESSAGE_OVERHEAD_BYTES);
  const label = { purpose: 'pack', id: location.blobId } as const;
  return context.keys.decryptMessage(label, marker, encodeUtf8(MARKER_DATA)) !== null;
}

/** Reads one field of several items with a single read. Null where absent or damaged. */
export async function readPackField(
  context: VaultContext,
  location: BlobLocation,
  items: readonly (PackRanges & { readonly blobId: string })[],
  field: PackField,
): Promise<(Uint8Array | null)[]> {
  const [offsetMember, lengthMember] = RANGE_MEMBERS[field];
  const ranges = items.map((item) => ({
    blobId: item.blobId,
    offset: item[offsetMember],
    length: item[lengthMember],
  }));
  const presentRanges = ranges.filter(({ length }) => length > 0);
  if (presentRanges.length === 0) return ranges.map(() => null);
  const startOffset = Math.min(...presentRanges.map(({ offset }) => offset));
  const endOffset = Math.max(...presentRanges.map(({ offset, length }) => offset + length));
  const bytes = await readPackRange(context, location, startOffset, endOffset - startOffset);
  return ranges.map(({ blobId, offset, length }) =>
    context.keys.decryptMessage(
      { purpose: 'pack', id: location.blobId },
      bytes.subarray(offset - startOffset).subarray(0, length),
      encodeUtf8(`${field}/${blobId}`),
    ),
  );
}
