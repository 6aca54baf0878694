import * as z from 'zod';
import { isArchiveEntryUri } from '../../lib/archive/entry-uri';
import type { Item, Vault } from '../../lib/vault';
import type { SourceFile } from '../../ports/source-files';
import { SOURCE_ERROR_CODES } from './source-error';

const directorySchema = z.object({ uri: z.string(), name: z.string() });
const fileSchema = directorySchema.extend({
  sizeBytes: z.number().nullable(),
  modifiedAtMs: z.number().nullish(),
});
const listingSchema = z.object({
  files: z.array(fileSchema).readonly(),
  directories: z.array(directorySchema).readonly(),
});
const failureCodeSchema = z.enum(SOURCE_ERROR_CODES);

/**
 * For a source whose content the vault held before the import. `ask` skips it too, and leaves a
 * question for the user.
 */
const duplicatePolicySchema = z.enum(['skip', 'ask', 'allow']);

/** Links a directory to the source that it is, or becomes if the user has it remembered. */
const trackingSchema = z.object({
  sourceId: z.string(),
  /** `redacted`: the files whose copies may lack their location. */
  selection: z.enum(['all', 'new', 'redacted']),
});

export const importRequestSchema = listingSchema.partial().extend({
  folderId: z.string().nullable(),
  /** By default `allow` for `files`, and otherwise `skip`. */
  duplicatePolicy: duplicatePolicySchema.optional(),
  /** The ZIP files that hold some of `directories`. */
  archives: z
    .array(z.object({ uri: z.string(), fileCount: z.number() }))
    .readonly()
    .optional(),
  /** For a request of one directory. */
  tracking: trackingSchema.optional(),
});

/** Null for a directory that is left out. */
const scanSchema = z.union([listingSchema, z.object({ failureCode: failureCodeSchema }), z.null()]);

/** Why an item's blob is replaced. `redacted`: Android zeroed its location as it was read. */
const defectSchema = z.enum(['damaged', 'redacted']);

/** The members of an entry that change when its source is stored. */
const resultSchema = z.object({
  /**
   * `written`: the blob is on the drive and awaits its commit. `repaired`: it replaced the blob of
   * a damaged item. `skipped`: the vault already had its item. A Takeout document is never stored: it
   * is `unmatched`, or `matched` until its file is stored and then `applied`.
   */
  status: z.enum([
    'waiting',
    'importing',
    'written',
    'imported',
    'repaired',
    'skipped',
    'failed',
    'matched',
    'applied',
    'unmatched',
  ]),
  /** The item that holds the source's content. */
  itemId: z.string().optional(),
  /** The item's metadata came from only the start of an unseekable source. */
  hasPartialMetadata: z.boolean().optional(),
  /** A photo or video that was read without location access. */
  mayLackLocation: z.boolean().optional(),
  /** The source is stored, and is to be compared with the vault's items again. */
  isRecheckDue: z.boolean().optional(),
  /**
   * A pipe may be readable only once, so it is stored first and this item is compared instead.
   * The item is deleted if it repairs another.
   */
  provisionalItemId: z.string().optional(),
});

/** What another file says about a source. Values that are out of range are normalized. */
export const sidecarSchema = z
  .object({
    /** UTC */
    capturedAt: z.string().nullable(),
    caption: z.string().nullable(),
    keywords: z.array(z.string()).readonly(),
    latitude: z.number().nullable(),
    longitude: z.number().nullable(),
    isFavorite: z.boolean(),
    isDeleted: z.boolean(),
  })
  .partial();

/** A source of this import, or an item of an earlier one. */
const referenceSchema = z.object({ uri: z.string(), itemId: z.string() }).partial();

/** What an item receives once it, and its `original`, are stored. */
const linkSchema = z.object({
  target: referenceSchema,
  sidecar: sidecarSchema.optional(),
  albumName: z.string().optional(),
  original: referenceSchema.optional(),
  /** A row of `unmatchedSidecars`, which is then deleted. */
  sidecarId: z.string().optional(),
});

const entryStateSchema = resultSchema.extend({
  /** The source that this one probably repeats, as a Takeout album's copy does. */
  repeatOfUri: z.string().optional(),
  /** Of a sidecar, the file that it describes. */
  owner: referenceSchema.optional(),
  /** Of an unmatched sidecar, whose `sidecar` holds the rest. */
  sidecarTitle: z.string().optional(),
  /** Of an album's metadata. */
  albumName: z.string().optional(),
  tracking: trackingSchema.optional(),
  /** An item that the vault already had takes only what it lacks, and is never deleted. */
  sidecar: sidecarSchema.optional(),
  duplicatePolicy: duplicatePolicySchema.optional(),
  /** True for a directory that could not be listed. */
  isDirectory: z.boolean().optional(),
  /** `source.sizeBytes` dates from before a failure. */
  isSizeStale: z.boolean().optional(),
  /** A blob that is being written, and what its commit will mean. `defect` is null for a new item. */
  attempt: z
    .object({
      blobId: z.string(),
      itemId: z.string(),
      defect: defectSchema.nullable(),
      result: resultSchema,
    })
    .optional(),
  /** Size of the item, which may differ from the size that the source reported. */
  storedBytes: z.number().optional(),
  /** An entry that is stored has one if its recheck failed. */
  failureCode: failureCodeSchema.optional(),
  /** `unconfirmed`: its deletion was about to run when the process ended. */
  originalOutcome: z
    .enum(['deleted', 'unconfirmed', 'notOnPhone', 'notAllowed', 'differs', 'notInVault', 'failed'])
    .optional(),
});

/** Applying a job's changes in order to a new job restores it. */
export const importChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addRequest'), request: importRequestSchema }),
  z.object({ type: z.literal('completeDirectory'), scan: scanSchema }),
  z.object({
    type: z.literal('setEntry'),
    entryIndex: z.number(),
    sizeBytes: fileSchema.shape.sizeBytes,
    state: entryStateSchema,
  }),
  z.object({ type: z.literal('setFolder'), pathKey: z.string(), folderId: z.string() }),
  z.object({ type: z.literal('addReplacement'), defect: defectSchema, itemId: z.string() }),
  z.object({ type: z.literal('setLinks'), links: z.array(linkSchema).readonly() }),
  z.object({ type: z.literal('clearPendingFolders') }),
  z.object({ type: z.literal('retryFailures') }),
]);

export type ImportChange = z.infer<typeof importChangeSchema>;
export type ImportRequest = Readonly<z.infer<typeof importRequestSchema>>;
export type DirectoryScan = z.infer<typeof scanSchema>;
export type Tracking = z.infer<typeof trackingSchema>;
export type FileSelection = Tracking['selection'];
export type FileReference = z.infer<typeof referenceSchema>;
export type ItemLink = z.infer<typeof linkSchema>;
export type ItemDefect = z.infer<typeof defectSchema>;
export type EntryResult = Readonly<z.infer<typeof resultSchema>>;
export type ImportStatus = EntryResult['status'];
export type OriginalOutcome = NonNullable<ImportEntry['originalOutcome']>;

/** Where a source goes: the folders named by `folderPath`, below `folderId`. */
export interface ImportTarget {
  readonly folderId: string | null;
  /** Empty for a source that was picked itself, rather than found in a directory. */
  readonly folderPath: readonly string[];
  /** Absent means `skip`. */
  readonly duplicatePolicy?: z.infer<typeof duplicatePolicySchema>;
  readonly tracking?: Tracking;
}

export interface ImportEntry extends ImportTarget, Readonly<z.infer<typeof entryStateSchema>> {
  readonly source: SourceFile;
}

export function isStored({ status }: EntryResult): boolean {
  return status === 'imported' || status === 'repaired' || status === 'skipped';
}

/** Null if it is deleted. An archive cannot be deleted in part, so its own trash counts as stored. */
export function getStoredItem(vault: Vault, { itemId, sidecar, source }: ImportEntry): Item | null {
  const item = itemId ? vault.getItem(itemId) : undefined;
  const isArchivedTrash = sidecar?.isDeleted && isArchiveEntryUri(source.uri);
  return item && (!item.deletedAt || isArchivedTrash) ? item : null;
}

export function isInFlight({ status }: EntryResult): boolean {
  return status === 'importing' || status === 'written';
}

export function isPending({ status, isRecheckDue = false }: ImportEntry): boolean {
  return status === 'waiting' || isRecheckDue;
}

export function hasSizeMismatch({ source, storedBytes }: ImportEntry): boolean {
  return source.sizeBytes !== null && storedBytes !== undefined && source.sizeBytes !== storedBytes;
}
