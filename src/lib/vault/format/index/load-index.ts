import type { RandomAccessReader } from '../../../../ports/byte-io';
import { isStorageError, type StorageError } from '../../../../ports/storage-error';
import { throwIfAborted } from '../../../abort';
import { runAndClose } from '../../../byte-io';
import { ignoreExpectedError } from '../../../error-log';
import { runSteps, type Steps } from '../../../steps';
import type { Compatibility, StoredChange } from '../../model/entities';
import { mergeCompatibility, throwIfUnwritable } from '../../model/index-schema';
import { isVaultError, VaultError } from '../../model/vault-error';
import { endTaskWithRead } from '../drive-steps';
import type { VaultContext } from '../vault-context';
import { ignoreStorageError, SLOT_FILES } from '../vault-files';
import { SlotDecoder, type DecodedIndex } from './slot-decoder';
import { getOtherSlot, type SlotHead } from './slot-head';
import type { SlotLayout } from './slot-layout';
import { readSlotHead, verifySlot } from './slot-reader';
import { decodeAuthenticData } from './slot-record';

export interface LoadedIndex extends DecodedIndex {
  readonly head: SlotHead;
  readonly layout: SlotLayout;
  /** The changes in the slot's deltas. */
  readonly changes: readonly StoredChange[];
  /** Whether the other slot has the same root and deltas. */
  readonly isMirrored: boolean;
  /** Whether all its segments have been authenticated too. */
  readonly isMirrorVerified?: boolean;
}

type DecodedSlot = Omit<LoadedIndex, 'isMirrored'>;

export interface LoadOptions {
  readonly signal: AbortSignal;
  /** Nothing will be overwritten, so a slot that gives `ioError` may be skipped. */
  readonly isReadOnly: boolean;
  /** With `isReadOnly`: two unreadable slots count as damaged, so that the blobs can be restored. */
  readonly isIoErrorDamage?: boolean;
  readonly onProvisionalIndex: (index: DecodedIndex) => void;
  /** Runs on the complete index, before it is returned. */
  readonly prepareIndex: (index: DecodedIndex) => Steps;
}

/** Each delta is bound to its snapshot and its predecessor, so the last one identifies them all. */
function getHeadIdentity({ nextDelta }: SlotHead): string {
  return `${nextDelta.snapshotId.join()} ${nextDelta.previousHeader?.join() ?? ''}`;
}

async function decodeSlot(
  context: VaultContext,
  head: SlotHead,
  files: readonly RandomAccessReader[],
  compatibility: Compatibility,
  { signal, onProvisionalIndex, prepareIndex }: LoadOptions,
): Promise<DecodedSlot> {
  const endTask = (): Promise<unknown> => {
    throwIfAborted(signal);
    return endTaskWithRead(files[0]!);
  };
  let decoder!: SlotDecoder;
  await head.snapshot.readSegments(files, (start) => {
    decoder = decodeAuthenticData(() => new SlotDecoder(context, head, start, compatibility));
    if (start.hasMoreTables) {
      onProvisionalIndex(decodeAuthenticData(() => decoder.createProvisionalIndex()));
    }
    return (table) => {
      throwIfAborted(signal);
      decodeAuthenticData(() => decoder.addTable(table));
      return runSteps(decoder.mergeItems(), endTask);
    };
  });
  const items = await runSteps(decoder.finishItems(), endTask);
  const decodedIndex = decodeAuthenticData(() => decoder.finishDecoding(items));
  await runSteps(prepareIndex(decodedIndex), endTask);
  return { ...decodedIndex, head, changes: decoder.changes };
}

/** Loads the highest valid generation. It never falls back from data that it does not understand. */
export async function loadIndex(context: VaultContext, options: LoadOptions): Promise<LoadedIndex> {
  let ioError: StorageError | undefined;
  function skipSlot(error: unknown): null {
    if (options.isReadOnly && isStorageError(error, 'ioError')) ioError = error;
    else if (!isVaultError(error, 'indexDamaged')) throw error;
    return null;
  }

  const heads: SlotHead[] = [];
  for (const path of SLOT_FILES) {
    const head = await readSlotHead(context, path).catch(skipSlot);
    if (head) heads.push(head);
  }
  // After an interrupted compaction, the slot with fewer deltas has finished it.
  heads.sort(
    (left, right) => right.generation - left.generation || left.deltas.length - right.deltas.length,
  );
  const compatibility = mergeCompatibility(
    context.indexSchema.compatibility,
    ...heads.map((head) => head.snapshot.compatibility),
  );

  const loadSlot = async (
    head: SlotHead,
    otherFiles: RandomAccessReader[],
    onProvisionalIndex = options.onProvisionalIndex,
  ): Promise<DecodedSlot> =>
    runAndClose(await context.storage.readFile(head.path), (file) =>
      decodeSlot(context, head, [file, ...otherFiles], compatibility, {
        ...options,
        onProvisionalIndex,
      }),
    );
  const loadFromBothSlots = async (head: SlotHead): Promise<DecodedSlot | null> => {
    const opening = context.storage.readFile(getOtherSlot(head.path));
    const otherFile = await ignoreStorageError(opening, 'notFound');
    return otherFile && runAndClose(otherFile, () => loadSlot(head, [otherFile]));
  };

  for (const [headIndex, head] of heads.entries()) {
    const otherHead = heads[headIndex + 1];
    const isMirrored = !!otherHead && getHeadIdentity(otherHead) === getHeadIdentity(head);
    let verification: Promise<boolean | undefined> | undefined;
    const decodedSlot = await loadSlot(head, [], (provisionalIndex) => {
      options.onProvisionalIndex(provisionalIndex);
      if (!isMirrored || options.isReadOnly) return;
      // The first write needs this, and decoding leaves the drive idle. `repairSlots` repeats a
      // verification that did not succeed.
      verification = verifySlot(
        context,
        otherHead.path,
        head.generation,
        new Set(),
        options.signal,
      ).catch(ignoreExpectedError);
    })
      .catch(skipSlot)
      .finally(() => verification);
    if (decodedSlot) return { ...decodedSlot, isMirrored, isMirrorVerified: await verification };
  }
  // Both slots are damaged, but perhaps not in the same segment.
  for (const head of heads) {
    const decodedSlot = await loadFromBothSlots(head).catch(skipSlot);
    if (decodedSlot) return { ...decodedSlot, isMirrored: false };
  }
  // Damage would invite a rebuild, which is for a release that may write.
  throwIfUnwritable(context.indexSchema, compatibility);
  if (ioError && !options.isIoErrorDamage) throw ioError;
  throw new VaultError('indexDamaged', 'neither index-0 nor index-1 is valid');
}
