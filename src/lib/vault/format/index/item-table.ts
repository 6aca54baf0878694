import * as z from 'zod';
import { CONTENT_HASH_BYTES } from '../crypto/content-hasher';
import type { Item, StoredItem } from '../../model/entities';
import { getTimelineMs } from '../../model/item-order';
import {
  createDictionaryCodec,
  createFloat64Codec,
  hexCodec,
  nullableTextCodec,
  nullableUint32Codec,
  textCodec,
  uint32Codec,
} from './column-codecs';
import type { TableDefinition } from './column-table';
import { storedItemSchema } from '../../model/schemas';

/** A null `blobId` equals `id`. */
type ItemRow = Omit<StoredItem, 'blobId'> & { blobId: string | null };

const { shape } = storedItemSchema;
// The UUID syntax is checked when an id becomes part of a path.
const referenceCodec = createDictionaryCodec(z.string().nullable());
const booleanCodec = createDictionaryCodec(z.boolean());
const directoryIndexCodec = createDictionaryCodec(shape.blobDirectoryIndex);

export const ITEM_TABLE: TableDefinition<Item, ItemRow> = {
  name: 'items',
  codecs: {
    id: textCodec,
    blobId: referenceCodec,
    kind: createDictionaryCodec(shape.kind),
    name: textCodec,
    folderId: referenceCodec,
    capturedAt: nullableTextCodec,
    addedAt: textCodec,
    sizeBytes: createFloat64Codec(0, Number.MAX_SAFE_INTEGER),
    mime: createDictionaryCodec(shape.mime),
    width: nullableUint32Codec,
    height: nullableUint32Codec,
    durationMs: nullableUint32Codec,
    contentHash: hexCodec,
    perceptualHash: nullableTextCodec,
    derivedFromId: referenceCodec,
    derivation: createDictionaryCodec(shape.derivation),
    isFavorite: booleanCodec,
    isDocument: booleanCodec,
    isFaceScanned: booleanCodec,
    deletedAt: createDictionaryCodec(shape.deletedAt),
    blobDirectoryIndex: directoryIndexCodec,
    contentOffset: uint32Codec,
    thumbBlobId: referenceCodec,
    packDirectoryIndex: directoryIndexCodec,
    thumbOffset: uint32Codec,
    thumbLength: uint32Codec,
    seekTableOffset: uint32Codec,
    seekTableLength: uint32Codec,
  },
  getters: { blobId: (item) => (item.blobId === item.id ? null : item.blobId) },
  knownFields: [...Object.keys(shape), 'timelineMs'],

  // One object literal per row is several times faster than assigning by column name.
  createEntities(columns, rowCount) {
    if (rowCount > 0 && columns.contentHash[0]!.length !== 2 * CONTENT_HASH_BYTES) {
      throw new RangeError(`contentHash column is not ${CONTENT_HASH_BYTES} bytes wide`);
    }
    const items: Item[] = [];
    for (let row = 0; row < rowCount; row++) {
      const id = columns.id[row]!;
      const capturedAt = columns.capturedAt[row] as string | null;
      const addedAt = columns.addedAt[row]!;
      const timelineMs = getTimelineMs(capturedAt, addedAt);
      if (Number.isNaN(timelineMs)) throw new RangeError(`item ${id} has an invalid date`);
      items.push({
        id,
        blobId: columns.blobId[row] ?? id,
        kind: columns.kind[row]!,
        name: columns.name[row]!,
        folderId: columns.folderId[row]!,
        capturedAt,
        addedAt,
        sizeBytes: columns.sizeBytes[row]!,
        mime: columns.mime[row]!,
        width: columns.width[row]!,
        height: columns.height[row]!,
        durationMs: columns.durationMs[row]!,
        contentHash: columns.contentHash[row]!,
        perceptualHash: columns.perceptualHash[row]!,
        derivedFromId: columns.derivedFromId[row]!,
        derivation: columns.derivation[row]!,
        isFavorite: columns.isFavorite[row]!,
        isDocument: columns.isDocument[row]!,
        isFaceScanned: columns.isFaceScanned[row]!,
        deletedAt: columns.deletedAt[row]!,
        blobDirectoryIndex: columns.blobDirectoryIndex[row]!,
        contentOffset: columns.contentOffset[row]!,
        thumbBlobId: columns.thumbBlobId[row]!,
        packDirectoryIndex: columns.packDirectoryIndex[row]!,
        thumbOffset: columns.thumbOffset[row]!,
        thumbLength: columns.thumbLength[row]!,
        seekTableOffset: columns.seekTableOffset[row]!,
        seekTableLength: columns.seekTableLength[row]!,
        timelineMs,
      });
    }
    return items;
  },
};
