import * as z from 'zod';
import { UUID_PATTERN } from '../format/crypto/uuid';
import { isValidCapturedAt } from './date-time';
import {
  DERIVATIONS,
  ITEM_KINDS,
  MAX_FOLDER_NAME_LENGTH,
  MAX_ITEM_NAME_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_VAULT_NAME_LENGTH,
} from './entities';
import { toStorableText } from './names';
import { NULL_UINT32 } from '../format/index/column-codecs';
import type { IndexChange } from './index-change';

// Objects are loose, so that fields written by a later release are preserved.

function createNameSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .min(1)
    .refine(
      (name) => toStorableText(name, maxLength) === name,
      `name exceeds ${maxLength} code points or contains U+0000 or a lone surrogate`,
    );
}

const id = z.string().regex(UUID_PATTERN);
const ids = z.array(id);
const uint32 = z.int().min(0).lt(NULL_UINT32);
const utcDateTime = z.iso.datetime();
const fraction = z.number().min(0).max(1);

export const itemMetadataShape = {
  kind: z.enum(ITEM_KINDS),
  name: createNameSchema(MAX_ITEM_NAME_LENGTH),
  mime: z.string().min(1).max(255),
  capturedAt: z.string().refine(isValidCapturedAt, 'capturedAt is not a valid date').nullable(),
  width: uint32.nullable(),
  height: uint32.nullable(),
  durationMs: uint32.nullable(),
  derivedFromId: id.nullable(),
  derivation: z.enum(DERIVATIONS).nullable(),
};

const packReferenceShape = {
  thumbBlobId: id.nullable(),
  packDirectoryIndex: uint32,
  thumbOffset: uint32,
  thumbLength: uint32,
  seekTableOffset: uint32,
  seekTableLength: uint32,
};

export const storedItemSchema = z.looseObject({
  ...itemMetadataShape,
  ...packReferenceShape,
  id,
  blobId: id,
  folderId: id.nullable(),
  addedAt: utcDateTime,
  sizeBytes: z.int().min(0),
  contentHash: z.string().regex(/^[0-9a-f]{64}$/),
  perceptualHash: z
    .string()
    .regex(/^[0-9a-f]{16}$/)
    .nullable(),
  isFavorite: z.boolean(),
  isDocument: z.boolean(),
  isFaceScanned: z.boolean(),
  deletedAt: utcDateTime.nullable(),
  blobDirectoryIndex: uint32,
  contentOffset: uint32,
});

const folders = z.array(
  z.looseObject({
    id,
    name: createNameSchema(MAX_FOLDER_NAME_LENGTH),
    parentId: id.nullable(),
    createdAt: utcDateTime,
  }),
);
const persons = z.array(z.looseObject({ id, name: createNameSchema(MAX_PERSON_NAME_LENGTH) }));
const faces = z.array(
  z.looseObject({
    id,
    itemId: id,
    box: z.object({ x: fraction, y: fraction, w: fraction, h: fraction }),
    personId: id.nullable(),
  }),
);
const backups = z.array(
  z.looseObject({
    id,
    target: z.enum(['drive', 'file']),
    createdAt: utcDateTime,
    itemCount: uint32,
    verified: z.boolean(),
    verifyError: z.string().nullable(),
  }),
);
const blobAddress = z.looseObject({ blobId: id, directoryIndex: uint32 });
const tombstones = z.array(
  blobAddress.extend({ partCount: z.int().min(1).max(65_536), deletedAt: utcDateTime }),
);
const properties = z.looseObject({
  name: createNameSchema(MAX_VAULT_NAME_LENGTH),
  isBackup: z.boolean(),
  lastBackupId: id.nullable(),
  overflowDirectoryIds: ids,
  cleanDirectoryCount: uint32,
  retainedBlobIds: ids.optional(),
  clockReadings: z.array(utcDateTime).optional(),
});

/** The JSON document in a snapshot's first segment: everything but items and face tags. */
export const snapshotDocumentSchema = z.looseObject({
  properties,
  folders,
  persons,
  backups,
  tombstones,
  stalePacks: z.array(blobAddress),
});

export const changesSchema: z.ZodType<IndexChange[]> = z.array(
  z.discriminatedUnion('type', [
    z.object({ type: z.literal('addItems'), items: z.array(storedItemSchema) }),
    z.object({
      type: z.literal('updateItems'),
      ids,
      patch: storedItemSchema.partial().extend({ id: z.never().optional() }),
    }),
    z.object({ type: z.literal('setPackReference'), id, reference: z.object(packReferenceShape) }),
    z.object({ type: z.literal('removeItems'), ids }),
    z.object({ type: z.literal('putFolders'), folders }),
    z.object({ type: z.literal('deleteFolder'), id }),
    z.object({ type: z.literal('putPersons'), persons }),
    z.object({ type: z.literal('deletePerson'), id, replacementId: id.nullable() }),
    z.object({ type: z.literal('putFaces'), faces }),
    z.object({ type: z.literal('deleteFaces'), ids }),
    z.object({ type: z.literal('putBackups'), backups }),
    z.object({ type: z.literal('updateProperties'), patch: properties.partial() }),
    z.object({ type: z.literal('addTombstones'), tombstones }),
    z.object({ type: z.literal('removeTombstones'), blobIds: ids }),
  ]),
);
