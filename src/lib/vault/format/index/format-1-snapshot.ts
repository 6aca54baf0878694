import type { RandomAccessReader } from '../../../../ports/byte-io';
import { VaultError } from '../../model/vault-error';
import { readUint32, splitLengthPrefixed } from '../bytes';
import type { VaultContext } from '../vault-context';
import type { SnapshotStart, StoredSnapshot } from './slot-head';
import { decodeAuthenticData, FIRST_RECORD_OFFSET, readRecord } from './slot-record';

/** Segment index, segment count, delta offset and generation. */
const SEGMENT_PREFIX_BYTES = 16;

/** Format 1 has no root: its segments are records, back to back. Null if the first is not authentic. */
export async function openFormat1Snapshot(
  context: VaultContext,
  headFile: RandomAccessReader,
  snapshotId: Uint8Array,
): Promise<StoredSnapshot | null> {
  const position = { keyId: context.vaultId, snapshotId, offset: FIRST_RECORD_OFFSET };
  const firstRecord = await readRecord(context, headFile, position);
  if (!firstRecord || firstRecord.plaintext.length < SEGMENT_PREFIX_BYTES) return null;
  const { plaintext } = firstRecord;
  const segmentCount = readUint32(plaintext, 4);

  function decodeStart(): SnapshotStart {
    const [json, bytes] = splitLengthPrefixed(plaintext.subarray(SEGMENT_PREFIX_BYTES));
    return {
      document: JSON.parse(context.sodium.decodeUtf8(json)),
      arraySegments: {},
      sortedItemCount: 0,
      newestItems: { bytes },
      hasMoreTables: segmentCount > 1,
    };
  }

  return {
    compatibility: { minReaderVersion: 1, minWriterVersion: 1 },
    generation: readUint32(plaintext, 12),
    firstDelta: { ...position, offset: readUint32(plaintext, 8) },
    async readSegments([file], visitor) {
      const visitTable = visitor(decodeAuthenticData(decodeStart));
      let offset = position.offset + firstRecord.bytes.length;
      for (let segmentIndex = 1; segmentIndex < segmentCount; segmentIndex++) {
        const record = await readRecord(context, file!, { ...position, offset });
        if (!record) throw new VaultError('indexDamaged', `segment at ${offset} is not authentic`);
        await visitTable({ bytes: record.plaintext.subarray(SEGMENT_PREFIX_BYTES) });
        offset += record.bytes.length;
      }
    },
  };
}
