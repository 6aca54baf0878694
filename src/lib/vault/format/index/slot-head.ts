import * as z from 'zod';
import type { RandomAccessReader } from '../../../../ports/byte-io';
import type { Compatibility } from '../../model/entities';
import { uint32Schema } from '../../model/field';
import { SLOT_FILES, type SlotFile } from '../vault-files';
import type { Extent, RecordPosition } from './slot-record';

const extentSchema = z.object({
  offset: uint32Schema,
  byteLength: uint32Schema,
  keyId: z.string(),
});

/** Every later format keeps these members of the root. */
export const compatibilitySchema = z.object({
  minReaderVersion: uint32Schema,
  minWriterVersion: uint32Schema,
});

export const rootSchema = compatibilitySchema.extend({
  generation: uint32Schema,
  manifest: extentSchema,
  deltaOffset: uint32Schema,
  deltaKeyId: z.string(),
});

export const manifestSchema = z.object({
  /** An array member lacks the leading elements that `arraySegments` hold. */
  document: z.record(z.string(), z.unknown()),
  arraySegments: z.record(z.string(), z.array(extentSchema)),
  /** A row replaces the row with the same table and id in an earlier segment. */
  tableSegments: z.array(extentSchema),
  /** Counts as the last of `tableSegments`. */
  newestItems: extentSchema,
  /** The item count when all segments were last sorted. */
  sortedItemCount: uint32Schema.default(0),
});

export type Root = z.infer<typeof rootSchema>;
export type Manifest = z.infer<typeof manifestSchema>;

export interface EncodedTable {
  readonly bytes: Uint8Array;
  /** Undefined in format 1, whose segments are never reused. */
  readonly extent?: Extent;
}

/** With the deltas, this is enough for the first screen. */
export interface SnapshotStart extends Pick<Manifest, 'arraySegments' | 'sortedItemCount'> {
  readonly document: unknown;
  readonly newestItems: EncodedTable;
  readonly hasMoreTables: boolean;
}

/** Returns the function that receives the remaining tables, in order. */
type SnapshotVisitor = (start: SnapshotStart) => (table: EncodedTable) => Promise<void> | void;

/** A slot's snapshot, in either format. */
export interface StoredSnapshot {
  readonly compatibility: Compatibility;
  readonly generation: number;
  readonly firstDelta: RecordPosition;
  /**
   * `files` are the slot's own, and optionally its mirror. Skips the tables in `skippedKeyIds`.
   * Throws `indexDamaged` if a segment is authentic in none of them.
   */
  readSegments(
    files: readonly RandomAccessReader[],
    visitor: SnapshotVisitor,
    skippedKeyIds?: ReadonlySet<string>,
  ): Promise<void>;
}

/** The first record and the deltas. The slot is valid only if its segments are authentic too. */
export interface SlotHead {
  readonly path: SlotFile;
  readonly snapshot: StoredSnapshot;
  /** The snapshot's generation plus the number of deltas. */
  readonly generation: number;
  readonly deltas: readonly Uint8Array[];
  readonly nextDelta: RecordPosition;
}

export function getOtherSlot(path: SlotFile): SlotFile {
  return path === SLOT_FILES[0] ? SLOT_FILES[1] : SLOT_FILES[0];
}
