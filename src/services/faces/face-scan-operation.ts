import * as z from 'zod';
import { getCatalog } from '../catalog/session-catalog';
import type { OperationDefinition } from '../operations/operation-definition';
import { isFaceScanPending, scanFaces } from './detect-faces';

/** A `folderId` of null selects the whole vault. */
const inputSchema = z.object({ folderId: z.string().nullable() });

const outcomeSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('complete'), faceCount: z.number(), unreadableCount: z.number() }),
  z.object({ status: z.literal('failed'), code: z.string() }),
]);

export type FaceScanOutcome = z.infer<typeof outcomeSchema>;

/** `isFaceScanned` records the progress. A checkpoint is the face count of one committed batch. */
export const faceScanOperation: OperationDefinition<
  z.infer<typeof inputSchema>,
  number,
  FaceScanOutcome
> = {
  type: 'faceScan',
  isSingleton: true,
  inputSchema,
  checkpointSchema: z.number(),
  outcomeSchema,
  getTitle: () => 'findingFaces',

  async run(context) {
    const { session, platform, input, checkpoints } = context;
    await session.vault.waitUntilLoaded();
    const photos = getCatalog(session).getTimeline(input.folderId).filter(isFaceScanPending);
    const { unreadableCount } = await scanFaces(platform, session.vault, photos, context);
    const faceCount = checkpoints.reduce((sum, count) => sum + count, 0);
    return { status: 'complete', faceCount, unreadableCount };
  },

  getStopOutcome: ({ code }) =>
    code === 'cancelled' ? null : { outcome: { status: 'failed', code }, canContinue: true },
};
