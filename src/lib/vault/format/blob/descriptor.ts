import * as z from 'zod';
import type { SodiumApi } from '../../../../ports/sodium-api';
import { formatUtcDateTime, isValidCapturedAt } from '../../model/date-time';
import { MAX_ITEM_NAME_LENGTH, type ItemDetails, type ItemMetadata } from '../../model/entities';
import { createRowShape, NULL_UINT32, omitDefaults, utcDateTimeSchema } from '../../model/field';
import { normalizeDetails } from '../../model/item-details';
import {
  ITEM_DETAIL_FIELDS,
  ITEM_METADATA_FIELDS,
  METADATA_VERSION,
} from '../../model/item-fields';
import { toStorableText } from '../../model/names';
import { VaultError } from '../../model/vault-error';
import { encodeJson } from '../bytes';

/** What a blob says about itself, so that an index can be rebuilt without either slot. */
export interface Descriptor extends ItemMetadata, ItemDetails {
  readonly addedAt: string;
  readonly folderPath: readonly string[];
  /** Set if the blob was written to take the place of `blobId` in an existing item. */
  readonly replaces?: { readonly itemId: string; readonly blobId: string };
  /** The `lineageId` of the index that receives the item in Recently deleted. */
  readonly deletedInLineageId?: string;
}

export const MAX_DESCRIPTOR_BYTES = 64 * 1024;
const MAX_FOLDER_DEPTH = 100;
const DEFAULT_NAME = 'Untitled';

export const descriptorSchema = z.object({
  ...createRowShape(ITEM_METADATA_FIELDS),
  ...createRowShape(ITEM_DETAIL_FIELDS),
  addedAt: utcDateTimeSchema,
  folderPath: z.array(z.string()),
  replaces: z.object({ itemId: z.string(), blobId: z.string() }).optional(),
  deletedInLineageId: z.string().optional(),
});

function toUint32(value: number | null): number | null {
  const integer = Math.round(value ?? NaN);
  return integer >= 0 && integer < NULL_UINT32 ? integer : null;
}

export function encodeDescriptor(descriptor: Descriptor): Uint8Array {
  return encodeJson(omitDefaults(ITEM_DETAIL_FIELDS, descriptor));
}

/** Odd metadata in a user's file must not prevent storing it, so values are brought into range. */
export function createDescriptor(
  metadata: ItemMetadata & Partial<ItemDetails>,
  folderPath: readonly string[],
  { replaces, deletedInLineageId }: Pick<Descriptor, 'replaces' | 'deletedInLineageId'> = {},
): Descriptor {
  const { capturedAt } = metadata;
  const { data, error } = descriptorSchema.safeParse({
    metadataVersion: METADATA_VERSION,
    ...metadata,
    ...normalizeDetails(metadata),
    name: toStorableText(metadata.name, MAX_ITEM_NAME_LENGTH) || DEFAULT_NAME,
    capturedAt: capturedAt !== null && isValidCapturedAt(capturedAt) ? capturedAt : null,
    width: toUint32(metadata.width),
    height: toUint32(metadata.height),
    durationMs: toUint32(metadata.durationMs),
    addedAt: formatUtcDateTime(new Date()),
    folderPath: folderPath.slice(0, MAX_FOLDER_DEPTH),
    replaces,
    deletedInLineageId,
  });
  if (error) throw new VaultError('invalidChange', z.prettifyError(error));
  // Only a path of over 50 levels, beside the longest caption and keywords, exceeds the limit.
  while (data.folderPath.length > 0 && encodeDescriptor(data).length > MAX_DESCRIPTOR_BYTES) {
    data.folderPath.pop();
  }
  return data;
}

/**
 * `json` has authenticated, so a value that this release does not know, such as a new `kind`, is no
 * damage. It reads as its default, and the content stays available.
 */
export function decodeDescriptor(sodium: SodiumApi, json: Uint8Array): Descriptor {
  const members = JSON.parse(sodium.decodeUtf8(json)) as Record<string, unknown>;
  const { data, error } = descriptorSchema.safeParse(members);
  if (data) return data;
  const unknownNames = new Set(error.issues.map(({ path }) => path[0]));
  const knownMembers = Object.entries(members).filter(([name]) => !unknownNames.has(name));
  return descriptorSchema.parse({
    kind: 'other',
    name: DEFAULT_NAME,
    mime: 'application/octet-stream',
    addedAt: formatUtcDateTime(new Date()),
    folderPath: [],
    ...Object.fromEntries(knownMembers),
  });
}
