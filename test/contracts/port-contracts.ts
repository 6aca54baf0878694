import type { Contract } from '../../src/lib/contracts/contract';
import { SODIUM_CASES } from '../../src/lib/contracts/sodium-cases';
import { addOffsetViews } from '../../src/lib/contracts/sodium-support';
import { STORAGE_CASES } from '../../src/lib/contracts/storage-cases';

export { DECOMPRESSOR_CASES as decompressorContract } from '../../src/lib/contracts/decompressor-cases';

/** The self-test shows one row for each group; a test runner shows one for each case. */
function mergeGroups<Port>(groups: Record<string, Contract<Port>>): Contract<Port> {
  return Object.assign({}, ...Object.values(groups));
}

export const sodiumContract = addOffsetViews(mergeGroups(SODIUM_CASES));
export const vaultStorageContract = mergeGroups(STORAGE_CASES);
