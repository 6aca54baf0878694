import * as z from 'zod';
import {
  MAX_FOLDER_NAME_LENGTH,
  MAX_PERSON_NAME_LENGTH,
  MAX_VAULT_NAME_LENGTH,
  type BackupRecord,
  type VerifyErrorCode,
} from './entities';
import { createTextSchema, idSchema, uint32Schema, utcDateTimeSchema } from './field';

// Objects are loose, so that members written by a later release are preserved.

/** Format 1 stored `verifyError` as one of these sentences. */
const FORMAT_1_VERIFY_ERRORS: readonly (readonly [RegExp, VerifyErrorCode])[] = [
  [/^(\d[\d,]*) items? could not be read/, 'damagedItems'],
  [/^The file "(.+)" in the backup is damaged/, 'damagedFile'],
  [/^The list of items in the backup is damaged/, 'damagedIndex'],
  [/^The list of items was damaged/, 'rebuiltIndex'],
  [/^The backup does not open/, 'unopenable'],
  [/^This backup became the vault/, 'promoted'],
];

function convertVerifyError(record: BackupRecord): BackupRecord {
  const text = record.verifyError ?? '';
  const sentence = FORMAT_1_VERIFY_ERRORS.find(([candidate]) => candidate.test(text));
  if (!sentence) return record;
  const [pattern, verifyError] = sentence;
  const detail = pattern.exec(text)?.[1] ?? '';
  return {
    ...record,
    verifyError,
    ...(verifyError === 'damagedItems' && { damagedItemCount: Number(detail.replace(/,/g, '')) }),
    ...(verifyError === 'damagedFile' && { damagedFileName: detail }),
  };
}

const ids = z.array(idSchema);
const blobAddress = z.looseObject({ blobId: idSchema, directoryIndex: uint32Schema });

const destinationSchema = z.looseObject({
  id: idSchema,
  target: z.enum(['drive', 'file']),
  location: z.looseObject({
    uri: z.string(),
    label: z.string(),
    kind: z.string(),
    volumeId: z.string().nullable(),
    isVaultDevice: z.boolean().optional(),
  }),
  name: z.string().nullable(),
  backupId: idSchema.nullable(),
  itemCount: uint32Schema,
  verifiedAt: utcDateTimeSchema.nullable(),
  verifyError: z.string().nullable(),
  endSequence: uint32Schema,
  missingItemIds: ids,
  pendingCheck: z.looseObject({ endSequence: uint32Schema, itemCount: uint32Schema }).nullable(),
});

export const storedChangesSchema = z.array(z.looseObject({ type: z.string() }));

/** The members of the index that are stored as JSON. The first screen waits for all of them. */
export const documentSchema = z.looseObject({
  properties: z.looseObject({
    name: createTextSchema(MAX_VAULT_NAME_LENGTH),
    isBackup: z.boolean(),
    lastBackupId: idSchema.nullable(),
    overflowDirectoryIds: ids,
    cleanDirectoryCount: uint32Schema,
    retainedBlobIds: ids.optional(),
    clockReadings: z.array(utcDateTimeSchema).optional(),
    lastBlobSequence: uint32Schema.optional(),
    lineageId: idSchema.optional(),
    destinations: z.array(destinationSchema).optional(),
  }),
  folders: z.array(
    z.looseObject({
      id: idSchema,
      name: createTextSchema(MAX_FOLDER_NAME_LENGTH),
      parentId: idSchema.nullable(),
      createdAt: utcDateTimeSchema,
    }),
  ),
  persons: z.array(z.looseObject({ id: idSchema, name: createTextSchema(MAX_PERSON_NAME_LENGTH) })),
  backups: z.array(
    z
      .looseObject({
        id: idSchema,
        target: z.enum(['drive', 'file']),
        createdAt: utcDateTimeSchema,
        itemCount: uint32Schema,
        verified: z.boolean(),
        verifyError: z.string().nullable(),
        damagedItemCount: uint32Schema.optional(),
        damagedFileName: z.string().optional(),
        isUnrecorded: z.boolean().optional(),
      })
      .transform(convertVerifyError),
  ),
  tombstones: z.array(
    blobAddress.extend({ partCount: z.int().min(1).max(65_536), deletedAt: utcDateTimeSchema }),
  ),
  stalePacks: z.array(blobAddress),
  deferredChanges: storedChangesSchema.default([]),
});
