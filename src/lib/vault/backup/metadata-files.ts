import { createMemoryReader } from '../../byte-io';
import { concatBytes } from '../format/bytes';
import type { VaultIndex } from '../model/entities';
import { encodeKeyRecord, type KeyRecord } from '../format/header/key-record';
import { encodeStatusBlock } from '../format/header/status-block';
import { writeSnapshot } from '../format/index/slot-writer';
import { createSnapshot } from '../format/index/snapshot';
import { yieldToEventLoop } from '../../time-slices';
import type { VaultContext } from '../format/vault-context';
import { HEADER_FILE, SLOT_FILES } from '../format/vault-files';

/** The contents of `header` and the two slots, by name, for a vault that is not on a file system. */
export async function encodeMetadataFiles(
  context: VaultContext,
  keyRecord: KeyRecord,
  index: VaultIndex,
  signal: AbortSignal,
): Promise<Map<string, Uint8Array>> {
  const { sodium, vaultId, limits } = context;
  const keyBlock = encodeKeyRecord(sodium, keyRecord);
  const statusBlock = encodeStatusBlock(sodium, { state: 'ready', failedAttempts: 0, vaultId });

  const writes = [{ offset: 0, bytes: keyBlock }];
  const file = {
    ...createMemoryReader(keyBlock),
    writeRange(offset: number, bytes: Uint8Array): Promise<void> {
      writes.push({ offset, bytes: bytes.slice() });
      return yieldToEventLoop(signal);
    },
    truncateFile: () => Promise.resolve(),
    syncFile: () => Promise.resolve(),
  };
  await writeSnapshot(context, file, createSnapshot(index, limits), false);
  const slot = new Uint8Array(
    Math.max(...writes.map(({ offset, bytes }) => offset + bytes.length)),
  );
  for (const { offset, bytes } of writes) slot.set(bytes, offset);

  return new Map([
    [HEADER_FILE, concatBytes([keyBlock, statusBlock])],
    ...SLOT_FILES.map((name) => [name, slot] as const),
  ]);
}
