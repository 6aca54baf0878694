import { concatBytes } from '../format/bytes';
import type { VaultIndex } from '../model/entities';
import { encodeKeyRecord, type KeyRecord } from '../format/header/key-record';
import { encodeStatusBlock } from '../format/header/status-block';
import { encodeSlot } from '../format/index/slot-encoder';
import type { VaultContext } from '../format/vault-context';
import { HEADER_FILE, SLOT_FILES } from '../format/vault-files';

/** The contents of `header` and the two slots, by name, for a vault that is not on a file system. */
export async function encodeMetadataFiles(
  context: VaultContext,
  keyRecord: KeyRecord,
  index: VaultIndex,
  signal: AbortSignal,
): Promise<Map<string, Uint8Array>> {
  const { sodium, vaultId } = context;
  const keyBlock = encodeKeyRecord(sodium, keyRecord);
  const statusBlock = encodeStatusBlock(sodium, { state: 'ready', failedAttempts: 0, vaultId });
  const slot = await encodeSlot(context, keyBlock, index, signal);
  return new Map([
    [HEADER_FILE, concatBytes([keyBlock, statusBlock])],
    ...SLOT_FILES.map((name) => [name, slot] as const),
  ]);
}
