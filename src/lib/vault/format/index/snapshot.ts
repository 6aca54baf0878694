import { addLengthPrefix, concatBytes, encodeJson } from '../bytes';
import type { VaultIndex } from '../../model/entities';
import type { VaultLimits } from '../vault-environment';
import { encodeTable } from './column-table';
import { INDEX_SCHEMA } from '../../model/index-schema';

export interface Snapshot {
  readonly generation: number;
  readonly segmentCount: number;
  readonly reserveBytes: number;
  /** Encodes on first use, so that encoding alternates with writing instead of blocking. */
  getSegment(segmentIndex: number): Uint8Array;
}

/** Editing one row can widen a dictionary column for every row of its segment. */
const COLUMN_GROWTH_BYTES_PER_ITEM = 8;

/** Space after a slot's last record, so that a full drive can still delete and compact. */
export function getReserveBytes({ items }: VaultIndex, limits: VaultLimits): number {
  return limits.reserveBytes + items.length * COLUMN_GROWTH_BYTES_PER_ITEM;
}

export function createSnapshot(index: VaultIndex, limits: VaultLimits): Snapshot {
  const {
    generation,
    compatibility,
    unknownTables,
    unknownColumns,
    items,
    faces,
    ...snapshotDocument
  } = index;
  const { firstSegmentRowCount, segmentRowCount } = limits;
  const encoders = [
    (): Uint8Array =>
      concatBytes([
        addLengthPrefix(encodeJson(snapshotDocument)),
        encodeTable(INDEX_SCHEMA, { table: 'items', rows: items.slice(0, firstSegmentRowCount) }),
      ]),
  ];
  for (let start = firstSegmentRowCount; start < items.length; start += segmentRowCount) {
    encoders.push(() =>
      encodeTable(INDEX_SCHEMA, {
        table: 'items',
        rows: items.slice(start, start + segmentRowCount),
      }),
    );
  }
  for (let start = 0; start < faces.length; start += segmentRowCount) {
    encoders.push(() =>
      encodeTable(INDEX_SCHEMA, {
        table: 'faces',
        rows: faces.slice(start, start + segmentRowCount),
      }),
    );
  }
  const segments: Uint8Array[] = [];
  return {
    generation,
    segmentCount: encoders.length,
    reserveBytes: getReserveBytes(index, limits),
    getSegment: (segmentIndex) => (segments[segmentIndex] ??= encoders[segmentIndex]!()),
  };
}
