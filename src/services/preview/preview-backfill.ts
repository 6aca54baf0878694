import { throwIfAborted, waitUntilSettled } from '../../lib/abort';
import { createErrorRecorder } from '../../lib/error-log';
import { visitInSlices } from '../../lib/time-slices';
import type { Unsubscribe } from '../../ports/unsubscribe';
import { defineSessionState } from '../session/session-state';
import type { OperationContext, VaultSession } from '../session/vault-session';
import { isPreviewMissing, PREVIEW_BATCH_SIZE, regeneratePreviews } from './regenerate-previews';
import { loadUndecodableItems } from './undecodable-items';

/** Gives each item at most one attempt per session. */
class PreviewBackfill {
  private readonly seenItemIds = new Set<string>();
  private readonly queuedItemIds: string[] = [];
  private isStarted = false;
  private isRunning = false;
  /** Each resolves when its pause ends. */
  readonly pauses = new Set<Promise<void>>();

  constructor(private readonly session: VaultSession) {}

  startBackfill(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    const { vault, signal } = this.session;
    const scanIndex = (): void => {
      if (vault.getLoadState() !== 'loaded') return;
      const itemIds: string[] = [];
      // In slices, because the task that ends loading also rebuilds the grid. A lock rejects.
      visitInSlices(vault.getIndex().items, signal, (item) => {
        if (isPreviewMissing(item)) itemIds.push(item.id);
      }).then(() => this.enqueueItems(itemIds), createErrorRecorder('findMissingPreviews'));
    };
    const unsubscribe = vault.subscribe((itemChanges) => {
      if (!itemChanges) return scanIndex();
      this.enqueueItems(
        itemChanges.flatMap(({ after }) => (after && isPreviewMissing(after) ? after.id : [])),
      );
    });
    signal.addEventListener('abort', unsubscribe);
    scanIndex();
  }

  pauseBackfill(): Unsubscribe {
    let endPause: () => void;
    const pause = new Promise<void>((resolve) => (endPause = resolve));
    this.pauses.add(pause);
    return () => {
      this.pauses.delete(pause);
      endPause();
      this.enqueueItems([]);
    };
  }

  enqueueItems(itemIds: readonly string[]): void {
    for (const itemId of itemIds) {
      if (!this.seenItemIds.has(itemId)) this.queuedItemIds.push(itemId);
      this.seenItemIds.add(itemId);
    }
    if (!this.isStarted || this.isRunning || !this.hasWork()) return;
    this.isRunning = true;
    // A failure, such as a full drive, leaves `isRunning` set, which ends this session's attempts.
    this.session
      .runOperation({ title: null }, (context) => this.drainQueue(context))
      .catch(createErrorRecorder('backfillPreviews'));
  }

  private hasWork(): boolean {
    const { vault, signal } = this.session;
    const isWritable = !signal.aborted && vault.getViewOnlyReason() === null;
    return isWritable && this.pauses.size === 0 && this.queuedItemIds.length > 0;
  }

  private async drainQueue(context: OperationContext): Promise<void> {
    const { vault, platform } = this.session;
    await vault.waitUntilIdle();
    const undecodableItems = await loadUndecodableItems(platform.settingsStore);
    const dependencies = { vault, mediaDecoder: platform.mediaDecoder, mediaPorts: platform };
    while (this.hasWork()) {
      const items = this.queuedItemIds
        .splice(0, PREVIEW_BATCH_SIZE)
        .flatMap((itemId) => vault.getItem(itemId) ?? [])
        .filter((item) => !undecodableItems.hasItem(item));
      await undecodableItems.addItems(await regeneratePreviews(dependencies, items, context));
    }
    this.isRunning = false;
  }
}

const getBackfill = defineSessionState((session) => new PreviewBackfill(session));

/** Until the session locks, adds missing thumbnails and hashes in the background. */
export function startPreviewBackfill(session: VaultSession): void {
  getBackfill(session).startBackfill();
}

/** Leaves the drive and the decoder to an import, until the returned function is called. */
export function pausePreviewBackfill(session: VaultSession): Unsubscribe {
  return getBackfill(session).pauseBackfill();
}

/** For other background work that leaves the drive to an import. */
export async function waitWhileBackfillPaused(
  session: VaultSession,
  signal: AbortSignal,
): Promise<void> {
  for (const pause of getBackfill(session).pauses) await waitUntilSettled(pause, signal);
  throwIfAborted(signal);
}

/** Replaces a thumbnail that turned out to be damaged. */
export function requestPreview(session: VaultSession, itemId: string): void {
  getBackfill(session).enqueueItems([itemId]);
}
