import { runAndClose } from '../../../byte-io';
import type { VaultEnvironment } from '../vault-environment';
import { BLOCK_BYTES, HEADER_FILE, openOrCreateFile, writeZeros } from '../vault-files';
import { encodeKeyRecord, type KeyRecord } from './key-record';
import { encodeStatusBlock, type StatusBlock } from './status-block';

/** Overwrites in place: on SAF, replacing a file means deleting it first. */
export async function writeBlock(
  { storage }: VaultEnvironment,
  path: string,
  offset: number,
  block: Uint8Array,
): Promise<void> {
  await runAndClose(await openOrCreateFile(storage, path), async (file) => {
    await writeZeros(file, file.sizeBytes, offset);
    await file.writeRange(offset, block);
    await file.syncFile();
    if (file.sizeBytes === 0) await storage.syncDirectory('');
  });
}

export function writeStatus(environment: VaultEnvironment, status: StatusBlock): Promise<void> {
  const block = encodeStatusBlock(environment.sodium, status);
  return writeBlock(environment, HEADER_FILE, BLOCK_BYTES, block);
}

/** One file at a time, so that a crash can damage at most one copy. */
export async function writeKeyRecord(
  environment: VaultEnvironment,
  record: KeyRecord,
  paths: readonly string[],
): Promise<void> {
  const block = encodeKeyRecord(environment.sodium, record);
  for (const path of paths) await writeBlock(environment, path, 0, block);
}
