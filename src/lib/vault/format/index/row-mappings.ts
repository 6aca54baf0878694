import type { FaceTag, Item, StoredItem } from '../../model/entities';
import { REFERENCE_FIELD, type Fields } from '../../model/field';
import { ITEM_FIELDS } from '../../model/item-fields';
import { getTimelineMs } from '../../model/item-order';
import type { Row } from '../../model/tables';
import { CONTENT_HASH_BYTES } from '../crypto/content-hasher';

type Columns<Members> = { readonly [Name in keyof Members]: ArrayLike<Members[Name]> };

/** For a table whose rows are not simply one member per column. A new table needs none. */
export interface RowMapping<TableRow extends Row = Row, Members = Record<string, unknown>> {
  /** Columns that are stored differently from their declared field. */
  readonly storedFields: Fields;
  /** Columns whose value is not the row's member of the same name. */
  readonly getters: { readonly [Name in keyof Members]?: (row: TableRow) => Members[Name] };
  /** Members that have no column. */
  readonly derivedMembers: readonly string[];
  /** A column that this leaves out is then assigned by name. */
  createRows(columns: Columns<Members>, rowCount: number): Partial<TableRow>[];
}

/** A null `blobId` equals `id`. */
type ItemColumns = Omit<StoredItem, 'blobId'> & { blobId: string | null };

const ITEM_MAPPING: RowMapping<Item, ItemColumns> = {
  storedFields: {
    blobId: REFERENCE_FIELD,
    contentHash: { ...ITEM_FIELDS.contentHash, defaultValue: '00'.repeat(CONTENT_HASH_BYTES) },
  },
  getters: { blobId: (item) => (item.blobId === item.id ? null : item.blobId) },
  derivedMembers: ['timelineMs'],

  // One object literal per row is several times faster than assigning by column name.
  createRows(columns, rowCount) {
    const { id, blobId, kind, name, mime, capturedAt, width, height, durationMs } = columns;
    const { derivedFromId, derivation, thumbBlobId, packDirectoryIndex, thumbOffset } = columns;
    const { thumbLength, seekTableOffset, seekTableLength, folderId, addedAt, sizeBytes } = columns;
    const { contentHash, perceptualHash, isFavorite, isDocument, isFaceScanned } = columns;
    const { deletedAt, blobDirectoryIndex, contentOffset, blobSequence } = columns;
    const { fileModifiedAt, caption, keywords, latitude, longitude, pageCount } = columns;
    const { hasEmbeddedVideo, contentIdentifier, metadataVersion, isPinned, expiresOn } = columns;
    const { lastPageIndex, albumIds, motionVideoId, detectedCapturedAt, rotation } = columns;
    const { textState, textOffset, textLength } = columns;
    const items = new Array<Partial<Item>>(rowCount);
    for (let row = 0; row < rowCount; row++) {
      const timelineMs = getTimelineMs(capturedAt[row] as string | null, addedAt[row]!);
      if (Number.isNaN(timelineMs)) throw new RangeError(`item ${id[row]} has an invalid date`);
      items[row] = {
        id: id[row],
        blobId: blobId[row] ?? id[row],
        kind: kind[row],
        name: name[row],
        mime: mime[row],
        capturedAt: capturedAt[row],
        width: width[row],
        height: height[row],
        durationMs: durationMs[row],
        derivedFromId: derivedFromId[row],
        derivation: derivation[row],
        thumbBlobId: thumbBlobId[row],
        packDirectoryIndex: packDirectoryIndex[row],
        thumbOffset: thumbOffset[row],
        thumbLength: thumbLength[row],
        seekTableOffset: seekTableOffset[row],
        seekTableLength: seekTableLength[row],
        textOffset: textOffset[row],
        textLength: textLength[row],
        folderId: folderId[row],
        addedAt: addedAt[row],
        sizeBytes: sizeBytes[row],
        contentHash: contentHash[row],
        perceptualHash: perceptualHash[row],
        isFavorite: isFavorite[row],
        isDocument: isDocument[row],
        isFaceScanned: isFaceScanned[row],
        deletedAt: deletedAt[row],
        blobDirectoryIndex: blobDirectoryIndex[row],
        contentOffset: contentOffset[row],
        blobSequence: blobSequence[row],
        fileModifiedAt: fileModifiedAt[row],
        caption: caption[row],
        keywords: keywords[row],
        latitude: latitude[row],
        longitude: longitude[row],
        pageCount: pageCount[row],
        hasEmbeddedVideo: hasEmbeddedVideo[row],
        contentIdentifier: contentIdentifier[row],
        metadataVersion: metadataVersion[row],
        isPinned: isPinned[row],
        expiresOn: expiresOn[row],
        textState: textState[row],
        lastPageIndex: lastPageIndex[row],
        albumIds: albumIds[row],
        motionVideoId: motionVideoId[row],
        detectedCapturedAt: detectedCapturedAt[row],
        rotation: rotation[row],
        timelineMs,
      };
    }
    return items;
  },
};

const FACE_MAPPING: RowMapping<FaceTag, Omit<FaceTag, 'box'> & FaceTag['box']> = {
  storedFields: {},
  getters: {
    x: (face) => face.box.x,
    y: (face) => face.box.y,
    w: (face) => face.box.w,
    h: (face) => face.box.h,
  },
  derivedMembers: ['box'],
  createRows: ({ id, itemId, personId, x, y, w, h }, rowCount) =>
    Array.from({ length: rowCount }, (_, row) => ({
      id: id[row],
      itemId: itemId[row],
      personId: personId[row],
      box: { x: x[row]!, y: y[row]!, w: w[row]!, h: h[row]! },
    })),
};

const PLAIN_MAPPING: RowMapping = {
  storedFields: {},
  getters: {},
  derivedMembers: [],
  createRows: (_, rowCount) => Array.from({ length: rowCount }, () => ({})),
};

const MAPPINGS = new Map<string, object>([
  ['items', ITEM_MAPPING],
  ['faces', FACE_MAPPING],
]);

export function getRowMapping(table: string): RowMapping {
  return (MAPPINGS.get(table) ?? PLAIN_MAPPING) as RowMapping;
}
