import * as z from 'zod';
import { isValidCapturedAt } from './date-time';
import { ITEM_KINDS, MAX_ITEM_NAME_LENGTH, type Derivation } from './entities';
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
const EDITABLE = { isEditable: true } as const;
const OPTIONAL_EDITABLE = { ...EDITABLE, defaultValue: null } as const;
const FLAG_FIELD = defineField('dictionary', z.boolean(), { ...EDITABLE, defaultValue: false });
const MEASUREMENT_FIELD = defineField('uint32', uint32Schema.nullable(), OPTIONAL_EDITABLE);
const PACK_RANGE_FIELD = defineField('uint32', uint32Schema, { defaultValue: 0 });

/** Known before an item's content is written, and so also stored in its blob's descriptor. */
export const ITEM_METADATA_FIELDS = {
  kind: defineField('dictionary', z.enum(ITEM_KINDS), EDITABLE),
  name: defineField('text', createTextSchema(MAX_ITEM_NAME_LENGTH), EDITABLE),
  mime: defineField('dictionary', z.string().min(1).max(255), EDITABLE),
  /** `YYYY-MM-DDTHH:mm:ss`, then `±HH:mm` if the offset is known, or `Z` if only UTC is. */
  capturedAt: defineField(
    'text',
    z.string().refine(isValidCapturedAt, 'capturedAt is not a valid date').nullable(),
    OPTIONAL_EDITABLE,
  ),
  /** Displayed size, after orientation. */
  width: MEASUREMENT_FIELD,
  height: MEASUREMENT_FIELD,
  durationMs: MEASUREMENT_FIELD,
  /** May refer to an item that has since been deleted. */
  derivedFromId: { ...REFERENCE_FIELD, ...EDITABLE },
  derivation: defineField('dictionary', derivationSchema.nullable(), OPTIONAL_EDITABLE),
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
};

export const ITEM_FIELDS = {
  id: ID_FIELD,
  blobId: defineField('dictionary', idSchema),
  ...ITEM_METADATA_FIELDS,
  ...PACK_REFERENCE_FIELDS,
  folderId: { ...REFERENCE_FIELD, ...EDITABLE },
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
  isFavorite: FLAG_FIELD,
  isDocument: FLAG_FIELD,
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
