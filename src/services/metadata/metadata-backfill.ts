import { createErrorRecorder } from '../../lib/error-log';
import { isRawMime } from '../../lib/media/metadata/raw-container';
import { visitInSlices } from '../../lib/time-slices';
import type { Item } from '../../lib/vault';
import { waitWhileBackfillPaused } from '../preview/preview-backfill';
import { regeneratePreviews } from '../preview/regenerate-previews';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { inferFromIndex } from './infer-from-index';
import { isMetadataOutdated, refreshMetadata } from './refresh-metadata';

/** Bounds the reading that a lock discards. */
const BATCH_SIZE = 64;

async function backfillMetadata(session: VaultSession, context: OperationContext): Promise<void> {
  const { vault, platform } = session;
  const { signal } = context;
  await vault.waitUntilIdle();
  if (vault.getLoadState() !== 'loaded' || vault.getViewOnlyReason() !== null) return;
  const itemIds: string[] = [];
  await visitInSlices(vault.getIndex().items, signal, (item) => {
    if (isMetadataOutdated(item)) itemIds.push(item.id);
  });

  for (let startIndex = 0; startIndex < itemIds.length; startIndex += BATCH_SIZE) {
    const getItems = (): Item[] =>
      itemIds.slice(startIndex, startIndex + BATCH_SIZE).flatMap((id) => vault.getItem(id) ?? []);
    await waitWhileBackfillPaused(session, signal);
    await refreshMetadata(vault, getItems(), signal);
    const rawItems = getItems().filter((item) => isRawMime(item.mime) && !isMetadataOutdated(item));
    await regeneratePreviews({ vault, mediaDecoder: platform.mediaDecoder }, rawItems, context);
  }
  // This also completes an import or a repair that was cancelled.
  await waitWhileBackfillPaused(session, signal);
  await inferFromIndex(vault, signal);
}

/**
 * Once per session, gives items of earlier releases their details, newest first. Each item records
 * its own `metadataVersion`, so the next session continues where a lock stopped this one.
 */
export const startMetadataBackfill = defineSessionState((session) =>
  session
    .runOperation({ title: null }, (context) => backfillMetadata(session, context))
    .catch(createErrorRecorder('backfillMetadata')),
);
