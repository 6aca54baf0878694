import * as z from 'zod';
import { getErrorCode, recordError } from '../../lib/error-log';
import { isVaultError, type Item } from '../../lib/vault';
import { isStorageError } from '../../ports/storage-error';
import { renameItem } from '../catalog/item-operations';
import type { OutcomeDefinition } from '../operations/operation-definition';
import { dismissOperation, getOperations, reportOutcome } from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { captureKindSchema, type Capture, type CaptureResult } from './capture';

const outcomeSchema = z.discriminatedUnion('code', [
  z.object({
    code: z.literal('savedOnLock'),
    itemId: z.string(),
    name: z.string(),
    isVideo: z.boolean(),
  }),
  z.object({ code: z.literal('failedOnLock'), kind: captureKindSchema }),
  /** Cut off by a killed process or a failing recorder, and now an item. */
  z.object({ code: z.literal('interrupted'), itemId: z.string() }),
  /** Cut off before its first sample. */
  z.object({ code: z.literal('empty') }),
  z.object({ code: z.literal('moved'), captureCount: z.number() }),
]);

const pendingRecordingSchema = z.object({
  itemId: z.string(),
  /** What the name form holds. It applies only while the item still has `previousName`. */
  draft: z.object({ previousName: z.string(), typedName: z.string() }).nullable(),
});

export type CaptureOutcome = z.infer<typeof outcomeSchema>;
type PendingRecording = z.infer<typeof pendingRecordingSchema>;

export const captureOutcome: OutcomeDefinition<CaptureOutcome> = { type: 'capture', outcomeSchema };

/** A recording whose screen has not closed normally. The next unlock reports what became of it. */
export const pendingRecording: OutcomeDefinition<PendingRecording> = {
  type: 'pendingRecording',
  outcomeSchema: pendingRecordingSchema,
};

/** For a lock handler: stores what the user cannot see behind the lock's cover. */
export async function reportResultOnLock(
  session: VaultSession,
  { kind, itemId }: Capture,
  result: Promise<CaptureResult>,
): Promise<void> {
  try {
    await result;
  } catch (error) {
    recordError('saveCaptureOnLock', getErrorCode(error));
    return reportOutcome(session, captureOutcome, { code: 'failedOnLock', kind });
  }
  if (kind !== 'photo') await reportOutcome(session, pendingRecording, { itemId, draft: null });
}

/** Reports an item once, even if a killed process repeats its recovery. */
export async function reportInterruptedItem(session: VaultSession, itemId: string): Promise<void> {
  const isReported = getOperations(session, captureOutcome).some(
    ({ outcome }) => outcome?.code === 'interrupted' && outcome.itemId === itemId,
  );
  if (!isReported) await reportOutcome(session, captureOutcome, { code: 'interrupted', itemId });
}

function listPendingRecordIds(session: VaultSession, itemId: string): string[] {
  return getOperations(session, pendingRecording)
    .filter(({ outcome }) => outcome?.itemId === itemId)
    .map(({ id }) => id);
}

export async function clearPendingRecording(session: VaultSession, itemId: string): Promise<void> {
  await Promise.all(
    listPendingRecordIds(session, itemId).map((id) => dismissOperation(session, id)),
  );
}

/**
 * Call at every change: pulling the drive can kill the process before a lock handler runs.
 * `typedName` is null while there is nothing to apply.
 */
export async function saveNameDraft(
  session: VaultSession,
  { id: itemId, name: previousName }: Pick<Item, 'id' | 'name'>,
  typedName: string | null,
): Promise<void> {
  const outdatedIds = listPendingRecordIds(session, itemId);
  const draft = typedName === null ? null : { previousName, typedName };
  await reportOutcome(session, pendingRecording, { itemId, draft });
  await Promise.all(outdatedIds.map((id) => dismissOperation(session, id)));
}

/** The latest state of each recording. */
export function listPendingRecordings(session: VaultSession): PendingRecording[] {
  const recordings = getOperations(session, pendingRecording).flatMap(
    ({ outcome }) => outcome ?? [],
  );
  return [...new Map(recordings.map((recording) => [recording.itemId, recording])).values()];
}

/** Applies the typed name and reports the item. Call it once staged captures are in the vault. */
export async function completePendingRecording(
  session: VaultSession,
  { itemId, draft }: PendingRecording,
): Promise<void> {
  const item = session.vault.getItem(itemId);
  if (item && item.name === draft?.previousName) {
    await renameItem(session.vault, item, draft.typedName).catch((error: unknown) => {
      // A write is tried again at the next unlock. An invalid name would never succeed.
      if (isStorageError(error) || isVaultError(error)) throw error;
      recordError('renameRecording', getErrorCode(error));
    });
  }
  const savedItem = session.vault.getItem(itemId);
  if (savedItem?.kind === 'other') {
    await reportInterruptedItem(session, itemId);
  } else if (savedItem) {
    const details = { itemId, name: savedItem.name, isVideo: savedItem.kind === 'video' };
    await reportOutcome(session, captureOutcome, { code: 'savedOnLock', ...details });
  }
  await clearPendingRecording(session, itemId);
}
