import * as z from 'zod';
import { createErrorRecorder, getErrorCode } from '../../lib/error-log';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import { isVaultError } from '../../lib/vault';
import { isUnreadablePhotoError } from '../media/decode-photo';
import { findStoredItemId } from '../operations/find-stored-item';
import type { OperationDefinition } from '../operations/operation-definition';
import {
  dismissOperation,
  getOperations,
  runResumableOperation,
} from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { preparePage, type PreparedPage } from './prepare-page';
import { getDraftName } from './scan-draft';
import { getScanDrafts } from './scan-drafts';
import { ScanError } from './scan-error';
import { storePdf } from './store-pdf';

const inputSchema = z.object({ draftId: z.string() });

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('saved'), itemId: z.string() }),
  /** The draft is kept. `pageIndex` is that of a page whose photo cannot be read. */
  z.object({ status: z.literal('failed'), code: z.string(), pageIndex: z.number().nullable() }),
]);

export type ScanOutcome = z.infer<typeof outcomeSchema>;
/** A checkpoint is the name of a prepared page, or an attempt's item id before it writes anything. */
const checkpointSchema = z.object({ type: z.enum(['page', 'attempt']), id: z.string() });
type ScanOperation = OperationDefinition<
  z.infer<typeof inputSchema>,
  z.infer<typeof checkpointSchema>,
  ScanOutcome
>;

function isPageError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'scanPageDamaged' || code === 'scanPhotoDeleted' || isUnreadablePhotoError(error);
}

/** The draft is the only other copy of the pages, so it goes only after the PDF is read back. */
async function completeScan(
  session: VaultSession,
  draftId: string,
  itemId: string,
): Promise<ScanOutcome> {
  const { vault, signal } = session;
  // The user can see, and so delete, the item as soon as it is committed.
  const item = vault.getItem(itemId);
  try {
    if (item) await vault.verifyItem(item, { signal });
  } catch (error) {
    const isReplaceable = getScanDrafts(session).findDraft(draftId) !== undefined;
    if (isVaultError(error, 'blobDamaged') && isReplaceable) {
      await vault.deleteItemsPermanently([itemId]);
    }
    throw error;
  }
  await getScanDrafts(session).deleteDraft(draftId).catch(createErrorRecorder('deleteScan'));
  return { status: 'saved', itemId };
}

/** Save PDF. Services do not import the native graphics library, so the caller passes it. */
export function defineScanOperation(skia: SkiaApi): ScanOperation {
  return {
    type: 'scan',
    inputSchema,
    checkpointSchema,
    outcomeSchema,
    getTitle: () => 'savingPdf',
    isProgress: ({ type }) => type === 'page',

    async run({ session, input: { draftId }, checkpoints, signal, ...context }) {
      const drafts = getScanDrafts(session);
      await drafts.loading;
      const attemptIds = checkpoints.flatMap(({ type, id }) => (type === 'attempt' ? id : []));
      const storedItemId = await findStoredItemId(session.vault, attemptIds);
      if (storedItemId !== undefined) return completeScan(session, draftId, storedItemId);
      const draft = drafts.findDraft(draftId);
      if (!draft?.pages.length) throw new ScanError({ code: 'scanPhoneStorageFailed' });

      const source = { session, draftId, signal };
      const pages: PreparedPage[] = [];
      for (const page of draft.pages) {
        context.reportProgress({
          currentName: getDraftName(draft),
          completedCount: pages.length,
          totalCount: draft.pages.length,
          completedBytes: 0,
          totalBytes: 0,
        });
        try {
          pages.push(await preparePage(source, skia, page));
        } catch (error) {
          if (!isPageError(error) || signal.aborted) throw error;
          return { status: 'failed', code: getErrorCode(error), pageIndex: pages.length };
        }
        const { name } = pages.at(-1)!;
        const isNew = checkpoints.every(({ id }) => id !== name);
        if (isNew) await context.saveCheckpoint({ type: 'page', id: name });
      }

      const itemId = session.vault.createId();
      await context.saveCheckpoint({ type: 'attempt', id: itemId });
      await storePdf(source, draft, pages, itemId);
      return completeScan(session, draftId, itemId);
    },

    getStopOutcome: ({ code }) =>
      code === 'cancelled'
        ? null
        : { outcome: { status: 'failed', code, pageIndex: null }, canContinue: false },
  };
}

/** Removes the cards of a draft's failed saves, once it is saved again or discarded. */
export function dismissScanOutcomes(
  session: VaultSession,
  operation: ScanOperation,
  draftId: string,
): void {
  for (const { id, input } of getOperations(session, operation)) {
    if (input.draftId === draftId) void dismissOperation(session, id);
  }
}

/** Resolves when the save ends or is suspended. Does nothing for a draft that is being saved. */
export async function saveScan(
  session: VaultSession,
  operation: ScanOperation,
  draftId: string,
): Promise<void> {
  dismissScanOutcomes(session, operation, draftId);
  const isRunning = getOperations(session, operation).some(
    ({ input }) => input.draftId === draftId,
  );
  if (!isRunning) await runResumableOperation(session, operation, { draftId });
}
