import * as z from 'zod';
import type { RandomAccessReader } from '../../../../ports/byte-io';
import { throwIfAborted } from '../../../abort';
import { readByteRange, runAndClose } from '../../../byte-io';
import { catchVaultError, VaultError } from '../../model/vault-error';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, type SlotFile } from '../vault-files';
import { openFormat1Snapshot } from './format-1-snapshot';
import {
  compatibilitySchema,
  manifestSchema,
  rootSchema,
  type EncodedTable,
  type SlotHead,
  type StoredSnapshot,
} from './slot-head';
import {
  decodeAuthenticData,
  FIRST_RECORD_OFFSET,
  getNextDeltaPosition,
  readRecord,
  readSegment,
  ROOT_KEY_ID,
  SNAPSHOT_ID_BYTES,
  SNAPSHOT_ID_OFFSET,
  type Extent,
} from './slot-record';

const arraySchema = z.array(z.unknown());

/** Null if the slot has no authentic root. */
async function openSnapshot(
  context: VaultContext,
  headFile: RandomAccessReader,
  snapshotId: Uint8Array,
): Promise<StoredSnapshot | null> {
  const parseJson = <Value>(schema: z.ZodType<Value>, bytes: Uint8Array): Value =>
    decodeAuthenticData(() => schema.parse(JSON.parse(context.sodium.decodeUtf8(bytes))));

  const position = { keyId: ROOT_KEY_ID, snapshotId, offset: FIRST_RECORD_OFFSET };
  const record = await readRecord(context, headFile, position);
  if (!record) return null;
  const compatibility = parseJson(compatibilitySchema, record.plaintext);
  const { minReaderVersion } = compatibility;
  if (minReaderVersion > context.indexSchema.version) {
    throw new VaultError('unsupportedVersion', `minReaderVersion is ${minReaderVersion}`);
  }
  const root = parseJson(rootSchema, record.plaintext);

  return {
    compatibility,
    generation: root.generation,
    firstDelta: { keyId: root.deltaKeyId, snapshotId, offset: root.deltaOffset },
    async readSegments(files, visitor, skippedKeyIds) {
      const manifest = parseJson(manifestSchema, await readSegment(context, files, root.manifest));
      const { arraySegments, tableSegments, newestItems } = manifest;
      for (const [member, extents] of Object.entries(arraySegments)) {
        const parts: unknown[] = [];
        for (const extent of extents) {
          parts.push(parseJson(arraySchema, await readSegment(context, files, extent)));
        }
        manifest.document[member] = [...parts, manifest.document[member]].flat();
      }
      const visitTable = visitor({
        document: manifest.document,
        arraySegments,
        sortedItemCount: manifest.sortedItemCount,
        newestItems: { bytes: await readSegment(context, files, newestItems), extent: newestItems },
        hasMoreTables: tableSegments.length > 0,
      });
      const extents = tableSegments.filter(({ keyId }) => !skippedKeyIds?.has(keyId));
      const readTable = async (extent?: Extent): Promise<EncodedTable | undefined> =>
        extent && { bytes: await readSegment(context, files, extent), extent };
      // The drive reads the next table while this one is decoded.
      for (let index = 1, table = await readTable(extents[0]); table; index++) {
        const reading = readTable(extents[index]);
        const settling = Promise.allSettled([reading]);
        try {
          await visitTable(table);
        } finally {
          await settling;
        }
        table = await reading;
      }
    },
  };
}

async function readHead(
  context: VaultContext,
  path: SlotFile,
  file: RandomAccessReader,
): Promise<SlotHead | null> {
  const snapshotId = await readByteRange(file, SNAPSHOT_ID_OFFSET, SNAPSHOT_ID_BYTES);
  const snapshot =
    (await openSnapshot(context, file, snapshotId)) ??
    (await openFormat1Snapshot(context, file, snapshotId));
  if (!snapshot) return null;

  const deltas: Uint8Array[] = [];
  let nextDelta = snapshot.firstDelta;
  for (let delta; (delta = await readRecord(context, file, nextDelta));) {
    deltas.push(delta.plaintext);
    nextDelta = getNextDeltaPosition(nextDelta, delta.bytes);
  }
  return { path, snapshot, generation: snapshot.generation + deltas.length, deltas, nextDelta };
}

async function runWithSlot<Result>(
  { storage }: VaultContext,
  path: SlotFile,
  bypassCache: boolean,
  task: (file: RandomAccessReader) => Promise<Result>,
): Promise<Result | null> {
  const file = await ignoreStorageError(storage.readFile(path, { bypassCache }), 'notFound');
  return file && runAndClose(file, task);
}

/** Returns null if the slot is missing or its first record is not authentic. */
export function readSlotHead(context: VaultContext, path: SlotFile): Promise<SlotHead | null> {
  return runWithSlot(context, path, false, (file) => readHead(context, path, file));
}

/**
 * Authenticates a slot as the device has it, and checks that it holds `generation`. Skips the
 * tables in `verifiedKeyIds`, and adds those that it authenticates.
 */
export async function verifySlot(
  context: VaultContext,
  path: SlotFile,
  generation: number,
  verifiedKeyIds = new Set<string>(),
  signal?: AbortSignal,
): Promise<boolean> {
  const reading = runWithSlot(context, path, true, async (file) => {
    const head = await readHead(context, path, file);
    if (head?.generation !== generation) return false;
    await head.snapshot.readSegments(
      [file],
      () =>
        ({ extent }) => {
          throwIfAborted(signal);
          if (extent) verifiedKeyIds.add(extent.keyId);
        },
      verifiedKeyIds,
    );
    return true;
  });
  return (await catchVaultError(reading, 'indexDamaged', false)) === true;
}
