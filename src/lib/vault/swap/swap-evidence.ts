import { findDestination, isItemHeld } from '../backup/destination-records';
import type { Item, VaultIndex } from '../model/entities';
import type { InventoryFile } from './inventory';
import { toAddress, type SwapJob } from './swap-state';

/** `copies` are the destination's files of `item`, with undefined for a missing one. */
export type EvidenceCheck = (item: Item, copies: readonly (InventoryFile | undefined)[]) => boolean;

/**
 * A hash from an earlier job is evidence only while the vault still records the item as held: a
 * verification by other means can find damage without writing to the destination.
 */
export function createEvidenceCheck(
  { target, sequence }: SwapJob,
  index: VaultIndex,
): EvidenceCheck {
  const record =
    target && findDestination(index, { address: toAddress(target), previousBackupId: null });
  return (item, copies) => {
    const minSequence = record && isItemHeld(record, item) ? 0 : sequence;
    return copies.every((copy) => copy?.ciphertextHash && copy.checkSequence >= minSequence);
  };
}
