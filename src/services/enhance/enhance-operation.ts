import * as z from 'zod';
import type { SkiaApi } from '../../lib/media/enhance/enhance-shader';
import type { Framing } from '../../lib/media/enhance/framing';
import type { Item, Vault } from '../../lib/vault';
import type { RgbaImage } from '../../ports/media-decoder';
import type { Platform } from '../../ports/platform';
import { findStoredItemId } from '../operations/find-stored-item';
import type { OperationDefinition } from '../operations/operation-definition';
import {
  continueOperation,
  dismissOperation,
  getOperations,
  runResumableOperation,
} from '../operations/resumable-operations';
import type { VaultSession } from '../session/vault-session';
import { EnhanceError } from './enhance-error';
import { completeStoredCopy, saveEnhancedCopy } from './save-enhanced-copy';

const inputSchema = z.object({
  itemId: z.string(),
  adjustments: z.object({
    light: z.number(),
    sharpness: z.number(),
    colorGains: z.tuple([z.number(), z.number(), z.number()]).readonly(),
  }),
  photoSize: z.object({ width: z.number(), height: z.number() }),
  framing: z.object({
    quarterTurnCount: z.number(),
    crop: z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() }),
  }),
});

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('saved'), copyId: z.string() }),
  z.object({ status: z.literal('failed'), code: z.string() }),
]);

export type EnhanceInput = z.infer<typeof inputSchema>;
export type EnhanceOutcome = z.infer<typeof outcomeSchema>;
/** A checkpoint is the item id of one attempt, saved before that attempt writes anything. */
type EnhanceOperation = OperationDefinition<EnhanceInput, string, EnhanceOutcome>;

/** The native graphics libraries, which services do not import. */
interface EnhanceRenderer {
  readonly skia: SkiaApi;
  readonly renderFramedPhoto: (
    platform: Platform,
    source: { readonly vault: Vault; readonly item: Item; readonly signal: AbortSignal },
    framing: Framing,
  ) => Promise<RgbaImage>;
}

/** Save as copy. Rendering needs the foreground, so a lock defers it to the next unlock. */
export function defineEnhanceOperation(renderer: EnhanceRenderer): EnhanceOperation {
  return {
    type: 'enhance',
    inputSchema,
    checkpointSchema: z.string(),
    outcomeSchema,
    getTitle: () => 'savingCopy',
    isProgress: () => false,

    async run(context) {
      const { session, platform, input, checkpoints, signal } = context;
      const { vault } = session;
      const storedCopyId = await findStoredItemId(vault, checkpoints);
      if (!vault.getItem(input.itemId)) await vault.waitUntilLoaded();
      const item = vault.getItem(input.itemId);
      if (storedCopyId !== undefined) {
        if (item) await completeStoredCopy(vault, storedCopyId, { ...input, item });
        return { status: 'saved', copyId: storedCopyId };
      }
      if (!item) throw new EnhanceError({ code: 'originalDeleted' });
      const source = { ...context, vault, mediaDecoder: platform.mediaDecoder };
      const copyId = await saveEnhancedCopy(source, renderer.skia, {
        ...input,
        item,
        renderFraming: () =>
          renderer.renderFramedPhoto(platform, { vault, item, signal }, input.framing),
        onBeforeWrite: context.saveCheckpoint,
      });
      return { status: 'saved', copyId };
    },

    getStopOutcome: ({ code }) =>
      code === 'cancelled'
        ? null
        : { outcome: { status: 'failed', code }, canContinue: code !== 'originalDeleted' },
  };
}

/** A failed save of the same photo is continued if it has the same edits, and otherwise replaced. */
export async function startEnhance(
  session: VaultSession,
  operation: EnhanceOperation,
  unparsedInput: EnhanceInput,
): Promise<void> {
  // Parsing gives the members of every input the same order.
  const input = inputSchema.parse(unparsedInput);
  const failedSave = getOperations(session, operation).find(
    (record) => record.status === 'stopped' && record.input.itemId === input.itemId,
  );
  if (failedSave && JSON.stringify(failedSave.input) === JSON.stringify(input)) {
    return continueOperation(session, failedSave.id);
  }
  if (failedSave) void dismissOperation(session, failedSave.id);
  await runResumableOperation(session, operation, input);
}
