import { runAndClose } from '../../byte-io';
import { BackupError } from '../backup/backup-error';
import { decodeKeyRecord } from '../format/header/key-record';
import { getPasswordId } from '../format/header/key-wrapping';
import { readHeader, type ReadyHeader } from '../format/header/read-header';
import { writeStatus } from '../format/header/write-header';
import { runWithSlotFiles } from '../format/index/slot-writer';
import type { VaultContext } from '../format/vault-context';
import { BLOCK_BYTES, SLOT_FILES, writeZeros, type SlotFile } from '../format/vault-files';
import { recoverVault } from '../recovery/recover-vault';
import { finishCreation } from '../runtime/create-vault';
import { VaultCore } from '../runtime/vault-core';
import { hashBytes, readWholeFile, writeInChunks } from './ciphertext';
import type { BatchCommit } from './swap-state';

/** A slot without its key record and its trailing zeros: what only a change of the index alters. */
export function getSlotBody(slot: Uint8Array): Uint8Array {
  let endOffset = slot.length;
  while (endOffset > BLOCK_BYTES && slot[endOffset - 1] === 0) endOffset--;
  return slot.subarray(BLOCK_BYTES, endOffset);
}

/** Empty if the slot is missing. */
export async function readSlotBody({ storage }: VaultContext, path: SlotFile): Promise<Uint8Array> {
  const slot = await readWholeFile(storage, path, { bypassCache: true });
  return getSlotBody(slot ?? new Uint8Array(0));
}

async function writeSlotBody(
  context: VaultContext,
  path: SlotFile,
  body: Uint8Array,
  fileBytes: number,
): Promise<void> {
  const expectedHash = hashBytes(context.sodium, body);
  const isWritten = async (): Promise<boolean> =>
    hashBytes(context.sodium, await readSlotBody(context, path)) === expectedHash;
  // After an interruption this can be the only valid slot.
  if (await isWritten()) return;
  await runAndClose(await context.storage.openFile(path), async (file) => {
    await writeInChunks(file, BLOCK_BYTES, body);
    await writeZeros(file, BLOCK_BYTES + body.length, file.sizeBytes);
    if (file.sizeBytes > fileBytes) await file.truncateFile(fileBytes);
    await file.syncFile();
  });
  if (!(await isWritten())) throw new BackupError('destinationFaulty');
}

/**
 * Replaces the index of the destination with `slotBody`, without keys. One slot is valid at every
 * moment, the password changes last, and repeating this after an interruption completes it. Returns
 * the `passwordId`.
 */
export async function commitIndex(
  context: VaultContext,
  header: ReadyHeader | null,
  { firstSlotIndex, slotFileBytes, keyBlock, contentBytes }: BatchCommit,
  slotBody: Uint8Array,
): Promise<string> {
  const { sodium, vaultId } = context;
  const keyRecord = keyBlock
    ? decodeKeyRecord(sodium, Uint8Array.from(keyBlock))!
    : header!.keyRecord;
  const passwordId = getPasswordId(sodium, keyRecord);
  const options = { ...(header ?? { keyRecord }), isReadOnly: false, recoverVault };
  const core = new VaultCore(context, options);
  await core.keyRecords.restoreRecords();

  // A full drive must reject the commit before either slot is overwritten.
  await runWithSlotFiles(context, async (files) => {
    for (const file of Object.values(files)) {
      await writeZeros(file, file.sizeBytes, slotFileBytes);
      await file.syncFile();
    }
  });
  for (const slotIndex of [firstSlotIndex, 1 - firstSlotIndex]) {
    await writeSlotBody(context, SLOT_FILES[slotIndex]!, slotBody, slotFileBytes);
  }

  if (!header) {
    await finishCreation(core);
  } else {
    if (!header.isStatusValid)
      await writeStatus(context, { state: 'ready', failedAttempts: 0, vaultId });
    if (getPasswordId(sodium, header.keyRecord) !== passwordId)
      await core.keyRecords.updateRecord(keyRecord);
  }
  await core.keyRecords.createReplicaIfDue([{ sizeBytes: contentBytes }]);

  const newHeader = await readHeader(context);
  const isIntact =
    newHeader.state === 'ready' &&
    newHeader.outdatedFiles.length === 0 &&
    getPasswordId(sodium, newHeader.keyRecord) === passwordId;
  if (!isIntact) throw new BackupError('destinationFaulty');
  return passwordId;
}
