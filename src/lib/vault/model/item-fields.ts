import * as z from 'zod';
import { isValidCapturedAt } from './date-time';
import {
  ITEM_KINDS,
  MAX_CAPTION_LENGTH,
  MAX_IDENTIFIER_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_KEYWORD_COUNT,
  MAX_KEYWORD_LENGTH,
  TEXT_STATES,
  type Derivation,
} from './entities';
import {
  createTextSchema,
  defineField,
  getDefaults,
  ID_FIELD,
  idSchema,
  REFERENCE_FIELD,
  uint32Schema,
  utcDateTimeSchema,
} from './field';

// The one declaration of each item field. A new field needs a `defaultValue`.

const derivationSchema: z.ZodType<Derivation> = z.string().regex(/^\w{1,40}$/);
const keywordsSchema: z.ZodType<readonly string[]> = z
  .array(createTextSchema(MAX_KEYWORD_LENGTH))
  .max(MAX_KEYWORD_COUNT);
const albumIdsSchema: z.ZodType<readonly string[]> = z.array(idSchema);
const EDITABLE = { isEditable: true } as const;
const OPTIONAL_EDITABLE = { ...EDITABLE, defaultValue: null } as const;
const EDITABLE_LIST = {
  ...EDITABLE,
  defaultValue: [],
  columnSchema: z.custom<readonly string[]>(Array.isArray),
} as const;
const CAPTURE_DATE_FIELD = defineField(
  'text',
  z.string().refine(isValidCapturedAt, 'capturedAt is not a valid date').nullable(),
  OPTIONAL_EDITABLE,
);
const FLAG_FIELD = defineField('dictionary', z.boolean(), { ...EDITABLE, defaultValue: false });
const MEASUREMENT_FIELD = defineField('uint32', uint32Schema.nullable(), OPTIONAL_EDITABLE);
const PACK_RANGE_FIELD = defineField('uint32', uint32Schema, { defaultValue: 0 });

/** Known before an item's content is written, and so also stored in its blob's descriptor. */
export const ITEM_METADATA_FIELDS = {
  kind: defineField('dictionary', z.enum(ITEM_KINDS), EDITABLE),
  name: defineField('text', createTextSchema(MAX_ITEM_NAME_LENGTH), EDITABLE),
  mime: defineField('dictionary', z.string().min(1).max(255), EDITABLE),
  /** `YYYY-MM-DDTHH:mm:ss`, then `±HH:mm` if the offset is known, or `Z` if only UTC is. */
  capturedAt: CAPTURE_DATE_FIELD,
  /** Displayed size, after orientation. */
  width: MEASUREMENT_FIELD,
  height: MEASUREMENT_FIELD,
  durationMs: MEASUREMENT_FIELD,
  /** May refer to an item that has since been deleted. */
  derivedFromId: { ...REFERENCE_FIELD, ...EDITABLE },
  derivation: defineField('dictionary', derivationSchema.nullable(), OPTIONAL_EDITABLE),
};

/** Raise it when files yield more metadata: stored items are then read again. */
export const METADATA_VERSION = 1;

/** What a file or its source says about the content. A descriptor holds those that are set. */
export const ITEM_DETAIL_FIELDS = {
  /** UTC modification time of the imported file. */
  fileModifiedAt: defineField('text', utcDateTimeSchema.nullable(), OPTIONAL_EDITABLE),
  /** A paper's note is its caption. */
  caption: defineField('text', createTextSchema(MAX_CAPTION_LENGTH).nullable(), OPTIONAL_EDITABLE),
  keywords: defineField('dictionary', keywordsSchema, EDITABLE_LIST),
  latitude: defineField('float64', z.number().min(-90).max(90).nullable(), OPTIONAL_EDITABLE),
  longitude: defineField('float64', z.number().min(-180).max(180).nullable(), OPTIONAL_EDITABLE),
  isFavorite: FLAG_FIELD,
  isDocument: FLAG_FIELD,
  pageCount: defineField('dictionary', uint32Schema.nullable(), OPTIONAL_EDITABLE),
  /** The photo's own file ends with a video. */
  hasEmbeddedVideo: FLAG_FIELD,
  /** Apple's identifier, which the photo and the video of a live pair share. */
  contentIdentifier: defineField(
    'text',
    createTextSchema(MAX_IDENTIFIER_LENGTH).nullable(),
    OPTIONAL_EDITABLE,
  ),
  /** The `METADATA_VERSION` with which the content was last read. */
  metadataVersion: defineField('dictionary', uint32Schema, { ...EDITABLE, defaultValue: 0 }),
};

const PAPER_FIELDS = {
  isPinned: FLAG_FIELD,
  /** `YYYY-MM-DD` */
  expiresOn: defineField('dictionary', z.iso.date().nullable(), OPTIONAL_EDITABLE),
  /** The result of reading the text inside. Null until that is tried. */
  textState: defineField('dictionary', z.enum(TEXT_STATES).nullable(), OPTIONAL_EDITABLE),
  /** The page that was last shown. */
  lastPageIndex: defineField('dictionary', uint32Schema, { ...EDITABLE, defaultValue: 0 }),
};

/** Byte ranges of an item's derived data within one pack. A length of 0 means absent. */
export const PACK_REFERENCE_FIELDS = {
  /** Id of the pack. */
  thumbBlobId: REFERENCE_FIELD,
  packDirectoryIndex: defineField('dictionary', uint32Schema, { defaultValue: 0 }),
  thumbOffset: PACK_RANGE_FIELD,
  thumbLength: PACK_RANGE_FIELD,
  seekTableOffset: PACK_RANGE_FIELD,
  seekTableLength: PACK_RANGE_FIELD,
  textOffset: PACK_RANGE_FIELD,
  textLength: PACK_RANGE_FIELD,
};

export const ITEM_FIELDS = {
  id: ID_FIELD,
  blobId: defineField('dictionary', idSchema),
  ...ITEM_METADATA_FIELDS,
  ...ITEM_DETAIL_FIELDS,
  ...PAPER_FIELDS,
  ...PACK_REFERENCE_FIELDS,
  folderId: { ...REFERENCE_FIELD, ...EDITABLE },
  /** An id that names no album is ignored. */
  albumIds: defineField('dictionary', albumIdsSchema, EDITABLE_LIST),
  /** The video of a live photo. See `getMotionVideo`. */
  motionVideoId: { ...REFERENCE_FIELD, ...EDITABLE },
  /** A `capturedAt` that was worked out after the import, and so is not the user's edit. */
  detectedCapturedAt: CAPTURE_DATE_FIELD,
  /** Clockwise degrees by which the upright content is turned for display. */
  rotation: defineField('dictionary', z.literal([0, 90, 180, 270]), {
    ...EDITABLE,
    defaultValue: 0,
  }),
  /** `YYYY-MM-DDTHH:mm:ssZ` */
  addedAt: defineField('text', utcDateTimeSchema),
  sizeBytes: defineField('float64', z.int().min(0)),
  /** BLAKE2b-256 of the content. */
  contentHash: defineField('hex', z.string().regex(/^[0-9a-f]{64}$/)),
  perceptualHash: defineField(
    'text',
    z.nullable(z.string().regex(/^[0-9a-f]{16}$/)),
    OPTIONAL_EDITABLE,
  ),
  isFaceScanned: FLAG_FIELD,
  /** UTC time at which the item moved to Recently deleted. */
  deletedAt: defineField('dictionary', utcDateTimeSchema.nullable(), OPTIONAL_EDITABLE),
  blobDirectoryIndex: defineField('dictionary', uint32Schema),
  /** Offset of the content in the blob's plaintext, after the descriptor. */
  contentOffset: defineField('uint32', uint32Schema),
  /** `lastBlobSequence` of the commit that stored this content. Unlike `addedAt`, it needs no clock. */
  blobSequence: defineField('dictionary', uint32Schema, { defaultValue: 0 }),
};

export const ITEM_DEFAULTS = getDefaults(ITEM_FIELDS);
