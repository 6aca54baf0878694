import { yieldToEventLoop } from '../../../time-slices';
import type { VaultIndex } from '../../model/entities';
import { throwIfUnwritable } from '../../model/index-schema';
import { encodeJson } from '../bytes';
import { createRandomBytes } from '../crypto/uuid';
import type { VaultContext } from '../vault-context';
import { encodeTable } from './column-table';
import type { Manifest, Root } from './slot-head';
import {
  planSortedLayout,
  type LayoutPlan,
  type SlotLayout,
  type TableSegment,
} from './slot-layout';
import {
  alignToBlock,
  createKeyId,
  encryptRecord,
  encryptSegment,
  FIRST_RECORD_OFFSET,
  ROOT_KEY_ID,
  ROOT_SECTOR_BYTES,
  SNAPSHOT_ID_BYTES,
  SNAPSHOT_ID_OFFSET,
  type Extent,
  type RecordPosition,
} from './slot-record';

/** Fixed by the format, so that a writer can tell which elements a stored segment holds. */
const ARRAY_SEGMENT_LENGTH = 128;
/** Encoding this much takes a few milliseconds without a JIT. */
const BYTES_PER_TASK = 64 * 1024;

interface SlotWrite {
  readonly offset: number;
  readonly bytes: Uint8Array;
}

/** The writes that give a slot a new snapshot. They are the same for both slots. */
export interface EncodedSnapshot {
  readonly layout: SlotLayout;
  readonly segmentWrites: readonly SlotWrite[];
  readonly rootWrite: SlotWrite;
  /** The end of the last segment. */
  readonly endOffset: number;
  readonly firstDelta: RecordPosition;
}

/** Encrypts segments, and assigns each the first gap in the slot that it fits. */
class SegmentAllocator {
  readonly writes: SlotWrite[] = [];
  /** Sorted by offset. */
  private readonly usedRanges: Omit<Extent, 'keyId'>[];
  private taskBytes = 0;

  constructor(
    private readonly context: VaultContext,
    keptExtents: readonly Extent[],
    private readonly endTask: () => Promise<unknown>,
  ) {
    const root = { offset: SNAPSHOT_ID_OFFSET, byteLength: ROOT_SECTOR_BYTES };
    this.usedRanges = [root, ...keptExtents].sort((left, right) => left.offset - right.offset);
  }

  getEndOffset(rangeIndex = this.usedRanges.length - 1): number {
    const { offset, byteLength } = this.usedRanges[rangeIndex]!;
    return offset + byteLength;
  }

  async addSegment(plaintext: Uint8Array): Promise<Extent> {
    const keyId = createKeyId(this.context);
    const bytes = encryptSegment(this.context, keyId, plaintext);
    const previousIndex = this.usedRanges.findIndex(
      ({ offset, byteLength }, rangeIndex, ranges) =>
        offset + byteLength + bytes.length <= (ranges[rangeIndex + 1]?.offset ?? Infinity),
    );
    const extent = { offset: this.getEndOffset(previousIndex), byteLength: bytes.length, keyId };
    this.usedRanges.splice(previousIndex + 1, 0, extent);
    this.writes.push({ offset: extent.offset, bytes });
    this.taskBytes += bytes.length;
    if (this.taskBytes >= BYTES_PER_TASK) {
      this.taskBytes = 0;
      await this.endTask();
    }
    return extent;
  }
}

/** The members that are stored as JSON, unknown ones included. */
function getDocument({ indexSchema }: VaultContext, index: VaultIndex): Manifest['document'] {
  const { generation, compatibility, items, unknownTables, unknownColumns, ...members } = index;
  return Object.fromEntries(Object.entries(members).filter(([name]) => !indexSchema.tables[name]));
}

interface ArraySegment {
  readonly member: string;
  readonly elements: readonly unknown[];
  /** Set if `baseLayout` stores the same elements. */
  readonly extent: Extent | undefined;
}

/** Moves all but the last elements of each long array to segments, which are rarely rewritten. */
function splitDocument(
  context: VaultContext,
  { index, baseLayout }: LayoutPlan,
): [remainder: Manifest['document'], segments: ArraySegment[]] {
  const members = getDocument(context, index);
  const storedMembers = baseLayout ? getDocument(context, baseLayout.index) : {};
  const segments: ArraySegment[] = [];
  for (const [member, array] of Object.entries(members)) {
    if (!Array.isArray(array)) continue;
    const storedArray = (storedMembers[member] ?? []) as readonly unknown[];
    let start = 0;
    for (; start + ARRAY_SEGMENT_LENGTH <= array.length; start += ARRAY_SEGMENT_LENGTH) {
      const elements = array.slice(start, start + ARRAY_SEGMENT_LENGTH);
      const isStored = elements.every((element, offset) => element === storedArray[start + offset]);
      const extents = isStored ? baseLayout?.arraySegments[member] : undefined;
      segments.push({ member, elements, extent: extents?.[start / ARRAY_SEGMENT_LENGTH] });
    }
    members[member] = array.slice(start);
  }
  return [members, segments];
}

function encodeRoot(context: VaultContext, snapshotId: Uint8Array, root: Root): SlotWrite {
  const position = { keyId: ROOT_KEY_ID, snapshotId, offset: FIRST_RECORD_OFFSET };
  const bytes = new Uint8Array(ROOT_SECTOR_BYTES);
  bytes.set(snapshotId);
  bytes.set(encryptRecord(context, position, encodeJson(root)), SNAPSHOT_ID_BYTES);
  return { offset: SNAPSHOT_ID_OFFSET, bytes };
}

/** Writes nothing. `endTask` must let rendering and input run. */
export async function encodeSnapshot(
  context: VaultContext,
  plan: LayoutPlan,
  endTask: () => Promise<unknown>,
): Promise<EncodedSnapshot> {
  const { index, replacedRows, sortedItemCount } = plan;
  throwIfUnwritable(context.indexSchema, index.compatibility);
  const [members, plannedArraySegments] = splitDocument(context, plan);
  const keptExtents = [plan.newestItems, ...plan.tableSegments, ...plannedArraySegments].flatMap(
    ({ extent }) => extent ?? [],
  );
  const allocator = new SegmentAllocator(context, keptExtents, endTask);

  async function encodeSegment(segment: TableSegment): Promise<Required<TableSegment>> {
    const unknownColumns = index.unknownColumns[segment.table];
    const extent =
      segment.extent ??
      (await allocator.addSegment(encodeTable(context.indexSchema, segment, unknownColumns)));
    return { ...segment, extent };
  }

  const newestItems = await encodeSegment(plan.newestItems);
  const arraySegments: Manifest['arraySegments'] = {};
  for (const { member, elements, extent } of plannedArraySegments) {
    (arraySegments[member] ??= []).push(
      extent ?? (await allocator.addSegment(encodeJson(elements))),
    );
  }
  const tableSegments: Required<TableSegment>[] = [];
  for (const segment of plan.tableSegments) tableSegments.push(await encodeSegment(segment));
  const manifest = await allocator.addSegment(
    encodeJson({
      document: members,
      arraySegments,
      tableSegments: tableSegments.map(({ extent }) => extent),
      newestItems: newestItems.extent,
      sortedItemCount,
    } satisfies Manifest),
  );

  const endOffset = allocator.getEndOffset();
  const snapshotId = createRandomBytes(context.sodium, SNAPSHOT_ID_BYTES);
  const firstDelta = { keyId: createKeyId(context), snapshotId, offset: alignToBlock(endOffset) };
  return {
    layout: { index, newestItems, tableSegments, arraySegments, replacedRows, sortedItemCount },
    segmentWrites: allocator.writes,
    rootWrite: encodeRoot(context, snapshotId, {
      ...index.compatibility,
      generation: index.generation,
      manifest,
      deltaOffset: firstDelta.offset,
      deltaKeyId: firstDelta.keyId,
    }),
    endOffset,
    firstDelta,
  };
}

/** A whole slot file without a reserve, for a vault that is not on a file system. */
export async function encodeSlot(
  context: VaultContext,
  keyBlock: Uint8Array,
  index: VaultIndex,
  signal: AbortSignal,
): Promise<Uint8Array> {
  const plan = planSortedLayout(context, index);
  const snapshot = await encodeSnapshot(context, plan, () => yieldToEventLoop(signal));
  const slot = new Uint8Array(snapshot.endOffset);
  slot.set(keyBlock);
  for (const { offset, bytes } of [snapshot.rootWrite, ...snapshot.segmentWrites]) {
    slot.set(bytes, offset);
  }
  return slot;
}
