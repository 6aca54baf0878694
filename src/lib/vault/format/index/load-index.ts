import { isStorageError, type StorageError } from '../../../../ports/storage-error';
import { throwIfAborted } from '../../../abort';
import type { VaultContext } from '../vault-context';
import { isVaultError, VaultError } from '../../model/vault-error';
import { SLOT_FILES } from '../vault-files';
import { createSlotDecoder, type DecodedIndex } from './slot-decoder';
import { readRemainingSegments, readSlotHead, type SlotHead } from './slot-reader';

export interface LoadedIndex extends DecodedIndex {
  readonly head: SlotHead;
  /** The other slot, if it claims the same generation. Its later segments are unverified. */
  readonly otherHead: SlotHead | undefined;
  /** Whether a slot still holds the name of a permanently deleted item. */
  readonly hasRemovedItems: boolean;
}

export interface LoadOptions {
  readonly signal: AbortSignal;
  /** Nothing will be overwritten, so a slot that gives `ioError` may be skipped. */
  readonly isReadOnly: boolean;
  readonly onProvisionalIndex: (index: DecodedIndex) => void;
}

/** Loads the highest valid generation. */
export async function loadIndex(
  context: VaultContext,
  { signal, isReadOnly, onProvisionalIndex }: LoadOptions,
): Promise<LoadedIndex> {
  let ioError: StorageError | undefined;
  function skipSlot(error: unknown): null {
    if (isReadOnly && isStorageError(error, 'ioError')) ioError = error;
    else if (!isVaultError(error, 'indexDamaged')) throw error;
    return null;
  }

  const heads: SlotHead[] = [];
  for (const path of SLOT_FILES) {
    const head = await readSlotHead(context, path).catch(skipSlot);
    if (head) heads.push(head);
  }
  // After an interrupted compaction, only the slot with more deltas shows that one is due.
  heads.sort(
    (left, right) => right.generation - left.generation || right.deltas.length - left.deltas.length,
  );

  async function loadSlot(head: SlotHead, otherHead?: SlotHead): Promise<LoadedIndex | null> {
    const decoder = createSlotDecoder(context.sodium, head);
    if (head.segmentCount > 1) onProvisionalIndex(decoder.provisionalIndex);
    const isComplete = await readRemainingSegments(context, head, (segment) => {
      throwIfAborted(signal);
      decoder.addSegment(segment);
    });
    if (!isComplete) return null;
    return {
      ...decoder.finishDecoding(),
      head,
      otherHead: otherHead?.generation === head.generation ? otherHead : undefined,
      hasRemovedItems: decoder.changes.some((change) => change.type === 'removeItems'),
    };
  }

  for (const [headIndex, head] of heads.entries()) {
    const loadedIndex = await loadSlot(head, heads[headIndex + 1]).catch(skipSlot);
    if (loadedIndex) return loadedIndex;
  }
  throw ioError ?? new VaultError('indexDamaged', 'neither index-0 nor index-1 is valid');
}
